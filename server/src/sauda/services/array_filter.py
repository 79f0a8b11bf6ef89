from collections.abc import Iterable
from typing import TypeVar

from sqlalchemy import ColumnElement, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

Value = TypeVar("Value")


def build_array_filter(
    column: InstrumentedAttribute[Value], values: Iterable[Value]
) -> ColumnElement[bool]:
    """Like `column.in_(values)`, in one array parameter: PostgreSQL takes at most 65,535."""
    return column == any_(literal(list(values), ARRAY(column.type)))
