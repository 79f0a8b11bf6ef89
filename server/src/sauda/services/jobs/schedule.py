"""What runs when. Every job is idempotent, and correct when it runs late."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sauda.domain.session_expiry import DAILY_EXPIRY_TIME
from sauda.domain.time import combine_ist, get_ist_date
from sauda.services.auth.sessions import sweep_expired_sessions


@dataclass(frozen=True)
class JobRun:
    job_name: str
    due_at: datetime
    execute: Callable[[], object]


def list_job_runs(start: datetime, end: datetime) -> list[JobRun]:
    """Return the runs due from `start` to `end`, both inclusive, in time order."""
    # A session that closes just before midnight has runs on the next date.
    first_date = get_ist_date(start) - timedelta(days=1)
    day_count = (get_ist_date(end) - first_date).days + 1
    runs = [
        run
        for offset in range(day_count)
        for run in _generate_runs(first_date + timedelta(offset))
        if start <= run.due_at <= end
    ]
    return sorted(runs, key=lambda run: run.due_at)


def _generate_runs(day: date) -> Iterator[JobRun]:
    yield JobRun("sweep_sessions", combine_ist(day, DAILY_EXPIRY_TIME), sweep_expired_sessions)
