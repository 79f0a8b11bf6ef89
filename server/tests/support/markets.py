"""Writes instruments, quotes and daily candles straight to storage, for lists of many rows."""

from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import insert

from dev.server.stand_ins import get_stand_ins
from sauda.domain.enums import CandleInterval, Exchange, InstrumentType, Segment
from sauda.domain.quotes import Quote
from sauda.domain.time import combine_ist
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.models.instrument import Instrument
from sauda.services.context import get_now
from sauda.services.daily_values import refresh_daily_values
from sauda.services.quotes.store import save_quotes

PREVIOUS_TRADING_DATE = date(2027, 1, 8)
NSE_EQUITY = {"exchange": "NSE", "segment": "EQ"}


def insert_instrument(symbol, **fields):
    defaults = {
        "name": symbol,
        "exchange": Exchange.NSE,
        "segment": Segment.EQ,
        "inst_type": InstrumentType.EQ,
        "tick_size": Decimal("0.05"),
    }
    instrument = Instrument(symbol=symbol, **defaults | fields)
    db.session.add(instrument)
    db.session.commit()
    # Otherwise the simulated exchange would move the prices that a test sets.
    get_stand_ins().exchange.mark_scripted(instrument.token)
    return instrument


def insert_contract(symbol, expiry, strike=None, opt_type=None, **fields):
    defaults = {
        "segment": Segment.FO,
        "inst_type": InstrumentType.OPT if strike else InstrumentType.FUT,
    }
    return insert_instrument(
        symbol,
        expiry=date.fromisoformat(expiry),
        strike=strike,
        opt_type=opt_type,
        **defaults | fields,
    )


def save_quote(instrument, ltp, close=100, volume=1000, **fields):
    price = Decimal(ltp)
    defaults = {
        "ts": get_now(),
        "open": price,
        "high": price,
        "low": price,
        "close": close and Decimal(close),
        "volume": volume,
        "traded_value": price * volume,
    }
    save_quotes([Quote(instrument.token, instrument.segment, price, **defaults | fields)])


def save_history(instrument, closes, last_date=PREVIOUS_TRADING_DATE, oi=None):
    """Store one flat daily candle for each close, on consecutive dates up to `last_date`."""
    rows = [
        {
            "token": instrument.token,
            "interval": CandleInterval.ONE_DAY,
            "start_time": combine_ist(last_date - timedelta(days=age_days)),
            **dict.fromkeys(("open", "high", "low", "close"), close),
            "volume": 1000,
            "oi": oi,
        }
        for age_days, close in enumerate(reversed(closes))
    ]
    db.session.execute(insert(Candle), rows)
    refresh_daily_values([instrument.token])


def list_symbols(response):
    assert response.status_code == 200, response.text
    return [item["instrument"]["symbol"] for item in response.json["items"]]
