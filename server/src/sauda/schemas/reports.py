from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from sauda.models.funds import LedgerKind
from sauda.schemas.base import BaseSchema, DecimalString, IdString, Timestamp
from sauda.schemas.history import MAX_PAGE_SIZE
from sauda.schemas.instrument import InstrumentSummarySchema
from sauda.schemas.transfers import validate_whole_paise

MAX_REPORT_DAY_COUNT = 366
MAX_ROW_OFFSET = 1_000_000


class ReportRangeSchema(BaseSchema):
    from_date = fields.Date(required=True, data_key="from")
    to_date = fields.Date(required=True, data_key="to")

    @validates_schema
    def check_range(self, data: dict[str, Any], **_: Any) -> None:
        if not 0 <= (data["to_date"] - data["from_date"]).days < MAX_REPORT_DAY_COUNT:
            raise ValidationError(f"Choose a range of 1 to {MAX_REPORT_DAY_COUNT} days.", "to")


class InstrumentPnlQuerySchema(ReportRangeSchema):
    cursor = IdString(validate=validate.Range(max=MAX_ROW_OFFSET))
    limit = fields.Integer(load_default=50, validate=validate.Range(1, MAX_PAGE_SIZE))


class PnlAmountsSchema(BaseSchema):
    realised_pnl = DecimalString(required=True)
    charges = DecimalString(required=True)
    net_pnl = DecimalString(required=True)


class DayPnlSchema(PnlAmountsSchema):
    trading_date = fields.Date(required=True, data_key="date")


class PnlReportSchema(PnlAmountsSchema):
    days = fields.List(fields.Nested(DayPnlSchema), required=True)


class InstrumentPnlSchema(PnlAmountsSchema):
    instrument = fields.Nested(InstrumentSummarySchema, required=True)


class InstrumentPnlListSchema(BaseSchema):
    items = fields.List(fields.Nested(InstrumentPnlSchema), required=True)
    next_cursor = IdString()


class LedgerEntrySchema(BaseSchema):
    id = IdString(required=True)
    kind = fields.Enum(LedgerKind, by_value=True, required=True)
    amount = DecimalString(required=True)
    balance = DecimalString(required=True)
    description = fields.String(required=True)
    created_at = Timestamp(required=True, data_key="ts")


class LedgerEntryListSchema(BaseSchema):
    items = fields.List(fields.Nested(LedgerEntrySchema), required=True)
    next_cursor = fields.String()


class AdjustmentRequestSchema(BaseSchema):
    client_id = fields.String(required=True)
    reference = fields.String(required=True, validate=validate.Length(1, 64))
    amount = DecimalString(
        required=True,
        validate=[validate.NoneOf([0], error="Must not be 0."), validate_whole_paise],
        metadata={"description": "Positive for a credit."},
    )
    description = fields.String(required=True, validate=validate.Length(1, 200))
