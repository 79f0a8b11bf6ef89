"""The order path's view of the market. Fills and stops must not wait for Redis."""

from collections.abc import Sequence
from decimal import Decimal

from redis import RedisError

from sauda.domain.enums import Segment
from sauda.domain.quotes import MarketState
from sauda.services.quotes.feed_state import get_market_states
from sauda.services.quotes.store import get_quotes, load_stored_quotes


def get_last_price(token: int) -> Decimal | None:
    return get_last_prices([token]).get(token)


def get_last_prices(tokens: Sequence[int]) -> dict[int, Decimal]:
    try:
        quotes = list(get_quotes(tokens).values())
    except RedisError:
        # While Redis is down, the gateway writes each batch of ticks to PostgreSQL.
        quotes = load_stored_quotes(tokens)
    return {quote.token: quote.ltp for quote in quotes}


def is_feed_down(segment: Segment) -> bool:
    try:
        return get_market_states()[segment] is MarketState.FEED_DOWN
    except RedisError:
        # The state is unknown, and a refusal would use up a GTT that a live tick has just fired.
        return False
