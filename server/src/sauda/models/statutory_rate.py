from datetime import date
from decimal import Decimal
from typing import Annotated

from sqlalchemy import CheckConstraint, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from sauda.domain.charges import ChargeCategory
from sauda.domain.enums import Exchange
from sauda.models.base import Base

ALL_SYMBOLS = "*"

Percent = Annotated[Decimal, mapped_column(Numeric(12, 8))]


class StatutoryRate(Base):
    """Percentages of traded value, from `effective_from` until the next row with the same key."""

    __tablename__ = "statutory_rates"
    __table_args__ = (
        CheckConstraint(
            "LEAST(buy_tax_percent, sell_tax_percent, exercise_tax_percent, gst_percent) >= 0",
            name="taxes",
        ),
        CheckConstraint(
            "LEAST(exchange_percent, sebi_percent, stamp_duty_percent) >= 0", name="fees"
        ),
    )

    category: Mapped[ChargeCategory] = mapped_column(primary_key=True)
    exchange: Mapped[Exchange] = mapped_column(primary_key=True)
    symbol: Mapped[str] = mapped_column(primary_key=True, default=ALL_SYMBOLS)
    """A row for one symbol takes precedence over the row for all symbols."""
    effective_from: Mapped[date] = mapped_column(primary_key=True)

    buy_tax_percent: Mapped[Percent]
    sell_tax_percent: Mapped[Percent]
    exercise_tax_percent: Mapped[Percent]
    exchange_percent: Mapped[Percent]
    sebi_percent: Mapped[Percent]
    stamp_duty_percent: Mapped[Percent]
    gst_percent: Mapped[Percent]
