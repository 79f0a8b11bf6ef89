"""The broker's reasons to refuse a valid order. Each tells the client what to do next."""

from typing import NamedTuple

from sauda.domain.enums import ClientStatus, OrderType, Product, Side
from sauda.domain.money import format_rupees
from sauda.domain.orders.terms import BRACKET_PRODUCTS, INTRADAY_PRODUCTS
from sauda.models.order import Order
from sauda.services.calendar import get_calendar
from sauda.services.orders.account import Account
from sauda.services.orders.assessment import Assessment
from sauda.services.orders.prices import is_feed_down
from sauda.services.orders.risk_limits import get_risk_limits
from sauda.services.orders.valuation import calculate_day_pnl

MAX_OPEN_ENTRY_COUNT = 2000
DELISTED_REASON = "A split or bonus has replaced this strike. Choose one from the option chain."


class Refusal(NamedTuple):
    code: str
    reason: str


def find_refusal(account: Account, assessment: Assessment) -> Refusal | None:
    checks = [_check_market, _check_price, _check_exit_in_progress]
    if assessment.entry_qty > 0:
        checks += [_check_access, _check_holdings, _check_intraday_entry, _check_bracket_side]
        checks += [_check_risk_limits, _check_open_entries, _check_funds]
    return next((refusal for check in checks if (refusal := check(account, assessment))), None)


def _check_market(account: Account, assessment: Assessment) -> Refusal | None:
    instrument = assessment.instrument
    if instrument.expiry is not None and instrument.expiry < assessment.trading_date:
        return Refusal("CONTRACT_EXPIRED", "This contract has expired. Choose a later expiry.")
    if instrument.is_delisted:
        return Refusal("CONTRACT_EXPIRED", DELISTED_REASON)
    is_open = get_calendar().is_open(instrument.segment, account.now)
    is_new_amo = assessment.terms.product is Product.AMO and assessment.existing_order is None
    if is_open and is_new_amo:
        return Refusal(
            "MARKET_OPEN", "The market is open. Place a regular order instead of an AMO."
        )
    if not is_open and not is_new_amo:
        return Refusal(
            "MARKET_CLOSED", "The market is closed. Place an AMO, and we send it at the next open."
        )
    return None


def _check_price(account: Account, assessment: Assessment) -> Refusal | None:
    is_new_market_order = (
        assessment.terms.order_type is OrderType.MARKET and assessment.existing_order is None
    )
    if assessment.limit_price is None or (
        is_new_market_order and is_feed_down(assessment.instrument.segment)
    ):
        return Refusal("NO_LIVE_PRICE", "There is no live price right now. Place a limit order.")
    return None


def _check_exit_in_progress(account: Account, assessment: Assessment) -> Refusal | None:
    """Keep a reduce-only order from filling after another order has closed its position."""
    orders = assessment.competing_exits
    if not any(order.is_reduce_only for order in orders):
        return None
    exposure = account.get_exposure(assessment.instrument.token, assessment.position_product)
    if assessment.terms.qty + sum(order.open_qty for order in orders) <= abs(exposure.net_qty):
        return None
    return Refusal(
        "EXIT_IN_PROGRESS",
        "An exit for this position is still open. Wait for it to fill, or cancel it first.",
    )


def _check_access(account: Account, assessment: Assessment) -> Refusal | None:
    if account.client.status is ClientStatus.BLOCKED:
        return Refusal("ACCOUNT_BLOCKED", "Your account is blocked. Contact support.")
    if assessment.instrument.segment not in account.client.segments_enabled:
        return Refusal(
            "SEGMENT_DISABLED",
            "This segment is not active on your account. Contact us to activate it.",
        )
    return None


def _check_holdings(account: Account, assessment: Assessment) -> Refusal | None:
    if assessment.position_product is Product.CNC and assessment.terms.side is Side.SELL:
        return Refusal(
            "INSUFFICIENT_HOLDINGS",
            f"You have {assessment.exit_qty} sellable shares, after open sell orders and pledges."
            " Reduce the quantity, or choose MIS to sell short.",
        )
    return None


def _check_intraday_entry(account: Account, assessment: Assessment) -> Refusal | None:
    if assessment.position_product in INTRADAY_PRODUCTS and get_calendar().is_past_square_off(
        assessment.instrument.segment, account.now
    ):
        product = assessment.instrument.contract.carry_product
        return Refusal(
            "PAST_SQUARE_OFF", f"Intraday orders have closed for today. Choose {product} instead."
        )
    return None


def _check_bracket_side(account: Account, assessment: Assessment) -> Refusal | None:
    """Opposite brackets would net to nothing, and each one's legs would then open a position."""
    token, product = assessment.instrument.token, assessment.position_product
    side = assessment.terms.side
    if product in BRACKET_PRODUCTS and (
        account.get_exposure(token, product).get_closable_qty(side)
        or account.list_working_orders(
            token, product, Order.side != side, Order.parent_id.is_(None)
        )
    ):
        return Refusal(
            "OPPOSITE_BRACKET",
            f"You have an open {product} order or position on the other side. Exit it first.",
        )
    return None


def _check_risk_limits(account: Account, assessment: Assessment) -> Refusal | None:
    order = assessment.existing_order
    if order and not order.is_held and assessment.terms.qty <= order.qty:
        return None
    limits = get_risk_limits(account)
    if limits.is_kill_switch_on:
        return Refusal("KILL_SWITCH", "Your kill switch is on. You can still exit positions.")
    loss_limit = limits.daily_loss_limit
    if loss_limit is not None and calculate_day_pnl(account) <= -loss_limit:
        return Refusal(
            "DAILY_LOSS_LIMIT",
            f"You have reached your daily loss limit of {format_rupees(loss_limit)}."
            " You can still exit positions.",
        )
    return None


def _check_open_entries(account: Account, assessment: Assessment) -> Refusal | None:
    """Bound the orders that one client adds to each sweep, square-off and list of open orders."""
    entry_count = account.funds.open_entry_count + len(assessment.slice_qtys)
    if assessment.existing_order is not None or entry_count <= MAX_OPEN_ENTRY_COUNT:
        return None
    return Refusal(
        "TOO_MANY_ORDERS",
        f"You can have up to {MAX_OPEN_ENTRY_COUNT:,} open orders. Cancel some first."
        " You can still exit positions.",
    )


def _check_funds(account: Account, assessment: Assessment) -> Refusal | None:
    order = assessment.existing_order
    if order and not order.is_held and assessment.required_margin <= order.reserved_amount:
        return None
    total = assessment.required_margin + assessment.charges.total
    if total <= assessment.available:
        return None
    is_one_lot = assessment.terms.qty == assessment.instrument.lot_size
    alternative = "" if is_one_lot else " or reduce the quantity"
    return Refusal(
        "INSUFFICIENT_FUNDS",
        f"Not enough funds: this order needs {format_rupees(total)} with charges."
        f" Add {format_rupees(total - assessment.available)}{alternative}.",
    )
