from typing import Any

from flask import Response, jsonify

from sauda.domain.movers import MoverKind
from sauda.domain.universe import Universe
from sauda.routes.authentication import create_client_blueprint
from sauda.schemas.movers import MoverListSchema, MoverQuerySchema
from sauda.services.movers import get_serialized_movers

blueprint = create_client_blueprint("movers")


@blueprint.get("/movers")
@blueprint.arguments(MoverQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, MoverListSchema)
def list_movers(kind: MoverKind, **universe: Any) -> Response:
    """List the top 20 gainers, losers or instruments by traded value, at most 10 s old."""
    return jsonify(get_serialized_movers(Universe(**universe), kind))
