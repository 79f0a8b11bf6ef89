from typing import Any

from sauda.models.basket import Basket
from sauda.routes.authentication import create_client_blueprint, get_current_client
from sauda.routes.path_parameters import ID_PARAMETER, format_id_parameter
from sauda.schemas.basket import (
    BasketLegRequestSchema,
    BasketListSchema,
    BasketNameSchema,
    BasketPlacementSchema,
    BasketPreviewRequestSchema,
    BasketPreviewSchema,
    BasketSchema,
)
from sauda.schemas.order import OrderListSchema
from sauda.services.baskets import placement, saved
from sauda.services.baskets.placement import BasketPreview, Leg
from sauda.services.rate_limits import limiter

BASKET_PATH = f"/baskets/{ID_PARAMETER}"
LEG_PATH = f"{BASKET_PATH}/legs/{format_id_parameter('leg_id')}"

blueprint = create_client_blueprint("baskets")


@blueprint.get("/baskets")
@blueprint.response(200, BasketListSchema)
def list_baskets() -> dict[str, Any]:
    """List the saved baskets with their legs, newest first."""
    return {"items": saved.list_baskets(get_current_client().id)}


@blueprint.post("/baskets")
@blueprint.arguments(BasketNameSchema, as_kwargs=True)
@blueprint.response(201, BasketSchema)
def create_basket(name: str) -> Basket:
    """Save an empty basket."""
    return saved.create_basket(get_current_client().id, name.strip())


@blueprint.patch(BASKET_PATH)
@blueprint.arguments(BasketNameSchema, as_kwargs=True)
@blueprint.response(200, BasketSchema)
def rename_basket(id: int, name: str) -> Basket:
    """Rename a basket."""
    return saved.rename_basket(get_current_client().id, id, name.strip())


@blueprint.delete(BASKET_PATH)
@blueprint.response(204)
def delete_basket(id: int) -> None:
    """Delete a basket. Orders already placed from it are not affected."""
    saved.delete_basket(get_current_client().id, id)


@blueprint.post(f"{BASKET_PATH}/legs")
@blueprint.arguments(BasketLegRequestSchema)
@blueprint.response(200, BasketSchema)
def add_leg(leg: Leg, id: int) -> Basket:
    """Add an order to a basket."""
    return saved.add_leg(get_current_client().id, id, *leg)


@blueprint.put(LEG_PATH)
@blueprint.arguments(BasketLegRequestSchema)
@blueprint.response(200, BasketSchema)
def replace_leg(leg: Leg, id: int, leg_id: int) -> Basket:
    """Replace an order of a basket."""
    return saved.replace_leg(get_current_client().id, id, leg_id, *leg)


@blueprint.delete(LEG_PATH)
@blueprint.response(200, BasketSchema)
def remove_leg(id: int, leg_id: int) -> Basket:
    """Remove an order from a basket."""
    return saved.remove_leg(get_current_client().id, id, leg_id)


@blueprint.post("/baskets/preview")
@limiter.limit(
    "60 per minute",
    key_func=lambda: get_current_client().id,
    error_message="You have checked many baskets. Try again in a minute.",
)
@blueprint.arguments(BasketPreviewRequestSchema, as_kwargs=True)
@blueprint.response(200, BasketPreviewSchema)
def preview_basket(legs: list[Leg]) -> BasketPreview:
    """Get the margin and charges of the legs together, and why any of them would be refused."""
    return placement.preview_basket(get_current_client().id, legs)


@blueprint.post("/baskets/place")
@blueprint.arguments(BasketPlacementSchema, as_kwargs=True)
@blueprint.response(200, OrderListSchema)
def place_basket(**request: Any) -> dict[str, Any]:
    """Place the given legs, buys first. A repeated `clientOrderId` returns the original orders."""
    return {"items": placement.place_basket(get_current_client().id, **request)}
