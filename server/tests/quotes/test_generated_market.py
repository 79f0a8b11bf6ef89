"""The seed takes seconds, so these tests share one seeded database."""

from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import func, select, text

from dev.server.app import create_dev_app
from dev.server.exchange.random_market import RandomMarket
from dev.server.seed.logins import seed_logins
from dev.server.seed.market import seed_market
from dev.server.stand_ins import get_stand_ins
from dev.server.storage import delete_redis_keys
from sauda.domain.enums import CandleInterval, InstrumentType, Segment
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.models.holding import Holding
from sauda.models.instrument import Instrument
from sauda.services.context import get_now
from sauda.services.quotes.store import get_quotes
from tests.support.database import restore_rows
from tests.support.server import START_TIME


@pytest.fixture(scope="module")
def seeded_app(config, migrated_rows):
    app = create_dev_app(config)
    with app.app_context():
        get_stand_ins().clock.set_now(START_TIME)
        seed_market()
        seed_logins()
        db.session.execute(text("ANALYZE"))
        db.session.commit()
    yield app
    with app.app_context():
        restore_rows(migrated_rows)
        db.engine.dispose()
    delete_redis_keys(config.redis_url, config.redis_prefix)


@pytest.fixture
def instruments(seeded_app):
    with seeded_app.app_context():
        yield db.session.scalars(select(Instrument).order_by(Instrument.token)).all()


def find_instrument(instruments, symbol, inst_type):
    return next(
        each for each in instruments if (each.symbol, each.inst_type) == (symbol, inst_type)
    )


def generate_ticks(tokens, step_count, start_time=None):
    market, start_time = RandomMarket(), start_time or get_now()
    return [
        market.generate_ticks(tokens, set(), set(Segment), start_time + timedelta(seconds=index))
        for index in range(step_count)
    ]


def test_every_price_is_on_its_tick_and_inside_its_circuit_band(instruments):
    quotes = get_quotes(each.token for each in instruments)

    for instrument in instruments:
        ltp = quotes[instrument.token].ltp
        assert ltp % instrument.tick_size == 0
        assert (instrument.circuit_low or ltp) <= ltp <= (instrument.circuit_high or ltp)


def test_market_has_the_contracts_that_the_acceptance_checks_need(instruments):
    assert find_instrument(instruments, "MARUTI", InstrumentType.FUT).lot_size == 50
    assert find_instrument(instruments, "USDINR", InstrumentType.CUR).max_leverage == 60


def test_shares_have_more_than_a_year_of_daily_candles(instruments):
    token = find_instrument(instruments, "IDEA", InstrumentType.EQ).token

    first_time = db.session.scalar(
        select(func.min(Candle.start_time)).filter_by(token=token, interval=CandleInterval.ONE_DAY)
    )

    assert START_TIME - first_time > timedelta(days=400)


def test_every_candle_has_its_open_and_close_within_its_range(instruments):
    is_invalid = (Candle.high < func.greatest(Candle.open, Candle.close)) | (
        Candle.low > func.least(Candle.open, Candle.close)
    )

    assert db.session.scalar(select(func.count()).select_from(Candle).where(is_invalid)) == 0


def test_active_trader_has_holdings(instruments):
    holdings = db.session.scalars(select(Holding).filter_by(client_id="SD1002")).all()

    assert len(holdings) == 7


def test_future_follows_its_underlying(instruments):
    future = find_instrument(instruments, "NIFTY", InstrumentType.FUT)

    steps = [
        {tick.token: tick.price for tick in ticks} for ticks in generate_ticks({future.token}, 30)
    ]

    ratios = [
        step[future.token] / step[future.underlying_token] for step in steps if future.token in step
    ]
    assert len(ratios) > 5
    assert max(ratios) - min(ratios) < Decimal("0.00002")


def test_option_continues_from_its_seeded_price(instruments):
    options = [each for each in instruments if each.symbol == "NIFTY" and each.is_option]
    option = options[40]
    seeded_price = get_quotes([option.token])[option.token].ltp

    ticks = [tick for ticks in generate_ticks({option.token}, 20) for tick in ticks]

    price = next(tick.price for tick in ticks if tick.token == option.token)
    assert abs(price / seeded_price - 1) < Decimal("0.15")


def test_watched_share_has_five_levels_of_depth_each_side(instruments):
    token = find_instrument(instruments, "RELIANCE", InstrumentType.EQ).token

    ticks = [tick for ticks in generate_ticks({token}, 5) for tick in ticks]

    depth = next(tick.depth for tick in ticks if tick.token == token)
    assert (len(depth.bids), len(depth.asks)) == (5, 5)
    assert depth.bids[0].price < depth.asks[0].price


def test_only_open_segments_tick(instruments):
    segments = {each.token: each.segment for each in instruments}

    steps = generate_ticks(set(segments), 2, START_TIME.replace(hour=18))

    assert {segments[tick.token] for ticks in steps for tick in ticks} == {Segment.COM}
