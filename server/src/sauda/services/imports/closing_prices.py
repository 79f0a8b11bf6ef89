"""Stores a file's closing prices without undoing anything newer."""

from collections.abc import Sequence
from datetime import date, datetime, time

from sqlalchemy import func, select

from sauda.adapters.files.table import Row, Table
from sauda.domain.enums import Exchange
from sauda.domain.expiry import calculate_expiry_price
from sauda.domain.quotes import Quote, roll_over
from sauda.domain.time import combine_ist, get_ist_date
from sauda.models.base import db
from sauda.models.corporate_action import CorporateAction
from sauda.models.expiry_price import ExpiryPrice
from sauda.models.instrument import Instrument
from sauda.services.bulk_writes import upsert_rows
from sauda.services.circuit_limits import set_circuit_limits
from sauda.services.context import get_today
from sauda.services.quotes.store import get_last_quotes, save_quotes

CLOSING_TIME = time(15, 30)


def get_closing_time(day: date) -> datetime:
    return combine_ist(day, CLOSING_TIME)


def reject_future_rows(table: Table, rows: Sequence[Row], name: str, column: str) -> list[Row]:
    """Return the rows whose date `name` is not after today, and reject the others."""
    today = get_today()
    return table.keep_rows(rows, lambda row: row[name] <= today, column, "Is in the future.")


def select_current_rows(rows: Sequence[Row]) -> list[Row]:
    """Leave out a row whose instrument has a price, split or bonus after its "trade_date"."""
    quotes = get_last_quotes(row["token"] for row in rows if row["token"] is not None)
    ex_date_by_symbol = _get_last_ex_dates()
    return [
        row
        for row in rows
        if ex_date_by_symbol.get((row["exchange"], row["symbol"]), date.min) <= row["trade_date"]
        and (
            row["token"] not in quotes or get_ist_date(quotes[row["token"]].ts) <= row["trade_date"]
        )
    ]


def keep_adjusted_closes(rows: Sequence[Row]) -> list[Row]:
    """On an ex-date, replace the file's "previous_close", which may be unadjusted, with ours."""
    ex_date_by_symbol = _get_last_ex_dates()
    quotes = get_last_quotes(
        row["token"]
        for row in rows
        if ex_date_by_symbol.get((row["exchange"], row["symbol"])) == row["trade_date"]
    )
    return [
        row | {"previous_close": roll_over(quotes[row["token"]], row["trade_date"]).close}
        if row["token"] in quotes
        else row
        for row in rows
    ]


def _get_last_ex_dates() -> dict[tuple[Exchange, str], date]:
    query = (
        select(Instrument.exchange, Instrument.symbol, func.max(CorporateAction.ex_date))
        .join(CorporateAction)
        .where(CorporateAction.applied_at.is_not(None))
        .group_by(Instrument.exchange, Instrument.symbol)
    )
    return {(exchange, symbol): day for exchange, symbol, day in db.session.execute(query)}


def save_closing_quotes(quotes: Sequence[Quote]) -> None:
    save_quotes(quotes)
    set_circuit_limits({quote.token: quote.ltp for quote in quotes})


def build_newer_quotes(rows: Sequence[Row]) -> list[Quote]:
    """Return a bare quote for each "close" that is from a later day than the stored price."""
    quotes = get_last_quotes(row["token"] for row in rows)
    return [
        Quote(row["token"], row["segment"], row["close"], get_closing_time(row["close_date"]))
        for row in rows
        if row["token"] not in quotes or get_ist_date(quotes[row["token"]].ts) < row["close_date"]
    ]


def save_expiry_prices(rows: Sequence[Row], name: str) -> None:
    """Store each row's final settlement price `name`, which for an option is its underlying's."""
    upsert_rows(
        ExpiryPrice,
        [
            {
                "token": row["token"],
                "price": calculate_expiry_price(row[name], row["strike"], row["opt_type"]),
            }
            for row in rows
        ],
    )
