from marshmallow import fields, validate

from sauda.schemas.base import BaseSchema, DecimalString


class FundsSchema(BaseSchema):
    available = DecimalString(required=True)
    available_cash = DecimalString(required=True)
    cash = DecimalString(required=True)
    collateral = DecimalString(required=True)
    used_margin = DecimalString(required=True)
    order_margin = DecimalString(required=True)
    position_margin = DecimalString(required=True)
    blocked_premium = DecimalString(required=True)
    unrealised_loss = DecimalString(required=True)
    pending_withdrawals = DecimalString(required=True)
    payin_today = DecimalString(required=True)
    withdrawable_amount = DecimalString(required=True)


class RiskLimitsSchema(BaseSchema):
    daily_loss_limit = DecimalString(
        required=True,
        allow_none=True,
        validate=validate.Range(min=1, error="The limit must be at least ₹1."),
    )
    is_kill_switch_on = fields.Boolean(required=True)


class ScheduledRiskLimitsSchema(RiskLimitsSchema):
    effective_on = fields.Date(required=True)


class RiskStatusSchema(RiskLimitsSchema):
    day_pnl = DecimalString(required=True)
    scheduled = fields.Nested(ScheduledRiskLimitsSchema, required=True, allow_none=True)
