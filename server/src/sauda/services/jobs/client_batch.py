"""Runs one step of a job for many clients, isolating their failures."""

import logging
from collections.abc import Callable

from sqlalchemy import CompoundSelect, Select, text

from sauda.models.base import db
from sauda.services.transactions import transaction

logger = logging.getLogger(__name__)

# The outbox is nearly always empty, so PostgreSQL's cached plans scan all of it. A job can queue
# commands faster than the gateway sends them, and fresh statistics make every process plan again.
ANALYZE_OUTBOX = text("ANALYZE (SKIP_LOCKED) outbox_commands")
# The same holds for this table on a deployment's first day. It is large later, and slow to analyse.
ANALYZE_SETTLED_SESSIONS = text("ANALYZE (SKIP_LOCKED) settled_sessions")
CLIENTS_PER_ANALYZE = 200


class IncompleteJobError(Exception):
    """The job failed for some clients and succeeded for the others."""


def run_for_clients(
    client_id_query: Select[str] | CompoundSelect[str], action: Callable[[str], object]
) -> None:
    """Call `action` in a transaction of its own for each distinct ID that the query selects."""
    client_ids = sorted(set(db.session.scalars(client_id_query)))
    failure_count = 0
    for count, client_id in enumerate(client_ids, start=1):
        try:
            with transaction():
                action(client_id)
        except Exception:
            logger.exception("Job step failed for client_id=%s", client_id)
            failure_count += 1
        if count % CLIENTS_PER_ANALYZE == 0:
            _refresh_statistics(count // CLIENTS_PER_ANALYZE)
    if failure_count:
        raise IncompleteJobError(f"failed for {failure_count} of {len(client_ids)} clients")


def _refresh_statistics(batch_count: int) -> None:
    is_power_of_two = batch_count.bit_count() == 1
    with transaction():
        db.session.execute(ANALYZE_OUTBOX)
        if is_power_of_two:
            db.session.execute(ANALYZE_SETTLED_SESSIONS)
