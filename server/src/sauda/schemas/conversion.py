from marshmallow import fields

from sauda.domain.enums import Product
from sauda.schemas.base import BaseSchema, Token
from sauda.schemas.position import PositionKeySchema


class ConversionRequestSchema(PositionKeySchema):
    client_conversion_id = fields.UUID(required=True)
    to_product = fields.Enum(Product, by_value=True, required=True)
    qty = fields.Integer(strict=True, required=True)


class ConversionSchema(BaseSchema):
    token = Token(required=True)
    from_product = fields.Enum(Product, by_value=True, required=True)
    to_product = fields.Enum(Product, by_value=True, required=True)
    qty = fields.Integer(required=True)
