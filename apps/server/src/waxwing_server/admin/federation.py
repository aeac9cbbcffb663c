"""Reading a pasted domain list, and testing federation with another server."""

import re
from collections.abc import Iterable
from http import HTTPStatus

from pydantic import ValidationError

from waxwing_server.addresses import ACCOUNT_ID_LENGTH
from waxwing_server.admin.schemas import MAX_DOMAIN_COUNT, FederationTestResult
from waxwing_server.context import ServerContext
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.federation.verifier import build_confirmation_url
from waxwing_server.hosts import InvalidHostError, get_base_url, is_loopback_host, normalize_host
from waxwing_server.outbound import (
    OutboundError,
    OutboundResponse,
    PrivateAddressError,
    ResponseTooLargeError,
)
from waxwing_server.policy.schemas import ServerInfo
from waxwing_server.policy.service import is_host_allowed

# A server applies its rules before it looks the account up, so the test need name no real one.
UNREGISTERED_ACCOUNT_ID = "a" * ACCOUNT_ID_LENGTH

_ENTRY_PATTERN = re.compile(r"[^\s,;]+")


def parse_host(entry: str) -> str:
    """Raises `invalid_request` with `invalidEntry` unless `entry` names a host."""
    try:
        host = normalize_host(entry)
        # A single word is a typing error, or part of a sentence that was pasted with the host.
        if "." not in host and not is_loopback_host(host):
            raise InvalidHostError(entry)
    except InvalidHostError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, str(error), invalid_entry=entry) from error
    return host


def parse_domains(items: Iterable[str]) -> list[str]:
    """Splits each item at spaces, commas and semicolons, and returns the distinct hosts."""
    entries = _ENTRY_PATTERN.findall(" ".join(items))
    if len(entries) > MAX_DOMAIN_COUNT:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"domains: at most {MAX_DOMAIN_COUNT} entries.")
    return sorted({parse_host(entry) for entry in entries})


async def probe_server(context: ServerContext, host: str) -> FederationTestResult:
    """Contacts `host` only if this server's own rules admit it."""
    if host == context.settings.host:
        return FederationTestResult.WORKS
    if not is_host_allowed(await context.policy_cache.get_policy(), host):
        return FederationTestResult.REFUSED_BY_THIS_SERVER
    try:
        return await _ask_other_server(context, host)
    except PrivateAddressError:
        return FederationTestResult.PRIVATE_ADDRESS
    except ResponseTooLargeError:
        return FederationTestResult.NOT_WAXWING
    except OutboundError:
        return FederationTestResult.UNREACHABLE


async def _ask_other_server(context: ServerContext, host: str) -> FederationTestResult:
    settings = context.settings
    base_url = get_base_url(host, allow_insecure_loopback=settings.allow_insecure_loopback)
    info_response = await context.outbound.send_request("GET", f"{base_url}/server-info")
    if info_response.is_temporary_failure:
        return FederationTestResult.UNREACHABLE
    if not _is_server_info(info_response, host):
        return FederationTestResult.NOT_WAXWING

    account_response = await context.outbound.send_request(
        "GET", build_confirmation_url(settings, host, UNREGISTERED_ACCOUNT_ID)
    )
    match account_response.status_code:
        case HTTPStatus.NOT_FOUND:
            return FederationTestResult.WORKS
        case HTTPStatus.FORBIDDEN:
            return FederationTestResult.REFUSED_BY_OTHER_SERVER
        case _:
            return FederationTestResult.UNREACHABLE


def _is_server_info(response: OutboundResponse, host: str) -> bool:
    try:
        return ServerInfo.model_validate_json(response.body).host == host
    except ValidationError:
        return False
