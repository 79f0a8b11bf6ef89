from decimal import Decimal
from typing import Any

from marshmallow import fields

from sauda.domain.enums import Exchange, Segment
from sauda.domain.movers import MoverKind
from sauda.domain.universe import ContractType
from sauda.schemas.base import MAX_DECIMAL_PLACES, BaseSchema, DecimalString, Timestamp, Token
from sauda.schemas.instrument import InstrumentSummarySchema


class ComputedDecimalString(DecimalString):
    """A ratio or an indicator's value, rounded to the places that the API allows."""

    def _serialize(self, value: Decimal | float | None, *args: Any, **kwargs: Any) -> Any:
        rounded = None if value is None else round(Decimal(value), MAX_DECIMAL_PLACES)
        return super()._serialize(rounded, *args, **kwargs)


class MoverQuerySchema(BaseSchema):
    exchange = fields.Enum(Exchange, by_value=True, load_default=Exchange.NSE)
    segment = fields.Enum(Segment, by_value=True, load_default=Segment.EQ)
    contract_type = fields.Enum(ContractType, by_value=True)
    kind = fields.Enum(MoverKind, by_value=True, load_default=MoverKind.GAINERS)


class PricedInstrumentSchema(BaseSchema):
    """An instrument with its price when the list was made. Dumps `{instrument, quote}`."""

    token = Token(attribute="quote.token", required=True)
    instrument = fields.Nested(InstrumentSummarySchema, required=True)
    ltp = DecimalString(attribute="quote.ltp", required=True)
    close = DecimalString(attribute="quote.close", required=True, allow_none=True)


class MoverSchema(PricedInstrumentSchema):
    change_pct = ComputedDecimalString(
        attribute="quote.change_percent", required=True, allow_none=True
    )
    traded_value = DecimalString(attribute="quote.traded_value", required=True)


class MoverListSchema(BaseSchema):
    items = fields.List(fields.Nested(MoverSchema), required=True)
    trading_date = fields.Date(required=True)
    as_of = Timestamp(required=True)
