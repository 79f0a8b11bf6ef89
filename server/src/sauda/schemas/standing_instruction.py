from marshmallow import fields

from sauda.domain.enums import Side
from sauda.domain.standing_instructions import InstructionKind
from sauda.models.standing_instruction import InstructionStatus
from sauda.schemas.base import BaseSchema, DecimalString, IdString, Timestamp, Token
from sauda.schemas.instrument import InstrumentSummarySchema


class InstructionTermsSchema(BaseSchema):
    kind = fields.Enum(InstructionKind, by_value=True, required=True)
    lower_trigger = DecimalString(allow_none=True)
    upper_trigger = DecimalString(allow_none=True)
    side = fields.Enum(Side, by_value=True, allow_none=True)
    qty = fields.Integer(strict=True, allow_none=True)
    price = DecimalString(allow_none=True, metadata={"description": "Null for a market order."})


class InstructionRequestSchema(InstructionTermsSchema):
    client_instruction_id = fields.UUID(required=True)
    token = Token(required=True)


class StandingInstructionSchema(InstructionTermsSchema):
    id = IdString(required=True)
    instrument = fields.Nested(InstrumentSummarySchema, required=True)
    status = fields.Enum(InstructionStatus, by_value=True, required=True)
    outcome = fields.String(required=True, allow_none=True)
    order_id = IdString(required=True, allow_none=True)
    expires_on = fields.Date(required=True)
    updated_at = Timestamp(required=True)


class StandingInstructionListSchema(BaseSchema):
    items = fields.List(fields.Nested(StandingInstructionSchema), required=True)
