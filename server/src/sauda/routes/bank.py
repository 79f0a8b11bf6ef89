"""The route that the broker's bank calls. It authenticates by signing the request's body."""

from typing import Any

from flask import request
from flask_smorest import Blueprint

from sauda.domain.bank_signature import SIGNATURE_HEADER, is_signature_valid
from sauda.errors import ApiError
from sauda.models.fund_transfer import FundTransfer
from sauda.schemas.transfers import FundTransferSchema, TransferOutcomeSchema
from sauda.services.context import get_config
from sauda.services.transfers.outcomes import record_transfer_outcome

blueprint = Blueprint("bank", __name__, url_prefix="/bank")


@blueprint.before_request
def authenticate_request() -> None:
    signature = request.headers.get(SIGNATURE_HEADER, "")
    if not is_signature_valid(get_config().bank_signing_key, request.get_data(), signature):
        message = f"The {SIGNATURE_HEADER} header is not the HMAC-SHA256 of the body."
        raise ApiError(401, "INVALID_SIGNATURE", message)


@blueprint.post("/confirmations")
@blueprint.doc(security=[{"bankSignature": []}])
@blueprint.arguments(TransferOutcomeSchema, as_kwargs=True)
@blueprint.response(200, FundTransferSchema)
def confirm_transfer(**outcome: Any) -> FundTransfer:
    """Record the outcome of a pay-in or a payout. Repeating it changes nothing."""
    return record_transfer_outcome(**outcome)
