"""Prices that the server derives for an order."""

import math
from decimal import Decimal

from sauda.domain.enums import OrderType, Product, Side
from sauda.domain.money import round_to_tick
from sauda.domain.orders.terms import Contract, OrderTerms

PRICE_QUANTUM = Decimal("0.0001")


def calculate_protection_limit(side: Side, reference: Decimal, contract: Contract) -> Decimal:
    """Return the worst price at which a MARKET or SLM order around `reference` may fill."""
    # At least one tick: on a cheap option the percentage alone rounds back to `reference`.
    distance = max(
        reference * _get_protection_percent(reference, contract) / 100, contract.tick_size
    )
    limit = round_to_tick(reference + side.sign * distance, contract.tick_size)
    return clamp_to_band(limit, contract)


def clamp_to_band(price: Decimal, contract: Contract) -> Decimal:
    """Return the price nearest to `price` that the exchange accepts."""
    tick = contract.tick_size
    lowest = max(tick, math.ceil((contract.circuit_low or 0) / tick) * tick)
    if contract.circuit_high is not None:
        price = min(price, math.floor(contract.circuit_high / tick) * tick)
    return max(price, lowest)


def depends_on_last_price(terms: OrderTerms) -> bool:
    """A limit buy is valued and checked at its own price, unless it has a CO's stop."""
    is_limit_buy = terms.order_type is OrderType.LIMIT and terms.side is Side.BUY
    return not is_limit_buy or terms.product is Product.CO


def calculate_limit_price(
    terms: OrderTerms, contract: Contract, ltp: Decimal | None
) -> Decimal | None:
    """Return the limit sent to the exchange, or None for a MARKET order without an `ltp`."""
    if terms.price is not None:
        return terms.price
    reference = terms.trigger or ltp
    if reference is None:
        return None
    return calculate_protection_limit(terms.side, reference, contract)


def get_expected_price(terms: OrderTerms, ltp: Decimal | None) -> Decimal | None:
    """Return the price at which the order is valued."""
    if terms.price is None:
        return terms.trigger or ltp
    if terms.order_type is OrderType.LIMIT and terms.side is Side.SELL and ltp is not None:
        return max(terms.price, ltp)
    return terms.price


def calculate_average_price(value: Decimal, qty: int, price_multiplier: Decimal) -> Decimal:
    if qty == 0:
        return Decimal(0).quantize(PRICE_QUANTUM)
    return (value / (abs(qty) * price_multiplier)).quantize(PRICE_QUANTUM)


def calculate_break_even_price(
    side: Side, qty: int, price: Decimal, round_trip_charges: Decimal, contract: Contract
) -> Decimal:
    """Return the first tick at which an exit recovers `round_trip_charges`."""
    sign = side.sign
    exact_price = price + sign * round_trip_charges / (qty * contract.price_multiplier)
    tick_count = sign * math.ceil(sign * exact_price / contract.tick_size)
    return max(tick_count, 0) * contract.tick_size


def _get_protection_percent(price: Decimal, contract: Contract) -> Decimal:
    if contract.is_option:
        return Decimal(5 if price < 10 else 3 if price <= 100 else 2 if price <= 500 else 1)
    return Decimal("2" if price < 100 else "1" if price <= 500 else "0.5")
