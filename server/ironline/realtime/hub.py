"""Delivers events from request threads to the sockets that this process holds."""

import asyncio
import threading
from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager

from ironline.realtime.events import Event

MAX_QUEUED_EVENTS = 100


class Subscription:
    """The events for one socket. Create it on the event loop; any thread may enqueue or revoke."""

    def __init__(self, session_id: str) -> None:
        self.session_id = session_id
        self._loop = asyncio.get_running_loop()
        self._queue: asyncio.Queue[Event | None] = asyncio.Queue()

    def enqueue(self, event: Event) -> None:
        # A stalled client must not grow the queue without bound; it refetches on any event.
        if self._queue.qsize() < MAX_QUEUED_EVENTS:
            self._loop.call_soon_threadsafe(self._queue.put_nowait, event)

    def revoke(self) -> None:
        self._loop.call_soon_threadsafe(self._queue.put_nowait, None)

    async def receive_event(self) -> Event | None:
        """Return the next event, or None once the subscription is revoked."""
        return await self._queue.get()


class EventHub:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._subscriptions_by_user_id: dict[str, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, user_id: str, session_id: str) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        with self._lock:
            self._subscriptions_by_user_id.setdefault(user_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            with self._lock:
                self._subscriptions_by_user_id[user_id].remove(subscription)
                if not self._subscriptions_by_user_id[user_id]:
                    del self._subscriptions_by_user_id[user_id]

    def publish(self, user_ids: Iterable[str], event: Event) -> None:
        """Send `event` to every socket of `user_ids`. Call it after the commit."""
        with self._lock:
            for user_id in user_ids:
                for subscription in self._subscriptions_by_user_id.get(user_id, ()):
                    subscription.enqueue(event)

    def close_sessions(self, session_ids: Collection[str]) -> None:
        """Close every socket that one of the revoked `session_ids` authenticated."""
        with self._lock:
            for subscriptions in self._subscriptions_by_user_id.values():
                for subscription in subscriptions:
                    if subscription.session_id in session_ids:
                        subscription.revoke()
