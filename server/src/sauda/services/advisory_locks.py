"""PostgreSQL advisory locks, which let one process at a time run a task."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import func, select

from sauda.models.base import db


@contextmanager
def try_advisory_lock(key: int) -> Iterator[bool]:
    """Yield whether the lock was free. It has its own connection, so the block may commit."""
    with db.engine.begin() as connection:
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(key))))
