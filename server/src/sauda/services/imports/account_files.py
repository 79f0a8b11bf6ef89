"""The back office's files about plans and clients."""

from sqlalchemy import select

from sauda.adapters.files.table import Table
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.plan import FeeRule, Plan
from sauda.services.auth.sessions import end_blocked_sessions
from sauda.services.bulk_writes import upsert_rows


def import_plans(table: Table) -> None:
    plan_by_id: dict[str, dict[str, object]] = {}
    for batch in table.read_batches():
        for row in batch:
            terms = {name: row[name] for name in ("name", "depository_charge")}
            plan = plan_by_id.setdefault(row["plan_id"], terms | {"id": row["plan_id"]})
            for name, value in terms.items():
                if plan[name] != value:
                    message = f"Differs from the plan's first row, which has {plan[name]}."
                    table.reject_row(row["line"], name, message)
        upsert_rows(Plan, list(plan_by_id.values()))
        upsert_rows(FeeRule, batch)


def import_clients(table: Table) -> None:
    plan_ids = set(db.session.scalars(select(Plan.id)))
    for batch in table.read_batches():
        rows = table.keep_rows(
            batch,
            lambda row: row["plan_id"] in plan_ids,
            "plan",
            "There is no plan {plan_id}.",
        )
        upsert_rows(Client, rows)
    end_blocked_sessions()
