"""Events that reach every worker of the server, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress
from enum import StrEnum
from typing import NamedTuple

import structlog
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.database import (
    CONNECT_TIMEOUT_SECONDS,
    DATABASE_ERRORS,
    Database,
    open_connection,
)

# The SQL function `store_envelopes` also publishes on this channel, in the format of `Event`.
CHANNEL = "waxwing_events"
RECONNECT_DELAY_SECONDS = 0.5
KEEPALIVE_INTERVAL_SECONDS = 10

logger = structlog.get_logger()


class EventType(StrEnum):
    ACCOUNT_CHANGED = "account_changed"
    """The role, suspension or open report count changed: the socket gets `account-changed`."""
    ACCOUNT_DISABLED = "account_disabled"
    """The account was suspended or deleted: its socket gets `account-changed` and is closed."""
    MAILBOX_CHANGED = "mailbox_changed"
    """`detail` is the new entry, or empty if the socket must read the mailbox."""
    POLICY_CHANGED = "policy_changed"
    PREKEYS_LOW = "prekeys_low"
    SOCKET_OPENED = "socket_opened"
    """`detail` is the socket's id."""


class Event(NamedTuple):
    """On the wire, the fields are joined by spaces."""

    type: str
    account_id: str = ""
    detail: str = ""


async def publish_event(
    session: AsyncSession, event_type: EventType, account_id: str = "", detail: str = ""
) -> None:
    """Sends the event to all workers, this one included, when `session` commits."""
    payload = " ".join(Event(event_type, account_id, detail))
    await session.exec(select(func.pg_notify(CHANNEL, payload)))


class EventListener:
    """Holds one worker's LISTEN connection, and reopens it whenever it is lost."""

    def __init__(self, database_url: str, database: Database) -> None:
        self._database_url = database_url
        self._database = database
        self._handlers: defaultdict[str, list[Callable[[Event], None]]] = defaultdict(list)
        self._disconnect_handlers: list[Callable[[], None]] = []
        self._connected = asyncio.Event()

    @property
    def is_connected(self) -> bool:
        """While False, events are lost, so nothing that depends on them may be trusted."""
        return self._connected.is_set()

    def add_handler(self, event_type: EventType, handler: Callable[[Event], None]) -> None:
        self._handlers[event_type].append(handler)

    def add_disconnect_handler(self, handler: Callable[[], None]) -> None:
        self._disconnect_handlers.append(handler)

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        """Does not fail without PostgreSQL, so that a worker can restart during an outage."""
        task = asyncio.create_task(self._listen_forever())
        try:
            with suppress(TimeoutError):
                await asyncio.wait_for(self._connected.wait(), CONNECT_TIMEOUT_SECONDS)
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _listen_forever(self) -> None:
        while True:
            with suppress(*DATABASE_ERRORS):
                await self._listen_until_disconnected()
            if self.is_connected:
                logger.warning("database_disconnected")
                self._connected.clear()
                for handler in self._disconnect_handlers:
                    handler()
                # The pooled connections have most likely been lost too.
                await self._database.close_connections()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(self._database_url, KEEPALIVE_INTERVAL_SECONDS)
        try:
            terminated = asyncio.Event()
            connection.add_termination_listener(lambda _connection: terminated.set())
            await connection.add_listener(CHANNEL, self._dispatch_notification)
            self._connected.set()
            logger.info("database_connected")
            while not terminated.is_set():
                try:
                    async with asyncio.timeout(KEEPALIVE_INTERVAL_SECONDS):
                        await terminated.wait()
                except TimeoutError:
                    await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _dispatch_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        event = Event(*payload.split(" ", maxsplit=2))
        for handler in self._handlers[event.type]:
            handler(event)
