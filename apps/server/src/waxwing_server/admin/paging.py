"""Keyset paging, whose cost does not grow with the position in the list."""

from collections.abc import Callable, Sequence
from typing import Annotated, TypeVar

from fastapi import Query
from pydantic import Field

from waxwing_server.schemas import ApiModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

Row = TypeVar("Row")

PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]
IdCursor = Annotated[str | None, Query(pattern=r"^[0-9]{1,18}$")]


class Page(ApiModel):
    next_cursor: str | None = Field(description="The `cursor` of the next page; null on the last.")


def split_page(
    rows: Sequence[Row], page_size: int, get_cursor: Callable[[Row], object]
) -> tuple[Sequence[Row], str | None]:
    """Takes up to `page_size + 1` rows, and returns the page and the cursor of the next one."""
    if len(rows) <= page_size:
        return rows, None
    return rows[:page_size], str(get_cursor(rows[page_size - 1]))
