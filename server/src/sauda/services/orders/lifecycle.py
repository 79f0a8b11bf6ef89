"""The steps of an order's life. Every change to an order goes through `record_change`."""

import uuid
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select

from sauda.domain.enums import OrderStatus
from sauda.domain.exchange_messages import CommandKind
from sauda.domain.money import ZERO, format_grouped_price
from sauda.domain.orders.margin import calculate_order_margin, is_fully_paid
from sauda.domain.orders.states import check_transition
from sauda.domain.orders.terms import OrderRole, OrderTerms, get_position_product
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.notification import NotificationKind
from sauda.models.order import Order, OrderEvent, OutboxCommand
from sauda.models.price_trigger import TriggerKind
from sauda.services.notifications import notify_client
from sauda.services.orders.account import Account
from sauda.services.triggers.store import disarm_triggers


@dataclass(frozen=True, slots=True)
class Replacement:
    """The terms that a modify asks the exchange for."""

    role: OrderRole
    terms: OrderTerms
    limit_price: Decimal
    margin_price: Decimal | None = None


def create_order(
    account: Account,
    instrument: Instrument,
    terms: OrderTerms,
    note: str,
    *,
    role: OrderRole = OrderRole.REGULAR,
    client_order_id: uuid.UUID | None = None,
    request_key: uuid.UUID | None = None,
    parent_id: int | None = None,
) -> Order:
    """Add a pending order that stays on the server until `submit_order`."""
    order = Order(
        client_id=account.client_id,
        client_order_id=client_order_id or uuid.uuid4(),
        request_key=request_key,
        token=instrument.token,
        instrument=instrument,
        parent_id=parent_id,
        role=role,
        side=terms.side,
        product=terms.product,
        position_product=get_position_product(terms, instrument.contract),
        order_type=terms.order_type,
        qty=terms.qty,
        price=terms.price,
        trigger=terms.trigger,
        target=terms.target,
        stop_loss=terms.stop_loss,
        status=OrderStatus.PENDING,
        version=1,
        placement_note=note,
        filled_qty=0,
        filled_value=ZERO,
        charges=ZERO,
        has_depository_charge=False,
        exit_qty=0,
        reserved_amount=ZERO,
        is_held=True,
        is_cancel_requested=False,
        is_status_requested=False,
        command_count=0,
        accepted_sequence=1,
        command=None,
        bracket_qty=0,
        is_target_reached=False,
        trading_date=account.today,
        created_at=account.now,
        updated_at=account.now,
    )
    db.session.add(order)
    account.changed_orders.append(order)
    return order


def record_change(
    account: Account, order: Order, note: str, status: OrderStatus | None = None
) -> None:
    """Move `order` to `status`, if given, and append `note` to its history."""
    if status is not None and status is not order.status:
        check_transition(order.status, status)
        order.status = status
    if not order.is_working:
        order.command = None
        order.is_held = order.is_cancel_requested = False
    update_reservation(account, order)
    order.version += 1
    order.updated_at = account.now
    order.events.add(
        OrderEvent(version=order.version, status=order.status, note=note, ts=account.now)
    )
    account.changed_orders.append(order)


def update_reservation(account: Account, order: Order) -> None:
    """Reserve margin for the unfilled entry quantity: the larger sum during a modify."""
    order.exit_qty = min(order.exit_qty, order.open_qty)
    amount = ZERO
    if order.is_working and not order.is_reduce_only:
        amount = _calculate_reservation(order, order.qty, order.margin_price)
        if replace := order.pending_replace:
            amount = max(amount, _calculate_reservation(order, replace.qty, replace.margin_price))

    if is_fully_paid(order.instrument.contract, order.position_product, order.side):
        account.funds.reserved_cash += amount - order.reserved_amount
    else:
        account.funds.reserved_margin += amount - order.reserved_amount
    account.funds.open_entry_count += (amount > 0) - (order.reserved_amount > 0)
    order.reserved_amount = amount


