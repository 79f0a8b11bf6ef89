"""The steps that every importer of instruments shares."""

from collections.abc import Iterable, Sequence
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, and_, case, func, select, update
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
    source = build_row_source(Instrument, rows, IDENTITY_COLUMNS)
    columns = Instrument.__table__.columns
    # Equality of filled-in values lets PostgreSQL hash the join; IS NOT DISTINCT FROM does not.
    substitutes = {"expiry": date.min, "strike": 0, "opt_type": ""}
    conditions = [
        func.coalesce(columns[name], substitutes[name])
        == func.coalesce(source.c[name], substitutes[name])
        if name in substitutes
        else columns[name] == source.c[name]
        for name in IDENTITY_COLUMNS
    ]
    matches = db.session.execute(select(Instrument.token, source).join(source, and_(*conditions)))
    token_by_identity = {tuple(identity): token for token, *identity in matches}
    for row in rows:
        row["token"] = token_by_identity.get(tuple(row[name] for name in IDENTITY_COLUMNS))


def select_known_rows(table: Table, rows: Sequence[Row]) -> list[Row]:
    """Return the rows whose instrument exists, with their tokens, and reject the others."""
    assign_tokens(rows)
    message = "{exchange} has no such instrument: {symbol}."
    return table.keep_rows(rows, lambda row: row["token"] is not None, "symbol", message)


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
        terms = {
            "name": defaults.INDEX_NAMES.get(symbol, symbol),
            "band_percent": defaults.get_default_band_percent(row["inst_type"]),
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

    def link(contracts: ColumnElement[bool], candidates: ColumnElement[bool], order: Any) -> None:
        token = (
            select(underlying.token)
            .where(underlying.symbol == Instrument.symbol, candidates)
            .order_by(order)
            .limit(1)
            .scalar_subquery()
        )
        db.session.connection().execute(
            update(Instrument)
            .where(contracts, Instrument.underlying_token.is_(None), token.is_not(None))
            .values(underlying_token=token)
        )

    link(
        Instrument.segment == Segment.FO,
        underlying.segment == Segment.EQ,
        case((underlying.exchange == Instrument.exchange, 0), else_=1),
    )
    # A currency or commodity option is written on the first future that outlives it.
    link(
        Instrument.segment.in_([Segment.CDS, Segment.COM])
        & (Instrument.inst_type == InstrumentType.OPT),
        (underlying.exchange == Instrument.exchange)
        & (underlying.segment == Instrument.segment)
        & underlying.inst_type.in_(FUTURE_TYPES)
        & (underlying.expiry >= Instrument.expiry),
        underlying.expiry,
    )
    db.session.connection().execute(
        update(Instrument)
        .where(Instrument.underlying_token == underlying.token, Instrument.name != underlying.name)
        .values(name=underlying.name)
    )
