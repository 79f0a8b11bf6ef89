"""A client order at the simulated exchange, and the rules that trigger and fill it."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal

from sauda.domain.exchange_messages import ExchangeCommand, ExecutionReport, ReportKind


@dataclass(eq=False)
class ExchangeOrder:
    command: ExchangeCommand
    """The NEW or REPLACE command that last defined the order."""
    expires_at: datetime
    request_ids: list[str]
    is_triggered: bool = False
    is_cancelled: bool = False
    filled_qty: int = 0
    reports: list[ExecutionReport] = field(default_factory=list)

    @property
    def open_qty(self) -> int:
        return 0 if self.is_cancelled else self.command.qty - self.filled_qty

    @property
    def is_awaiting_trigger(self) -> bool:
        return self.command.trigger is not None and not self.is_triggered

    def accepts_price(self, price: Decimal) -> bool:
        return self.command.side.sign * (self.command.price - price) >= 0

    def add_report(
        self,
        kind: ReportKind,
        now: datetime,
        *,
        request_id: str | None = None,
        fill: tuple[int, Decimal] | None = None,
        reason: str | None = None,
    ) -> None:
        fill_qty, fill_price = fill or (0, None)
        self.filled_qty += fill_qty
        self.reports.append(
            ExecutionReport(
                kind=kind,
                request_id=request_id or self.command.request_id,
                execution_id=uuid.uuid4().hex,
                ts=now,
                fill_qty=fill_qty,
                fill_price=fill_price,
                cumulative_qty=self.filled_qty,
                reason=reason,
            )
        )


def match_incoming_order(
    order: ExchangeOrder,
    last_price: Decimal,
    levels: Sequence[tuple[Decimal, int | None]],
    now: datetime,
) -> None:
    """Fill `order` against the opposite side's (price, qty) `levels`. A qty of None is no limit."""
    _update_trigger_state(order, last_price, now)
    for price, qty in levels:
        _fill_order(order, price, qty, now)


def match_trade(
    orders: Sequence[ExchangeOrder], price: Decimal, qty: int | None, now: datetime
) -> None:
    """Trigger stops, then share `qty` among the orders that `price` reaches, best price first."""
    for order in orders:
        _update_trigger_state(order, price, now)
    for order in sorted(
        orders, key=lambda each: each.command.side.sign * (price - each.command.price)
    ):
        filled_qty = _fill_order(order, price, qty, now)
        if qty is not None:
            qty -= filled_qty


def _update_trigger_state(order: ExchangeOrder, last_price: Decimal, now: datetime) -> None:
    trigger = order.command.trigger
    if trigger is None or order.is_triggered:
        return
    if order.command.side.sign * (last_price - trigger) >= 0:
        order.is_triggered = True
        order.add_report(ReportKind.TRIGGERED, now)


def _fill_order(order: ExchangeOrder, price: Decimal, max_qty: int | None, now: datetime) -> int:
    if order.is_awaiting_trigger or not order.accepts_price(price):
        return 0
    qty = order.open_qty if max_qty is None else min(order.open_qty, max_qty)
    if qty > 0:
        order.add_report(ReportKind.FILL, now, fill=(qty, price))
    return qty
