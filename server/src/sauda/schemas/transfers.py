from collections.abc import Callable
from decimal import Decimal

from marshmallow import ValidationError, fields, validate

from sauda.domain.money import format_rupees, round_to_paisa
from sauda.domain.upi import MAX_PAYMENT_AMOUNT, UpiOutcome
from sauda.models.fund_transfer import TransferDirection, TransferMethod, TransferStatus
from sauda.schemas.base import BaseSchema, DecimalString, IdString, Timestamp
from sauda.schemas.history import MAX_PAGE_SIZE

FINAL_STATUSES = (TransferStatus.SUCCESS, TransferStatus.FAILED)


def validate_whole_paise(amount: Decimal) -> None:
    if round_to_paisa(amount) != amount:
        raise ValidationError("Use at most 2 decimal places.")


AMOUNT_RULES: list[Callable[[Decimal], object]] = [
    validate.Range(min=1, error="Enter ₹1 or more."),
    validate_whole_paise,
]


class TransferRequestSchema(BaseSchema):
    client_transfer_id = fields.UUID(required=True)
    amount = DecimalString(required=True, validate=AMOUNT_RULES)


class PayInRequestSchema(TransferRequestSchema):
    amount = DecimalString(
        required=True,
        validate=[
            *AMOUNT_RULES,
            validate.Range(
                max=MAX_PAYMENT_AMOUNT,
                error=f"UPI allows up to {format_rupees(MAX_PAYMENT_AMOUNT)} in one payment.",
            ),
        ],
    )


class PayInResultSchema(BaseSchema):
    outcome = fields.Enum(UpiOutcome, by_value=True, required=True)


class FundTransferSchema(BaseSchema):
    id = IdString(required=True)
    direction = fields.Enum(TransferDirection, by_value=True, required=True)
    amount = DecimalString(required=True)
    method = fields.Enum(TransferMethod, by_value=True, required=True)
    status = fields.Enum(TransferStatus, by_value=True, required=True)
    ref = fields.String(required=True)
    bank_reference = fields.String(required=True, allow_none=True)
    failure_reason = fields.String(required=True, allow_none=True)
    created_at = Timestamp(required=True, data_key="ts")
    updated_at = Timestamp(required=True)


class PayInSchema(FundTransferSchema):
    upi_url = fields.String(required=True)


class TransferQuerySchema(BaseSchema):
    cursor = IdString()
    limit = fields.Integer(load_default=30, validate=validate.Range(1, MAX_PAGE_SIZE))


class FundTransferListSchema(BaseSchema):
    items = fields.List(fields.Nested(FundTransferSchema), required=True)
    next_cursor = IdString()


class PendingWithdrawalSchema(FundTransferSchema):
    client_id = fields.String(required=True)


class PendingWithdrawalListSchema(BaseSchema):
    items = fields.List(fields.Nested(PendingWithdrawalSchema), required=True)
    next_cursor = IdString()


class TransferOutcomeSchema(BaseSchema):
    ref = fields.String(required=True)
    status = fields.Enum(
        TransferStatus, by_value=True, required=True, validate=validate.OneOf(FINAL_STATUSES)
    )
    amount = DecimalString(
        validate=[validate.Range(min=0, min_inclusive=False), validate_whole_paise],
        metadata={"description": "Required for a successful pay-in, which is credited with it."},
    )
    bank_reference = fields.String(validate=validate.Length(max=64))
    reason = fields.String(
        validate=validate.Length(max=200),
        metadata={"description": "Why the transfer failed. The client reads it."},
    )
