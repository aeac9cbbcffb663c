import asyncio

import asyncpg
import pytest

from tests.support.clients import get_error
from tests.support.databases import wait_until_blocking
from waxwing_server.accounts.models import Account


async def test_suspended_account_can_read_its_state(server):
    client = await server.register_account(suspended=True)

    assert (await client.get("/account")).json()["suspended"] is True


async def test_suspended_account_cannot_delete_itself(server):
    client = await server.register_account(suspended=True)

    assert get_error(await client.delete("/account")) == (403, "account_suspended")


async def test_deletion_removes_the_account_with_its_prekeys_and_mailbox(server, alice):
    client = await server.register_account(prekey_count=2)
    await alice.send_envelopes(client)

    await client.delete("/account")

    assert get_error(await client.get("/account")) == (401, "account_unknown")
    for table in ("one_time_prekey", "envelope", "sender_usage"):
        assert await server.count_rows(table) == 0


async def test_deletion_does_not_deadlock_with_a_batch_of_sends(server, bob, exit_stack):
    connection = await asyncpg.connect(server.settings.database_url)
    exit_stack.push_async_callback(connection.close)
    # A second update of a row in one transaction rechecks its foreign key, locking the account.
    update_mailbox = "UPDATE mailbox SET last_sequence = last_sequence + 1"

    async with connection.transaction():
        await connection.execute(update_mailbox)
        deletion = asyncio.create_task(bob.delete("/account"))
        await wait_until_blocking(connection)
        await connection.execute(update_mailbox)

    assert (await deletion).status_code == 204


async def test_messages_from_a_deleted_account_stay_in_the_recipients_mailbox(alice, bob):
    await alice.send_envelopes(bob)

    await alice.delete("/account")

    assert len(await bob.fetch_envelopes()) == 1


@pytest.mark.parametrize("change_case", [str.lower, str.upper])
async def test_alias_resolves_to_the_address_and_key(alice, bob, change_case):
    response = await alice.get(f"/resolve/{change_case(bob.identity.alias)}")

    assert response.json() == {"address": bob.address, "identityKey": bob.identity.key}


async def test_alias_of_two_accounts_is_ambiguous(server, alice, bob):
    await server.add_rows(Account(id=bob.identity.alias.ljust(26, "z"), identity_key=bytes(32)))

    assert get_error(await alice.get(f"/resolve/{bob.identity.alias}")) == (409, "alias_ambiguous")


async def test_alias_of_a_suspended_account_is_not_found(server, alice):
    client = await server.register_account(suspended=True)

    assert get_error(await alice.get(f"/resolve/{client.identity.alias}")) == (404, "not_found")


@pytest.mark.parametrize("alias", ["abcd", "abcdef", "ab%25%25%25", "abcd%00", "abcde%0A"])
async def test_malformed_alias_is_refused(alice, alias):
    assert get_error(await alice.get(f"/resolve/{alias}")) == (422, "invalid_request")
