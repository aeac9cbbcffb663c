import asyncio
import os
import signal
import sys
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
import pytest

from tests.support.programs import find_free_port
from tests.support.servers import ServerClient
from tests.support.waiting import wait_until
from waxwing_server import cli

EXECUTABLE = Path(sys.executable).with_name("waxwing-server")


@dataclass
class CommandResult:
    exit_code: int
    stdout: str
    stderr: str


@pytest.fixture
def run_command(monkeypatch, capsys):
    """Runs `waxwing-server` in a thread of this process. Keyword arguments are its settings."""

    def call_main():
        with pytest.raises(SystemExit) as exit_info:
            cli.main()
        return exit_info.value.code

    async def run_cli(*arguments, **settings):
        with monkeypatch.context() as patch:
            patch.setattr(sys, "argv", ["waxwing-server", *arguments])
            for name, value in create_environment(settings).items():
                patch.setenv(name, value)
            return CommandResult(await asyncio.to_thread(call_main), *capsys.readouterr())

    return run_cli


@pytest.fixture
def run_on_server(run_command, server):
    """Runs a command with the settings of `server`."""
    settings = {
        "database_url": server.settings.database_url,
        "host": server.host,
        "allow_insecure_loopback": True,
    }
    return lambda *arguments, **overrides: run_command(*arguments, **settings | overrides)


def create_environment(settings):
    return {f"WAXWING_{name.upper()}": str(value) for name, value in settings.items()}


class ServerProcess(ServerClient):
    """`waxwing-server serve` in its own process group."""

    def __init__(self, process, port, metrics_port, database_url):
        super().__init__(f"localhost:{port}", port)
        self.process = process
        self.metrics_port = metrics_port
        self.database_url = database_url

    async def is_healthy(self):
        with suppress(httpx.TransportError):
            return (await self.http.get("/health")).is_success
        return False

    async def kill_processes(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        await self.process.wait()
        await self.http.aclose()


@pytest.fixture
def start_process(database_pool, exit_stack, tmp_path):
    async def start_server_process(worker_count):
        database_url = await exit_stack.enter_async_context(database_pool.acquire_database())
        port, metrics_port = find_free_port(), find_free_port()
        settings = {
            "database_url": database_url,
            "host": f"localhost:{port}",
            "metrics_port": metrics_port,
        }
        process = await asyncio.create_subprocess_exec(
            *[EXECUTABLE, "serve", f"--port={port}", f"--workers={worker_count}"],
            env=os.environ | create_environment(settings) | {"TMPDIR": str(tmp_path)},
            stderr=asyncio.subprocess.PIPE,
            start_new_session=True,
        )
        server = ServerProcess(process, port, metrics_port, database_url)
        exit_stack.push_async_callback(server.kill_processes)
        await wait_until(server.is_healthy)
        return server

    return start_server_process
