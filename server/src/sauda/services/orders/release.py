"""Sends the orders that wait on the server: AMOs, and a basket's sales behind their hedges."""

from datetime import timedelta

from sqlalchemy import select

from sauda.domain.calendar import Session
from sauda.domain.enums import OrderStatus, OrderType, Product, Segment, Side
from sauda.domain.orders.terms import BRACKET_PRODUCTS
from sauda.domain.time import get_ist_date
from sauda.errors import InvalidFieldsError
from sauda.models.instrument import Instrument
from sauda.models.order import IS_WORKING, Order
from sauda.services.calendar import get_calendar
from sauda.services.context import get_now
from sauda.services.jobs.client_batch import run_for_clients
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.allocation import reallocate_exits
from sauda.services.orders.assessment import assess_order
from sauda.services.orders.hedges import list_unfilled_hedges
from sauda.services.orders.lifecycle import end_order, record_change
from sauda.services.orders.placement import reserve_order, submit_assessed_order
from sauda.services.orders.refusals import find_refusal
from sauda.services.quotes.store import get_quote

OPENING_PRICE_TIMEOUT = timedelta(seconds=15)
HEDGE_UNFILLED_REASON = (
    "Not sent: a buy in this basket did not fill in full, so this sale had no hedge."
    " Check your positions."
)


def release_amo_orders(segment: Segment) -> None:
    """Check each waiting AMO of `segment` again and send it. Does nothing while it is closed."""
    session = get_calendar().get_open_session(segment, get_now())
    if session is None:
        return
    conditions = (
        IS_WORKING,
        Order.is_held.is_(True),
        Order.product == Product.AMO,
        Order.instrument.has(Instrument.segment == segment),
    )

    def release_client_orders(client_id: str) -> None:
        with lock_account(client_id) as account:
            for order in account.list_orders(*conditions):
                if order.is_held and not _needs_opening_price(account, order, session):
                    _release_order(account, order, "Sent at the open")

    run_for_clients(select(Order.client_id).where(*conditions), release_client_orders)


def release_basket_sales(account: Account, order: Order) -> None:
    """If `order` is a basket's buy that has ended, send or reject the sales that waited for it."""
    # A single order's `request_key` is its own ID, and spares it the query.
    is_in_basket = not order.is_reduce_only and order.request_key != order.client_order_id
    if not is_in_basket or order.side is Side.SELL or order.is_working:
        return
    for sale in account.list_orders(
        IS_WORKING,
        Order.is_held.is_(True),
        Order.request_key == order.request_key,
        Order.side == Side.SELL,
    ):
        if sale.is_held:
            _release_order(account, sale, "Sent after the basket's buys filled")


def _needs_opening_price(account: Account, order: Order, session: Session) -> bool:
    """A protection limit around the previous close would miss a market that opens with a gap."""
    is_timed_out = account.now >= session.opens_at + OPENING_PRICE_TIMEOUT
    if order.order_type is not OrderType.MARKET or is_timed_out:
        return False
    quote = get_quote(order.token)
    return quote is None or get_ist_date(quote.ts) < session.trading_date


def _release_order(account: Account, order: Order, note: str) -> None:
    hedges = _list_hedges(account, order)
    if any(not hedge.is_working for hedge in hedges):
        _reject_order(account, order, HEDGE_UNFILLED_REASON)
    elif not hedges and get_calendar().is_open(order.instrument.segment, account.now):
        _send_order(account, order, note)


def _list_hedges(account: Account, order: Order) -> list[Order]:
    if order.side is Side.BUY:
        return []
    basket_orders = account.list_orders(Order.request_key == order.request_key)
    is_entry = order.exit_qty < order.qty
    return list_unfilled_hedges(account, basket_orders, order.instrument, is_entry=is_entry)


def _send_order(account: Account, order: Order, note: str) -> None:
    order.trading_date = account.today
    try:
        assessment = assess_order(account, order.instrument, order.terms, order)
    except InvalidFieldsError as error:
        _reject_order(account, order, f"{error.message}. Place the order again.")
        return
    if refusal := find_refusal(account, assessment):
        _reject_order(account, order, refusal.reason)
        return
    reserve_order(account, order, assessment, assessment.exit_qty)
    submit_assessed_order(order, assessment)
    record_change(account, order, note)


def _reject_order(account: Account, order: Order, reason: str) -> None:
    end_order(account, order, OrderStatus.REJECTED, reason)
    if order.position_product not in BRACKET_PRODUCTS:
        reallocate_exits(account, order.token, order.position_product)
