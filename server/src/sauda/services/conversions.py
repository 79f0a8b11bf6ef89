"""Conversion of a position between MIS and the product that carries overnight."""

import uuid
from decimal import Decimal

from sauda.domain.enums import Product
from sauda.domain.money import ZERO, format_rupees
from sauda.domain.orders.fields import check_qty
from sauda.domain.orders.margin import FundsSummary
from sauda.domain.orders.terms import BRACKET_PRODUCTS
from sauda.errors import ApiError, InvalidFieldsError, NotFoundError
from sauda.models.base import db
from sauda.models.conversion import Conversion
from sauda.models.funds import LedgerKind
from sauda.models.pnl_adjustment import AdjustmentKind
from sauda.models.position import Position
from sauda.services.calendar import get_calendar
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.allocation import get_closable_qty
from sauda.services.orders.day_end import move_position
from sauda.services.orders.dependents import update_position_orders
from sauda.services.orders.ledger import post_ledger_entry
from sauda.services.orders.valuation import get_funds_summary
from sauda.services.portfolio_changes import publish_portfolio_change, record_pnl_adjustment


class ConversionRefusedError(ApiError):
    def __init__(self, message: str, code: str = "CONVERSION_REFUSED") -> None:
        super().__init__(422, code, message)


def convert_position(
    client_id: str,
    client_conversion_id: uuid.UUID,
    token: int,
    product: Product,
    to_product: Product,
    qty: int,
) -> Conversion:
    """Move `qty` units to `to_product`. A repeated `client_conversion_id` returns the original."""
    with lock_account(client_id) as account:
        if original := db.session.get(Conversion, (client_id, client_conversion_id)):
            return original
        source = account.find_position(token, product)
        if source is None or source.net_qty == 0:
            raise NotFoundError("open position")
        _check_terms(source, to_product, qty)
        _check_timing(account, source, to_product)
        _check_open_exits(account, source, to_product, qty)

        funds_before = get_funds_summary(account)
        _move_quantity(account, source, to_product, qty)
        _check_funds(funds_before, get_funds_summary(account), to_product)

        conversion = Conversion(
            client_id=client_id,
            client_conversion_id=client_conversion_id,
            token=token,
            from_product=product,
            to_product=to_product,
            qty=qty,
            trading_date=account.today,
        )
        db.session.add(conversion)
        publish_portfolio_change(client_id)
        return conversion


def _check_terms(source: Position, to_product: Product, qty: int) -> None:
    contract = source.instrument.contract
    if source.product in BRACKET_PRODUCTS:
        raise ConversionRefusedError("Bracket and cover positions cannot be converted.")
    carry_product = contract.carry_product
    allowed_product = carry_product if source.product is Product.MIS else Product.MIS
    if to_product is not allowed_product:
        raise InvalidFieldsError({"toProduct": f"This converts only to {allowed_product}."})
    if to_product is Product.CNC and source.net_qty < 0:
        raise ConversionRefusedError("Shares sold short cannot be carried. Buy them back today.")
    if error := check_qty(qty, contract):
        raise InvalidFieldsError({"qty": error})
    if qty > abs(source.net_qty):
        raise InvalidFieldsError({"qty": f"You hold only {abs(source.net_qty)}."})


def _check_timing(account: Account, source: Position, to_product: Product) -> None:
    session = get_calendar().get_open_session(source.instrument.segment, account.now)
    if session is None:
        raise ConversionRefusedError("The market is closed. Convert when it opens.")
    if to_product is Product.MIS and account.now >= session.square_off_at:
        raise ConversionRefusedError("Intraday trading has closed for today.")
    if source.is_square_off_overdue:
        raise ConversionRefusedError("We are closing this position, so it cannot be converted.")


def _check_open_exits(account: Account, source: Position, to_product: Product, qty: int) -> None:
    """Refuse if a working exit could fill against quantity that has left its product."""
    token, exit_side = source.token, source.exposure.side.opposite
    orders = account.list_working_orders(token, source.product)
    remaining_qty = get_closable_qty(account, token, source.product, exit_side) - qty
    if sum(order.exit_qty for order in orders) > remaining_qty or any(
        order.is_reduce_only for order in (*orders, *account.list_working_orders(token, to_product))
    ):
        raise ConversionRefusedError("An exit order for this position is open. Cancel it first.")


def _move_quantity(account: Account, source: Position, to_product: Product, qty: int) -> None:
    instrument = source.instrument
    destination = account.get_or_create_position(instrument, to_product)
    source_cost = source.cost
    realised, day_realised = destination.realised, destination.day_realised
    move_position(account, source, to_product, qty)

    description = f"Converted {qty} {instrument.display_name} to {to_product}"
    payment = _calculate_payment(source.product, to_product, source_cost - source.cost)
    post_ledger_entry(account, LedgerKind.TRADE, -payment, description)

    # Converting into an opposite position closes it, which realises P&L.
    if not instrument.is_option:
        pnl = destination.day_realised - day_realised
        post_ledger_entry(
            account, LedgerKind.TRADE, pnl, f"P&L: {description}", unsettled_amount=max(pnl, ZERO)
        )
    record_pnl_adjustment(
        account.client_id,
        instrument.token,
        account.today,
        AdjustmentKind.CONVERSION,
        realised_pnl=destination.realised - realised,
    )
    for product in (source.product, to_product):
        update_position_orders(account, instrument.token, product)


def _calculate_payment(from_product: Product, to_product: Product, cost: Decimal) -> Decimal:
    """Return what the client pays: CNC shares are paid in full, and MIS shares are not."""
    if to_product is Product.CNC:
        return cost
    return -cost if from_product is Product.CNC else ZERO


def _check_funds(before: FundsSummary, after: FundsSummary, to_product: Product) -> None:
    available = after.available_cash if to_product is Product.CNC else after.available
    needs_funds = to_product is Product.CNC or after.available < before.available
    if needs_funds and available < 0:
        raise ConversionRefusedError(
            f"You need {format_rupees(-available)} more. Add funds or lower the quantity.",
            "INSUFFICIENT_FUNDS",
        )
