"""The real transport against a loopback TLS server. Every name resolves to loopback."""

import asyncio
import ssl
from contextlib import aclosing
from ipaddress import ip_network

import pytest

from tests.support.certificates import create_certificate
from tests.support.servers import resolve_to_loopback
from waxwing_server.outbound import OutboundClient, UnreachableError


async def answer_request(reader, writer):
    await reader.readuntil(b"\r\n\r\n")
    writer.write(b"HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\nok")
    await reader.read()
    writer.close()


def create_client():
    return aclosing(
        OutboundClient(
            allowed_private_networks=[ip_network("127.0.0.1/32")],
            allow_insecure_loopback=False,
            resolver=resolve_to_loopback,
        )
    )


@pytest.fixture
async def port(tmp_path, monkeypatch):
    files = create_certificate("chat.example", tmp_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(files.certificate_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(files.certificate_path, files.key_path)
    async with await asyncio.start_server(answer_request, "127.0.0.1", 0, ssl=context) as server:
        yield server.sockets[0].getsockname()[1]


async def test_certificate_is_verified_against_the_name(port):
    async with create_client() as client:
        response = await client.send_request("GET", f"https://chat.example:{port}/")

    assert response.body == b"ok"


async def test_second_name_at_the_same_address_is_verified_again(port):
    async with create_client() as client:
        await client.send_request("GET", f"https://chat.example:{port}/")

        with pytest.raises(UnreachableError, match="CERTIFICATE_VERIFY_FAILED"):
            await client.send_request("GET", f"https://other.example:{port}/")


async def test_untrusted_certificate_is_refused(port, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    async with create_client() as client:
        with pytest.raises(UnreachableError, match="CERTIFICATE_VERIFY_FAILED"):
            await client.send_request("GET", f"https://chat.example:{port}/")


async def test_environment_proxy_is_ignored(port, monkeypatch):
    monkeypatch.setenv("https_proxy", f"http://127.0.0.1:{port}")
    monkeypatch.setenv("no_proxy", "")

    async with create_client() as client:
        response = await client.send_request("GET", f"https://chat.example:{port}/")

    assert response.body == b"ok"
