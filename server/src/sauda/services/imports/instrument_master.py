"""The steps that every importer of instruments shares."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from typing import Any

from sqlalchemy import and_, select, update
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from sauda.adapters.files.table import Row, Table
from sauda.domain import instrument_defaults as defaults
from sauda.domain.enums import FUTURE_TYPES, Exchange, InstrumentType, Segment
from sauda.models.base import db
from sauda.models.instrument import IDENTITY_COLUMNS, Instrument
from sauda.services.bulk_writes import build_row_source, insert_rows

SPOT_IDENTITY = {"segment": Segment.EQ, "expiry": None, "strike": None, "opt_type": None}
SHARE_IDENTITY = SPOT_IDENTITY | {"inst_type": InstrumentType.EQ}
INDEX_IDENTITY = SPOT_IDENTITY | {"inst_type": InstrumentType.INDEX}


def assign_tokens(rows: Sequence[Row]) -> None:
    """Set each row's "token" from its identity columns, to None if the instrument is new."""
    # Shares, futures and options are looked up apart: the unique index serves = and IS NULL, but
    # not IS NOT DISTINCT FROM.
    rows_by_filled_names = defaultdict(list)
    for row in rows:
        filled_names = tuple(name for name in IDENTITY_COLUMNS if row[name] is not None)
        rows_by_filled_names[filled_names].append(row)

    columns = Instrument.__table__.columns
    for names, similar_rows in rows_by_filled_names.items():
        source = build_row_source(Instrument, similar_rows, names)
        conditions = [
            columns[name] == source.c[name] if name in names else columns[name].is_(None)
            for name in IDENTITY_COLUMNS
        ]
        query = select(Instrument.token, source).join(source, and_(*conditions))
        token_by_identity = {tuple(values): token for token, *values in db.session.execute(query)}
        for row in similar_rows:
            row["token"] = token_by_identity.get(tuple(row[name] for name in names))


def select_known_rows(table: Table, rows: Sequence[Row]) -> list[Row]:
    """Return the rows whose instrument exists, with their tokens, and reject the others."""
    assign_tokens(rows)
    message = "{exchange} has no such instrument: {symbol}."
    return table.keep_rows(rows, lambda row: row["token"] is not None, "symbol", message)


def get_terms_dates(rows: Sequence[Row]) -> dict[int, date]:
    """Return, by token, the date of the master that set the terms of each existing row."""
    tokens = [row["token"] for row in rows if row["token"] is not None]
    query = select(Instrument.token, Instrument.terms_date).where(Instrument.token.in_(tokens))
    return {token: terms_date or date.min for token, terms_date in db.session.execute(query)}


class InstrumentCreator:
    """Creates instruments, with defaults for the terms that their rows lack.

    A new contract takes its margin and freeze limit from the other contracts on its symbol, so
    that the back office's settings also hold for strikes and expiries that are listed later.
    """

    def __init__(self) -> None:
        symbol_key = (Instrument.exchange, Instrument.segment, Instrument.symbol)
        newest_contracts = db.session.scalars(
            select(Instrument)
            .where(Instrument.segment != Segment.EQ)
            .ext(distinct_on(*symbol_key))
            .order_by(*symbol_key, Instrument.expiry.desc(), Instrument.token.desc())
        )
        self._sibling_by_symbol = {
            (contract.exchange, contract.segment, contract.symbol): contract
            for contract in newest_contracts
        }

    def create_missing(self, rows: Sequence[Row]) -> None:
        """Insert the rows whose "token" is None, and give them their tokens."""
        new_rows = [row for row in rows if row["token"] is None]
        if not new_rows:
            return
        records = []
        for row in new_rows:
            terms = self._build_default_terms(row)
            stated_terms = {name: row[name] for name in terms if row.get(name) is not None}
            records.append(row | terms | stated_terms)
        names = [name for name in records[0] if name in Instrument.__table__.columns]
        insert_rows(Instrument, records, [name for name in names if name != "token"])
        assign_tokens(new_rows)

    def _build_default_terms(self, row: Row) -> dict[str, Any]:
        symbol = row["symbol"]
        terms: dict[str, Any] = {
            "name": defaults.INDEX_NAMES.get(symbol, symbol),
            "band_percent": defaults.get_default_band_percent(row["inst_type"]),
            "has_moving_band": row["segment"] is not Segment.EQ,
        }
        if row["segment"] is Segment.EQ:
            leverage = defaults.get_default_share_leverage(row.get("series"))
            return terms | {"max_leverage": leverage, "margin_percent": 100, "max_order_qty": None}

        sibling = self._sibling_by_symbol.get((row["exchange"], row["segment"], symbol))
        terms["max_order_qty"] = _choose_freeze_limit(symbol, sibling)
        if sibling is not None:
            margin_percent, leverage = sibling.margin_percent, sibling.max_leverage
        else:
            margin_percent = defaults.get_default_margin_percent(
                row["segment"], is_index=row["is_index"]
            )
            leverage = defaults.derive_contract_leverage(margin_percent)
        return terms | {"max_leverage": leverage, "margin_percent": margin_percent}


