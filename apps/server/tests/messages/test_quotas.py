import asyncio

import pytest

from tests.support.clients import get_error
from tests.support.identities import create_envelope

MAILBOX_FULL = (429, "mailbox_full")


def create_envelopes(count):
    return [create_envelope(ciphertext=bytes(100)) for _ in range(count)]


async def register_accounts(server, count):
    return [await server.register_account() for _ in range(count)]


@pytest.mark.parametrize(
    "quota", [{"mailbox_max_envelopes_per_sender": 3}, {"mailbox_max_bytes_per_sender": 300}]
)
async def test_sender_past_its_quota_is_refused_entirely_while_others_can_send(start_server, quota):
    sender, other_sender, recipient = await register_accounts(await start_server(**quota), 3)
    await sender.send_envelopes(recipient, *create_envelopes(2))

    refusal = await sender.send_envelopes(recipient, *create_envelopes(2))
    await other_sender.send_envelopes(recipient, *create_envelopes(3))

    assert get_error(refusal) == MAILBOX_FULL
    assert refusal.headers["retry-after"] == str(refusal.json()["retryAfter"])
    assert len(await recipient.fetch_envelopes()) == 5


@pytest.mark.parametrize("quota", [{"mailbox_max_envelopes": 4}, {"mailbox_max_bytes": 400}])
async def test_remote_senders_may_fill_half_of_a_mailbox(start_server, alice, bob, quota):
    local_sender, recipient = await register_accounts(await start_server(**quota), 2)

    responses = [
        await alice.send_envelopes(recipient, *create_envelopes(2)),
        await bob.send_envelopes(recipient, *create_envelopes(1)),
        await local_sender.send_envelopes(recipient, *create_envelopes(2)),
        await local_sender.send_envelopes(recipient, *create_envelopes(1)),
    ]

    assert [response.status_code for response in responses] == [200, 429, 200, 429]


async def test_retry_of_a_stored_envelope_succeeds_in_a_full_mailbox(start_server):
    sender, recipient = await register_accounts(await start_server(mailbox_max_envelopes=1), 2)
    envelope = create_envelope()
    await sender.send_envelopes(recipient, envelope)

    assert (await sender.send_envelopes(recipient, envelope)).status_code == 200


async def test_acknowledgement_frees_quota(start_server):
    server = await start_server(mailbox_max_envelopes=2, mailbox_max_envelopes_per_sender=2)
    sender, recipient = await register_accounts(server, 2)
    await sender.send_envelopes(recipient, *create_envelopes(2))

    await recipient.acknowledge_envelopes((await recipient.fetch_envelopes())[:1])

    assert [(await sender.send_envelopes(recipient)).status_code for _ in range(2)] == [200, 429]


async def test_concurrent_sends_near_the_quota_neither_overshoot_nor_drop(
    start_server, start_worker
):
    server = await start_server(mailbox_max_envelopes=10)
    worker = await start_worker(server)
    sender, recipient = await register_accounts(server, 2)

    responses = await asyncio.gather(
        *(client.send_envelopes(recipient) for client in [sender, sender.connect_to(worker)] * 15)
    )

    errors = [get_error(response) for response in responses if response.is_error]
    accepted_ids = {item.json()["serverMsgIds"][0] for item in responses if item.is_success}
    assert errors == [MAILBOX_FULL] * 20
    assert {item["serverMsgId"] for item in await recipient.fetch_envelopes()} == accepted_ids


async def test_counters_return_to_zero_after_concurrent_sends_and_acknowledgements(
    server, start_server, start_worker
):
    worker = await start_worker(server)
    recipients = await register_accounts(server, 4)
    remote_sender = await (await start_server()).register_account()
    senders = [*recipients[:2], recipients[2].connect_to(worker), remote_sender.connect_to(worker)]

    async def send_and_acknowledge(sender, ordered_recipients):
        for recipient in ordered_recipients:
            (await sender.send_envelopes(recipient, *create_envelopes(3))).raise_for_status()
            await recipient.acknowledge_envelopes(await recipient.fetch_envelopes())

    await asyncio.gather(
        *(
            send_and_acknowledge(sender, recipients[::step])
            for sender in senders
            for step in (1, -1)
        )
    )

    counters = await server.execute_sql(
        "SELECT envelope_count, byte_count, remote_envelope_count, remote_byte_count FROM mailbox"
    )
    assert counters == [(0, 0, 0, 0)] * 4
    assert await server.count_rows("sender_usage") == 0
