import asyncio
import base64
from contextlib import closing

import pytest

from tests.support.clients import get_error
from tests.support.servers import LOOPBACK_IP
from waxwing_server import middleware
from waxwing_server.limits import MAX_BODY_BYTES
from waxwing_server.protocols import MAX_HEADER_BYTES


async def read_status_line(server, request_bytes):
    reader, writer = await asyncio.open_connection(LOOPBACK_IP, server.port)
    with closing(writer):
        writer.write(request_bytes)
        return await reader.readline()


async def test_server_info_describes_the_server(start_server):
    server = await start_server(server_name="Birdwatchers")

    server_info = (await server.http.get("/server-info")).json()

    assert len(base64.b64decode(server_info.pop("vapidPublicKey"))) == 65
    assert server_info == {
        "name": "Birdwatchers",
        "host": server.host,
        "registrationPolicy": "open",
        "protocolVersions": [1],
    }


@pytest.mark.parametrize(("method", "path"), [("GET", "/unknown"), ("PUT", "/messages")])
async def test_unknown_route_is_a_problem_response(server, method, path):
    assert get_error(await server.http.request(method, path)) == (404, "not_found")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 100_000, b'{"recipient": "\\ud800"}'],
    ids=["empty", "truncated", "not UTF-8", "nested", "long number", "lone surrogate"],
)
async def test_malformed_body_is_an_invalid_request(alice, content):
    assert get_error(await alice.post("/messages", content=content)) == (422, "invalid_request")


async def test_declared_oversized_body_is_refused_before_it_is_sent(server):
    head = f"POST /messages HTTP/1.1\r\nHost: a\r\nContent-Length: {MAX_BODY_BYTES + 1}\r\n\r\n"

    assert b" 413 " in await read_status_line(server, head.encode())


async def test_chunked_body_is_refused_at_the_limit(server):
    async def generate_chunks():
        yield bytes(MAX_BODY_BYTES)
        yield b"x"

    response = await server.http.post("/messages", content=generate_chunks())

    assert get_error(response) == (413, "payload_too_large")


async def test_large_unfinished_body_is_refused_past_the_workers_budget(server, alice, monkeypatch):
    monkeypatch.setattr(middleware, "MAX_UNFINISHED_BODY_BYTES", middleware.SMALL_BODY_BYTES)
    head = f"POST /messages HTTP/1.1\r\nHost: a\r\nContent-Length: {MAX_BODY_BYTES}\r\n\r\n"

    status_line = await read_status_line(
        server, head.encode() + bytes(middleware.SMALL_BODY_BYTES + 1)
    )

    assert b" 503 " in status_line
    assert (await alice.get("/account")).status_code == 200


async def test_endless_header_is_refused(server):
    request_bytes = b"GET /health HTTP/1.1\r\nX: ".ljust(MAX_HEADER_BYTES + 1, b"x")

    assert b" 400 " in await read_status_line(server, request_bytes)


async def test_preflight_allows_signed_requests_from_any_origin_without_credentials(server):
    response = await server.http.options(
        "/messages",
        headers={
            "Origin": "https://example.org",
            "Access-Control-Request-Method": "POST",
            "Access-Control-Request-Headers": "waxwing-signature",
        },
    )

    assert response.headers["access-control-allow-origin"] == "*"
    assert response.headers["access-control-allow-headers"] == "waxwing-signature"
    assert "access-control-allow-credentials" not in response.headers
