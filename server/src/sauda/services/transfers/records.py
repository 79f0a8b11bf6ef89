"""What pay-ins and withdrawals share: their creation, status changes and reads."""

import secrets
import uuid
from decimal import Decimal
from typing import Any

from sqlalchemy import select

from sauda.errors import ApiError, NotFoundError
from sauda.models.base import db
from sauda.models.fund_transfer import (
    FundTransfer,
    TransferDirection,
    TransferMethod,
    TransferStatus,
)
from sauda.services.client_events import publish_client_event
from sauda.services.orders.account import REFRESH, Account
from sauda.services.paging import build_page

TRANSFER_EVENT = "transfer"


def find_repeated_transfer(
    account: Account, client_transfer_id: uuid.UUID, direction: TransferDirection
) -> FundTransfer | None:
    transfer = db.session.scalar(
        select(FundTransfer).filter_by(
            client_id=account.client_id, client_transfer_id=client_transfer_id
        )
    )
    if transfer is not None and transfer.direction is not direction:
        raise ApiError(409, "TRANSFER_ID_REUSED", "That request ID belongs to another transfer.")
    return transfer


def create_transfer(
    account: Account, client_transfer_id: uuid.UUID, direction: TransferDirection, amount: Decimal
) -> FundTransfer:
    is_pay_in = direction is TransferDirection.IN
    transfer = FundTransfer(
        client_id=account.client_id,
        client_transfer_id=client_transfer_id,
        direction=direction,
        method=TransferMethod.UPI if is_pay_in else TransferMethod.BANK,
        amount=amount,
        ref=f"SD{secrets.token_hex(6).upper()}",
        created_at=account.now,
    )
    db.session.add(transfer)
    set_status(
        account, transfer, TransferStatus.INITIATED if is_pay_in else TransferStatus.PROCESSING
    )
    return transfer


def set_status(
    account: Account,
    transfer: FundTransfer,
    status: TransferStatus,
    failure_reason: str | None = None,
) -> None:
    transfer.status = status
    transfer.failure_reason = failure_reason
    transfer.updated_at = account.now
    publish_client_event(account.client_id, TRANSFER_EVENT, {"ref": transfer.ref})


def get_transfer(client_id: str, transfer_id: int) -> FundTransfer:
    query = select(FundTransfer).filter_by(client_id=client_id, id=transfer_id)
    transfer = db.session.scalar(query, execution_options=REFRESH)
    if transfer is None:
        raise NotFoundError("transfer")
    return transfer


def list_transfers(client_id: str, limit: int, cursor: int | None = None) -> dict[str, Any]:
    """Return one page, newest first."""
    query = select(FundTransfer).filter_by(client_id=client_id).order_by(FundTransfer.id.desc())
    if cursor is not None:
        query = query.where(FundTransfer.id < cursor)
    return build_page(db.session.scalars(query.limit(limit + 1)), limit, lambda row: row.id)
