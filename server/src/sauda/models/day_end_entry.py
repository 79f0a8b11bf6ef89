from datetime import date
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from sauda.models.base import Base, BigInt


class DayEndKind(StrEnum):
    RECHARGE = "recharge"
    EXPIRY = "expiry"


class DayEndEntry(Base):
    """Realised P&L or charges that arose after the close, and so belong to no trade."""

    __tablename__ = "day_end_entries"
    __table_args__ = (Index(None, "client_id", "trading_date"),)

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"))
    trading_date: Mapped[date]
    kind: Mapped[DayEndKind]
    realised_pnl: Mapped[Decimal]
    charges: Mapped[Decimal]
    """Negative for a refund."""
