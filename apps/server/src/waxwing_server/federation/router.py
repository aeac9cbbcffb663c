"""The route through which other servers confirm that an account is registered here."""

from typing import Annotated

from fastapi import APIRouter, Path

from waxwing_server.accounts.service import load_active_account
from waxwing_server.addresses import format_address
from waxwing_server.context import ContextDep, SessionDep
from waxwing_server.errors import ApiError, ErrorCode, RefusedBy
from waxwing_server.federation.schemas import FederatedAccount
from waxwing_server.policy.service import is_host_allowed
from waxwing_server.schemas import AccountId, Host

router = APIRouter(tags=["federation"])


@router.get("/federation/accounts/{accountId}")
async def confirm_account(
    account_id: Annotated[AccountId, Path(alias="accountId")],
    audience: Host,
    context: ContextDep,
    session: SessionDep,
) -> FederatedAccount:
    """Confirms an active account to the server `audience`. Needs no signature."""
    if not is_host_allowed(await context.policy_cache.get_policy(), audience):
        raise ApiError(ErrorCode.FEDERATION_REFUSED, refused_by=RefusedBy.SENDER)
    account = await load_active_account(session, account_id)
    return FederatedAccount(address=format_address(account.id, context.settings.host))
