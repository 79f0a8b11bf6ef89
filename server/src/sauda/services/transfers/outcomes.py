"""The final outcome of a transfer, from the bank or the back office. Only this moves cash."""

from decimal import Decimal

from sqlalchemy import select

from sauda.errors import ApiError, InvalidFieldsError, NotFoundError
from sauda.models.base import db
from sauda.models.fund_transfer import FundTransfer, TransferDirection, TransferStatus
from sauda.models.funds import LedgerKind
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.ledger import post_ledger_entry
from sauda.services.transfers.records import set_status

DEFAULT_FAILURE_REASON = "The bank declined this transfer."


def record_transfer_outcome(
    ref: str,
    status: TransferStatus,
    amount: Decimal | None = None,
    bank_reference: str | None = None,
    reason: str | None = None,
    direction: TransferDirection | None = None,
) -> FundTransfer:
    """Apply a `status` of SUCCESS or FAILED. Repeating an outcome changes nothing.

    `direction`, if given, restricts the caller to transfers of that direction.
    """
    transfer = db.session.scalar(select(FundTransfer).filter_by(ref=ref))
    if transfer is None or direction not in (None, transfer.direction):
        raise NotFoundError("transfer")
    with lock_account(transfer.client_id) as account:
        db.session.refresh(transfer)
        if transfer.status is status:
            return transfer
        if transfer.direction is TransferDirection.IN:
            _settle_pay_in(account, transfer, status, amount)
        else:
            _settle_withdrawal(account, transfer, status, amount)
        transfer.bank_reference = bank_reference
        is_failed = status is TransferStatus.FAILED
        set_status(
            account, transfer, status, reason or DEFAULT_FAILURE_REASON if is_failed else None
        )
        return transfer


def _settle_pay_in(
    account: Account, transfer: FundTransfer, status: TransferStatus, amount: Decimal | None
) -> None:
    if transfer.status is TransferStatus.SUCCESS:
        raise _build_conflict_error(transfer)
    if status is TransferStatus.SUCCESS:
        if amount is None:
            raise InvalidFieldsError({"amount": "A successful pay-in needs its amount."})
        transfer.amount = amount
        description = f"Added by UPI, ref {transfer.ref}"
        post_ledger_entry(account, LedgerKind.PAY_IN, amount, description, reference=transfer.ref)


def _settle_withdrawal(
    account: Account, transfer: FundTransfer, status: TransferStatus, amount: Decimal | None
) -> None:
    if transfer.status is not TransferStatus.PROCESSING:
        raise _build_conflict_error(transfer)
    if amount not in (None, transfer.amount):
        raise InvalidFieldsError({"amount": f"The withdrawal is for {transfer.amount:.2f}."})
    account.funds.pending_withdrawals -= transfer.amount
    if status is TransferStatus.SUCCESS:
        description = f"Paid to your bank account, ref {transfer.ref}"
        post_ledger_entry(
            account, LedgerKind.PAYOUT, -transfer.amount, description, reference=transfer.ref
        )


def _build_conflict_error(transfer: FundTransfer) -> ApiError:
    message = f"Transfer ref={transfer.ref} has already ended with status={transfer.status}."
    return ApiError(409, "TRANSFER_ENDED", message)
