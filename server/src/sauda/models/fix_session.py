from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from sauda.models.base import Base


class FixSessionState(Base):
    """The sequence numbers of a FIX session since its last reset."""

    __tablename__ = "fix_session_states"

    id: Mapped[str] = mapped_column(primary_key=True)
    next_outbound: Mapped[int] = mapped_column(sa.BigInteger, default=1)
    next_inbound: Mapped[int] = mapped_column(sa.BigInteger, default=1)
    started_at: Mapped[datetime | None]


class FixSentMessage(Base):
    """An order message, kept for resending until the session's next reset."""

    __tablename__ = "fix_sent_messages"

    session_id: Mapped[str] = mapped_column(sa.ForeignKey(FixSessionState.id), primary_key=True)
    sequence_number: Mapped[int] = mapped_column(sa.BigInteger, primary_key=True)
    request_id: Mapped[str] = mapped_column(index=True)
    frame: Mapped[bytes]
