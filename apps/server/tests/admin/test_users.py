import asyncio

import pytest

from tests.admin.paging import fetch_all_pages
from tests.support.clients import get_error
from waxwing_server import operations
from waxwing_server.accounts.models import Role
from waxwing_server.settings import ConfigurationError
from waxwing_server.sockets.connection import CloseCode


async def set_role(actor, target, role):
    return await actor.put(f"/admin/users/{target.account_id}/role", {"role": role})


async def set_suspension(actor, target, *, suspended=True):
    return await actor.put(f"/admin/users/{target.account_id}/suspension", {"suspended": suspended})


async def search_addresses(viewer, query):
    response = await viewer.get("/admin/users", params={"query": query})
    return [user["address"] for user in response.raise_for_status().json()["items"]]


async def test_users_are_listed_newest_first(admin, bob):
    assert await search_addresses(admin, " ") == [bob.address, admin.address]


async def test_paging_returns_accounts_with_equal_times_once_each(server, admin):
    accounts = [admin] + [await server.register_account() for _ in range(3)]
    await server.execute_sql("UPDATE account SET registered_at = now()")

    pages = await fetch_all_pages(admin, "/admin/users")

    expected_ids = sorted((account.account_id for account in accounts), reverse=True)
    page_ids = [[user["accountId"] for user in page] for page in pages]
    assert page_ids == [expected_ids[:2], expected_ids[2:]]


@pytest.mark.parametrize(
    "template",
    [
        "{alias}",
        " @{alias}\n",
        "{alias}@",
        "{alias}@{host}",
        "{account_id}",
        "{address}",
        "waxwing://contact/{address}",
        "Please look at {address}, thanks.",
    ],
)
async def test_search_finds_an_account_as_people_paste_it(server, admin, bob, template):
    query = template.format(**vars(bob.identity), host=server.host).upper()

    assert await search_addresses(admin, query) == [bob.address]


@pytest.mark.parametrize("template", ["{alias}@other.example", "{address}0", "%", "_", "🐦"])
async def test_search_for_other_text_finds_nothing(admin, bob, template):
    assert await search_addresses(admin, template.format(**vars(bob.identity))) == []


@pytest.mark.parametrize(
    "params", [{"cursor": "x"}, {"cursor": "9" * 30}, {"limit": 0}, {"limit": 201}, {"query": "\0"}]
)
async def test_invalid_list_parameter_is_refused(admin, params):
    assert get_error(await admin.get("/admin/users", params=params)) == (422, "invalid_request")


async def test_promotion_reaches_an_open_socket(admin, bob):
    async with bob.open_socket() as socket:
        await set_role(admin, bob, "moderator")

        assert await socket.receive_event() == {"type": "account-changed"}
    assert (await bob.get("/account")).json()["role"] == "moderator"


async def test_unknown_account_cannot_get_a_role(server, admin):
    assert get_error(await set_role(admin, server.create_client(), "admin")) == (404, "not_found")


async def test_suspension_closes_the_socket_in_another_worker(server, start_worker, moderator, bob):
    async with bob.connect_to(await start_worker(server)).open_socket() as socket:
        await set_suspension(moderator, bob)

        assert await socket.wait_for_close_code() == CloseCode.POLICY_VIOLATION


async def test_restored_account_works_again(moderator, bob):
    await set_suspension(moderator, bob)
    assert get_error(await bob.get("/messages")) == (403, "account_suspended")

    await set_suspension(moderator, bob, suspended=False)

    assert (await bob.get("/messages")).status_code == 200


@pytest.mark.parametrize("role", ["moderator", "admin"])
@pytest.mark.parametrize("suspended", [True, False])
async def test_moderator_cannot_suspend_or_restore_staff(server, moderator, role, suspended):
    target = await server.register_account(role, suspended=not suspended)

    response = await set_suspension(moderator, target, suspended=suspended)

    assert get_error(response) == (403, "role_required")


async def test_admin_can_suspend_another_admin(server, admin):
    response = await set_suspension(admin, await server.register_account("admin"))

    assert response.json()["suspended"] is True


async def test_last_active_admin_cannot_be_demoted_suspended_or_deleted(server, admin):
    await server.register_account("admin", suspended=True)

    responses = [
        await set_role(admin, admin, "moderator"),
        await set_suspension(admin, admin),
        await admin.delete("/account"),
    ]

    assert {get_error(response) for response in responses} == {(409, "last_admin")}


async def test_last_admin_can_delete_the_only_account(admin):
    assert (await admin.delete("/account")).status_code == 204


async def test_concurrent_self_removals_leave_one_admin(server, bob):
    admins = [await server.register_account("admin") for _ in range(6)]

    responses = await asyncio.gather(
        *[set_role(admin, admin, "member") for admin in admins[:2]],
        *[set_suspension(admin, admin) for admin in admins[2:4]],
        *[admin.delete("/account") for admin in admins[4:]],
    )

    assert [get_error(item) for item in responses if item.is_error] == [(409, "last_admin")]


async def test_command_line_refuses_to_demote_the_last_admin(server, admin):
    with pytest.raises(ConfigurationError, match="another account"):
        await operations.set_role(server.settings, admin.address, Role.MEMBER)


async def test_command_line_appoints_a_successor_who_suspends_the_lost_account(server, admin, bob):
    await operations.set_role(server.settings, bob.address, Role.ADMIN)

    assert (await set_suspension(bob, admin)).status_code == 200
