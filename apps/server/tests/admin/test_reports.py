import asyncio

import pytest

from tests.admin.paging import fetch_all_pages
from tests.support.clients import get_error
from tests.support.databases import hold_staff_lock, wait_until_blocking
from tests.support.reports import get_open_report_count, list_reports, submit_report


async def handle_latest_report(actor, action):
    [(report_id,)] = await actor.server.execute_sql("SELECT max(id) FROM report")
    return await actor.post(f"/admin/reports/{report_id}/{action}")


async def list_statuses(viewer):
    reports = await list_reports(viewer) + await list_reports(viewer, "handled")
    return [report["status"] for report in reports]


async def test_dismissal_closes_only_that_report(moderator, alice, bob):
    await submit_report(alice, bob)
    await submit_report(moderator, bob)

    await handle_latest_report(moderator, "dismiss")

    assert await list_statuses(moderator) == ["open", "dismissed"]
    assert await get_open_report_count(moderator) == 1


async def test_reporter_can_report_again_after_a_dismissal(moderator, alice, bob):
    await submit_report(alice, bob)
    await handle_latest_report(moderator, "dismiss")

    await submit_report(alice, bob)

    assert await list_statuses(moderator) == ["open", "dismissed"]


async def test_suspension_closes_all_reports_about_that_account(moderator, alice, bob):
    await submit_report(bob, alice)
    await submit_report(alice, bob)
    await submit_report(moderator, bob)

    await handle_latest_report(moderator, "suspend")

    assert await list_statuses(moderator) == ["open", "actioned", "actioned"]
    assert (await bob.get("/account")).json()["suspended"] is True


async def test_late_dismissal_keeps_the_recorded_action(admin, moderator, alice, bob):
    await submit_report(alice, bob)
    await handle_latest_report(admin, "suspend")

    await handle_latest_report(moderator, "dismiss")

    assert await list_statuses(moderator) == ["actioned"]


async def test_handling_a_report_updates_the_badge_of_other_staff(admin, moderator, alice, bob):
    await submit_report(alice, bob)

    async with admin.open_socket() as socket:
        await handle_latest_report(moderator, "dismiss")

        assert await socket.receive_event() == {"type": "account-changed"}


@pytest.fixture
async def deleted_account(alice, bob):
    """An account that was deleted while a report about it was open."""
    await submit_report(alice, bob)
    (await bob.delete("/account")).raise_for_status()
    return bob


async def test_report_stays_open_after_its_account_is_deleted(moderator, deleted_account):
    [report] = await list_reports(moderator)

    assert (report["reportedAddress"], report["reportedUser"]) == (deleted_account.address, None)


async def test_open_report_applies_to_the_same_key_registered_again(moderator, deleted_account):
    (await deleted_account.register()).raise_for_status()

    await handle_latest_report(moderator, "suspend")

    assert (await deleted_account.get("/account")).json()["suspended"] is True


async def test_key_suspended_after_its_deletion_cannot_register(moderator, deleted_account):
    await handle_latest_report(moderator, "suspend")

    assert get_error(await deleted_account.register()) == (403, "account_suspended")


async def test_deleted_key_can_register_after_a_dismissal(moderator, deleted_account):
    await handle_latest_report(moderator, "dismiss")

    assert (await deleted_account.register()).status_code == 200


async def test_suspension_overrides_a_dismissal_of_its_report(admin, moderator, deleted_account):
    await handle_latest_report(moderator, "dismiss")

    await handle_latest_report(admin, "suspend")

    assert await list_statuses(admin) == ["actioned"]


async def test_registration_waits_for_a_suspension_in_progress(server, deleted_account):
    async with hold_staff_lock(server) as connection:
        await connection.execute("UPDATE report SET status = 'actioned'")
        registration = asyncio.create_task(deleted_account.register())
        await wait_until_blocking(connection)

    assert get_error(await registration) == (403, "account_suspended")


async def test_moderator_cannot_suspend_an_admin_through_a_report(admin, moderator, alice):
    await submit_report(alice, admin)

    assert get_error(await handle_latest_report(moderator, "suspend")) == (403, "role_required")
    assert await list_statuses(moderator) == ["open"]


@pytest.mark.parametrize("role", ["moderator", "admin"])
async def test_staff_neither_see_nor_handle_reports_about_themselves(server, admin, alice, role):
    reported = await server.register_account(role)

    await submit_report(alice, reported)

    assert await list_statuses(reported) == []
    assert await get_open_report_count(reported) == 0
    assert get_error(await handle_latest_report(reported, "dismiss")) == (404, "not_found")


async def test_sole_admin_handles_reports_about_themself(admin, alice):
    await submit_report(alice, admin)

    await handle_latest_report(admin, "dismiss")

    assert await list_statuses(admin) == ["dismissed"]


async def test_sole_admin_cannot_be_suspended_through_a_report(admin, alice):
    await submit_report(alice, admin)

    assert get_error(await handle_latest_report(admin, "suspend")) == (409, "last_admin")


async def test_reports_are_paged_newest_first(admin, moderator, alice, bob):
    for reporter in (admin, moderator, alice):
        await submit_report(reporter, bob)

    pages = await fetch_all_pages(admin, "/admin/reports")

    reporters = [[report["reporterAddress"] for report in page] for page in pages]
    assert reporters == [[alice.address, moderator.address], [admin.address]]
