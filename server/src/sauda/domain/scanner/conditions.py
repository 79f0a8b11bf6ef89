"""Evaluates the conditions of a scan against one instrument's session."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from sauda.domain.scanner.fields import SCAN_FIELDS_BY_ID, Session

MAX_CONDITION_COUNT = 5


class ScanOperator(StrEnum):
    GT = "gt"
    LT = "lt"
    CROSSES_ABOVE = "crossesAbove"
    CROSSES_BELOW = "crossesBelow"

    @property
    def is_crossing(self) -> bool:
        return self in (ScanOperator.CROSSES_ABOVE, ScanOperator.CROSSES_BELOW)


@dataclass(frozen=True)
class ScanCondition:
    field: str
    op: ScanOperator
    value: Decimal


def match_conditions(
    conditions: Sequence[ScanCondition],
    session: Session,
    closing_values: Mapping[str, float | None],
) -> dict[str, float] | None:
    """Return the tested values by field ID if every condition holds, else None.

    `closing_values` holds the field values at the previous close. An unknown value never matches.
    """
    values = {}
    for condition in conditions:
        value = SCAN_FIELDS_BY_ID[condition.field].compute_value(session)
        if value is None or not _is_met(condition, value, closing_values.get(condition.field)):
            return None
        values[condition.field] = value
    return values


def _is_met(condition: ScanCondition, value: float, previous_value: float | None) -> bool:
    threshold = float(condition.value)
    match condition.op:
        case ScanOperator.GT:
            return value > threshold
        case ScanOperator.LT:
            return value < threshold
        case ScanOperator.CROSSES_ABOVE:
            return previous_value is not None and previous_value <= threshold < value
        case ScanOperator.CROSSES_BELOW:
            return previous_value is not None and previous_value >= threshold > value
