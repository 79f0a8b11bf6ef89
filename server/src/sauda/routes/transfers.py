from typing import Any

from sauda.domain.upi import UpiOutcome
from sauda.models.fund_transfer import FundTransfer
from sauda.routes.authentication import create_client_blueprint, get_current_client
from sauda.routes.path_parameters import ID_PARAMETER
from sauda.schemas.transfers import (
    FundTransferListSchema,
    FundTransferSchema,
    PayInRequestSchema,
    PayInResultSchema,
    PayInSchema,
    TransferQuerySchema,
    TransferRequestSchema,
)
from sauda.services.overlay import Overlay
from sauda.services.rate_limits import limiter
from sauda.services.transfers import pay_ins, records, withdrawals

blueprint = create_client_blueprint("transfers")


@blueprint.get("/funds/transfers")
@blueprint.arguments(TransferQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, FundTransferListSchema)
def list_transfers(**page: Any) -> dict[str, Any]:
    """List pay-ins and withdrawals, newest first."""
    return records.list_transfers(get_current_client().id, **page)


@blueprint.get(f"/funds/transfers/{ID_PARAMETER}")
@blueprint.response(200, FundTransferSchema)
def get_transfer(id: int) -> FundTransfer:
    """Get one pay-in or withdrawal."""
    return records.get_transfer(get_current_client().id, id)


@blueprint.post("/funds/pay-ins")
@limiter.limit(
    "20 per minute",
    key_func=lambda: get_current_client().id,
    error_message="You have started many payments. Try again in a minute.",
)
@blueprint.arguments(PayInRequestSchema, as_kwargs=True)
@blueprint.response(201, PayInSchema)
def start_pay_in(**arguments: Any) -> Overlay:
    """Start a UPI payment, and get the URL that opens the payment app."""
    return pay_ins.start_pay_in(get_current_client().id, **arguments)


@blueprint.post(f"/funds/pay-ins/{ID_PARAMETER}/result")
@blueprint.arguments(PayInResultSchema, as_kwargs=True)
@blueprint.response(200, FundTransferSchema)
def record_upi_outcome(outcome: UpiOutcome, id: int) -> FundTransfer:
    """Report what the payment app returned. This never credits the account."""
    return pay_ins.record_upi_outcome(get_current_client().id, id, outcome)


@blueprint.post("/funds/withdraw")
@blueprint.arguments(TransferRequestSchema, as_kwargs=True)
@blueprint.response(201, FundTransferSchema)
def request_withdrawal(**arguments: Any) -> FundTransfer:
    """Request a payout and reserve its amount. A repeated ID returns the original request."""
    return withdrawals.request_withdrawal(get_current_client().id, **arguments)
