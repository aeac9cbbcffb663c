import asyncio
from datetime import UTC, datetime

import pytest

from tests.support.clients import get_error
from tests.support.identities import create_envelope


def list_ids(envelopes):
    return [envelope["id"] for envelope in envelopes]


async def test_mailbox_holds_the_envelope_with_its_sender(alice, bob):
    envelope = create_envelope(ciphertext=bytes(range(256)))

    response = await alice.send_envelopes(bob, envelope)

    [stored] = await bob.fetch_envelopes()
    assert datetime.fromisoformat(stored.pop("receivedAt")).tzinfo == UTC
    [server_msg_id] = response.json()["serverMsgIds"]
    assert stored == envelope | {"sender": alice.address, "serverMsgId": server_msg_id}


async def test_mailbox_is_paged_in_acceptance_order(alice, bob):
    envelopes = [create_envelope() for _ in range(120)]
    for start in range(0, 120, 20):
        await alice.send_envelopes(bob, *envelopes[start : start + 20])

    first_page = (await bob.get("/messages")).json()
    await bob.acknowledge_envelopes(first_page["envelopes"])
    second_page = (await bob.get("/messages")).json()

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert list_ids(first_page["envelopes"]) == list_ids(envelopes[:100])
    assert list_ids(second_page["envelopes"]) == list_ids(envelopes[100:])


async def test_repeated_envelope_is_stored_once_and_keeps_its_server_id(alice, bob):
    repeated, new = create_envelope(), create_envelope()
    first_ids = (await alice.send_envelopes(bob, repeated)).json()["serverMsgIds"]

    second_ids = (await alice.send_envelopes(bob, new, repeated)).json()["serverMsgIds"]

    assert second_ids[1:] == first_ids
    assert list_ids(await bob.fetch_envelopes()) == list_ids([repeated, new])


@pytest.mark.parametrize("repeated_ciphertext", [b"original", b"changed"])
async def test_response_to_a_repeat_does_not_reveal_the_acknowledgement(
    alice, bob, repeated_ciphertext
):
    original = create_envelope(ciphertext=b"original")
    repeat = create_envelope(ciphertext=repeated_ciphertext, envelope_id=original["id"])
    await alice.send_envelopes(bob, original)
    response_while_stored = await alice.send_envelopes(bob, repeat)

    await bob.acknowledge_envelopes(await bob.fetch_envelopes())

    assert (await alice.send_envelopes(bob, repeat)).json() == response_while_stored.json()


async def test_concurrent_repeats_on_two_workers_store_one_envelope(
    server, start_worker, alice, bob
):
    clients = [alice, alice.connect_to(await start_worker(server))] * 10
    envelope = create_envelope()

    responses = await asyncio.gather(*(client.send_envelopes(bob, envelope) for client in clients))

    [stored] = await bob.fetch_envelopes()
    assert {response.json()["serverMsgIds"][0] for response in responses} == {stored["serverMsgId"]}


async def test_two_senders_may_use_the_same_envelope_id(server, alice, bob):
    carol = await server.register_account()
    envelope = create_envelope()

    await alice.send_envelopes(bob, envelope)
    await carol.send_envelopes(bob, envelope)

    assert len(await bob.fetch_envelopes()) == 2


async def test_late_acknowledgement_does_not_delete_a_resend(alice, bob):
    original = create_envelope(ciphertext=b"first")
    resend = create_envelope(ciphertext=b"second", envelope_id=original["id"])
    await alice.send_envelopes(bob, original)
    fetched = await bob.fetch_envelopes()
    await bob.acknowledge_envelopes(fetched)
    await alice.send_envelopes(bob, resend)

    await bob.acknowledge_envelopes(fetched)

    assert [item["ciphertext"] for item in await bob.fetch_envelopes()] == [resend["ciphertext"]]


async def test_sender_cannot_acknowledge_the_recipients_envelope(alice, bob):
    response = await alice.send_envelopes(bob)

    await alice.post("/messages/ack", response.json())

    assert len(await bob.fetch_envelopes()) == 1


async def test_acknowledging_unknown_ids_succeeds(bob):
    response = await bob.post("/messages/ack", {"serverMsgIds": ["", "unknown", "\0"]})

    assert response.status_code == 204


async def test_unknown_recipient_is_not_found(server, alice):
    response = await alice.send_envelopes(server.create_client())

    assert get_error(response) == (404, "not_found")


async def test_local_account_id_at_another_host_is_not_found(alice, bob):
    body = {"recipient": f"{bob.account_id}@example.org", "envelopes": [create_envelope()]}

    assert get_error(await alice.post("/messages", body)) == (404, "not_found")


async def test_suspended_recipient_is_not_found(server, alice):
    recipient = await server.register_account(suspended=True)

    assert get_error(await alice.send_envelopes(recipient)) == (404, "not_found")


async def test_largest_request_is_accepted(alice, bob):
    envelopes = [create_envelope(ciphertext=bytes(32 * 1024)) for _ in range(20)]

    assert (await alice.send_envelopes(bob, *envelopes)).status_code == 200


@pytest.mark.parametrize(
    ("envelopes", "expected"),
    [
        ([create_envelope(ciphertext=bytes(32 * 1024 + 1))], (413, "payload_too_large")),
        ([create_envelope() for _ in range(20)], (422, "invalid_request")),
        ([create_envelope(ciphertext=b"")], (422, "invalid_request")),
        ([create_envelope(kind="typing")], (422, "invalid_request")),
        ([create_envelope(envelope_id="short")], (422, "invalid_request")),
        ([create_envelope() | {"ciphertext": "not base64"}], (422, "invalid_request")),
        ([create_envelope()] * 2, (422, "invalid_request")),
    ],
    ids=["oversized", "too many", "empty", "kind", "id", "base64", "repeated id"],
)
async def test_request_with_an_invalid_envelope_stores_nothing(alice, bob, envelopes, expected):
    response = await alice.send_envelopes(bob, create_envelope(), *envelopes)

    assert get_error(response) == expected
    assert await bob.fetch_envelopes() == []


async def test_refused_requests_do_not_affect_others_in_their_batch(server, alice, bob):
    unregistered = server.create_client()
    envelopes = [create_envelope(ciphertext=bytes([index])) for index in range(30)]
    routes = [(alice, bob), (unregistered, bob), (alice, unregistered)] * 10

    responses = await asyncio.gather(
        *(
            sender.send_envelopes(recipient, envelope)
            for (sender, recipient), envelope in zip(routes, envelopes, strict=True)
        )
    )

    assert [response.status_code for response in responses] == [200, 401, 404] * 10
    stored = {item["id"]: item["ciphertext"] for item in await bob.fetch_envelopes()}
    assert stored == {item["id"]: item["ciphertext"] for item in envelopes[::3]}


async def test_expiry_deletes_only_envelopes_past_the_retention(server, alice, bob):
    expired, kept = create_envelope(), create_envelope()
    await alice.send_envelopes(bob, expired, kept)
    for envelope, age_days in ((expired, 91), (kept, 89)):
        await server.execute_sql(
            "UPDATE envelope SET received_at = now() - make_interval(days => :days) WHERE id = :id",
            days=age_days,
            id=envelope["id"],
        )

    await server.context.mailboxes.delete_expired_envelopes()

    assert list_ids(await bob.fetch_envelopes()) == [kept["id"]]
