"""Routes for moderators and admins. Lists are newest first."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Query

from waxwing_server.accounts.staff import lock_caller
from waxwing_server.admin import federation, invites, reports, schemas, users
from waxwing_server.admin.paging import DEFAULT_PAGE_SIZE, IdCursor, PageSize
from waxwing_server.auth.dependencies import AdminDep, ModeratorDep
from waxwing_server.context import ContextDep, SessionDep
from waxwing_server.events import EventType, publish_event
from waxwing_server.policy.service import load_policy
from waxwing_server.rate_limits import RateLimit
from waxwing_server.schemas import AccountId

# JSON numbers are exact up to here.
MAX_ROW_ID = 2**53

AccountIdPath = Annotated[AccountId, Path(alias="accountId")]
InviteIdPath = Annotated[int, Path(alias="inviteId", ge=1, le=MAX_ROW_ID)]
ReportIdPath = Annotated[int, Path(alias="reportId", ge=1, le=MAX_ROW_ID)]

router = APIRouter(prefix="/admin", tags=["admin"])


@router.get("/policy")
async def get_policy(_moderator: ModeratorDep, session: SessionDep) -> schemas.AdminPolicy:
    """Returns who may register."""
    return schemas.AdminPolicy(registration_policy=(await load_policy(session)).registration_policy)


@router.put("/policy")
async def set_policy(
    body: schemas.AdminPolicy, _admin: AdminDep, session: SessionDep
) -> schemas.AdminPolicy:
    """Changes who may register. Admins only."""
    policy = await load_policy(session)
    policy.registration_policy = body.registration_policy
    await publish_event(session, EventType.POLICY_CHANGED)
    await session.commit()
    return body


@router.get("/federation")
async def get_federation_rules(
    _moderator: ModeratorDep, session: SessionDep
) -> schemas.FederationRules:
    """Returns the federation mode and the domain list, which is kept in open mode too."""
    policy = await load_policy(session)
    return schemas.FederationRules(mode=policy.federation_mode, domains=policy.federation_domains)


@router.put("/federation")
async def set_federation_rules(
    body: schemas.FederationRules, _admin: AdminDep, context: ContextDep, session: SessionDep
) -> schemas.FederationRules:
    """Replaces the rules in every worker. Admins only. A 422 names the entry in `invalidEntry`."""
    domains = federation.parse_domains(body.domains)
    policy = await load_policy(session)
    policy.federation_mode = body.mode
    policy.federation_domains = domains
    await publish_event(session, EventType.POLICY_CHANGED)
    await session.commit()
    # The event can reach this worker after the caller's next request.
    context.policy_cache.invalidate_policy()
    return schemas.FederationRules(mode=body.mode, domains=domains)


@router.post("/federation/test")
async def test_federation(
    body: schemas.FederationTestRequest, moderator: ModeratorDep, context: ContextDep
) -> schemas.FederationTestOutcome:
    """Says whether federation with a host works, and if not, why."""
    context.rate_limiter.enforce_limit(RateLimit.CONNECTION_TESTS, moderator.id)
    host = federation.parse_host(body.host)
    result = await federation.probe_server(context, host)
    return schemas.FederationTestOutcome(host=host, result=result)


@router.get("/invites")
async def list_invites(
    moderator: ModeratorDep,
    context: ContextDep,
    session: SessionDep,
    cursor: IdCursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> schemas.AdminInvitePage:
    """Lists member invites, with the codes of only those that the caller created."""
    return await invites.list_invites(session, moderator.id, context.settings.host, cursor, limit)


@router.post("/invites")
async def create_invite(
    body: schemas.InviteRequest, moderator: ModeratorDep, context: ContextDep, session: SessionDep
) -> schemas.AdminInvite:
    """Creates a member invite."""
    await lock_caller(session, moderator)
    invite = invites.create_invite(session, moderator.id, body)
    await session.commit()
    return invites.describe_invite(invite, moderator.id, context.settings.host)


@router.post("/invites/{inviteId}/revoke")
async def revoke_invite(
    invite_id: InviteIdPath, moderator: ModeratorDep, context: ContextDep, session: SessionDep
) -> schemas.AdminInvite:
    """Ends an invite. Accounts that registered with it remain."""
    invite = await invites.revoke_invite(session, invite_id)
    await session.commit()
    return invites.describe_invite(invite, moderator.id, context.settings.host)


@router.get("/users")
async def list_users(
    _moderator: ModeratorDep,
    context: ContextDep,
    session: SessionDep,
    query: schemas.PastedText = "",
    cursor: Annotated[str | None, Query(pattern=users.CURSOR_PATTERN)] = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> schemas.AdminUserPage:
    """Lists accounts. `query` is the start of an account id, or text that holds an address."""
    return await users.list_users(session, context.settings.host, query, cursor, limit)


@router.put("/users/{accountId}/role")
async def set_user_role(
    account_id: AccountIdPath,
    body: schemas.RoleRequest,
    admin: AdminDep,
    context: ContextDep,
    session: SessionDep,
) -> schemas.AdminUser:
    """Changes an account's role. Admins only. 409 for the last active admin."""
    actor = await lock_caller(session, admin)
    account = await users.lock_user(session, actor, account_id)
    await users.change_role(session, account, body.role)
    await session.commit()
    return users.describe_user(account, context.settings.host)


@router.put("/users/{accountId}/suspension")
async def set_user_suspension(
    account_id: AccountIdPath,
    body: schemas.SuspensionRequest,
    moderator: ModeratorDep,
    context: ContextDep,
    session: SessionDep,
) -> schemas.AdminUser:
    """Suspends or restores an account; a moderator only members. 409 for the last active admin."""
    actor = await lock_caller(session, moderator)
    account = await users.lock_user(session, actor, account_id)
    await users.change_suspension(session, actor, account, suspended=body.suspended)
    await session.commit()
    return users.describe_user(account, context.settings.host)


@router.get("/reports")
async def list_reports(
    moderator: ModeratorDep,
    context: ContextDep,
    session: SessionDep,
    status: schemas.ReportFilter = schemas.ReportFilter.OPEN,
    cursor: IdCursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> schemas.AdminReportPage:
    """Lists reports, without those about the caller unless the caller is the sole admin."""
    return await reports.list_reports(
        session, moderator, context.settings.host, status, cursor, limit
    )


@router.post("/reports/{reportId}/dismiss", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_report(
    report_id: ReportIdPath, moderator: ModeratorDep, session: SessionDep
) -> None:
    """Closes one report without action."""
    await reports.dismiss_report(session, moderator, report_id)
    await session.commit()


@router.post("/reports/{reportId}/suspend", status_code=HTTPStatus.NO_CONTENT)
async def suspend_reported_user(
    report_id: ReportIdPath, moderator: ModeratorDep, session: SessionDep
) -> None:
    """Suspends the reported account, even a deleted one, and closes its open reports."""
    actor = await lock_caller(session, moderator)
    await reports.suspend_reported_user(session, actor, report_id)
    await session.commit()
