"""Listing and finding accounts, and changing their role or suspension."""

import re
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, literal, tuple_
from sqlmodel import col, false, select
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.accounts.models import Account, Role
from waxwing_server.accounts.service import build_id_prefix_filter
from waxwing_server.accounts.staff import LockedAccount, ensure_not_last_admin, lock_target
from waxwing_server.addresses import ACCOUNT_ID_PATTERN, ALIAS_LENGTH, format_address
from waxwing_server.admin.paging import split_page
from waxwing_server.admin.schemas import AdminUser, AdminUserPage
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.events import EventType, publish_event
from waxwing_server.hosts import InvalidHostError, normalize_host
from waxwing_server.invites.service import revoke_invites_created_by

# The registration time in microseconds since the epoch, and the account id.
CURSOR_PATTERN = f"^[0-9]{{1,17}}-{ACCOUNT_ID_PATTERN}$"

_EPOCH = datetime.fromtimestamp(0, UTC)
_MICROSECOND = timedelta(microseconds=1)
_EMBEDDED_ADDRESS = re.compile(r"\b(?P<id_prefix>[a-z0-9]+)@(?P<host>[\w.:-]*\w)?")


async def list_users(
    session: AsyncSession, host: str, query: str, cursor: str | None, page_size: int
) -> AdminUserPage:
    """Returns the newest accounts first."""
    sort_key = (col(Account.registered_at), col(Account.id))
    statement = select(Account).order_by(*(column.desc() for column in sort_key))
    if query.strip():
        statement = statement.where(_build_search_filter(query, host))
    if cursor is not None:
        statement = statement.where(
            tuple_(*sort_key) < tuple_(*map(literal, _parse_cursor(cursor)))
        )
    rows = (await session.exec(statement.limit(page_size + 1))).all()
    accounts, next_cursor = split_page(rows, page_size, _format_cursor)
    return AdminUserPage(
        items=[describe_user(account, host) for account in accounts], next_cursor=next_cursor
    )


async def lock_user(session: AsyncSession, actor: LockedAccount, account_id: str) -> LockedAccount:
    """Raises `not_found` if no account has `account_id`."""
    account = await lock_target(session, actor, account_id)
    if account is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return account


async def change_role(session: AsyncSession, account: LockedAccount, role: Role) -> None:
    if role is not Role.ADMIN:
        await ensure_not_last_admin(session, account)
    if role is Role.MEMBER:
        await revoke_invites_created_by(session, account.id)
    account.role = role
    await publish_event(session, EventType.ACCOUNT_CHANGED, account.id)


async def change_suspension(
    session: AsyncSession, actor: LockedAccount, account: LockedAccount, *, suspended: bool
) -> None:
    """Suspension closes the account's socket in whichever worker holds it."""
    if account.role is not Role.MEMBER and actor.role is not Role.ADMIN:
        raise ApiError(ErrorCode.ROLE_REQUIRED, "Only an admin may suspend or restore this role.")
    if suspended:
        await ensure_not_last_admin(session, account)
        await revoke_invites_created_by(session, account.id)
        await publish_event(session, EventType.ACCOUNT_DISABLED, account.id)
    account.suspended = suspended


def describe_user(account: Account, host: str) -> AdminUser:
    return AdminUser(
        account_id=account.id,
        address=format_address(account.id, host),
        alias=account.id[:ALIAS_LENGTH],
        role=account.role,
        suspended=account.suspended,
        registered_at=account.registered_at,
    )


def _build_search_filter(query: str, local_host: str) -> ColumnElement[bool]:
    """Matches the start of an account id, or an address anywhere in `query`, such as in a link."""
    query = query.lower()
    address = _EMBEDDED_ADDRESS.search(query)
    id_prefix = address["id_prefix"] if address else re.sub(r"[\W_]", "", query)
    if not id_prefix or (address and not _is_local_host(address["host"] or local_host, local_host)):
        return false()
    return build_id_prefix_filter(id_prefix)


def _is_local_host(typed_host: str, local_host: str) -> bool:
    try:
        return normalize_host(typed_host) == local_host
    except InvalidHostError:
        return False


def _format_cursor(account: Account) -> str:
    return f"{(account.registered_at - _EPOCH) // _MICROSECOND}-{account.id}"


def _parse_cursor(cursor: str) -> tuple[datetime, str]:
    microseconds, _, account_id = cursor.partition("-")
    return _EPOCH + int(microseconds) * _MICROSECOND, account_id
