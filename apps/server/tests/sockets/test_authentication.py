import time

import pytest

from waxwing_server.limits import MAX_SOCKET_FRAME_BYTES
from waxwing_server.sockets import router
from waxwing_server.sockets.connection import CloseCode

MESSAGE_TOO_BIG_CLOSE_CODE = 1009
ABNORMAL_CLOSE_CODE = 1006


async def get_refusal(server, frame):
    async with server.open_socket() as socket:
        await socket.send_frame(frame)
        event = await socket.receive_event()
        assert await socket.wait_for_close_code() == CloseCode.POLICY_VIOLATION
    return event


async def test_ping_is_answered_with_pong(bob):
    async with bob.open_socket() as socket:
        await socket.send_frame({"type": "ping"})

        assert await socket.receive_event() == {"type": "pong"}


@pytest.mark.parametrize(
    "frame", [{"type": "ping"}, [], {"type": "authenticate", "address": "\ud800\0"}]
)
async def test_first_frame_must_authenticate(server, frame):
    assert await get_refusal(server, frame) == {"type": "error", "code": "invalid_signature"}


async def test_unknown_account_is_refused(server):
    frame = server.create_client().create_authenticate_frame()

    assert (await get_refusal(server, frame))["code"] == "account_unknown"


async def test_suspended_account_is_refused(server):
    frame = (await server.register_account(suspended=True)).create_authenticate_frame()

    assert (await get_refusal(server, frame))["code"] == "account_suspended"


async def test_skewed_clock_is_refused_with_the_server_time(server, bob):
    earliest_time = int(time.time())

    event = await get_refusal(server, bob.create_authenticate_frame(timestamp=1))

    assert event["code"] == "clock_skew"
    assert event["serverTime"] >= earliest_time


async def test_replayed_frame_is_refused_and_leaves_the_live_socket_open(server, alice, bob):
    frame = bob.create_authenticate_frame()
    async with server.open_socket() as socket:
        await socket.send_frame(frame)
        await socket.receive_event()

        refusal = await get_refusal(server, frame)
        await alice.send_envelopes(bob)

        assert refusal["code"] == "nonce_reused"
        assert (await socket.receive_event())["type"] == "message"


async def test_socket_that_never_authenticates_is_closed(server, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with server.open_socket() as socket:
        assert await socket.wait_for_close_code() == CloseCode.TIMED_OUT


async def test_socket_without_heartbeats_is_closed(bob, monkeypatch):
    monkeypatch.setattr(router, "SILENCE_TIMEOUT_SECONDS", 0.01)

    async with bob.open_socket() as socket:
        assert await socket.wait_for_close_code() == CloseCode.TIMED_OUT


async def test_binary_frame_is_refused(bob):
    async with bob.open_socket() as socket:
        await socket.websocket.send(b"\xff")

        assert await socket.receive_event() == {"type": "error", "code": "invalid_request"}


async def test_oversized_frame_closes_the_socket(server):
    async with server.open_socket() as socket:
        await socket.websocket.send("x" * (MAX_SOCKET_FRAME_BYTES + 1))

        assert await socket.wait_for_close_code() == MESSAGE_TOO_BIG_CLOSE_CODE


async def test_endless_empty_fragments_close_the_socket(server):
    # Masked frames of length 0 without the FIN bit: one text frame, then its continuations.
    fragments = b"\x01\x80\0\0\0\0" + b"\x00\x80\0\0\0\0" * 1000

    async with server.open_socket() as socket:
        socket.websocket.transport.write(fragments)

        assert await socket.wait_for_close_code() == ABNORMAL_CLOSE_CODE


async def test_pings_without_reading_the_pongs_close_the_socket(server):
    # A masked ping frame with the largest payload, 125 bytes; 32 MiB of them in all.
    pings = (b"\x89\xfd\0\0\0\0" + bytes(125)) * 8192

    async with server.open_socket() as socket:
        transport = socket.websocket.transport
        transport.pause_reading()
        transport.write(pings * 32)

        assert await socket.wait_for_close_code() == ABNORMAL_CLOSE_CODE
