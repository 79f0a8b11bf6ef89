from datetime import UTC, date, datetime, time

import pytest

from sauda.domain.calendar import HolidayClosure, MarketCalendar, RegularHours, SessionTimes
from sauda.domain.enums import Segment
from sauda.domain.time import IST

EQUITY_TIMES = SessionTimes(time(9, 15), time(15, 20), time(15, 30))
COMMODITY_TIMES = SessionTimes(time(9), time(23, 5), time(23, 30))
FRIDAY, SUNDAY, MONDAY, TUESDAY = (date(2027, 1, day) for day in (8, 10, 11, 12))


def build_calendar(holidays=None, special_sessions=None, extra_hours=()):
    hours = [
        RegularHours(Segment.EQ, date(2020, 1, 1), EQUITY_TIMES),
        RegularHours(Segment.COM, date(2020, 1, 1), COMMODITY_TIMES),
    ]
    return MarketCalendar([*hours, *extra_hours], holidays or {}, special_sessions or {})


def build_time(day, hour, minute=0):
    return datetime.combine(day, time(hour, minute), IST)


@pytest.mark.parametrize(
    ("hour", "minute", "expected"), [(9, 14, False), (9, 15, True), (15, 29, True), (15, 30, False)]
)
def test_session_includes_its_open_and_excludes_its_close(hour, minute, expected):
    assert build_calendar().is_open(Segment.EQ, build_time(MONDAY, hour, minute)) is expected


def test_time_in_another_zone_is_compared_in_ist():
    assert build_calendar().is_open(Segment.EQ, datetime(2027, 1, 11, 4, 0, tzinfo=UTC))


def test_weekend_has_no_session():
    assert build_calendar().get_session(Segment.EQ, SUNDAY) is None


def test_holiday_closes_only_its_segment():
    calendar = build_calendar({(Segment.EQ, MONDAY): HolidayClosure.FULL_DAY})

    assert not calendar.is_open(Segment.EQ, build_time(MONDAY, 11))
    assert calendar.is_open(Segment.COM, build_time(MONDAY, 11))


def test_morning_holiday_opens_at_the_evening_session():
    calendar = build_calendar({(Segment.COM, MONDAY): HolidayClosure.MORNING})

    session = calendar.get_session(Segment.COM, MONDAY)

    assert session.opens_at == build_time(MONDAY, 17)
    assert session.square_off_at == build_time(MONDAY, 23, 5)


def test_evening_holiday_moves_square_off_with_the_close():
    calendar = build_calendar({(Segment.COM, MONDAY): HolidayClosure.EVENING})

    session = calendar.get_session(Segment.COM, MONDAY)

    assert session.square_off_at == build_time(MONDAY, 16, 35)
    assert session.closes_at == build_time(MONDAY, 17)


def test_morning_holiday_closes_a_segment_without_an_evening_session():
    calendar = build_calendar({(Segment.EQ, MONDAY): HolidayClosure.MORNING})

    assert calendar.get_session(Segment.EQ, MONDAY) is None


def test_special_session_opens_on_a_weekend_holiday():
    calendar = build_calendar(
        {(Segment.EQ, SUNDAY): HolidayClosure.FULL_DAY},
        {(Segment.EQ, SUNDAY): SessionTimes(time(18), time(18, 50), time(19))},
    )

    assert calendar.is_open(Segment.EQ, build_time(SUNDAY, 18, 30))


def test_new_hours_apply_from_their_date():
    later_times = SessionTimes(time(9, 15), time(15, 35), time(15, 45))
    calendar = build_calendar(extra_hours=[RegularHours(Segment.EQ, TUESDAY, later_times)])

    assert not calendar.is_open(Segment.EQ, build_time(MONDAY, 15, 40))
    assert calendar.is_open(Segment.EQ, build_time(TUESDAY, 15, 40))


@pytest.mark.parametrize(("minute", "expected"), [(19, False), (20, True), (30, False)])
def test_square_off_period_ends_at_the_close(minute, expected):
    now = build_time(MONDAY, 15, minute)

    assert build_calendar().is_past_square_off(Segment.EQ, now) is expected


def test_next_session_skips_a_weekend_and_a_holiday():
    calendar = build_calendar({(Segment.EQ, MONDAY): HolidayClosure.FULL_DAY})

    assert calendar.get_next_session(Segment.EQ, build_time(FRIDAY, 18)).trading_date == TUESDAY


def test_latest_session_before_the_open_is_the_previous_trading_day():
    session = build_calendar().get_latest_session(Segment.EQ, build_time(MONDAY, 9))

    assert session.trading_date == FRIDAY


@pytest.mark.parametrize(
    ("start_date", "day_count", "expected"),
    [(FRIDAY, 1, MONDAY), (TUESDAY, -2, FRIDAY), (SUNDAY, 0, SUNDAY)],
)
def test_trading_day_arithmetic_skips_closed_days(start_date, day_count, expected):
    assert build_calendar().add_trading_days(Segment.EQ, start_date, day_count) == expected


def test_segment_without_hours_raises_instead_of_searching_forever():
    with pytest.raises(LookupError, match="segment CDS"):
        build_calendar().get_next_session(Segment.CDS, build_time(MONDAY, 11))
