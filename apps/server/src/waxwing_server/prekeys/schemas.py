"""Bodies of the prekey routes."""

from typing import Annotated

from pydantic import Field

from waxwing_server.limits import MAX_ONE_TIME_PREKEY_COUNT
from waxwing_server.schemas import ApiModel, PublicKey, Signature, require_unique_ids

# A uint32 on the wire, where 0 means "none".
PrekeyId = Annotated[int, Field(ge=1, le=2**32 - 1, strict=True)]


class SignedPrekey(ApiModel):
    id: PrekeyId
    public_key: PublicKey
    signature: Signature


class OneTimePrekey(ApiModel):
    id: PrekeyId
    public_key: PublicKey


OneTimePrekeyList = Annotated[
    list[OneTimePrekey], Field(max_length=MAX_ONE_TIME_PREKEY_COUNT), require_unique_ids
]


class UploadPrekeysRequest(ApiModel):
    one_time_prekeys: OneTimePrekeyList | None = Field(
        default=None,
        description="Ids at or below the highest that the server has seen are ignored.",
    )
    signed_prekey: SignedPrekey | None = None
    replace_one_time_prekeys: bool | None = Field(
        default=None, description="Delete the stored one-time prekeys first."
    )


class KeyBundle(ApiModel):
    identity_key: PublicKey
    signed_prekey: SignedPrekey
    one_time_prekey: OneTimePrekey | None
