"""NSE's UDiFF bhavcopies: the day's instruments, closes and daily candles."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from sqlalchemy import update

from sauda.adapters.files.table import Row, Table
from sauda.domain import instrument_defaults as defaults
from sauda.domain.enums import CandleInterval, InstrumentType, Segment
from sauda.domain.expiry import calculate_expiry_price
from sauda.domain.money import ZERO
from sauda.domain.quotes import Quote, roll_over
from sauda.domain.time import combine_ist
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.models.instrument import Instrument
from sauda.services.bulk_writes import update_rows, upsert_rows
from sauda.services.daily_values import refresh_daily_values
from sauda.services.day_end.expiry_corrections import correct_expired_positions
from sauda.services.imports.closing_prices import (
    get_closing_time,
    keep_adjusted_closes,
    reject_future_rows,
    save_closing_quotes,
    save_expiry_prices,
    select_current_rows,
)
from sauda.services.imports.instrument_master import (
    SHARE_IDENTITY,
    InstrumentCreator,
    assign_tokens,
    create_indices,
    get_terms_dates,
    link_underlyings,
)
from sauda.services.quotes.store import get_last_quotes, save_quotes
from sauda.services.transactions import run_after_commit


def import_cash_bhavcopy(table: Table) -> None:
    creator = InstrumentCreator()
    for batch in table.read_batches():
        rows = [_describe_share(row) for row in _reject_future_rows(table, batch)]
        _store_day(creator, rows, updated_columns=["series", "lot_size", "tick_size"])
        _withdraw_leverage([row["token"] for row in rows if row["series"] != "EQ"])
    link_underlyings()
    run_after_commit(refresh_daily_values)


def import_derivatives_bhavcopy(table: Table) -> None:
    creator = InstrumentCreator()
    row_by_index_symbol = {}
    for batch in table.read_batches():
        rows = [_describe_contract(row) for row in _reject_future_rows(table, batch)]
        _store_day(creator, rows, updated_columns=["lot_size", "is_delisted"])
        row_by_index_symbol.update({row["symbol"]: row for row in rows if row["is_index"]})
        expiring_rows = [row for row in rows if row["expiry"] == row["trade_date"]]
        save_expiry_prices(expiring_rows, "final_price")
    _store_indices(row_by_index_symbol)
    link_underlyings()
    run_after_commit(correct_expired_positions)
    run_after_commit(refresh_daily_values)


def _reject_future_rows(table: Table, rows: Sequence[Row]) -> list[Row]:
    return reject_future_rows(table, rows, "trade_date", "TradDt")


def _describe_share(row: Row) -> Row:
    tick_size = _fit_tick(defaults.derive_share_tick(row["close"]), row)
    return row | SHARE_IDENTITY | {"tick_size": tick_size, "oi": None}


def _describe_contract(row: Row) -> Row:
    is_option = row["inst_type"] is InstrumentType.OPT
    tick_size = defaults.derive_contract_tick(
        row["underlying_price"],
        is_index=row["is_index"],
        is_option=is_option,
    )
    contract = row | {
        "segment": Segment.FO,
        "is_delisted": False,
        "final_price": row["underlying_price" if is_option else "settlement_price"],
        "tick_size": _fit_tick(tick_size, row),
        # The file counts volume in lots and open interest in units.
        "volume": row["volume"] * row["lot_size"],
    }
    if row["volume"] == 0:
        # An untraded contract's closing prices date from its last trade, which can be weeks old.
        contract |= {"close": _get_settlement_price(contract), "previous_close": ZERO}
    return contract


def _get_settlement_price(row: Row) -> Decimal:
    if row["expiry"] == row["trade_date"]:
        return calculate_expiry_price(row["final_price"], row["strike"], row["opt_type"])
    return Decimal(row["settlement_price"])


def _fit_tick(tick_size: Decimal, row: Row) -> Decimal:
    return defaults.fit_tick_to_prices(tick_size, (row["open"], row["high"], row["low"]))


def _store_day(creator: InstrumentCreator, rows: list[Row], updated_columns: list[str]) -> None:
    """Store every candle, but let a file that fills in history change nothing current."""
    assign_tokens(rows)
    current_rows = select_current_rows(rows)
    creator.create_missing(rows)
    # A master of the same evening is newer: it has the next session's terms.
    date_by_token = get_terms_dates(current_rows)
    newer_rows = [row for row in current_rows if date_by_token[row["token"]] < row["trade_date"]]
    update_rows(Instrument, newer_rows, updated_columns)
    upsert_rows(
        Candle,
        [
            row | {"interval": CandleInterval.ONE_DAY, "start_time": combine_ist(row["trade_date"])}
            for row in rows
            if row["volume"] > 0
        ],
    )
    priced_rows = keep_adjusted_closes([row for row in current_rows if row["close"] > 0])
    save_closing_quotes([_build_quote(row) for row in priced_rows])


def _build_quote(row: Row) -> Quote:
    return Quote(
        token=row["token"],
        segment=row["segment"],
        ltp=row["close"],
        ts=get_closing_time(row["trade_date"]),
        open=row["open"] or None,
        high=row["high"] or None,
        low=row["low"] or None,
        close=row["previous_close"] or None,
        volume=row["volume"],
        traded_value=row["traded_value"],
        oi=row["oi"],
    )


def _withdraw_leverage(tokens: Sequence[int]) -> None:
    """A share that has left series EQ settles trade for trade, and so has no intraday leverage."""
    db.session.connection().execute(
        update(Instrument)
        .where(Instrument.token.in_(tokens), Instrument.series != "EQ", Instrument.max_leverage > 1)
        .values(max_leverage=1)
    )


def _store_indices(row_by_symbol: dict[str, Row]) -> None:
    """Price each index from a row of one of its contracts."""
    token_by_symbol = create_indices(row_by_symbol)
    rows = [row | {"token": token_by_symbol[symbol]} for symbol, row in row_by_symbol.items()]
    last_quotes = get_last_quotes(token_by_symbol.values())
    quotes = []
    for row in select_current_rows(rows):
        price, ts = row["underlying_price"], get_closing_time(row["trade_date"])
        if last_quote := last_quotes.get(row["token"]):
            quotes.append(replace(roll_over(last_quote, row["trade_date"]), ltp=price, ts=ts))
        else:
            quotes.append(Quote(row["token"], Segment.EQ, price, ts))
    save_quotes(quotes)
