"""Prometheus metrics. Workers write them to files, which the main process sums and serves.

prometheus_client chooses that mode when it is imported, so PROMETHEUS_MULTIPROC_DIR must be set
before this module is.
"""

import multiprocessing
import os
import time
from collections.abc import Iterable
from pathlib import Path

from prometheus_client import CollectorRegistry, Counter, Gauge, Histogram, Metric, multiprocess
from prometheus_client.exposition import start_http_server
from prometheus_client.registry import Collector
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DURATION_BUCKETS_SECONDS = (0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5)


class MetricsMiddleware:
    """Labels hold operation names and status codes only, never a path or an address."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._requests = Counter(
            "waxwing_http_requests", "Answered requests.", ["operation", "status"]
        )
        self._durations = Histogram(
            "waxwing_http_request_duration_seconds",
            "Time from a request's headers to its response.",
            ["operation"],
            buckets=DURATION_BUCKETS_SECONDS,
        )
        self._open_sockets = Gauge(
            "waxwing_open_sockets", "Open WebSockets.", multiprocess_mode="livesum"
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            with self._open_sockets.track_inprogress():
                await self._app(scope, receive, send)
            return
        started_at = time.perf_counter()

        async def record_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                operation = getattr(scope.get("endpoint"), "__name__", "none")
                self._requests.labels(operation, message["status"]).inc()
                self._durations.labels(operation).observe(time.perf_counter() - started_at)
            await send(message)

        await self._app(scope, receive, record_and_send)


class _WorkerCollector(Collector):
    """Sums the workers' files, after removing the gauges of workers that have exited."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def collect(self) -> Iterable[Metric]:
        live_process_ids = {
            os.getpid(),
            *(child.pid for child in multiprocessing.active_children()),
        }
        for path in self._directory.glob("gauge_livesum_*.db"):
            process_id = int(path.stem.rpartition("_")[2])
            if process_id not in live_process_ids:
                multiprocess.mark_process_dead(process_id)  # type: ignore[no-untyped-call]
        collector = multiprocess.MultiProcessCollector(None)  # type: ignore[no-untyped-call]
        return list(collector.collect())  # type: ignore[no-untyped-call]


def start_metrics_server(bind: str, port: int, directory: Path) -> None:
    """Serves the metrics from a daemon thread."""
    registry = CollectorRegistry()
    registry.register(_WorkerCollector(directory))
    start_http_server(port, bind, registry)
