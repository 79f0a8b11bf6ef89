"""Changes to orders and positions that no execution report causes."""

from collections.abc import Iterable
from decimal import Decimal

from sauda.domain.enums import OrderStatus, Product
from sauda.domain.orders.terms import BRACKET_PRODUCTS
from sauda.models.notification import NotificationKind
from sauda.models.order import Order
from sauda.models.position import Position
from sauda.services.notifications import notify_client
from sauda.services.orders.account import Account
from sauda.services.orders.allocation import reallocate_exits
from sauda.services.orders.lifecycle import end_order
from sauda.services.orders.positions import TradeEffect, add_exposure, apply_trade, set_exposure
from sauda.services.orders.protection import arm_protection
from sauda.services.orders.square_off import list_open_brackets

LAPSE_REASON = "Lapsed at the close of the market."


def lapse_orders(account: Account, orders: Iterable[Order], reason: str = LAPSE_REASON) -> None:
    """End orders that the exchange has dropped at its close, without asking it."""
    position_keys = set()
    for order in orders:
        if order.is_working:
            end_order(account, order, OrderStatus.CANCELLED, reason)
            position_keys.add((order.token, order.position_product))
    for token, product in position_keys:
        if product not in BRACKET_PRODUCTS:
            reallocate_exits(account, token, product)


def close_position(account: Account, position: Position, price: Decimal) -> TradeEffect:
    """Close all of `position` at `price` with no order, as at expiry. Posts nothing."""
    qty = abs(position.net_qty)
    value = position.instrument.contract.calculate_value(qty, price)
    for entry in list_open_brackets(account, position):
        entry.bracket_qty = 0
    return apply_trade(account, position, position.exposure.side.opposite, qty, value)


def move_position(account: Account, source: Position, product: Product, qty: int) -> Position:
    """Move `qty` units at cost into the position of `product`, and return it. Posts nothing.

    A position that this opens inherits the protection of `source`. Once cash is posted, call
    `update_position_orders` for both products.
    """
    destination = account.get_or_create_position(source.instrument, product)
    moved, kept = source.exposure.split(qty)
    is_new = destination.net_qty == 0
    add_exposure(destination, moved)
    if is_new:
        destination.carry_forward = source.carry_forward
    if is_new and source.is_protected:
        destination.protection_levels = source.protection_levels
        arm_protection(destination)
    is_still_open = destination.net_qty * moved.net_qty > 0
    if source.is_protected and is_still_open and not destination.is_protected:
        # The levels would close the quantity that `destination` had as well, so they do not move.
        notify_client(
            account.client_id,
            NotificationKind.PROTECTION,
            source.token,
            f"Not protected: {source.instrument.display_name}",
            f"The {qty} that you converted joined your {product} position, which has no"
            " stop-loss or target. Protect that position to set them again.",
        )
    set_exposure(source, kept)
    return destination
