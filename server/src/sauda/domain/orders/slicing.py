"""Splitting of an order that exceeds the exchange's freeze limit."""

from uuid import UUID, uuid5

from sauda.domain.orders.terms import Contract

MAX_SLICE_COUNT = 100


def get_slice_qty(contract: Contract) -> int | None:
    """Return the largest whole-lot quantity of one order, or None without a freeze limit."""
    if contract.max_order_qty is None:
        return None
    return max(contract.max_order_qty // contract.lot_size, 1) * contract.lot_size


def slice_qty(qty: int, contract: Contract) -> list[int]:
    largest_qty = get_slice_qty(contract) or qty
    full_slice_count, remainder = divmod(qty, largest_qty)
    return [largest_qty] * full_slice_count + ([remainder] if remainder else [])


def derive_slice_id(client_order_id: UUID, index: int) -> UUID:
    """Return the ID of slice `index`. The first slice keeps the ID, so a retry finds it."""
    return client_order_id if index == 0 else uuid5(client_order_id, str(index))
