from flask_smorest.fields import Upload
from marshmallow import fields

from sauda.domain.exchange_messages import ReportKind
from sauda.models.import_job import ImportStatus
from sauda.schemas.base import BaseSchema, DecimalString, IdString, Timestamp


class UploadSchema(BaseSchema):
    file = Upload(required=True)


class TradeExportQuerySchema(BaseSchema):
    trading_date = fields.Date(required=True, data_key="date")


class RowErrorSchema(BaseSchema):
    line = fields.Integer(required=True)
    column = fields.String(required=True, allow_none=True)
    message = fields.String(required=True)


class ImportJobSchema(BaseSchema):
    id = fields.UUID(required=True)
    kind = fields.String(required=True)
    status = fields.Enum(ImportStatus, by_value=True, required=True)
    row_count = fields.Integer(required=True)
    skipped_row_count = fields.Integer(required=True)
    message = fields.String(required=True, allow_none=True)
    row_errors = fields.List(fields.Nested(RowErrorSchema), required=True)
    created_at = Timestamp(required=True)


class FailedReportSchema(BaseSchema):
    id = IdString(required=True)
    kind = fields.Enum(ReportKind, by_value=True, required=True)
    request_id = fields.String(
        required=True, metadata={"description": "The order's ID, a hyphen and a sequence number."}
    )
    execution_id = fields.String(required=True)
    revised_execution_id = fields.String(required=True, allow_none=True)
    fill_qty = fields.Integer(required=True)
    fill_price = DecimalString(required=True, allow_none=True)
    ts = Timestamp(required=True)
    error = fields.String(required=True)


class FailedReportListSchema(BaseSchema):
    items = fields.List(fields.Nested(FailedReportSchema), required=True)
    next_cursor = IdString()
