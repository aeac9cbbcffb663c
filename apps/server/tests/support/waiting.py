"""Waiting for a condition without a fixed delay."""

import asyncio

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(check_condition):
    """Awaits `check_condition()` repeatedly, and returns its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await check_condition():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
