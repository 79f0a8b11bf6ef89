from typing import Any

from marshmallow import fields

from sauda.domain.enums import CandleInterval
from sauda.schemas.base import BaseSchema, DecimalString, Timestamp, Token


def build_description(description: str) -> dict[str, Any]:
    return {"metadata": {"description": description}}


def create_column(description: str) -> fields.List[int]:
    return fields.List(fields.Integer(), required=True, **build_description(description))


class CandleQuerySchema(BaseSchema):
    token = Token(required=True)
    interval = fields.Enum(CandleInterval, by_value=True, required=True)
    is_data_saver = fields.Boolean(
        data_key="dataSaver", load_default=False, **build_description("Fewer and longer candles.")
    )
    before = Timestamp(
        **build_description("The start of the oldest candle held: pages back from it.")
    )
    since = Timestamp(
        **build_description("The start of a candle held: omits the candles before it.")
    )


class CandleColumnsSchema(BaseSchema):
    """One entry a candle in each column, oldest first. Prices count in `priceUnit`."""

    price_unit = DecimalString(required=True)
    t = create_column("Minutes since the previous candle's start; for the first, since 1970.")
    o = create_column("Open minus the previous close; for the first candle, the open.")
    h = create_column("High minus the greater of open and close.")
    l = create_column("The lesser of open and close, minus low.")  # noqa: E741
    c = create_column("Close minus open.")
    v = create_column("Volume.")
    oi = fields.List(fields.Integer(allow_none=True), required=True, allow_none=True)


class CandlePageSchema(BaseSchema):
    candles = fields.Nested(CandleColumnsSchema, required=True)
    span_minutes = fields.Integer(required=True, **build_description("The length of one candle."))
    aligned_to = Timestamp(
        required=True,
        **build_description("New candles start a whole number of spans after this time."),
    )
    has_older = fields.Boolean(required=True)
