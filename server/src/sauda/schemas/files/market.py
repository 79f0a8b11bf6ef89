"""The rows of the back office's own files about instruments and the market."""

from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, validate, validates_schema

from sauda.domain.calendar import HolidayClosure
from sauda.domain.charges import ChargeCategory
from sauda.domain.enums import CandleInterval, Exchange, InstrumentType, OptionType, Segment
from sauda.models.corporate_action import CorporateActionKind
from sauda.models.statutory_rate import ALL_SYMBOLS
from sauda.schemas.files.cells import (
    POSITIVE,
    ChoiceCell,
    CodeCell,
    CountCell,
    DateCell,
    DateTimeCell,
    NumberCell,
    PercentCell,
    RowSchema,
    TextCell,
    TimeCell,
    VolumeCell,
)

TYPES_BY_SEGMENT = {
    Segment.EQ: (InstrumentType.EQ, InstrumentType.INDEX),
    Segment.FO: (InstrumentType.FUT, InstrumentType.OPT),
    Segment.CDS: (InstrumentType.CUR, InstrumentType.OPT),
    Segment.COM: (InstrumentType.COM, InstrumentType.OPT),
}


class InstrumentIdentityRowSchema(RowSchema):
    exchange = ChoiceCell(Exchange, required=True)
    segment = ChoiceCell(Segment, required=True)
    inst_type = ChoiceCell(InstrumentType, data_key="type", required=True)
    symbol = CodeCell(required=True)
    expiry = DateCell(load_default=None)
    strike = NumberCell(load_default=None, validate=POSITIVE)
    opt_type = ChoiceCell(OptionType, data_key="option_type", load_default=None)

    @validates_schema
    def check_identity(self, row: dict[str, Any], **_: Any) -> None:
        if (row["exchange"] is Exchange.MCX) != (row["segment"] is Segment.COM):
            raise ValidationError("MCX has the segment COM, and no other exchange has.", "segment")
        allowed_types = TYPES_BY_SEGMENT[row["segment"]]
        if row["inst_type"] not in allowed_types:
            raise ValidationError(f"Must be {' or '.join(allowed_types)} in this segment.", "type")
        if (row["expiry"] is None) != (row["segment"] is Segment.EQ):
            raise ValidationError("Must be filled for a contract, and only then.", "expiry")
        for name, column in (("strike", "strike"), ("opt_type", "option_type")):
            if (row[name] is not None) != (row["inst_type"] is InstrumentType.OPT):
                raise ValidationError("Must be filled for an option, and only then.", column)


class InstrumentRowSchema(InstrumentIdentityRowSchema):
    key_fields = ("exchange", "segment", "inst_type", "symbol", "expiry", "strike", "opt_type")

    name = TextCell(load_default=None)
    series = CodeCell(load_default=None)
    lot_size = CountCell(required=True, validate=POSITIVE)
    tick_size = NumberCell(required=True, validate=POSITIVE)
    price_multiplier = NumberCell(required=True, validate=POSITIVE)
    max_order_qty = CountCell(load_default=None, validate=POSITIVE)
    band_percent = PercentCell(load_default=None, validate=POSITIVE)
    close = NumberCell(load_default=None, validate=POSITIVE)
    close_date = DateCell(load_default=None)
    settlement_price = NumberCell(load_default=None, validate=POSITIVE)
    """The final settlement price of an expired future, or of an expired option's underlying."""

    @validates_schema
    def check_terms(self, row: dict[str, Any], **_: Any) -> None:
        if (row["close"] is None) != (row["close_date"] is None):
            raise ValidationError("Must be filled together with close.", "close_date")
        if row["settlement_price"] is not None and row["expiry"] is None:
            raise ValidationError("Must be empty for a share or an index.", "settlement_price")
        if row["max_order_qty"] is not None and row["max_order_qty"] < row["lot_size"]:
            raise ValidationError("Must be at least one lot.", "max_order_qty")


