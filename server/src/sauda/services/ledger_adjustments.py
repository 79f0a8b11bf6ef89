"""Corrections that the back office posts, such as the value of a physical delivery."""

from decimal import Decimal

from sqlalchemy import select

from sauda.errors import ApiError, NotFoundError
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.funds import LedgerEntry, LedgerKind
from sauda.services.orders.account import lock_account
from sauda.services.orders.ledger import post_ledger_entry
from sauda.services.portfolio_changes import publish_portfolio_change


def post_adjustment(
    client_id: str, reference: str, amount: Decimal, description: str
) -> LedgerEntry:
    """Post `amount` once for each `reference`, and return its ledger entry."""
    if db.session.get(Client, client_id) is None:
        raise NotFoundError("client")
    # The prefix keeps the back office's references apart from those of transfers.
    ledger_reference = f"adjustment:{reference}"
    with lock_account(client_id) as account:
        post_ledger_entry(
            account, LedgerKind.ADJUSTMENT, amount, description, reference=ledger_reference
        )
        entry = db.session.scalars(
            select(LedgerEntry).filter_by(client_id=client_id, reference=ledger_reference)
        ).one()
        if entry.amount != amount:
            message = f"reference={reference} was already posted with amount={entry.amount:.2f}."
            raise ApiError(409, "REFERENCE_REUSED", message)
        publish_portfolio_change(client_id)
        return entry
