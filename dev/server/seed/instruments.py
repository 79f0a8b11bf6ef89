"""Builds the generated market's instruments, each with its history."""

import math
import random
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal

from dev.server.exchange import pricing
from dev.server.seed import expiries
from dev.server.seed.catalogue import FutureProduct, Underlying
from dev.server.seed.history import History, generate_history
from sauda.domain import instrument_defaults as defaults
from sauda.domain.enums import Exchange, InstrumentType, OptionType, Segment
from sauda.models.instrument import Instrument
from sauda.services.calendar import get_calendar
from sauda.services.context import get_now

HISTORY_LENGTH = timedelta(days=420)
FUTURE_EXPIRY_COUNT = 3
FUTURE_DAY_COUNT = 40
OPTION_DAY_COUNT = 5
# Options with 1-minute history: the nearest expiry's strikes within this many steps of the money.
CHARTED_STRIKE_STEPS = 3
CARRY_RATE = 0.06
INDEX_TICK = Decimal("0.05")
# In units. An index has no volume of its own; its contracts' volumes are fractions of this.
INDEX_REFERENCE_VOLUME = 15_000_000


@dataclass(frozen=True)
class SeededInstrument:
    instrument: Instrument
    history: History


def generate_spot_history(
    spec: Underlying | FutureProduct, segment: Segment, daily_volume: float, minute_day_count: int
) -> History:
    calendar, now = get_calendar(), get_now()
    last_date = calendar.get_latest_session(segment, now).trading_date
    return generate_history(
        spec.symbol,
        calendar.list_sessions(segment, last_date - HISTORY_LENGTH, last_date),
        now,
        previous_close=spec.price,
        daily_volatility=pricing.DAILY_VOLATILITY[spec.inst_type],
        daily_volume=daily_volume,
        minute_day_count=minute_day_count,
    )


def build_underlying(spec: Underlying, exchange: Exchange) -> Instrument:
    is_index = spec.inst_type is InstrumentType.INDEX
    series = None if is_index else "EQ"
    return Instrument(
        symbol=spec.symbol,
        name=spec.name,
        exchange=exchange,
        segment=Segment.EQ,
        inst_type=spec.inst_type,
        series=series,
        lot_size=1,
        tick_size=INDEX_TICK if is_index else defaults.derive_share_tick(Decimal(spec.price)),
        max_leverage=defaults.get_default_share_leverage(series),
        band_percent=defaults.get_default_band_percent(spec.inst_type),
    )


def build_futures(spec: Underlying, token: int, spot: History) -> Iterator[SeededInstrument]:
    dates = expiries.list_last_weekday_expiries(spec.expiry_weekday, FUTURE_EXPIRY_COUNT)
    for index, expiry in enumerate(dates):
        recent_spot = spot.keep_recent_days(FUTURE_DAY_COUNT, 2 if index == 0 else 0)
        yield SeededInstrument(
            _build_contract(spec, token, expiry),
            _derive_future_history(recent_spot, expiry, 0.4 / 6**index),
        )


def build_options(spec: Underlying, token: int, spot: History) -> Iterator[SeededInstrument]:
    terms = spec.options
    if terms is None:
        return
    list_dates = (
        expiries.list_weekly_expiries if terms.is_weekly else expiries.list_last_weekday_expiries
    )
    central_step = round(spot.days[-1].close / terms.strike_step)
    charted_spot, uncharted_spot = (
        spot.keep_recent_days(OPTION_DAY_COUNT, count) for count in (1, 0)
    )
    generator = random.Random(spec.symbol)

    for index, expiry in enumerate(list_dates(spec.expiry_weekday, terms.expiry_count)):
        for offset in range(-terms.strikes_each_side, terms.strikes_each_side + 1):
            strike = (central_step + offset) * terms.strike_step
            is_charted = index == 0 and abs(offset) <= CHARTED_STRIKE_STEPS
            for option_type in OptionType:
                # Interest gathers a few strikes out of the money.
                busiest_offset = 3 if option_type is OptionType.CE else -3
                activity = math.exp(-abs(offset - busiest_offset) / 7) * generator.uniform(0.6, 1.4)
                option = _build_contract(spec, token, expiry, strike, option_type)
                history = _derive_option_history(
                    charted_spot if is_charted else uncharted_spot,
                    (option_type, strike, expiry),
                    terms.volatility,
                    0.3 * activity / 3**index,
                )
                yield SeededInstrument(option, history)


