"""Invite codes, which admit new accounts."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Column, ForeignKey, Identity, Index
from sqlmodel import Field

from waxwing_server.accounts.models import Role
from waxwing_server.tables import (
    BYTEWISE_TEXT,
    Table,
    create_enum_column,
    create_time_column,
    get_current_time,
)


class InviteKind(StrEnum):
    """The link of a `contact` invite also carries its creator's address."""

    SERVER = "server"
    CONTACT = "contact"


class Invite(Table, table=True):
    __tablename__ = "invite"
    __table_args__ = (Index(None, "created_by"),)

    id: int | None = Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))
    # Twelve upper-case characters without hyphens.
    code: str = Field(unique=True)
    kind: InviteKind = Field(default=InviteKind.SERVER, sa_column=create_enum_column(InviteKind))
    # Only the command line issues a role above member.
    role: Role = Field(default=Role.MEMBER, sa_column=create_enum_column(Role))
    max_uses: int
    uses: int = 0
    expires_at: datetime | None = Field(default=None, sa_column=create_time_column(nullable=True))
    revoked: bool = False
    created_by: str | None = Field(
        default=None,
        sa_column=Column(BYTEWISE_TEXT, ForeignKey("account.id", ondelete="SET NULL")),
    )
    created_at: datetime = Field(default_factory=get_current_time, sa_column=create_time_column())
