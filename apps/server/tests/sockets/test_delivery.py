import asyncio

import pytest

from tests.support.identities import create_envelope
from waxwing_server.events import EventType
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


async def test_sends_through_two_workers_arrive_in_mailbox_order(server, start_worker, alice, bob):
    clients = [alice, alice.connect_to(await start_worker(server))] * 15

    async with bob.open_socket() as socket:
        await asyncio.gather(
            *(
                client.send_envelopes(bob, *(create_envelope() for _ in range(3)))
                for client in clients
            )
        )
        received_ids = await receive_ids(socket, 90)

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
