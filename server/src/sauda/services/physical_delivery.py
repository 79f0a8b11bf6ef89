"""Finds contracts that are about to expire into delivery, which the back office handles."""

from collections.abc import Iterable
from datetime import date

from sauda.domain.enums import InstrumentType, Segment
from sauda.models.instrument import Instrument
from sauda.services.calendar import get_calendar
from sauda.services.instruments import get_instruments

WARNING_TRADING_DAY_COUNT = 4
# MCX settles its energy and index futures in cash.
CASH_SETTLED_COMMODITIES = frozenset(
    {"CRUDEOIL", "CRUDEOILM", "NATURALGAS", "NATGASMINI", "ELECDMBL", "MCXBULLDEX", "MCXMETLDEX"}
)


def find_tokens_near_delivery(instruments: Iterable[Instrument], today: date) -> set[int]:
    """Return the share derivatives and commodity futures that expire within the warning period."""
    calendar = get_calendar()
    expiring = [
        instrument
        for instrument in instruments
        if instrument.expiry is not None
        and instrument.expiry
        <= calendar.add_trading_days(instrument.segment, today, WARNING_TRADING_DAY_COUNT)
    ]
    underlying_tokens = {
        row.underlying_token
        for row in expiring
        if row.underlying_token and row.segment is Segment.FO
    }
    underlyings = get_instruments(underlying_tokens).values() if underlying_tokens else ()
    share_tokens = {row.token for row in underlyings if row.inst_type is InstrumentType.EQ}
    return {
        row.token
        for row in expiring
        if (row.inst_type is InstrumentType.COM and row.symbol not in CASH_SETTLED_COMMODITIES)
        or row.underlying_token in share_tokens
    }
