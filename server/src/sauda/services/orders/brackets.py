"""The legs of BO and CO orders.

Only the stop is at the exchange, so both legs can never fill. The target is held here, and when
the price reaches it one modify turns the stop into a market exit. `update_bracket` compares the
legs with what the entry needs and requests the difference, so it is safe to call after any event.
"""

from dataclasses import replace
from decimal import Decimal

from sauda.domain.enums import OrderStatus, OrderType, Product, Side
from sauda.domain.money import round_to_tick
from sauda.domain.orders.pricing import calculate_protection_limit, clamp_to_band
from sauda.domain.orders.terms import OrderRole, OrderTerms
from sauda.models.order import IS_WORKING, Order
from sauda.models.price_trigger import PriceTrigger, TriggerKind
from sauda.services.orders.account import Account
from sauda.services.orders.exits import release_held_exits
from sauda.services.orders.lifecycle import (
    Replacement,
    create_order,
    describe_terms,
    record_change,
    request_cancel,
    request_replace,
    submit_order,
)
from sauda.services.orders.prices import get_last_price
from sauda.services.triggers.store import TriggerLevel, arm_triggers

LEG_CLOSED_REASON = "Not needed: the position was closed."
TARGET_REACHED_REASON = "Target reached. The stop-loss order was turned into the exit."


def update_bracket(account: Account, entry: Order, *, is_stop_refused: bool = False) -> None:
    """Make the legs cover what `entry` has open and no exit is already closing.

    With `is_stop_refused` the stop is left alone, as asking again would only be refused again.
    """
    children = list(account.list_orders(IS_WORKING, Order.parent_id == entry.id))
    if is_stop_refused:
        entry.is_target_reached = False
        if entry.custom_stop_price and (stop := _find_leg(children, is_held=False)):
            entry.custom_stop_price = stop.trigger
    # An exit that is sent for less than it asked hands the rest back to the legs.
    previous_qty = None
    while (covered_qty := _get_covered_qty(entry, children)) != previous_qty:
        previous_qty = covered_qty
        if not is_stop_refused:
            _update_stop(account, entry, children, covered_qty)
        _update_target(account, entry, children, covered_qty)
        release_held_exits(account, children, entry.bracket_qty)


def handle_target_trigger(account: Account, trigger: PriceTrigger, price: Decimal) -> None:
    entry = account.get_order(trigger.owner_id)
    entry.is_target_reached = True
    update_bracket(account, entry)


def move_leg(account: Account, leg: Order, terms: OrderTerms) -> None:
    """Fix the leg at the client's price, in place of its distance from the entry."""
    assert leg.parent_id is not None, f"order id={leg.id} is not a leg"
    entry = account.get_order(leg.parent_id)
    if leg.is_held:
        entry.custom_target_price = terms.price
    else:
        entry.custom_stop_price = terms.trigger
    update_bracket(account, entry)


def _get_covered_qty(entry: Order, children: list[Order]) -> int:
    exiting_qty = sum(child.open_qty for child in children if child.role is OrderRole.EXIT)
    return max(entry.bracket_qty - exiting_qty, 0)


def _find_leg(children: list[Order], *, is_held: bool) -> Order | None:
    legs = (child for child in children if child.is_leg and child.is_working)
    return next((leg for leg in legs if leg.is_held == is_held), None)


def _update_stop(account: Account, entry: Order, children: list[Order], covered_qty: int) -> None:
    stop = _find_leg(children, is_held=False)
    if covered_qty == 0:
        entry.is_target_reached = False
        if stop is not None:
            request_cancel(account, stop, LEG_CLOSED_REASON)
        return
    if stop is None:
        needed = _plan_stop(entry, covered_qty)
        note = "Placed to exit at the target" if entry.is_target_reached else "Placed as stop-loss"
        stop = create_order(
            account, entry.instrument, needed.terms, note, role=needed.role, parent_id=entry.id
        )
        submit_order(stop, needed.limit_price)
        children.append(stop)
    elif stop.command is None and stop.final_filled_qty is None:
        _replace_stop(account, entry, stop, stop.filled_qty + covered_qty)
    if stop.role is OrderRole.TARGET:
        entry.is_target_reached = False


