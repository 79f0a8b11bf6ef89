"""Margin of orders and positions, and the funds that remain available."""

from dataclasses import dataclass
from decimal import Decimal

from sauda.domain.enums import Product, Side
from sauda.domain.money import ZERO, round_to_paisa
from sauda.domain.orders.terms import INTRADAY_PRODUCTS, Contract

MAX_LEVERAGE = 60


def is_fully_paid(contract: Contract, product: Product, side: Side) -> bool:
    """Return whether an entry on `side` is paid for in cash: a CNC buy or an option buy."""
    return side is Side.BUY and (product is Product.CNC or contract.is_option)


def calculate_margin(
    contract: Contract, product: Product, side: Side, value: Decimal, underlying_value: Decimal
) -> Decimal:
    """Return the unrounded amount that an entry worth `value` needs.

    `underlying_value` is the same quantity at the underlying's price. Only an option sale uses it.
    """
    if is_fully_paid(contract, product, side):
        return value
    if product is Product.CNC:
        return ZERO
    if contract.is_option:
        return underlying_value * contract.margin_percent / 100
    if product in INTRADAY_PRODUCTS:
        return value / min(contract.max_leverage, MAX_LEVERAGE)
    return value if contract.is_equity else value * contract.margin_percent / 100


def calculate_order_margin(
    contract: Contract,
    product: Product,
    side: Side,
    *,
    entry_qty: int,
    price: Decimal,
    underlying_price: Decimal,
) -> Decimal:
    value = contract.calculate_value(entry_qty, price)
    underlying_value = contract.calculate_value(entry_qty, underlying_price)
    return round_to_paisa(calculate_margin(contract, product, side, value, underlying_value))


@dataclass(frozen=True, slots=True)
class FundsSummary:
    """An account's funds at one instant, in rupees."""

    cash: Decimal
    collateral: Decimal
    pending_withdrawals: Decimal
    reserved_cash: Decimal
    reserved_margin: Decimal
    position_margin: Decimal
    blocked_premium: Decimal
    unrealised_loss: Decimal

    @property
    def order_margin(self) -> Decimal:
        return self.reserved_cash + self.reserved_margin

    @property
    def used_margin(self) -> Decimal:
        return self.order_margin + self.position_margin + self.blocked_premium

    @property
    def available(self) -> Decimal:
        deductions = self.used_margin + self.pending_withdrawals + self.unrealised_loss
        return self.cash + self.collateral - deductions

    @property
    def available_cash(self) -> Decimal:
        """What may pay for a CNC buy, a premium or a withdrawal: spare collateral is left out."""
        spare_collateral = self.collateral - self.reserved_margin - self.position_margin
        return self.available - max(spare_collateral, ZERO)
