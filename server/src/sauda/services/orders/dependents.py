"""Keeps the orders that share a position, a bracket or a basket consistent with each other."""

from sauda.domain.enums import Product, Side
from sauda.domain.orders.terms import BRACKET_PRODUCTS
from sauda.models.order import Order
from sauda.services.orders.account import Account
from sauda.services.orders.allocation import list_possible_exits, reallocate_exits
from sauda.services.orders.brackets import update_bracket
from sauda.services.orders.exits import list_held_exits, release_held_exits
from sauda.services.orders.release import release_basket_sales


def update_dependent_orders(account: Account, order: Order, *, was_refused: bool = False) -> None:
    """Bring the other orders of `order`'s bracket or position in line with its latest change.

    `was_refused` means that the exchange refused a request for `order`, or ended it unasked.
    """
    _update_bracket_or_position(account, order, is_stop_refused=was_refused and order.is_leg)
    if order.instrument.is_option:
        # The sale of a hedge waits until the short options of its request have closed.
        for sale in list_held_exits(account, Order.side == Side.SELL):
            _update_bracket_or_position(account, sale, is_stop_refused=False)
    release_basket_sales(account, order)


def update_position_orders(account: Account, token: int, product: Product) -> None:
    """Bring the working orders of a CNC, MIS or NRML position in line with its quantity."""
    orders = list_possible_exits(account, token, product)
    for side in {order.side for order in orders if order.is_held}:
        closable_qty = account.get_exposure(token, product).get_closable_qty(side)
        release_held_exits(account, [order for order in orders if order.side is side], closable_qty)
    reallocate_exits(account, token, product, orders)


def _update_bracket_or_position(account: Account, order: Order, *, is_stop_refused: bool) -> None:
    if order.position_product in BRACKET_PRODUCTS:
        entry = order if order.parent_id is None else account.get_order(order.parent_id)
        update_bracket(account, entry, is_stop_refused=is_stop_refused)
    else:
        update_position_orders(account, order.token, order.position_product)
