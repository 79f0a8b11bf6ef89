from typing import Any

from flask_smorest import Blueprint

from sauda.schemas.auth import CodeRequestSchema, CodeVerificationSchema, SignInSchema
from sauda.services.auth import codes
from sauda.services.auth.sessions import encode_token

blueprint = Blueprint("sign_in", __name__)


@blueprint.post("/auth/code")
@blueprint.doc(security=[])
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(202)
def request_code(client_id: str) -> dict[str, str]:
    """Send a one-time code by SMS and e-mail."""
    codes.request_code(client_id.upper())
    return {}


@blueprint.post("/auth/verify")
@blueprint.doc(security=[])
@blueprint.arguments(CodeVerificationSchema, as_kwargs=True)
@blueprint.response(200, SignInSchema)
def verify_code(client_id: str, code: str, device_name: str = "Unknown device") -> dict[str, Any]:
    """Exchange a code for a token, which opens only the PIN routes until the PIN is given."""
    session = codes.verify_code(client_id.upper(), code, device_name)
    return {
        "token": encode_token(session),
        "expires_at": session.expires_at,
        "has_pin": session.client.pin_hash is not None,
        "client_id": session.client_id,
    }
