"""The moderators and admins, and the rule that a server keeps an active admin."""

from collections.abc import Sequence
from typing import NewType

from sqlalchemy import text
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.accounts.models import Account, Role
from waxwing_server.errors import ApiError, ErrorCode

# Above the 31-bit keys of the scheduled jobs.
STAFF_LOCK_KEY = 1 << 32
ROLE_RANKS = {Role.MEMBER: 0, Role.MODERATOR: 1, Role.ADMIN: 2}

LockedAccount = NewType("LockedAccount", Account)
"""An account read under the staff lock and its row lock, which last until the transaction ends."""


async def list_active_staff(session: AsyncSession) -> Sequence[Account]:
    # A literal, unlike a parameter, lets a prepared statement use the partial index on `role`.
    statement = select(Account).where(text("role <> 'member'"), ~col(Account.suspended))
    return (await session.exec(statement)).all()


def is_sole_admin(account: Account, active_staff: Sequence[Account]) -> bool:
    return [other.id for other in active_staff if other.role is Role.ADMIN] == [account.id]


async def acquire_staff_lock(session: AsyncSession) -> None:
    """Serializes role changes, suspensions and deletions until `session` ends."""
    await session.exec(select(func.pg_advisory_xact_lock(STAFF_LOCK_KEY)))


async def lock_account(session: AsyncSession, account_id: str) -> LockedAccount | None:
    """Acquires the staff lock and the account's row lock, and returns its current state."""
    await acquire_staff_lock(session)
    return await _lock_row(session, account_id)


async def lock_caller(session: AsyncSession, caller: Account) -> LockedAccount:
    """Repeats the authorization of `caller` under the staff lock.

    Otherwise a request that was waiting for the lock could undo its caller's demotion or
    suspension.
    """
    account = await lock_account(session, caller.id)
    if account is None:
        raise ApiError(ErrorCode.ACCOUNT_UNKNOWN)
    if account.suspended:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED)
    if ROLE_RANKS[account.role] < ROLE_RANKS[caller.role]:
        raise ApiError(ErrorCode.ROLE_REQUIRED)
    return account


async def lock_target(
    session: AsyncSession, actor: LockedAccount, account_id: str
) -> LockedAccount | None:
    """Locks the account that `actor` acts on. Locking `actor` has acquired the staff lock."""
    return actor if account_id == actor.id else await _lock_row(session, account_id)


async def ensure_not_last_admin(session: AsyncSession, account: LockedAccount) -> None:
    if is_sole_admin(account, await list_active_staff(session)):
        raise ApiError(
            ErrorCode.LAST_ADMIN, "This is the last admin; appoint another account first."
        )


async def ensure_account_deletable(session: AsyncSession, account: LockedAccount) -> None:
    """The last admin may delete their account only if no other account remains."""
    if await session.scalar(select(Account.id).where(Account.id != account.id).limit(1)):
        await ensure_not_last_admin(session, account)


async def _lock_row(session: AsyncSession, account_id: str) -> LockedAccount | None:
    account = await session.get(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )
    return None if account is None else LockedAccount(account)
