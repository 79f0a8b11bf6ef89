"""Sends a reduce-only exit once no other order can close the same quantity."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import ColumnElement

from sauda.domain.enums import OrderStatus, Side
from sauda.domain.exchange_messages import CommandKind
from sauda.domain.orders.pricing import calculate_protection_limit
from sauda.domain.orders.terms import OrderRole
from sauda.models.instrument import Instrument
from sauda.models.order import IS_WORKING, Order
from sauda.services.orders.account import Account
from sauda.services.orders.lifecycle import end_order, record_change, submit_order
from sauda.services.orders.prices import get_last_price

ALREADY_CLOSED_REASON = "Not needed: the position was already closed."
ALREADY_COVERED_REASON = "Not sent: another open order already closes this position."
HEDGE_KEPT_REASON = (
    "Not sent: this option hedges a short option that did not close. Close that one first."
)
NO_PRICE_REASON = "There is no price for this instrument. Close it with a limit order."


def release_held_exits(account: Account, orders: Sequence[Order], closable_qty: int) -> None:
    """Send the held exits among `orders`, all of which close the same `closable_qty` units."""
    working_orders = [order for order in orders if order.is_working]
    held_exits = [row for row in working_orders if row.is_held and row.role is OrderRole.EXIT]
    # A held leg is a target, which shares its quantity with the stop.
    live_orders = [
        order for order in working_orders if not (order.is_held and order.is_reduce_only)
    ]
    if closable_qty > 0 and any(_is_changing(order) for order in live_orders):
        return

    free_qty = closable_qty - sum(order.open_qty for order in live_orders)
    for order in held_exits:
        if free_qty > 0 and (short_buys := _list_buys_of_open_shorts(account, order)):
            if not all(_has_working_exit(account, buy) for buy in short_buys):
                end_order(account, order, OrderStatus.REJECTED, HEDGE_KEPT_REASON)
            continue
        qty = min(order.qty, free_qty)
        limit_price = find_market_limit(order.instrument, order.side)
        if qty <= 0:
            reason = ALREADY_COVERED_REASON if closable_qty else ALREADY_CLOSED_REASON
            end_order(account, order, OrderStatus.CANCELLED, reason)
        elif limit_price is None:
            end_order(account, order, OrderStatus.REJECTED, NO_PRICE_REASON)
        else:
            order.qty = order.exit_qty = qty
            free_qty -= qty
            submit_order(order, limit_price)
            record_change(account, order, f"Sent for {qty}")


def list_held_exits(account: Account, *conditions: ColumnElement[bool]) -> Sequence[Order]:
    return account.list_orders(
        IS_WORKING, Order.is_held.is_(True), Order.role == OrderRole.EXIT, *conditions
    )


def find_market_limit(instrument: Instrument, side: Side) -> Decimal | None:
    ltp = get_last_price(instrument.token)
    return None if ltp is None else calculate_protection_limit(side, ltp, instrument.contract)


def _list_buys_of_open_shorts(account: Account, order: Order) -> list[Order]:
    """If `order` sells an option, return its request's exits of the shorts that it still hedges."""
    if order.side is Side.BUY or not order.instrument.is_option:
        return []
    return [
        buy
        for buy in account.list_orders(
            Order.request_key == order.request_key, Order.side == Side.BUY
        )
        if buy.instrument.is_option
        and buy.instrument.symbol == order.instrument.symbol
        and buy.status is not OrderStatus.FILLED
        and account.get_exposure(buy.token, buy.position_product).net_qty < 0
    ]


def _has_working_exit(account: Account, buy: Order) -> bool:
    """Return whether `buy`, or a later square-off that replaced it, is closing its position."""
    is_exit = Order.role == OrderRole.EXIT
    return bool(account.list_working_orders(buy.token, buy.position_product, is_exit))


def _is_changing(order: Order) -> bool:
    """Return whether the exchange has yet to say how much of `order` can still fill."""
    if order.is_cancel_requested or order.final_filled_qty is not None:
        return True
    # A leg that is still on its way is resized as soon as the exchange accepts it.
    return order.command is not None and (order.command.kind is not CommandKind.NEW or order.is_leg)
