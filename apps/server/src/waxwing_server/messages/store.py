"""Mailbox storage. This is the hot path: each operation is one statement, without the ORM."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import uuid4

from pydantic import ConfigDict, TypeAdapter
from sqlalchemy import Row, text
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.auth.signatures import Caller
from waxwing_server.batching import Batcher
from waxwing_server.database import Database
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.messages.models import Mailbox
from waxwing_server.messages.schemas import OutgoingEnvelope
from waxwing_server.settings import Settings

MAILBOX_FULL_RETRY_AFTER_SECONDS = 120
EXPIRY_BATCH_SIZE = 1000

_UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")

_ACCEPT_SUBMISSIONS = text("""
    SELECT error_code, CAST(server_msg_ids AS text[]), first_sequence, now() AS received_at
    FROM accept_submissions(
        :nonces, :senders, :local_sender_ids, :recipient_ids, :envelope_counts,
        :envelope_ids, :kinds, :ciphertexts, :worker_id,
        :max_envelopes, :max_bytes, :max_envelopes_per_sender, :max_bytes_per_sender
    )
""")

_READ_ENVELOPES = text("""
    SELECT query_number, (entry).sequence, CAST((entry).server_msg_id AS text), (entry).id,
        (entry).sender, (entry).kind, (entry).ciphertext, (entry).received_at
    FROM read_envelopes(:account_ids, :after_sequences, :limits)
""")

# Each call locks its mailbox, so the calls run in the order in which sends lock mailboxes.
_DELETE_ENVELOPES = text("""
    SELECT delete_envelopes(account_id, CAST(string_to_array(server_msg_ids, ' ') AS uuid[]))
    FROM unnest(CAST(:account_ids AS text[]), CAST(:server_msg_ids AS text[]))
        AS deletion (account_id, server_msg_ids)
    ORDER BY account_id COLLATE "C"
""")

_LIST_EXPIRED_ENVELOPES = text("""
    SELECT recipient_id, array_agg(CAST(server_msg_id AS text)) AS server_msg_ids
    FROM (
        SELECT recipient_id, server_msg_id FROM envelope
        WHERE received_at < now() - CAST(:retention AS interval)
        ORDER BY received_at LIMIT :row_limit
    ) AS expired
    GROUP BY recipient_id
