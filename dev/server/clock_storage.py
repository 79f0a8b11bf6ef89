"""Keeps the dev clock's offset in the development database, so that it survives a restart."""

from sqlalchemy import text

from dev.server.clock import DevClock
from sauda.models.base import db
from sauda.services.transactions import transaction


def restore_clock(clock: DevClock) -> bool:
    """Apply the stored offset to `clock`, and return whether there was one."""
    with transaction():
        if db.session.scalar(text("SELECT to_regclass('dev.clock')")) is None:
            return False
        clock.offset = db.session.scalars(text("SELECT clock_offset FROM dev.clock")).one()
    return True


def store_clock(clock: DevClock) -> None:
    with transaction():
        # A schema of its own keeps the table out of the product's migrations.
        db.session.execute(text("CREATE SCHEMA IF NOT EXISTS dev"))
        db.session.execute(text("CREATE TABLE IF NOT EXISTS dev.clock (clock_offset interval)"))
        db.session.execute(text("DELETE FROM dev.clock"))
        db.session.execute(text("INSERT INTO dev.clock VALUES (:offset)"), {"offset": clock.offset})
