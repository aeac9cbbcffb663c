from urllib.parse import parse_qs, urlsplit

import pytest
from starlette.applications import Starlette

from tests.support.databases import create_empty_database, execute_script
from tests.support.servers import create_listener, run_server, serve_app
from waxwing_server import __version__
from waxwing_server.settings import Settings
from waxwing_server.startup import record_host


@pytest.fixture
async def empty_settings():
    async with create_empty_database() as database_url:
        yield {"database_url": database_url, "host": "chat.example.org"}


async def test_version_needs_no_settings(run_command):
    assert (await run_command("--version")).stdout == f"waxwing-server {__version__}\n"


async def test_every_setting_is_listed_with_a_description(run_command):
    lines = (await run_command("list-settings")).stdout.splitlines()

    assert len([line for line in lines if line.startswith("WAXWING_")]) == len(
        Settings.model_fields
    )
    assert "    None" not in lines


async def test_all_invalid_settings_are_listed_at_once_without_the_password(run_command):
    result = await run_command(
        "serve", database_url="mysql://user:secret@db", trusted_proxies="x", metrics_port=0
    )

    assert result.exit_code == 1
    assert [line.split(": ")[1] for line in result.stderr.splitlines()] == [
        "WAXWING_DATABASE_URL",
        "WAXWING_HOST",
        "WAXWING_TRUSTED_PROXIES",
        "WAXWING_METRICS_PORT",
    ]
    assert "secret" not in result.stderr


@pytest.mark.parametrize("name", ["smtp_username", "smtp_password"])
async def test_non_ascii_smtp_credential_is_refused_without_being_printed(run_on_server, name):
    result = await run_on_server("migrate", **{name: "secret-ü"})

    assert f"WAXWING_{name.upper()}: must contain ASCII characters only" in result.stderr
    assert "secret" not in result.stderr


async def test_insecure_loopback_is_refused_for_a_public_host(run_on_server):
    result = await run_on_server("serve", host="chat.example.org")

    assert "WAXWING_ALLOW_INSECURE_LOOPBACK: requires" in result.stderr


@pytest.mark.parametrize("command", ["migrate", "serve"])
async def test_missing_database_names_the_setting(server, run_on_server, command):
    result = await run_on_server(command, database_url=f"{server.settings.database_url}_missing")

    assert result.stderr.startswith("Error: WAXWING_DATABASE_URL: cannot use the database")


async def test_unmigrated_database_is_refused(run_command, empty_settings):
    result = await run_command("serve", **empty_settings)

    assert result.exit_code == 1
    assert "waxwing-server migrate" in result.stderr


async def test_database_of_a_newer_version_is_refused(run_command, empty_settings):
    await execute_script(
        empty_settings["database_url"],
        "CREATE TABLE alembic_version AS SELECT 'future' AS version_num",
    )

    for command in ("migrate", "serve"):
        assert "newer version" in (await run_command(command, **empty_settings)).stderr


async def test_migrating_twice_leaves_an_invite_only_server(run_command, empty_settings):
    results = [await run_command("migrate", **empty_settings) for _ in range(2)]

    async with run_server(empty_settings["database_url"]) as server:
        server_info = (await server.http.get("/server-info")).json()
    assert [result.exit_code for result in results] == [0, 0]
    assert server_info["registrationPolicy"] == "invite_only"


async def test_host_can_change_only_until_an_account_registers(server, run_on_server):
    await record_host(server.settings.model_copy(update={"host": "old.localhost"}))
    await record_host(server.settings)
    await server.register_account()

    result = await run_on_server("serve", host="new.localhost")

    assert f"Set WAXWING_HOST={server.host}" in result.stderr


async def test_command_with_a_mistyped_host_does_not_record_it(server, run_on_server):
    await record_host(server.settings)
    await run_on_server("create-invite", host="mistyped.localhost")
    await server.register_account()

    assert (await run_on_server("check")).exit_code == 0


@pytest.mark.parametrize("typed_policy", ["invite_only", "Invite-Only"])
async def test_policy_applies_to_the_running_server(server, run_on_server, typed_policy):
    await run_on_server("set-policy", typed_policy)

    assert (await server.http.get("/server-info")).json()["registrationPolicy"] == "invite_only"


@pytest.mark.parametrize(("role", "has_warning"), [("member", True), ("Admin", False)])
async def test_create_invite_warns_if_closed_registration_refuses_it(
    server, run_on_server, role, has_warning
):
    await server.update_policy(registration_policy="closed")

    result = await run_on_server("create-invite", "--role", role)

    assert (result.exit_code, "registration is closed" in result.stderr) == (0, has_warning)


async def test_last_line_of_create_invite_is_a_link_that_admits_one_admin(server, run_on_server):
    result = await run_on_server("create-invite", "--role", "admin")

    link = urlsplit(result.stdout.splitlines()[-1])
    [code] = parse_qs(link.query)["code"]
    first, second = [await server.create_client().register(invite_code=code) for _ in range(2)]
    assert link[:3] == ("waxwing", "join", f"/{server.host}")
    assert (first.json()["role"], second.json()["code"]) == ("admin", "invite_exhausted")


async def test_set_role_accepts_a_pasted_address(run_on_server, bob):
    await run_on_server("set-role", f" {bob.address.upper()}\n", "Moderator")

    assert (await bob.get("/account")).json()["role"] == "moderator"


async def test_set_role_reaches_an_open_socket(run_on_server, bob):
    async with bob.open_socket() as socket:
        await run_on_server("set-role", bob.address, "moderator")

        assert await socket.receive_event() == {"type": "account-changed"}


async def test_set_role_warns_if_the_account_is_suspended(server, run_on_server):
    client = await server.register_account(suspended=True)

    result = await run_on_server("set-role", client.address, "admin")

    assert "the account is suspended" in result.stderr


async def test_set_role_asks_for_the_full_address(run_on_server, bob):
    result = await run_on_server("set-role", bob.identity.alias, "admin")

    assert result.exit_code == 1
    assert "full address" in result.stderr


async def test_clear_prekeys_keeps_the_highest_id(server, run_on_server):
    client = await server.register_account(prekey_count=3)

    await run_on_server("clear-prekeys")

    account = (await client.get("/account")).json()
    assert (account["oneTimePrekeyCount"], account["highestOneTimePrekeyId"]) == (0, 3)


async def test_check_passes_for_a_working_server(run_on_server):
    assert (await run_on_server("check")).exit_code == 0


async def test_check_explains_an_unreachable_url(run_on_server):
    listener, port = create_listener()

    with listener:
        result = await run_on_server("check", host=f"localhost:{port}")

    assert result.exit_code == 1
    assert "FAILED  public URL: Cannot reach" in result.stdout


async def test_check_explains_another_site_at_the_url(run_on_server):
    listener, port = create_listener()

    async with serve_app(Starlette(), listener):
        result = await run_on_server("check", host=f"localhost:{port}")

    assert "answered with status 404" in result.stdout
    assert "forward the Upgrade" in result.stdout


async def test_check_explains_a_url_that_reaches_another_server(server, run_on_server):
    result = await run_on_server("check", host=f"127.0.0.1:{server.port}")

    assert f"reaches the server for {server.host}" in result.stdout
