"""Instrument search: symbols are ranked in memory, then PostgreSQL selects their contracts."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from decimal import Decimal

from sqlalchemy import ARRAY, Select, Text, cast, extract, func, literal, select, true

from sauda.domain.enums import FUTURE_TYPES, Exchange, InstrumentType, Segment
from sauda.domain.search.query import SearchQuery, parse_query
from sauda.domain.search.symbol_index import MatchRank, SymbolEntry, SymbolIndex, SymbolMatch
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.context import get_app_state, get_now
from sauda.services.instruments import build_unexpired_filter
from sauda.services.quotes.store import get_quote

MAX_RESULT_COUNT = 30
MAX_SYMBOL_COUNT = 100
MAX_OPTION_SYMBOL_COUNT = 3
INDEX_LIFETIME_SECONDS = 600
# PostgreSQL tests IN inside the identity index; for != it would read every option's row.
IS_NOT_OPTION = Instrument.inst_type.in_(set(InstrumentType) - {InstrumentType.OPT})


@dataclass
class SymbolIndexCache:
    version: tuple[int | None, int] | None = None
    indexes_by_segment: dict[Segment | None, SymbolIndex] = field(default_factory=dict)


def search_instruments(text: str, segment: Segment | None = None) -> list[Instrument]:
    """Return the unexpired matches of `text`: the exact symbol first, then the nearest expiry."""
    index = _get_symbol_index(segment)
    queries = parse_query(text)
    for find_matches in (index.find_matches, index.find_typo_matches):
        readings = [
            (query, matches[:MAX_SYMBOL_COUNT])
            for query in queries
            if (matches := find_matches(query.name_words))
        ]
        # "gold dec" means GOLD's December contract before it means Deccan Gold Mines.
        readings.sort(key=lambda reading: reading[1][0].rank is not MatchRank.EXACT)
        results: dict[int, Instrument] = {}
        for query, matches in readings:
            for instrument in _find_instruments(query, matches, segment):
                results[instrument.token] = instrument
                if len(results) == MAX_RESULT_COUNT:
                    return list(results.values())
        if results:
            return list(results.values())
    return []


def _find_instruments(
    query: SearchQuery, matches: list[SymbolMatch], segment: Segment | None
) -> Iterator[Instrument]:
    """Yield shares, indices and futures, then options. Each statement runs only when reached."""
    symbols = [match.symbol for match in matches]
    exact_symbols = [match.symbol for match in matches if match.rank is MatchRank.EXACT]
    statement = _select_candidates(query, segment)
    if not query.is_option:
        yield from db.session.scalars(_order_non_options(statement, symbols, exact_symbols))
    if not query.is_future:
        option_symbols = exact_symbols or symbols[:MAX_OPTION_SYMBOL_COUNT]
        yield from db.session.scalars(_order_options(statement, option_symbols, query.strike))


def _select_candidates(query: SearchQuery, segment: Segment | None) -> Select[Instrument]:
    statement = select(Instrument).where(build_unexpired_filter()).limit(MAX_RESULT_COUNT)
    if segment:
        statement = statement.where(Instrument.segment == segment)
    if query.is_future:
        statement = statement.where(Instrument.inst_type.in_(FUTURE_TYPES))
    if query.option_type:
        statement = statement.where(Instrument.opt_type == query.option_type)
    if query.expiry_month:
        statement = statement.where(extract("month", Instrument.expiry) == query.expiry_month)
    if query.expiry_day:
        statement = statement.where(extract("day", Instrument.expiry) == query.expiry_day)
    return statement


def _order_non_options(
    statement: Select[Instrument], symbols: list[str], exact_symbols: list[str]
) -> Select[Instrument]:
    return statement.where(Instrument.symbol.in_(symbols), IS_NOT_OPTION).order_by(
        Instrument.symbol.not_in(exact_symbols),
        Instrument.expiry.is_not(None),
        func.array_position(literal(symbols, ARRAY(Text)), Instrument.symbol),
        Instrument.expiry,
        Instrument.exchange != Exchange.NSE,
        Instrument.token,
    )


def _order_options(
    statement: Select[Instrument], symbols: list[str], strike: Decimal | None
) -> Select[Instrument]:
    if strike is not None:
        # A partly typed strike matches too, after the exact one.
        statement = statement.where(cast(Instrument.strike, Text).startswith(str(strike)))
        statement = statement.order_by(Instrument.strike != strike)
    return statement.where(
        Instrument.symbol.in_(symbols), Instrument.inst_type == InstrumentType.OPT
    ).order_by(
        func.array_position(literal(symbols, ARRAY(Text)), Instrument.symbol),
        Instrument.expiry,
        func.abs(Instrument.strike - _get_reference_price(symbols[0])),
        Instrument.opt_type,
        Instrument.exchange != Exchange.NSE,
        Instrument.token,
    )


def _get_reference_price(symbol: str) -> Decimal:
    """Return the price of the underlying or its nearest future, to list near strikes first."""
    token = db.session.scalar(
        select(Instrument.token)
        .where(Instrument.symbol == symbol, IS_NOT_OPTION)
        .where(build_unexpired_filter())
        .order_by(Instrument.expiry.nulls_first(), Instrument.token)
        .limit(1)
    )
    quote = None if token is None else get_quote(token)
    return quote.ltp if quote else Decimal(0)


def _get_symbol_index(segment: Segment | None) -> SymbolIndex:
    """A new listing raises the highest token and shows at once; a renaming waits for expiry."""
    cache = get_app_state(SymbolIndexCache)
    version = (
        db.session.scalar(select(func.max(Instrument.token))),
        int(get_now().timestamp()) // INDEX_LIFETIME_SECONDS,
    )
    if cache.version != version:
        cache.version, cache.indexes_by_segment = version, {}
    indexes = cache.indexes_by_segment
    if segment not in indexes:
        indexes[segment] = _build_symbol_index(segment)
    return indexes[segment]


def _build_symbol_index(segment: Segment | None) -> SymbolIndex:
    underlying_name = func.min(Instrument.name).filter(Instrument.expiry.is_(None))
    rows = db.session.execute(
        select(
            Instrument.symbol,
            func.coalesce(underlying_name, func.min(Instrument.name)),
            func.bool_or(Instrument.expiry.is_not(None)),
        )
        .where(build_unexpired_filter())
        .group_by(Instrument.symbol)
        .having(func.bool_or(Instrument.segment == segment) if segment else true())
    )
    return SymbolIndex(SymbolEntry(*row) for row in rows)
