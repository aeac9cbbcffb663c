"""Web Push subscriptions and the key that identifies this server to push services."""

from datetime import datetime

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from waxwing_server.tables import Table, create_owner_column, create_time_column


class StoredVapidKey(Table, table=True):
    """The table has exactly one row, which the initial migration inserts."""

    __tablename__ = "vapid_key"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: int = Field(default=1, primary_key=True)
    private_key: bytes


class PushSubscription(Table, table=True):
    __tablename__ = "push_subscription"
    __table_args__ = (Index(None, "wake_due_at", postgresql_where=text("wake_due_at IS NOT NULL")),)

    account_id: str = Field(sa_column=create_owner_column(primary_key=True))
    endpoint: str
    p256dh: bytes
    auth: bytes
    wake_due_at: datetime | None = Field(default=None, sa_column=create_time_column(nullable=True))
    last_attempt_at: datetime | None = Field(
        default=None, sa_column=create_time_column(nullable=True)
    )
    failure_count: int = 0
