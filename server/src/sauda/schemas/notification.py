from marshmallow import fields

from sauda.models.notification import NotificationKind
from sauda.schemas.base import BaseSchema, IdString, Timestamp, Token


class NotificationSchema(BaseSchema):
    id = IdString(required=True)
    kind = fields.Enum(NotificationKind, by_value=True, required=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    token = Token(required=True)
    order_id = IdString(required=True, allow_none=True)
    is_read = fields.Boolean(required=True)
    created_at = Timestamp(required=True)


class NotificationQuerySchema(BaseSchema):
    cursor = IdString()


class NotificationListSchema(BaseSchema):
    items = fields.List(fields.Nested(NotificationSchema), required=True)
    next_cursor = IdString()


class UnreadCountSchema(BaseSchema):
    unread_count = fields.Integer(required=True)


class ReadMarkSchema(BaseSchema):
    last_id = IdString(required=True)
