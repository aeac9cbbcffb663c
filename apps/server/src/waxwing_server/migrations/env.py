"""Alembic's entry point. Run directly, `alembic` takes the database from WAXWING_DATABASE_URL."""

import asyncio
import os

from alembic import context
from sqlalchemy import Connection, text

# Importing the application defines every table.
import waxwing_server.app  # noqa: F401
from waxwing_server.database import create_engine, enable_transactions
from waxwing_server.tables import Table


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Table.metadata)
    with context.begin_transaction():
        # Several machines may run `migrate` at once during an upgrade.
        connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('waxwing_migrations'))"))
        context.run_migrations()


async def connect_and_run_migrations(database_url: str) -> None:
    engine = create_engine(database_url, pool_size=1, statement_timeout=None)
    try:
        async with enable_transactions(engine).connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(
    connect_and_run_migrations(
        context.config.attributes.get("database_url") or os.environ["WAXWING_DATABASE_URL"]
    )
)
