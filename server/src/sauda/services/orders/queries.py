"""Reads of orders, trades, positions and funds."""

import uuid
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, TextClause, or_, select, tuple_

from sauda.domain.enums import OrderStatus
from sauda.models.base import db
from sauda.models.funds import LedgerEntry
from sauda.models.order import IS_NOT_BUSTED, IS_WORKING, Order, Trade
from sauda.schemas.history import format_cursor
from sauda.services.context import get_today
from sauda.services.orders.account import lock_account
from sauda.services.orders.idempotency import find_request_orders
from sauda.services.orders.valuation import (
    FundsStatement,
    PositionValuation,
    get_funds_statement,
    value_positions,
)
from sauda.services.overlay import Overlay
from sauda.services.paging import build_page
from sauda.services.physical_delivery import find_tokens_near_delivery

Condition = ColumnElement[bool] | TextClause

CONDITION_BY_GROUP: dict[str, Condition] = {
    "open": IS_WORKING,
    "executed": (Order.status == OrderStatus.FILLED)
    | ((Order.status == OrderStatus.CANCELLED) & (Order.filled_qty > 0)),
    "closed": Order.status.in_([OrderStatus.CANCELLED, OrderStatus.REJECTED]),
}


def find_orders_by_request(client_id: str, client_order_id: uuid.UUID) -> dict[str, Any]:
    """Take the funds lock, so that a placement in progress is waited for and never missed."""
    with lock_account(client_id) as account:
        return {"items": find_request_orders(account, client_order_id)}


def list_orders(client_id: str, group: str | None = None, **page: Any) -> dict[str, Any]:
    conditions = [CONDITION_BY_GROUP[group]] if group else []
    if "from_date" not in page and "to_date" not in page:
        # An earlier day's order can still be working: an AMO for a day that became a holiday.
        today = get_today()
        working_dates = select(Order.trading_date).where(Order.client_id == client_id, IS_WORKING)
        page["from_date"] = min([today, *db.session.scalars(working_dates.distinct())])
        if page["from_date"] < today:
            conditions.append(or_(IS_WORKING, Order.trading_date >= today))
    return _list_page(Order, client_id, conditions, **page)


def list_trades(client_id: str, **page: Any) -> dict[str, Any]:
    return _list_page(Trade, client_id, [IS_NOT_BUSTED], **page)


def list_ledger_entries(client_id: str, **page: Any) -> dict[str, Any]:
    return _list_page(LedgerEntry, client_id, [], **page)


def get_order_detail(client_id: str, order_id: int) -> Overlay:
    with lock_account(client_id) as account:
        order = account.get_order(order_id)
        trades = select(Trade).where(Trade.order_id == order.id, IS_NOT_BUSTED).order_by(Trade.id)
        return Overlay(
            order,
            history=[order.placement_event, *db.session.scalars(order.events.select())],
            legs=account.list_orders(Order.parent_id == order.id),
            trades=db.session.scalars(trades).all(),
        )


def list_positions(client_id: str) -> list[Overlay]:
    with lock_account(client_id) as account:
        return describe_positions(value_positions(account))


def describe_positions(valuations: list[PositionValuation]) -> list[Overlay]:
    open_instruments = (row.position.instrument for row in valuations if row.position.net_qty)
    delivery_tokens = find_tokens_near_delivery(open_instruments, get_today())
    return [_describe_position(row, row.position.token in delivery_tokens) for row in valuations]


def _describe_position(valuation: PositionValuation, is_delivery_near: bool) -> Overlay:
    position = valuation.position
    return Overlay(
        position,
        is_delivery_near=is_delivery_near,
        ltp=valuation.ltp,
        mtm=valuation.mtm,
        day_pnl=valuation.day_pnl,
        margin=valuation.margin + valuation.blocked_premium,
        protection=position if position.is_protected else None,
    )


def get_funds(client_id: str) -> FundsStatement:
    with lock_account(client_id) as account:
        return get_funds_statement(account)


def _list_page(
    model: type[Order] | type[Trade] | type[LedgerEntry],
    client_id: str,
    conditions: list[Condition],
    *,
    limit: int,
    from_date: date | None = None,
    to_date: date | None = None,
    cursor: tuple[date, int] | None = None,
) -> dict[str, Any]:
    """Return one page, newest first. Without dates it starts from today."""
    first_date = from_date or (date.min if to_date else get_today())
    query = (
        select(model)
        .where(model.client_id == client_id, *conditions)
        .where(model.trading_date.between(first_date, to_date or date.max))
        .order_by(model.trading_date.desc(), model.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        query = query.where(tuple_(model.trading_date, model.id) < cursor)
    rows: list[Any] = list(db.session.scalars(query))
    return build_page(rows, limit, lambda row: format_cursor(row.trading_date, row.id))
