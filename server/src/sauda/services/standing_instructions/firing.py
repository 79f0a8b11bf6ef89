"""What a GTT order or an alert does when the trigger service reaches its price."""

import uuid
from decimal import Decimal

from sauda.domain.enums import OrderStatus, OrderType, Product, Side
from sauda.domain.money import format_grouped_price
from sauda.domain.orders.terms import OrderTerms
from sauda.domain.standing_instructions import InstructionKind
from sauda.errors import ApiError
from sauda.models.base import db
from sauda.models.order import Order
from sauda.models.price_trigger import PriceTrigger
from sauda.models.standing_instruction import InstructionStatus, StandingInstruction
from sauda.services.orders.account import Account
from sauda.services.orders.allocation import get_closable_qty
from sauda.services.orders.lifecycle import describe_terms
from sauda.services.orders.placement import add_order
from sauda.services.orders.square_off import square_off
from sauda.services.standing_instructions.ending import EXPIRY_OUTCOME, end_and_notify


def handle_instruction_trigger(account: Account, trigger: PriceTrigger, price: Decimal) -> None:
    instruction = db.session.get_one(StandingInstruction, trigger.owner_id, populate_existing=True)
    if instruction.expires_on < account.today:
        end_and_notify(instruction, InstructionStatus.EXPIRED, EXPIRY_OUTCOME)
        return

    direction = "rose" if trigger.is_above else "fell"
    event = f"The price {direction} to {format_grouped_price(price)}."
    if instruction.side is None or instruction.qty is None:
        level = format_grouped_price(trigger.price)
        end_and_notify(
            instruction, InstructionStatus.TRIGGERED, f"{event} Your alert was at {level}."
        )
        return

    try:
        order = _place_order(account, instruction, instruction.side, instruction.qty)
    except ApiError as error:
        outcome = f"{event} No order was placed. {error.message.rstrip('.')}."
        end_and_notify(instruction, InstructionStatus.FAILED, outcome)
        return

    instruction.order = order
    if order is None:
        status, result = InstructionStatus.CANCELLED, "You had nothing left to exit."
    elif order.status is OrderStatus.REJECTED:
        status, result = InstructionStatus.FAILED, f"The order was rejected. {order.reject_reason}"
    else:
        status = InstructionStatus.TRIGGERED
        result = f"We placed your order to {order.side.lower()} {describe_terms(order.terms)}."
    end_and_notify(instruction, status, f"{event} {result}")


def _place_order(
    account: Account, instruction: StandingInstruction, side: Side, qty: int
) -> Order | None:
    """Return the order or its first slice, or None if an OCO has nothing to exit."""
    instrument = instruction.instrument
    product = instrument.contract.carry_product
    if instruction.kind is InstructionKind.OCO:
        closable_qty = get_closable_qty(account, instrument.token, product, side)
        qty = min(qty, closable_qty)
        if qty == 0:
            return None
        # A regular order could outlive the position and open the other side. CNC has no short side.
        position = account.find_position(instrument.token, product)
        if product is Product.NRML and position is not None:
            return square_off(account, position, "Placed by your GTT", qty=qty)[0]
        # Selling the shares that open orders leave is better than a rejection of the whole exit.
        sales = account.list_working_orders(instrument.token, product, Order.side == side)
        sellable_qty = closable_qty - sum(sale.exit_qty for sale in sales)
        if sellable_qty > 0:
            qty = min(qty, sellable_qty)

    order_type = OrderType.MARKET if instruction.price is None else OrderType.LIMIT
    terms = OrderTerms(side, product, order_type, qty, instruction.price)
    return add_order(account, uuid.uuid4(), instrument, terms)[0]
