"""The HTTP API: its blueprints and its OpenAPI description."""

from flask import Flask
from flask_smorest import Api

from sauda.domain.bank_signature import SIGNATURE_HEADER
from sauda.routes import (
    back_office,
    bank,
    baskets,
    broker,
    calendar,
    candles,
    client,
    funds,
    health,
    holdings,
    instruments,
    movers,
    notifications,
    option_chain,
    orders,
    pin,
    positions,
    reports,
    scans,
    sign_in,
    standing_instructions,
    transfers,
)
from sauda.routes.error_handlers import register_error_handlers
from sauda.routes.revalidation import add_etag
from sauda.schemas.base import DecimalString, ErrorSchema, IdString

BLUEPRINTS = (
    back_office.blueprint,
    bank.blueprint,
    baskets.blueprint,
    broker.blueprint,
    calendar.blueprint,
    candles.blueprint,
    client.blueprint,
    funds.blueprint,
    health.blueprint,
    holdings.blueprint,
    instruments.blueprint,
    movers.blueprint,
    notifications.blueprint,
    option_chain.blueprint,
    orders.blueprint,
    pin.blueprint,
    positions.blueprint,
    reports.blueprint,
    scans.blueprint,
    sign_in.blueprint,
    standing_instructions.blueprint,
    transfers.blueprint,
)


def register_api(app: Flask) -> None:
    app.config.update(API_TITLE="Sauda", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = Api(spec_kwargs={"security": [{"session": []}]})
    api.ERROR_SCHEMA = ErrorSchema  # type: ignore[assignment]  # Documented as replaceable.
    api.init_app(app)
    api.spec.components.security_scheme("session", {"type": "http", "scheme": "bearer"})
    api.spec.components.security_scheme(
        "backOfficeKey", {"type": "apiKey", "in": "header", "name": back_office.API_KEY_HEADER}
    )
    api.spec.components.security_scheme(
        "bankSignature", {"type": "apiKey", "in": "header", "name": SIGNATURE_HEADER}
    )
    api.register_field(DecimalString, "string", "decimal")
    api.register_field(IdString, "string", None)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    register_error_handlers(app)
    app.after_request(add_etag)
