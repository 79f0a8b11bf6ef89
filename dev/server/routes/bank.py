"""The stand-in bank, which signs a confirmation and posts it to the real route."""

from flask import Blueprint, Response, current_app, request

from sauda.domain.bank_signature import SIGNATURE_HEADER, compute_signature
from sauda.services.context import get_config

blueprint = Blueprint("bank", __name__)


@blueprint.post("/bank/confirmations")
def send_confirmation() -> Response:
    """Take the body of POST /bank/confirmations, and return that route's reply."""
    body = request.get_data()
    reply = current_app.test_client().post(
        "/bank/confirmations",
        data=body,
        content_type="application/json",
        headers={SIGNATURE_HEADER: compute_signature(get_config().bank_signing_key, body)},
    )
    return Response(reply.data, reply.status_code, content_type=reply.content_type)
