"""Requests that were authorized before their caller was demoted or suspended."""

import asyncio

import pytest

from tests.support.clients import get_error
from tests.support.databases import hold_staff_lock, wait_until_blocking
from tests.support.reports import list_reports, submit_report

DEMOTION = "role = 'member'"
SUSPENSION = "suspended = true"


@pytest.fixture
async def caller(server, admin):
    """An admin who is not the last one."""
    return await server.register_account("admin")


async def send_during_update(caller, assignment, method, path, body=None):
    """Commits the SQL `assignment` on the caller's account while the request waits for the lock."""
    async with hold_staff_lock(caller.server) as connection:
        request = asyncio.create_task(caller.request(method, path, body))
        await wait_until_blocking(connection)
        statement = f"UPDATE account SET {assignment} WHERE id = $1"
        await connection.execute(statement, caller.account_id)
    return await request


async def test_waiting_request_cannot_undo_a_demotion(caller):
    path = f"/admin/users/{caller.account_id}/role"

    response = await send_during_update(caller, DEMOTION, "PUT", path, {"role": "admin"})

    assert get_error(response) == (403, "role_required")


async def test_waiting_request_cannot_undo_a_suspension(caller):
    path = f"/admin/users/{caller.account_id}/suspension"

    response = await send_during_update(caller, SUSPENSION, "PUT", path, {"suspended": False})

    assert get_error(response) == (403, "account_suspended")


async def test_waiting_deletion_cannot_remove_a_suspended_account(bob):
    response = await send_during_update(bob, SUSPENSION, "DELETE", "/account")

    assert get_error(response) == (403, "account_suspended")


async def test_waiting_request_creates_no_invite_after_a_demotion(caller):
    body = {"kind": "server", "maxUses": 1}

    response = await send_during_update(caller, DEMOTION, "POST", "/admin/invites", body)

    assert get_error(response) == (403, "role_required")


async def test_waiting_request_suspends_nobody_after_a_demotion(caller, alice, bob):
    await submit_report(alice, bob)
    [report] = await list_reports(caller)
    path = f"/admin/reports/{report['id']}/suspend"

    response = await send_during_update(caller, DEMOTION, "POST", path)

    assert get_error(response) == (403, "role_required")
