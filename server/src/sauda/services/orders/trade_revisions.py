"""Applies the exchange's bust or correction of a trade.

One that cannot be applied exactly raises, and so goes to `failed_reports` for the back office.
"""

from sqlalchemy import select

from sauda.domain.enums import OrderStatus
from sauda.domain.exchange_messages import ExecutionReport
from sauda.domain.money import format_grouped_price
from sauda.domain.orders.terms import BRACKET_PRODUCTS
from sauda.models.base import db
from sauda.models.notification import NotificationKind
from sauda.models.order import Order, Trade
from sauda.models.trade_revision import TradeRevision
from sauda.services.calendar import get_calendar
from sauda.services.notifications import notify_client
from sauda.services.orders.account import REFRESH, Account
from sauda.services.orders.dependents import update_dependent_orders
from sauda.services.orders.fills import add_to_bracket, describe_trade
from sauda.services.orders.lifecycle import end_order, record_change, request_cancel
from sauda.services.orders.rebooking import rebook_day
from sauda.services.portfolio_changes import publish_portfolio_change

REVISED_REASON = "Cancelled because the exchange changed one of its trades."


def revise_trade(account: Account, order: Order, report: ExecutionReport) -> None:
    """Make the account as if the fill had had the report's terms. A repeat changes nothing."""
    trade_by_execution_id = _get_trades_by_execution_id(order)
    if report.execution_id in trade_by_execution_id:
        return
    subject = f"client_id={order.client_id} order id={order.id}"
    is_open = get_calendar().is_open(order.instrument.segment, account.now)
    if order.trading_date != account.today or not is_open:
        raise ValueError(f"{subject}: the session of {order.trading_date} has closed")
    trade = trade_by_execution_id.get(report.revised_execution_id)
    if trade is None:
        raise ValueError(f"{subject}: no trade has execution_id={report.revised_execution_id}")
    added_qty = report.fill_qty - trade.qty
    if order.filled_qty + added_qty > order.qty:
        raise ValueError(f"{subject}: fill_qty={report.fill_qty} exceeds the order's quantity")

    note = _describe_revision(trade, report)
    db.session.add(
        TradeRevision(
            trade_id=trade.id,
            execution_id=report.execution_id,
            previous_qty=trade.qty,
            previous_price=trade.price,
            ts=report.ts,
        )
    )
    position = account.get_or_create_position(order.instrument, order.position_product)
    previous_qty = position.net_qty
    with rebook_day(account, position, f"Exchange revised: {describe_trade(trade)}"):
        trade.qty, trade.price = report.fill_qty, report.fill_price or trade.price
    add_to_bracket(account, order, added_qty)
    if account.get_order(order.parent_id or order.id).bracket_qty < 0:
        raise ValueError(f"{subject}: the bracket's legs closed more than its entry now opened")
    _update_status(account, order, note, added_qty, report.leaves_qty)
    update_dependent_orders(account, order)

    is_reopened = position.net_qty != 0 and previous_qty * position.net_qty <= 0
    advice = "Check your position."
    if is_reopened and position.product not in BRACKET_PRODUCTS:
        advice = "This leaves you an open position with no stop-loss or target."
    publish_portfolio_change(account.client_id)
    notify_client(
        account.client_id,
        NotificationKind.REJECTION,
        order.token,
        f"Trade {'corrected' if report.fill_qty else 'cancelled'}: {order.instrument.display_name}",
        f"{note}. We have updated your position, funds and charges. {advice}",
        order,
    )


def _get_trades_by_execution_id(order: Order) -> dict[str | None, Trade]:
    """Return the order's trades under their own IDs and those of their revisions."""
    query = (
        select(Trade, TradeRevision.execution_id)
        .outerjoin(TradeRevision)
        .where(Trade.order_id == order.id)
    )
    return {
        execution_id: trade
        for trade, revision_id in db.session.execute(query, execution_options=REFRESH)
        for execution_id in (trade.execution_id, revision_id)
        if execution_id is not None
    }


def _describe_revision(trade: Trade, report: ExecutionReport) -> str:
    if report.fill_price is None:
        return f"The exchange cancelled this trade: {describe_trade(trade)}"
    terms = f"{report.fill_qty} at {format_grouped_price(report.fill_price)}"
    return f"The exchange corrected this trade to {terms}: {describe_trade(trade)}"


def _update_status(
    account: Account, order: Order, note: str, added_qty: int, leaves_qty: int
) -> None:
    """Record the revision. Quantity that it took away is never left to fill again."""
    if added_qty < 0 and order.status is OrderStatus.FILLED:
        # The only way out of a final status, so `TRANSITIONS` does not list it.
        order.status = OrderStatus.PARTIALLY_FILLED
    is_complete = order.is_working and order.filled_qty == order.qty
    record_change(account, order, note, OrderStatus.FILLED if is_complete else None)
    if added_qty >= 0 or not order.is_working:
        return
    if leaves_qty > 0:
        request_cancel(account, order, REVISED_REASON)
    else:
        end_order(account, order, OrderStatus.CANCELLED, REVISED_REASON)
