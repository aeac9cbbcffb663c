"""Confirms with a remote caller's home server that the host in its address is true."""

import asyncio
import time
from collections import Counter
from enum import Enum, auto
from http import HTTPStatus

import structlog
from cachetools import TTLCache
from pydantic import ValidationError

from waxwing_server.auth.signatures import Caller
from waxwing_server.errors import ApiError, ErrorCode, RefusedBy
from waxwing_server.federation.schemas import FederatedAccount
from waxwing_server.hosts import get_base_url
from waxwing_server.outbound import OutboundClient, OutboundError, OutboundResponse
from waxwing_server.policy.cache import PolicyCache
from waxwing_server.policy.service import is_host_allowed
from waxwing_server.settings import Settings

CONFIRMATION_TTL_SECONDS = 5 * 60
REFUSAL_TTL_SECONDS = 30
# How long a cached confirmation is used while its home server is unreachable.
STALE_CONFIRMATION_TTL_SECONDS = 24 * 60 * 60
MAX_CACHED_ADDRESS_COUNT = 50_000
MAX_CALL_COUNT = 256
MAX_CALL_COUNT_PER_HOST = 32

logger = structlog.get_logger()


class SenderStatus(Enum):
    CONFIRMED = auto()
    REFUSED = auto()
    UNKNOWN = auto()
    UNREACHABLE = auto()


def build_confirmation_url(settings: Settings, host: str, account_id: str) -> str:
    """Returns the URL at which `host` confirms `account_id` to this server."""
    base_url = get_base_url(host, allow_insecure_loopback=settings.allow_insecure_loopback)
    return f"{base_url}/federation/accounts/{account_id}?audience={settings.host}"


def _create_cache(ttl_seconds: int) -> TTLCache[str, SenderStatus]:
    # The lambda looks `time.time` up at each call, which lets tests control the clock.
    return TTLCache(MAX_CACHED_ADDRESS_COUNT, ttl_seconds, timer=lambda: time.time())


class SenderVerifier:
    """Refusals have their own cache, so that a flood of unknown keys evicts no confirmation."""

    def __init__(
        self, settings: Settings, policy_cache: PolicyCache, outbound: OutboundClient
    ) -> None:
        self._settings = settings
        self._policy_cache = policy_cache
        self._outbound = outbound
        self._confirmations = _create_cache(CONFIRMATION_TTL_SECONDS)
        self._stale_confirmations = _create_cache(STALE_CONFIRMATION_TTL_SECONDS)
        self._short_lived_statuses = _create_cache(REFUSAL_TTL_SECONDS)
        self._calls: dict[str, asyncio.Task[SenderStatus]] = {}
        self._call_counts_by_host: Counter[str] = Counter()

    async def verify_sender(self, sender: Caller) -> None:
        """Raises unless both servers' rules admit the other, and `sender` is active at home."""
        if not is_host_allowed(await self._policy_cache.get_policy(), sender.host):
            raise ApiError(ErrorCode.FEDERATION_REFUSED, refused_by=RefusedBy.RECIPIENT)
        status = (
            self._confirmations.get(sender.address)
            or self._short_lived_statuses.get(sender.address)
            or await self._join_call(sender)
        )
        match status:
            case SenderStatus.REFUSED:
                raise ApiError(ErrorCode.FEDERATION_REFUSED, refused_by=RefusedBy.SENDER)
            case SenderStatus.UNKNOWN:
                raise ApiError(ErrorCode.SENDER_UNVERIFIED)
            case SenderStatus.UNREACHABLE if sender.address not in self._stale_confirmations:
                raise ApiError(ErrorCode.SENDER_SERVER_UNREACHABLE)

    async def _join_call(self, sender: Caller) -> SenderStatus:
        if sender.address not in self._calls:
            if (
                len(self._calls) >= MAX_CALL_COUNT
                or self._call_counts_by_host[sender.host] >= MAX_CALL_COUNT_PER_HOST
            ):
                return SenderStatus.UNREACHABLE
            self._call_counts_by_host[sender.host] += 1
            self._calls[sender.address] = asyncio.create_task(self._run_call(sender))
        return await asyncio.shield(self._calls[sender.address])

    async def _run_call(self, sender: Caller) -> SenderStatus:
        try:
            status = await self._ask_home_server(sender)
        finally:
            del self._calls[sender.address]
            # Unlike item assignment, subtraction removes a count that reaches zero.
            self._call_counts_by_host -= Counter([sender.host])
        self._cache_status(sender.address, status)
        return status

    def _cache_status(self, address: str, status: SenderStatus) -> None:
        if status is SenderStatus.CONFIRMED:
            self._confirmations[address] = self._stale_confirmations[address] = status
        elif status is not SenderStatus.UNREACHABLE:
            self._short_lived_statuses[address] = status
            self._stale_confirmations.pop(address, None)
        elif address in self._stale_confirmations:
            # Otherwise each following request of this sender would wait for another timeout.
            self._short_lived_statuses[address] = status

    async def _ask_home_server(self, sender: Caller) -> SenderStatus:
        url = build_confirmation_url(self._settings, sender.host, sender.account_id)
        try:
            response = await self._outbound.send_request("GET", url)
        except OutboundError as error:
            logger.info("home_server_unreachable", reason=type(error).__name__)
            return SenderStatus.UNREACHABLE
        return _read_status(response, sender.address)


def _read_status(response: OutboundResponse, address: str) -> SenderStatus:
    match response.status_code:
        case HTTPStatus.OK:
            try:
                account = FederatedAccount.model_validate_json(response.body)
            except ValidationError:
                # Some other site answered, such as a proxy's maintenance page.
                return SenderStatus.UNREACHABLE
            return SenderStatus.CONFIRMED if account.address == address else SenderStatus.UNKNOWN
        case HTTPStatus.FORBIDDEN:
            return SenderStatus.REFUSED
        case HTTPStatus.NOT_FOUND:
            return SenderStatus.UNKNOWN
        case _:
            return SenderStatus.UNREACHABLE
