"""A session's closing prices, and the reference values that follow from them."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal

from sqlalchemy import select

from sauda.domain.enums import CandleInterval, Segment
from sauda.domain.time import combine_ist, get_ist_date
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.models.instrument import Instrument
from sauda.services.circuit_limits import clear_option_limits, refresh_circuit_limits
from sauda.services.daily_values import refresh_daily_values
from sauda.services.instruments import build_unexpired_filter
from sauda.services.quotes.store import get_last_quotes
from sauda.services.transactions import transaction


def get_settlement_prices(tokens: Collection[int], trading_date: date) -> dict[int, Decimal]:
    """Return each token's last price on or before `trading_date`, however late this is called."""
    prices = {}
    traded_since_tokens = []
    for token, quote in get_last_quotes(tokens).items():
        if get_ist_date(quote.ts) <= trading_date:
            prices[token] = quote.ltp
        else:
            traded_since_tokens.append(token)
            prices[token] = quote.close or quote.ltp

    last_close = (
        select(Candle.close)
        .where(Candle.token == Instrument.token, Candle.interval == CandleInterval.ONE_DAY)
        .where(Candle.start_time <= combine_ist(trading_date))
        .order_by(Candle.start_time.desc())
        .limit(1)
        .scalar_subquery()
    )
    query = select(Instrument.token, last_close).where(Instrument.token.in_(traded_since_tokens))
    return prices | {token: close for token, close in db.session.execute(query) if close}


def refresh_reference_prices(segment: Segment) -> None:
    """Move the circuit limits and the scanner's baselines on to the latest close."""
    instruments = db.session.execute(
        select(Instrument.token, Instrument.band_percent).where(
            Instrument.segment == segment, build_unexpired_filter()
        )
    ).all()
    with transaction():
        refresh_circuit_limits([token for token, band in instruments if band is not None])
        clear_option_limits(segment)
    refresh_daily_values(token for token, _ in instruments)
