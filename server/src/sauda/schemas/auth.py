from marshmallow import fields, validate

from sauda.schemas.base import BaseSchema, Timestamp

validate_client_id = validate.Regexp(
    r"^[A-Za-z0-9]{1,20}$", error="A client ID has up to 20 letters and digits."
)
validate_pan = validate.Regexp(
    r"^[A-Za-z]{5}[0-9]{4}[A-Za-z]$", error="A PAN looks like ABCDE1234F."
)
validate_pin = validate.And(
    validate.Regexp(r"^[0-9]{4}$", error="A PIN has 4 digits."), validate.Length(equal=4)
)


class CodeRequestSchema(BaseSchema):
    client_id = fields.String(required=True, validate=validate_client_id)


class CodeVerificationSchema(CodeRequestSchema):
    code = fields.String(
        required=True, validate=validate.Regexp(r"^[0-9]{6}$", error="A code has 6 digits.")
    )
    device_name = fields.String(validate=validate.Length(1, 60))


class SignInSchema(BaseSchema):
    token = fields.String(required=True)
    expires_at = Timestamp(required=True)
    has_pin = fields.Boolean(required=True)
    client_id = fields.String(required=True)


class PinSchema(BaseSchema):
    pin = fields.String(required=True, validate=validate_pin)


class PinChangeSchema(PinSchema):
    current_pin = fields.String(required=True, validate=validate_pin)


class PinResetSchema(PinSchema):
    pan = fields.String(required=True, validate=validate_pan)


class DeviceSchema(BaseSchema):
    id = fields.UUID(required=True)
    device_name = fields.String(required=True)
    created_at = Timestamp(required=True)
    expires_at = Timestamp(required=True)
    is_current = fields.Boolean(required=True)


class DeviceListSchema(BaseSchema):
    items = fields.List(fields.Nested(DeviceSchema), required=True)
