"""Books a position's trades of today again, after a change to one of them or to its opening.

Each trade realised its P&L against the quantity before it, so one change reaches all later ones.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import replace
from datetime import date
from decimal import Decimal

from sqlalchemy import exists, func, select

from sauda.domain.enums import Product, Segment
from sauda.domain.money import ZERO
from sauda.domain.orders.positions import Exposure, undo_trades
from sauda.models.base import db
from sauda.models.conversion import Conversion
from sauda.models.funds import LedgerEntry, LedgerKind
from sauda.models.order import Order, Trade
from sauda.models.position import Position
from sauda.services.calendar import get_calendar
from sauda.services.orders.account import REFRESH, Account
from sauda.services.orders.assessment import get_underlying_price
from sauda.services.orders.fills import apply_fill
from sauda.services.orders.ledger import post_ledger_entry
from sauda.services.orders.positions import add_to_holding
from sauda.services.orders.protection import arm_protection, clear_protection


@contextmanager
def rebook_day(account: Account, position: Position, description: str) -> Iterator[None]:
    """Inside the block, `position` is as it opened. Then book its trades and post the differences.

    The block may change its exposure, or a trade's price and quantity. A quantity of 0 is a bust.
    """
    check_is_rebookable(position)
    trades = _list_trades(position, position.trading_date)
    previous_qty, warning, levels = position.net_qty, position.warning, position.protection_levels
    was_overdue = position.is_square_off_overdue

    clear_protection(position)
    _restore_opening_exposure(account, position)
    yield
    position.carry_forward = position.net_qty != 0
    _book_trades(account, trades, description)

    # The position may have passed through zero on the way, which drops what is attached to it.
    if previous_qty * position.net_qty > 0:
        position.warning, position.is_square_off_overdue = warning, was_overdue
        position.protection_levels = levels
        arm_protection(position)


def _list_trades(position: Position, trading_date: date) -> Sequence[Trade]:
    query = select(Trade).filter_by(
        client_id=position.client_id,
        trading_date=trading_date,
        token=position.token,
        product=position.product,
    )
    return db.session.scalars(query.order_by(Trade.id), execution_options=REFRESH).all()


def check_is_rebookable(position: Position) -> None:
    """Raise ValueError unless today's trades are all that changed the position today."""
    trades = _list_trades(position, position.trading_date)
    has_conversion = exists().where(
        Conversion.client_id == position.client_id,
        Conversion.trading_date == position.trading_date,
        Conversion.token == position.token,
        (Conversion.from_product == position.product) | (Conversion.to_product == position.product),
    )
    subject = f"client_id={position.client_id} token={position.token} product={position.product}"
    if db.session.scalar(select(has_conversion)):
        raise ValueError(f"{subject}: the position was converted today")
    if sum(trade.qty for trade in trades) != position.buy_qty + position.sell_qty:
        raise ValueError(f"{subject}: the position includes a fill of an earlier day's order")
    if position.product is Product.CNC and position.opening_qty != position.holding_sold_qty:
        raise ValueError(f"{subject}: an earlier day's buy has not reached the holding")


def _restore_opening_exposure(account: Account, position: Position) -> None:
    instrument = position.instrument
    opening = undo_trades(
        position.exposure,
        position.buy_qty - position.sell_qty,
        position.buy_value - position.sell_value,
        position.realised,
        position.day_realised,
    )
    if position.product is Product.CNC and opening.net_qty > 0:
        # A CNC position opens each day at zero, so this is what its sales took from the holding.
        _return_to_holding(account, position, opening)
        opening = Exposure()
    elif underlying_price := get_underlying_price(instrument, opening.side, None):
        underlying_cost = instrument.contract.calculate_value(-opening.net_qty, underlying_price)
        opening = replace(opening, underlying_cost=underlying_cost)
    position.exposure = opening
    position.reset_day_totals(position.trading_date)


def _return_to_holding(account: Account, position: Position, sold: Exposure) -> None:
    holding = add_to_holding(account, position.token, sold.net_qty, sold.cost)
    previous_date = get_calendar().add_trading_days(Segment.EQ, account.today, -1)
    bought_qty = sum(row.side.sign * row.qty for row in _list_trades(position, previous_date))
    if bought_qty > holding.t1_qty:
        # The sales reached into the previous session's buys, which have not settled yet.
        holding.t1_qty = min(bought_qty, holding.qty - holding.collateral_qty)
        holding.t1_settles_on = account.today


def _book_trades(account: Account, trades: Sequence[Trade], description: str) -> None:
    orders = account.list_orders(Order.id.in_([trade.order_id for trade in trades]))
    order_by_id = {order.id: order for order in orders}
    for order in orders:
        order.filled_qty, order.filled_value, order.charges = 0, ZERO, ZERO
        order.has_depository_charge = False

    unsettled_change = -_sum_unsettled_amounts(account, trades)
    changes = []
    for trade in trades:
        posted_cash, posted_charges = trade.cash_amount, trade.charges
        trade.value = trade.charges = trade.realised_pnl = trade.cash_amount = ZERO
        if trade.qty > 0:
            effect = apply_fill(account, order_by_id[trade.order_id], trade)
            unsettled_change += effect.unsettled_amount
        changes.append((trade, LedgerKind.TRADE, trade.cash_amount - posted_cash))
        changes.append((trade, LedgerKind.CHARGES, posted_charges - trade.charges))

    for trade, kind, amount in changes:
        if amount != 0:
            post_ledger_entry(
                account, kind, amount, description, trade=trade, unsettled_amount=unsettled_change
            )
            # Only the day's total is ever read, so the first entry carries all of the change.
            unsettled_change = ZERO


def _sum_unsettled_amounts(account: Account, trades: Sequence[Trade]) -> Decimal:
    query = select(func.sum(LedgerEntry.unsettled_amount)).where(
        LedgerEntry.client_id == account.client_id,
        LedgerEntry.trading_date == account.today,
        LedgerEntry.trade_id.in_([trade.id for trade in trades]),
    )
    return db.session.scalar(query) or ZERO
