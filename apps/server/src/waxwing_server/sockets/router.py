"""The WebSocket route: authentication and the heartbeat."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from waxwing_server.auth.dependencies import authenticate_account
from waxwing_server.auth.signatures import Caller, RequestContent, verify_credentials
from waxwing_server.context import ServerContext, get_context
from waxwing_server.database import DATABASE_ERRORS
from waxwing_server.error_handlers import convert_to_api_error
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.events import EventType, publish_event
from waxwing_server.rate_limits import RateLimit, get_ip_key
from waxwing_server.sockets.connection import SOCKET_CLOSED_ERRORS, AccountSocket, CloseCode
from waxwing_server.sockets.schemas import AuthenticateFrame, ErrorEvent, PingFrame, PongEvent

SOCKET_PATH = "/ws"
AUTHENTICATION_TIMEOUT_SECONDS = 10
# Three heartbeat intervals, so that one late heartbeat does not close the socket.
SILENCE_TIMEOUT_SECONDS = 75
CLOSE_TIMEOUT_SECONDS = 5

_PONG_FRAME = PongEvent(type="pong").model_dump_json()


async def handle_socket(websocket: WebSocket) -> None:
    context = get_context(websocket)
    try:
        await websocket.accept()
        context.rate_limiter.enforce_limit(RateLimit.IP_REQUESTS, get_ip_key(websocket.scope))
        signer = await _receive_signer(websocket, context)
        socket = AccountSocket(websocket, signer.account_id, context.mailboxes)
        # Registered before the account is read, so that no later event can be missed.
        with context.sockets.register_socket(socket):
            await _open_socket(socket, signer, context)
            await _answer_pings(websocket, socket, signer, context)
    except WebSocketDisconnect:
        pass
    except _SilenceError:
        await _close_socket(websocket, CloseCode.TIMED_OUT)
    except (ApiError, *DATABASE_ERRORS) as error:
        problem = convert_to_api_error(error).to_problem()
        event = ErrorEvent(type="error", **problem.model_dump())
        is_retryable = problem.retry_after is not None
        close_code = CloseCode.TRY_AGAIN_LATER if is_retryable else CloseCode.POLICY_VIOLATION
        await _close_socket(websocket, close_code, event)


class _SilenceError(Exception):
    """The client sent no frame within the timeout."""


async def _receive_frame(websocket: WebSocket, timeout_seconds: float) -> str:
    try:
        async with asyncio.timeout(timeout_seconds):
            message = await websocket.receive()
    except TimeoutError:
        raise _SilenceError from None
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _receive_signer(websocket: WebSocket, context: ServerContext) -> Caller:
    text = await _receive_frame(websocket, AUTHENTICATION_TIMEOUT_SECONDS)
    try:
        frame = AuthenticateFrame.model_validate_json(text)
    except ValidationError:
        raise ApiError(ErrorCode.INVALID_SIGNATURE) from None
    signer = verify_credentials(frame, RequestContent("GET", context.settings.host, SOCKET_PATH))
    context.rate_limiter.enforce_limit(RateLimit.ACCOUNT_REQUESTS, signer.address)
    return signer


async def _open_socket(socket: AccountSocket, signer: Caller, context: ServerContext) -> None:
    if not context.events.is_connected:
        raise ApiError(ErrorCode.UNAVAILABLE)
    account = await authenticate_account(context, signer)
    async with context.database.open_session() as session:
        last_sequence = await context.mailboxes.attach_socket(session, account.id)
        await publish_event(session, EventType.SOCKET_OPENED, account.id, socket.id)
        await session.commit()
    socket.start_sending(last_sequence)


async def _answer_pings(
    websocket: WebSocket, socket: AccountSocket, signer: Caller, context: ServerContext
) -> None:
    while True:
        text = await _receive_frame(websocket, SILENCE_TIMEOUT_SECONDS)
        context.rate_limiter.enforce_limit(RateLimit.ACCOUNT_REQUESTS, signer.address)
        try:
            PingFrame.model_validate_json(text)
        except ValidationError:
            raise ApiError(ErrorCode.INVALID_REQUEST) from None
        socket.queue_signal(_PONG_FRAME)


async def _close_socket(
    websocket: WebSocket, close_code: CloseCode, event: ErrorEvent | None = None
) -> None:
    with suppress(TimeoutError, *SOCKET_CLOSED_ERRORS):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            if event is not None:
                await websocket.send_text(event.model_dump_json(exclude_none=True))
            await websocket.close(close_code)
