from datetime import date, time, timedelta
from decimal import Decimal

import pytest

from sauda.domain.calendar import HolidayClosure
from sauda.domain.enums import Segment
from sauda.models.base import db
from sauda.models.calendar import Holiday, SpecialSession
from sauda.services.reference_cache import clear_reference_cache
from tests.support.candles import build_rising_rows, decode_candles, store_candles
from tests.support.server import expect_success, parse_ist

SESSION_MINUTES = 375


@pytest.fixture
def token(server):
    return server.create_instrument(ltp="100")["token"]


def get_page(client, token, interval, **query):
    return expect_success(client.get("/candles", token=token, interval=interval, **query))


def list_start_times(page, time_format="%H:%M"):
    return [row[0].strftime(time_format) for row in decode_candles(page)]


def store_sessions(server, token, days, minute_count=SESSION_MINUTES):
    for day in days:
        rows = build_rising_rows(f"2027-01-{day:02} 09:15", minute_count)
        store_candles(server, token, "1m", rows)


def test_hourly_candles_start_at_the_open_and_the_last_holds_15_minutes(server, client, token):
    store_sessions(server, token, [8])

    candles = decode_candles(get_page(client, token, "1h"))

    assert len(candles) == 7
    assert candles[0] == (parse_ist("2027-01-08 09:15"), 100, 161, 99, 160, 600)
    assert candles[-1] == (parse_ist("2027-01-08 15:15"), 460, 476, 459, 475, 150)


def test_each_session_aligns_to_its_own_open(server, client):
    token = server.create_instrument(ltp="100", exchange="MCX", segment="COM")["token"]
    with server.app.app_context():
        holiday_date, closure = date(2027, 1, 7), HolidayClosure.MORNING
        db.session.add(Holiday(segment=Segment.COM, holiday_date=holiday_date, closure=closure))
        db.session.add(
            SpecialSession(
                segment=Segment.COM,
                trading_date=date(2027, 1, 9),
                opens_at=time(18, 20),
                square_off_at=time(19, 0),
                closes_at=time(19, 30),
            )
        )
        db.session.commit()
        clear_reference_cache()
    for start in ("2027-01-07 17:00", "2027-01-08 09:00", "2027-01-09 18:20"):
        store_candles(server, token, "1m", build_rising_rows(start, 65))

    times = list_start_times(get_page(client, token, "1h"))

    assert times == ["17:00", "18:00", "09:00", "10:00", "18:20", "19:20"]


def test_weekly_candles_start_on_monday_even_without_trading_that_day(server, client, token):
    store_candles(server, token, "1D", build_rising_rows("2026-12-29", 9, timedelta(days=1)))

    assert decode_candles(get_page(client, token, "1W")) == [
        (parse_ist("2026-12-28"), 100, 107, 99, 106, 60),
        (parse_ist("2027-01-04"), 106, 110, 105, 109, 30),
    ]


def test_trades_build_the_current_candle(server, client, token):
    for price in ("101", "103.55", "99.05", "102"):
        server.publish_trade(token, price, qty=5)

    (candle,) = decode_candles(get_page(client, token, "1h"))

    assert candle == (
        parse_ist("2027-01-11 10:15"),
        101,
        *map(Decimal, ("103.55", "99.05")),
        102,
        20,
    )


def test_pages_hold_whole_sessions_and_join_without_gap_or_overlap(server, client, token):
    store_sessions(server, token, [6, 7, 8], minute_count=2)

    newest_page = get_page(client, token, "1m")
    older_page = get_page(client, token, "1m", before=decode_candles(newest_page)[0][0].isoformat())

    assert list_start_times(newest_page, "%d") == ["07", "07", "08", "08"]
    assert list_start_times(older_page, "%d") == ["06", "06"]
    assert (newest_page["hasOlder"], older_page["hasOlder"]) == (True, False)


def test_since_returns_only_the_candles_from_that_time(server, client, token):
    store_sessions(server, token, [8])

    page = get_page(client, token, "5m", since="2027-01-08T15:20:00+05:30")

    assert list_start_times(page) == ["15:20", "15:25"]


def test_data_saver_returns_fewer_and_longer_candles(server, client, token):
    store_sessions(server, token, [4, 5, 6, 7, 8], minute_count=20)

    standard_page = get_page(client, token, "5m")
    saver_page = get_page(client, token, "5m", dataSaver="true")

    assert (standard_page["spanMinutes"], len(standard_page["candles"]["t"])) == (5, 20)
    assert (saver_page["spanMinutes"], len(saver_page["candles"]["t"])) == (10, 6)


def test_a_candle_has_the_open_interest_of_its_last_minute(server, client, token):
    rows = [
        (*row, 500 + index) for index, row in enumerate(build_rising_rows("2027-01-08 09:15", 7))
    ]
    store_candles(server, token, "1m", rows)

    assert get_page(client, token, "5m")["candles"]["oi"] == [504, 506]


def test_prices_keep_four_decimal_places(server, client, token):
    row = (parse_ist("2027-01-08"), *map(Decimal, ("90.2175", "90.3025", "90.1", "90.1525")), 7)
    store_candles(server, token, "1D", [row])

    assert decode_candles(get_page(client, token, "1D")) == [row]


def test_an_instrument_without_candles_gives_an_empty_page(client, token):
    page = get_page(client, token, "1D")

    assert (decode_candles(page), page["hasOlder"]) == ([], False)


@pytest.mark.parametrize(
    ("query", "expected_status"),
    [({"interval": "2m"}, 422), ({"before": "yesterday"}, 422), ({"token": "999999"}, 404)],
)
def test_a_bad_query_is_refused(client, token, query, expected_status):
    response = client.get("/candles", **{"token": token, "interval": "5m"} | query)

    assert response.status_code == expected_status


def test_candles_need_a_session(server, token):
    assert server.get("/candles", token=token, interval="5m").status_code == 401
