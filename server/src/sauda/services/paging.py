from collections.abc import Callable, Iterable
from typing import Any, TypeVar

Row = TypeVar("Row")


def build_page(
    rows: Iterable[Row], limit: int, get_cursor: Callable[[Row], object]
) -> dict[str, Any]:
    """Return `{items, next_cursor?}` from the result of a query for `limit` + 1 rows."""
    items = list(rows)
    if len(items) <= limit:
        return {"items": items}
    return {"items": items[:limit], "next_cursor": get_cursor(items[limit - 1])}
