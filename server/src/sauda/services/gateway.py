"""One pass of the gateway, the only process that talks to the exchange and the feed."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from redis import RedisError

from sauda.domain.quotes import Tick
from sauda.models.base import db
from sauda.ports import ExchangeUnavailableError
from sauda.services.context import get_app_state, get_dependencies, get_now
from sauda.services.orders.failed_reports import apply_or_store_report, retry_failed_reports
from sauda.services.orders.outbox import (
    ANSWER_TIMEOUT,
    StatusSweep,
    send_queued_commands,
    start_overdue_sweep,
    start_recovery_sweep,
)
from sauda.services.orders.unfilled_orders import UNFILLED_TIMEOUT, announce_unfilled_orders
from sauda.services.quotes.ingestion import ingest_ticks, store_last_prices
from sauda.services.triggers.firing import fire_price_triggers

logger = logging.getLogger(__name__)


@dataclass
class GatewayState:
    needs_recovery: bool = True
    """True after a start or a lost link, until a sweep of every order has begun."""
    sweep: StatusSweep | None = None
    next_sweep_at: datetime | None = None
    has_report_backlog: bool = False
    """While true, an overdue answer is probably in the backlog, and asking would only add to it."""
    is_quote_store_down: bool = False
    next_exit_check_at: datetime | None = None


def run_gateway_cycle() -> int:
    """Handle what is waiting, and return how much was sent and applied: 0 when idle."""
    dependencies = get_dependencies()
    try:
        _handle_ticks(dependencies.market_feed.read_ticks())
        command_count = _send_commands()
        report_count = dependencies.exchange_gateway.deliver_reports(apply_or_store_report)
        get_app_state(GatewayState).has_report_backlog = report_count > 0
        _check_unfilled_orders()
        return command_count + report_count
    finally:
        # The loop is long-lived: hold no transaction while idle, and no row into the next pass.
        db.session.close()


def _handle_ticks(ticks: Sequence[Tick]) -> None:
    state = get_app_state(GatewayState)
    try:
        ingest_ticks(ticks)
        state.is_quote_store_down = False
    except RedisError:
        # Orders, fills and price triggers need only PostgreSQL, so they go on.
        if not state.is_quote_store_down:
            logger.exception("Redis is unavailable; only last prices are stored until it answers")
        state.is_quote_store_down = True
        store_last_prices(ticks)
    fire_price_triggers(ticks)


def _send_commands() -> int:
    state = get_app_state(GatewayState)
    if not get_dependencies().exchange_gateway.is_connected():
        state.needs_recovery = True
        return 0
    try:
        return _recover_orders(state) + send_queued_commands()
    except ExchangeUnavailableError:
        logger.warning("The exchange link went down while commands were being sent")
        state.needs_recovery = True
        return 0


def _recover_orders(state: GatewayState) -> int:
    now = get_now()
    is_sweep_due = state.next_sweep_at is None or now >= state.next_sweep_at
    is_idle = not state.has_report_backlog and not (state.sweep and state.sweep.client_ids)
    if state.needs_recovery or (is_sweep_due and is_idle):
        retry_failed_reports()
        state.sweep = start_recovery_sweep() if state.needs_recovery else start_overdue_sweep()
        state.needs_recovery = False
        state.next_sweep_at = now + ANSWER_TIMEOUT
    return state.sweep.request_next_statuses() if state.sweep else 0


def _check_unfilled_orders() -> None:
    state, now = get_app_state(GatewayState), get_now()
    is_due = state.next_exit_check_at is None or now >= state.next_exit_check_at
    # With a backlog or a lost link, an exit may have filled without the server knowing.
    if is_due and not state.has_report_backlog and not state.needs_recovery:
        state.next_exit_check_at = now + UNFILLED_TIMEOUT
        if announce_unfilled_orders():
            state.next_exit_check_at = now
