"""UPI pay-ins. Nothing here credits cash: only the bank's confirmation does."""

import uuid
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select

from sauda.domain.upi import UpiOutcome, build_payment_url
from sauda.errors import NotFoundError
from sauda.models.base import db
from sauda.models.fund_transfer import (
    IS_UNRESOLVED,
    FundTransfer,
    TransferDirection,
    TransferStatus,
)
from sauda.services.context import get_config, get_now
from sauda.services.jobs.client_batch import run_for_clients
from sauda.services.orders.account import lock_account
from sauda.services.overlay import Overlay
from sauda.services.transfers.records import (
    create_transfer,
    find_repeated_transfer,
    get_transfer,
    set_status,
)

CONFIRMATION_TIMEOUT = timedelta(days=2)
APP_FAILURE_REASON = "The payment was not completed in your UPI app."
TIMEOUT_REASON = "The bank did not confirm this payment."


def start_pay_in(client_id: str, client_transfer_id: uuid.UUID, amount: Decimal) -> Overlay:
    """Return the transfer with the `upi_url` that pays it."""
    with lock_account(client_id) as account:
        transfer = find_repeated_transfer(
            account, client_transfer_id, TransferDirection.IN
        ) or create_transfer(account, client_transfer_id, TransferDirection.IN, amount)
    config = get_config()
    upi_url = build_payment_url(
        config.upi_payee_address, config.broker.registered_name, transfer.ref, transfer.amount
    )
    return Overlay(transfer, upi_url=upi_url)


def record_upi_outcome(client_id: str, transfer_id: int, outcome: UpiOutcome) -> FundTransfer:
    """Record the UPI app's unsigned reply, unless the transfer has already moved on."""
    with lock_account(client_id) as account:
        transfer = get_transfer(client_id, transfer_id)
        if transfer.direction is not TransferDirection.IN:
            raise NotFoundError("payment")
        if transfer.status is not TransferStatus.INITIATED:
            return transfer
        if outcome is UpiOutcome.FAILURE:
            set_status(account, transfer, TransferStatus.FAILED, APP_FAILURE_REASON)
        else:
            set_status(account, transfer, TransferStatus.PROCESSING)
        return transfer


def fail_unconfirmed_pay_ins() -> None:
    """Stop showing old pay-ins as in progress. A later confirmation still credits them."""
    is_overdue = (
        IS_UNRESOLVED,
        FundTransfer.direction == TransferDirection.IN,
        FundTransfer.created_at <= get_now() - CONFIRMATION_TIMEOUT,
    )

    def fail_client_pay_ins(client_id: str) -> None:
        with lock_account(client_id) as account:
            query = select(FundTransfer).filter_by(client_id=client_id).where(*is_overdue)
            for transfer in db.session.scalars(query).all():
                set_status(account, transfer, TransferStatus.FAILED, TIMEOUT_REASON)

    run_for_clients(select(FundTransfer.client_id).where(*is_overdue), fail_client_pay_ins)
