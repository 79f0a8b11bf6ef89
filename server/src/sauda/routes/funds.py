from typing import Any

from sauda.domain.orders.risk_limits import RiskLimits
from sauda.routes.authentication import create_client_blueprint, get_current_client
from sauda.schemas.funds import FundsSchema, RiskLimitsSchema, RiskStatusSchema
from sauda.services.orders import queries, risk_limits
from sauda.services.orders.valuation import FundsStatement

blueprint = create_client_blueprint("funds")


@blueprint.get("/funds")
@blueprint.response(200, FundsSchema)
def get_funds() -> FundsStatement:
    """Get cash, used margin and what is available to trade and to withdraw."""
    return queries.get_funds(get_current_client().id)


@blueprint.get("/risk-limits")
@blueprint.response(200, RiskStatusSchema)
def get_risk_limits() -> dict[str, Any]:
    """Get the limits in force, any that start on a later day, and today's P&L after charges."""
    return risk_limits.get_risk_status(get_current_client().id)


@blueprint.put("/risk-limits")
@blueprint.arguments(RiskLimitsSchema, as_kwargs=True)
@blueprint.response(200, RiskStatusSchema)
def set_risk_limits(**limits: Any) -> dict[str, Any]:
    """Set the limits. A tighter one applies now, and a looser one from the next trading day."""
    return risk_limits.set_risk_limits(get_current_client().id, RiskLimits(**limits))
