"""Look-ups in the instrument master."""

from collections.abc import Collection, Sequence

from sqlalchemy import ColumnElement, exists, or_, select

from sauda.domain.enums import InstrumentType
from sauda.errors import NotFoundError
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.context import get_today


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
    return or_(Instrument.expiry.is_(None), Instrument.expiry >= get_today())


def has_options(instrument: Instrument) -> bool:
    return db.session.scalars(
        select(
            exists().where(
                Instrument.symbol == instrument.symbol,
                Instrument.inst_type == InstrumentType.OPT,
                build_unexpired_filter(),
            )
        )
    ).one()


def list_compact_master() -> Sequence[Instrument]:
    """Return the shares, indices and futures, which the app caches to search offline."""
    return db.session.scalars(
        select(Instrument)
        .where(Instrument.inst_type != InstrumentType.OPT, build_unexpired_filter())
        .order_by(Instrument.token)
    ).all()
