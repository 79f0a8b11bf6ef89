"""What a split or bonus does to holdings and to positions in the share itself."""

from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import InstrumentedAttribute

from sauda.domain.money import ZERO
from sauda.domain.share_adjustment import ShareAdjustment
from sauda.models.base import db
from sauda.models.holding import Holding
from sauda.models.order import HAS_BRACKET_QTY, Order
from sauda.models.position import Position


def adjust_share_quantities(adjustment: ShareAdjustment) -> None:
    """Multiply quantities and keep total costs. The company pays for fractions in cash."""
    # When the action is applied late, shares sold on the ex-date still earn their new shares.
    sales = db.session.execute(
        select(Position.client_id, Position.holding_sold_qty)
        .filter_by(token=adjustment.token)
        .where(Position.trading_date >= adjustment.ex_date, Position.holding_sold_qty > 0)
    ).all()
    for client_id, sold_qty in sales:
        _add_to_holding(client_id, adjustment.token, sold_qty)
    _scale_quantities(adjustment)
    for client_id, sold_qty in sales:
        _add_to_holding(client_id, adjustment.token, -sold_qty)


def _add_to_holding(client_id: str, token: int, qty: int) -> None:
    holding = db.session.get(Holding, (client_id, token), populate_existing=True)
    if holding is None:
        db.session.add(Holding(client_id=client_id, token=token, qty=qty, cost=ZERO))
    elif holding.qty + qty == 0:
        db.session.delete(holding)
    else:
        holding.qty += qty
        holding.t1_qty = min(holding.t1_qty, holding.qty - holding.collateral_qty)


def _scale_quantities(adjustment: ShareAdjustment) -> None:
    scale_qty = partial(scale_qty_column, adjustment)
    db.session.execute(
        update(Holding)
        .filter_by(token=adjustment.token)
        .values(
            qty=scale_qty(Holding.qty),
            t1_qty=scale_qty(Holding.t1_qty),
            collateral_qty=scale_qty(Holding.collateral_qty),
            last_buy_qty=scale_qty(Holding.last_buy_qty),
        )
    )
    db.session.execute(
        update(Position)
        .filter_by(token=adjustment.token)
        .where((Position.trading_date < adjustment.ex_date) | Position.carry_forward)
        .values(net_qty=scale_qty(Position.net_qty))
    )
    db.session.execute(
        update(Order)
        .where(
            HAS_BRACKET_QTY,
            Order.token == adjustment.token,
            Order.trading_date < adjustment.ex_date,
        )
        .values(bracket_qty=scale_qty(Order.bracket_qty))
    )


def scale_qty_column(
    adjustment: ShareAdjustment, qty: InstrumentedAttribute[Any]
) -> ColumnElement[int]:
    return qty * adjustment.shares_after // adjustment.shares_before
