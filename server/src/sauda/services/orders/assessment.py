"""What an order would cost an account. Preview, placement, modify and AMO release all use it."""

from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal

from sauda.domain.charges import Charges
from sauda.domain.enums import Product, Side
from sauda.domain.money import ZERO
from sauda.domain.orders.fields import find_field_errors
from sauda.domain.orders.margin import calculate_order_margin, is_fully_paid
from sauda.domain.orders.pricing import (
    calculate_limit_price,
    depends_on_last_price,
    get_expected_price,
)
from sauda.domain.orders.slicing import MAX_SLICE_COUNT, get_slice_qty, slice_qty
from sauda.domain.orders.terms import (
    BRACKET_PRODUCTS,
    OrderTerms,
    drop_unused_prices,
    get_position_product,
)
from sauda.errors import InvalidFieldsError
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.order import Order
from sauda.services.calendar import get_calendar
from sauda.services.charges import calculate_order_charges
from sauda.services.orders.account import Account
from sauda.services.orders.allocation import get_closable_qty
from sauda.services.orders.prices import get_last_price
from sauda.services.orders.valuation import get_funds_summary


@dataclass(frozen=True, slots=True)
class Assessment:
    """The prices are None when the order needs a last price and the instrument has none."""

    instrument: Instrument
    terms: OrderTerms
    existing_order: Order | None
    """The order that these terms would modify or release."""
    position_product: Product
    trading_date: date
    slice_qtys: list[int]
    expected_price: Decimal | None
    limit_price: Decimal | None
    margin_price: Decimal | None
    underlying_price: Decimal | None
    exit_qty: int
    competing_exits: list[Order]
    """The other working orders that close the same position."""
    required_margin: Decimal
    available: Decimal
    """What can pay for this order, including what `existing_order` has reserved."""
    charges: Charges

    @property
    def entry_qty(self) -> int:
        return self.terms.qty - self.exit_qty


class UnknownInstrumentError(InvalidFieldsError):
    def __init__(self) -> None:
        super().__init__({"token": "We could not find that instrument."})


def get_order_instrument(token: int) -> Instrument:
    instrument = db.session.get(Instrument, token)
    if instrument is None:
        raise UnknownInstrumentError
    return instrument


def assess_order(
    account: Account, instrument: Instrument, terms: OrderTerms, existing_order: Order | None = None
) -> Assessment:
    """Raise InvalidFieldsError for invalid `terms`. `find_refusal` judges valid ones."""
    contract = instrument.contract
    terms = drop_unused_prices(terms)
    ltp = get_last_price(instrument.token) if depends_on_last_price(terms) else None
    # The orders that close a bracket carry its product, but none of an entry's conditions.
    is_child = existing_order is not None and existing_order.parent_id is not None
    checked_terms = replace(terms, product=Product.MIS) if is_child else terms
    if errors := find_field_errors(checked_terms, contract, ltp):
        raise InvalidFieldsError(errors)
    slice_qtys = _slice_order(instrument, terms.qty, can_slice=existing_order is None)

    product = get_position_product(terms, contract)
    needs_cash = is_fully_paid(contract, product, terms.side)
    expected_price = get_expected_price(terms, ltp)
    limit_price = calculate_limit_price(terms, contract, ltp)
    margin_price = limit_price if needs_cash else expected_price
    underlying_price = get_underlying_price(instrument, terms.side, existing_order)
    exit_qty, competing_exits = _find_exit_qty(account, instrument, terms, existing_order)
    summary = get_funds_summary(account)
    own_reservation = existing_order.reserved_amount if existing_order else ZERO
    trading_date = _get_trading_date(account, instrument)

    return Assessment(
        instrument=instrument,
        terms=terms,
        existing_order=existing_order,
        position_product=product,
        trading_date=trading_date,
        slice_qtys=slice_qtys,
        expected_price=expected_price,
        limit_price=limit_price,
        margin_price=margin_price,
        underlying_price=underlying_price,
        exit_qty=exit_qty,
        competing_exits=competing_exits,
        required_margin=calculate_order_margin(
            contract,
            product,
            terms.side,
            entry_qty=terms.qty - exit_qty,
            price=margin_price or ZERO,
            underlying_price=underlying_price or ZERO,
        ),
        available=(summary.available_cash if needs_cash else summary.available) + own_reservation,
        charges=estimate_charges(
            account,
            instrument,
            product,
            terms.side,
            [contract.calculate_value(qty, expected_price or ZERO) for qty in slice_qtys],
            trading_date,
            has_depository_charge=owes_depository_charge(
                account, instrument.token, product, terms.side, terms.qty
            ),
        ),
    )


def estimate_charges(
    account: Account,
    instrument: Instrument,
    product: Product,
    side: Side,
    slice_values: list[Decimal],
    trading_date: date,
    *,
    has_depository_charge: bool,
) -> Charges:
    first_charges, *other_charges = (
        calculate_order_charges(
            plan_id=account.client.plan_id,
            instrument=instrument,
            product=product,
            side=side,
            value=value,
            trade_date=trading_date,
            has_depository_charge=has_depository_charge and index == 0,
        )
        for index, value in enumerate(slice_values)
    )
    return sum(other_charges, first_charges)


def owes_depository_charge(
    account: Account, token: int, product: Product, side: Side, qty: int
) -> bool:
    """Return whether this would be the day's first sale out of the holding."""
    if product is not Product.CNC or side is not Side.SELL:
        return False
    position = account.find_position(token, product)
    return position is None or (position.holding_sold_qty == 0 and qty > position.net_qty)


def _slice_order(instrument: Instrument, qty: int, *, can_slice: bool) -> list[int]:
    largest_qty = get_slice_qty(instrument.contract) or qty
    max_qty = largest_qty * (MAX_SLICE_COUNT if can_slice else 1)
    if qty > max_qty:
        raise InvalidFieldsError({"qty": f"Quantity can be at most {max_qty}"})
    return slice_qty(qty, instrument.contract)


def get_underlying_price(
    instrument: Instrument, side: Side, existing_order: Order | None
) -> Decimal | None:
    if not instrument.is_option or side is Side.BUY:
        return None
    # A modify keeps the price of placement, so that both of its reservations have one base.
    if existing_order is not None and not existing_order.is_held:
        return existing_order.underlying_price
    if instrument.underlying_token is None:
        return instrument.strike
    return get_last_price(instrument.underlying_token) or instrument.strike


def _find_exit_qty(
    account: Account, instrument: Instrument, terms: OrderTerms, existing_order: Order | None
) -> tuple[int, list[Order]]:
    if existing_order is not None and existing_order.is_reduce_only:
        return terms.qty, []
    product = get_position_product(terms, instrument.contract)
    closable_qty = get_closable_qty(account, instrument.token, product, terms.side)
    if closable_qty == 0 or product in BRACKET_PRODUCTS:
        return 0, []
    orders = account.list_working_orders(instrument.token, product, Order.side == terms.side)
    others = [order for order in orders if order is not existing_order]
    free_qty = closable_qty - sum(order.exit_qty for order in others)
    return min(terms.qty, max(free_qty, 0)), others


def _get_trading_date(account: Account, instrument: Instrument) -> date:
    calendar = get_calendar()
    if calendar.is_open(instrument.segment, account.now):
        return account.today
    return calendar.get_next_session(instrument.segment, account.now).trading_date
