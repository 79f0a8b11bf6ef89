from sqlalchemy import select

from sauda.domain.enums import FUTURE_TYPES, InstrumentType
from sauda.domain.quotes import Quote
from sauda.domain.universe import ContractType, Universe
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.instruments import build_unexpired_filter
from sauda.services.quotes.store import get_trading_date, list_quotes_traded_on

# Other requests run during each batch's Redis call, so 87,000 options do not stall the process.
BATCH_SIZE = 2500
INSTRUMENT_TYPES_BY_CONTRACT_TYPE = {
    None: frozenset(InstrumentType) - {InstrumentType.INDEX},
    ContractType.FUTURES: FUTURE_TYPES,
    ContractType.OPTIONS: frozenset({InstrumentType.OPT}),
}


def list_traded_quotes(universe: Universe) -> list[Quote]:
    """Return the quotes of the instruments that traded in the segment's latest session."""
    tokens = db.session.scalars(
        select(Instrument.token).where(
            Instrument.exchange == universe.exchange,
            Instrument.segment == universe.segment,
            Instrument.inst_type.in_(INSTRUMENT_TYPES_BY_CONTRACT_TYPE[universe.contract_type]),
            build_unexpired_filter(),
        )
    ).all()
    batches = (tokens[start : start + BATCH_SIZE] for start in range(0, len(tokens), BATCH_SIZE))
    trading_date = get_trading_date(universe.segment)
    return [quote for batch in batches for quote in list_quotes_traded_on(trading_date, batch)]
