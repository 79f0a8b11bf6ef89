"""Places several orders in one transaction. Each goes through the ordinary order path."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sauda.domain.enums import Side
from sauda.domain.money import ZERO
from sauda.domain.orders.slicing import MAX_SLICE_COUNT
from sauda.domain.orders.terms import OrderTerms
from sauda.errors import InvalidFieldsError
from sauda.models.base import db
from sauda.models.order import Order
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.assessment import assess_order, get_order_instrument
from sauda.services.orders.hedges import list_unfilled_hedges
from sauda.services.orders.idempotency import find_request_orders
from sauda.services.orders.lifecycle import record_change
from sauda.services.orders.placement import store_order
from sauda.services.orders.refusals import Refusal, find_refusal
from sauda.services.orders.valuation import get_funds_summary
from sauda.services.transactions import discard_writes

Leg = tuple[int, OrderTerms]

INVALID_FIELDS = "INVALID_FIELDS"
UNHEDGED_SALE = Refusal(
    "BASKET_BUY_REFUSED", "A buy in this basket cannot be placed, so we do not send this sale."
)


@dataclass(frozen=True, slots=True)
class LegOutcome:
    required_margin: Decimal = ZERO
    total_charges: Decimal = ZERO
    reject_code: str | None = None
    reject_reason: str | None = None
    orders: Sequence[Order] = ()


@dataclass(frozen=True, slots=True)
class BasketPreview:
    required_margin: Decimal
    available: Decimal
    total_charges: Decimal
    legs: list[LegOutcome]


def preview_basket(client_id: str, legs: list[Leg]) -> BasketPreview:
    """Place the legs and roll back, so that each sees the funds and exits left by the others."""
    with lock_account(client_id) as account:
        available = get_funds_summary(account).available
        with discard_writes():
            # The orders of a second Account are not announced when the lock's block ends.
            outcomes = _add_legs(Account(account.funds), uuid.uuid4(), legs)
    return BasketPreview(
        required_margin=sum((outcome.required_margin for outcome in outcomes), ZERO),
        available=available,
        total_charges=sum((outcome.total_charges for outcome in outcomes), ZERO),
        legs=outcomes,
    )


def place_basket(
    client_id: str, client_order_id: uuid.UUID, legs: list[Leg], valid_until: datetime | None = None
) -> Sequence[Order]:
    """Return every order in the sequence of sending. One invalid leg places nothing."""
    with lock_account(client_id) as account:
        if original_orders := find_request_orders(account, client_order_id, valid_until):
            return original_orders
        outcomes = _add_legs(account, client_order_id, legs)
        if errors := {
            f"legs.{index}": f"Order {index + 1}: {outcome.reject_reason}"
            for index, outcome in enumerate(outcomes)
            if outcome.reject_code == INVALID_FIELDS
        }:
            raise InvalidFieldsError(errors)
        db.session.flush()
        orders = [order for outcome in outcomes for order in outcome.orders]
        return sorted(orders, key=lambda order: order.id)


def _add_legs(account: Account, request_key: uuid.UUID, legs: list[Leg]) -> list[LegOutcome]:
    """Add the buys, then the sales. Return the outcomes in the order of `legs`."""
    outcome_by_index: dict[int, LegOutcome] = {}
    earlier_orders: list[Order] = []
    is_buy_refused = False
    for index in sorted(range(len(legs)), key=lambda index: legs[index][1].side is Side.SELL):
        try:
            outcome = _add_leg(
                account, request_key, index, legs[index], earlier_orders, is_buy_refused
            )
        except InvalidFieldsError as error:
            outcome = LegOutcome(reject_code=INVALID_FIELDS, reject_reason=error.message)
        outcome_by_index[index] = outcome
        earlier_orders += outcome.orders
        is_buy_refused |= legs[index][1].side is Side.BUY and outcome.reject_code is not None
    return [outcome_by_index[index] for index in range(len(legs))]


def _add_leg(
    account: Account,
    request_key: uuid.UUID,
    index: int,
    leg: Leg,
    earlier_orders: Sequence[Order],
    is_buy_refused: bool,
) -> LegOutcome:
    token, terms = leg
    assessment = assess_order(account, get_order_instrument(token), terms)
    if len(earlier_orders) + len(assessment.slice_qtys) > MAX_SLICE_COUNT:
        message = f"After slicing, the basket is over {MAX_SLICE_COUNT} orders. Lower the quantity"
        raise InvalidFieldsError({"qty": message})

    refusal = find_refusal(account, assessment)
    hedges = []
    if terms.side is Side.SELL:
        is_entry = assessment.entry_qty > 0
        hedges = list_unfilled_hedges(
            account, earlier_orders, assessment.instrument, is_entry=is_entry
        )
        # A refused buy on any symbol may have been meant as the hedge of a new short.
        if (is_buy_refused and is_entry) or any(not hedge.is_working for hedge in hedges):
            refusal = refusal or UNHEDGED_SALE
    client_order_id = uuid.uuid5(request_key, f"leg-{index}")
    orders = store_order(
        account, client_order_id, assessment, refusal, request_key, is_held=bool(hedges)
    )
    if hedges and not refusal:
        for order in orders:
            record_change(account, order, "Waiting for the basket's buys to fill")
    return LegOutcome(
        required_margin=assessment.required_margin,
        total_charges=assessment.charges.total,
        reject_code=refusal.code if refusal else None,
        reject_reason=refusal.reason if refusal else None,
        orders=orders,
    )
