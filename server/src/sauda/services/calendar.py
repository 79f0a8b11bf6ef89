"""The market calendar, as stored in the database."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select

from sauda.domain.calendar import MarketCalendar, RegularHours, Session, SessionTimes
from sauda.domain.enums import Segment
from sauda.models.base import db
from sauda.models.calendar import Holiday, MarketHours, SpecialSession
from sauda.services.context import get_today
from sauda.services.reference_cache import get_cached

SESSION_LOOKAHEAD = timedelta(days=10)
HOLIDAY_LOOKAHEAD = timedelta(days=366)


@dataclass(frozen=True)
class UpcomingCalendar:
    sessions: list[Session]
    holidays: list[Holiday]


def get_calendar() -> MarketCalendar:
    return get_cached(_load_calendar)


def get_upcoming_calendar() -> UpcomingCalendar:
    today = get_today()
    calendar = get_calendar()
    sessions = [
        session
        for segment in Segment
        for session in calendar.list_sessions(segment, today, today + SESSION_LOOKAHEAD)
    ]
    holidays = db.session.scalars(
        select(Holiday)
        .where(Holiday.holiday_date.between(today, today + HOLIDAY_LOOKAHEAD))
        .order_by(Holiday.holiday_date, Holiday.segment)
    )
    return UpcomingCalendar(sessions, list(holidays))


def _load_calendar() -> MarketCalendar:
    return MarketCalendar(
        regular_hours=[
            RegularHours(row.segment, row.effective_from, _read_times(row))
            for row in db.session.scalars(select(MarketHours))
        ],
        holidays={
            (row.segment, row.holiday_date): row.closure
            for row in db.session.scalars(select(Holiday))
        },
        special_sessions={
            (row.segment, row.trading_date): _read_times(row)
            for row in db.session.scalars(select(SpecialSession))
        },
    )


def _read_times(row: MarketHours | SpecialSession) -> SessionTimes:
    return SessionTimes(row.opens_at, row.square_off_at, row.closes_at)
