"""The query of a list that is paged by trading date, newest first."""

from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from sauda.schemas.base import BaseSchema, IdString

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 500


def format_cursor(trading_date: date, row_id: int) -> str:
    return f"{trading_date}.{row_id}"


class Cursor(fields.Field[tuple[date, int]]):
    """The trading date and ID of the previous page's last row."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> tuple[date, int]:
        date_text, _, id_text = str(value).partition(".")
        return fields.Date().deserialize(date_text), IdString().deserialize(id_text)


class HistoryQuerySchema(BaseSchema):
    from_date = fields.Date(data_key="from")
    to_date = fields.Date(data_key="to")
    cursor = Cursor(metadata={"type": "string"})
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )

    @validates_schema
    def check_date_order(self, data: dict[str, Any], **_: Any) -> None:
        if data.get("from_date", date.min) > data.get("to_date", date.max):
            raise ValidationError("The end date is before the start date.", "to")
