from datetime import datetime, timedelta

import pytest

from tests.admin.paging import fetch_all_pages
from tests.support.clients import get_error
from waxwing_server.accounts.models import Role
from waxwing_server.invites.models import Invite


async def post_invite(client, **fields):
    return await client.post("/admin/invites", {"kind": "server", "maxUses": 1} | fields)


async def create_invite(client, **fields):
    return (await post_invite(client, **fields)).raise_for_status().json()


async def list_invites(client):
    return (await client.get("/admin/invites")).json()["items"]


async def register_with_invite(server, invite):
    return await server.create_client().register(invite_code=invite["code"])


async def test_single_use_invite_is_refused_the_second_time(server, admin):
    invite = await create_invite(admin)

    (await register_with_invite(server, invite)).raise_for_status()

    assert get_error(await register_with_invite(server, invite)) == (403, "invite_exhausted")
    assert await list_invites(admin) == [invite | {"uses": 1, "state": "exhausted"}]


async def test_invite_always_grants_the_member_role(server, admin):
    invite = await create_invite(admin, role="admin")

    assert (await register_with_invite(server, invite)).json()["role"] == "member"


async def test_revoked_invite_is_refused(server, moderator):
    invite = await create_invite(moderator)

    response = await moderator.post(f"/admin/invites/{invite['id']}/revoke")

    assert response.json()["state"] == "revoked"
    assert get_error(await register_with_invite(server, invite)) == (403, "invite_invalid")


@pytest.mark.parametrize(
    ("setting", "body"), [("suspension", {"suspended": True}), ("role", {"role": "member"})]
)
async def test_invite_of_suspended_or_demoted_creator_is_refused(
    server, admin, moderator, setting, body
):
    invite = await create_invite(moderator)

    await admin.put(f"/admin/users/{moderator.account_id}/{setting}", body)

    assert get_error(await register_with_invite(server, invite)) == (403, "invite_invalid")


async def test_invite_of_deleted_creator_is_refused(server, moderator):
    invite = await create_invite(moderator)

    (await moderator.delete("/account")).raise_for_status()

    assert get_error(await register_with_invite(server, invite)) == (403, "invite_invalid")


@pytest.mark.parametrize(
    ("creator_role", "viewer_role"), [("admin", "moderator"), ("moderator", "admin")]
)
async def test_other_staff_see_an_invite_without_its_code(server, creator_role, viewer_role):
    invite = await create_invite(await server.register_account(creator_role))

    invites = await list_invites(await server.register_account(viewer_role))

    assert invites == [invite | {"code": None, "codePrefix": invite["code"][:4]}]


async def test_other_staff_revoke_an_invite_without_learning_its_code(admin, moderator):
    invite = await create_invite(admin)

    response = await moderator.post(f"/admin/invites/{invite['id']}/revoke")

    assert response.json() == invite | {"code": None, "state": "revoked"}


async def test_invite_from_the_command_line_is_listed_without_its_code(server, admin):
    await server.add_rows(Invite(code="0123456789AB", max_uses=1))

    [invite] = await list_invites(admin)

    assert (invite["code"], invite["codePrefix"]) == (None, "0123")


async def test_suspension_keeps_the_invites_of_other_creators(admin, moderator):
    invite = await create_invite(admin)

    await admin.put(f"/admin/users/{moderator.account_id}/suspension", {"suspended": True})

    assert await list_invites(admin) == [invite]


async def test_promotion_keeps_the_invites_of_the_promoted_account(admin, moderator):
    invite = await create_invite(moderator)

    await admin.put(f"/admin/users/{moderator.account_id}/role", {"role": "admin"})

    assert await list_invites(moderator) == [invite]


async def test_expiry_counts_from_creation(admin):
    invite = await create_invite(admin, expiresInSeconds=3600)

    created_at, expires_at = map(datetime.fromisoformat, (invite["createdAt"], invite["expiresAt"]))
    assert (invite["state"], expires_at - created_at) == ("active", timedelta(hours=1))


async def test_invite_past_its_expiry_is_listed_as_expired(server, admin):
    await create_invite(admin, expiresInSeconds=3600)

    await server.execute_sql("UPDATE invite SET expires_at = now() - interval '1 minute'")

    assert (await list_invites(admin))[0]["state"] == "expired"


async def test_contact_invite_names_its_creator(admin):
    invite = await create_invite(admin, kind="contact")

    assert (invite["kind"], invite["createdBy"]) == ("contact", admin.address)


async def test_admin_invite_can_be_neither_listed_nor_revoked(server, admin):
    invite = Invite(code="0123456789AB", role=Role.ADMIN, max_uses=1)
    await server.add_rows(invite)

    assert await list_invites(admin) == []
    assert get_error(await admin.post(f"/admin/invites/{invite.id}/revoke")) == (404, "not_found")


@pytest.mark.parametrize(
    "fields", [{"maxUses": 0}, {"maxUses": 2**31}, {"expiresInSeconds": 0}, {"kind": "admin"}]
)
async def test_invalid_invite_is_refused(admin, fields):
    assert get_error(await post_invite(admin, **fields)) == (422, "invalid_request")


async def test_invites_are_paged_newest_first(admin):
    first, second, third = [await create_invite(admin) for _ in range(3)]

    assert await fetch_all_pages(admin, "/admin/invites") == [[third, second], [first]]
