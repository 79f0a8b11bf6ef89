"""Books one fill: the trade, its charges, the position and the ledger."""

from decimal import Decimal

from sauda.domain.enums import OrderStatus, Side
from sauda.domain.exchange_messages import ExecutionReport
from sauda.domain.money import ZERO, format_grouped_price
from sauda.domain.orders.terms import BRACKET_PRODUCTS, OrderRole
from sauda.models.base import db
from sauda.models.funds import LedgerKind
from sauda.models.notification import NotificationKind
from sauda.models.order import Order, Trade
from sauda.services.charges import calculate_order_charges
from sauda.services.notifications import notify_client
from sauda.services.orders.account import Account
from sauda.services.orders.assessment import get_underlying_price, owes_depository_charge
from sauda.services.orders.ledger import post_ledger_entry
from sauda.services.orders.lifecycle import record_change
from sauda.services.orders.positions import TradeEffect, apply_trade


def book_fill(account: Account, order: Order, report: ExecutionReport) -> None:
    """Book the fill even on an order that has ended here: the trade has happened all the same."""
    qty, price = report.fill_qty, report.fill_price
    if price is None or price <= 0 or not 0 < qty <= order.qty - order.filled_qty:
        raise ValueError(f"fill_qty={qty} at fill_price={price} does not fit order id={order.id}")

    trade = Trade(
        order_id=order.id,
        execution_id=report.execution_id,
        client_id=order.client_id,
        token=order.token,
        instrument=order.instrument,
        side=order.side,
        product=order.position_product,
        qty=qty,
        price=price,
        trading_date=order.trading_date,
        ts=report.ts,
    )
    effect = apply_fill(account, order, trade)
    order.exit_qty = max(order.exit_qty - qty, 0)
    db.session.add(trade)
    description = describe_trade(trade)
    post_ledger_entry(
        account,
        LedgerKind.TRADE,
        effect.cash_amount,
        description,
        trade=trade,
        unsettled_amount=effect.unsettled_amount,
    )
    post_ledger_entry(
        account, LedgerKind.CHARGES, -trade.charges, f"Charges: {description}", trade=trade
    )

    status = OrderStatus.FILLED if order.filled_qty == order.qty else OrderStatus.PARTIALLY_FILLED
    if order.is_working and status is OrderStatus.FILLED:
        order.reject_reason = None
    note = f"Filled {qty} at {format_grouped_price(price)}"
    record_change(account, order, note, status if order.is_working else None)
    add_to_bracket(account, order, qty)
    if order.is_leg and status is OrderStatus.FILLED:
        _announce_filled_leg(order)


def apply_fill(account: Account, order: Order, trade: Trade) -> TradeEffect:
    """Add `trade` to its order and position, and set its amounts. The caller posts the cash."""
    instrument, product, qty = order.instrument, order.position_product, trade.qty
    value = instrument.contract.calculate_value(qty, trade.price)
    order.has_depository_charge |= owes_depository_charge(
        account, order.token, product, order.side, qty
    )
    position = account.get_or_create_position(instrument, product)
    underlying_price = order.underlying_price
    if underlying_price is None and qty > position.exposure.get_closable_qty(order.side):
        # An exit has no such price, but it opens a short if the trade that it closed is busted.
        underlying_price = get_underlying_price(instrument, order.side, None)
    underlying_value = instrument.contract.calculate_value(qty, underlying_price or ZERO)
    effect = apply_trade(account, position, order.side, qty, value, underlying_value)
    trade.value, trade.charges = value, _add_to_order(account, order, qty, value)
    trade.realised_pnl, trade.cash_amount = effect.realised_pnl, effect.cash_amount
    position.charges += trade.charges
    return effect


def add_to_bracket(account: Account, order: Order, filled_qty: int) -> None:
    """For a BO or CO, count `filled_qty` of its entry as opened, and of any other as closed."""
    if order.position_product not in BRACKET_PRODUCTS:
        return
    if order.parent_id is None:
        order.bracket_qty += filled_qty
    else:
        account.get_order(order.parent_id).bracket_qty -= filled_qty


def describe_trade(trade: Trade) -> str:
    verb = "Bought" if trade.side is Side.BUY else "Sold"
    price = format_grouped_price(trade.price)
    return f"{verb} {trade.qty} {trade.instrument.display_name} at {price}"


def _add_to_order(account: Account, order: Order, qty: int, value: Decimal) -> Decimal:
    """Return the increase of the order's charges, which are computed on its filled total."""
    order.filled_qty += qty
    order.filled_value += value
    previous_charges = order.charges
    order.charges = calculate_order_charges(
        plan_id=account.client.plan_id,
        instrument=order.instrument,
        product=order.position_product,
        side=order.side,
        value=order.filled_value,
        trade_date=order.trading_date,
        has_depository_charge=order.has_depository_charge,
    ).total
    return order.charges - previous_charges


def _announce_filled_leg(leg: Order) -> None:
    """A leg fills while the app may be closed, so its order event alone could go unseen."""
    assert leg.avg_price is not None, f"order id={leg.id} has no fill"
    name = "Target" if leg.role is OrderRole.TARGET else "Stop-loss"
    notify_client(
        leg.client_id,
        NotificationKind.PROTECTION,
        leg.token,
        f"{name} filled: {leg.instrument.display_name}",
        f"We closed {leg.filled_qty} of your {leg.product} position"
        f" at {format_grouped_price(leg.avg_price)}.",
        leg,
    )
