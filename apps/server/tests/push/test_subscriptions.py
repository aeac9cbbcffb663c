import base64

import pytest
from jwt.utils import base64url_decode
from starlette.responses import Response

from tests.support.clients import get_error
from tests.support.identities import encode_base64
from tests.support.programs import find_free_port
from tests.support.push import PushReceiver, run_push_endpoint

TEST_PATH = "/push-subscription/test"


async def test_new_subscription_replaces_the_previous_one(bob, endpoint):
    async with run_push_endpoint(bob) as new_endpoint:
        await bob.post(TEST_PATH)

    assert (len(endpoint.bodies), len(new_endpoint.bodies)) == (0, 1)


async def test_deleted_subscription_cannot_be_tested(bob, endpoint):
    await bob.delete("/push-subscription")

    assert get_error(await bob.post(TEST_PATH)) == (404, "not_found")


async def test_deleting_the_account_deletes_its_subscription(server, bob, endpoint):
    await bob.delete("/account")

    assert await server.count_rows("push_subscription") == 0


@pytest.mark.parametrize(
    "fields",
    [
        {"endpoint": "http://push.example/topic"},
        {"endpoint": "topic"},
        {"endpoint": "https://push.example/\0"},
        {"endpoint": "https://push.example/" + "a" * 2048},
        {"p256dh": encode_base64(b"\4" + bytes(64))},
        {"auth": encode_base64(bytes(15))},
    ],
)
async def test_invalid_subscription_is_refused_and_not_stored(server, bob, fields):
    subscription = PushReceiver().create_subscription("https://push.example/topic") | fields

    response = await bob.put("/push-subscription", subscription)

    assert get_error(response) == (422, "invalid_request")
    assert await server.count_rows("push_subscription") == 0


@pytest.mark.parametrize(
    ("status_code", "result"),
    [
        (200, "accepted"),
        (201, "accepted"),
        (302, "rejected"),
        (403, "rejected"),
        (404, "gone"),
        (410, "gone"),
        (429, "unavailable"),
        (507, "unavailable"),
    ],
)
async def test_test_push_returns_the_result_of_the_endpoint(bob, endpoint, status_code, result):
    endpoint.response = Response(status_code=status_code)

    assert (await bob.post(TEST_PATH)).json() == {"result": result, "statusCode": status_code}


async def test_test_push_to_a_closed_port_is_unreachable(bob):
    await PushReceiver().subscribe_account(bob, f"http://localhost:{find_free_port()}/")

    assert (await bob.post(TEST_PATH)).json() == {"result": "unreachable"}


async def test_test_push_deletes_a_subscription_that_is_gone(server, bob, endpoint):
    endpoint.response = Response(status_code=410)

    await bob.post(TEST_PATH)

    assert await server.count_rows("push_subscription") == 0


async def test_test_pushes_are_rate_limited(start_server):
    server = await start_server(rate_limits_enabled=True, connection_tests_per_hour=1)
    client = await server.register_account()

    async with run_push_endpoint(client):
        await client.post(TEST_PATH)

        assert get_error(await client.post(TEST_PATH)) == (429, "rate_limited")


async def test_push_is_signed_with_the_key_in_the_server_info(server, bob, endpoint):
    await bob.post(TEST_PATH)

    published_key = (await server.http.get("/server-info")).json()["vapidPublicKey"]
    signing_key = endpoint.headers[0]["Authorization"].partition(", k=")[2]
    assert base64url_decode(signing_key) == base64.b64decode(published_key)


async def test_push_has_the_headers_that_push_services_require(bob, endpoint):
    await bob.post(TEST_PATH)

    [headers] = endpoint.headers
    assert (headers["Content-Encoding"], headers["Urgency"]) == ("aes128gcm", "high")
    assert int(headers["TTL"]) > 0
