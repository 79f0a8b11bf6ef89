"""The terms of GTT orders and price alerts, and their field checks."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum

from sauda.domain.enums import InstrumentType, Side
from sauda.domain.orders.fields import check_beyond, check_qty, check_ticks
from sauda.domain.orders.terms import Contract

VALIDITY = timedelta(days=365)


class InstructionKind(StrEnum):
    ALERT = "alert"
    SINGLE = "single"
    """A GTT with one trigger, which places a limit or market order."""
    OCO = "oco"
    """A GTT with a stop-loss, a target or both. It exits at market and never opens a position."""


@dataclass(frozen=True, slots=True)
class InstructionTerms:
    """`lower_trigger` is reached at that price or below, `upper_trigger` at it or above."""

    kind: InstructionKind
    lower_trigger: Decimal | None = None
    upper_trigger: Decimal | None = None
    side: Side | None = None
    qty: int | None = None
    price: Decimal | None = None


def compute_expiry_date(today: date, contract_expiry: date | None) -> date:
    return min(today + VALIDITY, contract_expiry or date.max)


def find_instruction_errors(
    terms: InstructionTerms, contract: Contract, ltp: Decimal | None
) -> dict[str, str]:
    """Return errors by API field name. The circuit limits are checked when the order is placed."""
    errors = {
        "lowerTrigger": _check_trigger(terms.lower_trigger, contract, ltp, -1),
        "upperTrigger": _check_trigger(terms.upper_trigger, contract, ltp, 1),
        "kind": _check_shape(terms),
    }
    if terms.kind is not InstructionKind.ALERT:
        if contract.inst_type is InstrumentType.INDEX:
            errors["token"] = "An index cannot be traded. Set an alert instead"
        errors["side"] = None if terms.side else "Choose Buy or Sell"
        errors["qty"] = check_qty(terms.qty or 0, contract)
    if terms.price is not None:
        errors["price"] = check_ticks(terms.price, contract, "Price")
    return {field: message for field, message in errors.items() if message is not None}


def _check_trigger(
    trigger: Decimal | None, contract: Contract, ltp: Decimal | None, sign: int
) -> str | None:
    if trigger is None:
        return None
    error = check_ticks(trigger, contract, "Trigger")
    return error or check_beyond(trigger, ltp, sign, "Trigger", "the last price")


def _check_shape(terms: InstructionTerms) -> str | None:
    trigger_count = (terms.lower_trigger is not None) + (terms.upper_trigger is not None)
    if terms.kind is InstructionKind.OCO:
        is_valid = trigger_count > 0 and terms.price is None
        return None if is_valid else "An OCO takes a stop-loss, a target or both, and no price"
    if trigger_count != 1:
        return "Give one trigger"
    has_order_terms = (terms.side, terms.qty, terms.price) != (None, None, None)
    if terms.kind is InstructionKind.ALERT and has_order_terms:
        return "An alert takes no side, quantity or price"
    return None
