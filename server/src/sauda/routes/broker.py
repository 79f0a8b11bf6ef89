from dataclasses import asdict
from typing import Any

from flask_smorest import Blueprint

from sauda.schemas.client import BrokerSchema
from sauda.services.context import get_config, get_dependencies

blueprint = Blueprint("broker", __name__)


@blueprint.get("/broker")
@blueprint.doc(security=[])
@blueprint.response(200, BrokerSchema)
def get_broker() -> dict[str, Any]:
    """Get the broker's registration, contacts and F&O risk disclosure."""
    is_simulated = get_dependencies().market_feed.is_simulated
    return {**asdict(get_config().broker), "are_prices_simulated": is_simulated}
