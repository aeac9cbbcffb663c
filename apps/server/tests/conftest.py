"""Fixtures that run real servers on the PostgreSQL at DATABASE_URL."""

import os
from contextlib import AsyncExitStack

import pytest
from hypothesis import HealthCheck, settings

from tests.support.databases import DatabasePool
from tests.support.servers import run_server
from waxwing_server.logs import configure_logging
from waxwing_server.settings import ENVIRONMENT_PREFIX

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
settings.load_profile("seeded")
configure_logging()


@pytest.fixture(autouse=True)
def _clear_environment(monkeypatch):
    """Keeps a developer's own settings out of the tests."""
    for name in list(os.environ):
        if name.startswith(ENVIRONMENT_PREFIX):
            monkeypatch.delenv(name)


@pytest.fixture(scope="session")
async def database_pool():
    async with AsyncExitStack() as stack:
        yield DatabasePool(stack)


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def start_server(database_pool, exit_stack):
    """Starts a server with its own database. Keyword arguments override its settings."""

    async def start_new_server(**overrides):
        database_url = await exit_stack.enter_async_context(database_pool.acquire_database())
        return await exit_stack.enter_async_context(run_server(database_url, **overrides))

    return start_new_server


@pytest.fixture
def start_worker(exit_stack):
    """Starts another worker of `server`: the same settings and database, on another port."""

    async def start_new_worker(server):
        return await exit_stack.enter_async_context(run_server(**server.settings.model_dump()))

    return start_new_worker


@pytest.fixture
async def server(start_server):
    """A server with open registration, open federation and no rate limits."""
    return await start_server()


@pytest.fixture
async def admin(server):
    return await server.register_account("admin")


@pytest.fixture
async def moderator(server):
    return await server.register_account("moderator")


@pytest.fixture
async def alice(server):
    return await server.register_account()


@pytest.fixture
async def bob(server):
    return await server.register_account()
