"""The back office's files about plans and clients."""

from collections.abc import Iterable, Sequence

from sqlalchemy import func, select

from sauda.adapters.files.table import Row, Table
from sauda.domain.enums import Product
from sauda.domain.money import ZERO, format_decimal
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.corporate_action import CorporateAction
from sauda.models.funds import LedgerEntry, LedgerKind
from sauda.models.holding import Holding
from sauda.models.order import IS_WORKING, Order
from sauda.models.plan import FeeRule, Plan
from sauda.services.auth.sessions import end_blocked_sessions
from sauda.services.bulk_writes import upsert_rows
from sauda.services.imports.instrument_master import SHARE_IDENTITY, select_known_rows
from sauda.services.orders.account import lock_accounts
from sauda.services.orders.ledger import post_ledger_entry

HoldingKey = tuple[str, int]
"""A client ID and a token."""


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


def import_opening_balances(table: Table) -> None:
    """Post each client's opening cash once. Collateral can be revised by a later file."""
    for batch in table.read_batches():
        rows = _select_known_clients(table, batch)
        accounts = lock_accounts({row["client_id"] for row in rows})
        posted_amounts = db.session.execute(
            select(LedgerEntry.client_id, LedgerEntry.amount).where(
                LedgerEntry.client_id.in_(accounts), LedgerEntry.kind == LedgerKind.OPENING_BALANCE
            )
        )
        # An account that has entries but no opening one opened with no cash.
        active_client_ids = db.session.scalars(
            select(LedgerEntry.client_id).where(LedgerEntry.client_id.in_(accounts)).distinct()
        )
        amount_by_client_id = dict.fromkeys(active_client_ids, ZERO) | dict(posted_amounts.all())
        for row in rows:
            account = accounts[row["client_id"]]
            posted_amount = amount_by_client_id.get(account.client_id)
            if posted_amount is None:
                post_ledger_entry(
                    account, LedgerKind.OPENING_BALANCE, row["cash"], "Opening balance"
                )
            elif posted_amount != row["cash"]:
                message = f"The ledger already opens with {format_decimal(posted_amount)}."
                table.reject_row(row["line"], "cash", message)
            if row["collateral"] is not None:
                account.funds.collateral = row["collateral"]


def import_opening_holdings(table: Table) -> None:
    """Set holdings. Once the server has changed one, only its pledged quantity can be revised."""
    for batch in table.read_batches():
        shares = select_known_rows(table, [row | SHARE_IDENTITY for row in batch])
        rows = _select_known_clients(table, shares)
        lock_accounts({row["client_id"] for row in rows})
        keys = [(row["client_id"], row["token"]) for row in rows]
        holdings = _load_holdings(keys)
        changed_keys = _find_keys_with_orders(keys) | _find_adjusted_keys(holdings)
        selling_qtys = _sum_open_sales(keys)

        new_rows = []
        for key, row in zip(keys, rows, strict=True):
            holding = holdings.get(key)
            if key not in changed_keys:
                new_rows.append(row | {"cost": row["qty"] * row["avg_cost"]})
            elif holding is None or holding.qty != row["qty"]:
                held_qty = holding.qty if holding else 0
                message = f"Must be {held_qty}: the holding has had orders, a split or a bonus."
                table.reject_row(row["line"], "qty", message)
            elif row["collateral_qty"] > holding.qty - holding.t1_qty:
                table.reject_row(row["line"], "pledged_qty", "Exceeds the settled quantity.")
            elif row["collateral_qty"] > max(
                holding.qty - selling_qtys.get(key, 0), holding.collateral_qty
            ):
                # The fill of such an order could not be booked.
                message = f"Includes shares that open orders are selling ({selling_qtys[key]})."
                table.reject_row(row["line"], "pledged_qty", message)
            else:
                holding.collateral_qty = row["collateral_qty"]
        upsert_rows(Holding, new_rows)


def _select_known_clients(table: Table, rows: Sequence[Row]) -> list[Row]:
    query = select(Client.id).where(Client.id.in_({row["client_id"] for row in rows}))
    client_ids = set(db.session.scalars(query))
    message = "There is no client {client_id}."
    return table.keep_rows(rows, lambda row: row["client_id"] in client_ids, "client_id", message)


def _load_holdings(keys: Sequence[HoldingKey]) -> dict[HoldingKey, Holding]:
    query = select(Holding).where(Holding.client_id.in_({client_id for client_id, _ in keys}))
    holdings = db.session.scalars(query.execution_options(populate_existing=True))
    return {(holding.client_id, holding.token): holding for holding in holdings}


def _find_keys_with_orders(keys: Sequence[HoldingKey]) -> set[HoldingKey]:
    query = select(Order.client_id, Order.token).where(
        Order.client_id.in_({client_id for client_id, _ in keys})
    )
    return {(client_id, token) for client_id, token in db.session.execute(query.distinct())}


def _sum_open_sales(keys: Sequence[HoldingKey]) -> dict[HoldingKey, int]:
    query = (
        select(Order.client_id, Order.token, func.sum(Order.exit_qty))
        .where(IS_WORKING, Order.position_product == Product.CNC)
        .where(Order.client_id.in_({client_id for client_id, _ in keys}))
        .group_by(Order.client_id, Order.token)
    )
    return {(client_id, token): qty for client_id, token, qty in db.session.execute(query)}


def _find_adjusted_keys(keys: Iterable[HoldingKey]) -> set[HoldingKey]:
    query = select(CorporateAction.token).where(CorporateAction.applied_at.is_not(None))
    adjusted_tokens = set(db.session.scalars(query))
    return {key for key in keys if key[1] in adjusted_tokens}
