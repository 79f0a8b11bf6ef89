from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from sauda.domain.enums import Exchange, InstrumentType, OptionType, Segment
from sauda.domain.search.query import MAX_QUERY_LENGTH, MIN_QUERY_LENGTH
from sauda.schemas.base import BaseSchema, DecimalString, Token

MAX_TOKEN_COUNT = 100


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


class InstrumentDetailSchema(InstrumentSchema):
    has_options = fields.Boolean(required=True)


class InstrumentListSchema(BaseSchema):
    items = fields.List(fields.Nested(InstrumentSchema), required=True)


class InstrumentQuerySchema(BaseSchema):
    text = fields.String(
        data_key="q",
        validate=validate.Length(
            MIN_QUERY_LENGTH, MAX_QUERY_LENGTH, error="Type {min} to {max} characters."
        ),
    )
    segment = fields.Enum(Segment, by_value=True)
    tokens = fields.List(Token(), data_key="token", validate=validate.Length(max=MAX_TOKEN_COUNT))

    @validates_schema
    def validate_selector(self, query: dict[str, Any], **_: Any) -> None:
        if ("text" in query) == ("tokens" in query):
            raise ValidationError("Give either q or token.", "q")


class MasterGroupSchema(InstrumentSummarySchema):
    """Instruments that differ only in token, symbol and name."""

    class Meta:
        exclude = ("token", "symbol", "name", "strike", "opt_type")

    rows = fields.List(
        fields.List(fields.String()),
        required=True,
        metadata={"description": "Each row is [token, symbol, name]."},
    )


class InstrumentMasterSchema(BaseSchema):
    groups = fields.List(fields.Nested(MasterGroupSchema), required=True)
    symbols_with_futures = fields.List(fields.String(), required=True)
