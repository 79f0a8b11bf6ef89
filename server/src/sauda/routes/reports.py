import gzip
import shutil
from datetime import date
from tempfile import TemporaryFile
from typing import IO, Any

from flask import Response, request, send_file

from sauda.routes.authentication import create_client_blueprint, get_current_client
from sauda.schemas.history import HistoryQuerySchema
from sauda.schemas.reports import (
    InstrumentPnlListSchema,
    InstrumentPnlQuerySchema,
    LedgerEntryListSchema,
    PnlReportSchema,
    ReportRangeSchema,
)
from sauda.services.orders import queries
from sauda.services.reports import pnl, statements

CSV_TYPE = "text/csv"

blueprint = create_client_blueprint("reports")


@blueprint.get("/ledger")
@blueprint.arguments(HistoryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, LedgerEntryListSchema)
def list_ledger_entries(**query: Any) -> dict[str, Any]:
    """List movements of cash, newest first. Without dates, today's."""
    return queries.list_ledger_entries(get_current_client().id, **query)


@blueprint.get("/reports/pnl")
@blueprint.arguments(ReportRangeSchema, location="query", as_kwargs=True)
@blueprint.response(200, PnlReportSchema)
def get_pnl_report(from_date: date, to_date: date) -> dict[str, Any]:
    """Get realised P&L and charges, in total and for each day that has any."""
    return pnl.get_pnl_report(get_current_client().id, from_date, to_date)


@blueprint.get("/reports/pnl/instruments")
@blueprint.arguments(InstrumentPnlQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, InstrumentPnlListSchema)
def list_instrument_pnls(**query: Any) -> dict[str, Any]:
    """List realised P&L and charges by instrument, from the highest net P&L down."""
    return pnl.list_instrument_pnls(get_current_client().id, **query)


@blueprint.get("/reports/trades.csv")
@blueprint.arguments(ReportRangeSchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string"}, content_type=CSV_TYPE)
def download_trade_book(from_date: date, to_date: date) -> Response:
    """Download every trade in the range."""
    file = statements.write_trade_book(get_current_client().id, from_date, to_date)
    return send_csv(file, f"trades-{from_date}-to-{to_date}.csv")


@blueprint.get("/reports/ledger.csv")
@blueprint.arguments(ReportRangeSchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string"}, content_type=CSV_TYPE)
def download_ledger(from_date: date, to_date: date) -> Response:
    """Download every ledger entry in the range."""
    file = statements.write_ledger(get_current_client().id, from_date, to_date)
    return send_csv(file, f"ledger-{from_date}-to-{to_date}.csv")


def send_csv(file: IO[bytes], file_name: str) -> Response:
    # Flask-Compress cannot gzip a file response, and Android accepts no other encoding.
    is_gzipped = request.accept_encodings["gzip"] > 0
    body = _compress_file(file) if is_gzipped else file
    response = send_file(body, CSV_TYPE, as_attachment=True, download_name=file_name)
    response.cache_control.no_store = True
    if is_gzipped:
        response.content_encoding = "gzip"
    return response


def _compress_file(file: IO[bytes]) -> IO[bytes]:
    """Close `file`, and return a gzipped temporary copy of it at its start."""
    compressed_file = TemporaryFile()  # noqa: SIM115
    with file, gzip.GzipFile(filename="", fileobj=compressed_file, mode="wb") as writer:
        shutil.copyfileobj(file, writer)
    compressed_file.seek(0)
    return compressed_file
