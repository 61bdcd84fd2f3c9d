"""Typed errors, and the handlers that give every error response the same body."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from ironline.schemas import ApiModel

ErrorParam = str | int | float

_PARAM_NAMES_BY_CONTEXT_KEY = {
    "min": "min",
    "ge": "min",
    "min_length": "min",
    "max": "max",
    "le": "max",
    "max_length": "max",
}


class ErrorBody(ApiModel):
    """The app translates `code` and `params`; `message` is for developers."""

    code: str
    params: dict[str, ErrorParam]
    message: str


# FastAPI turns any other exception that is raised while it reads a body into a generic 400.
class ApiError(HTTPException):
    status_code = 400
    code: str
    headers: Mapping[str, str] | None = None

    def __init__(self, message: str, **params: ErrorParam) -> None:
        super().__init__(self.status_code, message, self.headers)
        self.body = ErrorBody(code=self.code, params=params, message=message)


class NotFoundError(ApiError):
    """Also raised for another user's id, so that a response never confirms that an id exists."""

    status_code = 404
    code = "not_found"


class InvalidValueError(ApiError):
    status_code = 422
    code = "invalid_value"


def convert_validation_error(details: Mapping[str, Any]) -> InvalidValueError:
    """Convert one Pydantic error. Only a number is quoted: other input could be a password."""
    field_names = [part for part in details["loc"] if isinstance(part, str)]
    field = field_names[-1] if field_names else "body"
    bounds = {
        _PARAM_NAMES_BY_CONTEXT_KEY[key]: value
        for key, value in details.get("ctx", {}).items()
        if key in _PARAM_NAMES_BY_CONTEXT_KEY and isinstance(value, int | float)
    }
    if details["type"] == "out_of_range" and isinstance(details["input"], int | float):
        message = f"{field} {details['msg']}, got {details['input']}"
    else:
        message = f"{field}: {details['msg']}"
    return InvalidValueError(message, field=field, **bounds)


def build_error_response(error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        body = error.body
    else:
        code = HTTPStatus(error.status_code).name.lower()
        body = ErrorBody(code=code, params={}, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(convert_validation_error(error.errors()[0]))
