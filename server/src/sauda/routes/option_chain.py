from typing import Any

from sauda.routes.authentication import create_client_blueprint
from sauda.schemas.option_chain import OptionChainQuerySchema, OptionChainSchema
from sauda.services import option_chain

blueprint = create_client_blueprint("option_chain")


@blueprint.get("/option-chain")
@blueprint.arguments(OptionChainQuerySchema, location="query")
@blueprint.response(200, OptionChainSchema)
def get_option_chain(query: dict[str, Any]) -> option_chain.OptionChain:
    """Get one expiry's options, given a share, an index or any contract on it."""
    return option_chain.get_option_chain(**query)
