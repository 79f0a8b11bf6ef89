"""Executes the schedule: each run once, in time order, catching up after downtime."""

import logging
from datetime import datetime, timedelta
from itertools import groupby

from sqlalchemy import select

from sauda.models.base import db
from sauda.models.scheduler import CHECKPOINT_ID, FailedJobRun, SchedulerCheckpoint
from sauda.services.advisory_locks import try_advisory_lock
from sauda.services.context import get_now
from sauda.services.jobs.schedule import JobRun, list_job_runs
from sauda.services.transactions import transaction

logger = logging.getLogger(__name__)

SCHEDULER_LOCK_KEY = 0x4A4F4253
RETRY_DELAY = timedelta(minutes=1)


def run_due_jobs() -> None:
    """Execute every run that is due. Return at once if another process is already doing so."""
    with try_advisory_lock(SCHEDULER_LOCK_KEY) as is_acquired:
        if is_acquired:
            now = get_now()
            _retry_failed_runs(now)
            _execute_new_runs(now)


def _execute_new_runs(now: datetime) -> None:
    executed_until = db.session.scalar(select(SchedulerCheckpoint.executed_until))
    if executed_until is None:
        _save_checkpoint(now)
        return
    new_runs = [
        run
        for run in list_job_runs(executed_until, now)
        if run.due_at > executed_until and not run.is_superseded(now)
    ]
    for due_at, runs in groupby(new_runs, key=lambda run: run.due_at):
        for run in runs:
            _execute_run(run)
        _save_checkpoint(due_at)


def _retry_failed_runs(now: datetime) -> None:
    query = select(FailedJobRun).where(FailedJobRun.retry_at <= now).order_by(FailedJobRun.due_at)
    for failure in db.session.scalars(query).all():
        # The run is gone if the back office has changed that day's hours since.
        runs = [
            run
            for run in list_job_runs(failure.due_at, failure.due_at)
            if run.job_name == failure.job_name and not run.is_superseded(now)
        ]
        if all(_execute_run(run) for run in runs):
            with transaction():
                db.session.delete(failure)


def _execute_run(run: JobRun) -> bool:
    """Return whether `run` succeeded. A failure is recorded, and holds up no later run."""
    try:
        run.execute()
    except Exception:
        logger.exception("Job failed: job_name=%s due_at=%s", run.job_name, run.due_at)
        db.session.rollback()
        retry_at = get_now() + RETRY_DELAY
        with transaction():
            db.session.merge(
                FailedJobRun(job_name=run.job_name, due_at=run.due_at, retry_at=retry_at)
            )
        return False
    return True


def _save_checkpoint(executed_until: datetime) -> None:
    with transaction():
        db.session.merge(SchedulerCheckpoint(id=CHECKPOINT_ID, executed_until=executed_until))
