from datetime import datetime
from decimal import Decimal

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sauda.domain.enums import CandleInterval
from sauda.models.base import Base, BigInt


class Candle(Base):
    """A 1-minute or daily candle. The other intervals are aggregated from these two."""

    __tablename__ = "candles"

    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"), primary_key=True)
    interval: Mapped[CandleInterval] = mapped_column(primary_key=True)
    start_time: Mapped[datetime] = mapped_column(primary_key=True)
    """For a daily candle, 00:00 IST of its date."""
    open: Mapped[Decimal]
    high: Mapped[Decimal]
    low: Mapped[Decimal]
    close: Mapped[Decimal]
    volume: Mapped[BigInt]
    oi: Mapped[BigInt | None]