def _choose_freeze_limit(symbol: str, sibling: Instrument | None) -> int | None:
    """Prefer the newer of the built-in limit and the sibling contract's."""
    built_in_limit = defaults.INDEX_FREEZE_LIMITS.get(symbol)
    if sibling is None or sibling.max_order_qty is None:
        return built_in_limit
    is_sibling_newer = (sibling.terms_date or date.min) >= defaults.INDEX_FREEZE_LIMITS_DATE
    return sibling.max_order_qty if is_sibling_newer or not built_in_limit else built_in_limit


def create_indices(symbols: Iterable[str]) -> dict[str, int]:
    """Create the NSE indices that are missing, since no file lists them. Return their tokens."""
    rows: list[Row] = [
        INDEX_IDENTITY
        | {"exchange": Exchange.NSE, "symbol": symbol, "tick_size": defaults.SMALLEST_TICK}
        for symbol in sorted(symbols)
    ]
    assign_tokens(rows)
    InstrumentCreator().create_missing(rows)
    return {row["symbol"]: row["token"] for row in rows}


def link_underlyings() -> None:
    """Link each contract to its underlying, whichever of the two was imported first."""
    underlying = aliased(Instrument)
    connection = db.session.connection()
    is_unlinked = Instrument.underlying_token.is_(None)

    # The contract's own exchange goes first; the other one serves where it has no such listing.
    for is_on_exchange in (
        underlying.exchange == Instrument.exchange,
        underlying.exchange.in_([Exchange.NSE, Exchange.BSE]),
    ):
        connection.execute(
            update(Instrument)
            .where(is_unlinked, Instrument.segment == Segment.FO, is_on_exchange)
            .where(underlying.symbol == Instrument.symbol, underlying.segment == Segment.EQ)
            .values(underlying_token=underlying.token, name=underlying.name)
        )

    # A currency or commodity option is written on the first future that outlives it.
    next_future = (
        select(underlying.token)
        .where(underlying.symbol == Instrument.symbol, underlying.exchange == Instrument.exchange)
        .where(underlying.segment == Instrument.segment, underlying.inst_type.in_(FUTURE_TYPES))
        .where(underlying.expiry >= Instrument.expiry)
        .order_by(underlying.expiry)
        .limit(1)
    )
    connection.execute(
        update(Instrument)
        .where(is_unlinked, Instrument.segment.in_([Segment.CDS, Segment.COM]))
        .where(Instrument.inst_type == InstrumentType.OPT)
        .values(underlying_token=next_future.scalar_subquery())
    )

    connection.execute(
        update(Instrument)
        .where(Instrument.underlying_token == underlying.token, Instrument.name != underlying.name)
        .values(name=underlying.name)
    )
