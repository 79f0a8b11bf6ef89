from typing import Any

from sauda.models.conversion import Conversion
from sauda.routes.authentication import create_client_blueprint, get_current_client
from sauda.schemas.conversion import ConversionRequestSchema, ConversionSchema
from sauda.schemas.order import ExitRequestSchema, OrderListSchema
from sauda.schemas.position import (
    PositionListSchema,
    PositionSchema,
    ProtectionRequestSchema,
    SquareOffRequestSchema,
)
from sauda.services import conversions
from sauda.services.orders import protection, queries, square_off
from sauda.services.overlay import Overlay

blueprint = create_client_blueprint("positions")


@blueprint.get("/positions")
@blueprint.response(200, PositionListSchema)
def list_positions() -> dict[str, Any]:
    """List open positions and those closed today."""
    return {"items": queries.list_positions(get_current_client().id)}


@blueprint.post("/positions/square-off")
@blueprint.arguments(SquareOffRequestSchema, as_kwargs=True)
@blueprint.response(200, OrderListSchema)
def square_off_position(**arguments: Any) -> dict[str, Any]:
    """Close all or part of a position at market, and list the exit orders."""
    return {"items": square_off.square_off_position(get_current_client().id, **arguments)}


@blueprint.post("/positions/exit-all")
@blueprint.arguments(ExitRequestSchema, as_kwargs=True)
@blueprint.response(200, OrderListSchema)
def exit_all_positions(**arguments: Any) -> dict[str, Any]:
    """Close every position at market, short options first, and list the exit orders."""
    return {"items": square_off.exit_all_positions(get_current_client().id, **arguments)}


@blueprint.put("/positions/protection")
@blueprint.arguments(ProtectionRequestSchema, as_kwargs=True)
@blueprint.response(200, PositionSchema)
def protect_position(**arguments: Any) -> Overlay:
    """Set a position's stop-loss, target and trailing step. Leaving all out removes them."""
    valuation = protection.protect_position(get_current_client().id, **arguments)
    return queries.describe_positions([valuation])[0]


@blueprint.post("/positions/convert")
@blueprint.arguments(ConversionRequestSchema, as_kwargs=True)
@blueprint.response(200, ConversionSchema)
def convert_position(**arguments: Any) -> Conversion:
    """Move all or part of a position between MIS and CNC or NRML."""
    return conversions.convert_position(get_current_client().id, **arguments)
