"""A client's account, held under the lock that serialises every change to it."""

from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from functools import cached_property

from sqlalchemy import ColumnElement, CompoundSelect, TextClause, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from sauda.domain.enums import Product
from sauda.domain.orders.positions import Exposure
from sauda.domain.time import get_ist_date
from sauda.errors import NotFoundError
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.funds import Funds
from sauda.models.holding import Holding
from sauda.models.instrument import Instrument
from sauda.models.order import IS_WORKING, Order
from sauda.models.position import Position
from sauda.schemas.order import OrderSchema
from sauda.services.client_events import publish_client_event
from sauda.services.context import get_now
from sauda.services.transactions import transaction

ORDER_EVENT = "order"
ORDER_SCHEMA = OrderSchema()

# The session may hold rows that it read before the lock, so every read here overwrites them.
REFRESH = {"populate_existing": True}
LOCK_FUNDS = select(Funds).where(Funds.client_id == bindparam("client_id")).with_for_update()
SELECT_ORDER = select(Order).filter_by(client_id=bindparam("client_id"), id=bindparam("order_id"))
SELECT_POSITIONS = (
    select(Position).where(Position.client_id == bindparam("client_id")).order_by(Position.id)
)


class Account:
    """Created by `lock_account`, and valid only inside its block."""

    def __init__(self, funds: Funds) -> None:
        self.funds = funds
        self.client_id = funds.client_id
        self.now = get_now()
        self.today = get_ist_date(self.now)
        self.changed_orders: list[Order] = []

    @cached_property
    def client(self) -> Client:
        return db.session.get_one(Client, self.client_id)

    @cached_property
    def positions(self) -> list[Position]:
        """Open positions and those closed today. Reading them rolls earlier days' rows over."""
        parameters = {"client_id": self.client_id}
        rows = db.session.scalars(SELECT_POSITIONS, parameters, execution_options=REFRESH)
        return self._roll_positions_over(rows.all())

    def set_positions(self, rows: Sequence[Position]) -> None:
        """Take all of the client's position rows from a query that ran under the lock."""
        self.positions = self._roll_positions_over(rows)

    def _roll_positions_over(self, rows: Sequence[Position]) -> list[Position]:
        positions = []
        for position in rows:
            if position.trading_date < self.today:
                if position.net_qty == 0:
                    db.session.delete(position)
                    db.session.flush()
                    continue
                position.reset_day_totals(self.today)
                position.carry_forward = True
            positions.append(position)
        return positions

    def find_position(self, token: int, product: Product) -> Position | None:
        matches = (row for row in self.positions if (row.token, row.product) == (token, product))
        return next(matches, None)

    def get_exposure(self, token: int, product: Product) -> Exposure:
        position = self.find_position(token, product)
        return position.exposure if position else Exposure()

    def get_or_create_position(self, instrument: Instrument, product: Product) -> Position:
        position = self.find_position(instrument.token, product)
        if position is None:
            position = Position(
                client_id=self.client_id,
                token=instrument.token,
                instrument=instrument,
                product=product,
                exposure=Exposure(),
            )
            position.reset_day_totals(self.today)
            db.session.add(position)
            self.positions.append(position)
        return position

    def find_holding(self, token: int) -> Holding | None:
        return db.session.get(Holding, (self.client_id, token), populate_existing=True)

    def list_orders(self, *conditions: ColumnElement[bool] | TextClause) -> Sequence[Order]:
        """Return the client's orders that meet `conditions`, oldest first."""
        query = select(Order).where(Order.client_id == self.client_id, *conditions)
        orders = db.session.scalars(query, execution_options=REFRESH)
        # Sorted here: with ORDER BY, PostgreSQL may walk the whole primary key instead.
        return sorted(orders, key=lambda order: order.id)

    def list_working_orders(
        self, token: int, product: Product, *conditions: ColumnElement[bool]
    ) -> Sequence[Order]:
        return self.list_orders(
            IS_WORKING, Order.token == token, Order.position_product == product, *conditions
        )

    def get_order(self, order_id: int) -> Order:
        parameters = {"client_id": self.client_id, "order_id": order_id}
        order = db.session.scalar(SELECT_ORDER, parameters, execution_options=REFRESH)
        if order is None:
            raise NotFoundError("order")
        return order


@contextmanager
def lock_account(client_id: str) -> Iterator[Account]:
    """Open a transaction that holds the client's funds lock, and announce the orders it changed."""
    with transaction():
        account = Account(_lock_funds(client_id))
        yield account
        db.session.flush()
        for order in dict.fromkeys(account.changed_orders):
            # A new order on its way to the exchange is announced with the exchange's answer.
            if order.version > 1 or order.is_held:
                publish_client_event(client_id, ORDER_EVENT, ORDER_SCHEMA.dump(order))


def lock_accounts(client_ids: Collection[str] | CompoundSelect[str]) -> dict[str, Account]:
    """Lock many accounts until the enclosing transaction ends, for work that changes no order."""
    new_rows = select(Client.id).where(Client.id.in_(client_ids)).order_by(Client.id)
    db.session.execute(insert(Funds).from_select(["client_id"], new_rows).on_conflict_do_nothing())
    query = select(Funds).where(Funds.client_id.in_(client_ids)).order_by(Funds.client_id)
    rows = db.session.scalars(query.with_for_update(), execution_options=REFRESH)
    return {funds.client_id: Account(funds) for funds in rows}


def _lock_funds(client_id: str) -> Funds:
    parameters = {"client_id": client_id}
    funds = db.session.scalar(LOCK_FUNDS, parameters, execution_options=REFRESH)
    if funds is not None:
        return funds
    db.session.execute(insert(Funds).values(parameters).on_conflict_do_nothing())
    return db.session.scalars(LOCK_FUNDS, parameters).one()
