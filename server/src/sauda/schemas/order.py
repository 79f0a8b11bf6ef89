from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from sauda.domain.enums import OrderStatus, OrderType, Product, Side
from sauda.domain.orders.terms import AMO_PRODUCTS, BRACKET_PRODUCTS, OrderRole
from sauda.schemas.base import BaseSchema, DecimalString, IdString, Timestamp, Token
from sauda.schemas.history import HistoryQuerySchema
from sauda.schemas.instrument import InstrumentSummarySchema

PRODUCTS_BY_FIELD = {
    "target": ("target", (Product.BO,)),
    "stop_loss": ("stopLoss", BRACKET_PRODUCTS),
    "amo_product": ("amoProduct", (Product.AMO,)),
}


class OrderTermsSchema(BaseSchema):
    token = Token(required=True)
    side = fields.Enum(Side, by_value=True, required=True)
    product = fields.Enum(Product, by_value=True, required=True)
    order_type = fields.Enum(OrderType, by_value=True, required=True)
    qty = fields.Integer(required=True, strict=True)
    price = DecimalString(allow_none=True)
    trigger = DecimalString(allow_none=True)
    target = DecimalString(allow_none=True)
    stop_loss = DecimalString(
        allow_none=True, metadata={"description": "A distance for BO; a trigger price for CO."}
    )
    amo_product = fields.Enum(
        Product, by_value=True, allow_none=True, validate=validate.OneOf(AMO_PRODUCTS)
    )
    valid_until = Timestamp(allow_none=True)

    @validates_schema
    def check_product_fields(self, data: dict[str, Any], **_: Any) -> None:
        """Refuse a field that the product would ignore: the client may be relying on its stop."""
        for attribute, (field_name, products) in PRODUCTS_BY_FIELD.items():
            if data.get(attribute) is not None and data["product"] not in products:
                raise ValidationError(f"Only for {' and '.join(products)} orders.", field_name)


class OrderRequestSchema(OrderTermsSchema):
    client_order_id = fields.UUID(required=True)


class OrderPreviewRequestSchema(OrderTermsSchema):
    client_order_id = fields.UUID(allow_none=True)
    modify_order_id = IdString(allow_none=True)


class OrderModificationSchema(BaseSchema):
    version = fields.Integer(required=True, strict=True)
    qty = fields.Integer(strict=True, allow_none=True)
    price = DecimalString(allow_none=True)
    trigger = DecimalString(allow_none=True)


class ExitRequestSchema(BaseSchema):
    client_order_id = fields.UUID(required=True)
    valid_until = Timestamp(allow_none=True)


class OrderQuerySchema(HistoryQuerySchema):
    client_order_id = fields.UUID()
    group = fields.String(validate=validate.OneOf(["open", "executed", "closed"]))


class OrderSchema(BaseSchema):
    id = IdString(required=True)
    client_order_id = fields.UUID(required=True)
    request_key = fields.UUID(required=True, allow_none=True)
    version = fields.Integer(required=True)
    token = Token(required=True)
    instrument = fields.Nested(InstrumentSummarySchema, required=True)
    parent_id = IdString(required=True, allow_none=True)
    role = fields.Enum(OrderRole, by_value=True, required=True)
    side = fields.Enum(Side, by_value=True, required=True)
    product = fields.Enum(Product, by_value=True, required=True)
    amo_product = fields.Enum(Product, by_value=True, required=True, allow_none=True)
    position_product = fields.Enum(Product, by_value=True, required=True)
    order_type = fields.Enum(OrderType, by_value=True, required=True)
    qty = fields.Integer(required=True)
    price = DecimalString(required=True, allow_none=True)
    trigger = DecimalString(required=True, allow_none=True)
    target = DecimalString(required=True, allow_none=True)
    stop_loss = DecimalString(required=True, allow_none=True)
    limit_price = DecimalString(required=True, allow_none=True)
    status = fields.Enum(OrderStatus, by_value=True, required=True)
    pending_action = fields.String(
        required=True, allow_none=True, validate=validate.OneOf(["modify", "cancel"])
    )
    filled_qty = fields.Integer(required=True)
    avg_price = DecimalString(required=True, allow_none=True)
    charges = DecimalString(required=True)
    reject_reason = fields.String(required=True, allow_none=True)
    message = fields.String(required=True, allow_none=True)
    trading_date = fields.Date(required=True)
    created_at = Timestamp(required=True)
    updated_at = Timestamp(required=True)


class OrderListSchema(BaseSchema):
    items = fields.List(fields.Nested(OrderSchema), required=True)
    next_cursor = fields.String()


class TradeSchema(BaseSchema):
    id = IdString(required=True)
    order_id = IdString(required=True)
    token = Token(required=True)
    instrument = fields.Nested(InstrumentSummarySchema, required=True)
    side = fields.Enum(Side, by_value=True, required=True)
    product = fields.Enum(Product, by_value=True, required=True)
    qty = fields.Integer(required=True)
    price = DecimalString(required=True)
    charges = DecimalString(required=True)
    ts = Timestamp(required=True)


class TradeListSchema(BaseSchema):
    items = fields.List(fields.Nested(TradeSchema), required=True)
    next_cursor = fields.String()


class OrderEventSchema(BaseSchema):
    status = fields.Enum(OrderStatus, by_value=True, required=True)
    note = fields.String(required=True)
    ts = Timestamp(required=True)


class OrderDetailSchema(OrderSchema):
    history = fields.List(fields.Nested(OrderEventSchema), required=True)
    legs = fields.List(fields.Nested(OrderSchema), required=True)
    trades = fields.List(fields.Nested(TradeSchema), required=True)


class StatutoryChargesSchema(BaseSchema):
    stt = DecimalString(required=True)
    exchange_charge = DecimalString(required=True)
    sebi_fee = DecimalString(required=True)
    stamp_duty = DecimalString(required=True)
    gst = DecimalString(required=True)
    statutory_total = DecimalString(required=True)


class OrderPreviewSchema(BaseSchema):
    required_margin = DecimalString(required=True)
    available = DecimalString(required=True)
    order_value = DecimalString(required=True)
    exit_qty = fields.Integer(required=True)
    slice_count = fields.Integer(required=True)
    brokerage = DecimalString(required=True, attribute="charges.brokerage")
    depository_charge = DecimalString(required=True, attribute="charges.depository_charge")
    charges = fields.Nested(StatutoryChargesSchema, required=True)
    total_charges = DecimalString(required=True, attribute="charges.total")
    break_even_price = DecimalString(required=True, allow_none=True)
    protection_limit = DecimalString(required=True, allow_none=True)
    reject_code = fields.String(required=True, allow_none=True)
    reject_reason = fields.String(required=True, allow_none=True)
