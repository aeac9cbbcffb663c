import asyncio
from datetime import UTC, datetime

import pytest

from tests.support.clients import get_error
from tests.support.identities import Identity
from waxwing_server.accounts.models import Role
from waxwing_server.invites.models import Invite

CODE = "01AB23CD45EF"


async def add_invite(server, policy="invite_only", **columns):
    await server.update_policy(registration_policy=policy)
    await server.add_rows(Invite(**{"code": CODE, "max_uses": 1} | columns))


async def test_first_account_on_an_open_server_is_a_member(server):
    client = server.create_client()

    response = await client.register(prekey_count=3)

    assert response.json() == {
        "address": client.address,
        "role": "member",
        "suspended": False,
        "signedPrekeyId": 1,
        "oneTimePrekeyCount": 3,
        "highestOneTimePrekeyId": 3,
    }


async def test_repeated_registration_changes_nothing_even_on_a_closed_server(server):
    client = server.create_client()
    first_response = await client.register(prekey_count=3)
    await server.update_policy(registration_policy="closed")

    assert (await client.register(prekey_count=9)).json() == first_response.json()


@pytest.mark.parametrize(
    ("policy", "invite_code", "expected_code"),
    [
        ("invite_only", None, "invite_required"),
        ("invite_only", " ", "invite_required"),
        ("invite_only", "ZZZZ-ZZZZ-ZZZZ", "invite_invalid"),
        ("open", "ZZZZ-ZZZZ-ZZZZ", "invite_invalid"),
        ("closed", None, "registration_closed"),
        ("closed", CODE, "registration_closed"),
    ],
)
async def test_refused_registration_stores_no_account(server, policy, invite_code, expected_code):
    await add_invite(server, policy)

    response = await server.create_client().register(invite_code=invite_code)

    assert get_error(response) == (403, expected_code)
    assert await server.count_rows("account") == 0


@pytest.mark.parametrize(
    ("columns", "expected_code"),
    [
        ({"revoked": True}, "invite_invalid"),
        ({"expires_at": datetime(2020, 1, 1, tzinfo=UTC)}, "invite_expired"),
        ({"uses": 1}, "invite_exhausted"),
    ],
)
async def test_unusable_invite_is_refused_with_its_reason(server, columns, expected_code):
    await add_invite(server, **columns)

    response = await server.create_client().register(invite_code=CODE)

    assert get_error(response) == (403, expected_code)


async def test_code_is_read_regardless_of_case_separators_and_lookalikes(server):
    await add_invite(server)

    response = await server.create_client().register(invite_code=" Olab-23cd \u2013 45ef\n")

    assert response.status_code == 200


async def test_admin_invite_makes_an_admin_on_a_closed_server(server):
    await add_invite(server, "closed", role=Role.ADMIN)

    response = await server.create_client().register(invite_code=CODE)

    assert response.json()["role"] == "admin"


async def test_concurrent_registrations_do_not_exceed_the_invites_uses(server):
    await add_invite(server, max_uses=2)

    responses = await asyncio.gather(
        *(server.create_client().register(invite_code=CODE) for _ in range(8))
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(403, "invite_exhausted")] * 6


async def test_concurrent_retries_consume_the_invite_once(server):
    await add_invite(server, max_uses=5)
    client = server.create_client()

    responses = await asyncio.gather(*(client.register(invite_code=CODE) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert await server.execute_sql("SELECT uses FROM invite") == [(1,)]


@pytest.mark.parametrize("field", ["address", "identityKey", "signedPrekey"])
async def test_field_from_another_identity_is_refused(server, field):
    client = server.create_client()
    foreign_value = Identity(server.host).create_registration()[field]

    response = await client.post(
        "/register", client.identity.create_registration() | {field: foreign_value}
    )

    assert get_error(response) == (422, "invalid_request")
    assert await server.count_rows("account") == 0


async def test_address_at_another_host_is_refused(server):
    response = await server.create_client("example.org").register()

    assert get_error(response) == (422, "invalid_request")


@pytest.fixture
async def full_server(start_server):
    server = await start_server(max_open_accounts=1)
    # The database is reused, and keeps the estimate of an earlier test.
    await server.execute_sql("ANALYZE account")
    await server.register_account()
    await server.execute_sql("ANALYZE account")
    return server


async def test_open_server_at_its_account_limit_requires_an_invite(full_server):
    response = await full_server.create_client().register()

    assert get_error(response) == (403, "invite_required")


async def test_open_server_at_its_account_limit_admits_an_invite(full_server):
    await add_invite(full_server, policy="open")

    response = await full_server.create_client().register(invite_code=CODE)

    assert response.status_code == 200
