from datetime import date
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from sauda.models.base import Base, BigInt


class AdjustmentKind(StrEnum):
    RECHARGE = "recharge"
    EXPIRY = "expiry"
    CONVERSION = "conversion"


class PnlAdjustment(Base):
    """Realised P&L or charges that belong to no trade."""

    __tablename__ = "pnl_adjustments"
    __table_args__ = (Index(None, "client_id", "trading_date"),)

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"))
    trading_date: Mapped[date]
    kind: Mapped[AdjustmentKind]
    realised_pnl: Mapped[Decimal]
    charges: Mapped[Decimal]
    """Negative for a refund."""
