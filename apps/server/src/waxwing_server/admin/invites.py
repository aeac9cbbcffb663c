"""Member invites. Invites that grant a role belong to the command line and never show here."""

from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.accounts.models import Role
from waxwing_server.addresses import format_address
from waxwing_server.admin.paging import split_page
from waxwing_server.admin.schemas import AdminInvite, AdminInvitePage, InviteRequest, InviteState
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.invites.codes import GROUP_LENGTH, format_code, generate_code
from waxwing_server.invites.models import Invite
from waxwing_server.tables import get_current_time

_MEMBER_INVITES = select(Invite).where(Invite.role == Role.MEMBER)


def create_invite(session: AsyncSession, creator_id: str, request: InviteRequest) -> Invite:
    invite = Invite(
        code=generate_code(), kind=request.kind, max_uses=request.max_uses, created_by=creator_id
    )
    if request.expires_in_seconds is not None:
        invite.expires_at = invite.created_at + timedelta(seconds=request.expires_in_seconds)
    session.add(invite)
    return invite


async def list_invites(
    session: AsyncSession, viewer_id: str, host: str, cursor: str | None, page_size: int
) -> AdminInvitePage:
    statement = _MEMBER_INVITES.order_by(col(Invite.id).desc()).limit(page_size + 1)
    if cursor is not None:
        statement = statement.where(col(Invite.id) < int(cursor))
    rows = (await session.exec(statement)).all()
    invites, next_cursor = split_page(rows, page_size, lambda invite: invite.id)
    items = [describe_invite(invite, viewer_id, host) for invite in invites]
    return AdminInvitePage(items=items, next_cursor=next_cursor)


async def revoke_invite(session: AsyncSession, invite_id: int) -> Invite:
    invite = (await session.exec(_MEMBER_INVITES.where(Invite.id == invite_id))).first()
    if invite is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    invite.revoked = True
    return invite


def describe_invite(invite: Invite, viewer_id: str, host: str) -> AdminInvite:
    """Only the creator gets the code, so that former staff know no code that still works."""
    return AdminInvite.model_validate(
        invite.model_dump()
        | {
            "code": format_code(invite.code) if invite.created_by == viewer_id else None,
            "code_prefix": invite.code[:GROUP_LENGTH],
            "state": _get_state(invite),
            "created_by": format_address(invite.created_by, host) if invite.created_by else None,
        }
    )


def _get_state(invite: Invite) -> InviteState:
    if invite.revoked:
        return InviteState.REVOKED
    if invite.uses >= invite.max_uses:
        return InviteState.EXHAUSTED
    if invite.expires_at is not None and invite.expires_at <= get_current_time():
        return InviteState.EXPIRED
    return InviteState.ACTIVE
