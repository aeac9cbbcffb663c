import pytest
from starlette.applications import Starlette
from starlette.responses import HTMLResponse, JSONResponse, RedirectResponse
from starlette.routing import Route

from tests.support.clients import get_error
from tests.support.programs import find_free_port
from tests.support.servers import create_listener, serve_app
from tests.support.waiting import wait_until


async def set_rules(admin, mode, *domains):
    return await admin.put("/admin/federation", {"mode": mode, "domains": domains})


async def probe_host(moderator, host):
    response = await moderator.post("/admin/federation/test", {"host": host})
    return response.raise_for_status().json()["result"]


@pytest.fixture
async def other_server(start_server):
    return await start_server()


async def test_pasted_domains_are_stored_as_sorted_distinct_hosts(admin):
    await set_rules(
        admin, "allowlist", "HTTPS://B.example/about", "", "*.c.example, me@a.example\nb.example."
    )

    rules = (await admin.get("/admin/federation")).json()
    assert rules == {"mode": "allowlist", "domains": ["a.example", "b.example", "c.example"]}


@pytest.mark.parametrize("entry", ["bad_name.example", "word", "192.0.2.1", "a.example:99999"])
async def test_invalid_entry_is_named_and_changes_nothing(admin, entry):
    response = await set_rules(admin, "blocklist", "a.example", entry)

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["invalidEntry"] == entry
    assert (await admin.get("/admin/federation")).json() == {"mode": "open", "domains": []}


async def test_domain_count_is_bounded_after_splitting(admin):
    response = await set_rules(admin, "blocklist", *["a.example b.example"] * 1001)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("template", ["https://{host}/", "{host}"])
async def test_blocklist_entry_as_url_or_in_capitals_matches(other_server, admin, template):
    sender = await other_server.register_account()
    (await sender.send_envelopes(admin)).raise_for_status()

    await set_rules(admin, "blocklist", template.format(host=other_server.host).upper())

    assert get_error(await sender.send_envelopes(admin)) == (403, "federation_refused")


async def test_rule_change_reaches_another_worker(server, start_worker, admin):
    other_worker_admin = admin.connect_to(await start_worker(server))
    path = f"/federation/accounts/{admin.account_id}?audience=a.example"

    async def is_refused():
        return (await other_worker_admin.get(path)).status_code == 403

    assert not await is_refused()
    await set_rules(admin, "allowlist")
    assert await wait_until(is_refused)


async def test_probe_of_a_federating_server_works(other_server, moderator):
    assert await probe_host(moderator, f" http://{other_server.host}/ ") == "works"


async def test_probe_reports_a_refusal_by_this_server(other_server, admin):
    await set_rules(admin, "allowlist")

    assert await probe_host(admin, other_server.host) == "refused_by_this_server"


async def test_probe_reports_a_refusal_by_the_other_server(server, other_server, moderator):
    await set_rules(await other_server.register_account("admin"), "blocklist", server.host)

    assert await probe_host(moderator, other_server.host) == "refused_by_other_server"


async def test_probe_of_a_closed_port_is_unreachable(moderator):
    assert await probe_host(moderator, f"localhost:{find_free_port()}") == "unreachable"


async def test_probe_reports_a_name_that_resolves_to_a_private_address(moderator):
    assert await probe_host(moderator, f"a.example:{find_free_port()}") == "private_address"


async def test_probe_refuses_a_server_under_another_name(other_server, moderator):
    assert await probe_host(moderator, f"127.0.0.1:{other_server.port}") == "not_waxwing"


@pytest.mark.parametrize(
    ("response", "result"),
    [
        (HTMLResponse("<h1>Welcome</h1>"), "not_waxwing"),
        (HTMLResponse("a" * 100_000), "not_waxwing"),
        (JSONResponse({"name": "Other"}, 404), "not_waxwing"),
        (RedirectResponse("/login"), "not_waxwing"),
        (HTMLResponse("Bad gateway", 502), "unreachable"),
    ],
)
async def test_probe_classifies_the_response_of_a_website(moderator, response, result):
    listener, port = create_listener()

    async with serve_app(Starlette(routes=[Route("/server-info", response)]), listener):
        assert await probe_host(moderator, f"localhost:{port}") == result
