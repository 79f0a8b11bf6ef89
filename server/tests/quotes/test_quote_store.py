from decimal import Decimal

import pytest
from sqlalchemy import select

from sauda.domain.enums import CandleInterval, Segment
from sauda.domain.quotes import MarketState, Tick
from sauda.domain.time import IST
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.services.context import build_redis_key, get_now, get_redis
from sauda.services.quotes.feed_state import get_market_states
from sauda.services.quotes.ingestion import flush_market_data, ingest_ticks
from sauda.services.quotes.store import get_quote, get_quotes
from tests.support.database import record_statements

pytestmark = pytest.mark.usefixtures("app_context")


@pytest.fixture
def token(server):
    return int(server.create_instrument(ltp="200")["token"])


def publish_trades(server, token, *trades):
    for price, qty in trades:
        server.publish_trade(str(token), price, qty)


def list_candles(token, interval):
    candles = db.session.scalars(
        select(Candle)
        .filter_by(token=token, interval=interval)
        .order_by(Candle.start_time)
        .execution_options(populate_existing=True)
    )
    return [
        (f"{c.start_time.astimezone(IST):%d %H:%M}", c.open, c.high, c.low, c.close, c.volume)
        for c in candles
    ]


def test_trades_build_the_days_quote(server, token):
    publish_trades(server, token, (201, 10), (205, 5), (198, 1), (204, 4))

    quote = get_quote(token)
    assert (quote.open, quote.high, quote.low, quote.ltp) == (201, 205, 198, 204)
    assert (quote.volume, quote.traded_value) == (20, 2010 + 1025 + 198 + 816)


def test_traded_value_includes_the_price_multiplier(server):
    token = int(server.create_instrument(ltp="100", segment="COM", priceMultiplier="100")["token"])

    publish_trades(server, token, (100, 2))

    assert get_quote(token).traded_value == 20_000


def test_after_the_close_the_change_is_against_the_previous_close(server, token):
    publish_trades(server, token, (204, 1))

    server.advance_clock("2027-01-11 18:00")

    quote = get_quote(token)
    assert (quote.ltp - quote.close, quote.change_percent) == (4, 2)


def test_previous_close_holds_until_the_next_open(server, token):
    publish_trades(server, token, (204, 1))

    server.advance_clock("2027-01-12 09:10")

    assert get_quote(token).close == 200


def test_next_open_makes_the_last_price_the_close(server, token):
    publish_trades(server, token, (204, 1))

    server.advance_clock("2027-01-12 09:15")

    quote = get_quote(token)
    assert (quote.ltp, quote.close, quote.open, quote.volume) == (204, 204, None, 0)


def test_empty_redis_loses_no_quote(server, token):
    publish_trades(server, token, (201, 10), (204, 5))
    expected_quote = get_quote(token)

    get_redis().delete(build_redis_key("quotes"))

    assert get_quote(token) == expected_quote


def test_cached_quotes_need_no_query(server, token):
    get_quote(token)

    with record_statements(server.app) as statements:
        get_quotes([token])

    assert statements == []


def test_unknown_token_has_no_quote(server):
    assert get_quotes([2_000_000_000]) == {}


def test_trades_build_minute_and_daily_candles(server, token):
    server.advance_clock("2027-01-11 12:00")
    ingest_ticks([Tick(token, get_now(), Decimal(price), 10) for price in (201, 205)])
    flush_market_data()
    minute_end = get_now().replace(second=59)
    ingest_ticks([Tick(token, minute_end, Decimal(price), 5) for price in (198, 202)])
    server.advance_clock("2027-01-11 12:30")
    ingest_ticks([Tick(token, get_now().replace(second=0), Decimal(203), 1)])
    flush_market_data()

    assert list_candles(token, CandleInterval.ONE_MINUTE) == [
        ("11 12:00", 201, 205, 198, 202, 30),
        ("11 12:30", 203, 203, 203, 203, 1),
    ]
    assert list_candles(token, CandleInterval.ONE_DAY) == [("11 00:00", 201, 205, 198, 203, 31)]


def test_new_day_starts_a_new_daily_candle(server, token):
    publish_trades(server, token, (204, 7))
    server.advance_clock("2027-01-12 10:00")

    publish_trades(server, token, (210, 3))

    assert list_candles(token, CandleInterval.ONE_DAY)[1] == ("12 00:00", 210, 210, 210, 210, 3)


def test_exchange_totals_cover_trades_missed_in_an_outage(server, token):
    publish_trades(server, token, (201, 10))

    ingest_ticks([Tick(token, get_now(), Decimal(202), 1, day_high=Decimal(209), day_volume=500)])

    quote = get_quote(token)
    assert (quote.high, quote.volume) == (209, 500)


def test_trade_of_an_earlier_day_is_ignored(server, token):
    first_day = get_now()
    server.advance_clock("2027-01-12 10:00")
    publish_trades(server, token, (210, 3))

    ingest_ticks([Tick(token, first_day, Decimal(190), 1)])

    assert get_quote(token).ltp == 210


def test_yesterdays_trade_repeated_before_the_open_changes_nothing(server, token):
    publish_trades(server, token, (204, 7))
    expected_quote = get_quote(token)
    server.advance_clock("2027-01-12 08:30")

    ingest_ticks([Tick(token, expected_quote.ts, Decimal(204), 7)])

    assert get_quote(token) == expected_quote


def test_tick_of_an_unknown_token_does_not_stop_the_others(server, token):
    now = get_now()

    ingest_ticks([Tick(2_000_000_000, now, Decimal(1), 1), Tick(token, now, Decimal(201), 1)])
    flush_market_data()

    assert get_quote(token).ltp == 201


def test_each_segment_has_its_own_state(server):
    server.advance_clock("2027-01-11 16:00")

    server.post("/dev/feed", {"downSegments": ["EQ", "COM"]})

    assert get_market_states() == {
        Segment.EQ: MarketState.CLOSED,
        Segment.FO: MarketState.CLOSED,
        Segment.CDS: MarketState.OPEN,
        Segment.COM: MarketState.FEED_DOWN,
    }


def test_feed_is_down_without_a_gateway(server):
    assert get_market_states()[Segment.EQ] is MarketState.FEED_DOWN
