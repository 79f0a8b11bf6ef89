import uuid
from typing import Any

from sauda.models.client import Client
from sauda.routes.authentication import (
    create_client_blueprint,
    get_current_client,
    get_current_session,
)
from sauda.schemas.auth import DeviceListSchema, PinChangeSchema
from sauda.schemas.client import ClientPreferencesSchema, ClientSchema
from sauda.services import clients
from sauda.services.auth import pins, sessions

blueprint = create_client_blueprint("client")


@blueprint.get("/client")
@blueprint.response(200, ClientSchema)
def get_client() -> Client:
    """Get the client with its plan and preferences."""
    return get_current_client()


@blueprint.patch("/client")
@blueprint.arguments(ClientPreferencesSchema)
@blueprint.response(200, ClientSchema)
def update_preferences(preferences: dict[str, Any]) -> Client:
    """Change the preferences that are given."""
    return clients.update_preferences(get_current_client(), **preferences)


@blueprint.put("/client/pin")
@blueprint.arguments(PinChangeSchema, as_kwargs=True)
@blueprint.response(204)
def change_pin(current_pin: str, pin: str) -> None:
    """Change the PIN. Signs other devices out."""
    pins.change_pin(get_current_session(), current_pin, pin)


@blueprint.get("/client/devices")
@blueprint.response(200, DeviceListSchema)
def list_devices() -> dict[str, Any]:
    """List the signed-in devices, newest first."""
    current_session = get_current_session()
    return {
        "items": [
            {
                "id": session.id,
                "device_name": session.device_name,
                "created_at": session.created_at,
                "expires_at": session.expires_at,
                "is_current": session.id == current_session.id,
            }
            for session in sessions.list_sessions(current_session.client_id)
        ]
    }


@blueprint.delete("/client/devices/<uuid:id>")
@blueprint.response(204)
def sign_out_device(id: uuid.UUID) -> None:
    """Sign one device out."""
    sessions.end_session(get_current_client().id, id)
