import asyncio

from tests.support.clients import get_error
from tests.support.identities import create_one_time_prekeys


async def claim_prekey_id(caller, owner):
    prekey = (await caller.get(f"/keys/{owner.address}")).json()["oneTimePrekey"]
    return prekey and prekey["id"]


async def upload_one_time_prekeys(client, ids, **fields):
    return await client.post("/prekeys", {"oneTimePrekeys": create_one_time_prekeys(ids), **fields})


async def get_prekey_count(client):
    return (await client.get("/account")).json()["oneTimePrekeyCount"]


async def test_bundle_holds_the_registered_keys_and_is_not_cacheable(server, alice):
    owner = server.create_client()
    registration = owner.identity.create_registration(prekey_count=1)
    await owner.post("/register", registration)

    response = await alice.get(f"/keys/{owner.address}")

    assert response.headers["cache-control"] == "no-store"
    assert response.json() == {
        "identityKey": registration["identityKey"],
        "signedPrekey": registration["signedPrekey"],
        "oneTimePrekey": registration["oneTimePrekeys"][0],
    }


async def test_one_time_prekeys_are_handed_out_oldest_first_until_none_remain(server, alice):
    owner = await server.register_account(prekey_count=2)

    assert [await claim_prekey_id(alice, owner) for _ in range(3)] == [1, 2, None]


async def test_concurrent_callers_get_distinct_prekeys_up_to_the_hourly_limit(server, alice):
    owner = await server.register_account(prekey_count=30)

    prekey_ids = await asyncio.gather(*(claim_prekey_id(alice, owner) for _ in range(25)))

    assert sorted(filter(None, prekey_ids)) == list(range(1, 21))


async def test_hourly_limit_resets_after_an_hour(start_server):
    server = await start_server(one_time_prekeys_per_hour=1)
    owner = await server.register_account(prekey_count=2)
    assert [await claim_prekey_id(owner, owner) for _ in range(2)] == [1, None]

    await server.execute_sql(
        "UPDATE prekey_state SET claim_window_started_at = now() - interval '61 minutes'"
    )

    assert await claim_prekey_id(owner, owner) == 2


async def test_bundle_of_a_suspended_account_is_not_found(server, alice):
    owner = await server.register_account(suspended=True)

    assert get_error(await alice.get(f"/keys/{owner.address}")) == (404, "not_found")


async def test_bundle_is_not_served_under_another_host(alice, bob):
    assert get_error(await alice.get(f"/keys/{bob.account_id}@example.org")) == (404, "not_found")


async def test_retried_upload_does_not_restore_a_claimed_prekey(alice, bob):
    await upload_one_time_prekeys(bob, [1, 2])
    await claim_prekey_id(alice, bob)

    await upload_one_time_prekeys(bob, [1, 2, 3])

    assert [await claim_prekey_id(alice, bob) for _ in range(3)] == [2, 3, None]


async def test_replacing_deletes_the_stored_prekeys_first(server, alice):
    owner = await server.register_account(prekey_count=500)

    await upload_one_time_prekeys(owner, [501], replaceOneTimePrekeys=True)

    assert [await claim_prekey_id(alice, owner) for _ in range(2)] == [501, None]


async def test_upload_past_the_stored_limit_stores_nothing(server):
    owner = await server.register_account(prekey_count=499)

    response = await upload_one_time_prekeys(owner, [500, 501])

    assert get_error(response) == (422, "invalid_request")
    assert await get_prekey_count(owner) == 499


async def test_new_signed_prekey_replaces_the_previous(alice, bob):
    signed_prekey = bob.identity.create_signed_prekey(2**32 - 1)

    await bob.post("/prekeys", {"signedPrekey": signed_prekey})

    assert (await alice.get(f"/keys/{bob.address}")).json()["signedPrekey"] == signed_prekey


async def test_upload_with_a_bad_prekey_signature_stores_nothing(alice, bob):
    response = await upload_one_time_prekeys(
        bob, [1], signedPrekey=alice.identity.create_signed_prekey(2)
    )

    assert get_error(response) == (422, "invalid_request")
    assert await get_prekey_count(bob) == 0
