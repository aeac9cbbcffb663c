"""The only HTTP client of the server.

Callers choose the hosts of federation checks and push endpoints, so every request is guarded
against server-side request forgery and against slow or endless responses.
"""

import asyncio
import socket
from collections.abc import Awaitable, Callable, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import aclosing, suppress
from dataclasses import dataclass
from functools import partial
from http import HTTPStatus
from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network, ip_address, ip_network
from typing import cast

import httpx

from waxwing_server.hosts import MAX_PORT, is_loopback_host

IpAddress = IPv4Address | IPv6Address
IpNetwork = IPv4Network | IPv6Network
Resolver = Callable[[str], Awaitable[list[IpAddress]]]

TIMEOUT_SECONDS = 5.0
# Shorter than the total, so that one unreachable address of a host leaves time for the next.
CONNECT_TIMEOUT_SECONDS = 3.0
MAX_RESPONSE_BYTES = 64 * 1024

# uvloop resolves on two threads, which callers with slow name servers could occupy.
_RESOLVER_EXECUTOR = ThreadPoolExecutor(max_workers=64, thread_name_prefix="resolver")
_GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")
_NAT64_NETWORK = IPv6Network("64:ff9b::/96")
# Special-purpose ranges that `is_global` accepts in some supported Python versions.
_SPECIAL_PURPOSE_NETWORKS = (
    ip_network("192.0.0.0/24"),  # IETF protocol assignments
    ip_network("192.88.99.0/24"),  # 6to4 relays
    ip_network("2002::/16"),  # 6to4
    ip_network("3fff::/20"),  # documentation
)


class OutboundError(Exception):
    """A request produced no usable response. Messages omit the URL's path, which can be secret."""


class InvalidUrlError(OutboundError):
    """The URL is malformed, or its scheme is not permitted."""


class PrivateAddressError(OutboundError):
    """The host has no address that the server may connect to."""

    def __init__(self, hostname: str) -> None:
        super().__init__(
            f"{hostname} does not resolve to a public address; "
            "list its network in WAXWING_ALLOWED_PRIVATE_NETWORKS to allow it"
        )


class UnreachableError(OutboundError):
    """Name resolution, the connection, TLS verification or the response failed or timed out."""


class ResponseTooLargeError(OutboundError):
    """The response body exceeds `MAX_RESPONSE_BYTES`."""


@dataclass(frozen=True)
class OutboundResponse:
    """A complete response. A redirect is returned like any other status."""

    status_code: int
    headers: httpx.Headers
    body: bytes

    @property
    def is_temporary_failure(self) -> bool:
        return self.status_code == HTTPStatus.TOO_MANY_REQUESTS or httpx.codes.is_server_error(
            self.status_code
        )


async def resolve_hostname(hostname: str) -> list[IpAddress]:
    """Resolves `hostname` with the system resolver."""
    look_up = partial(socket.getaddrinfo, hostname, None, type=socket.SOCK_STREAM)
    records = await asyncio.get_running_loop().run_in_executor(_RESOLVER_EXECUTOR, look_up)
    return [ip_address(socket_address[0]) for *_, socket_address in records]


def is_public_address(address: IpAddress) -> bool:
    """Returns whether `address` is a unicast address on the public internet."""
    if isinstance(address, IPv6Address):
        if address in _NAT64_NETWORK:
            return is_public_address(IPv4Address(address.packed[-4:]))
        if address not in _GLOBAL_UNICAST_NETWORK:
            return False
    if any(address in network for network in _SPECIAL_PURPOSE_NETWORKS):
        return False
    return address.is_global and not address.is_multicast


