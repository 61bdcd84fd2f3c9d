"""The routes of `openapi.json`, so that a new route is tested without being listed."""

import json
from dataclasses import dataclass

from dev.write_openapi import OPENAPI_PATH

DOCUMENT = json.loads(OPENAPI_PATH.read_text())


@dataclass(frozen=True)
class Route:
    name: str
    method: str
    path: str
    input_names: tuple[str, ...]
    """The names of the parameters and of the body's top-level fields."""


def _list_body_field_names(operation):
    names = []
    for content in operation.get("requestBody", {}).get("content", {}).values():
        schema = content["schema"]
        if "$ref" in schema:
            schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
        names.extend(schema.get("properties", []))
    return names


ROUTES = [
    Route(
        name=operation["operationId"],
        method=method,
        path=path,
        input_names=(
            *(parameter["name"] for parameter in operation.get("parameters", [])),
            *_list_body_field_names(operation),
        ),
    )
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
