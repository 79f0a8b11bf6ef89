from collections.abc import Collection
from decimal import Decimal

from sauda.models.instrument import Instrument
from sauda.services.quotes.store import get_quotes


def get_last_prices(instruments: Collection[Instrument]) -> dict[int, Decimal | None]:
    """Return each instrument's last price by token, or its close where it has no quote."""
    quotes = get_quotes([instrument.token for instrument in instruments]) if instruments else {}
    return {
        instrument.token: (
            quotes[instrument.token].ltp if instrument.token in quotes else instrument.close_price
        )
        for instrument in instruments
    }


def get_last_price(instrument: Instrument) -> Decimal | None:
    return get_last_prices([instrument])[instrument.token]
