"""Writes the three rows of a new order with one statement. A flush takes one for each."""

from typing import Any

from sqlalchemy import BindParameter, Column, bindparam, insert, inspect, select, update

from sauda.models.base import Base, db
from sauda.models.funds import Funds
from sauda.models.order import Order, OutboxCommand


class RowParameters:
    """A bound parameter for each column of `model`, apart from `excluded_names`."""

    def __init__(self, model: type[Base], *excluded_names: str) -> None:
        self._columns: dict[str, Column[Any]] = {
            f"{model.__tablename__}_{column.name}": column
            for column in inspect(model).columns
            if column.name not in excluded_names
        }

    def bind_columns(self) -> dict[str, BindParameter[Any]]:
        return {column.name: bindparam(key) for key, column in self._columns.items()}

    def read_values(self, row: Base) -> dict[str, Any]:
        return {key: getattr(row, column.name) for key, column in self._columns.items()}


FUNDS_PARAMETERS = RowParameters(Funds, "client_id")
ORDER_PARAMETERS = RowParameters(Order, "id")
COMMAND_PARAMETERS = RowParameters(OutboxCommand, "id", "order_id")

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
    """Write the unflushed `order`, its `command` and `funds`, as the transaction's last change.

    They leave the session, so that it does not write them again.
    """
    parameters = {
        "funds_client_id": funds.client_id,
        **FUNDS_PARAMETERS.read_values(funds),
        **ORDER_PARAMETERS.read_values(order),
        **COMMAND_PARAMETERS.read_values(command),
    }
    db.session.expunge(order)
    db.session.expunge(funds)
    order.id = db.session.connection().execute(INSERT_ALL_ROWS, parameters).scalar_one()
