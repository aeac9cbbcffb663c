"""What the server's admins have decided about registration and federation."""

from enum import StrEnum

from sqlalchemy import ARRAY, CheckConstraint, Column, Text
from sqlmodel import Field

from waxwing_server.tables import Table, create_enum_column


class RegistrationPolicy(StrEnum):
    OPEN = "open"
    INVITE_ONLY = "invite_only"
    CLOSED = "closed"


class FederationMode(StrEnum):
    OPEN = "open"
    ALLOWLIST = "allowlist"
    BLOCKLIST = "blocklist"


class ServerPolicy(Table, table=True):
    """The table has exactly one row, which the initial migration inserts."""

    __tablename__ = "server_policy"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: int = Field(default=1, primary_key=True)
    # The host in the addresses of the registered accounts; compared with WAXWING_HOST at start-up.
    host: str | None = None
    registration_policy: RegistrationPolicy = Field(
        sa_column=create_enum_column(RegistrationPolicy)
    )
    federation_mode: FederationMode = Field(sa_column=create_enum_column(FederationMode))
    federation_domains: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
