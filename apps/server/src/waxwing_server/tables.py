"""The base class and the column helpers that all tables share."""

from datetime import UTC, datetime
from enum import StrEnum

from sqlalchemy import Column, DateTime, Enum, ForeignKey, MetaData, Text
from sqlmodel import SQLModel

# Bytewise collation compares faster, and lets an index serve prefix searches such as an alias.
BYTEWISE_TEXT = Text(collation="C")


class Table(SQLModel):
    """Gives constraints predictable names, which migrations refer to."""

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


def get_current_time() -> datetime:
    return datetime.now(UTC)


def create_time_column(*, nullable: bool = False) -> Column[datetime]:
    return Column(DateTime(timezone=True), nullable=nullable)


def create_enum_column(enum_type: type[StrEnum]) -> Column[str]:
    """Returns a text column that stores the values, not the names, of `enum_type`."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=16,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=False)


def create_owner_column(target: str = "account.id", *, primary_key: bool = False) -> Column[str]:
    """Returns an account id column whose rows are deleted with the row of `target`."""
    return Column(
        BYTEWISE_TEXT,
        ForeignKey(target, ondelete="CASCADE"),
        primary_key=primary_key,
        nullable=False,
    )
