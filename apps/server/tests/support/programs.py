"""Third-party servers that tests run on loopback."""

import asyncio
import os
import shutil
from contextlib import asynccontextmanager, suppress

import pytest

from tests.support.servers import LOOPBACK_IP, create_listener
from tests.support.waiting import wait_until


def find_free_port():
    listener, port = create_listener()
    listener.close()
    return port


@asynccontextmanager
async def run_program(name, *arguments, ports):
    """Yields once the program listens on all `ports`. Outside CI, a missing one skips the test."""
    if shutil.which(name) is None and os.environ.get("CI") != "true":
        pytest.skip(f"{name} is not on PATH")
    process = await asyncio.create_subprocess_exec(name, *arguments)

    async def is_listening():
        assert process.returncode is None, f"{name} exited with status {process.returncode}"
        with suppress(ConnectionRefusedError):
            for port in ports:
                _, writer = await asyncio.open_connection(LOOPBACK_IP, port)
                writer.close()
            return True

    try:
        await wait_until(is_listening)
        yield
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()
