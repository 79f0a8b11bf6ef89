"""Which of a day's equity orders turned out to be delivery trades, and what that costs."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sauda.domain.charges import StatutoryRates, calculate_charges
from sauda.domain.enums import Product, Side
from sauda.domain.money import ZERO


@dataclass(frozen=True)
class FilledOrder:
    side: Side
    product: Product
    qty: int
    value: Decimal


def allocate_delivery_qty(orders: Sequence[FilledOrder], converted_qty: int) -> list[int]:
    """Return the delivered quantity of each of one share's `orders`, which are oldest first.

    `converted_qty` is the net quantity converted from MIS to CNC. Buys and sales offset each other
    first in, first out, so the delivered quantity belongs to the latest orders.
    """
    net_qty = converted_qty + sum(
        order.side.sign * order.qty for order in orders if order.product is Product.CNC
    )
    delivered_from_mis = max(min(converted_qty, net_qty), 0)
    unallocated_qty = {
        (Product.MIS, Side.BUY): delivered_from_mis,
        (Product.CNC, Side.BUY): max(net_qty, 0) - delivered_from_mis,
        (Product.CNC, Side.SELL): max(-net_qty, 0),
    }
    delivery_quantities = []
    for order in reversed(orders):
        key = (order.product, order.side)
        qty = min(unallocated_qty.get(key, 0), order.qty)
        unallocated_qty[key] = unallocated_qty.get(key, 0) - qty
        delivery_quantities.append(qty)
    return delivery_quantities[::-1]


def calculate_recharge(
    order: FilledOrder,
    delivery_qty: int,
    delivery_rates: StatutoryRates,
    intraday_rates: StatutoryRates,
) -> Decimal:
    """Return the STT and stamp duty that `order` still owes. A negative amount is a refund."""

    def calculate_taxes(rates: StatutoryRates, value: Decimal) -> Decimal:
        charges = calculate_charges(rates, order.side, value, brokerage=ZERO)
        return charges.stt + charges.stamp_duty

    delivery_value = order.value * delivery_qty / order.qty
    charged_rates = delivery_rates if order.product is Product.CNC else intraday_rates
    return (
        calculate_taxes(delivery_rates, delivery_value)
        + calculate_taxes(intraday_rates, order.value - delivery_value)
        - calculate_taxes(charged_rates, order.value)
    )
