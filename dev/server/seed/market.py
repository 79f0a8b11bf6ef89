"""Fills a new development database with the generated market."""

import random
from collections.abc import Iterator
from decimal import Decimal
from typing import cast

import psycopg

from dev.server.seed import instruments as builders
from dev.server.seed.catalogue import BSE_SYMBOLS, FUTURE_PRODUCTS, INDICES, read_shares
from dev.server.seed.history import Bar
from dev.server.seed.instruments import SeededInstrument
from sauda.domain.enums import CandleInterval, Exchange, InstrumentType, Segment
from sauda.domain.quotes import Quote
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.circuit_limits import refresh_circuit_limits
from sauda.services.daily_values import refresh_daily_values
from sauda.services.quotes.store import save_quotes
from sauda.services.transactions import transaction

# The indices and the most traded shares get a longer 1-minute history than the rest.
HEADLINE_COUNT = 14
HEADLINE_MINUTE_DAY_COUNT = 6
OTHER_MINUTE_DAY_COUNT = 2
TOP_SHARE_TURNOVER_RUPEES = 2.5e10
BSE_VOLUME_RATIO = 0.06

COPY_CANDLES = (
    "COPY candles (token, interval, start_time, open, high, low, close, volume, oi) FROM STDIN"
)


def seed_market() -> None:
    with transaction():
        seeded = list(_add_instruments())
        db.session.flush()
        _copy_candles(seeded)
        save_quotes(map(_build_quote, seeded))
        tokens = [each.instrument.token for each in seeded]
        refresh_circuit_limits(tokens)
        refresh_daily_values(tokens)


def _add_instruments() -> Iterator[SeededInstrument]:
    specs = [*INDICES, *read_shares()]
    underlyings = [builders.build_underlying(spec, spec.exchange) for spec in specs]
    db.session.add_all(underlyings)
    db.session.flush()

    for rank, (spec, underlying) in enumerate(zip(specs, underlyings, strict=True)):
        is_index = spec.inst_type is InstrumentType.INDEX
        share_volume = TOP_SHARE_TURNOVER_RUPEES / (1 + rank / 8) / spec.price
        spot = builders.generate_spot_history(
            spec,
            Segment.EQ,
            builders.INDEX_REFERENCE_VOLUME if is_index else share_volume,
            HEADLINE_MINUTE_DAY_COUNT if rank < HEADLINE_COUNT else OTHER_MINUTE_DAY_COUNT,
        )
        yield SeededInstrument(underlying, spot)

        related: list[SeededInstrument] = []
        if spec.symbol in BSE_SYMBOLS:
            recent_spot = spot.keep_recent_days(len(spot.days), OTHER_MINUTE_DAY_COUNT)
            history = recent_spot.scale_history(1, BSE_VOLUME_RATIO)
            related.append(SeededInstrument(builders.build_underlying(spec, Exchange.BSE), history))
        if spec.lot_size:
            related += builders.build_futures(spec, underlying.token, spot)
            related += builders.build_options(spec, underlying.token, spot)
        db.session.add_all(each.instrument for each in related)
        yield from related

    for product in FUTURE_PRODUCTS:
        futures = list(builders.build_product_futures(product))
        db.session.add_all(each.instrument for each in futures)
        yield from futures


def _copy_candles(seeded: list[SeededInstrument]) -> None:
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor().copy(COPY_CANDLES) as copy:
        for each in seeded:
            instrument, history = each.instrument, each.history
            tick_size = instrument.tick_size
            for interval, bars in (
                (CandleInterval.ONE_DAY.value, history.days),
                (CandleInterval.ONE_MINUTE.value, history.minutes),
            ):
                for bar, oi in zip(bars, _generate_open_interest(each, len(bars)), strict=True):
                    prices = _round_prices(bar, tick_size)
                    volume = _round_volume(bar.volume, instrument)
                    copy.write_row(
                        (instrument.token, interval, bar.start_time, *prices, volume, oi)
                    )


def _build_quote(seeded: SeededInstrument) -> Quote:
    instrument = seeded.instrument
    previous_day, day = seeded.history.days[-2:]
    open_, high, low, ltp = _round_prices(day, instrument.tick_size)
    volume = _round_volume(day.volume, instrument)
    return Quote(
        token=instrument.token,
        segment=instrument.segment,
        ltp=ltp,
        ts=day.end_time,
        open=open_,
        high=high,
        low=low,
        close=_round_prices(previous_day, instrument.tick_size)[-1],
        volume=volume,
        traded_value=volume * ltp * instrument.price_multiplier,
        oi=_generate_open_interest(seeded, 1)[0],
    )


def _generate_open_interest(seeded: SeededInstrument, bar_count: int) -> list[int | None]:
    """Walk backwards, so that series of any length end on the same value."""
    instrument, days = seeded.instrument, seeded.history.days
    if instrument.segment is Segment.EQ:
        return [None] * bar_count
    generator = random.Random(instrument.token)
    oi = 2 * days[-2].volume
    step_deviation = 0.05 if bar_count == len(days) else 0.002
    values: list[int | None] = []
    for _ in range(bar_count):
        values.append(_round_volume(oi, instrument))
        oi *= generator.lognormvariate(0, step_deviation)
    return values[::-1]


def _round_prices(bar: Bar, tick_size: Decimal) -> list[Decimal]:
    tick = float(tick_size)
    return [tick_size * (round(price / tick) or 1) for price in bar.prices]


def _round_volume(volume: float, instrument: Instrument) -> int:
    if instrument.inst_type is InstrumentType.INDEX:
        return 0
    return round(volume / instrument.lot_size) * instrument.lot_size