def submit_order(order: Order, limit_price: Decimal) -> None:
    """Queue a held order for the exchange."""
    order.is_held = False
    order.limit_price = limit_price
    _queue_command(order, CommandKind.NEW, _get_current_terms(order))


def request_replace(account: Account, order: Order, replacement: Replacement) -> None:
    """Queue a modify. `order` must have no unanswered command."""
    _queue_command(order, CommandKind.REPLACE, replacement)
    order.message = None
    record_change(account, order, f"Modify requested: {describe_terms(replacement.terms)}")


def request_cancel(account: Account, order: Order, reason: str | None = None) -> None:
    """Cancel at once an order that the exchange has not seen, or else ask the exchange to."""
    if not order.is_working or order.is_cancel_requested:
        return
    if order.is_held or _lock_unsent_order(order):
        end_order(account, order, OrderStatus.CANCELLED, reason)
        return
    order.is_cancel_requested = True
    order.reject_reason = reason
    order.message = None
    queue_requested_cancel(order)
    record_change(account, order, "Cancel requested")


def queue_requested_cancel(order: Order) -> None:
    """Queue the cancel once the exchange has answered the order's previous command."""
    if order.is_cancel_requested and order.command is None:
        _queue_command(order, CommandKind.CANCEL, _get_current_terms(order))


def clear_command(order: Order) -> None:
    order.command = None
    # The row must be gone before the order's next command is inserted.
    db.session.flush()


def end_order(account: Account, order: Order, status: OrderStatus, reason: str | None) -> None:
    """End a working order as cancelled or rejected, and release what it reserved."""
    if order.is_held and order.role is OrderRole.TARGET and order.parent_id is not None:
        disarm_triggers(TriggerKind.BRACKET_TARGET, order.parent_id)
    order.reject_reason = reason
    record_change(account, order, reason or "Cancelled by you", status)
    if status is OrderStatus.REJECTED:
        announce_ended_order(order)


def announce_ended_order(order: Order) -> None:
    """Put the reason why `order` was rejected or cancelled in the client's inbox."""
    if reason := order.reject_reason:
        subject = f"{order.side.lower()} {order.qty} {order.instrument.display_name}"
        title = f"Order {order.status}: {subject}"
        notify_client(
            order.client_id, NotificationKind.REJECTION, order.token, title, reason, order
        )


def describe_terms(terms: OrderTerms) -> str:
    price = "market" if terms.price is None else format_grouped_price(terms.price)
    trigger = "" if terms.trigger is None else f", trigger {format_grouped_price(terms.trigger)}"
    return f"{terms.qty} at {price}{trigger}"


def _calculate_reservation(order: Order, qty: int, margin_price: Decimal | None) -> Decimal:
    return calculate_order_margin(
        order.instrument.contract,
        order.position_product,
        order.side,
        entry_qty=max(qty - order.filled_qty - order.exit_qty, 0),
        price=margin_price or ZERO,
        underlying_price=order.underlying_price or ZERO,
    )


def _get_current_terms(order: Order) -> Replacement:
    assert order.limit_price is not None, f"order id={order.id} was never submitted"
    return Replacement(order.role, order.terms, order.limit_price, order.margin_price)


def _queue_command(order: Order, kind: CommandKind, replacement: Replacement) -> None:
    assert order.command is None, f"order id={order.id} has an unanswered command"
    order.command_count += 1
    order.command = OutboxCommand(
        sequence=order.command_count,
        kind=kind,
        role=replacement.role,
        order_type=replacement.terms.order_type,
        qty=replacement.terms.qty,
        price=replacement.terms.price,
        trigger=replacement.terms.trigger,
        limit_price=replacement.limit_price,
        margin_price=replacement.margin_price,
    )


def _lock_unsent_order(order: Order) -> bool:
    """Return whether the order is still unsent. The row lock then keeps the gateway from it."""
    if order.status is not OrderStatus.PENDING:
        return False
    db.session.flush()
    query = select(OutboxCommand.id).where(
        OutboxCommand.order_id == order.id, OutboxCommand.sent_at.is_(None)
    )
    return db.session.scalar(query.with_for_update()) is not None
