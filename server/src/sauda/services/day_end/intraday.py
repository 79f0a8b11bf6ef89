"""The broker's square-off of MIS, BO and CO positions."""

from sqlalchemy import select, union

from sauda.domain.calendar import Session
from sauda.domain.enums import Segment
from sauda.domain.orders.terms import INTRADAY_PRODUCTS, OrderRole
from sauda.models.instrument import Instrument
from sauda.models.notification import NotificationKind
from sauda.models.order import IS_WORKING, Order
from sauda.models.position import Position
from sauda.services.calendar import get_calendar
from sauda.services.context import get_now
from sauda.services.jobs.client_batch import run_for_clients
from sauda.services.notifications import notify_client
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.exits import find_market_limit
from sauda.services.orders.lifecycle import request_cancel
from sauda.services.orders.square_off import sort_short_options_first, square_off

CANCEL_REASON = "Cancelled at the intraday square-off time."
SQUARE_OFF_NOTE = "Squared off by Sauda"


def square_off_intraday(session: Session) -> None:
    """Cancel intraday orders and close intraday positions. A repeat reprices what still rests."""
    segment = session.segment
    if get_calendar().get_open_session(segment, get_now()) != session:
        return
    is_intraday_order = (
        IS_WORKING,
        Order.position_product.in_(INTRADAY_PRODUCTS),
        Order.role == OrderRole.REGULAR,
        Order.instrument.has(Instrument.segment == segment),
    )

    def square_off_client(client_id: str) -> None:
        with lock_account(client_id) as account:
            for order in account.list_orders(*is_intraday_order):
                request_cancel(account, order, CANCEL_REASON)
            for position in _list_intraday_positions(account, segment):
                _close_position(account, position)

    clients_with_positions = select(Position.client_id).where(
        Position.net_qty != 0,
        Position.product.in_(INTRADAY_PRODUCTS),
        Position.instrument.has(Instrument.segment == segment),
    )
    run_for_clients(
        union(select(Order.client_id).where(*is_intraday_order), clients_with_positions),
        square_off_client,
    )


def close_overdue_positions(segment: Segment) -> None:
    """Close the intraday positions that an earlier session's square-off could not."""
    if not get_calendar().is_open(segment, get_now()):
        return

    def close_client_positions(client_id: str) -> None:
        with lock_account(client_id) as account:
            for position in _list_intraday_positions(account, segment):
                if position.is_square_off_overdue:
                    _close_position(account, position)

    client_ids = select(Position.client_id).where(
        Position.is_square_off_overdue, Position.instrument.has(Instrument.segment == segment)
    )
    run_for_clients(client_ids, close_client_positions)


def _list_intraday_positions(account: Account, segment: Segment) -> list[Position]:
    return [
        position
        for position in sort_short_options_first(account.positions)
        if position.net_qty != 0
        and position.product in INTRADAY_PRODUCTS
        and position.instrument.segment is segment
    ]


def _close_position(account: Account, position: Position) -> None:
    market_limit = find_market_limit(position.instrument, position.exposure.side.opposite)
    exits = account.list_working_orders(
        position.token, position.product, Order.role == OrderRole.EXIT
    )
    # An exit that already rests at the best allowed price keeps its priority in the queue.
    covered_qty = sum(
        order.open_qty
        for order in exits
        if order.limit_price == market_limit and not order.is_cancel_requested
    )
    if covered_qty >= abs(position.net_qty):
        return
    orders = square_off(account, position, SQUARE_OFF_NOTE)
    is_repricing = any(order.placement_note == SQUARE_OFF_NOTE for order in exits)
    if not is_repricing:
        notify_client(
            account.client_id,
            NotificationKind.SQUARE_OFF,
            position.token,
            f"Square-off: {position.instrument.display_name}",
            f"We are closing your {position.product} position at market.",
            next(iter(orders), None),
        )
