"""What the end of a session does to one open position."""

import logging
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sauda.domain.charges import calculate_exercise_tax
from sauda.domain.enums import Product
from sauda.domain.expiry import calculate_expiry_price
from sauda.domain.money import ZERO, format_grouped_price
from sauda.domain.orders.positions import Exposure
from sauda.domain.orders.terms import INTRADAY_PRODUCTS
from sauda.models.base import db
from sauda.models.expired_position import ExpiredPosition
from sauda.models.funds import LedgerKind
from sauda.models.instrument import Instrument
from sauda.models.notification import NotificationKind
from sauda.models.pnl_adjustment import AdjustmentKind
from sauda.models.position import Position
from sauda.services.charges import get_statutory_rates
from sauda.services.day_end.prices import get_settlement_prices
from sauda.services.notifications import notify_client
from sauda.services.orders.account import Account
from sauda.services.orders.day_end import close_position
from sauda.services.orders.ledger import post_ledger_entry
from sauda.services.orders.positions import add_to_holding, mark_position, set_exposure
from sauda.services.portfolio_changes import record_pnl_adjustment
from sauda.services.standing_instructions.from_protection import create_gtt_from_protection

logger = logging.getLogger(__name__)

OVERDUE_WARNING = (
    "We could not close this intraday position before the market closed. It now blocks full"
    " margin, and we will close it at the next open."
)


@dataclass(frozen=True)
class SessionClose:
    trading_date: date
    next_trading_date: date
    price_by_token: Mapping[int, Decimal]


def settle_position(account: Account, position: Position, close: SessionClose) -> None:
    expiry = position.instrument.expiry
    if expiry is not None and expiry < close.next_trading_date:
        _expire_position(account, position, close)
    elif position.product is Product.CNC:
        _move_to_holding(account, position, close)
    else:
        _mark_to_close(account, position, close)
        if position.product in INTRADAY_PRODUCTS:
            _flag_overdue(position)


def _move_to_holding(account: Account, position: Position, close: SessionClose) -> None:
    holding = add_to_holding(account, position.token, position.net_qty, position.cost)
    holding.t1_qty += position.net_qty
    holding.t1_settles_on = close.next_trading_date
    holding.last_buy_date = close.trading_date
    holding.last_buy_qty, holding.last_buy_cost = position.net_qty, position.cost
    if position.is_protected:
        create_gtt_from_protection(account, position)
    set_exposure(position, Exposure())


def _mark_to_close(account: Account, position: Position, close: SessionClose) -> None:
    price = close.price_by_token.get(position.token)
    if price is None:
        return
    pnl = mark_position(position, price, close.trading_date)
    # An option's premium is already in cash, so its mark only restarts the day's P&L.
    if not position.instrument.is_option:
        description = f"Settled {position.instrument.display_name} at {format_grouped_price(price)}"
        post_settlement(account, close.trading_date, pnl, max(pnl, ZERO), description)


def _flag_overdue(position: Position) -> None:
    position.is_square_off_overdue = True
    position.warning = OVERDUE_WARNING
    title = f"Position carried: {position.instrument.display_name}"
    notify_client(
        position.client_id, NotificationKind.SQUARE_OFF, position.token, title, OVERDUE_WARNING
    )
    logger.warning(
        "Intraday position carried: client_id=%s token=%s product=%s net_qty=%s",
        *(position.client_id, position.token, position.product, position.net_qty),
    )


def _expire_position(account: Account, position: Position, close: SessionClose) -> None:
    instrument = position.instrument
    price = _get_expiry_price(instrument, close)
    is_exercised = instrument.is_option and position.net_qty > 0
    db.session.add(
        ExpiredPosition(
            client_id=account.client_id,
            token=position.token,
            product=position.product,
            trading_date=close.trading_date,
            net_qty=position.net_qty,
            price=price,
        )
    )
    effect = close_position(account, position, price)
    description = f"{instrument.display_name} expired at {format_grouped_price(price)}"
    post_settlement(
        account, close.trading_date, effect.cash_amount, effect.unsettled_amount, description
    )

    tax = ZERO
    if is_exercised:
        rates = get_statutory_rates(instrument, position.product, close.trading_date)
        tax = calculate_exercise_tax(rates, effect.cash_amount)
        post_ledger_entry(account, LedgerKind.CHARGES, -tax, f"STT on exercise: {description}")
        position.charges += tax
    record_pnl_adjustment(
        account.client_id,
        position.token,
        close.trading_date,
        AdjustmentKind.EXPIRY,
        realised_pnl=effect.realised_pnl,
        charges=tax,
    )


def _get_expiry_price(instrument: Instrument, close: SessionClose) -> Decimal:
    """Return an option's intrinsic value, or the settlement price of any other contract."""
    strike = instrument.strike
    token = instrument.token if strike is None else instrument.underlying_token or instrument.token
    price_by_token = close.price_by_token
    if instrument.expiry is not None and instrument.expiry < close.trading_date:
        # The expiry day's settlement failed for this client, and the market has moved since.
        price_by_token = get_settlement_prices([token], instrument.expiry)
    if token == instrument.token:
        return price_by_token[token]
    return calculate_expiry_price(price_by_token[token], strike, instrument.opt_type)


def post_settlement(
    account: Account, trading_date: date, amount: Decimal, profit: Decimal, description: str
) -> None:
    # A profit that is posted on a later day has already waited its day.
    unsettled_amount = profit if account.today == trading_date else ZERO
    post_ledger_entry(
        account, LedgerKind.SETTLEMENT, amount, description, unsettled_amount=unsettled_amount
    )
