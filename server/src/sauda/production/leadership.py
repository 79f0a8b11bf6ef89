"""The PostgreSQL connection that makes one gateway the active one and wakes it for commands."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, cast

import psycopg
import sqlalchemy as sa

from sauda.models.base import db
from sauda.services.orders.outbox import OUTBOX_CHANNEL

GATEWAY_LOCK_KEY = 0x47415445
# PostgreSQL ends the session of a gateway that hangs or is cut off, which frees the lock.
IDLE_TIMEOUT_SECONDS = 30
CONFIRM_INTERVAL_SECONDS = 1


class Leadership:
    def __init__(self, connection: sa.Connection) -> None:
        self.connection = connection
        self._driver = cast("psycopg.Connection[Any]", connection.connection.driver_connection)
        self._confirmed_at = time.monotonic()

    def try_acquire(self) -> bool:
        if not self.connection.scalar(sa.select(sa.func.pg_try_advisory_lock(GATEWAY_LOCK_KEY))):
            return False
        self.connection.exec_driver_sql(f"SET idle_session_timeout = '{IDLE_TIMEOUT_SECONDS}s'")
        self.connection.exec_driver_sql(f'LISTEN "{OUTBOX_CHANNEL}"')
        return True

    def confirm_periodically(self) -> None:
        """Keep the connection from idling out. Raise if it, and with it the lock, is lost."""
        if time.monotonic() - self._confirmed_at >= CONFIRM_INTERVAL_SECONDS:
            self.connection.exec_driver_sql("SELECT 1")
            self._confirmed_at = time.monotonic()

    def consume_notifications(self) -> bool:
        """Return whether a command was added to the outbox since the last call."""
        return bool(list(self._driver.notifies(timeout=0)))

    def fileno(self) -> int:
        return self._driver.fileno()


@contextmanager
def open_leadership() -> Iterator[Leadership]:
    with db.engine.connect() as connection:
        try:
            # SQLAlchemy does not reconnect while this transaction object is open. That matters,
            # because a new connection would hold no lock.
            connection.execution_options(isolation_level="AUTOCOMMIT").begin()
            yield Leadership(connection)
        finally:
            # Returned to the pool, the connection would keep the lock.
            connection.invalidate()
