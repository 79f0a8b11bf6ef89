"""The rows of the back office's files about plans and clients."""

import re
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from sauda.domain.enums import ClientStatus, Exchange, FeeKind, Segment
from sauda.schemas.auth import validate_client_id, validate_pan
from sauda.schemas.files.cells import (
    NOT_NEGATIVE,
    POSITIVE,
    ChoiceCell,
    CodeCell,
    CountCell,
    NumberCell,
    RowSchema,
    TextCell,
)

validate_plan_id = validate.Regexp(r"^[a-z0-9_-]+$", error="Use letters, digits, - and _.")


class PlanIdCell(TextCell):
    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(value).lower()


class SegmentsCell(fields.Field[list[Segment]]):
    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> list[Segment]:
        cell = ChoiceCell(Segment)
        segments = {cell.deserialize(name) for name in re.findall(r"[^\s,;|]+", value)}
        return [segment for segment in Segment if segment in segments]


class PhoneNumberCell(fields.Field[str]):
    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> str:
        match = re.fullmatch(r"(?:\+?91|0)?([6-9][0-9]{9})", re.sub(r"[\s-]", "", value))
        if match is None:
            raise ValidationError(
                "Must be a 10-digit Indian mobile number. In Excel, format the column as text."
            )
        return f"+91{match[1]}"


class FeeRuleRowSchema(RowSchema):
    key_fields = ("plan_id", "exchange", "segment")

    plan_id = PlanIdCell(data_key="plan", required=True, validate=validate_plan_id)
    name = TextCell(required=True)
    depository_charge = NumberCell(required=True, max_places=2, validate=NOT_NEGATIVE)
    exchange = ChoiceCell(Exchange, required=True)
    segment = ChoiceCell(Segment, required=True)
    kind = ChoiceCell(FeeKind, required=True)
    amount = NumberCell(required=True, validate=NOT_NEGATIVE)
    cap = NumberCell(load_default=None, max_places=2, validate=NOT_NEGATIVE)


class ClientRowSchema(RowSchema):
    key_fields = ("id",)

    id = CodeCell(data_key="client_id", required=True, validate=validate_client_id)
    name = TextCell(required=True)
    status = ChoiceCell(ClientStatus, required=True)
    plan_id = PlanIdCell(data_key="plan", required=True)
    segments_enabled = SegmentsCell(data_key="segments", required=True)
    pan = CodeCell(required=True, validate=validate_pan)
    phone_number = PhoneNumberCell(data_key="phone", load_default=None)
    email = TextCell(load_default=None, validate=validate.Email())

    @validates_schema
    def check_contact(self, row: dict[str, Any], **_: Any) -> None:
        if row["phone_number"] is None and row["email"] is None:
            raise ValidationError("A client needs a phone or an e-mail to sign in.", "phone")


class OpeningBalanceRowSchema(RowSchema):
    key_fields = ("client_id",)

    client_id = CodeCell(required=True)
    cash = NumberCell(required=True, max_places=2)
    collateral = NumberCell(load_default=None, max_places=2, validate=NOT_NEGATIVE)


class OpeningHoldingRowSchema(RowSchema):
    key_fields = ("client_id", "exchange", "symbol")

    client_id = CodeCell(required=True)
    exchange = ChoiceCell(Exchange, required=True)
    symbol = CodeCell(required=True)
    qty = CountCell(required=True, validate=POSITIVE)
    avg_cost = NumberCell(required=True, validate=validate.Range(0, 10**6))
    collateral_qty = CountCell(data_key="pledged_qty", load_default=0)

    @validates_schema
    def check_pledged_qty(self, row: dict[str, Any], **_: Any) -> None:
        if row["collateral_qty"] > row["qty"]:
            raise ValidationError("Must not exceed qty.", "pledged_qty")
