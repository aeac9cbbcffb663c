"""Structured logs: one JSON object a line, free of addresses, IP addresses, codes and bodies."""

import logging
import sys
import traceback

import structlog
from structlog.processors import CallsiteParameter, CallsiteParameterAdder
from structlog.typing import EventDict, Processor, WrappedLogger


def _describe_exception(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    """Keeps the type and the stack, but not the message, which can quote a request or a row."""
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["error"] = type(error).__name__
        if sqlstate := getattr(getattr(error, "orig", error), "sqlstate", None):
            event["sqlstate"] = sqlstate
        event["stack"] = [
            f"{frame.f_globals.get('__name__')}:{line_number}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ]
    return event


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        CallsiteParameterAdder([CallsiteParameter.PROCESS]),
        _describe_exception,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    # Below WARNING, uvicorn logs the IP address of each socket, and httpx each URL.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("waxwing_server").setLevel(logging.INFO)
