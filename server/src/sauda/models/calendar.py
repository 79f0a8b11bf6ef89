"""The dated rows of the market calendar. Times are wall-clock times in IST."""

from datetime import date, time

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sauda.domain.calendar import HolidayClosure
from sauda.domain.enums import Segment
from sauda.models.base import Base

TIMES_IN_ORDER = "opens_at < square_off_at AND square_off_at < closes_at"


class MarketHours(Base):
    """A segment's weekday hours, from `effective_from` until its next row."""

    __tablename__ = "market_hours"
    __table_args__ = (CheckConstraint(TIMES_IN_ORDER, name="times_in_order"),)

    segment: Mapped[Segment] = mapped_column(primary_key=True)
    effective_from: Mapped[date] = mapped_column(primary_key=True)
    opens_at: Mapped[time]
    square_off_at: Mapped[time]
    closes_at: Mapped[time]


class Holiday(Base):
    __tablename__ = "holidays"

    segment: Mapped[Segment] = mapped_column(primary_key=True)
    holiday_date: Mapped[date] = mapped_column(primary_key=True)
    closure: Mapped[HolidayClosure] = mapped_column(default=HolidayClosure.FULL_DAY)


class SpecialSession(Base):
    """Hours for one date. They apply on a weekend or a holiday too."""

    __tablename__ = "special_sessions"
    __table_args__ = (CheckConstraint(TIMES_IN_ORDER, name="times_in_order"),)

    segment: Mapped[Segment] = mapped_column(primary_key=True)
    trading_date: Mapped[date] = mapped_column(primary_key=True)
    opens_at: Mapped[time]
    square_off_at: Mapped[time]
    closes_at: Mapped[time]
