"""Reads of a client's holdings."""

from typing import Any

from sqlalchemy import select

from sauda.domain.enums import Segment
from sauda.domain.money import ZERO
from sauda.domain.quotes import Quote
from sauda.models.base import db
from sauda.models.holding import Holding
from sauda.services.overlay import Overlay
from sauda.services.paging import build_page
from sauda.services.quotes.store import get_quotes, get_trading_date


def list_holdings(client_id: str, limit: int, cursor: int = 0) -> dict[str, Any]:
    holdings = db.session.scalars(
        select(Holding)
        .where(Holding.client_id == client_id, Holding.token > cursor)
        .order_by(Holding.token)
        .limit(limit + 1)
    )
    trading_date = get_trading_date(Segment.EQ)

    def describe_holding(holding: Holding) -> Overlay:
        is_bought_today = holding.last_buy_date == trading_date
        return Overlay(
            holding,
            bought_today_qty=holding.last_buy_qty if is_bought_today else 0,
            bought_today_cost=holding.last_buy_cost if is_bought_today else ZERO,
        )

    return build_page(map(describe_holding, holdings), limit, lambda holding: holding.token)


def list_holding_quotes(client_id: str) -> list[Quote]:
    tokens = db.session.scalars(select(Holding.token).where(Holding.client_id == client_id))
    return sorted(get_quotes(tokens).values(), key=lambda quote: quote.token)
