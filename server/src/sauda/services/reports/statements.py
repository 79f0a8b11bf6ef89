"""The trade book and the ledger as CSV files."""

import codecs
import csv
from collections.abc import Iterable, Iterator, Sequence
from datetime import date, datetime
from tempfile import SpooledTemporaryFile
from typing import IO, TypeVar

from sqlalchemy import ColumnElement, select

from sauda.domain.spreadsheet import Cell, format_cell
from sauda.domain.time import IST
from sauda.models.base import db
from sauda.models.funds import LedgerEntry
from sauda.models.order import IS_NOT_BUSTED, Trade

Row = TypeVar("Row", Trade, LedgerEntry)

FETCH_SIZE = 1000
MAX_MEMORY_BYTES = 1024 * 1024

TRADE_COLUMNS = (
    *("Time (IST)", "Trade ID", "Order ID", "Exchange", "Segment", "Instrument", "Expiry"),
    *("Side", "Product", "Quantity", "Price", "Value", "Charges", "Realised P&L"),
)
LEDGER_COLUMNS = ("Time (IST)", "Type", "Description", "Debit", "Credit", "Balance")


def write_trade_book(client_id: str, from_date: date, to_date: date) -> IO[bytes]:
    trades = _iterate_rows(Trade, client_id, from_date, to_date, IS_NOT_BUSTED)
    return _write_csv(TRADE_COLUMNS, map(_list_trade_cells, trades))


def write_all_trades(trading_date: date) -> IO[bytes]:
    """Write every client's trades of one day, for the back office."""
    trades = db.session.scalars(
        select(Trade)
        .where(Trade.trading_date == trading_date, IS_NOT_BUSTED)
        .order_by(Trade.id)
        .execution_options(yield_per=FETCH_SIZE)
    )
    rows = ((trade.client_id, trade.execution_id, *_list_trade_cells(trade)) for trade in trades)
    return _write_csv(("Client ID", "Execution ID", *TRADE_COLUMNS), rows)


def write_ledger(client_id: str, from_date: date, to_date: date) -> IO[bytes]:
    entries = _iterate_rows(LedgerEntry, client_id, from_date, to_date)
    return _write_csv(LEDGER_COLUMNS, map(_list_ledger_cells, entries))


def _iterate_rows(
    model: type[Row],
    client_id: str,
    from_date: date,
    to_date: date,
    *conditions: ColumnElement[bool],
) -> Iterator[Row]:
    yield from db.session.scalars(
        select(model)
        .where(model.client_id == client_id, model.trading_date.between(from_date, to_date))
        .where(*conditions)
        .order_by(model.trading_date, model.id)
        .execution_options(yield_per=FETCH_SIZE)
    )


def _list_trade_cells(trade: Trade) -> Sequence[Cell]:
    instrument = trade.instrument
    return (
        *(_format_time(trade.ts), trade.id, trade.order_id),
        *(instrument.exchange, instrument.segment, instrument.display_name),
        instrument.expiry.isoformat() if instrument.expiry else None,
        *(trade.side, trade.product, trade.qty, trade.price),
        *(trade.value, trade.charges, trade.realised_pnl),
    )


def _list_ledger_cells(entry: LedgerEntry) -> Sequence[Cell]:
    debit, credit = (-entry.amount, None) if entry.amount < 0 else (None, entry.amount)
    time_text = _format_time(entry.created_at)
    return time_text, entry.kind, entry.description, debit, credit, entry.balance


def _format_time(moment: datetime) -> str:
    return f"{moment.astimezone(IST):%Y-%m-%d %H:%M:%S}"


def _write_csv(columns: Sequence[str], rows: Iterable[Sequence[Cell]]) -> IO[bytes]:
    """Return a temporary file at its start. The caller closes it."""
    file = SpooledTemporaryFile(MAX_MEMORY_BYTES)  # noqa: SIM115
    writer = csv.writer(codecs.getwriter("utf-8")(file))
    writer.writerow(columns)
    writer.writerows(map(format_cell, row) for row in rows)
    file.seek(0)
    return file
