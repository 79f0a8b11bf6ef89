"""The routes of the broker's back office, which authenticates with an API key."""

import hmac
import uuid
from datetime import date
from typing import Any

from flask import Response, request
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage

from sauda.adapters.files.text_lines import MAX_FILE_BYTES
from sauda.errors import ApiError, NotFoundError
from sauda.models.fund_transfer import FundTransfer, TransferDirection
from sauda.models.funds import LedgerEntry
from sauda.models.import_job import ImportJob
from sauda.routes.path_parameters import ID_PARAMETER
from sauda.routes.reports import CSV_TYPE, send_csv
from sauda.schemas.back_office import (
    FailedReportListSchema,
    ImportJobSchema,
    TradeExportQuerySchema,
    UploadSchema,
)
from sauda.schemas.reports import AdjustmentRequestSchema, LedgerEntrySchema
from sauda.schemas.transfers import (
    FundTransferSchema,
    PendingWithdrawalListSchema,
    TransferOutcomeSchema,
    TransferQuerySchema,
)
from sauda.services import ledger_adjustments
from sauda.services.context import get_config
from sauda.services.imports import jobs
from sauda.services.imports.importers import IMPORTERS
from sauda.services.orders import failed_reports
from sauda.services.reports.statements import write_all_trades
from sauda.services.transfers import outcomes, withdrawals

API_KEY_HEADER = "X-Api-Key"
API_KEY_SECURITY: list[dict[str, list[str]]] = [{"backOfficeKey": []}]

blueprint = Blueprint("back_office", __name__, url_prefix="/back-office")


@blueprint.before_request
def authenticate_request() -> None:
    api_key = request.headers.get(API_KEY_HEADER, "")
    if not hmac.compare_digest(api_key.encode(), get_config().back_office_api_key.encode()):
        raise ApiError(401, "INVALID_API_KEY", f"The {API_KEY_HEADER} header is missing or wrong.")
    request.max_content_length = MAX_FILE_BYTES


@blueprint.post("/imports/<kind>")
@blueprint.doc(security=API_KEY_SECURITY)
@blueprint.arguments(UploadSchema, location="files", as_kwargs=True)
@blueprint.response(202, ImportJobSchema)
def start_import(file: FileStorage, kind: str) -> ImportJob:
    """Store a file and queue its import."""
    if kind not in IMPORTERS:
        raise NotFoundError(f"kind of file. The kinds are {', '.join(IMPORTERS)}")
    return jobs.create_import_job(kind, file)


@blueprint.get("/import-jobs/<uuid:id>")
@blueprint.doc(security=API_KEY_SECURITY)
@blueprint.response(200, ImportJobSchema)
def get_import_job(id: uuid.UUID) -> ImportJob:
    """Get an import's progress, or its outcome with each bad row."""
    return jobs.get_import_job(id)


@blueprint.get("/trades.csv")
@blueprint.doc(security=API_KEY_SECURITY)
@blueprint.arguments(TradeExportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string"}, content_type=CSV_TYPE)
def download_trades(trading_date: date) -> Response:
    """Download every client's trades of one day."""
    return send_csv(write_all_trades(trading_date), f"trades-{trading_date}.csv")


@blueprint.get("/withdrawals")
@blueprint.doc(security=API_KEY_SECURITY)
@blueprint.arguments(TransferQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, PendingWithdrawalListSchema)
def list_pending_withdrawals(**page: Any) -> dict[str, Any]:
    """List the withdrawals that wait for a payout, oldest first."""
    return withdrawals.list_pending_withdrawals(**page)


@blueprint.post("/withdrawals/outcomes")
@blueprint.doc(security=API_KEY_SECURITY)
@blueprint.arguments(TransferOutcomeSchema, as_kwargs=True)
@blueprint.response(200, FundTransferSchema)
def record_withdrawal_outcome(**outcome: Any) -> FundTransfer:
    """Record that a withdrawal was paid or has failed. Repeating it changes nothing."""
    return outcomes.record_transfer_outcome(**outcome, direction=TransferDirection.OUT)


@blueprint.post("/adjustments")
@blueprint.doc(security=API_KEY_SECURITY)
@blueprint.arguments(AdjustmentRequestSchema, as_kwargs=True)
@blueprint.response(200, LedgerEntrySchema)
def post_adjustment(**adjustment: Any) -> LedgerEntry:
    """Credit or debit a client's cash. Repeating a reference changes nothing."""
    return ledger_adjustments.post_adjustment(**adjustment)


@blueprint.get("/failed-reports")
@blueprint.doc(security=API_KEY_SECURITY)
@blueprint.arguments(TransferQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, FailedReportListSchema)
def list_failed_reports(**page: Any) -> dict[str, Any]:
    """List the exchange's reports that could not be applied, oldest first."""
    return failed_reports.list_failed_reports(**page)


@blueprint.delete(f"/failed-reports/{ID_PARAMETER}")
@blueprint.doc(security=API_KEY_SECURITY)
@blueprint.response(204)
def dismiss_failed_report(id: int) -> None:
    """Remove a report whose effect the back office has posted itself."""
    failed_reports.dismiss_failed_report(id)