def _replace_stop(account: Account, entry: Order, stop: Order, qty: int) -> None:
    is_new_target_exit = entry.is_target_reached and stop.role is not OrderRole.TARGET
    if stop.status is OrderStatus.TRIGGER_PENDING or is_new_target_exit:
        needed = _plan_stop(entry, qty)
        if (needed.terms, needed.role) != (stop.terms, stop.role):
            request_replace(account, stop, needed)
    elif qty != stop.qty and stop.limit_price is not None:
        terms = replace(stop.terms, qty=qty, trigger=None)
        request_replace(account, stop, Replacement(stop.role, terms, stop.limit_price))


def _plan_stop(entry: Order, qty: int) -> Replacement:
    """Return a stop order, or a market exit if the price has passed the stop or the target."""
    contract, side = entry.instrument.contract, entry.side.opposite
    stop_price = _get_stop_price(entry)
    ltp = get_last_price(entry.token) or _get_entry_price(entry)
    if entry.is_target_reached or (ltp - stop_price) * entry.side.sign <= 0:
        return Replacement(
            OrderRole.TARGET if entry.is_target_reached else OrderRole.STOP_LOSS,
            OrderTerms(side, entry.product, OrderType.MARKET, qty),
            calculate_protection_limit(side, ltp, contract),
        )
    return Replacement(
        OrderRole.STOP_LOSS,
        OrderTerms(side, entry.product, OrderType.SLM, qty, trigger=stop_price),
        calculate_protection_limit(side, stop_price, contract),
    )


def _update_target(account: Account, entry: Order, children: list[Order], covered_qty: int) -> None:
    target, stop = _find_leg(children, is_held=True), _find_leg(children, is_held=False)
    is_exiting_at_target = stop is not None and stop.role is OrderRole.TARGET
    if entry.target is None or covered_qty == 0 or is_exiting_at_target:
        if target is not None:
            reason = TARGET_REACHED_REASON if is_exiting_at_target else LEG_CLOSED_REASON
            request_cancel(account, target, reason)
        return

    distance = entry.side.sign * entry.target
    price = entry.custom_target_price or _get_entry_price(entry) + distance
    price = max(price, entry.instrument.tick_size)
    terms = OrderTerms(entry.side.opposite, entry.product, OrderType.LIMIT, covered_qty, price)
    if target is None:
        note = "Placed as target"
        target = create_order(
            account, entry.instrument, terms, note, role=OrderRole.TARGET, parent_id=entry.id
        )
        record_change(account, target, "Waiting for the price", OrderStatus.OPEN)
        children.append(target)
    elif target.terms != terms:
        target.qty, target.price = covered_qty, price
        record_change(account, target, f"Modified: {describe_terms(terms)}")
    if not entry.is_target_reached:
        level = TriggerLevel(price, is_above=entry.side is Side.BUY)
        arm_triggers(TriggerKind.BRACKET_TARGET, entry.id, entry.client_id, entry.token, [level])


def _get_stop_price(entry: Order) -> Decimal:
    assert entry.stop_loss is not None, f"bracket entry id={entry.id} has no stop_loss"
    price = entry.stop_loss
    if entry.product is Product.BO:
        price = _get_entry_price(entry) - entry.side.sign * entry.stop_loss
    return clamp_to_band(entry.custom_stop_price or price, entry.instrument.contract)


def _get_entry_price(entry: Order) -> Decimal:
    instrument = entry.instrument
    average = entry.filled_value / (entry.filled_qty * instrument.price_multiplier)
    return round_to_tick(average, instrument.tick_size)
