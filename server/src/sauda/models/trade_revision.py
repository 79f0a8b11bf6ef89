from datetime import datetime
from decimal import Decimal

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sauda.models.base import Base, BigInt


class TradeRevision(Base):
    """The exchange's bust or correction of a trade, and the terms that it replaced."""

    __tablename__ = "trade_revisions"

    trade_id: Mapped[BigInt] = mapped_column(ForeignKey("trades.id"), primary_key=True)
    execution_id: Mapped[str] = mapped_column(primary_key=True)
    previous_qty: Mapped[int]
    previous_price: Mapped[Decimal]
    ts: Mapped[datetime]
