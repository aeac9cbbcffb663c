"""Scheduled deletion of expired rows. Every worker schedules it; one at a time runs it."""

import zlib
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC
from functools import partial

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel import func, select

from waxwing_server.auth.nonces import NonceStore
from waxwing_server.database import DATABASE_ERRORS, Database
from waxwing_server.messages.store import MailboxStore
from waxwing_server.reports.service import delete_expired_reports

INTERVAL_SECONDS = 60

Job = Callable[[], Awaitable[None]]

logger = structlog.get_logger()


@contextmanager
def run_scheduled_jobs(
    database: Database, nonces: NonceStore, mailboxes: MailboxStore
) -> Iterator[None]:
    jobs: dict[str, Job] = {
        "delete_expired_nonces": nonces.delete_expired_nonces,
        "delete_expired_envelopes": mailboxes.delete_expired_envelopes,
        "delete_expired_reports": partial(delete_expired_reports, database),
    }
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for name, job in jobs.items():
        scheduler.add_job(
            run_exclusively, "interval", (database, name, job), name=name, seconds=INTERVAL_SECONDS
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)


async def run_exclusively(database: Database, name: str, job: Job) -> None:
    """Runs `job` unless another worker holds the advisory lock for `name`."""
    try:
        async with database.open_session() as session:
            try_lock = select(func.pg_try_advisory_xact_lock(zlib.crc32(name.encode()) >> 1))
            if (await session.exec(try_lock)).one():
                await job()
    except DATABASE_ERRORS as error:
        logger.warning("job_failed", job=name, exc_info=error)
