"""Group commit: concurrent calls share one database statement, and so one round trip and fsync."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import Generic, TypeVar

from waxwing_server.errors import ApiError, ErrorCode

# Small enough that a burst forms several batches, so that Python answers the requests of one
# while PostgreSQL runs the next.
MAX_BATCH_SIZE = 16
MAX_PENDING_COUNT = 2048

Item = TypeVar("Item")
Result = TypeVar("Result")


class Batcher(Generic[Item, Result]):
    """Runs one batch at a time; items submitted meanwhile form the next, in submission order.

    There is no timer, so an item that arrives alone is processed at once. `process_batch` returns
    one result per item, in the same order. If it raises, every item of that batch fails.
    """

    def __init__(self, process_batch: Callable[[list[Item]], Awaitable[Sequence[Result]]]) -> None:
        self._process_batch = process_batch
        self._pending: list[tuple[Item, asyncio.Future[Result]]] = []
        self._task: asyncio.Task[None] | None = None

    async def submit_item(self, item: Item) -> Result:
        if len(self._pending) >= MAX_PENDING_COUNT:
            raise ApiError(ErrorCode.UNAVAILABLE)
        future: asyncio.Future[Result] = asyncio.get_running_loop().create_future()
        self._pending.append((item, future))
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._process_pending())
        return await future

    async def _process_pending(self) -> None:
        while self._pending:
            batch, self._pending = self._pending[:MAX_BATCH_SIZE], self._pending[MAX_BATCH_SIZE:]
            try:
                results = await self._process_batch([item for item, _ in batch])
                for (_, future), result in zip(batch, results, strict=True):
                    if not future.cancelled():
                        future.set_result(result)
            except Exception as error:
                for _, future in batch:
                    if not future.done():
                        future.set_exception(error)
