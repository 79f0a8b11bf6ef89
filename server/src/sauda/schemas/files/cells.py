"""The base schema of a file's row, and fields that read cells as spreadsheets write them."""

import re
from collections.abc import Mapping
from contextlib import suppress
from datetime import date, datetime, time
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache
from typing import Any, ClassVar, TypeVar

from marshmallow import Schema, ValidationError, fields, validate

from sauda.domain.time import IST

Member = TypeVar("Member", bound=StrEnum)
Value = TypeVar("Value")

CACHED_VALUE_COUNT = 4096
MAX_NUMBER = Decimal(10) ** 15
PLAIN_NUMBER = re.compile(r"-?(\d+\.?\d*|\.\d+)([eE][-+]?\d{1,2})?", re.ASCII)
GROUPED_NUMBER = re.compile(r"-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?", re.ASCII)
DATE_FORMATS = ("%d-%m-%y", "%d-%m-%Y", "%Y-%m-%d", "%d-%b-%y", "%d-%b-%Y", "%d-%B-%Y", "%b-%d-%Y")
TIME_FORMATS = ("%H:%M", "%H:%M:%S", "%I:%M %p", "%I:%M:%S %p")
DATE_AND_TIME = re.compile(r"(.+?)[ T](\d{1,2}:\d\d.*)")

POSITIVE = validate.Range(min=0, min_inclusive=False)
NOT_NEGATIVE = validate.Range(min=0)


class RowSchema(Schema):
    key_fields: ClassVar[tuple[str, ...]]
    """The fields that identify a record. Two rows of one file may not share them."""
    allows_unknown_columns: ClassVar[bool] = False

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.error_messages["required"] = "Must not be empty."

    def should_skip(self, cells: Mapping[str, str]) -> bool:
        """Return whether the row is of a kind that the file lists and Sauda does not trade."""
        return False

    def build_key(self, row: Mapping[str, Any]) -> str:
        values = (row[name] for name in self.key_fields)
        return "|".join(
            str(value.normalize() if isinstance(value, Decimal) else value) for value in values
        )

    def list_columns(self, *, required_only: bool = False) -> list[str]:
        return [
            field.data_key or name
            for name, field in self.fields.items()
            if field.required or not required_only
        ]


def parse_number(text: str) -> Decimal:
    text = text.removeprefix("₹").strip().replace("−", "-")
    if not (PLAIN_NUMBER.fullmatch(text) or GROUPED_NUMBER.fullmatch(text)):
        raise ValidationError("Must be a number with a decimal point, such as 1,23,456.78.")
    number = Decimal(text.replace(",", ""))
    if abs(number) >= MAX_NUMBER:
        raise ValidationError("Must be below 10^15.")
    return number


@lru_cache(maxsize=CACHED_VALUE_COUNT)
def parse_date(text: str) -> date:
    dashed_text = re.sub(r"[/., ]+", "-", text)
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            day = datetime.strptime(dashed_text, date_format).replace(tzinfo=IST).date()
            if 1900 <= day.year <= 2200:
                return day
    raise ValidationError("Must be a date: year first (2027-01-31) or day first (31/01/2027).")


@lru_cache(maxsize=CACHED_VALUE_COUNT)
def parse_time(text: str) -> time:
    for time_format in TIME_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(text, time_format).replace(tzinfo=IST).time()
    raise ValidationError("Must be a time in IST, such as 09:15.")


def parse_date_and_time(text: str) -> datetime:
    match = DATE_AND_TIME.fullmatch(text)
    day, time_of_day = match.groups() if match else (text, "00:00")
    return datetime.combine(parse_date(day), parse_time(time_of_day), IST)


class Cell(fields.Field[Value]):
    """A field whose value is immutable and depends only on the cell's text.

    A column repeats few texts, so each is parsed and validated once.
    """

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self._load_text = lru_cache(maxsize=CACHED_VALUE_COUNT)(super().deserialize)

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        return self._load_text(value) if isinstance(value, str) else super().deserialize(value)


class TextCell(Cell[str]):
    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> str:
        text = " ".join(value.split())
        if len(text) > 200 or not text.isprintable():
            raise ValidationError("Must be at most 200 printable characters.")
        return text


class CodeCell(TextCell):
    """A symbol or an ID, which is stored in upper case."""

    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(value).upper()


class NumberCell(Cell[Decimal]):
    def __init__(self, *, max_places: int = 4, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.max_places = max_places

    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> Decimal:
        number = parse_number(value)
        if round(number, self.max_places) != number:
            raise ValidationError(f"Must have at most {self.max_places} decimal places.")
        return number


class PercentCell(NumberCell):
    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> Decimal:
        percent = super()._deserialize(value.removesuffix("%"))
        if not 0 <= percent <= 100:
            raise ValidationError("Must be a percentage from 0 to 100.")
        return percent


class CountCell(Cell[int]):
    """A whole number from 0 to `max_value`, which is by default PostgreSQL's largest integer."""

    def __init__(self, *, max_value: int = 2**31 - 1, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.max_value = max_value

    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> int:
        number = parse_number(value)
        if number != int(number) or not 0 <= number <= self.max_value:
            raise ValidationError(f"Must be a whole number from 0 to {self.max_value}.")
        return int(number)


class VolumeCell(CountCell):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_value=10**12, **kwargs)


class DateCell(Cell[date]):
    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> date:
        return parse_date_and_time(value).date()


class TimeCell(Cell[time]):
    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> time:
        return parse_time(value)


class DateTimeCell(Cell[datetime]):
    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> datetime:
        return parse_date_and_time(value)


class ChoiceCell(Cell[Member]):
    def __init__(self, enum_type: type[Member], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.member_by_text = {member.value.lower(): member for member in enum_type}

    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> Member:
        if value.lower() not in self.member_by_text:
            raise ValidationError(f"Must be one of {', '.join(self.member_by_text.values())}.")
        return self.member_by_text[value.lower()]
