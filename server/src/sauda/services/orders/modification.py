"""Modifying and cancelling. Both take effect only when the exchange confirms them."""

from dataclasses import replace
from decimal import Decimal

from sauda.domain.enums import OrderStatus, OrderType
from sauda.domain.orders.states import MODIFIABLE_STATUSES
from sauda.domain.orders.terms import PRICED_ORDER_TYPES, OrderTerms
from sauda.errors import ApiError, InvalidFieldsError
from sauda.models.order import IS_WORKING, Order
from sauda.services.orders.account import lock_account
from sauda.services.orders.assessment import assess_order
from sauda.services.orders.brackets import move_leg
from sauda.services.orders.dependents import update_dependent_orders
from sauda.services.orders.lifecycle import (
    Replacement,
    request_cancel,
    request_replace,
    update_reservation,
)
from sauda.services.orders.refusals import find_refusal

UNMODIFIABLE_MESSAGES = {
    OrderStatus.PENDING: "This order is not at the exchange yet. Cancel it and place it again.",
    OrderStatus.PARTIALLY_FILLED: "This order is partly filled. Cancel the rest and place again.",
}


def modify_order(
    client_id: str,
    order_id: int,
    version: int,
    qty: int | None = None,
    price: Decimal | None = None,
    trigger: Decimal | None = None,
) -> Order:
    with lock_account(client_id) as account:
        order = account.get_order(order_id)
        _check_modifiable(order, version)
        terms = merge_changes(order, qty, price, trigger)
        assessment = assess_order(account, order.instrument, terms, order)
        if refusal := find_refusal(account, assessment):
            raise ApiError(422, refusal.code, refusal.reason)

        if order.is_leg and (order.is_held or order.status is OrderStatus.TRIGGER_PENDING):
            move_leg(account, order, assessment.terms)
            return order
        assert assessment.limit_price is not None, "find_refusal refuses an order without a price"
        replacement = Replacement(
            order.role, assessment.terms, assessment.limit_price, assessment.margin_price
        )
        request_replace(account, order, replacement)
        if not order.is_reduce_only:
            order.exit_qty = max(order.exit_qty, assessment.exit_qty)
            update_reservation(account, order)
        return order


def merge_changes(
    order: Order, qty: int | None, price: Decimal | None, trigger: Decimal | None
) -> OrderTerms:
    """Return the order's terms with the given values replaced."""
    if order.is_reduce_only and qty not in (None, order.qty):
        raise InvalidFieldsError({"qty": "The quantity of an exit follows its position"})
    terms = replace(
        order.terms,
        qty=order.qty if qty is None else qty,
        price=order.price if price is None else price,
        trigger=order.trigger if trigger is None else trigger,
    )
    if order.status is OrderStatus.TRIGGER_PENDING:
        return terms
    # Whatever rests at the exchange is a limit order by now, and never tests a trigger again.
    resting_price = order.price if order.order_type in PRICED_ORDER_TYPES else order.limit_price
    return replace(
        terms,
        order_type=OrderType.LIMIT,
        price=resting_price if price is None else price,
        trigger=None,
    )


def cancel_order(client_id: str, order_id: int) -> Order:
    """Request the cancel. Repeating it changes nothing."""
    with lock_account(client_id) as account:
        order = account.get_order(order_id)
        if order.status in (OrderStatus.FILLED, OrderStatus.REJECTED):
            raise ApiError(409, "ORDER_FINAL", f"This order is already {order.status}.")
        if order.is_leg and order.is_working:
            raise ApiError(
                409,
                "LEG_NOT_CANCELLABLE",
                "A leg cannot be cancelled alone. Exit the order instead.",
            )
        request_cancel(account, order)
        if not order.is_working:
            update_dependent_orders(account, order)
        return order


def cancel_all_orders(client_id: str) -> list[Order]:
    """Cancel every working order but the legs of brackets, which guard open positions."""
    with lock_account(client_id) as account:
        orders = [order for order in account.list_orders(IS_WORKING) if not order.is_leg]
        for order in orders:
            request_cancel(account, order)
        ended_order_by_scope = {
            (order.token, order.position_product, order.parent_id): order
            for order in orders
            if not order.is_working
        }
        for order in ended_order_by_scope.values():
            update_dependent_orders(account, order)
        return orders


def _check_modifiable(order: Order, version: int) -> None:
    if version != order.version:
        raise ApiError(409, "STALE_VERSION", "This order has just changed. Check it and try again.")
    if order.status not in MODIFIABLE_STATUSES:
        message = UNMODIFIABLE_MESSAGES.get(order.status, f"This order is already {order.status}.")
        raise ApiError(409, "ORDER_NOT_MODIFIABLE", message)
    if order.command is not None or order.final_filled_qty is not None:
        raise ApiError(
            409, "ORDER_BUSY", "The exchange has not answered your last change. Try again shortly."
        )
