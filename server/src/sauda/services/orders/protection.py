"""A stop-loss, target and trailing stop on an open position.

The levels live on the server, so they outlast the day. Reaching one squares off whatever is then
open, which is why protection follows the position's size and can never open one.
"""

from decimal import Decimal

from sauda.domain.enums import Product
from sauda.domain.money import format_grouped_price
from sauda.domain.orders.fields import check_beyond, check_ticks
from sauda.errors import ApiError, InvalidFieldsError, NotFoundError
from sauda.models.base import db
from sauda.models.notification import NotificationKind
from sauda.models.position import Position
from sauda.models.price_trigger import PriceTrigger, TriggerKind
from sauda.services.notifications import notify_client
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.prices import get_last_price
from sauda.services.orders.square_off import square_off
from sauda.services.orders.valuation import PositionValuation, value_position
from sauda.services.triggers.store import TriggerLevel, arm_triggers, disarm_triggers


def protect_position(
    client_id: str,
    token: int,
    product: Product,
    stop_loss: Decimal | None = None,
    target: Decimal | None = None,
    trail_step: Decimal | None = None,
) -> PositionValuation:
    """Replace the position's protection. With no levels, remove it."""
    with lock_account(client_id) as account:
        position = account.find_position(token, product)
        if position is None or position.net_qty == 0:
            raise NotFoundError("open position")
        ltp = get_last_price(position.token)
        if ltp is None:
            raise ApiError(422, "NO_LIVE_PRICE", "There is no price for this instrument yet.")
        if errors := _find_errors(position, ltp, stop_loss, target, trail_step):
            raise InvalidFieldsError(errors)

        position.stop_price, position.target_price = stop_loss, target
        position.trail_step = trail_step
        sign = position.exposure.side.sign
        position.trail_price = None if trail_step is None else ltp + sign * trail_step
        arm_protection(position)
        return value_position(position, ltp)


def handle_protection_trigger(account: Account, trigger: PriceTrigger, price: Decimal) -> None:
    position = next((row for row in account.positions if row.id == trigger.owner_id), None)
    if position is None:
        return
    sign = position.exposure.side.sign
    if position.stop_price is not None and (price - position.stop_price) * sign <= 0:
        note = f"Stop-loss {format_grouped_price(position.stop_price)} reached"
    elif position.target_price is not None and (price - position.target_price) * sign >= 0:
        note = f"Target {format_grouped_price(position.target_price)} reached"
    else:
        _trail_stop(position, price)
        return
    clear_protection(position)
    orders = square_off(account, position, note)
    notify_client(
        account.client_id,
        NotificationKind.PROTECTION,
        position.token,
        f"{note}: {position.instrument.display_name}",
        f"We are closing your {position.product} position at market.",
        next(iter(orders), None),
    )


def arm_protection(position: Position) -> None:
    is_long = position.net_qty > 0
    sides = [
        (position.stop_price, not is_long),
        (position.target_price, is_long),
        (position.trail_price, is_long),
    ]
    levels = [TriggerLevel(price, is_above) for price, is_above in sides if price is not None]
    # A position created in this transaction has no ID yet.
    db.session.flush()
    arm_triggers(TriggerKind.PROTECTION, position.id, position.client_id, position.token, levels)


def clear_protection(position: Position) -> None:
    if position.is_protected:
        position.stop_price = position.target_price = None
        position.trail_step = position.trail_price = None
        disarm_triggers(TriggerKind.PROTECTION, position.id)


def _trail_stop(position: Position, price: Decimal) -> None:
    """Move the stop one step for each whole step that the price has gained."""
    if position.stop_price and position.trail_price and position.trail_step:
        sign = position.exposure.side.sign
        step_count = (price - position.trail_price) * sign // position.trail_step + 1
        position.stop_price += sign * step_count * position.trail_step
        position.trail_price += sign * step_count * position.trail_step
    arm_protection(position)


def _find_errors(
    position: Position,
    ltp: Decimal,
    stop_loss: Decimal | None,
    target: Decimal | None,
    trail_step: Decimal | None,
) -> dict[str, str]:
    contract, sign = position.instrument.contract, position.exposure.side.sign
    errors: dict[str, str | None] = {}
    if stop_loss is not None:
        errors["stopLoss"] = check_ticks(stop_loss, contract, "Stop-loss") or check_beyond(
            stop_loss, ltp, -sign, "Stop-loss", "the last price"
        )
    if target is not None:
        errors["target"] = check_ticks(target, contract, "Target") or check_beyond(
            target, ltp, sign, "Target", "the last price"
        )
    if trail_step is not None:
        errors["trailStep"] = check_ticks(trail_step, contract, "Trailing step")
        if stop_loss is None:
            errors["stopLoss"] = "Enter a stop-loss to trail"
    return {field: message for field, message in errors.items() if message is not None}
