"""Refuses to run against a database that does not match this version or this host."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic.runtime.migration import MigrationContext
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.accounts.models import Account
from waxwing_server.database import DATABASE_ERRORS, Database
from waxwing_server.migrations import list_revisions
from waxwing_server.policy.service import load_policy
from waxwing_server.settings import ConfigurationError, Settings


def convert_database_error(error: Exception) -> ConfigurationError:
    reason = str(getattr(error, "orig", error)) or "the connection timed out"
    return ConfigurationError(
        f"WAXWING_DATABASE_URL: cannot use the database ({reason}). Check that PostgreSQL is "
        "running, that the database exists, and that the user owns it."
    )


@asynccontextmanager
async def open_verified_session(settings: Settings) -> AsyncIterator[AsyncSession]:
    """Yields a session for one command and commits it, or raises `ConfigurationError`."""
    database = Database(settings.database_url, pool_size=1)
    try:
        async with database.open_session() as session:
            await _verify_revision(session)
            await _verify_host(session, settings.host)
            yield session
            await session.commit()
    except DATABASE_ERRORS as error:
        raise convert_database_error(error) from None
    finally:
        await database.close_connections()


async def verify_database(settings: Settings) -> None:
    async with open_verified_session(settings):
        pass


async def record_host(settings: Settings) -> None:
    """Only `serve` calls this: its host is the one that new accounts get in their addresses."""
    async with open_verified_session(settings) as session:
        (await load_policy(session)).host = settings.host


async def _verify_revision(session: AsyncSession) -> None:
    revision = await (await session.connection()).run_sync(
        lambda connection: MigrationContext.configure(connection).get_current_revision()
    )
    revisions = list_revisions()
    if revision is not None and revision not in revisions:
        raise ConfigurationError(
            f"A newer version of waxwing-server migrated the database (revision {revision}). "
            "Upgrade waxwing-server, or restore a backup from before that migration."
        )
    if revision != revisions[0]:
        raise ConfigurationError("The database is not migrated. Run: waxwing-server migrate")


async def _verify_host(session: AsyncSession, host: str) -> None:
    """The host may change only while no account is registered."""
    policy = await load_policy(session)
    has_accounts = (await session.exec(select(Account.id).limit(1))).first() is not None
    if has_accounts and policy.host not in (None, host):
        raise ConfigurationError(
            f"WAXWING_HOST: is {host}, but the accounts in this database have addresses at "
            f"{policy.host}, which would stop working. Set WAXWING_HOST={policy.host}, "
            "or use an empty database."
        )
