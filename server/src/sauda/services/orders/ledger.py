"""The only writer of a client's cash."""

from datetime import date
from decimal import Decimal

from sqlalchemy import exists, select

from sauda.domain.money import ZERO
from sauda.models.base import db
from sauda.models.funds import LedgerEntry, LedgerKind
from sauda.models.order import Trade
from sauda.services.orders.account import Account


def post_ledger_entry(
    account: Account,
    kind: LedgerKind,
    amount: Decimal,
    description: str,
    *,
    reference: str | None = None,
    trade: Trade | None = None,
    unsettled_amount: Decimal = ZERO,
    trading_date: date | None = None,
) -> None:
    """Add `amount` to cash, unless it is zero or `reference` is already posted."""
    if amount == 0 or (reference is not None and _is_posted(account, reference)):
        return
    account.funds.cash += amount
    db.session.add(
        LedgerEntry(
            client_id=account.client_id,
            kind=kind,
            amount=amount,
            balance=account.funds.cash,
            unsettled_amount=unsettled_amount,
            description=description,
            reference=reference,
            trade=trade,
            trading_date=trading_date or account.today,
            created_at=account.now,
        )
    )


def _is_posted(account: Account, reference: str) -> bool:
    has_entry = exists().where(
        LedgerEntry.client_id == account.client_id, LedgerEntry.reference == reference
    )
    return db.session.scalars(select(has_entry)).one()
