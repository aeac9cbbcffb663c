"""Request rates per IP address and per account, as token buckets in each worker's memory."""

import math
import time
from dataclasses import dataclass
from enum import Enum, auto
from functools import lru_cache
from ipaddress import IPv6Address, IPv6Network

from starlette.types import Scope

from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.settings import Settings

MINUTE_SECONDS = 60
HOUR_SECONDS = 3600
# Per limit, so that a flood of new keys under one limit cannot reset the buckets of another.
MAX_BUCKET_COUNT = 50_000
# One subscriber usually holds a whole /64 network.
IPV6_PREFIX_LENGTH = 64


class RateLimit(Enum):
    IP_REQUESTS = auto()
    ACCOUNT_REQUESTS = auto()
    REGISTRATIONS = auto()
    ALIAS_LOOKUPS = auto()
    REPORTS = auto()
    CONNECTION_TESTS = auto()


def get_ip_key(scope: Scope) -> str:
    """Returns the key under which the request's IP address is counted."""
    ip_address: str = scope["client"][0] if scope.get("client") else ""
    if ":" not in ip_address:
        return ip_address
    try:
        ipv6_address = IPv6Address(ip_address)
    except ValueError:
        return ip_address
    return str(
        ipv6_address.ipv4_mapped
        or IPv6Network((int(ipv6_address), IPV6_PREFIX_LENGTH), strict=False)
    )


@dataclass(slots=True)
class _Bucket:
    tokens: float
    updated_at: float = 0


class _TokenBuckets:
    """Each key may spend `capacity` tokens at once, and regains as many in `period_seconds`."""

    def __init__(self, capacity: int, period_seconds: int) -> None:
        self._capacity = capacity
        self._tokens_per_second = capacity / period_seconds
        self._get_bucket = lru_cache(MAX_BUCKET_COUNT)(lambda _key: _Bucket(capacity))

    def take_token(self, key: str) -> None:
        now = time.time()
        bucket = self._get_bucket(key)
        regained_tokens = max(0, now - bucket.updated_at) * self._tokens_per_second
        tokens = min(self._capacity, bucket.tokens + regained_tokens)
        if tokens < 1:
            retry_after = math.ceil((1 - tokens) / self._tokens_per_second)
            raise ApiError(ErrorCode.RATE_LIMITED, retry_after=retry_after)
        bucket.tokens, bucket.updated_at = tokens - 1, now


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._is_enabled = settings.rate_limits_enabled
        rates = {
            RateLimit.IP_REQUESTS: (settings.requests_per_minute_per_ip, MINUTE_SECONDS),
            RateLimit.ACCOUNT_REQUESTS: (settings.requests_per_minute_per_account, MINUTE_SECONDS),
            RateLimit.REGISTRATIONS: (settings.registrations_per_hour, HOUR_SECONDS),
            RateLimit.ALIAS_LOOKUPS: (settings.alias_lookups_per_hour, HOUR_SECONDS),
            RateLimit.REPORTS: (settings.reports_per_hour, HOUR_SECONDS),
            RateLimit.CONNECTION_TESTS: (settings.connection_tests_per_hour, HOUR_SECONDS),
        }
        self._buckets = {limit: _TokenBuckets(*rate) for limit, rate in rates.items()}

    def enforce_limit(self, limit: RateLimit, *keys: str) -> None:
        """Counts one use for each of `keys`; raises `rate_limited` if one has none left."""
        if self._is_enabled:
            for key in keys:
                self._buckets[limit].take_token(key)
