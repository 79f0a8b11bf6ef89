"""Runs the scheduled jobs in the dev server, which has no Celery beat."""

from datetime import datetime, timedelta
from threading import Lock

from dev.server.gateway import drain_gateway, lock_gateway
from dev.server.stand_ins import get_stand_ins
from sauda.services.jobs.schedule import list_job_runs
from sauda.services.jobs.scheduler import run_due_jobs
from sauda.services.notification_mail import send_due_mail

# Beyond this, no order is left for the gateway to answer, and a catch-up is much faster.
MAX_STEPPED_DURATION = timedelta(days=7)

# run_due_jobs skips its turn while another caller is active, and a clock move must not be skipped.
scheduler_lock = Lock()
# The same holds for send_due_mail and a request for the message log.
mail_lock = Lock()


def poll_jobs() -> None:
    with scheduler_lock:
        run_due_jobs()
    poll_mail()


def poll_mail() -> None:
    with mail_lock:
        send_due_mail()


def advance_clock_with_jobs(target: datetime) -> None:
    """Move the clock to `target`, stopping at each due time so that every job runs on time."""
    clock = get_stand_ins().clock
    with scheduler_lock, lock_gateway():
        start = clock.get_now()
        drain_gateway()
        run_due_jobs()
        runs = list_job_runs(start, min(target, start + MAX_STEPPED_DURATION))
        for due_at in sorted({target, *(run.due_at for run in runs)}):
            clock.set_now(due_at)
            run_due_jobs()
            drain_gateway()
