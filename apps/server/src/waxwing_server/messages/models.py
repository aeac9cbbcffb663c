"""Mailboxes and the envelopes that wait in them.

Only the SQL functions `accept_submissions` and `delete_envelopes` (see the migrations) write
envelopes. Both lock the mailbox row first and keep the usage counters exact.
"""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Column, Index, UniqueConstraint
from sqlmodel import Field

from waxwing_server.tables import (
    BYTEWISE_TEXT,
    Table,
    create_enum_column,
    create_owner_column,
    create_time_column,
)


class EnvelopeKind(StrEnum):
    MESSAGE = "message"
    RECEIPT = "receipt"
    CONTROL = "control"


class Mailbox(Table, table=True):
    """One row per account, with the totals that quotas are checked against."""

    __tablename__ = "mailbox"

    account_id: str = Field(sa_column=create_owner_column(primary_key=True))
    last_sequence: int = Field(default=0, sa_type=BigInteger)
    envelope_count: int = 0
    byte_count: int = Field(default=0, sa_type=BigInteger)
    remote_envelope_count: int = 0
    remote_byte_count: int = Field(default=0, sa_type=BigInteger)
    # The worker that opened the account's latest socket. Only other workers need to NOTIFY.
    socket_worker_id: UUID | None = None


class SenderUsage(Table, table=True):
    """One sender's share of a mailbox. The row is deleted with the sender's last envelope."""

    __tablename__ = "sender_usage"

    recipient_id: str = Field(sa_column=create_owner_column("mailbox.account_id", primary_key=True))
    sender: str = Field(sa_column=Column(BYTEWISE_TEXT, primary_key=True))
    envelope_count: int
    byte_count: int = Field(sa_type=BigInteger)


class StoredEnvelope(Table, table=True):
    """An envelope that its recipient has not acknowledged."""

    __tablename__ = "envelope"
    __table_args__ = (
        UniqueConstraint("server_msg_id"),
        UniqueConstraint("recipient_id", "id", "sender"),
        Index(None, "received_at"),
    )

    recipient_id: str = Field(sa_column=create_owner_column("mailbox.account_id", primary_key=True))
    # Counts up per mailbox, without gaps and in commit order.
    sequence: int = Field(primary_key=True, sa_type=BigInteger)
    # A hash of the envelope, so that it tells a sender nothing about the mailbox.
    server_msg_id: UUID
    id: str = Field(sa_column=Column(BYTEWISE_TEXT, nullable=False))
    sender: str = Field(sa_column=Column(BYTEWISE_TEXT, nullable=False))
    is_remote: bool
    kind: EnvelopeKind = Field(sa_column=create_enum_column(EnvelopeKind))
    ciphertext: bytes
    received_at: datetime = Field(sa_column=create_time_column())