""")


class MailboxEntry(NamedTuple):
    """A stored envelope with its position in the mailbox."""

    sequence: int
    server_msg_id: str
    id: str
    sender: str
    kind: str
    ciphertext: bytes
    received_at: datetime


_ENTRY_ADAPTER = TypeAdapter(MailboxEntry, config=ConfigDict(val_json_bytes="hex"))


def parse_notified_entries(event_detail: str) -> list[MailboxEntry]:
    """Returns the entry, if any, that `store_envelopes` put into a MAILBOX_CHANGED event."""
    return [_ENTRY_ADAPTER.validate_json(event_detail)] if event_detail else []


@dataclass(frozen=True, slots=True)
class Submission:
    """One POST /messages whose signature is valid."""

    sender: Caller
    recipient_id: str
    envelopes: list[OutgoingEnvelope]


@dataclass(frozen=True, slots=True)
class Acceptance:
    """`entries` is empty if any of the submitted envelopes was already stored."""

    server_msg_ids: list[str]
    entries: list[MailboxEntry]


class _PageQuery(NamedTuple):
    account_id: str
    after_sequence: int
    limit: int


class _Deletion(NamedTuple):
    account_id: str
    server_msg_ids: list[str]


class MailboxStore:
    def __init__(self, database: Database, settings: Settings) -> None:
        self._database = database
        self._settings = settings
        self._worker_id = uuid4()
        self._submission_batcher = Batcher(self._accept_submissions)
        self._page_batcher = Batcher(self._read_pages)
        self._deletion_batcher = Batcher(self._run_deletions)

    async def accept_submission(self, submission: Submission) -> Acceptance:
        """Checks the accounts, the nonce and the quotas, and commits all envelopes or none."""
        row = await self._submission_batcher.submit_item(submission)
        error_code, server_msg_ids, first_sequence, received_at = row
        if error_code == ErrorCode.MAILBOX_FULL:
            raise ApiError(ErrorCode.MAILBOX_FULL, retry_after=MAILBOX_FULL_RETRY_AFTER_SECONDS)
        if error_code is not None:
            raise ApiError(ErrorCode(error_code))
        if first_sequence is None:
            return Acceptance(server_msg_ids, [])
        entries = [
            MailboxEntry(
                first_sequence + index,
                server_msg_ids[index],
                envelope.id,
                submission.sender.address,
                envelope.kind,
                envelope.ciphertext,
                received_at,
            )
            for index, envelope in enumerate(submission.envelopes)
        ]
        return Acceptance(server_msg_ids, entries)

    async def read_entries(
        self, account_id: str, *, after_sequence: int, limit: int
    ) -> list[MailboxEntry]:
        """Returns the oldest `limit` entries behind `after_sequence`."""
        return await self._page_batcher.submit_item(_PageQuery(account_id, after_sequence, limit))

    async def delete_envelopes(self, account_id: str, server_msg_ids: list[str]) -> None:
        """Ignores ids that are not in the mailbox of `account_id`."""
        uuids = list(filter(_UUID_PATTERN.fullmatch, server_msg_ids))
        await self._deletion_batcher.submit_item(_Deletion(account_id, uuids))

    async def delete_expired_envelopes(self) -> None:
        parameters = {
            "retention": timedelta(days=self._settings.envelope_retention_days),
            "row_limit": EXPIRY_BATCH_SIZE,
        }
        while rows := await self._database.execute_statement(_LIST_EXPIRED_ENVELOPES, parameters):
            for row in rows:
                await self.delete_envelopes(row.recipient_id, row.server_msg_ids)

    async def attach_socket(self, session: AsyncSession, account_id: str) -> int:
        """Records that this worker holds the account's socket, and returns the last sequence.

        The row lock orders this against sends: each is either in the mailbox by the time the
        socket is ready, or sees this worker's id and notifies it.
        """
        result = await session.exec(
            update(Mailbox)
            .where(col(Mailbox.account_id) == account_id)
            .values(socket_worker_id=self._worker_id)
            .returning(col(Mailbox.last_sequence))
        )
        last_sequence: int | None = result.scalar()
        if last_sequence is None:
            raise ApiError(ErrorCode.ACCOUNT_UNKNOWN)
        return last_sequence

    async def _accept_submissions(self, submissions: list[Submission]) -> Sequence[Row[Any]]:
        senders = [submission.sender for submission in submissions]
        envelopes = [envelope for submission in submissions for envelope in submission.envelopes]
        parameters = {
            "nonces": [sender.nonce for sender in senders],
            "senders": [sender.address for sender in senders],
            "local_sender_ids": [
                sender.account_id if sender.is_local else None for sender in senders
            ],
            "recipient_ids": [submission.recipient_id for submission in submissions],
            "envelope_counts": [len(submission.envelopes) for submission in submissions],
            "envelope_ids": [envelope.id for envelope in envelopes],
            "kinds": [envelope.kind for envelope in envelopes],
            "ciphertexts": [envelope.ciphertext for envelope in envelopes],
            "worker_id": self._worker_id,
            "max_envelopes": self._settings.mailbox_max_envelopes,
            "max_bytes": self._settings.mailbox_max_bytes,
            "max_envelopes_per_sender": self._settings.mailbox_max_envelopes_per_sender,
            "max_bytes_per_sender": self._settings.mailbox_max_bytes_per_sender,
        }
        return await self._database.execute_statement(_ACCEPT_SUBMISSIONS, parameters)

    async def _read_pages(self, queries: list[_PageQuery]) -> list[list[MailboxEntry]]:
        parameters = {
            "account_ids": [query.account_id for query in queries],
            "after_sequences": [query.after_sequence for query in queries],
            "limits": [query.limit for query in queries],
        }
        pages: list[list[MailboxEntry]] = [[] for _ in queries]
        for number, *columns in await self._database.execute_statement(_READ_ENVELOPES, parameters):
            pages[number - 1].append(MailboxEntry(*columns))
        return pages

    async def _run_deletions(self, deletions: list[_Deletion]) -> list[None]:
        parameters = {
            "account_ids": [deletion.account_id for deletion in deletions],
            "server_msg_ids": [" ".join(deletion.server_msg_ids) for deletion in deletions],
        }
        await self._database.execute_statement(_DELETE_ENVELOPES, parameters)
        return [None] * len(deletions)
