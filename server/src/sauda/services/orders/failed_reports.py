"""Sets aside a report that cannot be applied, so that it blocks no other and is not lost."""

import logging
from dataclasses import asdict, fields

from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from sauda.domain.exchange_messages import ExecutionReport
from sauda.models.base import db
from sauda.models.failed_report import FailedReport
from sauda.services.context import get_now
from sauda.services.orders.reports import apply_report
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
        logger.exception("Stored %r, which could not be applied", report)
        db.session.rollback()
        with transaction():
            db.session.add(
                FailedReport(**asdict(report), error=repr(error), attempted_at=get_now())
            )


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
