from waxwing_server.jobs import run_exclusively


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
