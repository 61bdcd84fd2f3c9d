"""Input limits. Each is published in the OpenAPI file, from which the app's constants derive."""

from dataclasses import dataclass
from typing import Any

from pydantic import Field, GetCoreSchemaHandler, GetJsonSchemaHandler
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema, core_schema


@dataclass(frozen=True)
class Limit:
    """An inclusive range. As `Annotated` metadata it bounds a number or the length of a value."""

    name: str
    min: int
    max: int

    def __get_pydantic_core_schema__(
        self, source_type: Any, handler: GetCoreSchemaHandler
    ) -> CoreSchema:
        schema: Any = handler(source_type)
        if schema["type"] == "list":
            # A custom error would hide the error of an item.
            return core_schema.list_schema(
                schema["items_schema"], min_length=self.min, max_length=self.max, fail_fast=True
            )
        if schema["type"] == "str":
            schema.update(min_length=self.min, max_length=self.max)
            error_type, message = "invalid_length", "must be a string of {min} to {max} characters"
        else:
            schema.update(ge=self.min, le=self.max)
            error_type, message = "out_of_range", "must be between {min} and {max}"
        # Pydantic's own errors name only the bound that was crossed.
        return core_schema.custom_error_schema(
            schema,
            custom_error_type=error_type,
            custom_error_message=message,
            custom_error_context={"min": self.min, "max": self.max},
        )

    def __get_pydantic_json_schema__(
        self, schema: CoreSchema, handler: GetJsonSchemaHandler
    ) -> JsonSchemaValue:
        return handler(schema) | describe_limits(self)


def limit_items(max_count: int, min_count: int = 0) -> Any:
    """Return `Annotated` metadata that bounds a collection without publishing a limit.

    Validation stops at the first invalid item: the errors of a 4 MB body can fill gigabytes.
    """
    return Field(min_length=min_count, max_length=max_count, fail_fast=True)


def describe_limits(*limits: Limit) -> dict[str, Any]:
    """Return the OpenAPI extension that publishes `limits`, for a route's `openapi_extra`."""
    return {"x-limits": {limit.name: {"min": limit.min, "max": limit.max} for limit in limits}}
