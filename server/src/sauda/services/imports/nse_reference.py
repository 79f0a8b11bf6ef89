"""NSE's contract master, company names and price bands."""

from collections.abc import Sequence

from sauda.adapters.files.table import Row, Table
from sauda.domain.enums import Exchange, Segment
from sauda.models.instrument import Instrument
from sauda.services.bulk_writes import update_rows
from sauda.services.circuit_limits import refresh_circuit_limits
from sauda.services.imports.closing_prices import build_newer_quotes
from sauda.services.imports.instrument_master import (
    SHARE_IDENTITY,
    InstrumentCreator,
    assign_tokens,
    create_indices,
    get_terms_dates,
    link_underlyings,
)
from sauda.services.quotes.store import save_quotes

MASTER_COLUMNS = ("lot_size", "tick_size", "max_order_qty", "terms_date", "is_delisted")


def import_contract_master(table: Table) -> None:
    creator = InstrumentCreator()
    index_symbols: set[str] = set()
    for batch in table.read_batches():
        rows = [_describe_contract(row) for row in batch]
        assign_tokens(rows)
        update_rows(Instrument, _select_newer_rows(rows), MASTER_COLUMNS)
        creator.create_missing(rows)
        _store_base_prices([row for row in rows if row["close"] > 0])
        index_symbols.update(row["symbol"] for row in rows if row["is_index"])
    create_indices(index_symbols)
    link_underlyings()


def import_company_names(table: Table) -> None:
    for batch in table.read_batches():
        update_rows(Instrument, _select_listed_shares(table, batch), ["name"])
    link_underlyings()


def import_price_bands(table: Table) -> None:
    for batch in table.read_batches():
        rows = _select_listed_shares(table, batch)
        update_rows(Instrument, rows, ["band_percent", "has_moving_band"])
        refresh_circuit_limits([row["token"] for row in rows])


def _describe_contract(row: Row) -> Row:
    return row | {
        "exchange": Exchange.NSE,
        "segment": Segment.FO,
        "is_delisted": False,
        "max_order_qty": row["freeze_qty"] - 1,
        "close": row["base_price"],
        # The base price is known on the evening that NSE writes the file, for the next session.
        "close_date": row["terms_date"],
    }


def _select_newer_rows(rows: Sequence[Row]) -> list[Row]:
    """Return the existing contracts whose terms do not come from a later master."""
    existing_rows = [row for row in rows if row["token"] is not None]
    date_by_token = get_terms_dates(existing_rows)
    return [row for row in existing_rows if date_by_token[row["token"]] <= row["terms_date"]]


def _store_base_prices(rows: Sequence[Row]) -> None:
    quotes = build_newer_quotes(rows)
    save_quotes(quotes)
    priced_tokens = {quote.token for quote in quotes}
    priced_rows = [row for row in rows if row["token"] in priced_tokens]
    update_rows(Instrument, priced_rows, ["circuit_low", "circuit_high"])


def _select_listed_shares(table: Table, batch: Sequence[Row]) -> list[Row]:
    """Skip the shares that no bhavcopy has listed, such as suspended ones."""
    rows = [row | SHARE_IDENTITY | {"exchange": Exchange.NSE} for row in batch]
    assign_tokens(rows)
    listed_rows = [row for row in rows if row["token"] is not None]
    table.skip_rows(len(rows) - len(listed_rows))
    return listed_rows
