"""Input limits. Each is published in the OpenAPI file, from which the app's constants derive."""

from dataclasses import dataclass
from typing import Any

from pydantic import GetCoreSchemaHandler, GetJsonSchemaHandler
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
        is_number = schema["type"] in {"int", "float"}
        if is_number:
            schema.update(ge=self.min, le=self.max)
        else:
            schema.update(min_length=self.min, max_length=self.max)
        if schema["type"] in {"list", "dict"}:
            # A custom error would hide the errors of the items.
            return schema  # type: ignore[no-any-return]
        return core_schema.custom_error_schema(
            schema,
            custom_error_type="out_of_range" if is_number else "invalid_length",
            custom_error_message=(
                "must be between {min} and {max}"
                if is_number
                else "must be a string of {min} to {max} characters"
            ),
            custom_error_context={"min": self.min, "max": self.max},
        )

    def __get_pydantic_json_schema__(
        self, schema: CoreSchema, handler: GetJsonSchemaHandler
    ) -> JsonSchemaValue:
        return handler(schema) | describe_limits(self)


def describe_limits(*limits: Limit) -> dict[str, Any]:
    """Return the OpenAPI extension that publishes `limits`, for a route's `openapi_extra`."""
    return {"x-limits": {limit.name: {"min": limit.min, "max": limit.max} for limit in limits}}
