from marshmallow import fields

from sauda.schemas.base import BaseSchema, DecimalString, Timestamp, Token
from sauda.schemas.instrument import InstrumentSummarySchema


class OptionChainQuerySchema(BaseSchema):
    token = Token(required=True)
    expiry = fields.Date()


class ChainOptionSchema(BaseSchema):
    token = Token(required=True)
    ltp = DecimalString(required=True, allow_none=True)
    oi = fields.Integer(required=True)


class ChainRowSchema(BaseSchema):
    strike = DecimalString(required=True)
    call = fields.Nested(ChainOptionSchema, required=True, allow_none=True)
    put = fields.Nested(ChainOptionSchema, required=True, allow_none=True)


class ExpiryChainSchema(BaseSchema):
    """`sampleOption` gives the fields that the options share, such as the lot and tick sizes."""

    expiry = fields.Date(required=True)
    expires_at = Timestamp(required=True)
    underlying = fields.Nested(InstrumentSummarySchema, required=True)
    sample_option = fields.Nested(InstrumentSummarySchema, required=True)
    spot_price = DecimalString(required=True, allow_none=True)
    forward_price = DecimalString(required=True, allow_none=True)
    put_call_ratio = DecimalString(required=True, allow_none=True)
    rows = fields.List(fields.Nested(ChainRowSchema), required=True)


class OptionChainSchema(BaseSchema):
    expiries = fields.List(fields.Date(), required=True)
    chain = fields.Nested(ExpiryChainSchema, required=True, allow_none=True)
