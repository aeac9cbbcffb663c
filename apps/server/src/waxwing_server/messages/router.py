"""Routes for sending, fetching and acknowledging envelopes."""

import asyncio
from functools import partial
from http import HTTPStatus

from fastapi import APIRouter, Request

from waxwing_server.addresses import get_local_account_id
from waxwing_server.auth.dependencies import AccountDep, SignerDep, authenticate_account
from waxwing_server.context import ContextDep, get_context
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.limits import MAILBOX_PAGE_SIZE
from waxwing_server.messages.routing import SignedBodyRoute
from waxwing_server.messages.schemas import (
    AcknowledgeMessagesRequest,
    Envelope,
    MailboxPage,
    SendMessagesRequest,
    SendMessagesResponse,
)
from waxwing_server.messages.store import Submission


async def send_messages(
    body: SendMessagesRequest, signer: SignerDep, request: Request
) -> SendMessagesResponse:
    """Stores all envelopes or none, and answers after the commit.

    Posting an envelope id again while it is stored adds nothing and returns its `serverMsgId`.
    """
    context = get_context(request)
    if not signer.is_local:
        await context.sender_verifier.verify_sender(signer)
    recipient_id = get_local_account_id(body.recipient, context.settings.host)
    if recipient_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, "recipient must have this server's host.")
    # The statement that stores the envelopes also checks the sender's account and the nonce.
    acceptance = await context.mailboxes.accept_submission(
        Submission(signer, recipient_id, body.envelopes)
    )
    context.sockets.deliver_entries(recipient_id, acceptance.entries)
    # Lets the recipient's frames be written before the sender's response.
    await asyncio.sleep(0)
    return SendMessagesResponse(server_msg_ids=acceptance.server_msg_ids)


async def list_messages(account: AccountDep, context: ContextDep) -> MailboxPage:
    """Returns the oldest unacknowledged envelopes, in the order in which they were accepted."""
    entries = await context.mailboxes.read_entries(
        account.id, after_sequence=0, limit=MAILBOX_PAGE_SIZE + 1
    )
    return MailboxPage(
        envelopes=[Envelope(**entry._asdict()) for entry in entries[:MAILBOX_PAGE_SIZE]],
        has_more=len(entries) > MAILBOX_PAGE_SIZE,
    )


async def acknowledge_messages(
    body: AcknowledgeMessagesRequest, signer: SignerDep, request: Request
) -> None:
    """Deletes envelopes from the caller's mailbox."""
    context = get_context(request)
    account = await authenticate_account(context, signer)
    await context.mailboxes.delete_envelopes(account.id, body.server_msg_ids)


def add_message_routes(router: APIRouter) -> None:
    """Takes the application's own router, because an included one is slower to match."""
    add_route = partial(router.add_api_route, tags=["messages"])
    add_route("/messages", send_messages, methods=["POST"], route_class_override=SignedBodyRoute)
    add_route(
        "/messages/ack",
        acknowledge_messages,
        methods=["POST"],
        status_code=HTTPStatus.NO_CONTENT,
        route_class_override=SignedBodyRoute,
    )
    add_route("/messages", list_messages, methods=["GET"])
