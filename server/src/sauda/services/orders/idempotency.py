"""Makes a request that creates orders safe to retry and to look up."""

import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam, or_, select

from sauda.errors import ApiError
from sauda.models.base import db
from sauda.models.order import Order
from sauda.services.orders.account import Account

SELECT_ORDER_IDS = select(Order.id).where(
    Order.client_id == bindparam("client_id"),
    or_(Order.request_key == bindparam("key"), Order.client_order_id == bindparam("key")),
)
EXPIRED_MESSAGE = "This order reached us too late and was not placed. Place it again."


def find_request_orders(
    account: Account, key: uuid.UUID, valid_until: datetime | None = None
) -> Sequence[Order]:
    """Return the orders that the request with `key` created. Refuse a new one that is late."""
    parameters = {"client_id": account.client_id, "key": key}
    if order_ids := db.session.scalars(SELECT_ORDER_IDS, parameters).all():
        return account.list_orders(Order.id.in_(order_ids))
    check_deadline(account, valid_until)
    return []


def check_deadline(account: Account, valid_until: datetime | None) -> None:
    """A lookup takes the same funds lock, so one that finds nothing past the deadline is final."""
    if valid_until is not None and account.now > valid_until:
        raise ApiError(422, "ORDER_EXPIRED", EXPIRED_MESSAGE, {"validUntil": EXPIRED_MESSAGE})
