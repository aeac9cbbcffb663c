import asyncio
import os

import pytest

from tests.support.identities import create_envelope
from waxwing_server.events import EventType
from waxwing_server.limits import MAX_CIPHERTEXT_BYTES
from waxwing_server.sockets.connection import CloseCode


@pytest.fixture(params=["same worker", "another worker"])
async def worker(request, server, start_worker):
    """The worker that holds the socket; requests go to `server`."""
    return server if request.param == "same worker" else await start_worker(server)


async def receive_ids(socket, count):
    return [(await socket.receive_event())["id"] for _ in range(count)]


async def test_envelopes_arrive_with_the_event_type_of_their_kind(worker, alice, bob):
    async with bob.connect_to(worker).open_socket() as socket:
        await alice.send_envelopes(bob, *map(create_envelope, ["message", "receipt", "control"]))
        events = [await socket.receive_event() for _ in range(3)]

    assert [event.pop("type") for event in events] == ["message", "delivered", "message"]
    assert events == await bob.fetch_envelopes()


@pytest.mark.parametrize("byte_count", [1, 3500, 3501, MAX_CIPHERTEXT_BYTES])
async def test_single_envelope_arrives_as_it_is_stored(worker, alice, bob, byte_count):
    async with bob.connect_to(worker).open_socket() as socket:
        await alice.send_envelopes(bob, create_envelope(ciphertext=os.urandom(byte_count)))
        event = await socket.receive_event()

    [envelope] = await bob.fetch_envelopes()
    assert event == {"type": "message", **envelope}


async def test_time_is_in_utc_whatever_the_time_zone_of_the_database(
    server, start_worker, exit_stack, alice, bob
):
    [(name,)] = await server.execute_sql("SELECT current_database()")
    await server.execute_sql(f"ALTER DATABASE {name} SET timezone = 'Asia/Tokyo'")
    exit_stack.push_async_callback(server.execute_sql, f"ALTER DATABASE {name} RESET timezone")
    other_worker = await start_worker(server)

    async with bob.open_socket() as socket:
        await alice.connect_to(other_worker).send_envelopes(bob)
        event = await socket.receive_event()

    assert event["receivedAt"].endswith("Z")


async def test_socket_does_not_repeat_envelopes_from_before_it_opened(worker, alice, bob):
    await alice.send_envelopes(bob)
    envelope = create_envelope()

    async with bob.connect_to(worker).open_socket() as socket:
        await alice.send_envelopes(bob, envelope)

        assert await receive_ids(socket, 1) == [envelope["id"]]


async def test_repeated_envelope_is_sent_once(worker, alice, bob):
    first, second = create_envelope(), create_envelope()

    async with bob.connect_to(worker).open_socket() as socket:
        await alice.send_envelopes(bob, first)
        await alice.send_envelopes(bob, first, second)

        assert await receive_ids(socket, 2) == [first["id"], second["id"]]


async def test_envelope_that_is_repeated_alone_is_sent_once(worker, alice, bob):
    first, second = create_envelope(), create_envelope()

    async with bob.connect_to(worker).open_socket() as socket:
        for envelope in (first, first, second):
            await alice.send_envelopes(bob, envelope)

        assert await receive_ids(socket, 2) == [first["id"], second["id"]]


@pytest.mark.parametrize("batch_size", [1, 3])
async def test_sends_through_two_workers_arrive_in_mailbox_order(
    server, start_worker, alice, bob, batch_size
):
    clients = [alice, alice.connect_to(await start_worker(server))] * 15

    async with bob.open_socket() as socket:
        await asyncio.gather(
            *(
                client.send_envelopes(bob, *(create_envelope() for _ in range(batch_size)))
                for client in clients
            )
        )
        received_ids = await receive_ids(socket, len(clients) * batch_size)

    assert received_ids == [envelope["id"] for envelope in await bob.fetch_envelopes()]


async def test_new_socket_replaces_the_previous_one(worker, alice, bob):
    envelope = create_envelope()

    async with bob.open_socket() as old, bob.connect_to(worker).open_socket() as new:
        assert await old.wait_for_close_code() == CloseCode.REPLACED
        await alice.send_envelopes(bob, envelope)

        assert await receive_ids(new, 1) == [envelope["id"]]


async def test_account_change_reaches_the_socket(server, worker, bob):
    async with bob.connect_to(worker).open_socket() as socket:
        await server.publish_event(EventType.ACCOUNT_CHANGED, bob.account_id)

        assert await socket.receive_event() == {"type": "account-changed"}


async def test_deleting_the_account_closes_its_socket(worker, bob):
    async with bob.connect_to(worker).open_socket() as socket:
        await bob.delete("/account")

        assert await socket.receive_event() == {"type": "account-changed"}
        assert await socket.wait_for_close_code() == CloseCode.POLICY_VIOLATION


async def test_owner_is_told_when_fewer_than_twenty_prekeys_remain(server, worker, alice):
    owner = await server.register_account(prekey_count=20)

    async with owner.connect_to(worker).open_socket() as socket:
        await alice.get(f"/keys/{owner.address}")

        assert await socket.receive_event() == {"type": "prekeys-low"}
