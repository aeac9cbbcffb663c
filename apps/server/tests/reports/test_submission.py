import asyncio

import pytest

from tests.support.clients import get_error
from tests.support.push import run_push_endpoint
from tests.support.reports import get_open_report_count, list_reports, submit_report
from waxwing_server.reports import service


async def test_remote_report_appears_in_the_inbox(start_server, admin, bob):
    reporter = await (await start_server()).register_account()

    await submit_report(reporter, bob, reason="harassment", note=" It's <b>daily</b>; 100% ")

    [report] = await list_reports(admin)
    assert report["reporterAddress"] == reporter.address
    assert report["reportedUser"]["address"] == bob.address
    assert (report["reason"], report["note"]) == ("harassment", "It's <b>daily</b>; 100%")


async def test_repeated_report_updates_the_open_one(admin, alice, bob):
    await submit_report(alice, bob, note="first")

    await submit_report(alice, bob, reason="other")

    [report] = await list_reports(admin)
    assert (report["reason"], report["note"]) == ("other", "first")


async def test_concurrent_repeats_store_one_report(server, alice, bob):
    responses = await asyncio.gather(*[submit_report(alice, bob) for _ in range(5)])

    assert {response.status_code for response in responses} == {204}
    assert await server.count_rows("report") == 1


async def test_note_limit_counts_code_points(alice, bob):
    assert (await submit_report(alice, bob, note="🐦" * 500)).status_code == 204


@pytest.mark.parametrize(
    "fields", [{"note": "a" * 501}, {"note": "\0"}, {"note": "\ud800"}, {"reason": "dislike"}]
)
async def test_invalid_report_is_refused_and_not_stored(server, alice, bob, fields):
    assert get_error(await submit_report(alice, bob, **fields)) == (422, "invalid_request")
    assert await server.count_rows("report") == 0


async def test_account_cannot_report_itself(alice):
    assert get_error(await submit_report(alice, alice)) == (422, "invalid_request")


async def test_only_an_active_local_account_can_be_reported(server, alice, bob):
    suspended = await server.register_account(suspended=True)
    addresses = [suspended.address, server.create_client().address, f"{bob.account_id}@a.example"]

    responses = [await submit_report(alice, bob, reportedAddress=item) for item in addresses]

    assert {get_error(response) for response in responses} == {(404, "not_found")}


async def test_reports_from_one_ip_address_are_rate_limited(start_server):
    server = await start_server(rate_limits_enabled=True, reports_per_hour=1)
    first, second, reported = [await server.register_account() for _ in range(3)]

    await submit_report(first, reported)

    assert get_error(await submit_report(second, reported)) == (429, "rate_limited")


async def test_open_reports_about_one_account_are_bounded(server, bob, monkeypatch):
    monkeypatch.setattr(service, "MAX_OPEN_REPORTS_PER_ACCOUNT", 2)
    reporters = [await server.register_account() for _ in range(5)]

    responses = await asyncio.gather(*[submit_report(reporter, bob) for reporter in reporters])

    assert sorted(response.status_code for response in responses) == [204, 204, 429, 429, 429]


@pytest.mark.parametrize("role", ["moderator", "admin"])
async def test_staff_in_the_background_get_a_wake_and_a_badge(server, alice, bob, role):
    reviewer = await server.register_account(role)

    async with run_push_endpoint(reviewer) as endpoint:
        await submit_report(alice, bob, note="private")
        await endpoint.wait_for_requests(1)

    assert await endpoint.decrypt_body(endpoint.bodies[0]) == b"wake"
    assert await get_open_report_count(reviewer) == 1


async def test_staff_with_a_socket_get_account_changed(admin, alice, bob):
    async with admin.open_socket() as socket:
        await submit_report(alice, bob)

        assert await socket.receive_event() == {"type": "account-changed"}


async def test_reported_moderator_gets_no_wake(server, admin, moderator, alice):
    async with run_push_endpoint(moderator):
        await submit_report(alice, moderator)

    times = await server.execute_sql("SELECT wake_due_at, last_attempt_at FROM push_subscription")
    assert times == [(None, None)]


async def test_member_gets_no_report_count(alice):
    assert await get_open_report_count(alice) is None


async def test_only_long_handled_reports_expire(server, admin, moderator, alice, bob):
    for reporter in (admin, moderator, alice):
        await submit_report(reporter, bob)
    await server.execute_sql("UPDATE report SET created_at = now() - interval '1 year'")
    for reporter, age_days in ((admin, 181), (moderator, 179)):
        await server.execute_sql(
            "UPDATE report SET status = 'dismissed',"
            " handled_at = now() - make_interval(days => :days) WHERE reporter_address = :address",
            days=age_days,
            address=reporter.address,
        )

    await service.delete_expired_reports(server.context.database)

    addresses = await server.execute_sql("SELECT reporter_address FROM report ORDER BY id")
    assert addresses == [(moderator.address,), (alice.address,)]


@pytest.mark.parametrize(("age_days", "expected_count"), [(179, 1), (181, 0)])
async def test_open_report_about_a_deleted_account_expires_after_180_days(
    server, alice, bob, age_days, expected_count
):
    await submit_report(alice, bob)
    await bob.delete("/account")
    await server.execute_sql(
        "UPDATE report SET created_at = now() - make_interval(days => :days)", days=age_days
    )

    await service.delete_expired_reports(server.context.database)

    assert await server.count_rows("report") == expected_count
