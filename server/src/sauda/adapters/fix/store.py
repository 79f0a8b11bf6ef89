"""What a FIX session remembers: its sequence numbers, and the messages that it may resend."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from sauda.models.fix_session import FixSentMessage, FixSessionState

_RESEND_PAGE_SIZE = 1000

# Built once: these run for every message, and building one costs more than executing it.
_UPDATE_STATE = sa.update(FixSessionState).where(FixSessionState.id == sa.bindparam("key"))
_SET_INBOUND = _UPDATE_STATE.values(next_inbound=sa.bindparam("next_number"))
_SET_OUTBOUND = _UPDATE_STATE.values(next_outbound=sa.bindparam("next_number"))
_SET_OUTBOUND_AND_STORE = _SET_OUTBOUND.add_cte(
    insert(FixSentMessage)
    .values(
        session_id=sa.bindparam("key"),
        sequence_number=sa.bindparam("sequence_number"),
        request_id=sa.bindparam("request_id"),
        frame=sa.bindparam("frame"),
    )
    .cte()
)
_FIND_REQUEST = sa.select(FixSentMessage.sequence_number).filter_by(
    session_id=sa.bindparam("key"), request_id=sa.bindparam("request_id")
)


@dataclass(frozen=True)
class SentMessage:
    sequence_number: int
    request_id: str
    frame: bytes


class SessionStore:
    """Keeps the sequence numbers in memory, and no messages."""

    def __init__(self) -> None:
        self.next_outbound = 1
        self.next_inbound = 1
        self.started_at: datetime | None = None

    def reset_sequences(self, now: datetime) -> None:
        self.next_outbound, self.next_inbound, self.started_at = 1, 1, now

    def record_outbound(self, message: SentMessage | None) -> None:
        """Consume one outbound number. `message` is None for one that is never resent."""
        self.next_outbound += 1

    def record_inbound(self, next_inbound: int) -> None:
        self.next_inbound = next_inbound

    def has_sent(self, request_id: str) -> bool:
        return False

    def iterate_sent_messages(self, first: int, last: int) -> Iterator[SentMessage]:
        return iter(())


class DatabaseSessionStore(SessionStore):
    """Commits every change to PostgreSQL first, so that a standby can continue the session.

    `connection` is in autocommit mode and holds the gateway's advisory lock. A gateway that has
    lost the lock has lost this connection too, so it cannot number, and so cannot send, a message.
    """

    def __init__(self, connection: sa.Connection, session_id: str) -> None:
        self._connection = connection
        self._session_id = session_id

        connection.execute(insert(FixSessionState).values(id=session_id).on_conflict_do_nothing())
        self.next_outbound, self.next_inbound, self.started_at = connection.execute(
            sa.select(
                FixSessionState.next_outbound,
                FixSessionState.next_inbound,
                FixSessionState.started_at,
            ).filter_by(id=session_id)
        ).one()

    def reset_sequences(self, now: datetime) -> None:
        deletion = sa.delete(FixSentMessage).filter_by(session_id=self._session_id)
        update = _UPDATE_STATE.values(next_outbound=1, next_inbound=1, started_at=now)
        self._execute_statement(update.add_cte(deletion.cte()))
        super().reset_sequences(now)

    def record_outbound(self, message: SentMessage | None) -> None:
        next_number = self.next_outbound + 1
        if message is None:
            self._execute_statement(_SET_OUTBOUND, next_number=next_number)
        else:
            self._execute_statement(
                _SET_OUTBOUND_AND_STORE, next_number=next_number, **vars(message)
            )
        super().record_outbound(message)

    def record_inbound(self, next_inbound: int) -> None:
        self._execute_statement(_SET_INBOUND, next_number=next_inbound)
        super().record_inbound(next_inbound)

    def has_sent(self, request_id: str) -> bool:
        return self._execute_statement(_FIND_REQUEST, request_id=request_id).first() is not None

    def iterate_sent_messages(self, first: int, last: int) -> Iterator[SentMessage]:
        for start in range(first, last + 1, _RESEND_PAGE_SIZE):
            end = min(start + _RESEND_PAGE_SIZE - 1, last)
            rows = self._connection.execute(
                sa.select(
                    FixSentMessage.sequence_number,
                    FixSentMessage.request_id,
                    FixSentMessage.frame,
                )
                .filter_by(session_id=self._session_id)
                .where(FixSentMessage.sequence_number.between(start, end))
                .order_by(FixSentMessage.sequence_number)
            ).all()
            yield from (SentMessage(*row) for row in rows)

    def _execute_statement(
        self, statement: sa.Executable, **parameters: object
    ) -> sa.CursorResult[Any]:
        return self._connection.execute(statement, {"key": self._session_id, **parameters})
