"""The simulated exchange's orders, mirrored in Redis so that they outlive the dev server."""

import pickle
from collections import defaultdict
from dataclasses import fields
from datetime import datetime, timedelta
from typing import cast

from dev.server.exchange.matching import ExchangeOrder
from sauda.domain.exchange_messages import ExecutionReport
from sauda.services.context import build_redis_key, get_redis

ORDERS_KEY = "dev:exchange-orders"
RETENTION = timedelta(days=7)


class OrderRegistry:
    def __init__(self, now: datetime) -> None:
        self._orders_by_request_id: dict[str, ExchangeOrder] = {}
        self._resting_orders: defaultdict[int, list[ExchangeOrder]] = defaultdict(list)
        self._key = build_redis_key(ORDERS_KEY)

        records = cast(list[bytes], get_redis().hvals(self._key))
        for order in sorted(map(_load_order, records), key=lambda order: order.reports[0].ts):
            if order.expires_at + RETENTION < now:
                get_redis().hdel(self._key, order.request_ids[0])
            else:
                self._index_order(order)

    def find_order(self, request_id: str | None) -> ExchangeOrder | None:
        return self._orders_by_request_id.get(request_id or "")

    def list_resting_tokens(self) -> list[int]:
        return [token for token, orders in self._resting_orders.items() if orders]

    def list_resting_orders(self, token: int, now: datetime) -> list[ExchangeOrder]:
        """Return the orders that can still fill, oldest first."""
        orders = self._resting_orders.get(token, [])
        orders[:] = [order for order in orders if order.open_qty > 0 and now < order.expires_at]
        return list(orders)

    def save_order(self, order: ExchangeOrder) -> None:
        self._index_order(order)
        get_redis().hset(self._key, mapping={order.request_ids[0]: pickle.dumps(order)})

    def _index_order(self, order: ExchangeOrder) -> None:
        if order.request_ids[0] not in self._orders_by_request_id and order.open_qty > 0:
            self._resting_orders[order.command.instrument.token].append(order)
        self._orders_by_request_id.update(dict.fromkeys(order.request_ids, order))


def _load_order(record: bytes) -> ExchangeOrder:
    order: ExchangeOrder = pickle.loads(record)
    order.reports = [_add_missing_fields(report) for report in order.reports]
    return order


def _add_missing_fields(report: ExecutionReport) -> ExecutionReport:
    """Apply the defaults of fields added since `report` was saved, which pickle leaves unset."""
    names = (field.name for field in fields(report) if hasattr(report, field.name))
    return ExecutionReport(**{name: getattr(report, name) for name in names})
