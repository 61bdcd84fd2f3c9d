"""Bounds every request body while it is read.

Starlette's RequestBodyLimitMiddleware answers in plain text that does not name the limit.
"""

from fastapi import Request
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ironline.errors import ApiError
from ironline.limits import Limit

DEFAULT_BODY_LIMIT = Limit("requestBytes", 0, 4 * 1024 * 1024)

_SCOPE_KEY = "ironline.max_body_byte_count"


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"


def set_body_limit(request: Request, max_byte_count: int) -> None:
    """Replace the default limit for `request`. Call it before reading the body."""
    request.scope[_SCOPE_KEY] = max_byte_count


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        received_byte_count = 0

        def check_size(byte_count: int) -> None:
            max_byte_count = scope.get(_SCOPE_KEY, DEFAULT_BODY_LIMIT.max)
            if byte_count > max_byte_count:
                message = f"request body must be at most {max_byte_count} bytes"
                raise RequestTooLargeError(message, max=max_byte_count)

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_size(received_byte_count)
            return message

        await self._app(scope, receive_within_limit, send)
