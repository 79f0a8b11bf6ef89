"""Writes many rows with one statement, by sending them to PostgreSQL as one JSON array."""

import json
from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import (
    JSON,
    TableValuedAlias,
    Text,
    cast,
    column,
    func,
    literal,
    literal_column,
    or_,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from sauda.models.base import Base, db

Rows = Sequence[Mapping[str, Any]]


def build_row_source(model: type[Base], rows: Rows, names: Sequence[str]) -> TableValuedAlias:
    """Return the `names` of `rows` as a FROM clause with the column types of `model`."""
    document = json.dumps([{name: row[name] for name in names} for row in rows], default=str)
    row_type = literal_column(f"NULL::{model.__tablename__}", Text)
    return func.json_populate_recordset(row_type, cast(literal(document, Text), JSON)).table_valued(
        *(column(name, model.__table__.columns[name].type) for name in names)
    )


def insert_rows(model: type[Base], rows: Rows, names: Sequence[str]) -> None:
    if rows:
        source = select(build_row_source(model, rows, names))
        db.session.connection().execute(insert(model).from_select(names, source))


def update_rows(model: type[Base], rows: Rows, names: Sequence[str]) -> None:
    """Set the columns `names` by primary key. A row that would not change is not rewritten."""
    if not rows:
        return
    key_names = _list_key_names(model)
    source = build_row_source(model, rows, [*key_names, *names])
    columns = model.__table__.columns
    db.session.connection().execute(
        update(model)
        .where(*(columns[name] == source.c[name] for name in key_names))
        .where(or_(*(columns[name].is_distinct_from(source.c[name]) for name in names)))
        .values({name: source.c[name] for name in names})
    )


def upsert_rows(model: type[Base], rows: Rows) -> None:
    """Insert `rows` or replace them by primary key. Keys that are not columns are ignored."""
    if not rows:
        return
    columns = model.__table__.columns
    key_names = _list_key_names(model)
    names = [name for name in rows[0] if name in columns]
    statement = insert(model).from_select(names, select(build_row_source(model, rows, names)))
    new_values = {name: statement.excluded[name] for name in names if name not in key_names}
    has_changed = or_(*(columns[name].is_distinct_from(new) for name, new in new_values.items()))
    db.session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=key_names, set_=new_values, where=has_changed
        )
    )


def _list_key_names(model: type[Base]) -> list[str]:
    return [key_column.name for key_column in model.__table__.primary_key]
