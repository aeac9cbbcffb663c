"""Authorization as typed dependencies. A route takes exactly one, since each consumes the nonce."""

from typing import Annotated

from fastapi import Depends, Request

from waxwing_server.accounts.models import Account, Role
from waxwing_server.auth.signatures import (
    Caller,
    RequestContent,
    parse_credentials,
    verify_credentials,
)
from waxwing_server.context import ServerContext, get_context
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.rate_limits import RateLimit


async def verify_signer(request: Request) -> Caller:
    """Proves possession of the key only. The account and the nonce remain to be checked."""
    context = get_context(request)
    content = RequestContent(
        request.method,
        context.settings.host,
        request.scope["path"],
        request.scope["query_string"],
        await request.body(),
    )
    signer = verify_credentials(parse_credentials(request.headers), content)
    context.rate_limiter.enforce_limit(RateLimit.ACCOUNT_REQUESTS, signer.address)
    return signer


async def authenticate_account(
    context: ServerContext, signer: Caller, *, allow_suspended: bool = False
) -> Account:
    if not signer.is_local:
        raise ApiError(ErrorCode.ACCOUNT_UNKNOWN)
    return await context.nonces.load_account_and_record_nonce(
        signer.account_id, signer.nonce, allow_suspended=allow_suspended
    )


SignerDep = Annotated[Caller, Depends(verify_signer)]


async def _require_caller(request: Request, signer: SignerDep) -> Caller:
    context = get_context(request)
    if signer.is_local:
        await authenticate_account(context, signer)
    else:
        await context.sender_verifier.verify_sender(signer)
        await context.nonces.record_nonce(signer.nonce)
    return signer


async def _require_account(request: Request, signer: SignerDep) -> Account:
    return await authenticate_account(get_context(request), signer)


async def _require_any_account(request: Request, signer: SignerDep) -> Account:
    return await authenticate_account(get_context(request), signer, allow_suspended=True)


CallerDep = Annotated[Caller, Depends(_require_caller)]
"""An active local account, or a remote one that its home server has confirmed."""

AccountDep = Annotated[Account, Depends(_require_account)]
"""An active local account."""

AnyAccountDep = Annotated[Account, Depends(_require_any_account)]
"""A local account, even a suspended one."""


async def _require_moderator(account: AccountDep) -> Account:
    if account.role is Role.MEMBER:
        raise ApiError(ErrorCode.ROLE_REQUIRED)
    return account


async def _require_admin(account: AccountDep) -> Account:
    if account.role is not Role.ADMIN:
        raise ApiError(ErrorCode.ROLE_REQUIRED)
    return account


ModeratorDep = Annotated[Account, Depends(_require_moderator)]
"""An active local moderator or admin."""

AdminDep = Annotated[Account, Depends(_require_admin)]
"""An active local admin."""
