"""The `waxwing-server` command."""

import asyncio
import sys
from datetime import timedelta
from typing import Annotated

import alembic.command
import alembic.util
import qrcode
import typer

from waxwing_server import __version__, diagnostics, operations
from waxwing_server.accounts.models import Role
from waxwing_server.admin.schemas import MAX_INVITE_USES
from waxwing_server.database import DATABASE_ERRORS
from waxwing_server.invites.service import is_blocked_by_policy
from waxwing_server.migrations import create_alembic_config
from waxwing_server.policy.models import RegistrationPolicy
from waxwing_server.serving import run_server
from waxwing_server.settings import ConfigurationError, describe_settings, load_settings
from waxwing_server.startup import convert_database_error, record_host, verify_database

MAX_INVITE_DAYS = 3650

cli = typer.Typer(
    no_args_is_help=True,
    add_completion=False,
    rich_markup_mode=None,
    pretty_exceptions_enable=False,
)


def _print_version(is_requested: bool) -> None:
    if is_requested:
        typer.echo(f"waxwing-server {__version__}")
        raise typer.Exit


@cli.callback()
def parse_global_options(
    _version: Annotated[
        bool,
        typer.Option(
            "--version", callback=_print_version, is_eager=True, help="Print the version."
        ),
    ] = False,
) -> None:
    """The server of the Waxwing messenger.

    It is configured through environment variables, of which WAXWING_DATABASE_URL and WAXWING_HOST
    are required. `list-settings` describes them all.
    """


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database's tables."""
    settings = load_settings()
    try:
        alembic.command.upgrade(create_alembic_config(settings.database_url), "head")
    except DATABASE_ERRORS as error:
        raise convert_database_error(error) from None
    except alembic.util.CommandError:
        # The usual cause is a revision from a newer version, which this explains.
        asyncio.run(verify_database(settings))
        raise
    typer.echo("The database is up to date.")


@cli.command("serve")
def serve_requests(
    port: Annotated[int, typer.Option(min=1, max=65535, help="The port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of worker processes.")] = 1,
    bind: Annotated[str, typer.Option(help="The IP address to listen on.")] = "127.0.0.1",
) -> None:
    """Serve plain HTTP, for a reverse proxy that terminates TLS."""
    settings = load_settings()
    asyncio.run(record_host(settings))
    run_server(settings, bind, port, workers)


@cli.command("check")
def check_server() -> None:
    """Test the database, the public URL and its WebSocket."""
    settings = load_settings()
    checks = {
        "database": verify_database,
        "public URL": diagnostics.check_public_url,
        "WebSocket": diagnostics.check_websocket,
        "trusted proxies": diagnostics.check_trusted_proxies,
    }
    has_failed = False
    for name, run_check in checks.items():
        try:
            asyncio.run(run_check(settings))
            typer.echo(f"ok      {name}")
        except ConfigurationError as error:
            typer.echo(f"FAILED  {name}: {error}")
            has_failed = True
    if has_failed:
        raise typer.Exit(1)


@cli.command()
def create_invite(
    role: Annotated[
        Role,
        typer.Option(case_sensitive=False, help="An admin invite works on a closed server too."),
    ] = Role.MEMBER,
    max_uses: Annotated[
        int, typer.Option(min=1, max=MAX_INVITE_USES, help="How many accounts it admits.")
    ] = 1,
    expires_in_days: Annotated[
        int, typer.Option(min=1, max=MAX_INVITE_DAYS, help="Days until it stops working.")
    ] = 7,
) -> None:
    """Print a new invite as a QR code, then as a link."""
    settings = load_settings()
    if is_blocked_by_policy(asyncio.run(operations.load_registration_policy(settings)), role):
        typer.echo(
            "Warning: registration is closed, so this invite does not work yet. "
            "Run: waxwing-server set-policy invite_only",
            err=True,
        )
    lifetime = timedelta(days=expires_in_days)
    link = asyncio.run(operations.create_invite(settings, role, max_uses, lifetime))
    qr_code = qrcode.QRCode(border=2)
    qr_code.add_data(link)
    # On a terminal, explicit colours make the code scannable with a light or a dark theme.
    qr_code.print_ascii(tty=sys.stdout.isatty(), invert=True)
    typer.echo(link)


def _normalize_choice(text: str) -> str:
    return text.lower().replace("-", "_")


@cli.command(context_settings={"token_normalize_func": _normalize_choice})
def set_policy(policy: RegistrationPolicy) -> None:
    """Set who may register."""
    asyncio.run(operations.set_registration_policy(load_settings(), policy))
    typer.echo(f"The registration policy is now {policy}.")


@cli.command()
def set_role(address: str, role: Annotated[Role, typer.Argument(case_sensitive=False)]) -> None:
    """Give the account with this full address a role."""
    account = asyncio.run(operations.set_role(load_settings(), address, role))
    typer.echo(f"The account's role is now {role}.")
    if account.suspended:
        typer.echo(
            "Warning: the account is suspended until an admin restores it in the app. "
            "For a new admin, run: waxwing-server create-invite --role admin",
            err=True,
        )


@cli.command()
def clear_prekeys() -> None:
    """Delete all one-time prekeys; run it after a restore.

    A backup holds prekeys that have been used since. Apps upload new ones when they connect.
    """
    deleted_count = asyncio.run(operations.clear_one_time_prekeys(load_settings()))
    typer.echo(f"Deleted {deleted_count} one-time prekeys.")


@cli.command()
def list_settings() -> None:
    """Describe every environment variable, with its default."""
    typer.echo(describe_settings())


def main() -> None:
    try:
        cli()
    except ConfigurationError as error:
        for problem in error.problems:
            typer.echo(f"Error: {problem}", err=True)
        sys.exit(1)
