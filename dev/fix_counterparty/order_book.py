"""The counterparty's orders. It shares no code with the FIX adapter that it tests."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from itertools import count

from dev.fix_counterparty import tags
from dev.fix_counterparty.engine import Fields

Request = dict[int, str]


class State(StrEnum):
    """The values of OrdStatus and ExecType."""

    NEW = "0"
    PARTIALLY_FILLED = "1"
    FILLED = "2"
    CANCELED = "4"
    REPLACED = "5"
    REJECTED = "8"
    TRIGGERED = "L"


@dataclass
class VenueOrder:
    order_id: int
    request: Request
    """The NewOrderSingle or replace request that last defined the order."""
    status: State = State.NEW
    filled_qty: int = 0
    filled_value: Decimal = Decimal(0)
    is_triggered: bool = False
    last_fill: Request | None = None
    """The ExecID, LastShares and LastPx of its latest fill."""

    @property
    def open_qty(self) -> int:
        is_live = self.status in (State.NEW, State.PARTIALLY_FILLED)
        return int(self.request[tags.ORDER_QTY]) - self.filled_qty if is_live else 0

    @property
    def sign(self) -> int:
        return 1 if self.request[tags.SIDE] == "1" else -1


class OrderBook:
    """An order fills at the last price, as soon as that is within its limit."""

    def __init__(self, send_message: Callable[[str, Fields], None]) -> None:
        self._send_message = send_message
        self._execution_ids = count(1)
        self._orders_by_request_id: dict[str, VenueOrder] = {}
        self._open_orders: dict[int, VenueOrder] = {}
        self.orders: list[VenueOrder] = []
        self.last_prices: dict[str, Decimal] = {}

    def handle_request(self, request: Request) -> None:
        handlers = {
            "D": self._add_order,
            "F": self._cancel_order,
            "G": self._replace_order,
            "H": self._report_status,
        }
        handlers[request[tags.MSG_TYPE]](request)

    def apply_trade(self, symbol: str, price: Decimal, max_fill_qty: int | None) -> None:
        self.last_prices[symbol] = price
        for order in list(self._open_orders.values()):
            if order.request[tags.SYMBOL] == symbol:
                self._match_order(order, max_fill_qty)

    def bust_last_fill(self, order: VenueOrder) -> None:
        """Cancel the fill. A filled order is not reinstated."""
        fill, order.last_fill = order.last_fill, None
        assert fill is not None, f"order_id={order.order_id} has no fill to bust"
        order.filled_qty -= int(fill[tags.LAST_SHARES])
        order.filled_value -= int(fill[tags.LAST_SHARES]) * Decimal(fill[tags.LAST_PX])
        if order.status is State.FILLED:
            order.status = State.CANCELED
        fields = {tags.EXEC_TRANS_TYPE: "1", tags.EXEC_REF_ID: fill[tags.EXEC_ID]}
        self._send_report(order, State.PARTIALLY_FILLED, fields)

    def _add_order(self, request: Request) -> None:
        # A repeated ClOrdID becomes a second order, so that a test sees the duplicate.
        order = VenueOrder(len(self.orders) + 1, request)
        self.orders.append(order)
        self._orders_by_request_id[request[tags.CL_ORD_ID]] = order
        if request[tags.SYMBOL] not in self.last_prices:
            order.status = State.REJECTED
            self._send_report(order, State.REJECTED, {tags.TEXT: "Unknown symbol"})
            return
        self._open_orders[order.order_id] = order
        self._send_report(order, State.NEW)
        self._match_order(order)

    def _cancel_order(self, request: Request) -> None:
        if order := self._find_changeable_order(request):
            order.status = State.CANCELED
            del self._open_orders[order.order_id]
            ids = {tag: request[tag] for tag in (tags.CL_ORD_ID, tags.ORIG_CL_ORD_ID)}
            self._send_report(order, State.CANCELED, ids)

    def _replace_order(self, request: Request) -> None:
        if order := self._find_changeable_order(request):
            order.request = request
            self._orders_by_request_id[request[tags.CL_ORD_ID]] = order
            self._send_report(
                order, State.REPLACED, {tags.ORIG_CL_ORD_ID: request[tags.ORIG_CL_ORD_ID]}
            )
            self._match_order(order)

    def _find_changeable_order(self, request: Request) -> VenueOrder | None:
        """Send an OrderCancelReject if `request` names no order that it can change."""
        order = self._orders_by_request_id.get(request[tags.ORIG_CL_ORD_ID])
        is_replace = request[tags.MSG_TYPE] == "G"
        if order is None or order.request[tags.CL_ORD_ID] != request[tags.ORIG_CL_ORD_ID]:
            reason = "Unknown order"
        elif order.open_qty == 0 or (
            is_replace and int(request[tags.ORDER_QTY]) <= order.filled_qty
        ):
            reason = "Too late"
        else:
            return order
        fields = {
            tags.ORDER_ID: order.order_id if order else "NONE",
            tags.CL_ORD_ID: request[tags.CL_ORD_ID],
            tags.ORIG_CL_ORD_ID: request[tags.ORIG_CL_ORD_ID],
            tags.ORD_STATUS: order.status if order else State.REJECTED,
            tags.CXL_REJ_RESPONSE_TO: 2 if is_replace else 1,
            tags.TEXT: reason,
        }
        self._send_message("9", fields.items())
        return None

    def _report_status(self, request: Request) -> None:
        fields = {tags.EXEC_TRANS_TYPE: "3"}
        order = self._orders_by_request_id.get(request[tags.CL_ORD_ID])
        if order is None:
            order = VenueOrder(0, request, State.REJECTED)
            fields[tags.ORD_REJ_REASON] = "5"
        self._send_report(order, order.status, fields)

    def _match_order(self, order: VenueOrder, max_fill_qty: int | None = None) -> None:
        price = self.last_prices[order.request[tags.SYMBOL]]
        if tags.STOP_PX in order.request and not order.is_triggered:
            if order.sign * (price - Decimal(order.request[tags.STOP_PX])) < 0:
                return
            order.is_triggered = True
            self._send_report(order, State.TRIGGERED)
        if order.sign * (Decimal(order.request[tags.PRICE]) - price) < 0:
            return

        qty = min(order.open_qty, max_fill_qty or order.open_qty)
        order.filled_qty += qty
        order.filled_value += qty * price
        order.status = State.PARTIALLY_FILLED
        if order.open_qty == 0:
            order.status = State.FILLED
            del self._open_orders[order.order_id]
        order.last_fill = {
            tags.EXEC_ID: str(next(self._execution_ids)),
            tags.LAST_SHARES: str(qty),
            tags.LAST_PX: str(price),
        }
        self._send_report(order, order.status, order.last_fill)

    def _send_report(
        self, order: VenueOrder, exec_type: State, extra: Request | None = None
    ) -> None:
        fields = {
            tags.ORDER_ID: order.order_id,
            tags.EXEC_ID: next(self._execution_ids),
            tags.EXEC_TRANS_TYPE: "0",
            tags.EXEC_TYPE: exec_type,
            tags.ORD_STATUS: order.status,
            **{
                tag: order.request[tag]
                for tag in (tags.CL_ORD_ID, tags.ACCOUNT, tags.SYMBOL, tags.SIDE)
            },
            tags.LEAVES_QTY: order.open_qty,
            tags.CUM_QTY: order.filled_qty,
            tags.AVG_PX: round(order.filled_value / (order.filled_qty or 1), 4),
            tags.TRANSACT_TIME: f"{datetime.now(UTC):%Y%m%d-%H:%M:%S}",
            **(extra or {}),
        }
        self._send_message("8", fields.items())
