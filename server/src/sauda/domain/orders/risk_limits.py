from dataclasses import dataclass
from decimal import Decimal


@dataclass(frozen=True, slots=True)
class RiskLimits:
    """The limits that a client sets on their own new entries."""

    daily_loss_limit: Decimal | None
    is_kill_switch_on: bool


def select_tighter_limits(first: RiskLimits, second: RiskLimits) -> RiskLimits:
    loss_limits = (first.daily_loss_limit, second.daily_loss_limit)
    return RiskLimits(
        daily_loss_limit=min((limit for limit in loss_limits if limit is not None), default=None),
        is_kill_switch_on=first.is_kill_switch_on or second.is_kill_switch_on,
    )
