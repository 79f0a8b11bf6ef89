"""What the ticket shows before an order is confirmed."""

from dataclasses import dataclass
from decimal import Decimal

from sauda.domain.charges import Charges
from sauda.domain.enums import Product
from sauda.domain.money import ZERO
from sauda.domain.orders.pricing import calculate_break_even_price
from sauda.domain.orders.terms import OrderTerms
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.assessment import (
    Assessment,
    assess_order,
    estimate_charges,
    get_order_instrument,
)
from sauda.services.orders.modification import merge_changes
from sauda.services.orders.refusals import find_refusal


@dataclass(frozen=True, slots=True)
class OrderPreview:
    required_margin: Decimal
    available: Decimal
    order_value: Decimal
    exit_qty: int
    slice_count: int
    charges: Charges
    break_even_price: Decimal | None
    protection_limit: Decimal | None
    reject_code: str | None
    reject_reason: str | None


def preview_order(
    client_id: str, token: int, terms: OrderTerms, modify_order_id: int | None = None
) -> OrderPreview:
    with lock_account(client_id) as account:
        if modify_order_id is None:
            assessment = assess_order(account, get_order_instrument(token), terms)
        else:
            order = account.get_order(modify_order_id)
            new_terms = merge_changes(order, terms.qty, terms.price, terms.trigger)
            assessment = assess_order(account, order.instrument, new_terms, order)
        refusal = find_refusal(account, assessment)
        contract = assessment.instrument.contract
        return OrderPreview(
            required_margin=assessment.required_margin,
            available=assessment.available,
            order_value=contract.calculate_value(terms.qty, assessment.expected_price or ZERO),
            exit_qty=assessment.exit_qty,
            slice_count=len(assessment.slice_qtys),
            charges=assessment.charges,
            break_even_price=_find_break_even_price(account, assessment),
            protection_limit=None if assessment.terms.price else assessment.limit_price,
            reject_code=refusal.code if refusal else None,
            reject_reason=refusal.reason if refusal else None,
        )


def _find_break_even_price(account: Account, assessment: Assessment) -> Decimal | None:
    """Return the exit price that recovers the charges of both sides. An exit has none."""
    terms, price = assessment.terms, assessment.expected_price
    if price is None or assessment.exit_qty > 0:
        return None
    contract = assessment.instrument.contract
    break_even_price = price
    # The exit's charges depend on its price, so a second pass corrects the first estimate.
    for _ in range(2):
        exit_charges = estimate_charges(
            account,
            assessment.instrument,
            assessment.position_product,
            terms.side.opposite,
            [contract.calculate_value(qty, break_even_price) for qty in assessment.slice_qtys],
            assessment.trading_date,
            has_depository_charge=assessment.position_product is Product.CNC,
        )
        total_charges = assessment.charges.total + exit_charges.total
        break_even_price = calculate_break_even_price(
            terms.side, terms.qty, price, total_charges, contract
        )
    return break_even_price
