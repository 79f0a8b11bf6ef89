"""The values that a scan condition can test. Adding a field takes one entry in SCAN_FIELDS."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import StrEnum

from sauda.domain.scanner.baseline import Baseline, DailyBar, compute_baseline
from sauda.domain.scanner.rsi import RsiState, advance_rsi_state, compute_rsi

_RUPEES_PER_CRORE = 10_000_000
# Rounding removes float noise, so that a change of exactly 2% is not "above 2".
_DECIMAL_PLACES = 8


class FieldUnit(StrEnum):
    PRICE = "price"
    PERCENT = "percent"
    RATIO = "ratio"
    QUANTITY = "quantity"
    CRORE = "crore"
    POINTS = "points"


@dataclass(slots=True)
class Session:
    """One instrument's scanned session, with the baseline of the sessions before it."""

    baseline: Baseline
    ltp: float
    open: float
    high: float
    low: float
    previous_close: float | None
    volume: int
    oi: int | None
    traded_value: float | None = None
    circuit_low: float | None = None
    circuit_high: float | None = None


@dataclass(frozen=True)
class ScanField:
    id: str
    label: str
    description: str
    unit: FieldUnit
    formula: Callable[[Session], float | None]
    # False where daily candles cannot give the previous session's value.
    supports_crossing: bool = True

    def compute_value(self, session: Session) -> float | None:
        value = self.formula(session)
        return None if value is None else round(value, _DECIMAL_PLACES)


def _compute_ratio(numerator: float | None, denominator: float | None) -> float | None:
    return numerator / denominator if numerator is not None and denominator else None


def _compute_percent(value: float | None, base: float | None) -> float | None:
    return (value - base) / base * 100 if value is not None and base else None


def _compute_sma(session: Session, close_sum: float | None, period: int) -> float | None:
    return None if close_sum is None else (close_sum + session.ltp) / period


def _compute_sma_20(session: Session) -> float | None:
    return _compute_sma(session, session.baseline.close_sum_19, 20)


def _compute_sma_50(session: Session) -> float | None:
    return _compute_sma(session, session.baseline.close_sum_49, 50)


def _compute_sma_200(session: Session) -> float | None:
    return _compute_sma(session, session.baseline.close_sum_199, 200)


def _compute_live_rsi(session: Session) -> float | None:
    baseline = session.baseline
    if baseline.close is None or baseline.average_gain is None or baseline.average_loss is None:
        return None
    state = RsiState(baseline.average_gain, baseline.average_loss)
    return compute_rsi(advance_rsi_state(state, session.ltp - baseline.close))


SCAN_FIELDS = (
    ScanField("ltp", "Price", "The last traded price", FieldUnit.PRICE, lambda s: s.ltp),
    ScanField(
        "changePct",
        "Change",
        "Price against the previous close",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.ltp, s.previous_close),
    ),
    ScanField(
        "gapPct",
        "Opening gap",
        "Open against the previous close",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.open, s.previous_close),
    ),
    ScanField("volume", "Volume", "Quantity traded today", FieldUnit.QUANTITY, lambda s: s.volume),
    ScanField(
        "volumeRatio",
        "Volume vs average",
        "Volume as a multiple of its 20-day average",
        FieldUnit.RATIO,
        lambda s: _compute_ratio(s.volume, s.baseline.average_volume),
    ),
    ScanField(
        "tradedValueCr",
        "Traded value",
        "Value traded today, in crores",
        FieldUnit.CRORE,
        lambda s: _compute_ratio(s.traded_value, _RUPEES_PER_CRORE),
        supports_crossing=False,
    ),
    ScanField("rsi", "RSI(14)", "Daily RSI, from 0 to 100", FieldUnit.POINTS, _compute_live_rsi),
    ScanField(
        "yearHighPct",
        "From 52-week high",
        "Above 0 is a new high; −5 is 5% below it",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.ltp, s.baseline.year_high),
    ),
    ScanField(
        "yearLowPct",
        "From 52-week low",
        "Below 0 is a new low; 5 is 5% above it",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.ltp, s.baseline.year_low),
    ),
    ScanField(
        "sma20Pct",
        "From 20-day average",
        "Price against its 20-day moving average",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.ltp, _compute_sma_20(s)),
    ),
    ScanField(
        "sma50Pct",
        "From 50-day average",
        "Price against its 50-day moving average",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.ltp, _compute_sma_50(s)),
    ),
    ScanField(
        "sma200Pct",
        "From 200-day average",
        "Price against its 200-day moving average",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.ltp, _compute_sma_200(s)),
    ),
    ScanField(
        "sma50To200Pct",
        "50 vs 200-day average",
        "The 50-day average against the 200-day",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(_compute_sma_50(s), _compute_sma_200(s)),
    ),
    ScanField(
        "previousHighPct",
        "From previous high",
        "Price against the previous day's high",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.ltp, s.baseline.high),
    ),
    ScanField(
        "previousLowPct",
        "From previous low",
        "Price against the previous day's low",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.ltp, s.baseline.low),
    ),
    ScanField(
        "highToOpenPct",
        "High above open",
        "0 when the open is the day's high",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.high, s.open),
    ),
    ScanField(
        "openToLowPct",
        "Open above low",
        "0 when the open is the day's low",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.open, s.low),
    ),
    ScanField(
        "rangePct",
        "Day's range",
        "The day's high against its low",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.high, s.low),
    ),
    ScanField(
        "range4Ratio",
        "Range vs last 3 days",
        "Below 1 is the narrowest range in 4 days",
        FieldUnit.RATIO,
        lambda s: _compute_ratio(s.high - s.low, s.baseline.min_range_3),
    ),
    ScanField(
        "range7Ratio",
        "Range vs last 6 days",
        "Below 1 is the narrowest range in 7 days",
        FieldUnit.RATIO,
        lambda s: _compute_ratio(s.high - s.low, s.baseline.min_range_6),
    ),
    ScanField(
        "upperCircuitPct",
        "To upper circuit",
        "0 at the upper circuit limit",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.circuit_high, s.ltp),
        supports_crossing=False,
    ),
    ScanField(
        "lowerCircuitPct",
        "To lower circuit",
        "0 at the lower circuit limit",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.ltp, s.circuit_low),
        supports_crossing=False,
    ),
    ScanField("oi", "Open interest", "Open quantity", FieldUnit.QUANTITY, lambda s: s.oi),
    ScanField(
        "oiChangePct",
        "OI change",
        "Open interest against the previous day's",
        FieldUnit.PERCENT,
        lambda s: _compute_percent(s.oi, s.baseline.oi),
    ),
)
SCAN_FIELDS_BY_ID = {field.id: field for field in SCAN_FIELDS}


def compute_closing_values(bars: Sequence[DailyBar]) -> dict[str, float]:
    """Return each field's value at the close of the last bar. A crossing starts from these."""
    bar = bars[-1]
    baseline = compute_baseline(bars[:-1])
    session = Session(
        baseline, bar.close, bar.open, bar.high, bar.low, baseline.close, bar.volume, bar.oi
    )
    return {
        field.id: value
        for field in SCAN_FIELDS
        if (value := field.compute_value(session)) is not None
    }
