"""Changes to a position: by a trade, a settlement or a conversion."""

from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal

from sauda.domain.enums import Product, Side
from sauda.domain.money import ZERO
from sauda.domain.orders.positions import (
    Exposure,
    Netting,
    calculate_mtm,
    is_settled_by_value,
    net_exposures,
    prorate,
)
from sauda.models.base import db
from sauda.models.holding import Holding
from sauda.models.position import Position
from sauda.services.orders.account import Account
from sauda.services.orders.protection import clear_protection


@dataclass(frozen=True, slots=True)
class TradeEffect:
    """The caller posts `cash_amount` to the ledger, with `unsettled_amount`."""

    realised_pnl: Decimal
    cash_amount: Decimal
    unsettled_amount: Decimal


def apply_trade(
    account: Account,
    position: Position,
    side: Side,
    qty: int,
    value: Decimal,
    underlying_value: Decimal = ZERO,
) -> TradeEffect:
    """Add `qty` units worth `value` to the position. A CNC sale beyond it leaves the holding."""
    if side is Side.BUY:
        position.buy_qty += qty
        position.buy_value += value
    else:
        position.sell_qty += qty
        position.sell_value += value

    traded = Exposure(side.sign * qty, value, value, underlying_value)
    holding_pnl = ZERO
    is_delivery_sale = position.product is Product.CNC and side is Side.SELL
    if is_delivery_sale and qty > position.net_qty:
        from_holding, traded = traded.split(qty - position.net_qty)
        holding_pnl = _sell_from_holding(account, position, from_holding)
    netting = add_exposure(position, traded)
    realised_pnl = netting.realised_pnl + holding_pnl

    if not is_settled_by_value(position.instrument.contract, position.product):
        cash_amount = netting.day_realised_pnl
        return TradeEffect(realised_pnl, cash_amount, max(cash_amount, ZERO))
    if side is Side.BUY:
        return TradeEffect(realised_pnl, -value, max(realised_pnl, ZERO))
    # The premium of a new short option is blocked as margin, so it is not counted here as well.
    return TradeEffect(realised_pnl, value, value if is_delivery_sale else netting.closed_value)


def add_exposure(position: Position, exposure: Exposure) -> Netting:
    """Net `exposure` into the position, and add what that realises to the day's totals."""
    netting = net_exposures(position.exposure, exposure)
    position.realised += netting.realised_pnl
    position.day_realised += netting.day_realised_pnl
    set_exposure(position, netting.exposure)
    return netting


def set_exposure(position: Position, exposure: Exposure) -> None:
    """Store `exposure`. What was attached to the position goes when it closes or reverses."""
    if position.net_qty * exposure.net_qty <= 0:
        clear_protection(position)
        position.warning = None
        position.is_square_off_overdue = False
        if exposure.net_qty != 0:
            position.carry_forward = False
    position.exposure = exposure


def mark_position(position: Position, price: Decimal, trading_date: date) -> Decimal:
    """Make `price` the base of the next day's P&L, and return the P&L since the previous mark.

    For a future the caller posts that amount to the ledger.
    """
    contract = position.instrument.contract
    pnl = calculate_mtm(position.net_qty, position.mark_cost, contract, price)
    mark_cost = contract.calculate_value(abs(position.net_qty), price)
    position.exposure = replace(position.exposure, mark_cost=mark_cost)
    if position.trading_date == trading_date:
        position.day_realised += pnl
    return pnl


def add_to_holding(account: Account, token: int, qty: int, cost: Decimal) -> Holding:
    holding = account.find_holding(token)
    if holding is None:
        holding = Holding(client_id=account.client_id, token=token, qty=0, t1_qty=0, cost=ZERO)
        db.session.add(holding)
    holding.qty += qty
    holding.cost += cost
    return holding


def _sell_from_holding(account: Account, position: Position, sale: Exposure) -> Decimal:
    qty = -sale.net_qty
    holding = account.find_holding(position.token)
    if holding is None or qty > holding.qty - holding.collateral_qty:
        raise ValueError(f"sale of qty={qty} exceeds the holding of token={position.token}")
    cost = prorate(holding.cost, qty, holding.qty)
    holding.qty -= qty
    holding.cost -= cost
    # Settled shares go first.
    holding.t1_qty = min(holding.t1_qty, holding.qty - holding.collateral_qty)
    if holding.qty == 0:
        db.session.delete(holding)
    position.holding_sold_qty += qty
    position.realised += sale.cost - cost
    return sale.cost - cost
