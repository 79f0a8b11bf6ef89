from typing import Any

from marshmallow import fields, post_load, validate

from sauda.domain.orders.terms import OrderTerms
from sauda.models.basket import MAX_LEG_COUNT
from sauda.schemas.base import BaseSchema, DecimalString, IdString
from sauda.schemas.instrument import InstrumentSummarySchema
from sauda.schemas.order import ExitRequestSchema, OrderTermsSchema

MAX_NAME_LENGTH = 40


class BasketLegRequestSchema(OrderTermsSchema):
    class Meta:
        exclude = ("valid_until",)

    @post_load
    def build_leg(self, data: dict[str, Any], **_: Any) -> tuple[int, OrderTerms]:
        return data.pop("token"), OrderTerms(**data)


class BasketLegSchema(BasketLegRequestSchema):
    id = IdString(required=True)
    instrument = fields.Nested(InstrumentSummarySchema, required=True)


class BasketNameSchema(BaseSchema):
    name = fields.String(
        required=True,
        validate=[
            validate.Regexp(r"\s*\S", error="Give the basket a name."),
            validate.Length(max=MAX_NAME_LENGTH, error="Use at most {max} characters."),
        ],
    )


class BasketSchema(BasketNameSchema):
    id = IdString(required=True)
    legs = fields.List(fields.Nested(BasketLegSchema), required=True)


class BasketListSchema(BaseSchema):
    items = fields.List(fields.Nested(BasketSchema), required=True)


class BasketPreviewRequestSchema(BaseSchema):
    legs = fields.List(
        fields.Nested(BasketLegRequestSchema),
        required=True,
        validate=validate.Length(1, MAX_LEG_COUNT, error="A basket has {min} to {max} orders."),
    )


class BasketPlacementSchema(BasketPreviewRequestSchema, ExitRequestSchema):
    pass


class BasketLegPreviewSchema(BaseSchema):
    required_margin = DecimalString(required=True)
    total_charges = DecimalString(required=True)
    reject_code = fields.String(required=True, allow_none=True)
    reject_reason = fields.String(required=True, allow_none=True)


class BasketPreviewSchema(BaseSchema):
    required_margin = DecimalString(required=True)
    available = DecimalString(required=True)
    total_charges = DecimalString(required=True)
    legs = fields.List(
        fields.Nested(BasketLegPreviewSchema),
        required=True,
        metadata={"description": "In the order of the request's legs."},
    )
