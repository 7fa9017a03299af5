"""Moving-window rate limits, counted in Redis and so shared by all API processes."""

import hashlib
import math
import time
from dataclasses import dataclass

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from hanaseba.errors import ErrorCode, RateLimitError
from hanaseba.redis_client import REDIS_TIMEOUT_SECONDS
from hanaseba.settings import StorageSettings


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: str
    subject: str
    message: str
    code: ErrorCode = ErrorCode.RATE_LIMITED

    @property
    def key(self) -> str:
        """Hashed, because subject can be an e-mail or IP address."""
        return f"{self.name}:{hashlib.sha256(self.subject.encode()).hexdigest()}"


class RateLimiter:
    def __init__(self, settings: StorageSettings) -> None:
        storage = RedisStorage(
            settings.redis_url,
            key_prefix=f"{settings.redis_prefix}:limits",
            wrap_exceptions=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self._limiter = MovingWindowRateLimiter(storage)

    def consume_limit(self, limit: RateLimit) -> None:
        """Count one use, or raise RateLimitError if none is left."""
        if not self._limiter.hit(parse(limit.rate), limit.key):
            raise self._build_error(limit)

    def check_limit(self, limit: RateLimit) -> None:
        """Raise RateLimitError if no use is left, without counting one."""
        if not self._limiter.test(parse(limit.rate), limit.key):
            raise self._build_error(limit)

    def _build_error(self, limit: RateLimit) -> RateLimitError:
        reset_time = self._limiter.get_window_stats(parse(limit.rate), limit.key).reset_time
        retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
        return RateLimitError(
            limit.message, code=limit.code, retry_after_seconds=retry_after_seconds
        )
