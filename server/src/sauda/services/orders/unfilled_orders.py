"""Tells a client that a triggered stop or a market order rests at its limit, unfilled."""

from datetime import timedelta

from sqlalchemy import exists, select

from sauda.domain.enums import OrderStatus, OrderType, Side
from sauda.domain.money import format_grouped_price
from sauda.domain.orders.terms import OrderRole
from sauda.models.base import db
from sauda.models.notification import NotificationKind
from sauda.models.order import IS_WORKING, Order
from sauda.models.stored_quote import StoredQuote
from sauda.services.context import get_now
from sauda.services.notifications import notify_client
from sauda.services.orders.account import lock_account

UNFILLED_TIMEOUT = timedelta(seconds=10)
BATCH_CLIENT_COUNT = 20

HAS_PRICE_PASSED_LIMIT = exists().where(
    StoredQuote.token == Order.token,
    ((Order.side == Side.SELL) & (StoredQuote.ltp < Order.limit_price))
    | ((Order.side == Side.BUY) & (StoredQuote.ltp > Order.limit_price)),
)
# FIX 4.2 does not report a trigger, so a stop that the price jumped past is still TRIGGER_PENDING.
IS_RESTING_AT_LIMIT = Order.status.in_([OrderStatus.OPEN, OrderStatus.PARTIALLY_FILLED]) | (
    (Order.status == OrderStatus.TRIGGER_PENDING) & HAS_PRICE_PASSED_LIMIT
)
IS_EXIT = (Order.exit_qty > 0) | (Order.role != OrderRole.REGULAR)
# An SL entry that rests does so at the client's own price, and leaves no position exposed.
IS_MEANT_TO_FILL_AT_ONCE = Order.order_type.in_([OrderType.MARKET, OrderType.SLM]) | (
    (Order.order_type == OrderType.SL) & IS_EXIT
)


def announce_unfilled_orders() -> int:
    """Notify one batch of clients, once for each order, and return the batch's size."""
    is_unfilled = (
        IS_WORKING,
        IS_RESTING_AT_LIMIT,
        IS_MEANT_TO_FILL_AT_ONCE,
        Order.is_cancel_requested.is_(False),
        Order.updated_at <= get_now() - UNFILLED_TIMEOUT,
        Order.unfilled_notice_at.is_(None),
    )
    query = select(Order.client_id).where(*is_unfilled).distinct().limit(BATCH_CLIENT_COUNT)
    client_ids = db.session.scalars(query).all()
    for client_id in client_ids:
        with lock_account(client_id) as account:
            for order in account.list_orders(*is_unfilled):
                order.unfilled_notice_at = account.now
                _notify_of_unfilled_order(order)
    return len(client_ids)


def _notify_of_unfilled_order(order: Order) -> None:
    assert order.limit_price is not None, f"order id={order.id} was never submitted"
    waiting = (
        f"Your order to {order.side.lower()} {order.open_qty} is waiting at its limit of"
        f" {format_grouped_price(order.limit_price)}"
    )
    if order.exit_qty > 0 or order.is_reduce_only:
        kind, title = NotificationKind.PROTECTION, "Exit not filled"
        body = f"{waiting}, so your position is still open. Square off to exit at market."
    else:
        kind, title = NotificationKind.ALERT, "Order not filled"
        body = f"{waiting}, because the price moved away. Leave it, or cancel it and order again."
    name = order.instrument.display_name
    notify_client(order.client_id, kind, order.token, f"{title}: {name}", body, order)
