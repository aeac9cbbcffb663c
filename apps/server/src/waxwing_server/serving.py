"""Runs the application in uvicorn worker processes."""

import gc
import os
import signal
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import structlog
import uvicorn
from fastapi import FastAPI

from waxwing_server import __version__
from waxwing_server.app import create_app
from waxwing_server.limits import MAX_SOCKET_FRAME_BYTES
from waxwing_server.logs import configure_logging
from waxwing_server.protocols import BoundedHttpProtocol, BoundedWebSocketProtocol
from waxwing_server.settings import ConfigurationError, Settings, load_settings

# At the default of 700, the collector mostly scans the objects of requests that are in progress.
GC_ALLOCATION_THRESHOLD = 20_000

UVICORN_OPTIONS: dict[str, Any] = {
    "http": BoundedHttpProtocol,
    "ws": BoundedWebSocketProtocol,
    "ws_max_size": MAX_SOCKET_FRAME_BYTES,
    # Ciphertext does not compress, and a compressor would triple the memory of a socket.
    "ws_per_message_deflate": False,
    # The heartbeat is in the application protocol, because phones cannot observe ping frames.
    "ws_ping_interval": None,
    # The application applies WAXWING_TRUSTED_PROXIES itself.
    "proxy_headers": False,
    "server_header": False,
    "access_log": False,
    "log_config": None,
    "lifespan": "on",
    # Longer than the idle timeouts of Caddy and nginx, so that they close a connection first.
    "timeout_keep_alive": 130,
    "timeout_graceful_shutdown": 20,
    # A worker that is starting on a busy machine must not be killed as hung.
    "timeout_worker_healthcheck": 60,
}

logger = structlog.get_logger()


def create_worker_app() -> FastAPI:
    """The factory that uvicorn calls in each worker process."""
    configure_logging()
    settings = load_settings()
    app = create_app(settings)
    if settings.metrics_port is not None:
        from waxwing_server.metrics import MetricsMiddleware

        app.add_middleware(MetricsMiddleware)
    # Keeps the garbage collector from rescanning every imported module while requests wait.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def run_server(settings: Settings, bind: str, port: int, worker_count: int) -> None:
    """Returns after SIGTERM or SIGINT, once the requests in progress have been answered."""
    configure_logging()
    # After its shutdown uvicorn raises the signal again, which by default would skip the clean-up.
    signal.signal(signal.SIGTERM, lambda _signal, _frame: sys.exit(0))
    with _serve_metrics(settings):
        logger.info("server_starting", version=__version__, port=port, workers=worker_count)
        uvicorn.run(
            f"{__name__}:{create_worker_app.__name__}",
            factory=True,
            host=bind,
            port=port,
            workers=worker_count,
            **UVICORN_OPTIONS,
        )


@contextmanager
def _serve_metrics(settings: Settings) -> Iterator[None]:
    if settings.metrics_port is None:
        yield
        return
    with tempfile.TemporaryDirectory(prefix="waxwing-metrics-") as directory:
        os.environ["PROMETHEUS_MULTIPROC_DIR"] = directory
        from waxwing_server.metrics import start_metrics_server

        try:
            start_metrics_server(settings.metrics_bind, settings.metrics_port, Path(directory))
        except OSError as error:
            raise ConfigurationError(
                f"WAXWING_METRICS_PORT: cannot listen on {settings.metrics_bind} port "
                f"{settings.metrics_port}: {error.strerror}."
            ) from None
        yield
