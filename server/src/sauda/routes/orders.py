import uuid
from datetime import datetime
from typing import Any

from sauda.domain.orders.terms import OrderTerms
from sauda.models.order import Order
from sauda.routes.authentication import create_client_blueprint, get_current_client
from sauda.routes.path_parameters import ID_PARAMETER
from sauda.schemas.history import HistoryQuerySchema
from sauda.schemas.order import (
    ExitRequestSchema,
    OrderDetailSchema,
    OrderListSchema,
    OrderModificationSchema,
    OrderPreviewRequestSchema,
    OrderPreviewSchema,
    OrderQuerySchema,
    OrderRequestSchema,
    OrderSchema,
    TradeListSchema,
)
from sauda.services.orders import modification, placement, preview, queries, square_off
from sauda.services.overlay import Overlay

# The bound keeps an ID inside PostgreSQL's bigint; a larger one gets 404.
ORDER_PATH = f"/orders/{ID_PARAMETER}"

blueprint = create_client_blueprint("orders")


@blueprint.post("/orders")
@blueprint.arguments(OrderRequestSchema(), as_kwargs=True)
@blueprint.response(201, OrderSchema)
@blueprint.alt_response(200, schema=OrderSchema, description="The original order", success=True)
def place_order(
    client_order_id: uuid.UUID, token: int, valid_until: datetime | None = None, **terms: Any
) -> tuple[Order, int]:
    """Place an order. One that the broker refuses is stored and returned as rejected."""
    order, is_new = placement.place_order(
        get_current_client().id, client_order_id, token, OrderTerms(**terms), valid_until
    )
    return order, 201 if is_new else 200


@blueprint.post("/orders/preview")
@blueprint.arguments(OrderPreviewRequestSchema, as_kwargs=True)
@blueprint.response(200, OrderPreviewSchema)
def preview_order(
    token: int,
    modify_order_id: int | None = None,
    client_order_id: uuid.UUID | None = None,
    valid_until: datetime | None = None,
    **terms: Any,
) -> preview.OrderPreview:
    """Get the margin and charges of an order or a modify, and why it would be refused."""
    client_id = get_current_client().id
    return preview.preview_order(client_id, token, OrderTerms(**terms), modify_order_id)


@blueprint.get("/orders")
@blueprint.arguments(OrderQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, OrderListSchema)
def list_orders(client_order_id: uuid.UUID | None = None, **query: Any) -> dict[str, Any]:
    """List orders, newest first, or look up those that one request created."""
    if client_order_id is not None:
        return queries.find_orders_by_request(get_current_client().id, client_order_id)
    return queries.list_orders(get_current_client().id, **query)


@blueprint.get(ORDER_PATH)
@blueprint.response(200, OrderDetailSchema)
def get_order(id: int) -> Overlay:
    """Get an order with its status history, legs and fills."""
    return queries.get_order_detail(get_current_client().id, id)


@blueprint.put(ORDER_PATH)
@blueprint.arguments(OrderModificationSchema, as_kwargs=True)
@blueprint.response(200, OrderSchema)
def modify_order(id: int, **changes: Any) -> Order:
    """Ask the exchange to modify an order."""
    return modification.modify_order(get_current_client().id, id, **changes)


@blueprint.delete(ORDER_PATH)
@blueprint.response(200, OrderSchema)
def cancel_order(id: int) -> Order:
    """Ask the exchange to cancel an order."""
    return modification.cancel_order(get_current_client().id, id)


@blueprint.post(f"{ORDER_PATH}/exit")
@blueprint.arguments(ExitRequestSchema, as_kwargs=True)
@blueprint.response(200, OrderListSchema)
def exit_bracket_order(id: int, **arguments: Any) -> dict[str, Any]:
    """Close one BO or CO order at market, given its entry or a leg."""
    return {"items": square_off.exit_bracket_order(get_current_client().id, id, **arguments)}


@blueprint.post("/orders/cancel-all")
@blueprint.response(200, OrderListSchema)
def cancel_all_orders() -> dict[str, Any]:
    """Cancel every working order but the legs of BO and CO orders."""
    return {"items": modification.cancel_all_orders(get_current_client().id)}


@blueprint.get("/trades")
@blueprint.arguments(HistoryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, TradeListSchema)
def list_trades(**query: Any) -> dict[str, Any]:
    """List fills, newest first."""
    return queries.list_trades(get_current_client().id, **query)
