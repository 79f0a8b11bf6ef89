"""Moves an expiry from the feed's last price to the exchange's final settlement price."""

from decimal import Decimal

from sqlalchemy import select

from sauda.domain.charges import calculate_exercise_tax
from sauda.domain.money import ZERO, format_grouped_price
from sauda.models.base import db
from sauda.models.expired_position import ExpiredPosition
from sauda.models.expiry_price import ExpiryPrice
from sauda.models.funds import LedgerKind
from sauda.models.pnl_adjustment import AdjustmentKind
from sauda.services.charges import get_statutory_rates
from sauda.services.day_end.positions import post_settlement
from sauda.services.jobs.client_batch import run_for_clients
from sauda.services.orders.account import REFRESH, Account, lock_account
from sauda.services.orders.ledger import post_ledger_entry
from sauda.services.portfolio_changes import publish_portfolio_change, record_pnl_adjustment

SELECT_UNCORRECTED = (
    select(ExpiredPosition, ExpiryPrice.price)
    .join(ExpiryPrice, ExpiryPrice.token == ExpiredPosition.token)
    .where(ExpiredPosition.price != ExpiryPrice.price)
)


def correct_expired_positions() -> None:
    """Post the differences. It runs after an import and after a settlement: either may be first."""

    def correct_client(client_id: str) -> None:
        with lock_account(client_id) as account:
            query = SELECT_UNCORRECTED.where(ExpiredPosition.client_id == client_id)
            for expired, price in db.session.execute(query, execution_options=REFRESH).all():
                _correct_position(account, expired, price)

    run_for_clients(SELECT_UNCORRECTED.with_only_columns(ExpiredPosition.client_id), correct_client)


def _correct_position(account: Account, expired: ExpiredPosition, price: Decimal) -> None:
    instrument, trading_date = expired.instrument, expired.trading_date
    posted_value = instrument.contract.calculate_value(expired.net_qty, expired.price)
    final_value = instrument.contract.calculate_value(expired.net_qty, price)
    expired.price = price

    pnl = final_value - posted_value
    description = f"{instrument.display_name} expiry revised to {format_grouped_price(price)}"
    post_settlement(account, trading_date, pnl, max(pnl, ZERO), description)
    tax = ZERO
    if instrument.is_option and expired.net_qty > 0:
        rates = get_statutory_rates(instrument, expired.product, trading_date)
        posted_tax = calculate_exercise_tax(rates, posted_value)
        tax = calculate_exercise_tax(rates, final_value) - posted_tax
        post_ledger_entry(account, LedgerKind.CHARGES, -tax, f"STT on exercise: {description}")

    record_pnl_adjustment(
        account.client_id,
        expired.token,
        trading_date,
        AdjustmentKind.EXPIRY,
        realised_pnl=pnl,
        charges=tax,
    )
    position = account.find_position(expired.token, expired.product)
    if position is not None and position.trading_date == trading_date:
        position.realised += pnl
        position.day_realised += pnl
        position.charges += tax
    publish_portfolio_change(account.client_id)
