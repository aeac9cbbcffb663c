"""Stores an account's prekeys and hands out its key bundles."""

from datetime import timedelta

from sqlmodel import col, delete, func, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.accounts.models import Account
from waxwing_server.auth.signatures import is_signature_valid
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.events import EventType, publish_event
from waxwing_server.limits import LOW_ONE_TIME_PREKEY_COUNT, MAX_ONE_TIME_PREKEY_COUNT
from waxwing_server.prekeys.models import PrekeyState, StoredOneTimePrekey
from waxwing_server.prekeys.schemas import (
    KeyBundle,
    OneTimePrekey,
    SignedPrekey,
    UploadPrekeysRequest,
)
from waxwing_server.tables import get_current_time

SIGNED_PREKEY_CONTEXT = b"waxwing-signed-prekey-v1"
CLAIM_WINDOW = timedelta(hours=1)


def verify_signed_prekey(identity_key: bytes, signed_prekey: SignedPrekey) -> None:
    message = SIGNED_PREKEY_CONTEXT + signed_prekey.id.to_bytes(4, "big") + signed_prekey.public_key
    if not is_signature_valid(identity_key, message, signed_prekey.signature):
        raise ApiError(ErrorCode.INVALID_REQUEST, "signedPrekey.signature is not valid.")


async def store_initial_prekeys(
    session: AsyncSession,
    account_id: str,
    signed_prekey: SignedPrekey,
    one_time_prekeys: list[OneTimePrekey],
) -> None:
    state = PrekeyState(
        account_id=account_id,
        signed_prekey_id=signed_prekey.id,
        signed_prekey_public_key=signed_prekey.public_key,
        signed_prekey_signature=signed_prekey.signature,
    )
    session.add(state)
    await _add_one_time_prekeys(session, state, one_time_prekeys)


async def update_prekeys(
    session: AsyncSession, account: Account, upload: UploadPrekeysRequest
) -> None:
    state = await session.get(PrekeyState, account.id, with_for_update=True)
    if state is None:
        raise ApiError(ErrorCode.ACCOUNT_UNKNOWN)
    if upload.signed_prekey is not None:
        verify_signed_prekey(account.identity_key, upload.signed_prekey)
        state.signed_prekey_id = upload.signed_prekey.id
        state.signed_prekey_public_key = upload.signed_prekey.public_key
        state.signed_prekey_signature = upload.signed_prekey.signature
    if upload.replace_one_time_prekeys:
        await session.exec(
            delete(StoredOneTimePrekey).where(col(StoredOneTimePrekey.account_id) == account.id)
        )
    await _add_one_time_prekeys(session, state, upload.one_time_prekeys or [])


async def count_one_time_prekeys(session: AsyncSession, account_id: str) -> int:
    statement = select(func.count()).where(StoredOneTimePrekey.account_id == account_id)
    return (await session.exec(statement)).one()


async def claim_key_bundle(session: AsyncSession, owner: Account, hourly_limit: int) -> KeyBundle:
    state = await session.get(PrekeyState, owner.id, with_for_update=True)
    if state is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    one_time_prekey = await _claim_one_time_prekey(session, state, hourly_limit)
    if await count_one_time_prekeys(session, owner.id) < LOW_ONE_TIME_PREKEY_COUNT:
        await publish_event(session, EventType.PREKEYS_LOW, owner.id)
    return KeyBundle(
        identity_key=owner.identity_key,
        signed_prekey=SignedPrekey(
            id=state.signed_prekey_id,
            public_key=state.signed_prekey_public_key,
            signature=state.signed_prekey_signature,
        ),
        one_time_prekey=one_time_prekey,
    )


async def _claim_one_time_prekey(
    session: AsyncSession, state: PrekeyState, hourly_limit: int
) -> OneTimePrekey | None:
    now = get_current_time()
    if now - state.claim_window_started_at >= CLAIM_WINDOW:
        state.claim_window_started_at, state.claim_count = now, 0
    if state.claim_count >= hourly_limit:
        return None
    select_oldest = (
        select(StoredOneTimePrekey)
        .where(StoredOneTimePrekey.account_id == state.account_id)
        .order_by(col(StoredOneTimePrekey.id))
        .limit(1)
    )
    prekey = (await session.exec(select_oldest)).first()
    if prekey is None:
        return None
    await session.delete(prekey)
    state.claim_count += 1
    return OneTimePrekey(id=prekey.id, public_key=prekey.public_key)


async def _add_one_time_prekeys(
    session: AsyncSession, state: PrekeyState, prekeys: list[OneTimePrekey]
) -> None:
    new_prekeys = [prekey for prekey in prekeys if prekey.id > state.highest_one_time_prekey_id]
    if not new_prekeys:
        return
    stored_count = await count_one_time_prekeys(session, state.account_id)
    if stored_count + len(new_prekeys) > MAX_ONE_TIME_PREKEY_COUNT:
        detail = f"At most {MAX_ONE_TIME_PREKEY_COUNT} one-time prekeys can be stored."
        raise ApiError(ErrorCode.INVALID_REQUEST, detail)
    state.highest_one_time_prekey_id = max(prekey.id for prekey in new_prekeys)
    rows = [
        {"account_id": state.account_id, "id": prekey.id, "public_key": prekey.public_key}
        for prekey in new_prekeys
    ]
    await session.exec(insert(StoredOneTimePrekey), params=rows)
