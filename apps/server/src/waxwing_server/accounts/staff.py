"""The moderators and admins, and the rule that a server keeps an active admin."""

from collections.abc import Sequence

from sqlalchemy import text
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.accounts.models import Account, Role
from waxwing_server.errors import ApiError, ErrorCode

# Above the 31-bit keys of the scheduled jobs.
STAFF_LOCK_KEY = 1 << 32


async def list_active_staff(session: AsyncSession) -> Sequence[Account]:
    # A literal, unlike a parameter, lets a prepared statement use the partial index on `role`.
    statement = select(Account).where(text("role <> 'member'"), ~col(Account.suspended))
    return (await session.exec(statement)).all()


def is_sole_admin(account: Account, active_staff: Sequence[Account]) -> bool:
    return [other.id for other in active_staff if other.role is Role.ADMIN] == [account.id]


async def lock_account(session: AsyncSession, account_id: str) -> Account:
    """Loads an account whose role, suspension or existence is about to change, or must not.

    All such changes share one lock until `session` ends, so that two admins cannot each remove
    the other.
    """
    await session.exec(select(func.pg_advisory_xact_lock(STAFF_LOCK_KEY)))
    # Rows that the session read before the lock may be out of date.
    session.expire_all()
    account = await session.get(Account, account_id, with_for_update={"key_share": True})
    if account is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return account


async def ensure_not_last_admin(session: AsyncSession, locked_account: Account) -> None:
    if is_sole_admin(locked_account, await list_active_staff(session)):
        raise ApiError(
            ErrorCode.LAST_ADMIN, "This is the last admin; appoint another account first."
        )


async def ensure_account_deletable(session: AsyncSession, account_id: str) -> None:
    """The last admin may delete their account only if no other account remains."""
    account = await lock_account(session, account_id)
    if await session.scalar(select(Account.id).where(Account.id != account_id).limit(1)):
        await ensure_not_last_admin(session, account)
