"""Contract expiry dates. One that falls on a holiday moves to the previous trading day."""

from collections.abc import Callable
from datetime import date, timedelta
from itertools import count, islice

from sauda.domain.enums import Segment
from sauda.services.calendar import get_calendar
from sauda.services.context import get_today

WEEK = timedelta(days=7)


def list_weekly_expiries(weekday: int, expiry_count: int) -> list[date]:
    return _list_expiries(Segment.FO, lambda day: day.weekday() == weekday, expiry_count)


def list_last_weekday_expiries(weekday: int, expiry_count: int) -> list[date]:
    def is_last_weekday(day: date) -> bool:
        return day.weekday() == weekday and (day + WEEK).month != day.month

    return _list_expiries(Segment.FO, is_last_weekday, expiry_count)


def list_day_of_month_expiries(
    segment: Segment, day_of_month: int, expiry_count: int
) -> list[date]:
    return _list_expiries(segment, lambda day: day.day == day_of_month, expiry_count)


def _list_expiries(
    segment: Segment, is_nominal_expiry: Callable[[date], bool], expiry_count: int
) -> list[date]:
    calendar, today = get_calendar(), get_today()
    nominal_dates = filter(is_nominal_expiry, (today + timedelta(offset) for offset in count()))
    dates = (calendar.add_trading_days(segment, day + timedelta(1), -1) for day in nominal_dates)
    # Today's expiry is left out, so that a new database's contracts outlast its first day.
    return list(islice((day for day in dates if day > today), expiry_count))
