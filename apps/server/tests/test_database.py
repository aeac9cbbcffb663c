import asyncio

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.support.databases import ADMIN_URL, execute_script
from waxwing_server.database import Database

POOL_SIZE = 2
INSERT_NONCE = text("INSERT INTO seen_nonce VALUES (sha256(CAST(random() AS text)::bytea), now())")
SELECT_PROCESS_ID = text("SELECT pg_backend_pid()")


@pytest.fixture
async def database(server):
    database = Database(server.settings.database_url, POOL_SIZE)
    yield database
    await database.close_connections()


async def test_session_rolls_back_what_it_does_not_commit(server, database):
    async with database.open_session() as session:
        await session.exec(INSERT_NONCE)

    assert await server.count_rows("seen_nonce") == 0


async def test_statement_commits_on_a_connection_that_a_session_has_used(server, database):
    async with database.open_session() as session:
        await session.exec(SELECT_PROCESS_ID)

    await database.execute_statement(INSERT_NONCE)

    assert await server.count_rows("seen_nonce") == 1


async def test_more_concurrent_statements_than_connections_all_commit(server, database):
    statement_count = POOL_SIZE * 5

    await asyncio.gather(
        *(database.execute_statement(INSERT_NONCE) for _ in range(statement_count))
    )

    assert await server.count_rows("seen_nonce") == statement_count


async def test_failed_statement_returns_its_connection_to_the_pool(database):
    for _ in range(POOL_SIZE):
        with pytest.raises(DBAPIError):
            await database.execute_statement(text("SELECT 1 / 0"))

    assert await database.execute_statement(text("SELECT 1")) == [(1,)]


async def test_lost_connection_is_replaced(database):
    [(process_id,)] = await database.execute_statement(SELECT_PROCESS_ID)
    await execute_script(ADMIN_URL, f"SELECT pg_terminate_backend({process_id})")

    with pytest.raises(DBAPIError):
        await database.execute_statement(text("SELECT pg_sleep(10)"))

    assert await database.execute_statement(SELECT_PROCESS_ID) != [(process_id,)]
