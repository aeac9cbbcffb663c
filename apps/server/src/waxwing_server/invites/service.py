"""Decides whether a new account is admitted, and revokes the invites of former staff."""

from sqlalchemy import text
from sqlmodel import col, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.accounts.models import Role
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.invites.codes import normalize_code
from waxwing_server.invites.models import Invite
from waxwing_server.policy.models import RegistrationPolicy
from waxwing_server.policy.service import load_policy

# Autovacuum's estimate, which lags by about a tenth. An exact count would scan the table.
_ESTIMATE_ACCOUNT_COUNT = text("SELECT reltuples FROM pg_class WHERE oid = 'account'::regclass")


def is_blocked_by_policy(policy: RegistrationPolicy, role: Role) -> bool:
    """Returns whether even a valid invite for `role` is refused."""
    return policy is RegistrationPolicy.CLOSED and role is not Role.ADMIN


async def admit_registration(
    session: AsyncSession, typed_code: str | None, max_open_accounts: int
) -> Role:
    """Applies the registration policy, consumes the invite if there is one, and returns the role.

    A code is checked on an open server too: a mistyped admin invite must not yield a member.
    From about `max_open_accounts` accounts, an open server needs an invite as well.
    """
    policy = (await load_policy(session)).registration_policy
    code = normalize_code(typed_code or "")
    invite = (await session.exec(select(Invite).where(Invite.code == code))).first()
    if is_blocked_by_policy(policy, Role.MEMBER if invite is None else invite.role):
        raise ApiError(ErrorCode.REGISTRATION_CLOSED)
    if invite is not None:
        await _consume_invite(session, invite)
        return invite.role
    if code:
        raise ApiError(ErrorCode.INVITE_INVALID)
    if (
        policy is RegistrationPolicy.INVITE_ONLY
        or await session.scalar(_ESTIMATE_ACCOUNT_COUNT) >= max_open_accounts
    ):
        raise ApiError(ErrorCode.INVITE_REQUIRED)
    return Role.MEMBER


async def revoke_invites_created_by(session: AsyncSession, account_id: str) -> None:
    """An account that may no longer create invites must not admit others with its old ones."""
    await session.exec(
        update(Invite)
        .where(col(Invite.created_by) == account_id, col(Invite.uses) < Invite.max_uses)
        .values(revoked=True)
    )


async def _consume_invite(session: AsyncSession, invite: Invite) -> None:
    """One conditional update, so that concurrent registrations cannot exceed `max_uses`."""
    result = await session.exec(
        update(Invite)
        .where(
            col(Invite.id) == invite.id,
            ~col(Invite.revoked),
            col(Invite.uses) < Invite.max_uses,
            or_(col(Invite.expires_at).is_(None), col(Invite.expires_at) > func.now()),
        )
        .values(uses=Invite.uses + 1)
        .execution_options(synchronize_session=False)
    )
    if result.rowcount:
        return
    await session.refresh(invite)
    if invite.revoked:
        raise ApiError(ErrorCode.INVITE_INVALID)
    if invite.uses >= invite.max_uses:
        raise ApiError(ErrorCode.INVITE_EXHAUSTED)
    raise ApiError(ErrorCode.INVITE_EXPIRED)
