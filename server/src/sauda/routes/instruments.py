from typing import Any

from sauda.domain.enums import Segment
from sauda.routes.authentication import create_client_blueprint
from sauda.routes.path_parameters import TOKEN_PARAMETER
from sauda.schemas.instrument import (
    InstrumentDetailSchema,
    InstrumentListSchema,
    InstrumentMasterSchema,
    InstrumentQuerySchema,
    InstrumentSchema,
)
from sauda.services import instruments
from sauda.services.search import search_instruments

blueprint = create_client_blueprint("instruments")


@blueprint.get("/instruments")
@blueprint.arguments(InstrumentQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, InstrumentListSchema)
def list_instruments(
    text: str = "", segment: Segment | None = None, tokens: list[int] | None = None
) -> dict[str, Any]:
    """Search with `q`, or look instruments up by repeating `token`."""
    if tokens is None:
        return {"items": search_instruments(text, segment)}
    instruments_by_token = instruments.get_instruments(tokens)
    return {"items": [instruments_by_token[t] for t in tokens if t in instruments_by_token]}


@blueprint.get("/instruments/indices")
@blueprint.response(200, InstrumentListSchema)
def list_indices() -> dict[str, Any]:
    """List the indices that head the watchlist."""
    return {"items": instruments.list_headline_indices()}


@blueprint.get("/instruments/master")
@blueprint.response(200, InstrumentMasterSchema)
def get_master() -> dict[str, Any]:
    """Get the compact master that the app searches offline."""
    return {
        "groups": instruments.list_compact_master(),
        "symbols_with_futures": instruments.list_symbols_with_futures(),
    }


@blueprint.get(f"/instruments/{TOKEN_PARAMETER}")
@blueprint.response(200, InstrumentDetailSchema)
def get_instrument(token: int) -> dict[str, Any]:
    """Get one instrument, even an expired one."""
    instrument = instruments.get_instrument(token)
    attributes = {name: getattr(instrument, name) for name in InstrumentSchema().fields}
    return attributes | {"has_options": instruments.has_options(instrument)}
