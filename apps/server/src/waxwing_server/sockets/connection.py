"""The sending side of one account's WebSocket."""

import asyncio
import secrets
from contextlib import suppress
from enum import IntEnum

from fastapi import WebSocket, WebSocketDisconnect

from waxwing_server.database import DATABASE_ERRORS
from waxwing_server.errors import ApiError
from waxwing_server.messages.models import EnvelopeKind
from waxwing_server.messages.store import MailboxEntry, MailboxStore
from waxwing_server.sockets.schemas import EnvelopeEvent, ReadyEvent

# Beyond this many unsent frames, envelopes wait in the mailbox instead of in memory.
MAX_QUEUED_FRAME_COUNT = 32

# Starlette and uvicorn raise RuntimeError for a send after either side has closed.
SOCKET_CLOSED_ERRORS = (WebSocketDisconnect, RuntimeError)

_READY_FRAME = ReadyEvent(type="ready").model_dump_json()


class CloseCode(IntEnum):
    POLICY_VIOLATION = 1008
    TRY_AGAIN_LATER = 1013
    REPLACED = 4000
    TIMED_OUT = 4001


class AccountSocket:
    """Sends an account's envelopes in mailbox order, without gaps and in bounded memory.

    An envelope that directly follows the last queued one is sent from memory. In every other
    case (another worker accepted it, the client reads slowly) the socket reads the mailbox.
    """

    def __init__(self, websocket: WebSocket, account_id: str, mailboxes: MailboxStore) -> None:
        self.id = secrets.token_hex(8)
        self.account_id = account_id
        # Whether this worker has received this socket's own SOCKET_OPENED event.
        self.is_announced = False
        self._websocket = websocket
        self._mailboxes = mailboxes
        self._frames: list[str] = []
        self._last_sequence = 0
        self._is_started = False
        self._is_behind = False
        self._close_code: CloseCode | None = None
        self._writer: asyncio.Task[None] | None = None

    def start_sending(self, last_sequence: int) -> None:
        """Sends `ready`, then what was queued before, and all envelopes behind `last_sequence`."""
        self._last_sequence = last_sequence
        self._is_started = True
        self._frames.insert(0, _READY_FRAME)
        self._start_writer()

    def stop_sending(self) -> None:
        if self._writer is not None:
            self._writer.cancel()

    def queue_signal(self, frame: str) -> None:
        """Queues a frame without data. Repeats are coalesced, which bounds the queue."""
        if frame not in self._frames:
            self._frames.append(frame)
            self._start_writer()

    def queue_entries(self, entries: list[MailboxEntry]) -> None:
        """Sends new mailbox entries. With an empty list, looks for them in the mailbox."""
        is_next = self._is_started and entries and entries[0].sequence == self._last_sequence + 1
        if is_next and len(self._frames) < MAX_QUEUED_FRAME_COUNT:
            self._append_entries(entries)
        else:
            self._is_behind = True
        self._start_writer()

    def request_close(self, close_code: CloseCode) -> None:
        """Closes the socket once the queued frames are sent."""
        self._close_code = close_code
        self._start_writer()

    def _append_entries(self, entries: list[MailboxEntry]) -> None:
        for entry in entries:
            if entry.sequence > self._last_sequence and self._close_code is None:
                is_receipt = entry.kind == EnvelopeKind.RECEIPT
                event = EnvelopeEvent(
                    type="delivered" if is_receipt else "message", **entry._asdict()
                )
                self._frames.append(event.model_dump_json())
                self._last_sequence = entry.sequence

    def _start_writer(self) -> None:
        # The task exists only while there is work, which keeps an idle socket small.
        if self._is_started and self._writer is None:
            self._writer = asyncio.create_task(self._write_frames())

    async def _write_frames(self) -> None:
        with suppress(*SOCKET_CLOSED_ERRORS):
            while self._frames or (self._is_behind and self._close_code is None):
                if self._frames:
                    await self._websocket.send_text(self._frames.pop(0))
                else:
                    await self._read_mailbox()
            if self._close_code is None:
                self._writer = None
            else:
                await self._websocket.close(self._close_code)

    async def _read_mailbox(self) -> None:
        self._is_behind = False
        try:
            entries = await self._mailboxes.read_entries(
                self.account_id, after_sequence=self._last_sequence, limit=MAX_QUEUED_FRAME_COUNT
            )
        except (ApiError, *DATABASE_ERRORS):
            # The client fetches its mailbox when it reconnects.
            self.request_close(CloseCode.TRY_AGAIN_LATER)
            return
        self._append_entries(entries)
        if len(entries) == MAX_QUEUED_FRAME_COUNT:
            self._is_behind = True
