"""Wilder's relative strength index, kept as a state that one more close can advance."""

from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

RSI_PERIOD = 14


class RsiState(NamedTuple):
    average_gain: float
    average_loss: float


def compute_rsi_state(closes: Sequence[float], period: int = RSI_PERIOD) -> RsiState | None:
    """Return the state after the last close, or None with fewer than `period` + 1 closes."""
    changes = [current - previous for previous, current in pairwise(closes)]
    if len(changes) < period:
        return None
    state = RsiState(
        average_gain=sum(max(change, 0) for change in changes[:period]) / period,
        average_loss=sum(max(-change, 0) for change in changes[:period]) / period,
    )
    for change in changes[period:]:
        state = advance_rsi_state(state, change, period)
    return state


def advance_rsi_state(state: RsiState, change: float, period: int = RSI_PERIOD) -> RsiState:
    return RsiState(
        average_gain=(state.average_gain * (period - 1) + max(change, 0)) / period,
        average_loss=(state.average_loss * (period - 1) + max(-change, 0)) / period,
    )


def compute_rsi(state: RsiState) -> float | None:
    """Return the RSI, or None for a price that never moved, where it is undefined."""
    total = state.average_gain + state.average_loss
    return 100 * state.average_gain / total if total else None
