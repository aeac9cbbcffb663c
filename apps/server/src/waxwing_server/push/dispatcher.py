"""The background task that wakes accounts whose envelopes stay unacknowledged.

It finds them by scanning recent envelopes. The send path therefore does no work for push, and an
envelope still causes a wake if the worker that accepted it is killed.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import datetime, timedelta

import structlog

from waxwing_server.database import DATABASE_ERRORS, Database
from waxwing_server.push import queue
from waxwing_server.push.models import PushSubscription
from waxwing_server.push.schemas import PushOutcome, PushResult
from waxwing_server.push.sender import PushSender
from waxwing_server.push.subscriptions import delete_subscription

POLL_INTERVAL_SECONDS = 0.5
MAX_CONCURRENT_WAKE_COUNT = 200
# After the last retry the wake is dropped; the next envelope queues a new one.
RETRY_DELAYS_SECONDS = (10, 30, 60, 120, 300, 600, 900, 1800)
FINAL_RESULTS = (PushResult.ACCEPTED, PushResult.REJECTED)

logger = structlog.get_logger()


class PushDispatcher:
    """Every worker runs one."""

    def __init__(self, database: Database, sender: PushSender) -> None:
        self._database = database
        self._sender = sender
        self._scan_start: datetime | None = None
        self._deliveries: set[asyncio.Task[None]] = set()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        """On exit, finishes the wakes that it has claimed."""
        stop_requested = asyncio.Event()
        task = asyncio.create_task(self._poll_until_stopped(stop_requested))
        try:
            yield
        finally:
            stop_requested.set()
            await task
            await self.wait_for_deliveries()

    async def start_due_deliveries(self) -> None:
        """Does not wait for the endpoints, so that a slow one delays no other."""
        self._scan_start = await queue.queue_mailbox_wakes(self._database, self._scan_start)
        capacity = max(0, MAX_CONCURRENT_WAKE_COUNT - len(self._deliveries))
        for subscription in await queue.claim_due_wakes(self._database, capacity):
            delivery = asyncio.create_task(self._deliver_wake(subscription))
            self._deliveries.add(delivery)
            delivery.add_done_callback(self._deliveries.discard)

    async def wait_for_deliveries(self) -> None:
        await asyncio.gather(*self._deliveries)

    async def _poll_until_stopped(self, stop_requested: asyncio.Event) -> None:
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(stop_requested.wait(), POLL_INTERVAL_SECONDS)
                return
            try:
                await self.start_due_deliveries()
            except DATABASE_ERRORS as error:
                logger.warning("push_scan_failed", reason=type(error).__name__)

    async def _deliver_wake(self, subscription: PushSubscription) -> None:
        try:
            await self._record_outcome(subscription, await self._sender.send_wake(subscription))
        except DATABASE_ERRORS as error:
            logger.warning("push_delivery_failed", reason=type(error).__name__)

    async def _record_outcome(self, subscription: PushSubscription, outcome: PushOutcome) -> None:
        if outcome.result is not PushResult.ACCEPTED:
            logger.warning("push_not_accepted", **outcome.model_dump(mode="json", by_alias=False))
        has_retry_left = subscription.failure_count < len(RETRY_DELAYS_SECONDS)
        if outcome.result is PushResult.GONE:
            await delete_subscription(
                self._database, subscription.account_id, endpoint=subscription.endpoint
            )
        elif outcome.result not in FINAL_RESULTS and has_retry_left:
            seconds = max(
                RETRY_DELAYS_SECONDS[subscription.failure_count], outcome.retry_after or 0
            )
            await queue.schedule_retry(self._database, subscription, timedelta(seconds=seconds))
        else:
            await queue.reset_failure_count(self._database, subscription)
