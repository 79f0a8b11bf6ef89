from marshmallow import fields

from sauda.domain.calendar import HolidayClosure
from sauda.domain.enums import Segment
from sauda.schemas.base import BaseSchema, Timestamp


class MarketSessionSchema(BaseSchema):
    segment = fields.Enum(Segment, by_value=True, required=True)
    trading_date = fields.Date(required=True)
    opens_at = Timestamp(required=True)
    square_off_at = Timestamp(required=True)
    closes_at = Timestamp(required=True)


class HolidaySchema(BaseSchema):
    segment = fields.Enum(Segment, by_value=True, required=True)
    holiday_date = fields.Date(required=True, data_key="date")
    closure = fields.Enum(HolidayClosure, by_value=True, required=True)


class CalendarSchema(BaseSchema):
    sessions = fields.List(fields.Nested(MarketSessionSchema), required=True)
    holidays = fields.List(fields.Nested(HolidaySchema), required=True)
