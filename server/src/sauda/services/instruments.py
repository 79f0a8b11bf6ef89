"""Look-ups in the instrument master."""

from collections.abc import Collection, Sequence
from typing import Any

from sqlalchemy import ColumnElement, Text, and_, cast, exists, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from sauda.domain.enums import InstrumentType, Segment
from sauda.errors import NotFoundError
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.context import get_today

HEADLINE_INDEX_SYMBOLS = ("NIFTY", "BANKNIFTY")


def get_instrument(token: int) -> Instrument:
    instrument = db.session.get(Instrument, token)
    if instrument is None:
        raise NotFoundError("instrument")
    return instrument


def get_instruments(tokens: Collection[int]) -> dict[int, Instrument]:
    """Return the instruments by token, expired ones included. Unknown tokens are left out."""
    instruments = db.session.scalars(select(Instrument).where(Instrument.token.in_(tokens)))
    return {instrument.token: instrument for instrument in instruments}


def build_unexpired_filter() -> ColumnElement[bool]:
    is_unexpired = or_(Instrument.expiry.is_(None), Instrument.expiry >= get_today())
    return is_unexpired & ~Instrument.is_delisted


def build_option_filter(instrument: Instrument) -> ColumnElement[bool]:
    """Match the unexpired options on `instrument`, or on its underlying."""
    # The segment tells a share from a commodity with the same symbol.
    segment = Segment.FO if instrument.segment is Segment.EQ else instrument.segment
    return and_(
        Instrument.symbol == instrument.symbol,
        Instrument.segment == segment,
        Instrument.inst_type == InstrumentType.OPT,
        build_unexpired_filter(),
    )


def has_options(instrument: Instrument) -> bool:
    return db.session.scalars(select(exists().where(build_option_filter(instrument)))).one()


def list_headline_indices() -> list[Instrument]:
    indices = db.session.scalars(
        select(Instrument).where(
            Instrument.symbol.in_(HEADLINE_INDEX_SYMBOLS),
            Instrument.inst_type == InstrumentType.INDEX,
        )
    )
    return sorted(indices, key=lambda index: HEADLINE_INDEX_SYMBOLS.index(index.symbol))


def list_compact_master() -> list[dict[str, Any]]:
    """Return what the app caches to search offline, grouped by the attributes that repeat.

    Shares and indices stand for their own contracts. Currency and commodity futures are included
    because they have no listed underlying.
    """
    shared_columns = (
        Instrument.exchange,
        Instrument.segment,
        Instrument.inst_type,
        Instrument.expiry,
        Instrument.lot_size,
        Instrument.tick_size,
        Instrument.price_multiplier,
    )
    row = func.json_build_array(cast(Instrument.token, Text), Instrument.symbol, Instrument.name)
    groups = db.session.execute(
        select(
            *shared_columns, func.json_agg(aggregate_order_by(row, Instrument.symbol)).label("rows")
        )
        .where(Instrument.inst_type.not_in([InstrumentType.FUT, InstrumentType.OPT]))
        .where(build_unexpired_filter())
        .group_by(*shared_columns)
        .order_by(*shared_columns)
    )
    return [dict(group) for group in groups.mappings()]


def list_symbols_with_futures() -> Sequence[str]:
    return db.session.scalars(
        select(Instrument.symbol)
        .where(Instrument.inst_type == InstrumentType.FUT, build_unexpired_filter())
        .distinct()
        .order_by(Instrument.symbol)
    ).all()
