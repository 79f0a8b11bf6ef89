"""Closing positions at market, with reduce-only orders."""

import itertools
import uuid
from collections.abc import Iterable, Sequence
from datetime import datetime

from sauda.domain.enums import OrderStatus, OrderType, Product
from sauda.domain.orders.fields import check_qty
from sauda.domain.orders.slicing import derive_slice_id, slice_qty
from sauda.domain.orders.terms import BRACKET_PRODUCTS, OrderRole, OrderTerms
from sauda.errors import ApiError, InvalidFieldsError
from sauda.models.order import HAS_BRACKET_QTY, Order
from sauda.models.position import Position
from sauda.services.calendar import get_calendar
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.assessment import get_order_instrument
from sauda.services.orders.brackets import update_bracket
from sauda.services.orders.dependents import update_position_orders
from sauda.services.orders.idempotency import find_request_orders
from sauda.services.orders.lifecycle import create_order, end_order, request_cancel
from sauda.services.orders.release import release_basket_sales

REPLACED_REASON = "Cancelled to square off the position."
MARKET_CLOSED_REASON = "The market is closed. Place an AMO to exit at the next open."


class ExitRequest:
    """Creates the exit orders of one request, with IDs derived from its `key`."""

    def __init__(self, account: Account, key: uuid.UUID, note: str = "Square off") -> None:
        self.account = account
        self.key = key
        self.note = note
        self.orders: list[Order] = []
        self._indexes = itertools.count()

    def exit_position(self, position: Position, qty: int | None = None) -> None:
        """Cancel the resting exits that are in the way, then close `qty` units, or all."""
        account, token, product = self.account, position.token, position.product
        open_qty = abs(position.net_qty)
        qty = min(qty or open_qty, open_qty)
        if qty == 0 or not self._check_market(position, qty):
            return
        if product in BRACKET_PRODUCTS:
            self._exit_brackets(position, qty)
            return

        side = position.exposure.side.opposite
        resting_orders = account.list_working_orders(token, product, Order.side == side)
        self._cancel_excess(resting_orders, open_qty - qty)
        for part_qty in slice_qty(qty, position.instrument.contract):
            self._create_exit(position, part_qty)
        update_position_orders(account, token, product)

    def exit_bracket(self, entry: Order) -> None:
        position = self.account.find_position(entry.token, entry.position_product)
        if position and entry.bracket_qty and self._check_market(position, entry.bracket_qty):
            self._exit_bracket(position, entry, entry.bracket_qty)
        self._cancel_order(entry)

    def _exit_brackets(self, position: Position, qty: int) -> None:
        if qty == abs(position.net_qty):
            for entry in self.account.list_working_orders(
                position.token, position.product, Order.parent_id.is_(None)
            ):
                self._cancel_order(entry)
        for entry in list_open_brackets(self.account, position):
            if (part_qty := min(qty, entry.bracket_qty)) > 0:
                self._exit_bracket(position, entry, part_qty)
                qty -= part_qty

    def _exit_bracket(self, position: Position, entry: Order, qty: int) -> None:
        earlier_exits = self.account.list_working_orders(
            entry.token, entry.product, Order.parent_id == entry.id, Order.role == OrderRole.EXIT
        )
        self._cancel_excess(earlier_exits, entry.bracket_qty - qty)
        self._create_exit(position, qty, entry.id)
        update_bracket(self.account, entry)

    def _cancel_excess(self, orders: Sequence[Order], remaining_qty: int) -> None:
        if sum(order.open_qty for order in orders) > remaining_qty:
            for order in orders:
                self._cancel_order(order)

    def _cancel_order(self, order: Order) -> None:
        request_cancel(self.account, order, REPLACED_REASON)
        # An unsent order ends here, so no report from the exchange will follow.
        release_basket_sales(self.account, order)

    def _check_market(self, position: Position, qty: int) -> bool:
        """Return whether the market is open. If it is not, store the exit as rejected."""
        if get_calendar().is_open(position.instrument.segment, self.account.now):
            return True
        order = self._create_exit(position, qty)
        end_order(self.account, order, OrderStatus.REJECTED, MARKET_CLOSED_REASON)
        return False

    def _create_exit(self, position: Position, qty: int, parent_id: int | None = None) -> Order:
        order = create_order(
            self.account,
            position.instrument,
            OrderTerms(position.exposure.side.opposite, position.product, OrderType.MARKET, qty),
            self.note,
            role=OrderRole.EXIT,
            client_order_id=derive_slice_id(self.key, next(self._indexes)),
            request_key=self.key,
            parent_id=parent_id,
        )
        self.orders.append(order)
        return order


def square_off(
    account: Account, position: Position, note: str, qty: int | None = None
) -> list[Order]:
    """Close `qty` of `position`, or all, on the server's initiative. A repeat reprices the exit."""
    request = ExitRequest(account, uuid.uuid4(), note)
    request.exit_position(position, qty)
    return request.orders


def square_off_position(
    client_id: str,
    client_order_id: uuid.UUID,
    token: int,
    product: Product,
    qty: int | None = None,
    valid_until: datetime | None = None,
) -> Sequence[Order]:
    with lock_account(client_id) as account:
        if original_orders := find_request_orders(account, client_order_id, valid_until):
            return original_orders
        contract = get_order_instrument(token).contract
        if qty is not None and (error := check_qty(qty, contract)):
            raise InvalidFieldsError({"qty": error})
        request = ExitRequest(account, client_order_id)
        if position := account.find_position(token, product):
            request.exit_position(position, qty)
        return request.orders


def exit_all_positions(
    client_id: str, client_order_id: uuid.UUID, valid_until: datetime | None = None
) -> Sequence[Order]:
    """Close every position, short options first: their hedges must not go before them."""
    with lock_account(client_id) as account:
        if original_orders := find_request_orders(account, client_order_id, valid_until):
            return original_orders
        request = ExitRequest(account, client_order_id, "Exit all")
        for position in sort_short_options_first(account.positions):
            request.exit_position(position)
        return request.orders


def exit_bracket_order(
    client_id: str, order_id: int, client_order_id: uuid.UUID, valid_until: datetime | None = None
) -> Sequence[Order]:
    """Close the bracket that the order is the entry or a leg of."""
    with lock_account(client_id) as account:
        order = account.get_order(order_id)
        if original_orders := find_request_orders(account, client_order_id, valid_until):
            return original_orders
        if order.product not in BRACKET_PRODUCTS:
            raise ApiError(409, "NOT_A_BRACKET", "Only bracket and cover orders can be exited.")
        request = ExitRequest(account, client_order_id, "Exit")
        request.exit_bracket(account.get_order(order.parent_id or order.id))
        return request.orders


def list_open_brackets(account: Account, position: Position) -> Sequence[Order]:
    return account.list_orders(
        HAS_BRACKET_QTY, Order.token == position.token, Order.product == position.product
    )


def sort_short_options_first(positions: Iterable[Position]) -> list[Position]:
    return sorted(positions, key=lambda row: not (row.instrument.is_option and row.net_qty < 0))
