"""Compares the clients, the database and the exchange. Each function yields the differences."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from decimal import Decimal

from sqlalchemy import func, select

from dev.faults.trader import Trader
from dev.fix_counterparty import tags
from dev.fix_counterparty.order_book import OrderBook, VenueOrder
from sauda.models.base import db
from sauda.models.failed_report import FailedReport
from sauda.models.order import Order, OutboxCommand, Trade
from sauda.services.ledger_check import find_ledger_discrepancies
from sauda.services.orders.outbox import parse_request_id


def find_problems(traders: Sequence[Trader], book: OrderBook) -> list[str]:
    orders = db.session.scalars(select(Order)).all()
    return [
        *_find_unfinished_work(),
        *_compare_requests(traders, orders),
        *_compare_with_exchange(book, orders),
        *_compare_views(traders, orders),
        *find_ledger_discrepancies(),
    ]


def _find_unfinished_work() -> Iterator[str]:
    for command in db.session.scalars(select(OutboxCommand)):
        yield f"Unanswered {command.kind} command of order {command.order_id}"
    for report in db.session.scalars(select(FailedReport)):
        yield f"Unapplied {report.kind} report of {report.request_id}: {report.error}"


def _compare_requests(traders: Sequence[Trader], orders: Sequence[Order]) -> Iterator[str]:
    row_counts = Counter(str(order.client_order_id) for order in orders)
    for trader in traders:
        expected_counts = dict.fromkeys(trader.acknowledged_ids, 1)
        expected_counts |= dict.fromkeys(trader.unplaced_ids, 0)
        for client_order_id, expected_count in expected_counts.items():
            if (row_count := row_counts[client_order_id]) != expected_count:
                yield f"Request {client_order_id} made {row_count} orders, not {expected_count}"


def _compare_with_exchange(book: OrderBook, orders: Sequence[Order]) -> Iterator[str]:
    copies_by_order_id: defaultdict[int, list[VenueOrder]] = defaultdict(list)
    for copy in book.orders:
        copies_by_order_id[parse_request_id(copy.request[tags.CL_ORD_ID])[0]].append(copy)
    trade_totals = select(Trade.order_id, func.sum(Trade.qty), func.sum(Trade.qty * Trade.price))
    fills = {
        order_id: (qty, value)
        for order_id, qty, value in db.session.execute(trade_totals.group_by(Trade.order_id))
    }

    for order in orders:
        copies = copies_by_order_id.pop(order.id, [])
        if len(copies) > 1:
            yield f"Order {order.id} reached the exchange {len(copies)} times"
        is_live = order.is_working and not order.is_held
        open_qty = order.qty - order.filled_qty if is_live else 0
        actual = (open_qty, order.filled_qty, *fills.get(order.id, (0, 0)))
        expected: tuple[int | Decimal, ...] = (0, 0, 0, 0)
        if copies:
            copy = copies[0]
            expected = (copy.open_qty, copy.filled_qty, copy.filled_qty, copy.filled_value)
        if actual != expected:
            yield f"Order {order.id} (open, filled, traded, value) is {actual}, not {expected}"
    for order_id in copies_by_order_id:
        yield f"Order {order_id} is at the exchange but not in the database"


def _compare_views(traders: Sequence[Trader], orders: Sequence[Order]) -> Iterator[str]:
    views = {trader.credentials.client_id: dict(trader.view) for trader in traders}
    for order in orders:
        seen = views[order.client_id].pop(str(order.id), {})
        actual = (seen.get("version"), seen.get("status"), seen.get("filledQty"))
        expected = (order.version, order.status.value, order.filled_qty)
        if actual != expected:
            yield f"{order.client_id} sees order {order.id} as {actual}, not {expected}"
    for client_id, view in views.items():
        for order_id in view:
            yield f"{client_id} sees order {order_id}, which is not one of its orders"
