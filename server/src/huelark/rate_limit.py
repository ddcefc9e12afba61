"""Per-address rate limits. A route opts in with `dependencies=[Depends(limit_search_rate)]`."""

import math
import time
from collections.abc import Callable
from functools import cache

import limits
from fastapi import Request
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from huelark.config import get_settings
from huelark.errors import RateLimitedError


@cache
def get_rate_limiter() -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(MemoryStorage())


def create_rate_limit(name: str, rate: str) -> Callable[[Request], None]:
    limit = limits.parse(rate)

    def enforce_rate_limit(request: Request) -> None:
        if not get_settings().rate_limit_enabled:
            return
        address = request.client.host if request.client else ""
        if not get_rate_limiter().hit(limit, name, address):
            reset_time = get_rate_limiter().get_window_stats(limit, name, address).reset_time
            retry_seconds = max(1, math.ceil(reset_time - time.time()))
            raise RateLimitedError(headers={"Retry-After": str(retry_seconds)})

    return enforce_rate_limit


limit_search_rate = create_rate_limit("search", "600/minute")
limit_analysis_rate = create_rate_limit("analysis", "20/minute")
limit_feedback_rate = create_rate_limit("feedback", "10/minute")
