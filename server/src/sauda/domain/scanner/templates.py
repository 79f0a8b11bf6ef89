"""The built-in scans."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from sauda.domain.enums import Segment
from sauda.domain.scanner.conditions import ScanCondition, ScanOperator

# No operator tests equality. One tick exceeds this percentage of any listed price.
_ZERO_TOLERANCE = "0.0001"


class PriceDirection(StrEnum):
    UP = "up"
    DOWN = "down"
    NONE = "none"


@dataclass(frozen=True)
class ScanTemplate:
    id: str
    direction: PriceDirection
    name: str
    description: str
    conditions: tuple[ScanCondition, ...]


@dataclass(frozen=True)
class TemplateGroup:
    name: str
    default_segment: Segment
    templates: tuple[ScanTemplate, ...]


def _create_template(
    template_id: str,
    direction: PriceDirection,
    name: str,
    description: str,
    *conditions: tuple[str, str, str],
) -> ScanTemplate:
    return ScanTemplate(
        template_id,
        direction,
        name,
        description,
        tuple(
            ScanCondition(field, ScanOperator(op), Decimal(value))
            for field, op, value in conditions
        ),
    )


_MOVES_TEMPLATES = (
    _create_template(
        "gap-up",
        PriceDirection.UP,
        "Gap up",
        "Opened over 1% above the last close",
        ("gapPct", "gt", "1"),
    ),
    _create_template(
        "gap-down",
        PriceDirection.DOWN,
        "Gap down",
        "Opened over 1% below the last close",
        ("gapPct", "lt", "-1"),
    ),
    _create_template(
        "open-equals-low",
        PriceDirection.UP,
        "Open = low",
        "Has not traded below its open",
        ("openToLowPct", "lt", _ZERO_TOLERANCE),
        ("rangePct", "gt", "0"),
    ),
    _create_template(
        "open-equals-high",
        PriceDirection.DOWN,
        "Open = high",
        "Has not traded above its open",
        ("highToOpenPct", "lt", _ZERO_TOLERANCE),
        ("rangePct", "gt", "0"),
    ),
    _create_template(
        "upper-circuit",
        PriceDirection.UP,
        "Upper circuit",
        "Trading at the upper circuit limit",
        ("upperCircuitPct", "lt", _ZERO_TOLERANCE),
    ),
    _create_template(
        "lower-circuit",
        PriceDirection.DOWN,
        "Lower circuit",
        "Trading at the lower circuit limit",
        ("lowerCircuitPct", "lt", _ZERO_TOLERANCE),
    ),
)
_BREAKOUTS_TEMPLATES = (
    _create_template(
        "year-high",
        PriceDirection.UP,
        "52-week high",
        "Above the highest price of the past year",
        ("yearHighPct", "gt", "0"),
    ),
    _create_template(
        "year-low",
        PriceDirection.DOWN,
        "52-week low",
        "Below the lowest price of the past year",
        ("yearLowPct", "lt", "0"),
    ),
    _create_template(
        "near-year-high",
        PriceDirection.UP,
        "Near 52-week high",
        "Less than 3% under the year's high",
        ("yearHighPct", "gt", "-3"),
        ("yearHighPct", "lt", "0"),
    ),
    _create_template(
        "near-year-low",
        PriceDirection.DOWN,
        "Near 52-week low",
        "Less than 3% over the year's low",
        ("yearLowPct", "lt", "3"),
        ("yearLowPct", "gt", "0"),
    ),
    _create_template(
        "above-previous-high",
        PriceDirection.UP,
        "Above previous high",
        "Trading above the previous day's high",
        ("previousHighPct", "gt", "0"),
    ),
    _create_template(
        "below-previous-low",
        PriceDirection.DOWN,
        "Below previous low",
        "Trading below the previous day's low",
        ("previousLowPct", "lt", "0"),
    ),
    _create_template(
        "narrow-range-4",
        PriceDirection.NONE,
        "Narrow range 4",
        "The narrowest range in 4 days",
        ("range4Ratio", "lt", "1"),
    ),
    _create_template(
        "narrow-range-7",
        PriceDirection.NONE,
        "Narrow range 7",
        "The narrowest range in 7 days",
        ("range7Ratio", "lt", "1"),
    ),
)
_VOLUME_TEMPLATES = (
    _create_template(
        "volume-spike",
        PriceDirection.NONE,
        "Volume spike",
        "More than twice the 20-day average volume",
        ("volumeRatio", "gt", "2"),
    ),
    _create_template(
        "rise-on-volume",
        PriceDirection.UP,
        "Rise on volume",
        "Up over 2% on 1.5 times the usual volume",
        ("changePct", "gt", "2"),
        ("volumeRatio", "gt", "1.5"),
    ),
    _create_template(
        "fall-on-volume",
        PriceDirection.DOWN,
        "Fall on volume",
        "Down over 2% on 1.5 times the usual volume",
        ("changePct", "lt", "-2"),
        ("volumeRatio", "gt", "1.5"),
    ),
)
_RSI_TEMPLATES = (
    _create_template(
        "rsi-above-70",
        PriceDirection.UP,
        "RSI above 70",
        "Overbought on the daily chart",
        ("rsi", "gt", "70"),
    ),
    _create_template(
        "rsi-below-30",
        PriceDirection.DOWN,
        "RSI below 30",
        "Oversold on the daily chart",
        ("rsi", "lt", "30"),
    ),
    _create_template(
        "rsi-leaves-oversold",
        PriceDirection.UP,
        "RSI leaves oversold",
        "RSI rose through 30 today",
        ("rsi", "crossesAbove", "30"),
    ),
    _create_template(
        "rsi-leaves-overbought",
        PriceDirection.DOWN,
        "RSI leaves overbought",
        "RSI fell through 70 today",
        ("rsi", "crossesBelow", "70"),
    ),
)
_AVERAGES_TEMPLATES = (
    _create_template(
        "crosses-above-sma-20",
        PriceDirection.UP,
        "Crosses above 20-day",
        "Price rose through its 20-day average today",
        ("sma20Pct", "crossesAbove", "0"),
    ),
    _create_template(
        "crosses-below-sma-20",
        PriceDirection.DOWN,
        "Crosses below 20-day",
        "Price fell through its 20-day average today",
        ("sma20Pct", "crossesBelow", "0"),
    ),
    _create_template(
        "crosses-above-sma-50",
        PriceDirection.UP,
        "Crosses above 50-day",
        "Price rose through its 50-day average today",
        ("sma50Pct", "crossesAbove", "0"),
    ),
    _create_template(
        "crosses-below-sma-50",
        PriceDirection.DOWN,
        "Crosses below 50-day",
        "Price fell through its 50-day average today",
        ("sma50Pct", "crossesBelow", "0"),
    ),
    _create_template(
        "crosses-above-sma-200",
        PriceDirection.UP,
        "Crosses above 200-day",
        "Price rose through its 200-day average today",
        ("sma200Pct", "crossesAbove", "0"),
    ),
    _create_template(
        "crosses-below-sma-200",
        PriceDirection.DOWN,
        "Crosses below 200-day",
        "Price fell through its 200-day average today",
        ("sma200Pct", "crossesBelow", "0"),
    ),
    _create_template(
        "golden-cross",
        PriceDirection.UP,
        "Golden cross",
        "The 50-day average rose through the 200-day",
        ("sma50To200Pct", "crossesAbove", "0"),
    ),
    _create_template(
        "death-cross",
        PriceDirection.DOWN,
        "Death cross",
        "The 50-day average fell through the 200-day",
        ("sma50To200Pct", "crossesBelow", "0"),
    ),
)
_OPEN_INTEREST_TEMPLATES = (
    _create_template(
        "long-build-up",
        PriceDirection.UP,
        "Long build-up",
        "Price up, open interest up over 3%",
        ("changePct", "gt", "0"),
        ("oiChangePct", "gt", "3"),
    ),
    _create_template(
        "short-build-up",
        PriceDirection.DOWN,
        "Short build-up",
        "Price down, open interest up over 3%",
        ("changePct", "lt", "0"),
        ("oiChangePct", "gt", "3"),
    ),
    _create_template(
        "long-unwinding",
        PriceDirection.DOWN,
        "Long unwinding",
        "Price down, open interest down over 3%",
        ("changePct", "lt", "0"),
        ("oiChangePct", "lt", "-3"),
    ),
    _create_template(
        "short-covering",
        PriceDirection.UP,
        "Short covering",
        "Price up, open interest down over 3%",
        ("changePct", "gt", "0"),
        ("oiChangePct", "lt", "-3"),
    ),
)

TEMPLATE_GROUPS = (
    TemplateGroup("Gaps and moves", Segment.EQ, _MOVES_TEMPLATES),
    TemplateGroup("Breakouts", Segment.EQ, _BREAKOUTS_TEMPLATES),
    TemplateGroup("Volume", Segment.EQ, _VOLUME_TEMPLATES),
    TemplateGroup("RSI", Segment.EQ, _RSI_TEMPLATES),
    TemplateGroup("Moving averages", Segment.EQ, _AVERAGES_TEMPLATES),
    TemplateGroup("Open interest", Segment.FO, _OPEN_INTEREST_TEMPLATES),
)
