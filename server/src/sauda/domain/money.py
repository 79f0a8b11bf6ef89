"""Rounding and display of rupee amounts and prices."""

import re
from decimal import ROUND_HALF_UP, Decimal

ZERO = Decimal(0)
PAISA = Decimal("0.01")
# Candles and quotes travel as whole multiples of 0.0001 rupee.
PRICE_SCALE = 10_000


def round_to_paisa(amount: Decimal) -> Decimal:
    return amount.quantize(PAISA, ROUND_HALF_UP)


def round_to_rupee(amount: Decimal) -> Decimal:
    return amount.quantize(Decimal(1), ROUND_HALF_UP)


def round_to_tick(price: Decimal, tick_size: Decimal, rounding: str = ROUND_HALF_UP) -> Decimal:
    return (price / tick_size).to_integral_value(rounding) * tick_size


def format_decimal(value: Decimal) -> str:
    """Return `value` with two decimal places, or more where it has them: 9.00, 73.7725."""
    # Adding ZERO turns a negative zero into zero.
    whole, _, fraction = f"{value + ZERO:f}".partition(".")
    return f"{whole}.{fraction.rstrip('0').ljust(2, '0')}"


def format_grouped_price(price: Decimal) -> str:
    """Return `price` for a client to read, in Indian digit grouping: 1,23,456.00."""
    whole, fraction = format_decimal(price).split(".")
    grouped = re.sub(r"(\d)(?=(\d\d)*\d{3}$)", r"\1,", whole)
    return f"{grouped}.{fraction}"


def format_rupees(amount: Decimal) -> str:
    """Return `amount` in Indian digit grouping, without paise when it has none: ₹1,23,456."""
    sign = "−" if amount < 0 else ""
    return f"{sign}₹{format_grouped_price(abs(round_to_paisa(amount))).removesuffix('.00')}"
