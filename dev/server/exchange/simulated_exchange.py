"""The stand-in for the exchange's order gateway and its market feed."""

import uuid
from collections import deque
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from decimal import Decimal
from functools import cached_property
from typing import cast

from dev.server.exchange.matching import ExchangeOrder, match_incoming_order, match_trade
from dev.server.exchange.order_registry import OrderRegistry
from dev.server.exchange.random_market import RandomMarket
from sauda.domain.enums import Segment, Side
from sauda.domain.exchange_messages import (
    CommandKind,
    ExchangeCommand,
    ExecutionReport,
    InstrumentKey,
    ReportKind,
)
from sauda.domain.quotes import Tick
from sauda.ports import Clock, ExchangeUnavailableError
from sauda.services.calendar import get_calendar
from sauda.services.context import build_redis_key, get_app_state, get_redis
from sauda.services.quotes.store import get_quote
from sauda.services.streaming.subscriber import SubscriberRegistry

SCRIPTED_TOKENS_KEY = "dev:scripted-tokens"

UNKNOWN_ORDER_REPORT_KINDS = {
    CommandKind.REPLACE: ReportKind.REPLACE_REJECTED,
    CommandKind.CANCEL: ReportKind.CANCEL_REJECTED,
    CommandKind.STATUS: ReportKind.UNKNOWN_ORDER,
}


class SimulatedExchange:
    """A scripted instrument trades only through `publish_trade`; the others follow a random walk.

    The methods need an app context, and must not run concurrently.
    """

    is_simulated = True

    def __init__(self, clock: Clock) -> None:
        self.is_order_link_up = True
        self.live_segments = set(Segment)
        self._clock = clock
        self._market = RandomMarket()
        self._ticks: list[Tick] = []
        self._reports: deque[ExecutionReport] = deque()

    @cached_property
    def _orders(self) -> OrderRegistry:
        return OrderRegistry(self._clock.get_now())

    @cached_property
    def _scripted_tokens(self) -> set[int]:
        members = cast(set[bytes], get_redis().smembers(build_redis_key(SCRIPTED_TOKENS_KEY)))
        return set(map(int, members))

    def mark_scripted(self, token: int) -> None:
        self._scripted_tokens.add(token)
        get_redis().sadd(build_redis_key(SCRIPTED_TOKENS_KEY), token)

    def publish_trade(self, token: int, price: Decimal, qty: int | None) -> None:
        """Trade at `price`, filling resting orders up to `qty`, or without limit if it is None."""
        self._ticks.append(Tick(token, self._clock.get_now(), price, qty or 0))
        self._match_resting_orders(token, price, qty)

    def get_live_segments(self) -> set[Segment]:
        return self.live_segments

    def subscribe(self, instruments: Sequence[InstrumentKey]) -> None:
        """Do nothing: this feed reports every instrument."""

    def read_ticks(self) -> list[Tick]:
        if self._ticks:
            # The walk continues from stored quotes, so it waits until these have been stored.
            ticks, self._ticks = self._ticks, []
            return ticks
        watched_tokens = get_app_state(SubscriberRegistry).get_tokens()
        watched_tokens.update(self._orders.list_resting_tokens())
        ticks = self._market.generate_ticks(
            watched_tokens, self._scripted_tokens, self.live_segments, self._clock.get_now()
        )
        for tick in ticks:
            if tick.price is not None:
                self._match_resting_orders(tick.token, tick.price, tick.qty)
        return ticks

    def is_connected(self) -> bool:
        return self.is_order_link_up

    def send_command(self, command: ExchangeCommand) -> None:
        if not self.is_order_link_up:
            raise ExchangeUnavailableError
        repeated_order = self._orders.find_order(command.request_id)
        order = repeated_order or self._orders.find_order(command.original_request_id)

        if order is None and command.kind is CommandKind.NEW:
            self._place_order(command)
        elif order is None:
            kind, now = UNKNOWN_ORDER_REPORT_KINDS[command.kind], self._clock.get_now()
            reason = "The exchange has no such order."
            self._reports.append(
                ExecutionReport(kind, command.request_id, uuid.uuid4().hex, now, reason=reason)
            )
        elif repeated_order or command.kind is CommandKind.STATUS:
            self._reports.extend(order.reports)
        elif command.kind is CommandKind.REPLACE:
            self._replace_order(order, command)
        else:
            self._cancel_order(order, command)

    def deliver_reports(self, handler: Callable[[ExecutionReport], None]) -> int:
        report_count = len(self._reports)
        for _ in range(report_count):
            handler(self._reports[0])
            self._reports.popleft()
        return report_count

    def _place_order(self, command: ExchangeCommand) -> None:
        now = self._clock.get_now()
        session = get_calendar().get_latest_session(command.instrument.segment, now)
        order = ExchangeOrder(command, session.closes_at, [command.request_id])
        with self._change_orders([order]):
            order.add_report(ReportKind.ACCEPTED, now)
            self._match_incoming_order(order)

    def _replace_order(self, order: ExchangeOrder, command: ExchangeCommand) -> None:
        now = self._clock.get_now()
        order.request_ids.append(command.request_id)
        with self._change_orders([order]):
            if order.open_qty == 0 or command.qty <= order.filled_qty:
                reason = "The order has already been executed or cancelled."
                order.add_report(
                    ReportKind.REPLACE_REJECTED, now, request_id=command.request_id, reason=reason
                )
                return
            order.command = command
            order.add_report(ReportKind.REPLACED, now)
            self._match_incoming_order(order)

    def _cancel_order(self, order: ExchangeOrder, command: ExchangeCommand) -> None:
        now = self._clock.get_now()
        order.request_ids.append(command.request_id)
        with self._change_orders([order]):
            if order.open_qty == 0:
                reason = "The order has already been executed or cancelled."
                order.add_report(
                    ReportKind.CANCEL_REJECTED, now, request_id=command.request_id, reason=reason
                )
                return
            order.is_cancelled = True
            order.add_report(ReportKind.CANCELLED, now, request_id=command.request_id)

    def _match_incoming_order(self, order: ExchangeOrder) -> None:
        token, now = order.command.instrument.token, self._clock.get_now()
        quote = get_quote(token)
        if quote is None:
            return
        levels: list[tuple[Decimal, int | None]] = [(quote.ltp, None)]
        if token not in self._scripted_tokens and (
            depth := self._market.generate_depth(token, quote.ltp, now)
        ):
            opposite_side = depth.asks if order.command.side is Side.BUY else depth.bids
            levels = [(level.price, level.qty) for level in opposite_side]
        match_incoming_order(order, quote.ltp, levels, now)

    def _match_resting_orders(self, token: int, price: Decimal, qty: int | None) -> None:
        now = self._clock.get_now()
        orders = self._orders.list_resting_orders(token, now)
        with self._change_orders(orders):
            match_trade(orders, price, qty, now)

    @contextmanager
    def _change_orders(self, orders: Sequence[ExchangeOrder]) -> Iterator[None]:
        """Save the orders that gain reports inside the block, and queue those reports."""
        report_counts = [len(order.reports) for order in orders]
        yield
        for order, report_count in zip(orders, report_counts, strict=True):
            if new_reports := order.reports[report_count:]:
                self._orders.save_order(order)
                self._reports.extend(new_reports)
