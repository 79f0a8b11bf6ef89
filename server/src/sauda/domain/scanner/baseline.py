"""Summarises completed sessions, so that a scan needs one row of history per instrument."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple

from sauda.domain.scanner.rsi import compute_rsi_state

AVERAGE_VOLUME_SESSIONS = 20
_YEAR = timedelta(weeks=52)


class DailyBar(NamedTuple):
    trade_date: date
    open: float
    high: float
    low: float
    close: float
    volume: int
    oi: int | None


@dataclass(slots=True)
class Baseline:
    """Values over the sessions before the scanned one. None means too little history."""

    close: float | None = None
    high: float | None = None
    low: float | None = None
    oi: float | None = None
    average_volume: float | None = None
    year_high: float | None = None
    year_low: float | None = None
    # The live price is the last term of each moving average, so a sum holds one close fewer.
    close_sum_19: float | None = None
    close_sum_49: float | None = None
    close_sum_199: float | None = None
    min_range_3: float | None = None
    min_range_6: float | None = None
    average_gain: float | None = None
    average_loss: float | None = None


def compute_baseline(bars: Sequence[DailyBar]) -> Baseline:
    """Summarise `bars`, which are in date order, for the session that follows the last."""
    if not bars:
        return Baseline()
    last_bar = bars[-1]
    closes = [bar.close for bar in bars]
    year_start = last_bar.trade_date - _YEAR
    has_full_year = bars[0].trade_date <= year_start
    year_bars = [bar for bar in bars if bar.trade_date > year_start] if has_full_year else []
    volume_sum = _sum_last(
        [bar.volume for bar in bars[-AVERAGE_VOLUME_SESSIONS:]], AVERAGE_VOLUME_SESSIONS
    )
    rsi_state = compute_rsi_state(closes)
    return Baseline(
        close=last_bar.close,
        high=last_bar.high,
        low=last_bar.low,
        oi=last_bar.oi,
        average_volume=None if volume_sum is None else volume_sum / AVERAGE_VOLUME_SESSIONS,
        year_high=max((bar.high for bar in year_bars), default=None),
        year_low=min((bar.low for bar in year_bars), default=None),
        close_sum_19=_sum_last(closes, 19),
        close_sum_49=_sum_last(closes, 49),
        close_sum_199=_sum_last(closes, 199),
        min_range_3=_find_min_range(bars, 3),
        min_range_6=_find_min_range(bars, 6),
        average_gain=rsi_state.average_gain if rsi_state else None,
        average_loss=rsi_state.average_loss if rsi_state else None,
    )


def _sum_last(values: Sequence[float], count: int) -> float | None:
    return sum(values[-count:]) if len(values) >= count else None


def _find_min_range(bars: Sequence[DailyBar], count: int) -> float | None:
    return min(bar.high - bar.low for bar in bars[-count:]) if len(bars) >= count else None
