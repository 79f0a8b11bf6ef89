"""The routes that a token opens before its PIN is verified."""

from sauda.routes.authentication import create_client_blueprint, get_current_session
from sauda.schemas.auth import PinResetSchema, PinSchema
from sauda.services.auth import pins
from sauda.services.auth.sessions import end_session

blueprint = create_client_blueprint("pin", requires_pin=False)


@blueprint.post("/auth/pin")
@blueprint.arguments(PinSchema, as_kwargs=True)
@blueprint.response(204)
def set_first_pin(pin: str) -> None:
    """Set the first PIN."""
    pins.set_first_pin(get_current_session(), pin)


@blueprint.post("/auth/pin/verify")
@blueprint.arguments(PinSchema, as_kwargs=True)
@blueprint.response(204)
def verify_pin(pin: str) -> None:
    """Verify the PIN. The fifth wrong one ends the session and locks entry for 15 minutes."""
    pins.verify_pin(get_current_session(), pin)


@blueprint.post("/auth/pin/reset")
@blueprint.arguments(PinResetSchema, as_kwargs=True)
@blueprint.response(204)
def reset_pin(pan: str, pin: str) -> None:
    """Replace a forgotten PIN, within 10 minutes of a code. Signs other devices out."""
    pins.reset_pin(get_current_session(), pan, pin)


@blueprint.post("/auth/sign-out")
@blueprint.response(204)
def sign_out() -> None:
    """End this session."""
    session = get_current_session()
    end_session(session.client_id, session.id)
