"""Corrects a day's equity charges, once it is known which quantity was delivered."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import CompoundSelect, select, union

from sauda.domain.enums import Product, Segment, Side
from sauda.domain.money import ZERO
from sauda.domain.recharge import FilledOrder, allocate_delivery_qty, calculate_recharge
from sauda.models.base import db
from sauda.models.conversion import Conversion
from sauda.models.funds import LedgerKind
from sauda.models.order import Order, Trade
from sauda.models.pnl_adjustment import AdjustmentKind
from sauda.services.charges import calculate_order_charges, get_statutory_rates
from sauda.services.orders.account import Account
from sauda.services.orders.ledger import post_ledger_entry
from sauda.services.portfolio_changes import record_pnl_adjustment


def select_delivery_traders(trading_date: date) -> CompoundSelect[str]:
    """Select the clients whose charges can need a correction."""
    return union(
        select(Trade.client_id).filter_by(trading_date=trading_date, product=Product.CNC),
        select(Conversion.client_id).filter_by(trading_date=trading_date),
    )


def recharge_equity_orders(account: Account, trading_date: date) -> None:
    orders_by_token = defaultdict(list)
    for order in account.list_orders(
        Order.trading_date == trading_date,
        Order.filled_qty > 0,
        Order.position_product.in_([Product.CNC, Product.MIS]),
    ):
        if order.instrument.segment is Segment.EQ:
            orders_by_token[order.token].append(order)
    if not orders_by_token:
        return

    converted_qtys = _sum_converted_qtys(account, trading_date)
    for token, orders in orders_by_token.items():
        amount = _calculate_share_recharge(account, orders, converted_qtys[token])
        reason = "delivery" if amount > 0 else "intraday"
        description = f"{orders[0].instrument.display_name} charges revised to {reason} rates"
        post_ledger_entry(account, LedgerKind.CHARGES, -amount, description)
        record_pnl_adjustment(
            account.client_id, token, trading_date, AdjustmentKind.RECHARGE, charges=amount
        )
        position = account.find_position(token, orders[0].position_product)
        if position is not None and position.trading_date == trading_date:
            position.charges += amount


def _sum_converted_qtys(account: Account, trading_date: date) -> Counter[int]:
    """Return the net quantity that was converted into CNC, by token."""
    converted_qtys: Counter[int] = Counter()
    query = select(Conversion).filter_by(client_id=account.client_id, trading_date=trading_date)
    for conversion in db.session.scalars(query):
        sign = 1 if conversion.to_product is Product.CNC else -1
        converted_qtys[conversion.token] += sign * conversion.qty
    return converted_qtys


def _calculate_share_recharge(
    account: Account, orders: Sequence[Order], converted_qty: int
) -> Decimal:
    instrument, trading_date = orders[0].instrument, orders[0].trading_date
    delivery_rates = get_statutory_rates(instrument, Product.CNC, trading_date)
    intraday_rates = get_statutory_rates(instrument, Product.MIS, trading_date)
    filled_orders = [
        FilledOrder(order.side, order.position_product, order.filled_qty, order.filled_value)
        for order in orders
    ]
    allocation = list(
        zip(filled_orders, allocate_delivery_qty(filled_orders, converted_qty), strict=True)
    )
    amount = sum(
        (calculate_recharge(*pair, delivery_rates, intraday_rates) for pair in allocation), ZERO
    )

    has_delivery_sale = any(order.side is Side.SELL and qty for order, qty in allocation)
    if not has_delivery_sale and any(order.has_depository_charge for order in orders):
        # Everything sold from the holding was bought back, so no share left the depository.
        amount -= calculate_order_charges(
            plan_id=account.client.plan_id,
            instrument=instrument,
            product=Product.CNC,
            side=Side.SELL,
            value=ZERO,
            trade_date=trading_date,
            has_depository_charge=True,
        ).depository_charge
    return amount
