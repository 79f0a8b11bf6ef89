"""Sets aside a report that cannot be applied, so that it blocks no other and is not lost."""

import logging
from dataclasses import asdict, fields
from typing import Any

from sqlalchemy import select
from sqlalchemy.exc import DataError, OperationalError

from sauda.domain.exchange_messages import ExecutionReport
from sauda.models.base import db
from sauda.models.failed_report import FailedReport
from sauda.services.context import get_now
from sauda.services.orders.reports import apply_report
from sauda.services.paging import build_page
from sauda.services.transactions import transaction

logger = logging.getLogger(__name__)

RETRY_BATCH_SIZE = 200


def apply_or_store_report(report: ExecutionReport) -> None:
    try:
        apply_report(report)
    except OperationalError:
        # The database is at fault, not the report: the exchange link delivers it again.
        raise
    except Exception as error:
        logger.exception("Could not apply %r", report)
        db.session.rollback()
        _store_report(report, error)


def retry_failed_reports() -> None:
    query = select(FailedReport).order_by(FailedReport.attempted_at, FailedReport.id)
    for row in db.session.scalars(query.limit(RETRY_BATCH_SIZE)).all():
        values = {field.name: getattr(row, field.name) for field in fields(ExecutionReport)}
        try:
            with transaction():
                apply_report(ExecutionReport(**values))
                db.session.delete(row)
        except Exception as error:
            with transaction():
                row.error, row.attempted_at = repr(error), get_now()


def list_failed_reports(limit: int, cursor: int = 0) -> dict[str, Any]:
    """Return one page, oldest first."""
    query = select(FailedReport).where(FailedReport.id > cursor).order_by(FailedReport.id)
    return build_page(db.session.scalars(query.limit(limit + 1)), limit, lambda row: row.id)


def dismiss_failed_report(report_id: int) -> None:
    """Stop retrying a report that the back office has dealt with. A repeat changes nothing."""
    with transaction():
        row = db.session.get(FailedReport, report_id)
        if row is not None:
            logger.warning("The back office dismissed execution_id=%s", row.execution_id)
            db.session.delete(row)


def _store_report(report: ExecutionReport, error: Exception) -> None:
    row = FailedReport(**asdict(report), error=repr(error), attempted_at=get_now())
    try:
        with transaction():
            db.session.add(row)
    except DataError:
        logger.critical("Dropped %r, whose values PostgreSQL cannot store", report)
