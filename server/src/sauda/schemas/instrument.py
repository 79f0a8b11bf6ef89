from marshmallow import fields

from sauda.domain.enums import Exchange, InstrumentType, OptionType, Segment
from sauda.schemas.base import BaseSchema, DecimalString, Token


class InstrumentSummarySchema(BaseSchema):
    """What a list row needs to name and price an instrument. Other replies embed it."""

    token = Token(required=True)
    symbol = fields.String(required=True)
    name = fields.String(required=True)
    exchange = fields.Enum(Exchange, by_value=True, required=True)
    segment = fields.Enum(Segment, by_value=True, required=True)
    inst_type = fields.Enum(InstrumentType, by_value=True, required=True)
    expiry = fields.Date(required=True, allow_none=True)
    strike = DecimalString(required=True, allow_none=True)
    opt_type = fields.Enum(OptionType, by_value=True, required=True, allow_none=True)
    lot_size = fields.Integer(required=True)
    tick_size = DecimalString(required=True)
    price_multiplier = DecimalString(required=True)


class InstrumentSchema(InstrumentSummarySchema):
    underlying_token = Token(required=True, allow_none=True)
    max_order_qty = fields.Integer(required=True, allow_none=True)
    max_leverage = fields.Integer(required=True)
    margin_percent = DecimalString(required=True)
    circuit_low = DecimalString(required=True, allow_none=True)
    circuit_high = DecimalString(required=True, allow_none=True)
