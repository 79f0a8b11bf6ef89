"""The arithmetic of a split or bonus: more shares at a proportionally lower price."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sauda.domain.money import round_to_tick


@dataclass(frozen=True, slots=True)
class ShareAdjustment:
    """All of one share's actions on one ex-date, which the exchange applies as a single ratio."""

    token: int
    ex_date: date
    name: str
    """Such as "split" or "bonus and split"."""
    shares_before: int
    shares_after: int

    def scale_price(self, price: Decimal, tick_size: Decimal) -> Decimal:
        exact_price = price * self.shares_before / self.shares_after
        return max(round_to_tick(exact_price, tick_size), tick_size)

    def scale_qty(self, qty: int) -> int:
        """Round to the nearest unit, as the exchange does with a lot size."""
        return divide_half_up(qty * self.shares_after, self.shares_before)

    def unscale_qty(self, qty: int) -> int:
        """Invert `scale_qty`. This is exact, because the ratio is above 1."""
        return divide_half_up(qty * self.shares_before, self.shares_after)


def divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)
