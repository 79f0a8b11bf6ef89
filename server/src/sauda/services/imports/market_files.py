"""The back office's own files about instruments and the market."""

from collections.abc import Callable, Sequence

from sqlalchemy import select, update

from sauda.adapters.files.table import Row, Table
from sauda.domain.enums import InstrumentType, Segment
from sauda.domain.time import get_ist_date
from sauda.models.base import Base, db
from sauda.models.candle import Candle
from sauda.models.corporate_action import CorporateAction
from sauda.models.instrument import Instrument
from sauda.services.bulk_writes import build_row_source, update_rows, upsert_rows
from sauda.services.calendar import get_calendar
from sauda.services.circuit_limits import refresh_circuit_limits
from sauda.services.context import get_today
from sauda.services.daily_values import refresh_daily_values
from sauda.services.day_end.expiry_corrections import correct_expired_positions
from sauda.services.imports.closing_prices import (
    build_newer_quotes,
    reject_future_rows,
    save_closing_quotes,
    save_expiry_prices,
)
from sauda.services.imports.instrument_master import (
    SHARE_IDENTITY,
    InstrumentCreator,
    assign_tokens,
    link_underlyings,
    select_known_rows,
)
from sauda.services.transactions import run_after_commit

INSTRUMENT_COLUMNS = ("lot_size", "tick_size", "price_multiplier", "is_delisted")
OPTIONAL_INSTRUMENT_COLUMNS = ("name", "series", "max_order_qty", "band_percent")


def import_instruments(table: Table) -> None:
    creator = InstrumentCreator()
    index_symbols = set(
        db.session.scalars(
            select(Instrument.symbol).where(Instrument.inst_type == InstrumentType.INDEX)
        )
    )
    for batch in table.read_batches():
        index_symbols |= {
            row["symbol"] for row in batch if row["inst_type"] is InstrumentType.INDEX
        }
        rows = [
            row
            | {"is_index": row["segment"] is Segment.FO and row["symbol"] in index_symbols}
            | {"is_delisted": False}
            for row in batch
        ]
        assign_tokens(rows)
        existing_rows = [row for row in rows if row["token"] is not None]
        _reject_early_lot_changes(table, existing_rows)
        update_rows(Instrument, existing_rows, INSTRUMENT_COLUMNS)
        for name in OPTIONAL_INSTRUMENT_COLUMNS:
            update_rows(Instrument, [row for row in existing_rows if row[name] is not None], [name])
        refresh_circuit_limits([row["token"] for row in existing_rows])
        creator.create_missing(rows)

        priced_rows = [row for row in rows if row["close"] is not None]
        priced_rows = reject_future_rows(table, priced_rows, "close_date", "close_date")
        save_closing_quotes(build_newer_quotes(priced_rows))

        settled_rows = [row for row in rows if row["settlement_price"] is not None]
        settled_rows = reject_future_rows(table, settled_rows, "expiry", "expiry")
        save_expiry_prices(settled_rows, "settlement_price")
    link_underlyings()
    run_after_commit(correct_expired_positions)


def _reject_early_lot_changes(table: Table, rows: Sequence[Row]) -> None:
    """A lot that already reflects an imminent split or bonus would be multiplied again."""
    next_date = get_calendar().add_trading_days(Segment.FO, get_today(), 1)
    query = (
        select(Instrument.token, Instrument.lot_size)
        .join(CorporateAction, CorporateAction.token == Instrument.underlying_token)
        .where(CorporateAction.applied_at.is_(None), CorporateAction.ex_date <= next_date)
    )
    lot_size_by_token = dict(db.session.execute(query).all())
    table.keep_rows(
        rows,
        lambda row: lot_size_by_token.get(row["token"], row["lot_size"]) == row["lot_size"],
        "lot_size",
        "Cannot change until the split or bonus of {symbol} is applied, at 06:00 on its ex-date.",
    )


def import_candles(table: Table) -> None:
    for batch in table.read_batches():
        rows = [row | {"date": get_ist_date(row["start_time"])} for row in batch]
        rows = reject_future_rows(table, rows, "date", "time")
        upsert_rows(Candle, select_known_rows(table, rows))
    run_after_commit(refresh_daily_values)


def import_margins(table: Table) -> None:
    key_names = ("exchange", "segment", "symbol")
    key_columns = (Instrument.exchange, Instrument.segment, Instrument.symbol)
    known_keys = set(db.session.execute(select(*key_columns).distinct()))
    for batch in table.read_batches():
        for row in batch:
            if (row["exchange"], row["segment"], row["symbol"]) not in known_keys:
                message = f"{row['exchange']} {row['segment']} has no symbol {row['symbol']}."
                table.reject_row(row["line"], "symbol", message)
        source = build_row_source(Instrument, batch, [*key_names, "max_leverage", "margin_percent"])
        db.session.connection().execute(
            update(Instrument)
            .where(*(column == source.c[column.key] for column in key_columns))
            .values(max_leverage=source.c.max_leverage, margin_percent=source.c.margin_percent)
        )


def import_corporate_actions(table: Table) -> None:
    today = get_today()
    action = CorporateAction
    stored_actions = set(
        db.session.execute(
            select(
                action.token, action.ex_date, action.kind, action.shares_before, action.shares_after
            )
        )
    )
    for batch in table.read_batches():
        rows = select_known_rows(table, [row | SHARE_IDENTITY for row in batch])
        for row in rows:
            names = ("token", "ex_date", "kind", "shares_before", "shares_after")
            is_stored = tuple(row[name] for name in names) in stored_actions
            if row["ex_date"] <= today and not is_stored:
                message = "Must be after today: trading at the adjusted price has begun."
                table.reject_row(row["line"], "ex_date", message)
        upsert_rows(CorporateAction, rows)


def build_table_importer(model: type[Base]) -> Callable[[Table], None]:
    """Return the importer of a file whose rows are the rows of `model`."""

    def import_rows(table: Table) -> None:
        for batch in table.read_batches():
            upsert_rows(model, batch)

    return import_rows