class CandleRowSchema(InstrumentIdentityRowSchema):
    key_fields = (*InstrumentRowSchema.key_fields, "interval", "start_time")

    interval = ChoiceCell(
        CandleInterval,
        required=True,
        validate=validate.OneOf([CandleInterval.ONE_MINUTE, CandleInterval.ONE_DAY]),
    )
    start_time = DateTimeCell(data_key="time", required=True)
    open = NumberCell(required=True, validate=POSITIVE)
    high = NumberCell(required=True, validate=POSITIVE)
    low = NumberCell(required=True, validate=POSITIVE)
    close = NumberCell(required=True, validate=POSITIVE)
    volume = VolumeCell(load_default=0)
    oi = VolumeCell(load_default=None)

    @validates_schema
    def check_candle(self, row: dict[str, Any], **_: Any) -> None:
        if row["high"] < max(row["open"], row["low"], row["close"]):
            raise ValidationError("Must be the candle's highest price.", "high")
        if row["low"] > min(row["open"], row["close"]):
            raise ValidationError("Must be the candle's lowest price.", "low")
        start_time = row["start_time"]
        is_midnight = (start_time.hour, start_time.minute) == (0, 0)
        if start_time.second or is_midnight != (row["interval"] is CandleInterval.ONE_DAY):
            raise ValidationError("Must be a date for 1D, or a date and a minute for 1m.", "time")


class MarginRowSchema(RowSchema):
    key_fields = ("exchange", "segment", "symbol")

    exchange = ChoiceCell(Exchange, required=True)
    segment = ChoiceCell(Segment, required=True)
    symbol = CodeCell(required=True)
    max_leverage = CountCell(required=True, validate=validate.Range(1, 60))
    margin_percent = PercentCell(required=True, validate=validate.Range(min=Decimal(1)))


class SessionTimesRowSchema(RowSchema):
    segment = ChoiceCell(Segment, required=True)
    opens_at = TimeCell(required=True)
    square_off_at = TimeCell(required=True)
    closes_at = TimeCell(required=True)

    @validates_schema
    def check_order(self, row: dict[str, Any], **_: Any) -> None:
        if not row["opens_at"] < row["square_off_at"] < row["closes_at"]:
            raise ValidationError("Must lie between opens_at and closes_at.", "square_off_at")


class MarketHoursRowSchema(SessionTimesRowSchema):
    key_fields = ("segment", "effective_from")

    effective_from = DateCell(required=True)


class SpecialSessionRowSchema(SessionTimesRowSchema):
    key_fields = ("segment", "trading_date")

    trading_date = DateCell(data_key="date", required=True)


class HolidayRowSchema(RowSchema):
    key_fields = ("segment", "holiday_date")

    segment = ChoiceCell(Segment, required=True)
    holiday_date = DateCell(data_key="date", required=True)
    closure = ChoiceCell(HolidayClosure, load_default=HolidayClosure.FULL_DAY)


class StatutoryRateRowSchema(RowSchema):
    key_fields = ("category", "exchange", "symbol", "effective_from")

    category = ChoiceCell(ChargeCategory, required=True)
    exchange = ChoiceCell(Exchange, required=True)
    symbol = CodeCell(load_default=ALL_SYMBOLS)
    effective_from = DateCell(required=True)
    buy_tax_percent = PercentCell(required=True, max_places=8)
    sell_tax_percent = PercentCell(required=True, max_places=8)
    exercise_tax_percent = PercentCell(required=True, max_places=8)
    exchange_percent = PercentCell(required=True, max_places=8)
    sebi_percent = PercentCell(required=True, max_places=8)
    stamp_duty_percent = PercentCell(required=True, max_places=8)
    gst_percent = PercentCell(required=True, max_places=8)


class CorporateActionRowSchema(RowSchema):
    key_fields = ("exchange", "symbol", "ex_date", "kind")

    exchange = ChoiceCell(Exchange, required=True)
    symbol = CodeCell(required=True)
    ex_date = DateCell(required=True)
    kind = ChoiceCell(CorporateActionKind, required=True)
    shares_before = CountCell(required=True, validate=POSITIVE)
    shares_after = CountCell(required=True)

    @validates_schema
    def check_ratio(self, row: dict[str, Any], **_: Any) -> None:
        if row["shares_after"] <= row["shares_before"]:
            raise ValidationError("Must be greater than shares_before.", "shares_after")
