"""Placing an order, and releasing an AMO at the open."""

import uuid
from dataclasses import replace
from datetime import datetime

from sqlalchemy import bindparam, select

from sauda.domain.enums import OrderStatus, Product, Segment
from sauda.domain.orders.slicing import derive_slice_id
from sauda.domain.orders.terms import OrderTerms
from sauda.errors import InvalidFieldsError
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.order import IS_WORKING, Order
from sauda.services.calendar import get_calendar
from sauda.services.context import get_now
from sauda.services.jobs.client_batch import run_for_clients
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.allocation import reallocate_exits
from sauda.services.orders.assessment import Assessment, assess_order, get_order_instrument
from sauda.services.orders.idempotency import SELECT_ORDER_IDS, check_deadline, find_request_orders
from sauda.services.orders.lifecycle import (
    create_order,
    end_order,
    record_change,
    submit_order,
    update_reservation,
)
from sauda.services.orders.refusals import Refusal, find_refusal

# One round trip for the usual case. It finds nothing for a repeated request or an unknown token.
SELECT_INSTRUMENT_OF_NEW_ORDER = select(Instrument).where(
    Instrument.token == bindparam("token"), ~SELECT_ORDER_IDS.exists()
)


def place_order(
    client_id: str,
    client_order_id: uuid.UUID,
    token: int,
    terms: OrderTerms,
    valid_until: datetime | None = None,
) -> tuple[Order, bool]:
    """Return the order, or its first slice, and whether this call created it."""
    with lock_account(client_id) as account:
        parameters = {"client_id": client_id, "key": client_order_id, "token": token}
        instrument = db.session.scalar(SELECT_INSTRUMENT_OF_NEW_ORDER, parameters)
        if instrument is None and (originals := find_request_orders(account, client_order_id)):
            return originals[0], False
        check_deadline(account, valid_until)
        instrument = instrument or get_order_instrument(token)
        return add_order(account, client_order_id, instrument, terms)[0], True


def add_order(
    account: Account,
    client_order_id: uuid.UUID,
    instrument: Instrument,
    terms: OrderTerms,
    request_key: uuid.UUID | None = None,
) -> list[Order]:
    """Check `terms` and store its slices, or one rejected order. Invalid fields raise."""
    assessment = assess_order(account, instrument, terms)
    refusal = find_refusal(account, assessment)
    return store_order(account, client_order_id, assessment, refusal, request_key)


def store_order(
    account: Account,
    client_order_id: uuid.UUID,
    assessment: Assessment,
    refusal: Refusal | None,
    request_key: uuid.UUID | None,
) -> list[Order]:
    instrument, terms = assessment.instrument, assessment.terms
    is_amo = terms.product is Product.AMO
    unassigned_exit_qty = assessment.exit_qty
    orders = []
    for index, qty in enumerate([terms.qty] if refusal else assessment.slice_qtys):
        order = create_order(
            account,
            instrument,
            replace(terms, qty=qty),
            "Placed for the next open" if is_amo else "Placed",
            client_order_id=derive_slice_id(client_order_id, index),
            request_key=request_key or client_order_id,
        )
        orders.append(order)
        if refusal:
            end_order(account, order, OrderStatus.REJECTED, refusal.reason)
            continue
        _reserve(account, order, assessment, min(qty, unassigned_exit_qty))
        unassigned_exit_qty -= order.exit_qty
        if not is_amo:
            _submit(order, assessment)
    return orders


def release_amo_orders(segment: Segment) -> None:
    """Check each waiting AMO of `segment` again and send it. Does nothing while it is closed."""
    if not get_calendar().is_open(segment, get_now()):
        return
    conditions = (
        IS_WORKING,
        Order.is_held.is_(True),
        Order.product == Product.AMO,
        Order.instrument.has(Instrument.segment == segment),
    )

    def release_client_orders(client_id: str) -> None:
        with lock_account(client_id) as account:
            for order in account.list_orders(*conditions):
                if order.is_held:
                    _release_amo(account, order)

    run_for_clients(select(Order.client_id).where(*conditions), release_client_orders)


def _release_amo(account: Account, order: Order) -> None:
    order.trading_date = account.today
    try:
        assessment = assess_order(account, order.instrument, order.terms, order)
    except InvalidFieldsError as error:
        _reject_amo(account, order, f"{error.message}. Place the order again.")
        return
    if refusal := find_refusal(account, assessment):
        _reject_amo(account, order, refusal.reason)
        return
    _reserve(account, order, assessment, assessment.exit_qty)
    _submit(order, assessment)
    record_change(account, order, "Sent at the open")


def _reject_amo(account: Account, order: Order, reason: str) -> None:
    end_order(account, order, OrderStatus.REJECTED, reason)
    reallocate_exits(account, order.token, order.position_product)


def _reserve(account: Account, order: Order, assessment: Assessment, exit_qty: int) -> None:
    order.trading_date = assessment.trading_date
    order.limit_price = assessment.limit_price
    order.margin_price = assessment.margin_price
    order.underlying_price = assessment.underlying_price
    order.exit_qty = exit_qty
    update_reservation(account, order)


def _submit(order: Order, assessment: Assessment) -> None:
    assert assessment.limit_price is not None, "find_refusal refuses an order without a price"
    submit_order(order, assessment.limit_price)
