from marshmallow import fields, validate

from sauda.schemas.base import BaseSchema, DecimalString, Token
from sauda.schemas.history import MAX_PAGE_SIZE
from sauda.schemas.instrument import InstrumentSummarySchema


class HoldingQuerySchema(BaseSchema):
    cursor = Token()
    limit = fields.Integer(load_default=200, validate=validate.Range(1, MAX_PAGE_SIZE))


class HoldingSchema(BaseSchema):
    token = Token(required=True)
    instrument = fields.Nested(InstrumentSummarySchema, required=True)
    qty = fields.Integer(required=True)
    t1_qty = fields.Integer(required=True)
    collateral_qty = fields.Integer(required=True)
    avg_cost = DecimalString(required=True)
    cost = DecimalString(required=True)
    bought_today_qty = fields.Integer(
        required=True, metadata={"description": "The part of qty bought in the latest session."}
    )
    bought_today_cost = DecimalString(required=True)


class HoldingListSchema(BaseSchema):
    items = fields.List(fields.Nested(HoldingSchema), required=True)
    next_cursor = Token()


class HoldingPriceSchema(BaseSchema):
    token = Token(required=True)
    ltp = DecimalString(required=True)
    close = DecimalString(required=True, allow_none=True)


class HoldingPriceListSchema(BaseSchema):
    items = fields.List(fields.Nested(HoldingPriceSchema), required=True)
