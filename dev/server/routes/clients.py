from decimal import Decimal
from typing import Any

from flask_smorest import Blueprint
from marshmallow import fields, validate

from dev.server.clients import OpeningHolding, create_client
from dev.server.jobs import poll_mail
from dev.server.stand_ins import get_stand_ins
from sauda.domain.enums import ClientStatus, Segment
from sauda.models.base import db
from sauda.models.client import Client
from sauda.schemas.base import BaseSchema, DecimalString, Token
from sauda.services.auth.sessions import create_session, encode_token
from sauda.services.instruments import get_instrument

blueprint = Blueprint("clients", __name__)


class OpeningHoldingSchema(BaseSchema):
    token = Token(required=True)
    qty = fields.Integer(required=True, validate=validate.Range(min=1))
    avg_cost = DecimalString(required=True)
    t1_qty = fields.Integer(load_default=0)
    collateral_qty = fields.Integer(load_default=0)


class NewClientSchema(BaseSchema):
    plan_id = fields.String(
        data_key="plan", load_default="zero", validate=validate.OneOf(["zero", "flat"])
    )
    cash = DecimalString(load_default=Decimal(0))
    collateral = DecimalString()
    holdings = fields.List(fields.Nested(OpeningHoldingSchema), load_default=list)
    segments = fields.List(fields.Enum(Segment, by_value=True))
    status = fields.Enum(ClientStatus, by_value=True)


class ClientIdSchema(BaseSchema):
    client_id = fields.String(required=True)


@blueprint.post("/clients")
@blueprint.arguments(NewClientSchema)
def add_client(arguments: dict[str, Any]) -> tuple[dict[str, str], int]:
    arguments["holdings"] = [OpeningHolding(**holding) for holding in arguments["holdings"]]
    for holding in arguments["holdings"]:
        get_instrument(holding.token)
    return {"clientId": create_client(**arguments).id}, 201


@blueprint.post("/sessions")
@blueprint.arguments(ClientIdSchema, as_kwargs=True)
def add_session(client_id: str) -> tuple[dict[str, str], int]:
    client = db.get_or_404(Client, client_id, description=f"No client has clientId={client_id}.")
    session = create_session(client, "Test device", is_pin_verified=True)
    return {"token": encode_token(session), "expiresAt": session.expires_at.isoformat()}, 201


@blueprint.get("/messages")
@blueprint.arguments(ClientIdSchema, location="query", as_kwargs=True)
def list_messages(client_id: str) -> dict[str, Any]:
    poll_mail()
    client = db.session.get(Client, client_id)
    recipients = (client.phone_number, client.email) if client else ()
    return {
        "items": [
            {"channel": message.channel, "body": message.body}
            for message in get_stand_ins().message_log.messages
            if message.recipient in recipients
        ]
    }
