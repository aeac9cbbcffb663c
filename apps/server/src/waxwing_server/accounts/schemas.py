"""Bodies of the account routes."""

from typing import Annotated

from pydantic import Field

from waxwing_server.accounts.models import Role
from waxwing_server.addresses import ALIAS_LENGTH
from waxwing_server.prekeys.schemas import OneTimePrekeyList, SignedPrekey
from waxwing_server.schemas import Address, ApiModel, PublicKey, Text

MAX_TYPED_INVITE_CODE_LENGTH = 100

Alias = Annotated[str, Field(pattern=f"^[a-zA-Z2-7]{{{ALIAS_LENGTH}}}$")]


class RegisterRequest(ApiModel):
    address: Address
    identity_key: PublicKey
    signed_prekey: SignedPrekey
    one_time_prekeys: OneTimePrekeyList
    invite_code: Text | None = Field(default=None, max_length=MAX_TYPED_INVITE_CODE_LENGTH)


class AccountInfo(ApiModel):
    address: Address
    role: Role
    suspended: bool
    signed_prekey_id: int
    one_time_prekey_count: int
    highest_one_time_prekey_id: int
    open_report_count: int | None = Field(
        default=None, description="Present for active moderators and admins."
    )


class ResolvedAlias(ApiModel):
    address: Address
    identity_key: PublicKey
