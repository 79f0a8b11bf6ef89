"""Routes that script the simulated exchange."""

from decimal import Decimal
from typing import Any

from flask_smorest import Blueprint
from marshmallow import fields, validate

from dev.server.gateway import drain_gateway, lock_gateway
from dev.server.scripted_instruments import create_scripted_instrument
from dev.server.stand_ins import get_stand_ins
from sauda.domain.enums import Exchange, InstrumentType, OptionType, Segment
from sauda.models.instrument import Instrument
from sauda.schemas.base import BaseSchema, DecimalString, Token
from sauda.schemas.instrument import InstrumentSchema
from sauda.services.instruments import get_instrument
from sauda.services.quotes.ingestion import flush_market_data

blueprint = Blueprint("market", __name__)

POSITIVE = validate.Range(min=0, min_inclusive=False)
QUANTITY_RANGE = validate.Range(min=1, max=2**31 - 1)


class NewInstrumentSchema(BaseSchema):
    ltp = DecimalString(required=True, validate=POSITIVE)
    close = DecimalString(allow_none=True, validate=POSITIVE)
    oi = fields.Integer(validate=QUANTITY_RANGE)
    symbol = fields.String()
    name = fields.String()
    exchange = fields.Enum(Exchange, by_value=True)
    segment = fields.Enum(Segment, by_value=True)
    inst_type = fields.Enum(InstrumentType, by_value=True)
    expiry = fields.Date(allow_none=True)
    strike = DecimalString(allow_none=True, validate=POSITIVE)
    opt_type = fields.Enum(OptionType, by_value=True, allow_none=True)
    underlying_token = Token(allow_none=True)
    lot_size = fields.Integer(validate=QUANTITY_RANGE)
    tick_size = DecimalString(validate=POSITIVE)
    price_multiplier = DecimalString(validate=POSITIVE)
    max_order_qty = fields.Integer(allow_none=True, validate=QUANTITY_RANGE)
    max_leverage = fields.Integer(validate=validate.Range(min=1, max=60))
    margin_percent = DecimalString(validate=POSITIVE)
    circuit_low = DecimalString(allow_none=True)
    circuit_high = DecimalString(allow_none=True)


class MarketTradeSchema(BaseSchema):
    token = Token(required=True)
    price = DecimalString(required=True, validate=POSITIVE)
    qty = fields.Integer(load_default=None, validate=QUANTITY_RANGE)


class FeedSchema(BaseSchema):
    down_segments = fields.List(fields.Enum(Segment, by_value=True), required=True)


@blueprint.post("/instruments")
@blueprint.arguments(NewInstrumentSchema)
@blueprint.response(201, InstrumentSchema)
def add_instrument(arguments: dict[str, Any]) -> Instrument:
    with lock_gateway():
        return create_scripted_instrument(arguments)


@blueprint.post("/trades")
@blueprint.arguments(MarketTradeSchema, as_kwargs=True)
@blueprint.response(204)
def add_trade(token: int, price: Decimal, qty: int | None) -> None:
    get_instrument(token)
    with lock_gateway():
        # Orders placed before this trade must reach the exchange before it.
        drain_gateway()
        get_stand_ins().exchange.publish_trade(token, price, qty)
        drain_gateway()
        flush_market_data()


@blueprint.post("/feed")
@blueprint.arguments(FeedSchema, as_kwargs=True)
@blueprint.response(204)
def set_feed_outage(down_segments: list[Segment]) -> None:
    get_stand_ins().exchange.live_segments = set(Segment) - set(down_segments)
    drain_gateway()
