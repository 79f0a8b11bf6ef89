"""What a contract is worth at its expiry."""

from decimal import Decimal

from sauda.domain.enums import OptionType
from sauda.domain.money import ZERO


def calculate_expiry_price(
    settlement_price: Decimal, strike: Decimal | None, opt_type: OptionType | None
) -> Decimal:
    """Return `settlement_price` for a future, and the intrinsic value at it for an option."""
    if strike is None:
        return settlement_price
    call_value = settlement_price - strike
    return max(call_value if opt_type is OptionType.CE else -call_value, ZERO)
