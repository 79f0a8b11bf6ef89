"""A client's own limits: tightened at once, and loosened only from the next trading day."""

from dataclasses import asdict
from typing import Any

from sauda.domain.enums import Segment
from sauda.domain.orders.risk_limits import RiskLimits, select_tighter_limits
from sauda.models.funds import Funds
from sauda.services.calendar import get_calendar
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.valuation import calculate_day_pnl


def get_risk_limits(account: Account) -> RiskLimits:
    funds = account.funds
    if funds.scheduled_limits_date is not None and funds.scheduled_limits_date <= account.today:
        return _get_scheduled_limits(funds)
    return RiskLimits(funds.daily_loss_limit, funds.is_kill_switch_on)


def get_risk_status(client_id: str) -> dict[str, Any]:
    with lock_account(client_id) as account:
        return _describe_status(account)


def set_risk_limits(client_id: str, requested: RiskLimits) -> dict[str, Any]:
    with lock_account(client_id) as account:
        funds = account.funds
        current = select_tighter_limits(get_risk_limits(account), requested)
        funds.daily_loss_limit = current.daily_loss_limit
        funds.is_kill_switch_on = current.is_kill_switch_on
        funds.scheduled_daily_loss_limit = requested.daily_loss_limit
        funds.is_scheduled_kill_switch_on = requested.is_kill_switch_on
        next_trading_date = min(
            get_calendar().add_trading_days(segment, account.today, 1)
            for segment in account.client.segments_enabled or Segment
        )
        funds.scheduled_limits_date = None if current == requested else next_trading_date
        return _describe_status(account)


def _get_scheduled_limits(funds: Funds) -> RiskLimits:
    return RiskLimits(funds.scheduled_daily_loss_limit, funds.is_scheduled_kill_switch_on)


def _describe_status(account: Account) -> dict[str, Any]:
    effective_on = account.funds.scheduled_limits_date
    scheduled = None
    if effective_on is not None and effective_on > account.today:
        scheduled = asdict(_get_scheduled_limits(account.funds)) | {"effective_on": effective_on}
    return asdict(get_risk_limits(account)) | {
        "day_pnl": calculate_day_pnl(account),
        "scheduled": scheduled,
    }
