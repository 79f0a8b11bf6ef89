"""Field checks of an order.

The app repeats these checks. Both test suites read tests/cases/order_fields.json, so the two
implementations agree on every message.
"""

from decimal import Decimal

from sauda.domain.enums import InstrumentType, OrderType, Product, Side
from sauda.domain.money import format_decimal
from sauda.domain.orders.terms import (
    PRICED_ORDER_TYPES,
    TRIGGERED_ORDER_TYPES,
    Contract,
    OrderTerms,
)

MAX_QTY = 10_000_000
MAX_PRICE = Decimal(10_000_000)


def find_field_errors(terms: OrderTerms, contract: Contract, ltp: Decimal | None) -> dict[str, str]:
    """Return the first error of each field, keyed by its API name.

    `ltp` is None when the instrument has no price; the checks against it are then skipped.
    """
    if contract.inst_type is InstrumentType.INDEX:
        return {"token": "An index cannot be traded. Choose one of its futures or options"}

    has_price = terms.order_type in PRICED_ORDER_TYPES
    has_trigger = terms.order_type in TRIGGERED_ORDER_TYPES
    price_error = check_price(terms.price, contract, "Price") if has_price else None
    entry_price = terms.price if has_price and price_error is None else None
    errors = {
        "product": _check_product(terms.product, contract),
        "amoProduct": _check_product(terms.amo_product, contract),
        "orderType": _check_order_type(terms),
        "qty": check_qty(terms.qty, contract),
        "price": price_error,
        "trigger": _check_trigger(terms, contract, entry_price, ltp) if has_trigger else None,
    }
    if terms.product is Product.BO:
        errors["target"] = _check_target_distance(terms, contract, entry_price)
        errors["stopLoss"] = _check_stop_distance(terms, contract, entry_price)
    if terms.product is Product.CO:
        errors["stopLoss"] = _check_cover_trigger(terms, contract, entry_price, ltp)
    return {field: message for field, message in errors.items() if message is not None}


def check_qty(qty: int, contract: Contract) -> str | None:
    if qty <= 0:
        return "Quantity must be more than 0"
    if qty > MAX_QTY:
        return "Quantity is too large"
    if qty % contract.lot_size:
        return f"Quantity must be a multiple of {contract.lot_size}"
    return None


def check_ticks(value: Decimal | None, contract: Contract, label: str) -> str | None:
    """Check that `value` is a positive whole number of ticks."""
    if value is None:
        return f"Enter a {label.lower()}"
    if value <= 0:
        return f"{label} must be more than 0"
    if value > MAX_PRICE:
        return f"{label} is too large"
    if value < contract.tick_size or value % contract.tick_size:
        return f"{label} must be a multiple of {format_decimal(contract.tick_size)}"
    return None


def check_price(price: Decimal | None, contract: Contract, label: str) -> str | None:
    error = check_ticks(price, contract, label)
    if error is not None or price is None:
        return error
    if contract.circuit_low is not None and price < contract.circuit_low:
        return f"{label} is below the lower circuit, {format_decimal(contract.circuit_low)}"
    if contract.circuit_high is not None and price > contract.circuit_high:
        return f"{label} is above the upper circuit, {format_decimal(contract.circuit_high)}"
    return None


def check_beyond(
    value: Decimal, reference: Decimal | None, sign: int, label: str, reference_label: str
) -> str | None:
    """Check that `value` is strictly above `reference` for sign 1, or below it for sign -1."""
    if reference is None or (value - reference) * sign > 0:
        return None
    return f"{label} must be {'above' if sign > 0 else 'below'} {reference_label}"


def _check_product(product: Product | None, contract: Contract) -> str | None:
    if product is Product.CNC and not contract.is_equity:
        return "CNC is only for shares. Choose NRML"
    if product is Product.NRML and contract.is_equity:
        return "NRML is only for derivatives. Choose CNC"
    return None


def _check_order_type(terms: OrderTerms) -> str | None:
    if terms.product is Product.BO and terms.order_type not in PRICED_ORDER_TYPES:
        return "A bracket order must be Limit or SL"
    if terms.product is Product.CO and terms.order_type in TRIGGERED_ORDER_TYPES:
        return "A cover order must be Market or Limit"
    return None


def _check_trigger(
    terms: OrderTerms, contract: Contract, entry_price: Decimal | None, ltp: Decimal | None
) -> str | None:
    error = check_price(terms.trigger, contract, "Trigger")
    if error is not None or terms.trigger is None:
        return error
    if terms.order_type is OrderType.SL and entry_price is not None:
        if terms.side is Side.BUY and terms.trigger > entry_price:
            return "Trigger must be at or below the price"
        if terms.side is Side.SELL and terms.trigger < entry_price:
            return "Trigger must be at or above the price"
    return check_beyond(terms.trigger, ltp, terms.side.sign, "Trigger", "the last price")


def _check_target_distance(
    terms: OrderTerms, contract: Contract, entry_price: Decimal | None
) -> str | None:
    error = check_ticks(terms.target, contract, "Target")
    if error is not None or terms.target is None or entry_price is None:
        return error
    if terms.side is Side.SELL and terms.target >= entry_price:
        return "Target must be less than the price"
    return None


def _check_stop_distance(
    terms: OrderTerms, contract: Contract, entry_price: Decimal | None
) -> str | None:
    error = check_ticks(terms.stop_loss, contract, "Stop-loss")
    if error is not None or terms.stop_loss is None or entry_price is None:
        return error
    stop_price = entry_price - terms.side.sign * terms.stop_loss
    if stop_price <= 0:
        return "Stop-loss must be less than the price"
    return check_price(stop_price, contract, "Stop-loss")


def _check_cover_trigger(
    terms: OrderTerms, contract: Contract, entry_price: Decimal | None, ltp: Decimal | None
) -> str | None:
    error = check_price(terms.stop_loss, contract, "Stop-loss")
    if error is not None or terms.stop_loss is None:
        return error
    loss_sign = -terms.side.sign
    error = check_beyond(terms.stop_loss, entry_price, loss_sign, "Stop-loss", "the price")
    return error or check_beyond(terms.stop_loss, ltp, loss_sign, "Stop-loss", "the last price")
