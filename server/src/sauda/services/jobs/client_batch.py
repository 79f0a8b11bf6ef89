"""Runs one step of a job for many clients, isolating their failures."""

import logging
from collections.abc import Callable

from sqlalchemy import CompoundSelect, Select

from sauda.models.base import db
from sauda.services.transactions import transaction

logger = logging.getLogger(__name__)


class IncompleteJobError(Exception):
    """The job failed for some clients and succeeded for the others."""


def run_for_clients(
    client_id_query: Select[str] | CompoundSelect[str], action: Callable[[str], object]
) -> None:
    """Call `action` in a transaction of its own for each distinct ID that the query selects."""
    client_ids = sorted(set(db.session.scalars(client_id_query)))
    failure_count = 0
    for client_id in client_ids:
        try:
            with transaction():
                action(client_id)
        except Exception:
            logger.exception("Job step failed for client_id=%s", client_id)
            failure_count += 1
    if failure_count:
        raise IncompleteJobError(f"failed for {failure_count} of {len(client_ids)} clients")
