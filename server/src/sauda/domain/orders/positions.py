"""Position arithmetic. Amounts are totals in rupees, so no average is ever rounded and reused."""

from dataclasses import dataclass
from decimal import Decimal

from sauda.domain.enums import Product, Side
from sauda.domain.money import ZERO, round_to_paisa
from sauda.domain.orders.margin import calculate_margin, is_fully_paid
from sauda.domain.orders.terms import Contract


def prorate(amount: Decimal, part_qty: int, total_qty: int) -> Decimal:
    return amount if part_qty == total_qty else round_to_paisa(amount * part_qty / total_qty)


@dataclass(frozen=True, slots=True)
class Exposure:
    """A signed quantity and what it cost. The amounts are never negative.

    `cost` is at the entry prices. `mark_cost` is at the last settlement price for quantity that
    was carried, and at the entry prices otherwise. `underlying_cost` is at the underlying's price
    and is the base of a short option's margin.
    """

    net_qty: int = 0
    cost: Decimal = ZERO
    mark_cost: Decimal = ZERO
    underlying_cost: Decimal = ZERO

    @property
    def side(self) -> Side:
        return Side.SELL if self.net_qty < 0 else Side.BUY

    def get_closable_qty(self, side: Side) -> int:
        """Return how much of an order on `side` would reduce this exposure."""
        return max(-side.sign * self.net_qty, 0)

    def split(self, qty: int) -> tuple["Exposure", "Exposure"]:
        """Return `qty` units at the average cost, and the rest."""
        total_qty = abs(self.net_qty)
        part = Exposure(
            self.side.sign * qty,
            prorate(self.cost, qty, total_qty),
            prorate(self.mark_cost, qty, total_qty),
            prorate(self.underlying_cost, qty, total_qty),
        )
        rest = Exposure(
            self.net_qty - part.net_qty,
            self.cost - part.cost,
            self.mark_cost - part.mark_cost,
            self.underlying_cost - part.underlying_cost,
        )
        return part, rest


@dataclass(frozen=True, slots=True)
class Netting:
    """The outcome of adding a fill to an exposure."""

    exposure: Exposure
    realised_pnl: Decimal
    day_realised_pnl: Decimal
    closed_value: Decimal


def net_exposures(current: Exposure, incoming: Exposure) -> Netting:
    """Close `current` with `incoming` as far as they are opposite, and open the rest."""
    closed_qty = min(current.get_closable_qty(incoming.side), abs(incoming.net_qty))
    if closed_qty == 0:
        return Netting(_add_exposures(current, incoming), ZERO, ZERO, ZERO)
    closed, kept = current.split(closed_qty)
    closing, opening = incoming.split(closed_qty)
    sign = current.side.sign
    return Netting(
        exposure=_add_exposures(kept, opening),
        realised_pnl=sign * (closing.cost - closed.cost),
        day_realised_pnl=sign * (closing.mark_cost - closed.mark_cost),
        closed_value=closing.cost,
    )


def undo_trades(
    exposure: Exposure,
    bought_qty: int,
    paid_value: Decimal,
    realised_pnl: Decimal,
    day_realised_pnl: Decimal,
) -> Exposure:
    """Return `exposure` before trades with these totals, without its `underlying_cost`.

    `bought_qty` and `paid_value` are buys less sales. Whatever their sequence, the trades changed
    the signed cost by `paid_value` plus the P&L that they realised.
    """
    sign = exposure.side.sign
    return Exposure(
        exposure.net_qty - bought_qty,
        abs(sign * exposure.cost - paid_value - realised_pnl),
        abs(sign * exposure.mark_cost - paid_value - day_realised_pnl),
    )


def is_settled_by_value(contract: Contract, product: Product) -> bool:
    """Return whether trades post their whole value to cash, instead of only their P&L."""
    return product is Product.CNC or contract.is_option


def calculate_position_margin(
    exposure: Exposure, contract: Contract, product: Product
) -> tuple[Decimal, Decimal]:
    """Return the margin that `exposure` blocks, and the premium of a short option."""
    if exposure.net_qty == 0 or is_fully_paid(contract, product, exposure.side):
        return ZERO, ZERO
    margin = calculate_margin(
        contract, product, exposure.side, exposure.cost, exposure.underlying_cost
    )
    return round_to_paisa(margin), exposure.cost if contract.is_option else ZERO


def calculate_mtm(net_qty: int, cost: Decimal, contract: Contract, ltp: Decimal) -> Decimal:
    """Return the unrealised P&L of `net_qty` units that cost `cost`."""
    return contract.calculate_value(net_qty, ltp) - (cost if net_qty > 0 else -cost)


def calculate_unposted_pnl(
    exposure: Exposure, contract: Contract, product: Product, ltp: Decimal
) -> Decimal:
    """Return the P&L of a margined position that cash does not yet reflect."""
    if is_fully_paid(contract, product, exposure.side):
        return ZERO
    basis = exposure.cost if contract.is_option else exposure.mark_cost
    return calculate_mtm(exposure.net_qty, basis, contract, ltp)


def _add_exposures(first: Exposure, second: Exposure) -> Exposure:
    return Exposure(
        first.net_qty + second.net_qty,
        first.cost + second.cost,
        first.mark_cost + second.mark_cost,
        first.underlying_cost + second.underlying_cost,
    )
