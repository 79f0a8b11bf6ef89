"""Applies an execution report. A report can come late or twice, and then changes nothing more."""

import logging

from sqlalchemy import bindparam, exists, select

from sauda.domain.enums import OrderStatus
from sauda.domain.exchange_messages import CommandKind, ExecutionReport, ReportKind
from sauda.domain.orders.terms import OrderRole
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.order import Order, OutboxCommand, Trade
from sauda.services.calendar import get_calendar
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.dependents import update_dependent_orders
from sauda.services.orders.fills import book_fill
from sauda.services.orders.lifecycle import (
    announce_ended_order,
    clear_command,
    describe_terms,
    end_order,
    queue_requested_cancel,
    record_change,
)
from sauda.services.orders.outbox import parse_request_id
from sauda.services.orders.trade_revisions import revise_trade

logger = logging.getLogger(__name__)

REFUSAL_KINDS = (ReportKind.REJECTED, ReportKind.REPLACE_REJECTED, ReportKind.CANCEL_REJECTED)
NO_REASON = "no reason was given"

# Built once: these run for every report, and building one costs as much as executing it.
SELECT_ORDER_CLIENT = select(Client).join(Order).where(Order.id == bindparam("order_id"))
SELECT_IS_BOOKED = select(
    exists().where(
        Trade.order_id == bindparam("order_id"), Trade.execution_id == bindparam("execution_id")
    )
)


def apply_report(report: ExecutionReport) -> None:
    order_id, sequence = parse_request_id(report.request_id)
    # The whole row, so that a fill finds the client's plan in the session.
    client = db.session.scalars(SELECT_ORDER_CLIENT, {"order_id": order_id}).one()
    with lock_account(client.id) as account:
        order = account.get_order(order_id)
        if report.kind is ReportKind.FILL_REVISED:
            revise_trade(account, order, report)
            return
        previous_version, previous_claim = order.version, _get_claim(order)
        was_status_requested, order.is_status_requested = order.is_status_requested, False

        was_refused = False
        if report.kind is ReportKind.UNKNOWN_ORDER:
            # Any other report since the status request proves that this answer is out of date.
            was_refused = was_status_requested and _apply_unknown_order(account, order)
        elif report.kind in REFUSAL_KINDS:
            was_refused = _apply_refusal(account, order, sequence, report)
        else:
            was_refused = _apply_progress(account, order, sequence, report)

        if was_status_requested and report.cumulative_qty > order.filled_qty:
            logger.error("Order id=%s lacks fills that the exchange counts in %r", order.id, report)
        if was_status_requested and order.command and order.status is not OrderStatus.PENDING:
            # The exchange knows the order but has not answered this command, so it goes again.
            order.command.sent_at = None
        if order.version == previous_version:
            _announce_last_change(account, order)
            return
        queue_requested_cancel(order)
        if was_refused and order.status is OrderStatus.CANCELLED:
            _announce_exchange_cancel(account, order)
        if was_refused and order.is_reduce_only:
            _warn_of_refused_exit(account, order, report)
        if order.is_leg or _get_claim(order) != previous_claim:
            update_dependent_orders(account, order, was_refused=was_refused)


def _get_claim(order: Order) -> tuple[int, int, str | None]:
    """Return all that the other orders of the position depend on."""
    return order.open_qty, order.filled_qty, order.pending_action


def _announce_last_change(account: Account, order: Order) -> None:
    """A report may be repeated because the gateway died between its commit and its events.

    The client's socket stays up in that case, so nothing else would correct its view.
    """
    account.changed_orders += account.list_orders(
        Order.trading_date == order.trading_date, Order.updated_at == order.updated_at
    )


def _apply_progress(account: Account, order: Order, sequence: int, report: ExecutionReport) -> bool:
    """Apply a report that is no refusal. Return whether the exchange ended the order unasked."""
    command = order.command
    # Any report under a command's ID shows that the exchange took it, even if that answer is late.
    if command and command.sequence == sequence and command.kind is not CommandKind.CANCEL:
        _confirm_command(account, order, command)

    has_traded = report.kind is ReportKind.FILL or report.kind is ReportKind.TRIGGERED
    if has_traded and order.status is OrderStatus.TRIGGER_PENDING:
        record_change(account, order, "Triggered", OrderStatus.OPEN)
    if report.kind is ReportKind.FILL and report.fill_qty and not _is_booked(order, report):
        book_fill(account, order, report)
    if report.kind is ReportKind.CANCELLED and order.is_working:
        order.final_filled_qty = report.cumulative_qty
        if not order.is_cancel_requested:
            order.reject_reason = f"Cancelled by the exchange: {report.reason or NO_REASON}"
    return _end_if_cancelled(account, order)


