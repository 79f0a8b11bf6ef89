"""Placing an order."""

import uuid
from dataclasses import replace
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from sauda.domain.enums import OrderStatus, Product
from sauda.domain.orders.slicing import derive_slice_id
from sauda.domain.orders.terms import OrderTerms
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.order import Order
from sauda.models.position import Position
from sauda.services.orders.account import REFRESH, Account, lock_account
from sauda.services.orders.assessment import Assessment, UnknownInstrumentError, assess_order
from sauda.services.orders.combined_insert import insert_submitted_order
from sauda.services.orders.idempotency import SELECT_ORDER_IDS, check_deadline, find_request_orders
from sauda.services.orders.lifecycle import (
    create_order,
    end_order,
    submit_order,
    update_reservation,
)
from sauda.services.orders.refusals import Refusal, find_refusal

# One round trip for the usual case. It finds nothing for a repeated request or an unknown token.
SELECT_INSTRUMENT_AND_POSITIONS = (
    select(Instrument, Position)
    .outerjoin(Position, Position.client_id == bindparam("client_id"))
    .options(joinedload(Position.instrument, innerjoin=False))
    .where(Instrument.token == bindparam("token"), ~SELECT_ORDER_IDS.exists())
    .order_by(Position.id)
    .execution_options(**REFRESH)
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
        rows = db.session.execute(SELECT_INSTRUMENT_AND_POSITIONS, parameters).all()
        if not rows:
            if originals := find_request_orders(account, client_order_id, valid_until):
                return originals[0], False
            raise UnknownInstrumentError
        check_deadline(account, valid_until)
        instrument = rows[0].Instrument
        account.set_positions([row.Position for row in rows if row.Position is not None])
        order, *other_slices = add_order(account, client_order_id, instrument, terms)
        if order.command is not None and not other_slices:
            insert_submitted_order(order, order.command, account.funds)
        return order, True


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
    *,
    is_held: bool = False,
) -> list[Order]:
    """With `is_held`, and for an AMO, the orders reserve their margin and wait on the server."""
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
        reserve_order(account, order, assessment, min(qty, unassigned_exit_qty))
        unassigned_exit_qty -= order.exit_qty
        if not is_amo and not is_held:
            submit_assessed_order(order, assessment)
    return orders


def reserve_order(account: Account, order: Order, assessment: Assessment, exit_qty: int) -> None:
    order.trading_date = assessment.trading_date
    order.limit_price = assessment.limit_price
    order.margin_price = assessment.margin_price
    order.underlying_price = assessment.underlying_price
    order.exit_qty = exit_qty
    update_reservation(account, order)


def submit_assessed_order(order: Order, assessment: Assessment) -> None:
    assert assessment.limit_price is not None, "find_refusal refuses an order without a price"
    submit_order(order, assessment.limit_price)
