import asyncio
import json
from types import SimpleNamespace

import httpx
import pytest
import time_machine

from waxwing_server.auth.signatures import Caller
from waxwing_server.errors import ApiError
from waxwing_server.federation.verifier import (
    MAX_CALL_COUNT,
    MAX_CALL_COUNT_PER_HOST,
    SenderVerifier,
)
from waxwing_server.outbound import OutboundResponse, UnreachableError
from waxwing_server.policy.models import FederationMode, ServerPolicy
from waxwing_server.settings import Settings

UNREACHABLE = "sender_server_unreachable"


def create_sender(index=0, host="home.example.org"):
    account_id = "".join("abcdefghij"[int(digit)] for digit in f"{index:026}")
    return Caller(f"{account_id}@{host}", account_id, host, False, b"", b"")


SENDER = create_sender()


class FakeHomeServers:
    """Stands in for the outbound client. With `status` None, the request fails."""

    def __init__(self):
        self.status = 200
        self.body = None
        self.urls = []

    async def send_request(self, _method, url):
        self.urls.append(url)
        if self.status is None:
            raise UnreachableError
        parsed_url = httpx.URL(url)
        address = f"{parsed_url.path.rpartition('/')[2]}@{parsed_url.host}"
        body = self.body or json.dumps({"address": address})
        return OutboundResponse(self.status, httpx.Headers(), body.encode())


@pytest.fixture
def home():
    return FakeHomeServers()


@pytest.fixture
def clock():
    with time_machine.travel(1_800_000_000, tick=False) as traveller:
        yield traveller


@pytest.fixture
def verify_sender(home):
    """Returns "ok" or the error code."""

    async def get_policy():
        return ServerPolicy(federation_mode=FederationMode.OPEN)

    settings = Settings(database_url="postgresql://", host="chat.example.org")
    verifier = SenderVerifier(settings, SimpleNamespace(get_policy=get_policy), home)

    async def get_result(sender=SENDER):
        try:
            await verifier.verify_sender(sender)
        except ApiError as error:
            return error.code
        return "ok"

    return get_result


async def test_concurrent_requests_of_one_sender_share_one_call(verify_sender, home):
    assert await asyncio.gather(*(verify_sender() for _ in range(5))) == ["ok"] * 5
    assert home.urls == [
        f"https://home.example.org/federation/accounts/{SENDER.account_id}?audience=chat.example.org"
    ]


async def test_confirmation_lasts_five_minutes(verify_sender, home, clock):
    await verify_sender()
    home.status = 404

    clock.shift(299)
    assert await verify_sender() == "ok"
    clock.shift(2)
    assert await verify_sender() == "sender_unverified"


async def test_refusal_lasts_thirty_seconds(verify_sender, home, clock):
    home.status = 403
    await verify_sender()
    home.status = 200

    clock.shift(29)
    assert await verify_sender() == "federation_refused"
    clock.shift(2)
    assert await verify_sender() == "ok"


async def test_confirmation_stands_for_a_day_while_the_home_server_is_down(
    verify_sender, home, clock
):
    await verify_sender()
    home.status = None

    clock.shift(24 * 3600 - 1)
    assert await verify_sender() == "ok"
    clock.shift(2)
    assert await verify_sender() == UNREACHABLE


async def test_refusal_ends_an_earlier_confirmation(verify_sender, home, clock):
    for status in (200, 404):
        home.status = status
        await verify_sender()
        clock.shift(301)

    home.status = None

    assert await verify_sender() == UNREACHABLE


async def test_unknown_sender_is_confirmed_as_soon_as_its_server_is_back(verify_sender, home):
    home.status = None
    await verify_sender()

    home.status = 200

    assert await verify_sender() == "ok"


@pytest.mark.parametrize(
    ("status", "body", "expected_code"),
    [
        (200, json.dumps({"address": create_sender(1).address}), "sender_unverified"),
        (200, "<html>", UNREACHABLE),
        (302, None, UNREACHABLE),
        (429, None, UNREACHABLE),
        (500, None, UNREACHABLE),
    ],
)
async def test_only_the_senders_own_address_confirms_it(
    verify_sender, home, status, body, expected_code
):
    home.status, home.body = status, body

    assert await verify_sender() == expected_code


async def test_calls_to_one_host_are_capped_without_affecting_other_hosts(verify_sender):
    senders = [*map(create_sender, range(100)), create_sender(host="other.example.org")]

    results = await asyncio.gather(*map(verify_sender, senders))

    assert results[:-1].count("ok") == MAX_CALL_COUNT_PER_HOST
    assert results[-1] == "ok"


async def test_calls_are_capped_overall_until_they_finish(verify_sender):
    senders = [create_sender(host=f"host{index}.example.org") for index in range(300)]

    results = await asyncio.gather(*map(verify_sender, senders))

    assert results.count("ok") == MAX_CALL_COUNT
    assert await verify_sender(senders[-1]) == "ok"
