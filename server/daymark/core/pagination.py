from collections.abc import Callable, Sequence
from typing import TypeVar

from sqlalchemy import Select

from daymark.core.context import Context

RowT = TypeVar("RowT")


async def fetch_page(
    context: Context, query: Select[RowT], page_size: int, get_cursor: Callable[[RowT], object]
) -> tuple[Sequence[RowT], str | None]:
    """Return the first rows of the ordered `query`, and the last one's cursor if more follow."""
    rows = (await context.session.scalars(query.limit(page_size + 1))).unique().all()
    page = rows[:page_size]
    return page, str(get_cursor(page[-1])) if len(rows) > page_size else None
