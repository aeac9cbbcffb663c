import pytest
import time_machine

from tests.support.clients import get_error
from waxwing_server.rate_limits import get_ip_key

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(1_800_000_000, tick=False) as traveller:
        yield traveller


@pytest.fixture
def start_limited_server(start_server):
    return lambda **rates: start_server(rate_limits_enabled=True, **rates)


async def get_forwarded_statuses(server, ip_addresses):
    return [
        (await server.http.get("/health", headers={"X-Forwarded-For": ip_address})).status_code
        for ip_address in ip_addresses
    ]


async def test_limited_ip_address_is_admitted_again_after_retry_after(start_limited_server, clock):
    server = await start_limited_server(requests_per_minute_per_ip=1)
    await server.http.get("/health")

    refusal = await server.http.get("/health", headers={"Origin": "https://example.org"})
    clock.shift(int(refusal.headers["retry-after"]))

    assert get_error(refusal) == RATE_LIMITED
    assert refusal.headers["access-control-expose-headers"] == "Retry-After"
    assert (await server.http.get("/health")).is_success


async def test_forwarded_address_counts_only_from_a_trusted_proxy(start_limited_server):
    direct = await start_limited_server(requests_per_minute_per_ip=1)
    proxied = await start_limited_server(requests_per_minute_per_ip=1, trusted_proxies="127.0.0.1")
    ip_addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]

    assert await get_forwarded_statuses(direct, ip_addresses) == [200, 429, 429]
    assert await get_forwarded_statuses(proxied, ip_addresses) == [200, 200, 429]


async def test_limited_account_does_not_affect_another(start_limited_server):
    server = await start_limited_server(requests_per_minute_per_account=2)
    limited, other = await server.register_account(), await server.register_account()
    await limited.get("/account")

    assert get_error(await limited.get("/account")) == RATE_LIMITED
    assert (await other.get("/account")).is_success


async def test_failed_invite_attempts_count_as_registrations(start_limited_server):
    server = await start_limited_server(registrations_per_hour=1)
    await server.create_client().register(invite_code="ZZZZZZZZZZZZ")

    assert get_error(await server.create_client().register()) == RATE_LIMITED


async def test_alias_lookups_are_limited_across_the_accounts_of_an_ip_address(start_limited_server):
    server = await start_limited_server(alias_lookups_per_hour=1)
    first, second = await server.register_account(), await server.register_account()
    await first.get("/resolve/aaaaa")

    assert get_error(await second.get("/resolve/aaaaa")) == RATE_LIMITED


async def test_ping_flood_closes_the_socket(start_limited_server):
    server = await start_limited_server(requests_per_minute_per_account=2)

    async with (await server.register_account()).open_socket() as socket:
        await socket.send_frame({"type": "ping"})

        assert (await socket.receive_event())["code"] == "rate_limited"


@pytest.mark.parametrize(
    ("ip_address", "expected_key"),
    [("2001:db8::1:2", "2001:db8::/64"), ("::ffff:192.0.2.1", "192.0.2.1")],
)
def test_ipv6_address_counts_for_its_subscriber(ip_address, expected_key):
    assert get_ip_key({"client": (ip_address, 0)}) == expected_key
