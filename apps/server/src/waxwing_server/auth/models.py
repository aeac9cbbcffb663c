"""Nonces of recent signed requests, which all workers share to refuse replays."""

from datetime import datetime

from sqlmodel import Field

from waxwing_server.tables import Table, create_time_column


class SeenNonce(Table, table=True):
    __tablename__ = "seen_nonce"

    nonce: bytes = Field(primary_key=True)
    seen_at: datetime = Field(sa_column=create_time_column())
