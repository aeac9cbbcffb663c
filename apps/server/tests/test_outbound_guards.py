"""The resolver and the transport are both fakes here, so no packet can leave the process."""

import asyncio
import socket
from ipaddress import ip_address, ip_network

import httpx
import pytest

from waxwing_server.outbound import (
    InvalidUrlError,
    OutboundClient,
    PrivateAddressError,
    ResponseTooLargeError,
    UnreachableError,
    resolve_hostname,
)

PUBLIC_ADDRESS = "1.2.3.4"
URL = "https://chat.example/path"


@pytest.fixture
def requests():
    return []


@pytest.fixture
def create_client(requests):
    def create_outbound_client(
        *addresses, create_response=lambda _: httpx.Response(200), **options
    ):
        async def resolve_to_addresses(_):
            return [ip_address(address) for address in addresses]

        def handle_request(request):
            requests.append(request)
            return create_response(request)

        defaults = {
            "allowed_private_networks": [],
            "allow_insecure_loopback": False,
            "resolver": resolve_to_addresses,
        }
        return OutboundClient(transport=httpx.MockTransport(handle_request), **defaults | options)

    return create_outbound_client


@pytest.mark.parametrize(
    "address",
    [
        "0.0.0.0",
        "10.0.0.1",
        "100.64.0.1",
        "127.0.0.1",
        "169.254.0.1",
        "172.16.0.1",
        "192.0.0.100",
        "192.168.0.1",
        "198.18.0.1",
        "224.0.0.1",
        "255.255.255.255",
        "::",
        "::1",
        "::10.0.0.1",
        "::ffff:10.0.0.1",
        "64:ff9b::10.0.0.1",
        "64:ff9b:1::1",
        "2001::a00:1",
        "2002:a00:1::1",
        "fc00::1",
        "fe80::1",
        "fec0::1",
        "ff0e::1",
    ],
)
async def test_non_public_address_is_refused_before_any_request(create_client, requests, address):
    with pytest.raises(PrivateAddressError, match="WAXWING_ALLOWED_PRIVATE_NETWORKS"):
        await create_client(address).send_request("GET", URL)

    assert requests == []


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, "2a00::1", "64:ff9b::102:304"])
async def test_request_goes_to_the_checked_address_under_the_name(create_client, requests, address):
    await create_client(address).send_request("GET", "https://chat.example:8443/a?b=c")

    [request] = requests
    assert (request.url.host, request.url.port, request.url.raw_path) == (address, 8443, b"/a?b=c")
    assert request.headers["Host"] == "chat.example:8443"
    assert request.extensions["sni_hostname"] == "chat.example"


async def test_listed_private_network_is_permitted(create_client):
    client = create_client("10.1.2.3", allowed_private_networks=[ip_network("10.1.0.0/16")])

    assert (await client.send_request("GET", URL)).status_code == 200


async def test_private_address_beside_a_public_one_is_skipped(create_client, requests):
    await create_client("10.0.0.1", PUBLIC_ADDRESS).send_request("GET", URL)

    assert [request.url.host for request in requests] == [PUBLIC_ADDRESS]


async def test_next_address_is_tried_after_a_failed_connection(create_client):
    def create_response(request):
        if request.url.host != PUBLIC_ADDRESS:
            raise httpx.ConnectError("no route")
        return httpx.Response(200)

    client = create_client("2a00::1", PUBLIC_ADDRESS, create_response=create_response)

    assert (await client.send_request("GET", URL)).status_code == 200


@pytest.mark.parametrize(
    "url",
    [
        "",
        "chat.example",
        "http://chat.example/",
        "ftp://localhost/",
        "https://user:secret@chat.example/",
        "https://chat.example:70000/",
        "https://xn--/",
        "https://chat.example/\0",
        "https://chat.example/\ud800",
    ],
)
async def test_malformed_or_unencrypted_url_is_refused(create_client, url):
    with pytest.raises(InvalidUrlError):
        await create_client(PUBLIC_ADDRESS, allow_insecure_loopback=True).send_request("GET", url)


async def test_http_to_loopback_needs_the_setting(create_client):
    with pytest.raises(InvalidUrlError):
        await create_client("127.0.0.1").send_request("GET", "http://localhost/")


@pytest.mark.parametrize(
    ("url", "address"), [(URL, "127.0.0.1"), ("http://a.localhost/", PUBLIC_ADDRESS)]
)
async def test_loopback_setting_needs_a_loopback_name_and_address(create_client, url, address):
    with pytest.raises(PrivateAddressError):
        await create_client(address, allow_insecure_loopback=True).send_request("GET", url)


async def test_redirect_is_not_followed(create_client, requests):
    redirect = httpx.Response(302, headers={"Location": "https://other.example/"})
    client = create_client(PUBLIC_ADDRESS, create_response=lambda _: redirect)

    response = await client.send_request("GET", URL)

    assert (response.status_code, len(requests)) == (302, 1)


async def test_endless_response_is_cut_off(create_client):
    async def generate_chunks():
        while True:
            yield bytes(1024)

    client = create_client(
        PUBLIC_ADDRESS, create_response=lambda _: httpx.Response(200, content=generate_chunks())
    )

    with pytest.raises(ResponseTooLargeError):
        await client.send_request("GET", URL)


async def test_stalled_response_times_out(create_client):
    async def generate_chunks():
        yield b"{"
        await asyncio.Event().wait()

    client = create_client(
        PUBLIC_ADDRESS,
        create_response=lambda _: httpx.Response(200, content=generate_chunks()),
        timeout_seconds=0.01,
    )

    with pytest.raises(UnreachableError):
        await client.send_request("GET", URL)


async def test_unknown_name_is_unreachable(create_client):
    async def fail_resolution(_):
        raise socket.gaierror

    with pytest.raises(UnreachableError):
        await create_client(resolver=fail_resolution).send_request("GET", URL)


async def test_system_resolver_expands_a_numeric_name_for_the_address_check():
    assert await resolve_hostname("127.1") == [ip_address("127.0.0.1")]