class OutboundClient:
    """Sends requests to addresses that it has checked, within a time and size limit."""

    def __init__(
        self,
        *,
        allowed_private_networks: Sequence[IpNetwork],
        allow_insecure_loopback: bool,
        resolver: Resolver = resolve_hostname,
        transport: httpx.AsyncBaseTransport | None = None,
        timeout_seconds: float = TIMEOUT_SECONDS,
    ) -> None:
        self._allowed_private_networks = allowed_private_networks
        self._allow_insecure_loopback = allow_insecure_loopback
        self._resolver = resolver
        self._timeout_seconds = timeout_seconds
        # A bare transport has no cookie jar, redirects or environment proxies. Its pool is keyed
        # by IP address, so a reused connection would skip TLS verification for a second name.
        self._transport = transport or httpx.AsyncHTTPTransport(
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=0)
        )

    async def aclose(self) -> None:
        """Closes all connections."""
        await self._transport.aclose()

    def parse_url(self, url: str) -> httpx.URL:
        """Parses `url`, and raises `InvalidUrlError` if no request may be sent to it."""
        try:
            parsed_url = httpx.URL(url)
            hostname = parsed_url.host
        except (httpx.InvalidURL, ValueError) as error:
            raise InvalidUrlError("URL is malformed") from error
        if not hostname or parsed_url.userinfo or not 0 <= (parsed_url.port or 0) <= MAX_PORT:
            raise InvalidUrlError("URL must have a host, a valid port and no credentials")
        if parsed_url.scheme != "https" and not self._is_insecure_loopback(parsed_url):
            raise InvalidUrlError("URL scheme must be https")
        return parsed_url

    async def send_request(
        self,
        method: str,
        url: str,
        *,
        headers: Mapping[str, str] | None = None,
        content: bytes | None = None,
    ) -> OutboundResponse:
        """Sends one request and reads its response, or raises an `OutboundError`."""
        request = httpx.Request(method, self.parse_url(url), headers=headers, content=content)
        try:
            async with asyncio.timeout(self._timeout_seconds):
                addresses = await self._resolve_permitted_addresses(request.url)
                for address in addresses[:-1]:
                    with suppress(httpx.ConnectError, httpx.ConnectTimeout):
                        return await self._send_to_address(request, address)
                return await self._send_to_address(request, addresses[-1])
        except (httpx.TransportError, OSError, UnicodeError) as error:
            raise UnreachableError(f"request to {request.url.host} failed: {error!r}") from error

    def _is_insecure_loopback(self, url: httpx.URL) -> bool:
        return self._allow_insecure_loopback and url.scheme == "http" and is_loopback_host(url.host)

    async def _resolve_permitted_addresses(self, url: httpx.URL) -> list[IpAddress]:
        addresses = await self._resolver(url.raw_host.decode("ascii"))
        permitted_addresses = [address for address in addresses if self._is_permitted(url, address)]
        if not permitted_addresses:
            raise PrivateAddressError(url.host)
        return permitted_addresses

    def _is_permitted(self, url: httpx.URL, address: IpAddress) -> bool:
        if self._is_insecure_loopback(url):
            return address.is_loopback
        return is_public_address(address) or any(
            address in network for network in self._allowed_private_networks
        )

    async def _send_to_address(
        self, request: httpx.Request, address: IpAddress
    ) -> OutboundResponse:
        """Connects to `address` itself, so that a second DNS answer cannot redirect the request."""
        pinned_request = httpx.Request(
            request.method,
            request.url.copy_with(host=str(address)),
            headers={**request.headers, "connection": "close", "user-agent": "waxwing-server"},
            content=request.content,
            extensions={
                "sni_hostname": request.url.raw_host.decode("ascii"),
                "timeout": {"connect": CONNECT_TIMEOUT_SECONDS},
            },
        )
        body = bytearray()
        async with aclosing(await self._transport.handle_async_request(pinned_request)) as response:
            # The raw stream is never decompressed, so the limit bounds memory.
            async for chunk in cast("httpx.AsyncByteStream", response.stream):
                body += chunk
                if len(body) > MAX_RESPONSE_BYTES:
                    raise ResponseTooLargeError(
                        f"response from {request.url.host} exceeds {MAX_RESPONSE_BYTES} bytes"
                    )
        return OutboundResponse(response.status_code, response.headers, bytes(body))
