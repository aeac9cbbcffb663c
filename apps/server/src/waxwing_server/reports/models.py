"""Reports about this server's accounts, from local and remote users."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Column, Identity, Index, text
from sqlmodel import Field

from waxwing_server.tables import (
    BYTEWISE_TEXT,
    Table,
    create_enum_column,
    create_time_column,
    get_current_time,
)


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    DISMISSED = "dismissed"
    ACTIONED = "actioned"


class Report(Table, table=True):
    __tablename__ = "report"
    __table_args__ = (
        Index(
            None,
            "reported_id",
            "reporter_address",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index(None, "reported_id"),
        Index(None, "status", "id"),
    )

    id: int | None = Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))
    reporter_address: str
    # No foreign key: deleting an account must not delete the reports about it.
    reported_id: str = Field(sa_column=Column(BYTEWISE_TEXT, nullable=False))
    reason: ReportReason = Field(sa_column=create_enum_column(ReportReason))
    note: str | None = None
    status: ReportStatus = Field(
        default=ReportStatus.OPEN, sa_column=create_enum_column(ReportStatus)
    )
    created_at: datetime = Field(default_factory=get_current_time, sa_column=create_time_column())
    handled_at: datetime | None = Field(default=None, sa_column=create_time_column(nullable=True))
