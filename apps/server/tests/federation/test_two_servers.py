import pytest

from tests.support.clients import get_error
from tests.support.waiting import wait_until


@pytest.fixture
async def home_server(start_server):
    return await start_server()


@pytest.fixture
async def carol(home_server, server):
    """An account of `home_server` that calls `server`."""
    return (await home_server.register_account()).connect_to(server)


def get_refusing_side(response):
    assert get_error(response) == (403, "federation_refused")
    return response.json()["refusedBy"]


async def test_remote_account_can_resolve_fetch_keys_and_send(carol, bob):
    address = (await carol.get(f"/resolve/{bob.identity.alias}")).json()["address"]
    bundle = (await carol.get(f"/keys/{address}")).json()
    await carol.send_envelopes(bob)

    assert bundle["identityKey"] == bob.identity.key
    assert [envelope["sender"] for envelope in await bob.fetch_envelopes()] == [carol.address]


async def test_remote_address_does_not_open_the_local_account_of_the_same_key(home_server, bob):
    bob.identity.address = f"{bob.account_id}@{home_server.host}"

    assert get_error(await bob.get("/messages")) == (401, "account_unknown")


async def test_replayed_remote_request_is_refused(server, carol, bob):
    request = carol.build_request("GET", f"/keys/{bob.address}")
    await server.http.send(request)

    assert get_error(await server.http.send(request)) == (401, "nonce_reused")


async def test_empty_allowlist_refuses_remote_senders_but_not_local_ones(server, carol, alice, bob):
    await server.update_policy(federation_mode="allowlist")

    assert get_refusing_side(await carol.send_envelopes(bob)) == "recipient"
    assert (await alice.send_envelopes(bob)).is_success


async def test_allowed_host_must_confirm_the_key_that_claims_it(server, home_server, carol, bob):
    await server.update_policy(federation_mode="allowlist", federation_domains=[home_server.host])
    unregistered = server.create_client(home_server.host)

    assert get_error(await unregistered.send_envelopes(bob)) == (403, "sender_unverified")
    assert (await carol.send_envelopes(bob)).is_success


async def test_rules_of_the_senders_server_refuse_too(server, home_server, carol, bob):
    await home_server.update_policy(federation_mode="blocklist", federation_domains=[server.host])

    assert get_refusing_side(await carol.send_envelopes(bob)) == "sender"


async def test_account_suspended_at_home_is_unverified(home_server, carol, bob):
    await home_server.update_account(carol, suspended=True)

    assert get_error(await carol.send_envelopes(bob)) == (403, "sender_unverified")


async def test_new_rule_overrides_a_cached_confirmation_in_another_worker(
    server, home_server, start_worker, carol, bob
):
    client = carol.connect_to(await start_worker(server))
    (await client.send_envelopes(bob)).raise_for_status()

    await server.update_policy(federation_mode="blocklist", federation_domains=[home_server.host])

    async def get_refusal():
        response = await client.send_envelopes(bob)
        return response if response.is_error else None

    assert get_refusing_side(await wait_until(get_refusal)) == "recipient"


async def test_sender_host_that_resolves_to_a_private_address_is_unreachable(server, bob):
    # Test servers resolve every name to the loopback address.
    response = await server.create_client("internal.example.org").send_envelopes(bob)

    assert get_error(response) == (503, "sender_server_unreachable")
