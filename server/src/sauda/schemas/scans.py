from typing import Any

from marshmallow import EXCLUDE, ValidationError, fields, post_load, validate, validates_schema

from sauda.domain.enums import Exchange, Segment
from sauda.domain.scanner.conditions import MAX_CONDITION_COUNT, ScanCondition, ScanOperator
from sauda.domain.scanner.fields import SCAN_FIELDS_BY_ID, FieldUnit
from sauda.domain.scanner.templates import PriceDirection
from sauda.domain.universe import ContractType, Universe
from sauda.schemas.base import BaseSchema, DecimalString, IdString, Timestamp
from sauda.schemas.movers import ComputedDecimalString, PricedInstrumentSchema

MAX_NAME_LENGTH = 40


class UniverseSchema(BaseSchema):
    exchange = fields.Enum(Exchange, by_value=True, required=True)
    segment = fields.Enum(Segment, by_value=True, required=True)
    contract_type = fields.Enum(ContractType, by_value=True, allow_none=True)

    @post_load
    def create_universe(self, data: dict[str, Any], **_: Any) -> Universe:
        return Universe(**data)


class ScanConditionSchema(BaseSchema):
    field = fields.String(required=True, metadata={"description": "A field ID of the catalogue."})
    op = fields.Enum(ScanOperator, by_value=True, required=True)
    value = DecimalString(required=True)

    @validates_schema
    def validate_field(self, data: dict[str, Any], **_: Any) -> None:
        field = SCAN_FIELDS_BY_ID.get(data["field"])
        if field is None:
            raise ValidationError("Choose a field from the list.", "field")
        if data["op"].is_crossing and not field.supports_crossing:
            raise ValidationError(f"Use above or below with {field.label}.", "op")

    @post_load
    def create_condition(self, data: dict[str, Any], **_: Any) -> ScanCondition:
        return ScanCondition(**data)


class ScanDefinitionSchema(BaseSchema):
    universe = fields.Nested(UniverseSchema, required=True)
    conditions = fields.List(
        fields.Nested(ScanConditionSchema),
        required=True,
        validate=validate.Length(
            1, MAX_CONDITION_COUNT, error="A scan takes {min} to {max} conditions."
        ),
    )


class ScanRunSchema(ScanDefinitionSchema):
    class Meta:
        # A saved scan can be sent as it is, with its name and last run.
        unknown = EXCLUDE

    scan_id = IdString(metadata={"description": "The saved scan whose lastRun to set."})


class ScanInputSchema(ScanDefinitionSchema):
    name = fields.String(
        required=True,
        validate=[
            validate.Regexp(r"\s*\S", error="Give the scan a name."),
            validate.Length(max=MAX_NAME_LENGTH, error="Use at most {max} characters."),
        ],
    )


class ScanSchema(ScanInputSchema):
    id = IdString(required=True)
    last_run = Timestamp(required=True, allow_none=True)


class ScanListSchema(BaseSchema):
    items = fields.List(fields.Nested(ScanSchema), required=True)


class ScanMatchSchema(PricedInstrumentSchema):
    field_values = fields.Dict(
        fields.String(), ComputedDecimalString(), data_key="values", required=True
    )


class ScanResultSchema(BaseSchema):
    items = fields.List(fields.Nested(ScanMatchSchema), required=True)
    match_count = fields.Integer(required=True)
    scanned_count = fields.Integer(required=True)
    trading_date = fields.Date(required=True)
    as_of = Timestamp(required=True)


class ScanFieldSchema(BaseSchema):
    id = fields.String(required=True)
    label = fields.String(required=True)
    description = fields.String(required=True)
    unit = fields.Enum(FieldUnit, by_value=True, required=True)
    supports_crossing = fields.Boolean(required=True)


class ScanTemplateSchema(BaseSchema):
    id = fields.String(required=True)
    direction = fields.Enum(PriceDirection, by_value=True, required=True)
    name = fields.String(required=True)
    description = fields.String(required=True)
    conditions = fields.List(fields.Nested(ScanConditionSchema), required=True)


class TemplateGroupSchema(BaseSchema):
    name = fields.String(required=True)
    default_segment = fields.Enum(Segment, by_value=True, required=True)
    templates = fields.List(fields.Nested(ScanTemplateSchema), required=True)


class ScanCatalogSchema(BaseSchema):
    scan_fields = fields.List(fields.Nested(ScanFieldSchema), data_key="fields", required=True)
    template_groups = fields.List(fields.Nested(TemplateGroupSchema), required=True)
