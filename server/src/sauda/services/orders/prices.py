from decimal import Decimal

from sauda.services.quotes.store import get_quote


def get_last_price(token: int) -> Decimal | None:
    quote = get_quote(token)
    return quote.ltp if quote else None