def _confirm_command(account: Account, order: Order, command: OutboxCommand) -> None:
    clear_command(order)
    order.accepted_sequence = command.sequence
    is_waiting = command.trigger is not None
    if command.kind is CommandKind.NEW:
        status = OrderStatus.TRIGGER_PENDING if is_waiting else OrderStatus.OPEN
        record_change(account, order, "Accepted by the exchange", status)
        return

    order.role, order.order_type = command.role, command.order_type
    order.qty = max(command.qty, order.filled_qty)
    order.price, order.trigger = command.price, command.trigger
    order.limit_price, order.margin_price = command.limit_price, command.margin_price
    status = order.status
    if order.filled_qty == order.qty:
        status = OrderStatus.FILLED
    elif status is OrderStatus.TRIGGER_PENDING and not is_waiting:
        status = OrderStatus.OPEN
    record_change(account, order, f"Modified: {describe_terms(order.terms)}", status)


def _end_if_cancelled(account: Account, order: Order) -> bool:
    """End a cancelled order once all of its fills are booked. Return whether nobody asked."""
    final_qty = order.final_filled_qty
    if not order.is_working or final_qty is None or order.filled_qty < final_qty:
        return False
    is_unasked = not order.is_cancel_requested
    end_order(account, order, OrderStatus.CANCELLED, order.reject_reason)
    return is_unasked


def _apply_refusal(account: Account, order: Order, sequence: int, report: ExecutionReport) -> bool:
    """Return whether the report refused something that was still current."""
    reason = report.reason or NO_REASON
    command = order.command
    if command and command.sequence == sequence and command.kind is not CommandKind.NEW:
        clear_command(order)
        action = "modify" if command.kind is CommandKind.REPLACE else "cancel"
        if command.kind is CommandKind.CANCEL and order.final_filled_qty is None:
            order.is_cancel_requested, order.reject_reason = False, None
        order.message = f"The exchange refused to {action} this order: {reason}"
        record_change(account, order, order.message)
        return True

    is_current = order.is_working and sequence == order.accepted_sequence
    if report.kind is not ReportKind.REJECTED or not is_current:
        return False
    order.reject_reason = f"Rejected by the exchange: {reason}"
    if order.status is OrderStatus.PENDING:
        end_order(account, order, OrderStatus.REJECTED, order.reject_reason)
        return True
    order.final_filled_qty = report.cumulative_qty
    return _end_if_cancelled(account, order)


def _apply_unknown_order(account: Account, order: Order) -> bool:
    """Send again an order that never arrived, or end one that the exchange no longer has."""
    if not order.is_working:
        return False
    if order.is_cancel_requested:
        end_order(account, order, OrderStatus.CANCELLED, order.reject_reason)
        return False
    if order.status is OrderStatus.PENDING and order.command is not None:
        order.command.sent_at = None
        return False
    reason = "The exchange no longer has this order. Place it again."
    end_order(account, order, OrderStatus.CANCELLED, reason)
    return True


def _announce_exchange_cancel(account: Account, order: Order) -> None:
    # At its close the exchange cancels every order, which the client expects.
    if get_calendar().is_open(order.instrument.segment, account.now):
        announce_ended_order(order)


def _warn_of_refused_exit(account: Account, order: Order, report: ExecutionReport) -> None:
    position = account.find_position(order.token, order.position_product)
    if position is not None and position.net_qty != 0:
        name = "exit" if order.role is OrderRole.EXIT else "stop-loss"
        position.warning = (
            f"The exchange refused your {name} ({report.reason or NO_REASON})."
            " This position may be unprotected: check it, or square off."
        )


def _is_booked(order: Order, report: ExecutionReport) -> bool:
    parameters = {"order_id": order.id, "execution_id": report.execution_id}
    return db.session.scalars(SELECT_IS_BOOKED, parameters).one()
