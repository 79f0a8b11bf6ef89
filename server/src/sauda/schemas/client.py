from marshmallow import fields

from sauda.domain.enums import Exchange, FeeKind, Segment, Theme
from sauda.schemas.base import BaseSchema, DecimalString


class FeeRuleSchema(BaseSchema):
    exchange = fields.Enum(Exchange, by_value=True, required=True)
    segment = fields.Enum(Segment, by_value=True, required=True)
    kind = fields.Enum(FeeKind, by_value=True, required=True)
    amount = DecimalString(required=True)
    cap = DecimalString(required=True, allow_none=True)


class PlanSchema(BaseSchema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    depository_charge = DecimalString(required=True)
    fee_rules = fields.List(fields.Nested(FeeRuleSchema), required=True)


class ClientSchema(BaseSchema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    plan_id = fields.String(required=True)
    plan = fields.Nested(PlanSchema, required=True)
    segments_enabled = fields.List(fields.Enum(Segment, by_value=True), required=True)
    theme = fields.Enum(Theme, by_value=True, required=True)
    data_saver = fields.Boolean(required=True)
    hints_on = fields.Boolean(required=True)


class ClientPreferencesSchema(BaseSchema):
    theme = fields.Enum(Theme, by_value=True)
    data_saver = fields.Boolean()
    hints_on = fields.Boolean()


class BrokerSchema(BaseSchema):
    registered_name = fields.String(required=True)
    sebi_registration_number = fields.String(required=True)
    exchange_member_ids = fields.String(required=True)
    support_email = fields.String(required=True)
    support_phone = fields.String(required=True)
    grievance_email = fields.String(required=True)
    risk_disclosure = fields.String(required=True)
    are_prices_simulated = fields.Boolean(required=True)
