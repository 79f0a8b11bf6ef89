from typing import Any

from sauda.routes.authentication import create_client_blueprint, get_current_client
from sauda.schemas.holdings import HoldingListSchema, HoldingPriceListSchema, HoldingQuerySchema
from sauda.services import holdings

blueprint = create_client_blueprint("holdings")


@blueprint.get("/holdings")
@blueprint.arguments(HoldingQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, HoldingListSchema)
def list_holdings(**page: Any) -> dict[str, Any]:
    """List holdings without their prices, so that an unchanged page revalidates."""
    return holdings.list_holdings(get_current_client().id, **page)


@blueprint.get("/holdings/prices")
@blueprint.response(200, HoldingPriceListSchema)
def list_holding_prices() -> dict[str, Any]:
    """List the last price and previous close of every holding that has a price."""
    return {"items": holdings.list_holding_quotes(get_current_client().id)}
