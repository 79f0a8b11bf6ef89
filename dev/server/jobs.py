"""Runs the scheduled jobs in the dev server, which has no Celery beat."""

from datetime import datetime
from threading import Lock

from dev.server.stand_ins import get_stand_ins
from sauda.services.jobs.schedule import list_job_runs
from sauda.services.jobs.scheduler import run_due_jobs

# run_due_jobs skips its turn while another caller is active, and a clock move must not be skipped.
scheduler_lock = Lock()


def poll_jobs() -> None:
    with scheduler_lock:
        run_due_jobs()


def advance_clock_with_jobs(target: datetime) -> None:
    """Move the clock to `target`, stopping at each due time so that every job runs on time."""
    clock = get_stand_ins().clock
    with scheduler_lock:
        run_due_jobs()
        for due_at in sorted({run.due_at for run in list_job_runs(clock.get_now(), target)}):
            clock.set_now(due_at)
            run_due_jobs()
        clock.set_now(target)
