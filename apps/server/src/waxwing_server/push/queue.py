"""The wakes that are due, kept in `push_subscription.wake_due_at`.

One column per account coalesces any number of causes into one wake, and lets all workers share
the queue. All times come from the database's clock.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import text
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.database import Database
from waxwing_server.push.models import PushSubscription

ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=3)
# ntfy, by default, admits one request per 5 seconds once a burst is spent.
MIN_WAKE_INTERVAL = timedelta(seconds=5)
# `received_at` precedes the commit, so a wake only covers envelopes that are this much older.
COMMIT_MARGIN = timedelta(seconds=1)
# Each scan repeats the end of the previous one, to catch slow commits and locked subscriptions.
SCAN_OVERLAP = timedelta(seconds=5)
# A worker's first scan covers envelopes that arrived just before the server was stopped.
FIRST_SCAN_RANGE = timedelta(hours=1)

_QUEUE_MAILBOX_WAKES = text("""
    WITH unacknowledged AS (
        SELECT recipient_id, max(received_at) AS received_at
        FROM envelope
        WHERE kind IN ('message', 'control')
          AND received_at > coalesce(:scan_start, now() - CAST(:first_scan_range AS interval))
          AND received_at <= now() - CAST(:timeout AS interval)
        GROUP BY recipient_id
    ), queued AS (
        UPDATE push_subscription
        SET wake_due_at = greatest(now(), last_attempt_at + CAST(:min_interval AS interval))
        WHERE account_id IN (
            SELECT account_id
            FROM push_subscription JOIN unacknowledged ON recipient_id = account_id
            WHERE wake_due_at IS NULL
              AND (last_attempt_at IS NULL
                   OR last_attempt_at < received_at + CAST(:commit_margin AS interval))
            FOR NO KEY UPDATE OF push_subscription SKIP LOCKED
        )
    )
    SELECT now() - CAST(:timeout AS interval) AS scan_end
""").bindparams(
    first_scan_range=FIRST_SCAN_RANGE,
    timeout=ACKNOWLEDGEMENT_TIMEOUT,
    min_interval=MIN_WAKE_INTERVAL,
    commit_margin=COMMIT_MARGIN,
)

_CLAIM_DUE_WAKES = text("""
    WITH due AS MATERIALIZED (
        SELECT account_id FROM push_subscription
        WHERE wake_due_at <= now()
        ORDER BY wake_due_at LIMIT :max_count
        FOR NO KEY UPDATE SKIP LOCKED
    )
    UPDATE push_subscription SET wake_due_at = NULL, last_attempt_at = now()
    WHERE account_id IN (SELECT account_id FROM due)
    RETURNING account_id, endpoint, p256dh, auth, failure_count
""")


async def queue_mailbox_wakes(database: Database, scan_start: datetime | None) -> datetime:
    """Queues a wake for each envelope since `scan_start` whose acknowledgement is overdue.

    Returns the `scan_start` for the next call.
    """
    [row] = await database.execute_statement(_QUEUE_MAILBOX_WAKES, {"scan_start": scan_start})
    scan_end: datetime = row.scan_end
    return scan_end - SCAN_OVERLAP


async def queue_wakes(session: AsyncSession, account_ids: Sequence[str]) -> None:
    """Queues a wake for each of `account_ids` that has a subscription, when `session` commits."""
    earliest_time = col(PushSubscription.last_attempt_at) + MIN_WAKE_INTERVAL
    # Locking in a fixed order keeps concurrent calls from deadlocking.
    idle_account_ids = (
        select(PushSubscription.account_id)
        .where(
            col(PushSubscription.account_id).in_(account_ids),
            col(PushSubscription.wake_due_at).is_(None),
        )
        .order_by(PushSubscription.account_id)
        .with_for_update(key_share=True)
    )
    await session.exec(
        update(PushSubscription)
        .where(col(PushSubscription.account_id).in_(idle_account_ids))
        .values(wake_due_at=func.greatest(func.now(), earliest_time))
    )


async def claim_due_wakes(database: Database, max_count: int) -> list[PushSubscription]:
    """Takes due wakes off the queue. Each goes to exactly one of the workers that ask."""
    rows = await database.execute_statement(_CLAIM_DUE_WAKES, {"max_count": max_count})
    return [PushSubscription(**row._asdict()) for row in rows]


async def schedule_retry(
    database: Database, subscription: PushSubscription, delay: timedelta
) -> None:
    """Also postpones a wake that was queued during the failed attempt."""
    await _update_subscription(
        database,
        subscription,
        wake_due_at=func.now() + delay,
        failure_count=subscription.failure_count + 1,
    )


async def reset_failure_count(database: Database, subscription: PushSubscription) -> None:
    if subscription.failure_count:
        await _update_subscription(database, subscription, failure_count=0)


async def _update_subscription(
    database: Database, subscription: PushSubscription, **values: object
) -> None:
    """Leaves the row alone if the account has replaced the endpoint in the meantime."""
    await database.execute_statement(
        update(PushSubscription)
        .where(
            col(PushSubscription.account_id) == subscription.account_id,
            col(PushSubscription.endpoint) == subscription.endpoint,
        )
        .values(values)
    )
