"""The public prekeys from which others open a session with an account."""

from datetime import datetime

from sqlalchemy import BigInteger
from sqlmodel import Field

from waxwing_server.tables import Table, create_owner_column, create_time_column, get_current_time


class PrekeyState(Table, table=True):
    """One row per account. Its row lock serializes all changes to the account's prekeys."""

    __tablename__ = "prekey_state"

    account_id: str = Field(sa_column=create_owner_column(primary_key=True))
    signed_prekey_id: int = Field(sa_type=BigInteger)
    signed_prekey_public_key: bytes
    signed_prekey_signature: bytes
    highest_one_time_prekey_id: int = Field(default=0, sa_type=BigInteger)
    # One-time prekeys handed out since `claim_window_started_at`, for the hourly limit.
    claim_count: int = 0
    claim_window_started_at: datetime = Field(
        default_factory=get_current_time, sa_column=create_time_column()
    )


class StoredOneTimePrekey(Table, table=True):
    __tablename__ = "one_time_prekey"

    account_id: str = Field(
        sa_column=create_owner_column("prekey_state.account_id", primary_key=True)
    )
    id: int = Field(primary_key=True, sa_type=BigInteger)
    public_key: bytes
