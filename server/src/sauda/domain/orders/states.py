"""The order state machine."""

from sauda.domain.enums import OrderStatus

TRANSITIONS: dict[OrderStatus, frozenset[OrderStatus]] = {
    OrderStatus.PENDING: frozenset(
        {OrderStatus.OPEN, OrderStatus.TRIGGER_PENDING, OrderStatus.REJECTED, OrderStatus.CANCELLED}
    ),
    OrderStatus.TRIGGER_PENDING: frozenset({OrderStatus.OPEN, OrderStatus.CANCELLED}),
    OrderStatus.OPEN: frozenset(
        {OrderStatus.PARTIALLY_FILLED, OrderStatus.FILLED, OrderStatus.CANCELLED}
    ),
    OrderStatus.PARTIALLY_FILLED: frozenset({OrderStatus.FILLED, OrderStatus.CANCELLED}),
    OrderStatus.FILLED: frozenset(),
    OrderStatus.CANCELLED: frozenset(),
    OrderStatus.REJECTED: frozenset(),
}

WORKING_STATUSES = tuple(status for status, successors in TRANSITIONS.items() if successors)
MODIFIABLE_STATUSES = (OrderStatus.OPEN, OrderStatus.TRIGGER_PENDING)


class InvalidTransitionError(Exception):
    """A status change that `TRANSITIONS` does not allow."""


def check_transition(current: OrderStatus, requested: OrderStatus) -> None:
    if requested not in TRANSITIONS[current]:
        raise InvalidTransitionError(f"order status cannot change from {current} to {requested}")
