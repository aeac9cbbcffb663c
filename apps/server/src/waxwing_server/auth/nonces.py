"""Replay protection. POST /messages records its nonces in `accept_submissions` instead."""

from datetime import timedelta

from sqlalchemy import text
from sqlmodel import col, delete, func

from waxwing_server.accounts.models import Account, Role
from waxwing_server.auth.models import SeenNonce
from waxwing_server.database import Database
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.limits import NONCE_LIFETIME_SECONDS

# Covers the time that a request can wait between its timestamp check and its nonce check.
EXPIRY_MARGIN_SECONDS = 60

_RECORD_NONCE = text("""
    INSERT INTO seen_nonce (nonce, seen_at) VALUES (:nonce, now())
    ON CONFLICT DO NOTHING RETURNING true
""")

# The nonce is stored only if the account exists, so that unknown keys cannot grow the table.
_LOAD_ACCOUNT_AND_RECORD_NONCE = text("""
    WITH recorded AS (
        INSERT INTO seen_nonce (nonce, seen_at)
        SELECT :nonce, now() FROM account WHERE id = :account_id
        ON CONFLICT DO NOTHING RETURNING true
    )
    SELECT identity_key, role, suspended, registered_at, EXISTS (SELECT FROM recorded) AS is_fresh
    FROM account WHERE id = :account_id
""")


async def record_nonce(database: Database, nonce: bytes) -> None:
    if not await database.execute_statement(_RECORD_NONCE, {"nonce": nonce}):
        raise ApiError(ErrorCode.NONCE_REUSED)


async def load_account_and_record_nonce(
    database: Database, account_id: str, nonce: bytes, *, allow_suspended: bool
) -> Account:
    """Does both in one round trip. The returned row is not attached to a session."""
    rows = await database.execute_statement(
        _LOAD_ACCOUNT_AND_RECORD_NONCE, {"account_id": account_id, "nonce": nonce}
    )
    if not rows:
        raise ApiError(ErrorCode.ACCOUNT_UNKNOWN)
    row = rows[0]
    if row.suspended and not allow_suspended:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED)
    if not row.is_fresh:
        raise ApiError(ErrorCode.NONCE_REUSED)
    return Account(
        id=account_id,
        identity_key=row.identity_key,
        role=Role(row.role),
        suspended=row.suspended,
        registered_at=row.registered_at,
    )


async def delete_expired_nonces(database: Database) -> None:
    lifetime = timedelta(seconds=NONCE_LIFETIME_SECONDS + EXPIRY_MARGIN_SECONDS)
    await database.execute_statement(
        delete(SeenNonce).where(col(SeenNonce.seen_at) < func.now() - lifetime)
    )
