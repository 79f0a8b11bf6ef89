"""Instruments whose price moves only when a test trades them."""

import secrets
from datetime import timedelta
from decimal import ROUND_CEILING, ROUND_FLOOR, Decimal
from typing import Any

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from dev.server.stand_ins import get_stand_ins
from sauda.domain.enums import Exchange, InstrumentType, OptionType, Segment
from sauda.domain.money import round_to_tick
from sauda.domain.quotes import Quote
from sauda.errors import InvalidFieldsError
from sauda.models.base import db
from sauda.models.instrument import IDENTITY_COLUMNS, Instrument
from sauda.services.context import get_now, get_today
from sauda.services.quotes.store import save_quotes
from sauda.services.transactions import transaction

BAND_FRACTION = Decimal("0.5")
DEFAULT_CONTRACT_LIFETIME = timedelta(days=90)

SEGMENT_BY_TYPE = {
    InstrumentType.EQ: Segment.EQ,
    InstrumentType.INDEX: Segment.EQ,
    InstrumentType.FUT: Segment.FO,
    InstrumentType.OPT: Segment.FO,
    InstrumentType.CUR: Segment.CDS,
    InstrumentType.COM: Segment.COM,
}
TYPE_BY_SEGMENT = {
    Segment.EQ: InstrumentType.EQ,
    Segment.FO: InstrumentType.FUT,
    Segment.CDS: InstrumentType.CUR,
    Segment.COM: InstrumentType.COM,
}


def create_scripted_instrument(fields: dict[str, Any]) -> Instrument:
    """`fields` holds `ltp`, optionally the quote's `close` and `oi`, and any Instrument columns."""
    columns = dict(fields)
    ltp = columns.pop("ltp")
    close, oi = columns.pop("close", ltp), columns.pop("oi", None)
    instrument = Instrument(**_build_default_columns(columns, ltp) | columns)
    try:
        with transaction():
            _rename_duplicate(instrument)
            db.session.add(instrument)
            db.session.flush()
            get_stand_ins().exchange.mark_scripted(instrument.token)
            quote = Quote(instrument.token, instrument.segment, ltp, get_now(), close=close, oi=oi)
            save_quotes([quote])
    except IntegrityError as error:
        raise InvalidFieldsError({"underlyingToken": "There is no such instrument."}) from error
    return instrument


def _rename_duplicate(instrument: Instrument) -> None:
    """Rename an instrument that differs only in its token, so that tests can reuse a symbol."""
    identity = {name: getattr(instrument, name) for name in IDENTITY_COLUMNS}
    if existing := db.session.scalar(select(Instrument).filter_by(**identity)):
        existing.symbol = f"{existing.symbol}-{existing.token}"
        db.session.flush()


def _build_default_columns(columns: dict[str, Any], ltp: Decimal) -> dict[str, Any]:
    implied_segment = Segment.COM if columns.get("exchange") is Exchange.MCX else Segment.EQ
    implied_type = TYPE_BY_SEGMENT[columns.get("segment", implied_segment)]
    inst_type = columns.get(
        "inst_type", InstrumentType.OPT if columns.get("opt_type") else implied_type
    )
    segment = columns.get("segment", SEGMENT_BY_TYPE[inst_type])
    is_equity, is_option = segment is Segment.EQ, inst_type is InstrumentType.OPT
    symbol = columns.get("symbol", f"TEST{secrets.token_hex(4).upper()}")
    tick_size = columns.get("tick_size", Decimal("0.0025" if segment is Segment.CDS else "0.05"))
    return {
        "symbol": symbol,
        "name": symbol,
        "exchange": Exchange.MCX if segment is Segment.COM else Exchange.NSE,
        "segment": segment,
        "inst_type": inst_type,
        "series": "EQ" if inst_type is InstrumentType.EQ else None,
        "expiry": None if is_equity else get_today() + DEFAULT_CONTRACT_LIFETIME,
        "strike": ltp if is_option else None,
        "opt_type": OptionType.CE if is_option else None,
        "tick_size": tick_size,
        "max_leverage": 5,
        "margin_percent": Decimal(100 if is_equity else 20),
        "circuit_low": round_to_tick(ltp * (1 - BAND_FRACTION), tick_size, ROUND_CEILING),
        "circuit_high": round_to_tick(ltp * (1 + BAND_FRACTION), tick_size, ROUND_FLOOR),
    }
