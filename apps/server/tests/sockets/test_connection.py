import asyncio
import json
from datetime import UTC, datetime

import pytest

from tests.support.waiting import wait_until
from waxwing_server.messages.store import MailboxEntry
from waxwing_server.sockets.connection import MAX_QUEUED_FRAME_COUNT, AccountSocket, CloseCode


class FakeWebSocket:
    """A client that reads nothing until `is_reading` is set."""

    def __init__(self):
        self.is_reading = asyncio.Event()
        self.events = []
        self.close_code = asyncio.get_running_loop().create_future()

    async def send_text(self, frame):
        await self.is_reading.wait()
        self.events.append(json.loads(frame))

    async def close(self, code):
        self.close_code.set_result(code)

    async def wait_for_ids(self, count):
        async def has_all_events():
            return len(self.events) > count

        self.is_reading.set()
        await wait_until(has_all_events)
        assert self.events[0] == {"type": "ready"}
        return [int(event["id"]) for event in self.events[1:]]


class FakeMailbox:
    def __init__(self):
        self.entries = []
        self.read_count = 0
        self.error = None

    def add_entry(self):
        sequence = len(self.entries) + 1
        entry = MailboxEntry(sequence, "", str(sequence), "", "message", b"", datetime.now(UTC))
        self.entries.append(entry)
        return entry

    async def read_entries(self, _account_id, *, after_sequence, limit):
        if self.error:
            raise self.error
        page = self.entries[after_sequence : after_sequence + limit]
        self.read_count += len(page)
        return page


@pytest.fixture
async def websocket():
    return FakeWebSocket()


@pytest.fixture
def mailbox():
    return FakeMailbox()


@pytest.fixture
def socket(websocket, mailbox):
    return AccountSocket(websocket, "account", mailbox)


async def test_slow_client_gets_its_backlog_from_the_mailbox_not_from_memory(
    socket, websocket, mailbox
):
    socket.start_sending(0)

    for _ in range(500):
        socket.queue_entries([mailbox.add_entry()])

    assert await websocket.wait_for_ids(500) == list(range(1, 501))
    assert mailbox.read_count >= 500 - MAX_QUEUED_FRAME_COUNT


async def test_entry_waits_for_an_earlier_one_from_another_worker(socket, websocket, mailbox):
    socket.start_sending(0)
    mailbox.add_entry()

    socket.queue_entries([mailbox.add_entry()])

    assert await websocket.wait_for_ids(2) == [1, 2]


async def test_entry_accepted_during_authentication_follows_ready(socket, websocket, mailbox):
    socket.queue_entries([mailbox.add_entry()])

    socket.start_sending(0)

    assert await websocket.wait_for_ids(1) == [1]


async def test_socket_closes_when_the_mailbox_cannot_be_read(socket, websocket, mailbox):
    mailbox.error = ConnectionError()
    websocket.is_reading.set()
    socket.start_sending(0)

    socket.queue_entries([])

    assert await websocket.close_code == CloseCode.TRY_AGAIN_LATER
