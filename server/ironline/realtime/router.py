import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from ironline.auth.sessions import authenticate_token
from ironline.clock import get_utc_now
from ironline.dependencies import DatabaseDep, EventHubDep, SettingsDep
from ironline.errors import ApiError
from ironline.realtime.hub import Subscription
from ironline.schemas import ApiModel

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class AuthenticationMessage(ApiModel):
    token: str


@router.websocket("/ws")
async def stream_events(
    websocket: WebSocket, database: DatabaseDep, settings: SettingsDep, hub: EventHubDep
) -> None:
    """Send events until the client disconnects, or its token is revoked or expires.

    The token is the first message, because a token in the URL would be logged.
    """
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        with suppress(ApiError, ValidationError, TimeoutError):
            token = await _receive_token(websocket)
            caller = await run_in_threadpool(authenticate_token, database, settings, token)
            with hub.subscribe(caller.user_id, caller.session_id) as subscription:
                # The hub missed any revocation between the first check and the subscription.
                await run_in_threadpool(authenticate_token, database, settings, token)
                await websocket.send_json({"type": "ready"})
                async with asyncio.timeout((caller.expires_at - get_utc_now()).total_seconds()):
                    await _forward_events(websocket, subscription)
        await websocket.close(UNAUTHORIZED_CLOSE_CODE)


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message. Unlike `WebSocket.receive_text`, tolerate a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        return AuthenticationMessage.model_validate_json(await _receive_text(websocket)).token


async def _forward_events(websocket: WebSocket, subscription: Subscription) -> None:
    """Return when `subscription` is revoked. Raise WebSocketDisconnect when the client leaves."""

    async def send_events() -> None:
        while event := await subscription.receive_event():
            await websocket.send_json(event)

    async def wait_for_disconnect() -> None:
        while True:
            await _receive_text(websocket)

    tasks = [asyncio.create_task(send_events()), asyncio.create_task(wait_for_disconnect())]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        await asyncio.gather(*finished_tasks)
    finally:
        for task in tasks:
            task.cancel()
