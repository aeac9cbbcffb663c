"""Routes for uploading prekeys and fetching key bundles."""

from http import HTTPStatus

from fastapi import APIRouter, Response

from waxwing_server.accounts.service import load_active_account
from waxwing_server.addresses import get_local_account_id
from waxwing_server.auth.dependencies import AccountDep, CallerDep
from waxwing_server.context import ContextDep, SessionDep
from waxwing_server.prekeys.schemas import KeyBundle, UploadPrekeysRequest
from waxwing_server.prekeys.service import claim_key_bundle, update_prekeys
from waxwing_server.schemas import Address

router = APIRouter(tags=["prekeys"])


@router.post("/prekeys", status_code=HTTPStatus.NO_CONTENT)
async def upload_prekeys(
    body: UploadPrekeysRequest, account: AccountDep, session: SessionDep
) -> None:
    """Adds one-time prekeys, replaces the signed prekey, or both."""
    await update_prekeys(session, account, body)
    await session.commit()


@router.get("/keys/{address}")
async def get_key_bundle(
    address: Address,
    _caller: CallerDep,
    context: ContextDep,
    session: SessionDep,
    response: Response,
) -> KeyBundle:
    """Returns a local account's keys. Each one-time prekey is handed out once, oldest first."""
    owner = await load_active_account(session, get_local_account_id(address, context.settings.host))
    bundle = await claim_key_bundle(session, owner, context.settings.one_time_prekeys_per_hour)
    await session.commit()
    response.headers["Cache-Control"] = "no-store"
    return bundle
