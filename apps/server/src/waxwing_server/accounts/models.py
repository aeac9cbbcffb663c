"""The accounts registered on this server."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import Column, Index, text
from sqlmodel import Field

from waxwing_server.tables import (
    BYTEWISE_TEXT,
    Table,
    create_enum_column,
    create_time_column,
    get_current_time,
)


class Role(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"
    ADMIN = "admin"


class Account(Table, table=True):
    """`id` is the part of the address before the `@`."""

    __tablename__ = "account"
    __table_args__ = (
        Index(None, "registered_at", "id"),
        Index(None, "role", postgresql_where=text("role <> 'member'")),
    )

    id: str = Field(sa_column=Column(BYTEWISE_TEXT, primary_key=True))
    identity_key: bytes
    role: Role = Field(default=Role.MEMBER, sa_column=create_enum_column(Role))
    suspended: bool = False
    registered_at: datetime = Field(
        default_factory=get_current_time, sa_column=create_time_column()
    )
