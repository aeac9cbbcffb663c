"""Routes for registering, reading, deleting and finding accounts."""

from http import HTTPStatus

from fastapi import APIRouter, Request

from waxwing_server.accounts import service
from waxwing_server.accounts.schemas import AccountInfo, Alias, RegisterRequest, ResolvedAlias
from waxwing_server.accounts.staff import lock_caller
from waxwing_server.addresses import format_address
from waxwing_server.auth.dependencies import AccountDep, AnyAccountDep, CallerDep, SignerDep
from waxwing_server.context import ContextDep, SessionDep
from waxwing_server.rate_limits import RateLimit, get_ip_key

router = APIRouter(tags=["accounts"])


@router.post("/register", response_model_exclude_none=True)
async def register_account(
    body: RegisterRequest,
    signer: SignerDep,
    request: Request,
    context: ContextDep,
    session: SessionDep,
) -> AccountInfo:
    """Registers the signing key. Repeating it succeeds and changes nothing."""
    context.rate_limiter.enforce_limit(RateLimit.REGISTRATIONS, get_ip_key(request.scope))
    service.validate_registration(signer, body)
    await context.nonces.record_nonce(signer.nonce)
    account = await service.register_account(
        session, signer, body, context.settings.max_open_accounts
    )
    account_info = await service.describe_account(session, account, context.settings.host)
    await session.commit()
    return account_info


@router.get("/account", response_model_exclude_none=True)
async def get_account(
    account: AnyAccountDep, context: ContextDep, session: SessionDep
) -> AccountInfo:
    """Returns the caller's role and prekey state. A suspended account may call it too."""
    return await service.describe_account(session, account, context.settings.host)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(account: AccountDep, session: SessionDep) -> None:
    """Deletes the caller's account with its prekeys, mailbox and push subscription."""
    await service.remove_account(session, await lock_caller(session, account))
    await session.commit()


@router.get("/resolve/{alias}")
async def resolve_alias(
    alias: Alias, caller: CallerDep, request: Request, context: ContextDep, session: SessionDep
) -> ResolvedAlias:
    """Finds the one active account whose id starts with `alias`."""
    context.rate_limiter.enforce_limit(
        RateLimit.ALIAS_LOOKUPS, caller.address, get_ip_key(request.scope)
    )
    account = await service.find_account_by_alias(session, alias.lower())
    return ResolvedAlias(
        address=format_address(account.id, context.settings.host),
        identity_key=account.identity_key,
    )
