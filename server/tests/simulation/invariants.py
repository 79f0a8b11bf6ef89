"""What must hold of an account after every step of the simulation."""

from collections import defaultdict
from fractions import Fraction

from sqlalchemy import select

from sauda.models.base import db
from sauda.models.order import Order, Trade
from sauda.services.orders.valuation import get_funds_summary
from tests.simulation.model import HALF_PAISA

TRADE_COLUMNS = (
    *(Trade.id, Trade.execution_id, Trade.order_id, Trade.token, Trade.product, Trade.side),
    *(Trade.qty, Trade.price, Trade.charges, Order.role, Order.parent_id),
)


def list_trades_after(client_id, trade_id):
    query = select(*TRADE_COLUMNS).join(Order, Order.id == Trade.order_id)
    query = query.where(Trade.client_id == client_id, Trade.id > trade_id).order_by(Trade.id)
    return db.session.execute(query).all()


def check_positions(account, model):
    actual = {(row.token, row.product): row for row in account.positions if row.net_qty}
    expected = {key: row for key, row in model.positions.items() if row.net_qty}
    assert {key: row.net_qty for key, row in actual.items()} == {
        key: row.net_qty for key, row in expected.items()
    }
    for key, position in actual.items():
        difference = Fraction(position.average_price) - expected[key].average_price
        assert abs(difference) <= model.tolerance + Fraction(1, 10_000)
    assert not any(row.is_protected for row in account.positions if row.net_qty == 0)


def check_funds(account, model, working_orders):
    summary = get_funds_summary(account)
    assert abs(Fraction(summary.cash) - model.cash) <= model.tolerance

    order_margin = sum(calculate_reservation(model, order) for order in working_orders)
    difference = Fraction(summary.used_margin) - model.calculate_position_margin() - order_margin
    rounding = HALF_PAISA * (len(working_orders) + len(account.positions))
    assert abs(difference) <= 2 * model.tolerance + rounding


def calculate_reservation(model, order):
    if order.is_reduce_only:
        return 0
    return max(
        model.calculate_entry_margin(
            order.token,
            order.position_product,
            order.side,
            max(terms.qty - order.filled_qty - order.exit_qty, 0),
            Fraction(terms.margin_price),
        )
        for terms in (order, order.pending_replace or order)
    )


def check_free_quantities(model, working_orders):
    """Orders are free of margin for exactly the quantity that they can close between them."""
    orders_by_key = defaultdict(list)
    for order in working_orders:
        if order.product not in ("BO", "CO") and not (order.is_held and order.is_reduce_only):
            orders_by_key[order.token, order.position_product, order.side].append(order)
    for key, orders in orders_by_key.items():
        expected_qty = min(model.get_closable_qty(*key), sum(order.open_qty for order in orders))
        assert sum(order.exit_qty for order in orders) == expected_qty, key


def is_waiting_hedge(order, working_orders):
    """Exit all holds the sale of an option while a short option's exit rests at the exchange."""
    return (order.side, order.instrument.is_option) == ("SELL", True) and any(
        (other.side, other.role, other.instrument.is_option) == ("BUY", "exit", True)
        for other in working_orders
    )


def check_idle_orders(account, model, working_orders):
    """With no message in flight, only hedges wait, and a bracket is covered or has a warning."""
    covered_qtys, waiting_qtys = defaultdict(int), defaultdict(int)
    for order in working_orders:
        assert order.command is None
        assert not order.is_cancel_requested
        if order.is_held and order.role == "exit":
            assert is_waiting_hedge(order, working_orders)
            waiting_qtys[order.parent_id] += order.open_qty
        if not order.is_held:
            covered_qtys[order.parent_id] += order.open_qty
    for entry_id, open_qty in model.bracket_qtys.items():
        assert covered_qtys[entry_id] <= open_qty
        if covered_qtys[entry_id] + waiting_qtys[entry_id] < open_qty:
            entry = account.get_order(entry_id)
            assert account.find_position(entry.token, entry.product).warning
