"""Carries positions into the contracts that a split or bonus restated, at their total cost."""

import logging
from collections.abc import Mapping, Sequence
from contextlib import ExitStack
from dataclasses import replace

from sqlalchemy import select

from sauda.domain.orders.positions import Exposure
from sauda.domain.share_adjustment import ShareAdjustment
from sauda.models.base import db
from sauda.models.notification import NotificationKind
from sauda.models.position import Position, ProtectionLevels
from sauda.services.corporate_actions.contracts import ContractChange
from sauda.services.notifications import notify_client
from sauda.services.orders.account import Account
from sauda.services.orders.protection import arm_protection, clear_protection
from sauda.services.orders.rebooking import check_is_rebookable, rebook_day
from sauda.services.orders.square_off import list_open_brackets
from sauda.services.portfolio_changes import publish_portfolio_change

logger = logging.getLogger(__name__)


def adjust_contract_positions(
    adjustment: ShareAdjustment,
    changes: Sequence[ContractChange],
    account_by_id: Mapping[str, Account],
) -> None:
    """Apply `changes` in their sequence. The caller has locked the accounts."""
    for change in changes:
        keys = select(Position.client_id, Position.product).filter_by(token=change.source.token)
        for client_id, product in db.session.execute(keys).all():
            account = account_by_id[client_id]
            position = account.find_position(change.source.token, product)
            if position and position.opening_qty and _can_adjust(account, position, change):
                _adjust_position(account, position, change, adjustment)


def _can_adjust(account: Account, source: Position, change: ContractChange) -> bool:
    """A conversion before a late run must not keep the action from every other client."""
    try:
        for position in (source, account.find_position(change.target.token, source.product)):
            if position is not None:
                check_is_rebookable(position)
    except ValueError as error:
        logger.error("A position was not adjusted for its split or bonus: %s", error)
        return False
    return True


def _adjust_position(
    account: Account, source: Position, change: ContractChange, adjustment: ShareAdjustment
) -> None:
    old_qty, new_qty = source.opening_qty, change.scale_qty(source.opening_qty)
    levels, warning = source.protection_levels, source.warning
    is_overdue = source.is_square_off_overdue
    clear_protection(source)
    source.warning, source.is_square_off_overdue = None, False
    for entry in list_open_brackets(account, source):
        if entry.trading_date < adjustment.ex_date:
            entry.instrument, entry.bracket_qty = change.target, change.scale_qty(entry.bracket_qty)

    target = account.get_or_create_position(change.target, source.product)
    _move_opening(account, source, target, new_qty, adjustment)
    if target.net_qty * new_qty > 0:
        target.warning, target.is_square_off_overdue = warning, is_overdue
        tick_size = change.target.tick_size
        target.protection_levels = ProtectionLevels(
            *(level and adjustment.scale_price(level, tick_size) for level in levels)
        )
        arm_protection(target)
    if source.net_qty == source.buy_qty == source.sell_qty == 0:
        account.positions.remove(source)
        db.session.delete(source)
        db.session.flush()

    publish_portfolio_change(account.client_id)
    notify_client(
        account.client_id,
        NotificationKind.ALERT,
        change.target.token,
        f"Contract adjusted: {change.target.display_name}",
        f"After the {adjustment.name}, your {abs(old_qty)} {change.source.display_name} are"
        f" {abs(new_qty)} {change.target.display_name}, at the same total cost."
        + (" Your stop-loss and target moved with the price." if target.is_protected else ""),
    )


def _move_opening(
    account: Account, source: Position, target: Position, qty: int, adjustment: ShareAdjustment
) -> None:
    """Move what `source` opened the day with. A late run leaves the ex-date's trades in place."""
    description = f"{target.instrument.display_name} adjusted for a {adjustment.name}"
    underlying_cost = source.underlying_cost
    with ExitStack() as stack:
        for position in dict.fromkeys([source, target]):
            stack.enter_context(rebook_day(account, position, description))
        opening, source.exposure = source.exposure, Exposure()
        target.exposure = replace(opening, net_qty=qty, underlying_cost=underlying_cost)
