"""Database transactions, and the side effects that must wait for their commit."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sauda.models.base import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


@contextmanager
def transaction() -> Iterator[None]:
    """Commit on exit, or roll back on an exception. A nested block joins the outer one."""
    session = db.session()
    if CALLBACKS_KEY in session.info:
        yield
        return

    session.info[CALLBACKS_KEY] = []
    try:
        yield
        session.commit()
    except BaseException:
        session.rollback()
        raise
    finally:
        callbacks = session.info.pop(CALLBACKS_KEY)

    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The work is committed, so the caller must not report it as failed.
            logger.exception("After-commit callback %r failed", callback)


@contextmanager
def discard_writes() -> Iterator[None]:
    """Inside a transaction, undo the block's writes and drop its after-commit callbacks."""
    session = db.session()
    earlier_callbacks = list(session.info[CALLBACKS_KEY])
    with session.begin_nested() as savepoint:
        yield
        savepoint.rollback()
    session.info[CALLBACKS_KEY] = earlier_callbacks


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` after the enclosing transaction commits, or now if there is none."""
    callbacks = db.session().info.get(CALLBACKS_KEY)
    if callbacks is None:
        callback()
    else:
        callbacks.append(callback)
