import asyncio
import json
import os
import signal

import asyncpg
import httpx
from prometheus_client.parser import text_string_to_metric_families

from tests.support.databases import wait_until_blocking
from tests.support.servers import LOOPBACK_IP
from tests.support.waiting import wait_until

SERVICE_RESTART_CLOSE_CODE = 1012


async def register_account(server):
    client = server.create_client()
    (await client.register()).raise_for_status()
    return client


async def read_metric(server, name, **labels):
    response = await server.http.get(f"http://{LOOPBACK_IP}:{server.metrics_port}/metrics")
    return sum(
        sample.value
        for family in text_string_to_metric_families(response.text)
        for sample in family.samples
        if sample.name == name and sample.labels == labels
    )


async def read_worker_ids(server, count):
    """Reads the log until `count` more workers have connected, and returns their process ids."""
    process_ids = []
    while len(process_ids) < count:
        entry = json.loads(await server.process.stderr.readline())
        if entry["event"] == "database_connected":
            process_ids.append(entry["process"])
    return process_ids


async def test_killed_workers_are_replaced_and_metrics_stay_correct(start_process):
    server = await start_process(worker_count=2)
    worker_ids = await read_worker_ids(server, 2)
    alice, bob = await asyncio.gather(register_account(server), register_account(server))
    await asyncio.gather(*(alice.send_envelopes(bob) for _ in range(10)))

    async with bob.open_socket():
        assert await read_metric(server, "waxwing_open_sockets") == 1
        for worker_id in worker_ids:
            os.kill(worker_id, signal.SIGKILL)
        await read_worker_ids(server, 2)

    await wait_until(server.is_healthy)
    labels = {"operation": "send_messages", "status": "200"}
    assert len(await bob.fetch_envelopes()) == 10
    assert await read_metric(server, "waxwing_http_requests_total", **labels) == 10
    assert await read_metric(server, "waxwing_open_sockets") == 0
    assert (await server.http.get("/metrics")).status_code == httpx.codes.NOT_FOUND


async def test_shutdown_answers_the_send_in_progress(start_process, exit_stack):
    server = await start_process(worker_count=1)
    bob = await register_account(server)
    connection = await asyncpg.connect(server.database_url)
    exit_stack.push_async_callback(connection.close)

    async with bob.open_socket() as socket, connection.transaction():
        await connection.execute("SELECT FROM mailbox FOR UPDATE")
        send = asyncio.create_task(bob.send_envelopes(bob))
        await wait_until_blocking(connection)
        server.process.terminate()
        assert await socket.wait_for_close_code() == SERVICE_RESTART_CLOSE_CODE

    assert (await send).status_code == httpx.codes.OK
    assert await server.process.wait() == 0
    assert await connection.fetchval("SELECT count(*) FROM envelope") == 1


async def test_log_is_json_without_addresses_or_codes(start_process):
    server = await start_process(worker_count=1)
    bob = await register_account(server)
    await server.create_client().register(invite_code="SECRET")
    await bob.get(f"/keys/{bob.address}")
    async with bob.open_socket():
        await bob.send_envelopes(bob)

    server.process.terminate()
    log = (await server.process.communicate())[1].decode()

    assert "server_starting" in [json.loads(line)["event"] for line in log.splitlines()]
    assert [value for value in (bob.account_id, LOOPBACK_IP, "SECRET") if value in log] == []
