import heapq
from collections.abc import Sequence
from enum import StrEnum

from sauda.domain.quotes import Quote

MOVER_COUNT = 20


class MoverKind(StrEnum):
    GAINERS = "gainers"
    LOSERS = "losers"
    VALUE = "value"


def rank_movers(quotes: Sequence[Quote]) -> dict[MoverKind, list[Quote]]:
    """Return the top quotes of each kind. Equal changes are ordered by traded value."""
    by_value = sorted(quotes, key=lambda quote: (-quote.traded_value, quote.token))
    changes = [(change, quote) for quote in by_value if (change := quote.change_percent)]
    highest = heapq.nlargest(MOVER_COUNT, changes, key=lambda pair: pair[0])
    lowest = heapq.nsmallest(MOVER_COUNT, changes, key=lambda pair: pair[0])
    return {
        MoverKind.GAINERS: [quote for change, quote in highest if change > 0],
        MoverKind.LOSERS: [quote for change, quote in lowest if change < 0],
        MoverKind.VALUE: by_value[:MOVER_COUNT],
    }
