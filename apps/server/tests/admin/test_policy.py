from tests.support.clients import get_error


async def test_policy_change_applies_to_the_next_registration(server, admin):
    await admin.put("/admin/policy", {"registrationPolicy": "invite_only"})

    assert (await admin.get("/admin/policy")).json() == {"registrationPolicy": "invite_only"}
    assert get_error(await server.create_client().register()) == (403, "invite_required")
