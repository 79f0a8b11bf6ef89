"""Trading sessions by segment, derived from dated hours, holidays and special sessions."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import StrEnum

from sauda.domain.enums import Segment
from sauda.domain.time import combine_ist, get_ist_date

SATURDAY = 5
# MCX declares holidays separately for the trading before and after this time.
EVENING_SESSION_START = time(17, 0)
MAX_SEARCH_DAYS = 366


class HolidayClosure(StrEnum):
    """The part of the day in which the segment is closed."""

    FULL_DAY = "fullDay"
    MORNING = "morning"
    EVENING = "evening"


@dataclass(frozen=True)
class SessionTimes:
    """Wall-clock times in IST."""

    opens_at: time
    square_off_at: time
    closes_at: time


@dataclass(frozen=True)
class RegularHours:
    segment: Segment
    effective_from: date
    times: SessionTimes


@dataclass(frozen=True)
class Session:
    segment: Segment
    trading_date: date
    opens_at: datetime
    square_off_at: datetime
    closes_at: datetime


class MarketCalendar:
    """Answers session queries. Every exchange that has a segment shares its calendar."""

    def __init__(
        self,
        regular_hours: Iterable[RegularHours],
        holidays: dict[tuple[Segment, date], HolidayClosure],
        special_sessions: dict[tuple[Segment, date], SessionTimes],
    ) -> None:
        self._regular_hours = sorted(
            regular_hours, key=lambda hours: hours.effective_from, reverse=True
        )
        self._holidays = holidays
        self._special_sessions = special_sessions

    def get_session(self, segment: Segment, trading_date: date) -> Session | None:
        """Return the session on `trading_date`. A special session overrides every other row."""
        special_times = self._special_sessions.get((segment, trading_date))
        if special_times is not None:
            return _build_session(segment, trading_date, special_times)

        closure = self._holidays.get((segment, trading_date))
        times = self._get_regular_times(segment, trading_date)
        if times is None or trading_date.weekday() >= SATURDAY:
            return None
        session = _build_session(segment, trading_date, times)
        return session if closure is None else _apply_closure(session, closure)

    def get_open_session(self, segment: Segment, now: datetime) -> Session | None:
        session = self.get_session(segment, get_ist_date(now))
        is_open = session is not None and session.opens_at <= now < session.closes_at
        return session if is_open else None

    def is_open(self, segment: Segment, now: datetime) -> bool:
        return self.get_open_session(segment, now) is not None

    def is_past_square_off(self, segment: Segment, now: datetime) -> bool:
        """Return whether `now` is between the square-off time and the close."""
        session = self.get_open_session(segment, now)
        return session is not None and now >= session.square_off_at

    def get_next_session(self, segment: Segment, now: datetime) -> Session:
        """Return the first session that opens after `now`."""
        sessions = self._iterate_sessions(segment, get_ist_date(now), step_days=1)
        return next(session for session in sessions if session.opens_at > now)

    def get_latest_session(self, segment: Segment, now: datetime) -> Session:
        """Return the last session that opened at or before `now`."""
        sessions = self._iterate_sessions(segment, get_ist_date(now), step_days=-1)
        return next(session for session in sessions if session.opens_at <= now)

    def add_trading_days(self, segment: Segment, start_date: date, day_count: int) -> date:
        """Return the date `day_count` sessions after `start_date`, or before it if negative."""
        step_days = 1 if day_count > 0 else -1
        sessions = self._iterate_sessions(segment, start_date + timedelta(step_days), step_days)
        result_date = start_date
        for _ in range(abs(day_count)):
            result_date = next(sessions).trading_date
        return result_date

    def list_sessions(self, segment: Segment, from_date: date, to_date: date) -> list[Session]:
        """Return the sessions from `from_date` to `to_date`, both inclusive."""
        dates = (from_date + timedelta(offset) for offset in range((to_date - from_date).days + 1))
        return [session for day in dates if (session := self.get_session(segment, day))]

    def _get_regular_times(self, segment: Segment, trading_date: date) -> SessionTimes | None:
        for hours in self._regular_hours:
            if hours.segment == segment and hours.effective_from <= trading_date:
                return hours.times
        return None

    def _iterate_sessions(
        self, segment: Segment, start_date: date, step_days: int
    ) -> Iterator[Session]:
        for index in range(MAX_SEARCH_DAYS):
            if session := self.get_session(segment, start_date + timedelta(index * step_days)):
                yield session
        raise LookupError(
            f"segment {segment} has too few sessions within {MAX_SEARCH_DAYS} days of {start_date}"
        )


def _build_session(segment: Segment, trading_date: date, times: SessionTimes) -> Session:
    return Session(
        segment=segment,
        trading_date=trading_date,
        opens_at=combine_ist(trading_date, times.opens_at),
        square_off_at=combine_ist(trading_date, times.square_off_at),
        closes_at=combine_ist(trading_date, times.closes_at),
    )


def _apply_closure(session: Session, closure: HolidayClosure) -> Session | None:
    evening_start = combine_ist(session.trading_date, EVENING_SESSION_START)
    opens_at, closes_at = session.opens_at, session.closes_at
    if closure == HolidayClosure.MORNING:
        opens_at = max(opens_at, evening_start)
    if closure == HolidayClosure.EVENING:
        closes_at = min(closes_at, evening_start)
    if closure == HolidayClosure.FULL_DAY or opens_at >= closes_at:
        return None
    square_off_at = closes_at - (session.closes_at - session.square_off_at)
    return Session(session.segment, session.trading_date, opens_at, square_off_at, closes_at)
