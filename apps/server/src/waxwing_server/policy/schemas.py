"""Bodies of the routes that describe the server."""

from typing import Literal

from pydantic import Field

from waxwing_server.policy.models import RegistrationPolicy
from waxwing_server.schemas import ApiModel, Base64Bytes, Host


class ServerInfo(ApiModel):
    name: str
    host: Host
    registration_policy: RegistrationPolicy
    protocol_versions: list[int]
    vapid_public_key: Base64Bytes = Field(description="An uncompressed P-256 point of 65 bytes.")


class Health(ApiModel):
    status: Literal["ok"]
