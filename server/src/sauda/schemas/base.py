"""The base schema and the field types that give the API its conventions."""

from datetime import datetime
from decimal import Decimal
from typing import Any

from marshmallow import Schema, ValidationError, fields

from sauda.domain.money import format_decimal
from sauda.domain.time import IST

MAX_DECIMAL = Decimal(10) ** 12
MAX_DECIMAL_PLACES = 4
MAX_TOKEN = 2**31 - 1


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.rstrip("_").split("_")
    return first_word + "".join(word.title() for word in other_words)


def validate_storable_text(text: str) -> None:
    """Refuse NUL and lone surrogates, which JSON can carry and PostgreSQL cannot store."""
    if any(character == "\0" or "\ud800" <= character <= "\udfff" for character in text):
        raise ValidationError("Contains a character that is not allowed.")


class BaseSchema(Schema):
    """Attributes are snake_case in Python and camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)
        if isinstance(field_obj, fields.String):
            field_obj.validators = [*field_obj.validators, validate_storable_text]


class DecimalString(fields.Decimal):
    """A finite decimal below 10^12 with at most four places, written as a string."""

    def _serialize(self, value: Decimal | None, *args: Any, **kwargs: Any) -> Any:
        return None if value is None else format_decimal(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Decimal:
        number = super()._deserialize(value, *args, **kwargs)
        if number.copy_abs() >= MAX_DECIMAL:
            raise ValidationError("That number is too large.")
        rounded = round(number, MAX_DECIMAL_PLACES)
        if rounded != number:
            raise ValidationError(f"Use at most {MAX_DECIMAL_PLACES} decimal places.")
        return rounded


class IdString(fields.Field[int]):
    """A row ID: an integer in Python and a string in JSON."""

    max_value = 2**63 - 1

    def _serialize(self, value: int | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else str(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> int:
        is_digits = isinstance(value, str) and value.isascii() and value.isdigit()
        if not is_digits or len(value) > 19 or int(value) > self.max_value:
            raise ValidationError("Not a valid ID.")
        return int(value)


class Token(IdString):
    """An instrument's token."""

    max_value = MAX_TOKEN


class Timestamp(fields.AwareDateTime):
    """An ISO 8601 time with an offset, written in IST to the millisecond."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else value.astimezone(IST).isoformat(timespec="milliseconds")

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        moment = super()._deserialize(value, *args, **kwargs)
        if not 1970 <= moment.year <= 2200:
            raise ValidationError("That date is out of range.")
        return moment


class ErrorSchema(BaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_messages = fields.Dict(fields.String(), fields.String(), data_key="fields")
