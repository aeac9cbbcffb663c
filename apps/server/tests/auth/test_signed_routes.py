import asyncio
import os
import time

import pytest

from tests.support.clients import get_error


@pytest.fixture(params=["GET /messages", "POST /messages"])
def call_route(request, bob):
    """POST /messages checks accounts and nonces in SQL; all other routes share one dependency."""
    if request.param == "GET /messages":
        return lambda client, **options: client.get("/messages", **options)
    return lambda client, **options: client.send_envelopes(bob, **options)


async def test_unsigned_request_is_refused(server):
    assert get_error(await server.http.get("/account")) == (401, "invalid_signature")


async def test_unregistered_key_is_refused_and_stores_no_nonce(server, call_route):
    nonce_count = await server.count_rows("seen_nonce")

    response = await call_route(server.create_client())

    assert get_error(response) == (401, "account_unknown")
    assert await server.count_rows("seen_nonce") == nonce_count


async def test_suspended_account_is_refused(server, call_route):
    response = await call_route(await server.register_account(suspended=True))

    assert get_error(response) == (403, "account_suspended")


async def test_nonce_is_accepted_once_across_workers(server, start_worker, alice, call_route):
    clients = [alice, alice.connect_to(await start_worker(server))] * 8
    nonce = os.urandom(16)

    responses = await asyncio.gather(*(call_route(client, nonce=nonce) for client in clients))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(401, "nonce_reused")] * 15


@pytest.mark.parametrize("offset_seconds", [-400, 400])
async def test_skewed_timestamp_is_refused_with_the_server_time(alice, offset_seconds):
    response = await alice.get("/account", timestamp=int(time.time()) + offset_seconds)

    assert get_error(response) == (401, "clock_skew")
    assert (await alice.get("/account", timestamp=response.json()["serverTime"])).is_success


async def test_host_header_does_not_choose_the_signed_host(server, alice):
    credentials = alice.identity.create_credentials("GET", "other.example.org", "/account")
    headers = {f"waxwing-{name}": str(value) for name, value in credentials.items()}

    response = await server.http.get("/account", headers=headers | {"host": "other.example.org"})

    assert get_error(response) == (401, "invalid_signature")


async def test_signature_covers_the_decoded_path_and_the_raw_query(alice, bob):
    response = await alice.get(f"/keys/{bob.address.replace('@', '%40')}?unused=a%20b")

    assert response.status_code == 200


async def test_expiry_keeps_every_nonce_whose_timestamp_could_still_be_valid(server):
    await server.execute_sql(
        "INSERT INTO seen_nonce VALUES"
        " ('kept', now() - interval '600 s'), ('expired', now() - interval '700 s')"
    )

    await server.context.nonces.delete_expired_nonces()

    assert await server.execute_sql("SELECT nonce FROM seen_nonce") == [(b"kept",)]
