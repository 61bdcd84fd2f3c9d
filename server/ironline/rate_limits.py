import math
import time
from dataclasses import dataclass
from typing import Protocol

from limits import parse
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from ironline.errors import ApiError


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: str
    """In the notation of the `limits` package, such as "10/minute"."""


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit: RateLimit, retry_after_seconds: int) -> None:
        self.headers = {"Retry-After": str(retry_after_seconds)}
        super().__init__(
            f"{limit.name} is limited to {limit.rate}", retryAfterSeconds=retry_after_seconds
        )


class RateLimiter(Protocol):
    def check(self, limit: RateLimit, key: str) -> None:
        """Count one request for `key`, or raise RateLimitedError."""


class MemoryRateLimiter:
    """Counts in memory: there is one API process, and it must keep working without Redis."""

    def __init__(self) -> None:
        self._strategy = MovingWindowRateLimiter(MemoryStorage())

    def check(self, limit: RateLimit, key: str) -> None:
        rate = parse(limit.rate)
        if not self._strategy.hit(rate, limit.name, key):
            reset_time = self._strategy.get_window_stats(rate, limit.name, key).reset_time
            raise RateLimitedError(limit, max(1, math.ceil(reset_time - time.time())))
