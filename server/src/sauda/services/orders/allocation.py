"""Shares a position's closable quantity among the working orders that would reduce it."""

from collections.abc import Sequence

from sqlalchemy import or_

from sauda.domain.enums import Product, Side
from sauda.domain.orders.margin import is_fully_paid
from sauda.domain.orders.terms import OrderRole
from sauda.models.order import Order
from sauda.services.orders.account import Account
from sauda.services.orders.lifecycle import request_cancel, update_reservation
from sauda.services.orders.valuation import get_funds_summary

POSITION_SHRANK_REASON = "Cancelled because the position it was closing has shrunk."
NO_MARGIN_REASON = (
    "Cancelled because it would now open a new position, and your funds do not cover that."
)


def get_closable_qty(account: Account, token: int, product: Product, side: Side) -> int:
    """Return what orders on `side` can close in all. For CNC that includes unpledged holdings."""
    closable_qty = account.get_exposure(token, product).get_closable_qty(side)
    if product is Product.CNC and side is Side.SELL and (holding := account.find_holding(token)):
        return closable_qty + holding.qty - holding.collateral_qty
    return closable_qty


def list_possible_exits(account: Account, token: int, product: Product) -> Sequence[Order]:
    """Return the working orders that close the position, could do so, or were meant to."""
    conditions = [Order.exit_qty > 0, Order.role == OrderRole.EXIT]
    # A CNC sale can also come out of the holding.
    if product is Product.CNC or account.get_exposure(token, product).net_qty:
        conditions.append(Order.side == _get_exit_side(account, token, product))
    return account.list_working_orders(token, product, or_(*conditions))


def reallocate_exits(
    account: Account, token: int, product: Product, possible_exits: Sequence[Order] | None = None
) -> None:
    """Make each order reserve for what is no longer an exit, and cancel those that cannot.

    A caller that has the result of `list_possible_exits` passes it, which saves a query.
    """
    if possible_exits is None:
        possible_exits = list_possible_exits(account, token, product)
    orders = [
        order
        for order in possible_exits
        if order.is_working and not (order.is_reduce_only and order.is_held)
    ]
    if not orders:
        return
    exit_side = _get_exit_side(account, token, product)
    free_qty = get_closable_qty(account, token, product, exit_side)

    exit_qtys = dict.fromkeys(orders, 0)
    candidates = [order for order in orders if order.side is exit_side]
    candidates.sort(key=lambda order: not order.is_reduce_only)
    # Orders keep what they have before any gains more, so that none loses its part to another.
    for order in candidates:
        exit_qtys[order] = min(order.exit_qty, free_qty)
        free_qty -= exit_qtys[order]
    for order in candidates:
        extra_qty = min(order.open_qty - exit_qtys[order], free_qty)
        exit_qtys[order] += extra_qty
        free_qty -= extra_qty

    # Gains first: the margin that they release can pay for the losses.
    for order in sorted(orders, key=lambda order: exit_qtys[order] < order.exit_qty):
        has_shrunk = exit_qtys[order] < order.exit_qty
        order.exit_qty = exit_qtys[order]
        update_reservation(account, order)
        if has_shrunk:
            _cancel_if_uncovered(account, order)


def _get_exit_side(account: Account, token: int, product: Product) -> Side:
    return Side.BUY if account.get_exposure(token, product).net_qty < 0 else Side.SELL


def _cancel_if_uncovered(account: Account, order: Order) -> None:
    if order.is_reduce_only or order.position_product is Product.CNC:
        request_cancel(account, order, POSITION_SHRANK_REASON)
        return
    needs_cash = is_fully_paid(order.instrument.contract, order.position_product, order.side)
    summary = get_funds_summary(account)
    if (summary.available_cash if needs_cash else summary.available) < 0:
        request_cancel(account, order, NO_MARGIN_REASON)
