from tests.support.waiting import wait_until
from waxwing_server import jobs
from waxwing_server.jobs import run_exclusively


async def test_running_server_deletes_expired_rows_by_itself(start_server, monkeypatch):
    monkeypatch.setattr(jobs, "INTERVAL_SECONDS", 0.2)
    server = await start_server()
    client = await server.register_account()
    await client.send_envelopes(client)

    await server.execute_sql("UPDATE envelope SET received_at = now() - interval '91 days'")
    await server.execute_sql("UPDATE seen_nonce SET seen_at = now() - interval '1 hour'")

    async def are_tables_empty():
        return await server.count_rows("envelope") == await server.count_rows("seen_nonce") == 0

    assert await wait_until(are_tables_empty)


async def test_job_is_skipped_while_another_worker_runs_it(server, start_worker):
    worker = await start_worker(server)
    runs = []

    async def run_second_job():
        runs.append("second")

    async def run_first_job():
        await run_exclusively(worker.context.database, "job", run_second_job)
        runs.append("first")

    await run_exclusively(server.context.database, "job", run_first_job)
    await run_exclusively(worker.context.database, "job", run_second_job)

    assert runs == ["first", "second"]
