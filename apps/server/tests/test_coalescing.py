import asyncio
from unittest.mock import Mock, call

import pytest

from waxwing_server.coalescing import CoalescingTransport


@pytest.fixture
def wrapped_transport():
    return Mock(asyncio.Transport, **{"is_closing.return_value": False})


async def test_writes_of_one_loop_iteration_are_sent_as_one(wrapped_transport):
    transport = CoalescingTransport(wrapped_transport)

    transport.write(b"a")
    transport.write(b"b")
    await asyncio.sleep(0)
    transport.write(b"c")
    await asyncio.sleep(0)

    assert wrapped_transport.write.call_args_list == [call(b"ab"), call(b"c")]


async def test_close_sends_pending_writes_first(wrapped_transport):
    transport = CoalescingTransport(wrapped_transport)

    transport.write(b"a")
    transport.close()

    assert wrapped_transport.method_calls[-2:] == [call.write(b"a"), call.close()]


async def test_pending_writes_are_dropped_once_the_connection_is_lost(wrapped_transport):
    transport = CoalescingTransport(wrapped_transport)

    transport.write(b"a")
    wrapped_transport.is_closing.return_value = True
    await asyncio.sleep(0)

    wrapped_transport.write.assert_not_called()
