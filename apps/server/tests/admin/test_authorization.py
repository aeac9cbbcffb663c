"""Every route of the application, called by every kind of caller."""

import pytest
from starlette.routing import WebSocketRoute

from tests.support.identities import create_envelope
from tests.support.push import run_push_endpoint
from tests.support.reports import list_reports, submit_report

ADMINS = {"admin"}
STAFF = ADMINS | {"moderator"}
ACTIVE_ACCOUNTS = STAFF | {"member"}
ALL_ACCOUNTS = ACTIVE_ACCOUNTS | {"suspended"}
FEDERATED = ACTIVE_ACCOUNTS | {"remote"}
ANYONE = ALL_ACCOUNTS | {"remote", "anonymous"}

# The routes are called in this order, so each destructive one comes after those that it affects.
PERMITTED_CALLERS = {
    "GET /health": ANYONE,
    "GET /server-info": ANYONE,
    "GET /federation/accounts/{accountId}": ANYONE,
    "WEBSOCKET /ws": ACTIVE_ACCOUNTS,
    "POST /register": ALL_ACCOUNTS,
    "GET /account": ALL_ACCOUNTS,
    "POST /prekeys": ACTIVE_ACCOUNTS,
    "GET /keys/{address}": FEDERATED,
    "GET /resolve/{alias}": FEDERATED,
    "POST /messages": FEDERATED,
    "GET /messages": ACTIVE_ACCOUNTS,
    "POST /messages/ack": ACTIVE_ACCOUNTS,
    "POST /reports": FEDERATED,
    "PUT /push-subscription": ACTIVE_ACCOUNTS,
    "POST /push-subscription/test": ACTIVE_ACCOUNTS,
    "DELETE /push-subscription": ALL_ACCOUNTS,
    "GET /admin/policy": STAFF,
    "PUT /admin/policy": ADMINS,
    "GET /admin/federation": STAFF,
    "PUT /admin/federation": ADMINS,
    "POST /admin/federation/test": STAFF,
    "GET /admin/invites": STAFF,
    "POST /admin/invites": STAFF,
    "POST /admin/invites/{inviteId}/revoke": STAFF,
    "GET /admin/users": STAFF,
    "PUT /admin/users/{accountId}/role": ADMINS,
    "PUT /admin/users/{accountId}/suspension": STAFF,
    "GET /admin/reports": STAFF,
    "POST /admin/reports/{reportId}/dismiss": STAFF,
    "POST /admin/reports/{reportId}/suspend": STAFF,
    "DELETE /account": ACTIVE_ACCOUNTS,
}
REFUSALS = {
    "anonymous": "invalid_signature",
    "remote": "account_unknown",
    "suspended": "account_suspended",
    "member": "role_required",
    "moderator": "role_required",
}
INVITE_BODY = {"kind": "server", "maxUses": 1}


def create_bodies(caller, target, subscription):
    return {
        "POST /register": caller.identity.create_registration(),
        "POST /prekeys": {"signedPrekey": caller.identity.create_signed_prekey(2)},
        "POST /messages": {"recipient": target.address, "envelopes": [create_envelope()]},
        "POST /messages/ack": {"serverMsgIds": []},
        "POST /reports": {"reportedAddress": target.address, "reason": "spam"},
        "PUT /push-subscription": subscription,
        "PUT /admin/policy": {"registrationPolicy": "open"},
        "PUT /admin/federation": {"mode": "open", "domains": []},
        "POST /admin/federation/test": {"host": target.server.host},
        "POST /admin/invites": INVITE_BODY,
        "PUT /admin/users/{accountId}/role": {"role": "member"},
        "PUT /admin/users/{accountId}/suspension": {"suspended": False},
    }


def get_expected_result(route, caller_kind):
    if caller_kind in PERMITTED_CALLERS[route]:
        return "success"
    if (route, caller_kind) == ("POST /register", "remote"):
        return "invalid_request"
    return REFUSALS[caller_kind]


async def call_route(caller, method, path, body, *, is_signed):
    """Returns "success" or the error code."""
    if method == "WEBSOCKET":
        frame = caller.create_authenticate_frame() if is_signed else {"type": "authenticate"}
        async with caller.server.open_socket() as socket:
            await socket.send_frame(frame)
            event = await socket.receive_event()
        return "success" if event["type"] == "ready" else event["code"]
    query = {"audience": "a.example"} if path.startswith("/federation") else None
    client = caller if is_signed else caller.server.http
    response = await client.request(method, path, json=body, params=query)
    return "success" if response.is_success else response.json()["code"]


@pytest.fixture
async def caller(caller_kind, server, start_server):
    match caller_kind:
        case "anonymous":
            return server.create_client()
        case "remote":
            return (await (await start_server()).register_account("admin")).connect_to(server)
        case "suspended":
            return await server.register_account("admin", suspended=True)
        case role:
            return await server.register_account(role)


@pytest.fixture
async def path_values(admin, bob):
    await submit_report(admin, bob)
    return {
        "accountId": bob.account_id,
        "address": bob.address,
        "alias": bob.identity.alias,
        "inviteId": (await admin.post("/admin/invites", INVITE_BODY)).json()["id"],
        "reportId": (await list_reports(admin))[0]["id"],
    }


def test_table_lists_every_route(server):
    paths = server.app.openapi()["paths"]
    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}
    routes |= {
        f"WEBSOCKET {item.path}" for item in server.app.routes if isinstance(item, WebSocketRoute)
    }

    assert set(PERMITTED_CALLERS) == routes


@pytest.mark.parametrize("caller_kind", sorted(ANYONE))
async def test_each_route_admits_only_its_callers(server, bob, path_values, caller, caller_kind):
    results = {}

    async with run_push_endpoint(await server.register_account()) as endpoint:
        bodies = create_bodies(caller, bob, endpoint.create_subscription(endpoint.url))
        for route in PERMITTED_CALLERS:
            method, path = route.format(**path_values).split()
            results[route] = await call_route(
                caller, method, path, bodies.get(route), is_signed=caller_kind != "anonymous"
            )

    assert results == {route: get_expected_result(route, caller_kind) for route in results}
