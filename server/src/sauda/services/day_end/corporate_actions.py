"""Splits and bonuses: more shares at a proportionally lower price."""

from dataclasses import replace
from datetime import date
from decimal import Decimal
from functools import partial

from sqlalchemy import ColumnElement, func, select, union, update
from sqlalchemy.orm import InstrumentedAttribute

from sauda.domain.money import ZERO, round_to_tick
from sauda.domain.quotes import Quote
from sauda.domain.time import combine_ist, get_ist_date
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.models.corporate_action import CorporateAction
from sauda.models.funds import Funds
from sauda.models.holding import Holding
from sauda.models.order import HAS_BRACKET_QTY, IS_WORKING, Order
from sauda.models.position import Position
from sauda.services.circuit_limits import set_circuit_limits
from sauda.services.context import get_now
from sauda.services.daily_values import refresh_daily_values
from sauda.services.instruments import get_instrument
from sauda.services.jobs.client_batch import run_for_clients
from sauda.services.orders.account import lock_account
from sauda.services.orders.day_end import lapse_orders
from sauda.services.orders.lifecycle import announce_ended_order
from sauda.services.quotes.store import get_last_quotes, save_quotes
from sauda.services.standing_instructions.ending import cancel_instructions_on
from sauda.services.transactions import transaction


def apply_corporate_actions(trading_date: date) -> None:
    """Apply each action whose ex-date has come, in a transaction of its own."""
    actions = db.session.scalars(
        select(CorporateAction)
        .where(CorporateAction.applied_at.is_(None), CorporateAction.ex_date <= trading_date)
        .order_by(CorporateAction.ex_date)
    ).all()
    for action in actions:
        _cancel_waiting_orders(action)
        with transaction():
            _adjust_quantities(action)
            _adjust_candles(action)
            _adjust_quote(action)
            refresh_daily_values([action.token])
            action.applied_at = get_now()


def _cancel_waiting_orders(action: CorporateAction) -> None:
    """Cancel the AMOs, GTTs and alerts, whose price and quantity predate the action."""
    is_waiting = (IS_WORKING, Order.token == action.token, Order.is_held.is_(True))
    reason = f"Cancelled because of a {action.kind} in this share. Place it again at the new price."

    def cancel_client_orders(client_id: str) -> None:
        with lock_account(client_id) as account:
            orders = account.list_orders(*is_waiting)
            lapse_orders(account, orders, reason)
            for order in orders:
                announce_ended_order(order)

    run_for_clients(select(Order.client_id).where(*is_waiting), cancel_client_orders)
    cancel_instructions_on(action.token, reason)


def _adjust_quantities(action: CorporateAction) -> None:
    """Multiply quantities and keep total costs. The company pays for fractions in cash."""
    owner_ids = union(
        select(Holding.client_id).filter_by(token=action.token),
        select(Position.client_id).filter_by(token=action.token),
    )
    owners = select(Funds.client_id).where(Funds.client_id.in_(owner_ids))
    db.session.execute(owners.order_by(Funds.client_id).with_for_update())

    # When the action is applied late, shares sold on the ex-date still earn their new shares.
    sales = db.session.execute(
        select(Position.client_id, Position.holding_sold_qty)
        .filter_by(token=action.token)
        .where(Position.trading_date >= action.ex_date, Position.holding_sold_qty > 0)
    ).all()
    for client_id, sold_qty in sales:
        _add_to_holding(client_id, action.token, sold_qty)
    _scale_quantities(action)
    for client_id, sold_qty in sales:
        _add_to_holding(client_id, action.token, -sold_qty)


def _add_to_holding(client_id: str, token: int, qty: int) -> None:
    holding = db.session.get(Holding, (client_id, token), populate_existing=True)
    if holding is None:
        db.session.add(Holding(client_id=client_id, token=token, qty=qty, cost=ZERO))
    elif holding.qty + qty == 0:
        db.session.delete(holding)
    else:
        holding.qty += qty
        holding.t1_qty = min(holding.t1_qty, holding.qty - holding.collateral_qty)


def _scale_quantities(action: CorporateAction) -> None:
    scale_qty = partial(_scale_qty, action)
    db.session.execute(
        update(Holding)
        .filter_by(token=action.token)
        .values(
            qty=scale_qty(Holding.qty),
            t1_qty=scale_qty(Holding.t1_qty),
            collateral_qty=scale_qty(Holding.collateral_qty),
            last_buy_qty=scale_qty(Holding.last_buy_qty),
        )
    )
    db.session.execute(
        update(Position)
        .filter_by(token=action.token)
        .where((Position.trading_date < action.ex_date) | Position.carry_forward)
        .values(net_qty=scale_qty(Position.net_qty))
    )
    db.session.execute(
        update(Order)
        .where(HAS_BRACKET_QTY, Order.token == action.token, Order.trading_date < action.ex_date)
        .values(bracket_qty=scale_qty(Order.bracket_qty))
    )


def _scale_qty(action: CorporateAction, qty: InstrumentedAttribute[int]) -> ColumnElement[int]:
    return qty * action.shares_after // action.shares_before


def _adjust_candles(action: CorporateAction) -> None:
    prices = {
        column: func.round(column * action.shares_before / action.shares_after, 4)
        for column in (Candle.open, Candle.high, Candle.low, Candle.close)
    }
    db.session.execute(
        update(Candle)
        .where(Candle.token == action.token, Candle.start_time < combine_ist(action.ex_date))
        .values({**prices, Candle.volume: _scale_qty(action, Candle.volume)})
    )


def _adjust_quote(action: CorporateAction) -> None:
    quote = get_last_quotes([action.token]).get(action.token)
    if quote is None:
        return
    instrument = get_instrument(action.token)

    def scale_price(price: Decimal) -> Decimal:
        exact_price = price * action.shares_before / action.shares_after
        return max(round_to_tick(exact_price, instrument.tick_size), instrument.tick_size)

    if get_ist_date(quote.ts) < action.ex_date:
        close = scale_price(quote.ltp)
        previous_close = scale_price(quote.close) if quote.close else None
        save_quotes([Quote(quote.token, quote.segment, close, quote.ts, close=previous_close)])
    elif quote.close is not None:
        # The share has already traded at its new price, so only the previous close is old.
        close = scale_price(quote.close)
        save_quotes([replace(quote, close=close)])
    else:
        return
    set_circuit_limits({action.token: close})
