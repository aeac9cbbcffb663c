"""Replay protection. POST /messages records its nonces in `accept_submissions` instead."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any, NamedTuple

from sqlalchemy import Row, text
from sqlmodel import col, delete, func

from waxwing_server.accounts.models import Account, Role
from waxwing_server.auth.models import SeenNonce
from waxwing_server.batching import Batcher
from waxwing_server.database import Database
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.limits import NONCE_LIFETIME_SECONDS

# Covers the time that a request can wait between its timestamp check and its nonce check.
EXPIRY_MARGIN_SECONDS = 60

# A nonce is not stored if its account does not exist, so unknown keys cannot grow the table.
# Inserting in sorted order keeps concurrent batches from deadlocking.
_RECORD_NONCES = text("""
    WITH request AS (
        SELECT * FROM unnest(CAST(:nonces AS bytea[]), CAST(:account_ids AS text[]))
            WITH ORDINALITY AS request (nonce, account_id, number)
        LEFT JOIN account ON account.id = request.account_id
    ), recorded AS (
        INSERT INTO seen_nonce (nonce, seen_at)
        SELECT nonce, now() FROM request WHERE account_id IS NULL OR id IS NOT NULL ORDER BY nonce
        ON CONFLICT DO NOTHING RETURNING nonce
    )
    SELECT id, identity_key, role, suspended, registered_at,
        nonce IN (SELECT nonce FROM recorded)
            AND number = min(number) OVER (PARTITION BY nonce) AS is_fresh
    FROM request ORDER BY number
""")


class _NonceUse(NamedTuple):
    nonce: bytes
    account_id: str | None


class NonceStore:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._batcher = Batcher(self._record_nonces)

    async def record_nonce(self, nonce: bytes) -> None:
        """For a signer without a local account."""
        row = await self._batcher.submit_item(_NonceUse(nonce, None))
        if not row.is_fresh:
            raise ApiError(ErrorCode.NONCE_REUSED)

    async def load_account_and_record_nonce(
        self, account_id: str, nonce: bytes, *, allow_suspended: bool
    ) -> Account:
        """Does both in one round trip. The returned row is not attached to a session."""
        row = await self._batcher.submit_item(_NonceUse(nonce, account_id))
        if row.id is None:
            raise ApiError(ErrorCode.ACCOUNT_UNKNOWN)
        if row.suspended and not allow_suspended:
            raise ApiError(ErrorCode.ACCOUNT_SUSPENDED)
        if not row.is_fresh:
            raise ApiError(ErrorCode.NONCE_REUSED)
        return Account(
            id=row.id,
            identity_key=row.identity_key,
            role=Role(row.role),
            suspended=row.suspended,
            registered_at=row.registered_at,
        )

    async def delete_expired_nonces(self) -> None:
        lifetime = timedelta(seconds=NONCE_LIFETIME_SECONDS + EXPIRY_MARGIN_SECONDS)
        await self._database.execute_statement(
            delete(SeenNonce).where(col(SeenNonce.seen_at) < func.now() - lifetime)
        )

    async def _record_nonces(self, uses: list[_NonceUse]) -> Sequence[Row[Any]]:
        nonces, account_ids = zip(*uses, strict=True)
        return await self._database.execute_statement(
            _RECORD_NONCES, {"nonces": nonces, "account_ids": account_ids}
        )
