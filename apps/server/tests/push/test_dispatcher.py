import asyncio
from datetime import timedelta

import pytest
from starlette.responses import Response

from tests.support.identities import create_envelope
from tests.support.push import advance_time, run_push_endpoint
from tests.support.waiting import wait_until
from waxwing_server.push.dispatcher import RETRY_DELAYS_SECONDS, PushDispatcher


async def dispatch_wakes(server):
    await server.context.push_dispatcher.start_due_deliveries()
    await server.context.push_dispatcher.wait_for_deliveries()


async def load_subscription(server):
    return (await server.execute_sql("SELECT * FROM push_subscription"))[0]


async def send_overdue_message(sender, recipient, kind="message"):
    (await sender.send_envelopes(recipient, create_envelope(kind))).raise_for_status()
    await advance_time(recipient.server, 3)


async def wait_for_failure_count(server, failure_count):
    async def load_matching_subscription():
        subscription = await load_subscription(server)
        return subscription.failure_count == failure_count and subscription

    return await wait_until(load_matching_subscription)


def get_retry_delay(subscription):
    return subscription.wake_due_at - subscription.last_attempt_at


async def test_wake_follows_the_acknowledgement_timeout(server, alice, bob, endpoint):
    await alice.send_envelopes(bob)
    await endpoint.wait_for_requests(1)

    [(age,)] = await server.execute_sql(
        "SELECT last_attempt_at - received_at FROM push_subscription, envelope"
    )
    assert age >= timedelta(seconds=3)


async def test_control_envelope_causes_a_wake(alice, bob, endpoint):
    await send_overdue_message(alice, bob, "control")
    await endpoint.wait_for_requests(1)

    assert len(endpoint.bodies) == 1


async def test_receipt_causes_no_wake(server, alice, bob, endpoint):
    await send_overdue_message(alice, bob, "receipt")
    await dispatch_wakes(server)

    assert endpoint.bodies == []


async def test_acknowledged_message_causes_no_wake(server, alice, bob):
    await alice.send_envelopes(bob)
    await bob.acknowledge_envelopes(await bob.fetch_envelopes())

    async with run_push_endpoint(bob) as endpoint:
        await advance_time(server, 3)
        await dispatch_wakes(server)

    assert endpoint.bodies == []


async def test_open_socket_without_acknowledgement_does_not_prevent_a_wake(alice, bob, endpoint):
    async with bob.open_socket() as socket:
        await send_overdue_message(alice, bob)
        await socket.receive_event()
        await endpoint.wait_for_requests(1)

    assert len(endpoint.bodies) == 1


async def test_burst_causes_one_wake_across_workers(server, start_worker, alice, bob, endpoint):
    workers = [server, await start_worker(server)]
    await alice.send_envelopes(bob, *[create_envelope() for _ in range(20)])

    for _ in range(3):
        await advance_time(server, 3)
        await asyncio.gather(*map(dispatch_wakes, workers))
    await endpoint.wait_for_requests(1)

    assert len(endpoint.bodies) == 1


async def test_wakes_for_different_senders_have_the_same_payload(server, alice, bob, endpoint):
    carol = await server.register_account()
    await send_overdue_message(alice, bob)
    await endpoint.wait_for_requests(1)
    await send_overdue_message(carol, bob)
    await endpoint.wait_for_requests(2)

    assert endpoint.bodies[0] != endpoint.bodies[1]
    assert [await endpoint.decrypt_body(body) for body in endpoint.bodies] == [b"wake", b"wake"]


async def test_new_worker_sends_the_wake_that_a_stopped_one_missed(server, alice, bob):
    await alice.send_envelopes(bob)
    await advance_time(server, 600)
    dispatcher = PushDispatcher(server.context.database, server.context.push_sender)

    async with run_push_endpoint(bob) as endpoint:
        await dispatcher.start_due_deliveries()
        await dispatcher.wait_for_deliveries()
        await endpoint.wait_for_requests(1)

    assert len(endpoint.bodies) == 1


async def test_stalled_endpoint_delays_no_other_account(server, alice, bob, endpoint):
    endpoint.can_respond.clear()
    await send_overdue_message(alice, bob)
    await endpoint.wait_for_requests(1)

    async with run_push_endpoint(alice) as other_endpoint:
        await send_overdue_message(bob, alice)
        await other_endpoint.wait_for_requests(1)

    assert len(other_endpoint.bodies) == 1


@pytest.mark.parametrize("status_code", [404, 410])
async def test_subscription_that_is_gone_is_deleted(server, alice, bob, endpoint, status_code):
    endpoint.response = Response(status_code=status_code)

    await send_overdue_message(alice, bob)
    await endpoint.wait_for_requests(1)
    await dispatch_wakes(server)

    assert await server.count_rows("push_subscription") == 0


async def test_late_410_keeps_a_replacement_subscription(server, alice, bob, endpoint):
    endpoint.response = Response(status_code=410)
    endpoint.can_respond.clear()
    await send_overdue_message(alice, bob)
    await endpoint.wait_for_requests(1)

    async with run_push_endpoint(bob) as new_endpoint:
        endpoint.can_respond.set()
        await dispatch_wakes(server)

    assert (await load_subscription(server)).endpoint == new_endpoint.url


@pytest.mark.parametrize("status_code", [429, 500, 507])
async def test_retry_delay_grows_with_each_failure(server, alice, bob, endpoint, status_code):
    endpoint.response = Response(status_code=status_code)

    await send_overdue_message(alice, bob)
    first_delay = get_retry_delay(await wait_for_failure_count(server, 1))
    await advance_time(server, RETRY_DELAYS_SECONDS[0])
    second_delay = get_retry_delay(await wait_for_failure_count(server, 2))

    assert first_delay >= timedelta(seconds=RETRY_DELAYS_SECONDS[0])
    assert second_delay >= timedelta(seconds=RETRY_DELAYS_SECONDS[1])


async def test_new_message_does_not_shorten_retry_after(server, alice, bob, endpoint):
    endpoint.response = Response(status_code=429, headers={"Retry-After": "900"})
    await send_overdue_message(alice, bob)
    await wait_for_failure_count(server, 1)

    await send_overdue_message(alice, bob)
    await dispatch_wakes(server)

    assert get_retry_delay(await load_subscription(server)) >= timedelta(seconds=900)


async def test_new_subscription_ends_the_backoff(server, alice, bob, endpoint):
    endpoint.response = Response(status_code=429, headers={"Retry-After": "900"})
    await send_overdue_message(alice, bob)
    await wait_for_failure_count(server, 1)

    async with run_push_endpoint(bob) as new_endpoint:
        await new_endpoint.wait_for_requests(1)

    assert (await load_subscription(server)).failure_count == 0


@pytest.mark.parametrize(
    ("status_code", "failure_count"), [(201, 1), (403, 1), (503, len(RETRY_DELAYS_SECONDS))]
)
async def test_success_rejection_or_the_last_retry_ends_the_wake(
    server, endpoint, status_code, failure_count
):
    endpoint.response = Response(status_code=status_code)

    await server.execute_sql(
        "UPDATE push_subscription SET wake_due_at = now(), failure_count = :count",
        count=failure_count,
    )

    assert (await wait_for_failure_count(server, 0)).wake_due_at is None
