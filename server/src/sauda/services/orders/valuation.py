"""An account's positions and funds at the last prices."""

from dataclasses import asdict, dataclass
from decimal import Decimal

from sqlalchemy import func, select

from sauda.domain.enums import Product
from sauda.domain.money import ZERO
from sauda.domain.orders.margin import FundsSummary
from sauda.domain.orders.positions import (
    calculate_mtm,
    calculate_position_margin,
    calculate_unposted_pnl,
)
from sauda.models.base import db
from sauda.models.funds import LedgerEntry, LedgerKind
from sauda.models.position import Position
from sauda.services.orders.account import Account
from sauda.services.orders.prices import get_last_prices


@dataclass(frozen=True, slots=True)
class PositionValuation:
    position: Position
    ltp: Decimal | None
    mtm: Decimal
    day_pnl: Decimal
    """Realised and unrealised since the last settlement, before charges."""
    unposted_pnl: Decimal
    margin: Decimal
    blocked_premium: Decimal


@dataclass(frozen=True, slots=True)
class FundsStatement(FundsSummary):
    payin_today: Decimal
    unsettled_credit: Decimal

    @property
    def withdrawable_amount(self) -> Decimal:
        return max(self.available_cash - self.unsettled_credit, ZERO)


def value_positions(account: Account) -> list[PositionValuation]:
    if not account.positions:
        return []
    ltp_by_token = get_last_prices([position.token for position in account.positions])
    return [
        value_position(position, ltp_by_token.get(position.token)) for position in account.positions
    ]


def value_position(position: Position, ltp: Decimal | None) -> PositionValuation:
    contract, exposure = position.instrument.contract, position.exposure
    margin_product = Product.NRML if position.is_square_off_overdue else position.product
    margin, blocked_premium = calculate_position_margin(exposure, contract, margin_product)
    mtm = day_mtm = unposted_pnl = ZERO
    if ltp is not None:
        mtm = calculate_mtm(exposure.net_qty, exposure.cost, contract, ltp)
        day_mtm = calculate_mtm(exposure.net_qty, exposure.mark_cost, contract, ltp)
        unposted_pnl = calculate_unposted_pnl(exposure, contract, position.product, ltp)
    return PositionValuation(
        position, ltp, mtm, position.day_realised + day_mtm, unposted_pnl, margin, blocked_premium
    )


def calculate_day_pnl(account: Account) -> Decimal:
    """Return today's realised and unrealised P&L, after charges."""
    valuations = value_positions(account)
    return sum((row.day_pnl - row.position.charges for row in valuations), ZERO)


def get_funds_summary(account: Account) -> FundsSummary:
    valuations = value_positions(account)
    funds = account.funds
    return FundsSummary(
        cash=funds.cash,
        collateral=funds.collateral,
        pending_withdrawals=funds.pending_withdrawals,
        reserved_cash=funds.reserved_cash,
        reserved_margin=funds.reserved_margin,
        position_margin=sum((row.margin for row in valuations), ZERO),
        blocked_premium=sum((row.blocked_premium for row in valuations), ZERO),
        unrealised_loss=max(-sum((row.unposted_pnl for row in valuations), ZERO), ZERO),
    )


def get_funds_statement(account: Account) -> FundsStatement:
    payin_today, unsettled_credit = db.session.execute(
        select(
            func.sum(LedgerEntry.amount).filter(LedgerEntry.kind == LedgerKind.PAY_IN),
            func.sum(LedgerEntry.unsettled_amount),
        ).where(
            LedgerEntry.client_id == account.client_id, LedgerEntry.trading_date == account.today
        )
    ).one()
    return FundsStatement(
        **asdict(get_funds_summary(account)),
        payin_today=payin_today or ZERO,
        unsettled_credit=unsettled_credit or ZERO,
    )
