"""Multipart uploads.

A route with an `UploadFile` parameter would read the whole body before authentication, so upload
routes take the `Request` and parse it here.
"""

from pathlib import Path
from typing import Any, TypeVar

import aiofiles
from fastapi import Request
from pydantic import ValidationError
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from ironline.body_limit import RequestTooLargeError, set_body_limit
from ironline.errors import ApiError, InvalidValueError, convert_validation_error
from ironline.limits import Limit, describe_limits
from ironline.media.storage import BYTES_PER_MEGABYTE
from ironline.rate_limits import RateLimit
from ironline.schemas import ApiModel

FILE_FIELD_NAME = "file"
MAX_FIELD_COUNT = 10
MULTIPART_OVERHEAD_BYTE_COUNT = 16_384
CHUNK_BYTE_COUNT = 1_048_576
UPLOADS_PER_USER = RateLimit("upload per user", "60/hour")

FieldsT = TypeVar("FieldsT", bound=ApiModel)


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"

    def __init__(self, size_limit: Limit) -> None:
        super().__init__(
            f"{FILE_FIELD_NAME} must be at most {size_limit.max} bytes",
            maxMegabytes=size_limit.max // BYTES_PER_MEGABYTE,
        )


class UploadInterruptedError(ApiError):
    code = "upload_interrupted"


def describe_upload(fields_model: type[ApiModel], *limits: Limit) -> dict[str, Any]:
    """Return the `openapi_extra` of an upload route."""
    schema = fields_model.model_json_schema()
    schema["properties"][FILE_FIELD_NAME] = {"type": "string", "format": "binary"}
    schema["required"].append(FILE_FIELD_NAME)
    body = {"required": True, "content": {"multipart/form-data": {"schema": schema}}}
    return {"requestBody": body} | describe_limits(*limits)


async def write_file(upload: UploadFile, destination: Path) -> None:
    async with aiofiles.open(destination, "wb") as output_file:
        while chunk := await upload.read(CHUNK_BYTE_COUNT):
            await output_file.write(chunk)


async def receive_upload(
    request: Request, fields_model: type[FieldsT], size_limit: Limit, destination: Path
) -> FieldsT:
    """Write the request's file to `destination` and return its other fields."""
    set_body_limit(request, size_limit.max + MULTIPART_OVERHEAD_BYTE_COUNT)
    try:
        async with request.form(max_files=1, max_fields=MAX_FIELD_COUNT) as form:
            upload = form.get(FILE_FIELD_NAME)
            if not isinstance(upload, UploadFile):
                raise InvalidValueError(f"{FILE_FIELD_NAME} must be a file", field=FILE_FIELD_NAME)
            if (upload.size or 0) > size_limit.max:
                raise FileTooLargeError(size_limit)
            fields = fields_model.model_validate(dict(form))
            await write_file(upload, destination)
            return fields
    except RequestTooLargeError as error:
        raise FileTooLargeError(size_limit) from error
    except ValidationError as error:
        raise convert_validation_error(error.errors()[0]) from error
    except ClientDisconnect as error:
        raise UploadInterruptedError("the client disconnected during the upload") from error
