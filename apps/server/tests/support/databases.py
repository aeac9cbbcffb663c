"""Uniquely named PostgreSQL databases, made with the real migrations."""

import asyncio
import os
import secrets
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import alembic.command
import asyncpg

from tests.support.waiting import wait_until
from waxwing_server.accounts.staff import STAFF_LOCK_KEY
from waxwing_server.migrations import create_alembic_config

ADMIN_URL = os.environ.get("DATABASE_URL", "postgresql://postgres:postgres@localhost:5432/postgres")

RESET_SCRIPT = """
    DELETE FROM account;
    DELETE FROM invite;
    DELETE FROM report;
    DELETE FROM seen_nonce;
    UPDATE server_policy SET
        host = NULL, registration_policy = 'open',
        federation_mode = 'open', federation_domains = '{}';
"""


async def execute_script(database_url, script):
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute(script)
    finally:
        await connection.close()


async def wait_until_blocking(connection):
    """Waits until another transaction waits for a lock that `connection` holds."""
    query = "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))"
    await wait_until(lambda: connection.fetchval(query))


@asynccontextmanager
async def hold_staff_lock(server):
    """Yields a connection whose transaction holds the staff lock, and commits it on exit."""
    connection = await asyncpg.connect(server.settings.database_url)
    try:
        async with connection.transaction():
            await connection.execute("SELECT pg_advisory_xact_lock($1)", STAFF_LOCK_KEY)
            yield connection
    finally:
        await connection.close()


def get_database_name(database_url):
    return urlsplit(database_url).path.removeprefix("/")


@asynccontextmanager
async def create_empty_database():
    name = f"waxwing_test_{secrets.token_hex(8)}"
    await execute_script(ADMIN_URL, f"CREATE DATABASE {name}")
    try:
        yield urlsplit(ADMIN_URL)._replace(path=f"/{name}").geturl()
    finally:
        await execute_script(ADMIN_URL, f"DROP DATABASE {name} WITH (FORCE)")


async def migrate_database(database_url):
    await asyncio.to_thread(alembic.command.upgrade, create_alembic_config(database_url), "head")


class DatabasePool:
    """Reuses migrated databases, because emptying one is much faster than creating one."""

    def __init__(self, exit_stack):
        self._exit_stack = exit_stack
        self._free_urls = []

    @asynccontextmanager
    async def acquire_database(self):
        """Yields the URL of a database without accounts, and with open registration."""
        if self._free_urls:
            database_url = self._free_urls.pop()
        else:
            database_url = await self._exit_stack.enter_async_context(create_empty_database())
            await migrate_database(database_url)
        await execute_script(database_url, RESET_SCRIPT)
        try:
            yield database_url
        finally:
            self._free_urls.append(database_url)
