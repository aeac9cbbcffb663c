"""Bodies of the push routes."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field, field_validator

from waxwing_server.push.encryption import AUTH_SECRET_LENGTH, PUBLIC_KEY_LENGTH, decode_public_key
from waxwing_server.schemas import ApiModel, Base64Bytes, Text

MAX_ENDPOINT_LENGTH = 2048


class PushSubscriptionRequest(ApiModel):
    endpoint: Text = Field(max_length=MAX_ENDPOINT_LENGTH)
    p256dh: Annotated[
        Base64Bytes,
        Field(alias="p256dh", min_length=PUBLIC_KEY_LENGTH, max_length=PUBLIC_KEY_LENGTH),
    ]
    auth: Annotated[
        Base64Bytes, Field(min_length=AUTH_SECRET_LENGTH, max_length=AUTH_SECRET_LENGTH)
    ]

    @field_validator("p256dh")
    @classmethod
    def _check_curve_point(cls, point: bytes) -> bytes:
        decode_public_key(point)
        return point


class PushResult(StrEnum):
    """`gone` deletes the subscription. `rejected` is final; the other failures are retried."""

    ACCEPTED = "accepted"
    GONE = "gone"
    REJECTED = "rejected"
    UNAVAILABLE = "unavailable"
    UNREACHABLE = "unreachable"
    PRIVATE_ADDRESS = "private_address"


class PushOutcome(ApiModel):
    result: PushResult
    status_code: int | None = Field(default=None, description="The endpoint's, if it answered.")
    retry_after: int | None = Field(default=None, description="Seconds, if the endpoint set it.")
    detail: str | None = Field(
        default=None, description="With `private_address`: the setting for the operator to change."
    )
