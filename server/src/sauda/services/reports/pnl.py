"""Realised P&L after charges, over trades and the adjustments that belong to no trade."""

from datetime import date
from typing import Any

from sqlalchemy import Label, Subquery, func, select, union_all

from sauda.domain.money import ZERO
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.order import Trade
from sauda.models.pnl_adjustment import PnlAdjustment
from sauda.services.paging import build_page

AMOUNT_NAMES = ("realised_pnl", "charges", "net_pnl")


def get_pnl_report(client_id: str, from_date: date, to_date: date) -> dict[str, Any]:
    amounts = _select_amounts(client_id, from_date, to_date)
    days = db.session.execute(
        select(amounts.c.trading_date, *_sum_amounts(amounts))
        .group_by(amounts.c.trading_date)
        .order_by(amounts.c.trading_date)
    ).all()
    totals = {name: sum((getattr(day, name) for day in days), ZERO) for name in AMOUNT_NAMES}
    return {**totals, "days": [day._asdict() for day in days]}


def list_instrument_pnls(
    client_id: str, from_date: date, to_date: date, limit: int, cursor: int = 0
) -> dict[str, Any]:
    """Return one page, from the highest net P&L down. `cursor` counts the rows already read."""
    amounts = _select_amounts(client_id, from_date, to_date)
    sums = select(amounts.c.token, *_sum_amounts(amounts)).group_by(amounts.c.token).subquery()
    rows = db.session.execute(
        select(Instrument, *(sums.c[name] for name in AMOUNT_NAMES))
        .join(sums, sums.c.token == Instrument.token)
        .order_by(sums.c.net_pnl.desc(), Instrument.token)
        .offset(cursor)
        .limit(limit + 1)
    )
    items = (dict(zip(("instrument", *AMOUNT_NAMES), row, strict=True)) for row in rows)
    return build_page(items, limit, lambda _: cursor + limit)


def _select_amounts(client_id: str, from_date: date, to_date: date) -> Subquery:
    models: tuple[type[Trade], type[PnlAdjustment]] = (Trade, PnlAdjustment)
    return union_all(
        *(
            select(model.token, model.trading_date, model.realised_pnl, model.charges).where(
                model.client_id == client_id, model.trading_date.between(from_date, to_date)
            )
            for model in models
        )
    ).subquery()


def _sum_amounts(amounts: Subquery) -> list[Label[Any]]:
    return [
        func.sum(amounts.c.realised_pnl).label("realised_pnl"),
        func.sum(amounts.c.charges).label("charges"),
        func.sum(amounts.c.realised_pnl - amounts.c.charges).label("net_pnl"),
    ]