def build_product_futures(spec: FutureProduct) -> Iterator[SeededInstrument]:
    is_currency = spec.inst_type is InstrumentType.CUR
    segment = Segment.CDS if is_currency else Segment.COM
    spot = generate_spot_history(spec, segment, 250_000 if is_currency else 18_000, 2)
    margin_percent = defaults.get_default_margin_percent(segment, is_index=False)
    dates = expiries.list_day_of_month_expiries(segment, spec.expiry_day, FUTURE_EXPIRY_COUNT)
    for index, expiry in enumerate(dates):
        future = Instrument(
            symbol=spec.symbol,
            name=spec.name,
            exchange=Exchange.NSE if is_currency else Exchange.MCX,
            segment=segment,
            inst_type=spec.inst_type,
            expiry=expiry,
            lot_size=1,
            tick_size=spec.tick_size,
            price_multiplier=Decimal(spec.price_multiplier),
            margin_percent=margin_percent,
            max_leverage=spec.max_leverage or defaults.derive_contract_leverage(margin_percent),
            band_percent=defaults.get_default_band_percent(spec.inst_type),
        )
        own_spot = spot if index == 0 else spot.keep_recent_days(FUTURE_DAY_COUNT, 0)
        yield SeededInstrument(future, _derive_future_history(own_spot, expiry, 1 / 6**index))


def _build_contract(
    spec: Underlying,
    underlying_token: int,
    expiry: date,
    strike: int | None = None,
    option_type: OptionType | None = None,
) -> Instrument:
    is_index, is_option = spec.inst_type is InstrumentType.INDEX, option_type is not None
    inst_type = InstrumentType.OPT if is_option else InstrumentType.FUT
    margin_percent = defaults.get_default_margin_percent(Segment.FO, is_index=is_index)
    return Instrument(
        symbol=spec.symbol,
        name=spec.name,
        exchange=spec.exchange,
        segment=Segment.FO,
        inst_type=inst_type,
        expiry=expiry,
        strike=None if strike is None else Decimal(strike),
        opt_type=option_type,
        underlying_token=underlying_token,
        lot_size=spec.lot_size,
        tick_size=defaults.derive_contract_tick(
            Decimal(spec.price), is_index=is_index, is_option=is_option
        ),
        max_order_qty=spec.max_order_qty,
        margin_percent=margin_percent,
        max_leverage=defaults.derive_contract_leverage(margin_percent),
        band_percent=defaults.get_default_band_percent(inst_type),
    )


def _derive_future_history(spot: History, expiry: date, volume_ratio: float) -> History:
    basis = 1 + CARRY_RATE * pricing.compute_years_to_expiry(expiry, get_now())
    return spot.scale_history(basis, volume_ratio)


def _derive_option_history(
    spot: History, contract: tuple[OptionType, int, date], volatility: float, volume_ratio: float
) -> History:
    option_type, strike, expiry = contract
    moneyness = math.log(strike / spot.days[-1].close)
    skewed_volatility = volatility * (1 - 1.5 * moneyness + 25 * moneyness**2)

    def compute_price(price: float, time: datetime) -> float:
        years = pricing.compute_years_to_expiry(expiry, time)
        return pricing.compute_option_price(option_type, price, strike, years, skewed_volatility)

    return spot.derive_history(compute_price, volume_ratio)
