"""Applies splits and bonuses to a share and to its futures and options."""

import math
from collections.abc import Sequence
from datetime import date
from itertools import groupby

from sqlalchemy import select, union

from sauda.domain.share_adjustment import ShareAdjustment
from sauda.models.base import db
from sauda.models.corporate_action import CorporateAction
from sauda.models.holding import Holding
from sauda.models.instrument import Instrument
from sauda.models.order import IS_WORKING, Order
from sauda.models.position import Position
from sauda.services.context import get_now
from sauda.services.corporate_actions.contract_positions import adjust_contract_positions
from sauda.services.corporate_actions.contracts import adjust_contracts, list_contracts
from sauda.services.corporate_actions.prices import adjust_prices
from sauda.services.corporate_actions.shares import adjust_share_quantities
from sauda.services.daily_values import refresh_daily_values
from sauda.services.instruments import get_instrument
from sauda.services.jobs.client_batch import run_for_clients
from sauda.services.orders.account import lock_account, lock_accounts
from sauda.services.orders.day_end import lapse_orders
from sauda.services.orders.lifecycle import announce_ended_order
from sauda.services.standing_instructions.ending import cancel_instructions_on
from sauda.services.transactions import transaction


def apply_corporate_actions(trading_date: date) -> None:
    """Apply the actions whose ex-date has come, in one transaction for each share and date."""
    due_actions = db.session.scalars(
        select(CorporateAction)
        .where(CorporateAction.applied_at.is_(None), CorporateAction.ex_date <= trading_date)
        .order_by(CorporateAction.ex_date, CorporateAction.token, CorporateAction.kind)
    ).all()
    for _, group in groupby(due_actions, key=lambda action: (action.ex_date, action.token)):
        actions = list(group)
        adjustment = _combine_actions(actions)
        share, contracts = get_instrument(adjustment.token), list_contracts(adjustment)
        _cancel_waiting_orders(adjustment, [row.token for row in (share, *contracts)])
        with transaction():
            _apply_adjustment(adjustment, share, contracts)
            for action in actions:
                action.applied_at = get_now()


def _combine_actions(actions: Sequence[CorporateAction]) -> ShareAdjustment:
    return ShareAdjustment(
        token=actions[0].token,
        ex_date=actions[0].ex_date,
        name=" and ".join(action.kind for action in actions),
        shares_before=math.prod(action.shares_before for action in actions),
        shares_after=math.prod(action.shares_after for action in actions),
    )


def _cancel_waiting_orders(adjustment: ShareAdjustment, tokens: Sequence[int]) -> None:
    """Cancel the AMOs, GTTs and alerts, whose price and quantity predate the action."""
    is_waiting = (IS_WORKING, Order.token.in_(tokens), Order.is_held.is_(True))
    reason = (
        f"Cancelled because of a {adjustment.name} in this share. Place it again at the new price."
    )

    def cancel_client_orders(client_id: str) -> None:
        with lock_account(client_id) as account:
            orders = account.list_orders(*is_waiting)
            lapse_orders(account, orders, reason)
            for order in orders:
                announce_ended_order(order)

    run_for_clients(select(Order.client_id).where(*is_waiting), cancel_client_orders)
    cancel_instructions_on(tokens, reason)


def _apply_adjustment(
    adjustment: ShareAdjustment, share: Instrument, contracts: Sequence[Instrument]
) -> None:
    traders = select(Position.client_id).where(
        Position.token.in_([row.token for row in (share, *contracts)])
    )
    holders = select(Holding.client_id).filter_by(token=share.token)
    account_by_id = lock_accounts(union(holders, traders))

    adjust_share_quantities(adjustment)
    changes = adjust_contracts(adjustment, contracts)
    adjust_contract_positions(adjustment, changes, account_by_id)
    pairs = [(share, share), *((change.source, change.target) for change in changes)]
    restated_tokens = {change.source.token for change in changes if change.is_restated}
    adjust_prices(adjustment, pairs, restated_tokens)
    refresh_daily_values(target.token for _, target in pairs)
