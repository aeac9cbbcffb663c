"""Bodies of the message routes."""

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from waxwing_server.errors import ErrorCode
from waxwing_server.limits import (
    MAX_ACKNOWLEDGEMENTS_PER_REQUEST,
    MAX_CIPHERTEXT_BYTES,
    MAX_ENVELOPES_PER_REQUEST,
)
from waxwing_server.messages.models import EnvelopeKind
from waxwing_server.schemas import Address, ApiModel, Base64Bytes, require_unique_ids

MAX_SERVER_MSG_ID_LENGTH = 64


def _check_ciphertext_size(ciphertext: bytes) -> bytes:
    if not ciphertext:
        raise ValueError("ciphertext must not be empty")
    if len(ciphertext) > MAX_CIPHERTEXT_BYTES:
        raise PydanticCustomError(
            ErrorCode.PAYLOAD_TOO_LARGE.value,
            "ciphertext exceeds {limit} bytes",
            {"limit": MAX_CIPHERTEXT_BYTES},
        )
    return ciphertext


class OutgoingEnvelope(ApiModel):
    id: str = Field(pattern=r"^[A-Za-z0-9_-]{21}$")
    kind: EnvelopeKind
    ciphertext: Annotated[Base64Bytes, AfterValidator(_check_ciphertext_size)]


class SendMessagesRequest(ApiModel):
    recipient: Address
    envelopes: Annotated[
        list[OutgoingEnvelope],
        Field(min_length=1, max_length=MAX_ENVELOPES_PER_REQUEST),
        require_unique_ids,
    ]


class SendMessagesResponse(ApiModel):
    server_msg_ids: list[str] = Field(description="Opaque ids, in the order of `envelopes`.")


class Envelope(ApiModel):
    server_msg_id: str
    id: str
    sender: str
    kind: EnvelopeKind
    ciphertext: Base64Bytes
    received_at: datetime


class MailboxPage(ApiModel):
    envelopes: list[Envelope]
    has_more: bool


class AcknowledgeMessagesRequest(ApiModel):
    server_msg_ids: list[Annotated[str, Field(max_length=MAX_SERVER_MSG_ID_LENGTH)]] = Field(
        max_length=MAX_ACKNOWLEDGEMENTS_PER_REQUEST, description="Unknown ids are ignored."
    )
