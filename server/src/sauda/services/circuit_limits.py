"""Circuit limits, which follow the previous close."""

from collections.abc import Collection, Mapping
from decimal import Decimal

from sqlalchemy import select

from sauda.domain.instrument_defaults import compute_circuit_limits
from sauda.domain.quotes import roll_over
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.bulk_writes import update_rows
from sauda.services.calendar import get_calendar
from sauda.services.context import get_now
from sauda.services.quotes.store import get_last_quotes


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
