"""Which of a basket's buys must fill before one of its sales is sent."""

from collections.abc import Iterable

from sauda.domain.enums import OrderStatus, Side
from sauda.domain.orders.terms import TRIGGERED_ORDER_TYPES
from sauda.models.instrument import Instrument
from sauda.models.order import Order
from sauda.services.orders.account import Account


def list_unfilled_hedges(
    account: Account, basket_orders: Iterable[Order], sold_instrument: Instrument, *, is_entry: bool
) -> list[Order]:
    """Return the buys without which a sale of `sold_instrument` would leave a short unhedged.

    For a sale that opens a position, that is every buy of another instrument on its symbol. A sale
    that only exits may be giving up a hedge, so it needs just the buys that close a short.
    """
    if sold_instrument.expiry is None:
        return []
    return [
        order
        for order in basket_orders
        if order.side is Side.BUY
        and order.status is not OrderStatus.FILLED
        and order.instrument.symbol == sold_instrument.symbol
        and order.token != sold_instrument.token
        # A stop is not meant to fill now.
        and order.order_type not in TRIGGERED_ORDER_TYPES
        and (is_entry or account.get_exposure(order.token, order.position_product).net_qty < 0)
    ]
