import asyncio

from waxwing_server.batching import MAX_BATCH_SIZE, MAX_PENDING_COUNT, Batcher
from waxwing_server.errors import ErrorCode


class Doubler:
    """Records its batches, holds each until `may_finish` is set, and fails on a negative item."""

    def __init__(self, *, is_paused=False):
        self.batches = []
        self.has_started = asyncio.Event()
        self.may_finish = asyncio.Event()
        if not is_paused:
            self.may_finish.set()
        self.batcher = Batcher(self.process_batch)

    async def process_batch(self, items):
        self.batches.append(items)
        self.has_started.set()
        await self.may_finish.wait()
        if min(items) < 0:
            raise ValueError
        return [item * 2 for item in items]

    def submit_items(self, items):
        return asyncio.gather(*map(self.batcher.submit_item, items), return_exceptions=True)


async def test_items_submitted_during_a_batch_form_the_next_one():
    doubler = Doubler(is_paused=True)
    first = doubler.submit_items([1])
    await doubler.has_started.wait()

    rest = doubler.submit_items([2, 3])
    doubler.may_finish.set()

    assert (await first, await rest) == ([2], [4, 6])
    assert doubler.batches == [[1], [2, 3]]


async def test_batches_are_bounded_and_keep_the_order():
    doubler = Doubler()
    items = list(range(MAX_BATCH_SIZE + 1))

    await doubler.submit_items(items)

    assert doubler.batches == [items[:-1], items[-1:]]


async def test_failure_reaches_its_own_batch_only():
    results = await Doubler().submit_items([-1] + [1] * MAX_BATCH_SIZE)

    assert all(isinstance(result, ValueError) for result in results[:-1])
    assert results[-1] == 2


async def test_cancelled_caller_does_not_affect_its_batch():
    doubler = Doubler(is_paused=True)
    cancelled, kept = doubler.submit_items([1]), doubler.submit_items([2])
    await doubler.has_started.wait()

    cancelled.cancel()
    doubler.may_finish.set()

    await asyncio.gather(cancelled, return_exceptions=True)
    assert await kept == [4]


async def test_item_beyond_the_pending_limit_is_refused():
    results = await Doubler().submit_items([1] * (MAX_PENDING_COUNT + 1))

    assert results[:-1] == [2] * MAX_PENDING_COUNT
    assert results[-1].code == ErrorCode.UNAVAILABLE
