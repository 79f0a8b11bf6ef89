"""Circuit limits, which follow the previous close."""

from collections.abc import Collection, Mapping
from decimal import Decimal

from sqlalchemy import func, select, update

from sauda.domain.enums import InstrumentType, Segment
from sauda.domain.instrument_defaults import compute_circuit_limits
from sauda.domain.quotes import roll_over
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.stored_quote import StoredQuote
from sauda.services.array_filter import build_array_filter
from sauda.services.bulk_writes import update_rows
from sauda.services.calendar import get_calendar
from sauda.services.context import get_now
from sauda.services.quotes.store import get_last_quotes

MOVING_BAND_STEP = Decimal("0.05")
MOVING_BAND_THRESHOLD = Decimal("0.01")


def set_circuit_limits(close_by_token: Mapping[int, Decimal]) -> None:
    """Centre each instrument's limits on its close. One without a band loses its limits."""
    rows = []
    for token, band_percent, tick_size in db.session.execute(
        select(Instrument.token, Instrument.band_percent, Instrument.tick_size).where(
            Instrument.token.in_(close_by_token)
        )
    ):
        low, high = (
            compute_circuit_limits(close_by_token[token], band_percent, tick_size)
            if band_percent is not None
            else (None, None)
        )
        rows.append({"token": token, "circuit_low": low, "circuit_high": high})
    update_rows(Instrument, rows, ["circuit_low", "circuit_high"])


def refresh_circuit_limits(tokens: Collection[int]) -> None:
    """Set the limits for the session that is open, or else for the next one."""
    calendar, now = get_calendar(), get_now()
    quotes = get_last_quotes(tokens).values()
    trading_dates = {
        segment: (
            calendar.get_open_session(segment, now) or calendar.get_next_session(segment, now)
        ).trading_date
        for segment in {quote.segment for quote in quotes}
    }
    closes = {quote.token: roll_over(quote, trading_dates[quote.segment]).close for quote in quotes}
    set_circuit_limits({token: close for token, close in closes.items() if close is not None})


def widen_moving_bands(tokens: Collection[int]) -> None:
    """Move out by 5% each moving limit that the stored last price is within 1% of.

    The feed does not report the exchange's own move. Without this one, the server would refuse
    exits at prices that the exchange accepts.
    """
    ltp, tick_size = StoredQuote.ltp, Instrument.tick_size
    statement = update(Instrument).where(
        build_array_filter(Instrument.token, tokens),
        Instrument.token == StoredQuote.token,
        Instrument.has_moving_band,
    )
    connection = db.session.connection()
    connection.execute(
        statement.where(Instrument.circuit_high <= ltp * (1 + MOVING_BAND_THRESHOLD)).values(
            circuit_high=func.ceil(ltp * (1 + MOVING_BAND_STEP) / tick_size) * tick_size
        )
    )
    connection.execute(
        statement.where(Instrument.circuit_low >= ltp * (1 - MOVING_BAND_THRESHOLD)).values(
            circuit_low=func.greatest(func.floor(ltp * (1 - MOVING_BAND_STEP) / tick_size), 1)
            * tick_size
        )
    )


def clear_option_limits(segment: Segment) -> None:
    """Drop the limits that a contract master set, which hold for one day only."""
    db.session.connection().execute(
        update(Instrument)
        .where(Instrument.segment == segment, Instrument.inst_type == InstrumentType.OPT)
        .where(Instrument.band_percent.is_(None), Instrument.circuit_high.is_not(None))
        .values(circuit_low=None, circuit_high=None)
    )
