"""Dependency aliases for what `create_app` was handed. They also work on a WebSocket route."""

from collections.abc import Awaitable, Callable
from typing import Annotated, Any

from fastapi import Depends
from starlette.requests import HTTPConnection

from ironline.config import Settings
from ironline.database import Database
from ironline.mailer import Mailer
from ironline.rate_limits import RateLimiter
from ironline.realtime.hub import EventHub


def create_state_getter(name: str) -> Callable[[HTTPConnection], Awaitable[Any]]:
    """Return a dependency that reads the attribute `name` of `app.state`."""

    # FastAPI would run a synchronous dependency in the thread pool.
    async def get_state(connection: HTTPConnection) -> Any:
        return getattr(connection.app.state, name)

    return get_state


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


SettingsDep = Annotated[Settings, Depends(create_state_getter("settings"))]
DatabaseDep = Annotated[Database, Depends(create_state_getter("database"))]
MailerDep = Annotated[Mailer, Depends(create_state_getter("mailer"))]
RateLimiterDep = Annotated[RateLimiter, Depends(create_state_getter("rate_limiter"))]
EventHubDep = Annotated[EventHub, Depends(create_state_getter("event_hub"))]
ClientAddress = Annotated[str, Depends(get_client_address)]
