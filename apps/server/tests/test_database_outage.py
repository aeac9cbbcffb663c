from contextlib import asynccontextmanager

from tests.support.clients import get_error
from tests.support.databases import ADMIN_URL, execute_script, get_database_name
from tests.support.waiting import wait_until
from waxwing_server.sockets.connection import CloseCode


@asynccontextmanager
async def simulate_outage(server):
    """Ends and refuses all connections to the server's database, as a restart would."""
    name = get_database_name(server.settings.database_url)

    async def is_disconnected():
        return not server.context.events.is_connected

    await execute_script(ADMIN_URL, f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    try:
        await execute_script(
            ADMIN_URL,
            f"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '{name}'"
            " AND backend_type = 'client backend'",
        )
        await wait_until(is_disconnected)
        yield
    finally:
        await execute_script(ADMIN_URL, f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


async def test_requests_get_a_retryable_error_during_an_outage(server, alice, bob):
    async with simulate_outage(server):
        responses = [
            await alice.send_envelopes(bob),
            await alice.get("/account"),
            await server.http.get("/server-info"),
            await server.http.get("/health"),
        ]

    assert [get_error(response) for response in responses] == [(503, "unavailable")] * 4
    assert all("retry-after" in response.headers for response in responses)


async def test_open_socket_is_closed_when_events_may_be_missed(server, bob):
    async with bob.open_socket() as socket, simulate_outage(server):
        assert await socket.wait_for_close_code() == CloseCode.TRY_AGAIN_LATER


async def test_new_socket_is_refused_during_an_outage(server, bob):
    async with simulate_outage(server), server.open_socket() as socket:
        await socket.send_frame(bob.create_authenticate_frame())

        assert (await socket.receive_event())["code"] == "unavailable"


async def test_delivery_between_workers_resumes_after_an_outage(server, start_worker, alice, bob):
    worker = await start_worker(server)

    async def are_healthy():
        return all([(await item.http.get("/health")).is_success for item in (server, worker)])

    async with simulate_outage(worker):
        pass
    await wait_until(are_healthy)

    async with bob.connect_to(worker).open_socket() as socket:
        await alice.send_envelopes(bob)

        assert (await socket.receive_event())["type"] == "message"
