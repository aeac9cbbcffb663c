"""The checks that every HTTP request passes before it is routed."""

import asyncio

from starlette.datastructures import Headers
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from waxwing_server.error_handlers import create_problem_response
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.limits import MAX_BODY_BYTES
from waxwing_server.rate_limits import RateLimit, RateLimiter, get_ip_key

BODY_TIMEOUT_SECONDS = 60
# What the unfinished bodies of one worker may hold together, before large ones are refused.
MAX_UNFINISHED_BODY_BYTES = 64 * MAX_BODY_BYTES
# Smaller bodies are always read, so that stalled uploads cannot lock ordinary requests out.
SMALL_BODY_BYTES = 64 * 1024


class RequestLimitMiddleware:
    """Enforces the IP address's rate, then reads the body within its size and time limits."""

    def __init__(self, app: ASGIApp, rate_limiter: RateLimiter) -> None:
        self._app = app
        self._rate_limiter = rate_limiter
        self._unfinished_byte_count = 0

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        try:
            self._rate_limiter.enforce_limit(RateLimit.IP_REQUESTS, get_ip_key(scope))
            _check_size(int(Headers(scope=scope).get("content-length", 0)))
            body = await self._read_body(receive)
        except ApiError as error:
            await create_problem_response(error)(scope, receive, send)
            return
        except ClientDisconnect:
            return

        messages: list[Message] = [{"type": "http.request", "body": body}]

        async def replay_body() -> Message:
            return messages.pop() if messages else await receive()

        await self._app(scope, replay_body, send)

    async def _read_body(self, receive: Receive) -> bytes:
        body = bytearray()
        try:
            async with asyncio.timeout(BODY_TIMEOUT_SECONDS):
                while True:
                    message = await receive()
                    if message["type"] == "http.disconnect":
                        raise ClientDisconnect
                    chunk = message.get("body", b"")
                    body += chunk
                    self._unfinished_byte_count += len(chunk)
                    _check_size(len(body))
                    if not message.get("more_body"):
                        return bytes(body)
                    if (
                        len(body) > SMALL_BODY_BYTES
                        and self._unfinished_byte_count > MAX_UNFINISHED_BODY_BYTES
                    ):
                        raise ApiError(ErrorCode.UNAVAILABLE, "Too many uploads are unfinished.")
        except TimeoutError:
            detail = f"The body did not arrive within {BODY_TIMEOUT_SECONDS} seconds."
            raise ApiError(ErrorCode.UNAVAILABLE, detail) from None
        finally:
            self._unfinished_byte_count -= len(body)


def _check_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"The body exceeds {MAX_BODY_BYTES} bytes.")
