"""Sends queued commands to the exchange, and asks it about orders whose fate is unknown."""

import logging
from collections import deque
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, select, update

from sauda.domain.enums import OrderStatus
from sauda.domain.exchange_messages import CommandKind, ExchangeCommand
from sauda.models.base import db
from sauda.models.order import IS_WORKING, Order, OutboxCommand
from sauda.ports import ExchangeUnavailableError
from sauda.services.context import get_dependencies, get_now
from sauda.services.orders.account import REFRESH, lock_account
from sauda.services.transactions import transaction

logger = logging.getLogger(__name__)

OUTBOX_CHANNEL = "outbox"
"""A database trigger notifies this channel of every new command."""
BATCH_SIZE = 200
SWEEP_CLIENT_COUNT = 20
ANSWER_TIMEOUT = timedelta(seconds=10)

CLAIM_UNSENT_COMMANDS = (
    select(Order)
    .join(OutboxCommand)
    .where(OutboxCommand.sent_at.is_(None))
    .order_by(OutboxCommand.id)
    .limit(BATCH_SIZE)
    .with_for_update(of=OutboxCommand, skip_locked=True)
)


def format_request_id(order_id: int, sequence: int) -> str:
    return f"{order_id}-{sequence}"


def parse_request_id(request_id: str) -> tuple[int, int]:
    """Return the order's ID and the command's sequence number."""
    order_id, sequence = request_id.split("-")
    return int(order_id), int(sequence)


def send_queued_commands() -> int:
    """Send one batch, oldest first, and return its size.

    A command is marked before it is sent. After a crash in between, a status request finds out
    whether it arrived; marking afterwards would instead send it twice.
    """
    with transaction():
        orders = db.session.scalars(CLAIM_UNSENT_COMMANDS, execution_options=REFRESH).all()
        batch = [(order, order.command) for order in orders if order.command is not None]
        for _, command in batch:
            command.sent_at = get_now()

    for index, (order, command) in enumerate(batch):
        try:
            get_dependencies().exchange_gateway.send_command(_build_command(order, command))
        except ExchangeUnavailableError:
            _mark_unsent([unsent.id for _, unsent in batch[index + 1 :]])
            raise
        except Exception:
            logger.exception("Could not send %s for order id=%s", command.kind, order.id)
    return len(batch)


class StatusSweep:
    """Asks the exchange about working orders that meet `conditions`, a few clients a cycle."""

    def __init__(self, *conditions: ColumnElement[bool]) -> None:
        self._conditions = conditions
        query = select(Order.client_id).where(IS_WORKING, *conditions).distinct()
        self.client_ids = deque(db.session.scalars(query))

    def request_next_statuses(self) -> int:
        """Return the number of clients asked about, which is 0 once the sweep has finished."""
        client_count = min(len(self.client_ids), SWEEP_CLIENT_COUNT)
        for _ in range(client_count):
            with lock_account(self.client_ids[0]) as account:
                orders = account.list_orders(IS_WORKING, *self._conditions)
                for order in orders:
                    order.is_status_requested = True
            for order in orders:
                get_dependencies().exchange_gateway.send_command(_build_command(order, None))
            self.client_ids.popleft()
        return client_count


def start_recovery_sweep() -> StatusSweep:
    """Cover every order that may be at the exchange."""
    is_unsent = Order.command.has(
        (OutboxCommand.kind == CommandKind.NEW) & OutboxCommand.sent_at.is_(None)
    )
    return StatusSweep(Order.is_held.is_(False), ~is_unsent)


def start_overdue_sweep() -> StatusSweep:
    """Cover the orders whose command is unanswered. A timeout is never a rejection."""
    return StatusSweep(Order.command.has(OutboxCommand.sent_at < get_now() - ANSWER_TIMEOUT))


def _mark_unsent(command_ids: Sequence[int]) -> None:
    with transaction():
        db.session.execute(
            update(OutboxCommand).where(OutboxCommand.id.in_(command_ids)).values(sent_at=None)
        )


def _build_command(order: Order, command: OutboxCommand | None) -> ExchangeCommand:
    """Return the message for `command`, or a status request if it is None."""
    accepted_id = format_request_id(order.id, order.accepted_sequence)
    terms = command or order
    assert terms.limit_price is not None, f"order id={order.id} was never submitted"
    is_waiting = order.status in (OrderStatus.PENDING, OrderStatus.TRIGGER_PENDING)
    return ExchangeCommand(
        kind=command.kind if command else CommandKind.STATUS,
        request_id=format_request_id(order.id, command.sequence) if command else accepted_id,
        original_request_id=None if command and command.kind is CommandKind.NEW else accepted_id,
        client_id=order.client_id,
        instrument=order.instrument.key,
        side=order.side,
        qty=terms.qty,
        price=terms.limit_price,
        trigger=terms.trigger if is_waiting else None,
    )
