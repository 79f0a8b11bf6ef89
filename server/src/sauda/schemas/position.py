from marshmallow import fields, validate

from sauda.domain.enums import Product
from sauda.domain.orders.terms import POSITION_PRODUCTS
from sauda.schemas.base import BaseSchema, DecimalString, Token
from sauda.schemas.instrument import InstrumentSummarySchema
from sauda.schemas.order import ExitRequestSchema


class PositionKeySchema(BaseSchema):
    token = Token(required=True)
    product = fields.Enum(
        Product, by_value=True, required=True, validate=validate.OneOf(POSITION_PRODUCTS)
    )


class SquareOffRequestSchema(PositionKeySchema, ExitRequestSchema):
    qty = fields.Integer(
        strict=True, allow_none=True, metadata={"description": "Omit to close all of it."}
    )


class ProtectionRequestSchema(PositionKeySchema):
    stop_loss = DecimalString(allow_none=True)
    target = DecimalString(allow_none=True)
    trail_step = DecimalString(allow_none=True)


class ProtectionSchema(BaseSchema):
    stop_price = DecimalString(required=True, allow_none=True, data_key="stopLoss")
    target_price = DecimalString(required=True, allow_none=True, data_key="target")
    trail_step = DecimalString(required=True, allow_none=True)


class PositionSchema(BaseSchema):
    token = Token(required=True)
    instrument = fields.Nested(InstrumentSummarySchema, required=True)
    product = fields.Enum(Product, by_value=True, required=True)
    net_qty = fields.Integer(required=True)
    average_price = DecimalString(required=True)
    cost = DecimalString(required=True)
    mark_cost = DecimalString(required=True)
    buy_qty = fields.Integer(required=True)
    buy_avg = DecimalString(required=True)
    sell_qty = fields.Integer(required=True)
    sell_avg = DecimalString(required=True)
    realised = DecimalString(required=True)
    day_realised = DecimalString(required=True)
    charges = DecimalString(required=True)
    carry_forward = fields.Boolean(required=True)
    is_square_off_overdue = fields.Boolean(required=True)
    is_delivery_near = fields.Boolean(required=True)
    warning = fields.String(required=True, allow_none=True)
    protection = fields.Nested(ProtectionSchema, required=True, allow_none=True)
    ltp = DecimalString(required=True, allow_none=True)
    mtm = DecimalString(required=True)
    day_pnl = DecimalString(required=True)
    margin = DecimalString(required=True)


class PositionListSchema(BaseSchema):
    items = fields.List(fields.Nested(PositionSchema), required=True)
