from datetime import datetime
from decimal import Decimal

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from sauda.domain.enums import Segment
from sauda.models.base import Base, BigInt


class StoredQuote(Base):
    """The durable copy of an instrument's latest `Quote`, from which Redis is refilled."""

    __tablename__ = "stored_quotes"

    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"), primary_key=True)
    segment: Mapped[Segment]
    ltp: Mapped[Decimal]
    ts: Mapped[datetime]
    open: Mapped[Decimal | None]
    high: Mapped[Decimal | None]
    low: Mapped[Decimal | None]
    close: Mapped[Decimal | None]
    volume: Mapped[BigInt]
    traded_value: Mapped[Decimal] = mapped_column(Numeric(30, 4))
    oi: Mapped[BigInt | None]
