"""Withdrawal requests, which the back office pays out."""

import uuid
from decimal import Decimal
from typing import Any

from sqlalchemy import select

from sauda.domain.money import format_rupees
from sauda.errors import InvalidFieldsError
from sauda.models.base import db
from sauda.models.fund_transfer import IS_UNRESOLVED, FundTransfer, TransferDirection
from sauda.services.orders.account import lock_account
from sauda.services.orders.valuation import get_funds_statement
from sauda.services.paging import build_page
from sauda.services.transfers.records import create_transfer, find_repeated_transfer


def request_withdrawal(
    client_id: str, client_transfer_id: uuid.UUID, amount: Decimal
) -> FundTransfer:
    """Reserve `amount` until the payout ends. A repeated ID returns the original request."""
    with lock_account(client_id) as account:
        if original := find_repeated_transfer(account, client_transfer_id, TransferDirection.OUT):
            return original
        withdrawable_amount = get_funds_statement(account).withdrawable_amount
        if amount > withdrawable_amount:
            raise InvalidFieldsError(
                {"amount": f"You can withdraw up to {format_rupees(withdrawable_amount)} today."}
            )
        account.funds.pending_withdrawals += amount
        return create_transfer(account, client_transfer_id, TransferDirection.OUT, amount)


def list_pending_withdrawals(limit: int, cursor: int = 0) -> dict[str, Any]:
    """Return one page of every client's unpaid withdrawals, oldest first."""
    query = (
        select(FundTransfer)
        .where(IS_UNRESOLVED, FundTransfer.direction == TransferDirection.OUT)
        .where(FundTransfer.id > cursor)
        .order_by(FundTransfer.id)
    )
    return build_page(db.session.scalars(query.limit(limit + 1)), limit, lambda row: row.id)
