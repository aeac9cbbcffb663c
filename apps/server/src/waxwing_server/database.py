"""Connections to PostgreSQL."""

import asyncio
from collections.abc import Mapping, Sequence
from functools import partial
from typing import Any

import asyncpg
from sqlalchemy import Executable, Row
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

CONNECT_TIMEOUT_SECONDS = 5
# Below the idle timeouts of common firewalls, which drop a connection without notice.
CONNECTION_LIFETIME_SECONDS = 230
POOL_TIMEOUT_SECONDS = 10
STATEMENT_TIMEOUT_SECONDS = 30

# SQLAlchemy does not wrap the errors that asyncpg raises while connecting.
DATABASE_ERRORS = (
    SQLAlchemyError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
    OSError,
)


async def open_connection(
    database_url: str, statement_timeout: float | None = STATEMENT_TIMEOUT_SECONDS
) -> asyncpg.Connection:
    """asyncpg parses the URL itself, so libpq parameters such as `sslmode` work."""
    return await asyncpg.connect(
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=statement_timeout,
        server_settings={
            "application_name": "waxwing-server",
            # JIT compilation would take longer than any statement.
            "jit": "off",
            # Times that SQL writes as JSON must be in UTC, like those that asyncpg decodes.
            "timezone": "UTC",
        },
    )


def create_engine(
    database_url: str, pool_size: int, statement_timeout: float | None = STATEMENT_TIMEOUT_SECONDS
) -> AsyncEngine:
    """Its connections commit each statement. `enable_transactions` derives the other kind."""
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, database_url, statement_timeout),
        # Switching a connection to another level has a cost, which the hot path must not pay.
        isolation_level="AUTOCOMMIT",
        pool_size=pool_size,
        max_overflow=0,
        # The connection that was used last has the statements prepared and its caches warm.
        pool_use_lifo=True,
        pool_recycle=CONNECTION_LIFETIME_SECONDS,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


def enable_transactions(engine: AsyncEngine) -> AsyncEngine:
    """Returns an engine that shares the pool of `engine`."""
    return engine.execution_options(isolation_level="READ COMMITTED")


class Database:
    """One worker's connection pool."""

    def __init__(self, database_url: str, pool_size: int) -> None:
        self._engine = create_engine(database_url, pool_size)
        self._transactional_engine = enable_transactions(self._engine)
        # Kept between statements, because a checkout costs as much CPU time as a statement.
        self._spare_connection: AsyncConnection | None = None

    def open_session(self) -> AsyncSession:
        """Returns an ORM session for `async with`. What is not committed is rolled back."""
        return AsyncSession(self._transactional_engine, expire_on_commit=False)

    async def execute_statement(
        self, statement: Executable, parameters: Mapping[str, Any] | None = None
    ) -> Sequence[Row[Any]]:
        """Runs and commits `statement` in a single round trip, and returns its rows."""
        connection = self._take_spare_connection() or await self._engine.connect()
        try:
            result = await connection.execute(statement, parameters)
            self._spare_connection = self._spare_connection or connection
            return result.all() if result.returns_rows else []
        finally:
            if connection is not self._spare_connection:
                await asyncio.shield(connection.close())

    async def close_connections(self) -> None:
        """Closes the pooled connections. A later statement opens a new one."""
        if connection := self._take_spare_connection():
            await connection.close()
        await self._engine.dispose()

    def _take_spare_connection(self) -> AsyncConnection | None:
        connection, self._spare_connection = self._spare_connection, None
        return connection
