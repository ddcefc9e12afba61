"""Per-address rate limits. A route opts in with `dependencies=[Depends(limit_search_rate)]`."""

import logging
import math
import time
from collections.abc import Awaitable, Callable
from functools import cache

import limits
from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from huelark.client_address import create_client_key, find_client_address
from huelark.config import get_settings
from huelark.errors import RateLimitedError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.25
REDIS_RETRY_DELAY_SECONDS = 10


class RateLimiter:
    """Counts in Redis, shared by all workers, and in this process while Redis is unavailable."""

    def __init__(self, redis_url: str | None) -> None:
        self.local_counter = FixedWindowRateLimiter(MemoryStorage())
        self.shared_counter = create_redis_counter(redis_url) if redis_url else None
        self.redis_retry_time = 0.0

    async def count_request(self, limit: limits.RateLimitItem, *key: str) -> None:
        """Raise `RateLimitedError` if the request exceeds `limit`."""
        if self.shared_counter and time.monotonic() >= self.redis_retry_time:
            try:
                return await run_in_threadpool(enforce_limit, self.shared_counter, limit, *key)
            except RedisError as error:
                logger.warning("Redis is unavailable; counting requests per process: %s", error)
                self.redis_retry_time = time.monotonic() + REDIS_RETRY_DELAY_SECONDS
        return enforce_limit(self.local_counter, limit, *key)


def create_redis_counter(redis_url: str) -> FixedWindowRateLimiter:
    storage = RedisStorage(
        redis_url,
        key_prefix="huelark:rate",
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)


def enforce_limit(counter: FixedWindowRateLimiter, limit: limits.RateLimitItem, *key: str) -> None:
    if not counter.hit(limit, *key):
        reset_time = counter.get_window_stats(limit, *key).reset_time
        retry_seconds = max(1, math.ceil(reset_time - time.time()))
        raise RateLimitedError(headers={"Retry-After": str(retry_seconds)})


@cache
def get_rate_limiter() -> RateLimiter:
    return RateLimiter(get_settings().redis_url)


def create_rate_limit(
    name: str, limit: limits.RateLimitItem
) -> Callable[[Request], Awaitable[None]]:
    async def limit_rate(request: Request) -> None:
        settings = get_settings()
        if settings.rate_limit_enabled:
            address = find_client_address(
                request.client.host if request.client else "",
                request.headers.getlist("X-Forwarded-For"),
                settings.trusted_proxies,
            )
            await get_rate_limiter().count_request(limit, name, create_client_key(address))

    return limit_rate


# Sized for a shared address, such as a carrier's or an office's, with several shoppers behind it.
limit_search_rate = create_rate_limit("search", limits.parse("600/minute"))
limit_analysis_rate = create_rate_limit("analysis", limits.parse("20/minute"))
limit_feedback_rate = create_rate_limit("feedback", limits.parse("10/minute"))
