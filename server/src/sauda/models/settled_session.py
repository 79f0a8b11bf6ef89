from datetime import date

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sauda.domain.enums import Segment
from sauda.models.base import Base


class SettledSession(Base):
    """Records that a client's session is settled, so that a repeated job changes nothing."""

    __tablename__ = "settled_sessions"

    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"), primary_key=True)
    segment: Mapped[Segment] = mapped_column(primary_key=True)
    trading_date: Mapped[date] = mapped_column(primary_key=True)
