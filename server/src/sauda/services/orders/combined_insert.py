"""Writes the three rows of a new order with one statement. A flush takes one for each."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import BindParameter, bindparam, insert, inspect, select, update

from sauda.models.base import Base, db
from sauda.models.funds import Funds
from sauda.models.order import Order, OutboxCommand

RESERVATION_COLUMNS = ("reserved_cash", "reserved_margin", "open_entry_count")
# Generated, or NULL until the order has been sent. Leaving them out also keeps the statement within
# 50 parameters, above which psycopg parses it again for every order.
UNSET_COLUMNS = {
    "id",
    "order_id",
    "sent_at",
    "reject_reason",
    "message",
    "final_filled_qty",
    "unfilled_notice_at",
    "custom_stop_price",
    "custom_target_price",
}


class RowParameters:
    """A bound parameter for each of `column_names`."""

    def __init__(self, prefix: str, column_names: Iterable[str]) -> None:
        self._names_by_key = {f"{prefix}_{name}": name for name in column_names}

    def bind_columns(self) -> dict[str, BindParameter[Any]]:
        return {name: bindparam(key) for key, name in self._names_by_key.items()}

    def read_values(self, row: Base) -> dict[str, Any]:
        return {key: getattr(row, name) for key, name in self._names_by_key.items()}


def _list_inserted_columns(model: type[Base]) -> list[str]:
    return [column.name for column in inspect(model).columns if column.name not in UNSET_COLUMNS]


FUNDS_PARAMETERS = RowParameters("funds", RESERVATION_COLUMNS)
ORDER_PARAMETERS = RowParameters("order", _list_inserted_columns(Order))
COMMAND_PARAMETERS = RowParameters("command", _list_inserted_columns(OutboxCommand))

UPDATE_FUNDS = (
    update(Funds)
    .where(Funds.client_id == bindparam("funds_client_id"))
    .values(FUNDS_PARAMETERS.bind_columns())
    .cte()
)
INSERT_ORDER = insert(Order).values(ORDER_PARAMETERS.bind_columns()).returning(Order.id).cte()
INSERT_ALL_ROWS = (
    insert(OutboxCommand)
    .values(order_id=select(INSERT_ORDER).scalar_subquery(), **COMMAND_PARAMETERS.bind_columns())
    .add_cte(UPDATE_FUNDS)
    .returning(OutboxCommand.order_id)
)


def insert_submitted_order(order: Order, command: OutboxCommand, funds: Funds) -> None:
    """Write the unflushed `order`, its `command` and its reservation in `funds`.

    `order` leaves the session, so this must be the transaction's last change to it.
    """
    parameters = {
        "funds_client_id": funds.client_id,
        **FUNDS_PARAMETERS.read_values(funds),
        **ORDER_PARAMETERS.read_values(order),
        **COMMAND_PARAMETERS.read_values(command),
    }
    # Keeps the next flush from writing the same changes.
    db.session.expunge(order)
    db.session.expire(funds, RESERVATION_COLUMNS)
    order.id = db.session.connection().execute(INSERT_ALL_ROWS, parameters).scalar_one()
