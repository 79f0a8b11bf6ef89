from typing import Any

from sauda.routes.authentication import create_client_blueprint
from sauda.schemas.candles import CandlePageSchema, CandleQuerySchema
from sauda.services.candles import CandlePage, get_candle_page

blueprint = create_client_blueprint("candles")


@blueprint.get("/candles")
@blueprint.arguments(CandleQuerySchema, location="query")
@blueprint.response(200, CandlePageSchema)
def list_candles(query: dict[str, Any]) -> CandlePage:
    """Get a page of candles. Intraday ones start at the market's open, weekly ones on Monday."""
    return get_candle_page(**query)
