"""Registration, lookup and deletion of accounts."""

from nacl.bindings import crypto_core_ed25519_is_valid_point
from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.accounts.models import Account
from waxwing_server.accounts.schemas import AccountInfo, RegisterRequest
from waxwing_server.accounts.staff import LockedAccount, ensure_account_deletable
from waxwing_server.addresses import ACCOUNT_ID_LENGTH, format_address
from waxwing_server.auth.signatures import Caller
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.events import EventType, publish_event
from waxwing_server.invites.service import admit_registration, revoke_invites_created_by
from waxwing_server.messages.models import Mailbox
from waxwing_server.prekeys.models import PrekeyState
from waxwing_server.prekeys.service import (
    count_one_time_prekeys,
    store_initial_prekeys,
    verify_signed_prekey,
)
from waxwing_server.reports.service import count_open_reports, ensure_key_not_suspended


def validate_registration(signer: Caller, registration: RegisterRequest) -> None:
    if (registration.address, registration.identity_key) != (signer.address, signer.identity_key):
        raise ApiError(ErrorCode.INVALID_REQUEST, "address and identityKey must be the signer's.")
    if not signer.is_local:
        raise ApiError(ErrorCode.INVALID_REQUEST, "address must have this server's host.")
    if not crypto_core_ed25519_is_valid_point(signer.identity_key):
        raise ApiError(ErrorCode.INVALID_REQUEST, "identityKey is not in the prime-order subgroup.")
    verify_signed_prekey(signer.identity_key, registration.signed_prekey)


async def register_account(
    session: AsyncSession, signer: Caller, registration: RegisterRequest, max_open_accounts: int
) -> Account:
    """Creates the signer's account, or returns it unchanged if it exists."""
    # The insert comes first: a concurrent retry waits for it here, and consumes no second invite.
    values = Account(id=signer.account_id, identity_key=signer.identity_key).model_dump()
    result = await session.exec(insert(Account).values(values).on_conflict_do_nothing())
    account = await session.get_one(Account, signer.account_id)
    if result.rowcount:
        await ensure_key_not_suspended(session, account.id)
        account.role = await admit_registration(
            session, registration.invite_code, max_open_accounts
        )
        session.add(Mailbox(account_id=account.id))
        await store_initial_prekeys(
            session, account.id, registration.signed_prekey, registration.one_time_prekeys
        )
    return account


async def describe_account(session: AsyncSession, account: Account, host: str) -> AccountInfo:
    prekey_state = await session.get(PrekeyState, account.id)
    if prekey_state is None:
        raise ApiError(ErrorCode.ACCOUNT_UNKNOWN)
    return AccountInfo(
        address=format_address(account.id, host),
        role=account.role,
        suspended=account.suspended,
        signed_prekey_id=prekey_state.signed_prekey_id,
        one_time_prekey_count=await count_one_time_prekeys(session, account.id),
        highest_one_time_prekey_id=prekey_state.highest_one_time_prekey_id,
        open_report_count=await count_open_reports(session, account),
    )


async def remove_account(session: AsyncSession, account: LockedAccount) -> None:
    """Foreign keys cascade to its prekeys, mailbox and push subscription. Reports remain."""
    account_id = account.id
    await ensure_account_deletable(session, account)
    await revoke_invites_created_by(session, account_id)
    # Writers of these two rows go on to lock the account, so the opposite order could deadlock.
    await session.exec(delete(Mailbox).where(col(Mailbox.account_id) == account_id))
    await session.exec(delete(PrekeyState).where(col(PrekeyState.account_id) == account_id))
    await session.exec(delete(Account).where(col(Account.id) == account_id))
    await publish_event(session, EventType.ACCOUNT_DISABLED, account_id)


async def load_active_account(session: AsyncSession, account_id: str | None) -> Account:
    """Raises `not_found` for an unknown and a suspended account alike."""
    account = None if account_id is None else await session.get(Account, account_id)
    if account is None or account.suspended:
        raise ApiError(ErrorCode.NOT_FOUND)
    return account


def build_id_prefix_filter(prefix: str) -> ColumnElement[bool]:
    """Unlike LIKE with a parameter, a range uses the primary key in a prepared statement."""
    return (col(Account.id) >= prefix) & (col(Account.id) <= prefix.ljust(ACCOUNT_ID_LENGTH, "z"))


async def find_account_by_alias(session: AsyncSession, alias: str) -> Account:
    has_alias = build_id_prefix_filter(alias)
    statement = select(Account).where(has_alias, ~col(Account.suspended)).limit(2)
    accounts = (await session.exec(statement)).all()
    if not accounts:
        raise ApiError(ErrorCode.NOT_FOUND)
    if len(accounts) > 1:
        raise ApiError(ErrorCode.ALIAS_AMBIGUOUS)
    return accounts[0]
