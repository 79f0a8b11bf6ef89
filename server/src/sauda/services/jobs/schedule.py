"""What runs when. Every job is idempotent, and correct when it runs late."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import partial
from itertools import pairwise

from sauda.domain.calendar import Session
from sauda.domain.enums import Segment
from sauda.domain.session_expiry import DAILY_EXPIRY_TIME
from sauda.domain.time import combine_ist, get_ist_date
from sauda.services.auth.sessions import sweep_expired_sessions
from sauda.services.calendar import get_calendar
from sauda.services.corporate_actions.application import apply_corporate_actions
from sauda.services.day_end.intraday import close_overdue_positions, square_off_intraday
from sauda.services.day_end.lapse import lapse_session_orders
from sauda.services.day_end.prices import refresh_reference_prices
from sauda.services.day_end.settlement import settle_session
from sauda.services.notifications import delete_old_notifications
from sauda.services.orders.release import OPENING_PRICE_TIMEOUT, release_amo_orders
from sauda.services.standing_instructions.ending import expire_instructions
from sauda.services.transfers.pay_ins import fail_unconfirmed_pay_ins

ONE_DAY = timedelta(days=1)
REPRICE_INTERVAL = timedelta(minutes=2)
# The second run sends the AMOs that were still committing, or waiting for an opening price.
AMO_RELEASE_DELAYS = [timedelta(0), OPENING_PRICE_TIMEOUT]
OVERDUE_EXIT_DELAYS = [timedelta(minutes=minutes) for minutes in (0, 2, 15)]
# The exchange publishes its closing prices in the minutes after the close.
SETTLEMENT_DELAY = timedelta(minutes=10)

Action = Callable[[], object]


@dataclass(frozen=True)
class JobRun:
    job_name: str
    due_at: datetime
    execute: Action
    superseded_at: datetime | None = None
    """When a later run does the same work, so that a catch-up can skip this one."""

    def is_superseded(self, now: datetime) -> bool:
        return self.superseded_at is not None and self.superseded_at <= now


def list_job_runs(start: datetime, end: datetime) -> list[JobRun]:
    """Return the runs due from `start` to `end`, both inclusive, in time order."""
    # A session that closes just before midnight has runs on the next date.
    first_date, last_date = get_ist_date(start) - ONE_DAY, get_ist_date(end)
    runs: list[JobRun] = []
    for offset in range((last_date - first_date).days + 1):
        runs += _generate_daily_runs(first_date + offset * ONE_DAY)
    for segment in Segment:
        for session in get_calendar().list_sessions(segment, first_date, last_date):
            runs += _generate_session_runs(session)
    return sorted((run for run in runs if start <= run.due_at <= end), key=lambda run: run.due_at)


def _generate_daily_runs(day: date) -> Iterator[JobRun]:
    due_at = combine_ist(day, DAILY_EXPIRY_TIME)
    yield JobRun("sweep_sessions", due_at, sweep_expired_sessions, due_at + ONE_DAY)
    yield JobRun("fail_unconfirmed_pay_ins", due_at, fail_unconfirmed_pay_ins, due_at + ONE_DAY)
    yield JobRun("delete_old_notifications", due_at, delete_old_notifications, due_at + ONE_DAY)
    yield JobRun("expire_instructions", due_at, partial(expire_instructions, day), due_at + ONE_DAY)
    yield JobRun("apply_corporate_actions", due_at, partial(apply_corporate_actions, day))


def _generate_session_runs(session: Session) -> Iterator[JobRun]:
    segment, opens_at, closes_at = session.segment, session.opens_at, session.closes_at
    reprice_count = -((session.square_off_at - closes_at) // REPRICE_INTERVAL)
    settles_at = closes_at + SETTLEMENT_DELAY
    next_settles_at = (
        get_calendar().get_next_session(segment, closes_at).closes_at + SETTLEMENT_DELAY
    )

    for delay in AMO_RELEASE_DELAYS:
        yield JobRun(
            f"release_amo:{segment}", opens_at + delay, partial(release_amo_orders, segment)
        )
    yield from _repeat_run(
        f"close_overdue:{segment}",
        [opens_at + delay for delay in OVERDUE_EXIT_DELAYS],
        partial(close_overdue_positions, segment),
        until=session.square_off_at,
    )
    yield from _repeat_run(
        f"square_off:{segment}",
        [session.square_off_at + index * REPRICE_INTERVAL for index in range(reprice_count)],
        partial(square_off_intraday, session),
        until=closes_at,
    )
    yield JobRun(f"lapse_orders:{segment}", closes_at, partial(lapse_session_orders, session))
    yield JobRun(f"settle:{segment}", settles_at, partial(settle_session, session))
    yield JobRun(
        f"refresh_reference_prices:{segment}",
        settles_at,
        partial(refresh_reference_prices, segment),
        next_settles_at,
    )


def _repeat_run(
    job_name: str, due_times: Sequence[datetime], execute: Action, until: datetime
) -> Iterator[JobRun]:
    for due_at, next_due_at in pairwise([*due_times, until]):
        yield JobRun(job_name, due_at, execute, superseded_at=next_due_at)
