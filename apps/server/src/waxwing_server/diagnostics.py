"""The tests of `waxwing-server check`. Each raises `ConfigurationError` with what to fix."""

import asyncio

import httpx
from pydantic import ValidationError
from websockets.asyncio.client import connect
from websockets.exceptions import WebSocketException

from waxwing_server.hosts import get_base_url, is_loopback_host
from waxwing_server.policy.schemas import ServerInfo
from waxwing_server.settings import ConfigurationError, Settings
from waxwing_server.sockets.router import SOCKET_PATH
from waxwing_server.sockets.schemas import ErrorEvent, PingFrame

TIMEOUT_SECONDS = 10


def _get_public_url(settings: Settings) -> str:
    return get_base_url(settings.host, allow_insecure_loopback=settings.allow_insecure_loopback)


async def check_public_url(settings: Settings) -> None:
    url = f"{_get_public_url(settings)}/server-info"
    try:
        async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS) as client:
            response = await client.get(url)
    except httpx.HTTPError as error:
        raise ConfigurationError(_explain_connection_error(url, error)) from None
    try:
        server_info = ServerInfo.model_validate_json(response.content)
    except ValidationError:
        raise ConfigurationError(
            f"{url} answered with status {response.status_code}, not with Waxwing's server "
            "information. Check that `waxwing-server serve` is running, and that the proxy "
            "forwards every path to its port without a redirect."
        ) from None
    if server_info.host != settings.host:
        raise ConfigurationError(
            f"{url} reaches the server for {server_info.host}. Point the proxy at this server, "
            f"or restart it with WAXWING_HOST={settings.host}."
        )


async def check_websocket(settings: Settings) -> None:
    """Expects the server's own answer to an unauthenticated frame, which proves both directions."""
    url = f"ws{_get_public_url(settings).removeprefix('http')}{SOCKET_PATH}"
    ssl_context = httpx.create_ssl_context() if url.startswith("wss:") else None
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS), connect(url, ssl=ssl_context) as websocket:
            await websocket.send(PingFrame(type="ping").model_dump_json())
            ErrorEvent.model_validate_json(await websocket.recv())
    except OSError as error:
        raise ConfigurationError(_explain_connection_error(url, error)) from None
    except (WebSocketException, ValidationError):
        raise ConfigurationError(
            f"No WebSocket opens at {url}. Make the proxy use HTTP/1.1 and forward the Upgrade "
            "and Connection headers."
        ) from None


async def check_trusted_proxies(settings: Settings) -> None:
    if not settings.trusted_proxies and not is_loopback_host(settings.host):
        raise ConfigurationError(
            "WAXWING_TRUSTED_PROXIES is not set, so all users share the rate limits of the "
            "proxy's IP address. Set it to that address, such as 127.0.0.1."
        )


def _explain_connection_error(url: str, error: Exception) -> str:
    if "CERTIFICATE_VERIFY_FAILED" in str(error):
        return (
            f"The certificate of {url} is not trusted ({error}). Give the proxy a valid "
            "certificate for this name; for a private certificate authority, set SSL_CERT_FILE."
        )
    return (
        f"Cannot reach {url} ({str(error) or 'timed out'}). Check the DNS record, the firewall, "
        "and that the proxy and `waxwing-server serve` are running."
    )
