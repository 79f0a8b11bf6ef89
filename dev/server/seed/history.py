"""Generates price history as a seeded random walk."""

import math
import random
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple

from sauda.domain.calendar import Session
from sauda.domain.time import combine_ist

MINUTE = timedelta(minutes=1)
OPENING_GAP_FRACTION = 0.4


class Bar(NamedTuple):
    start_time: datetime
    end_time: datetime
    open: float
    high: float
    low: float
    close: float
    volume: float

    @property
    def prices(self) -> tuple[float, float, float, float]:
        return self.open, self.high, self.low, self.close


@dataclass(frozen=True)
class History:
    """The last daily bar is the latest session's, as far as it has traded."""

    days: list[Bar]
    minutes: list[Bar]

    def derive_history(
        self, compute_price: Callable[[float, datetime], float], volume_ratio: float
    ) -> "History":
        """Return the history of a price that rises or falls steadily with this one."""

        def derive_bar(bar: Bar) -> Bar:
            prices = [compute_price(price, bar.end_time) for price in bar.prices]
            open_, high, low, close = prices[0], max(prices), min(prices), prices[-1]
            volume = bar.volume * volume_ratio
            return Bar(bar.start_time, bar.end_time, open_, high, low, close, volume)

        return History([*map(derive_bar, self.days)], [*map(derive_bar, self.minutes)])

    def scale_history(self, price_ratio: float, volume_ratio: float = 1) -> "History":
        return self.derive_history(lambda price, _: price * price_ratio, volume_ratio)

    def keep_recent_days(self, day_count: int, minute_day_count: int) -> "History":
        days = self.days[-day_count:]
        if minute_day_count == 0:
            return History(days, [])
        first_time = days[-minute_day_count].start_time
        return History(days, [bar for bar in self.minutes if bar.start_time >= first_time])


def generate_history(
    seed: str,
    sessions: Sequence[Session],
    now: datetime,
    *,
    previous_close: float,
    daily_volatility: float,
    daily_volume: float,
    minute_day_count: int,
) -> History:
    """Return daily bars for `sessions`, the last `minute_day_count` of them built from minutes."""
    generator = random.Random(seed)
    daily_drift = generator.gauss(0.03, 0.04) * daily_volatility
    days: list[Bar] = []
    minutes: list[Bar] = []
    price = 1.0

    for index, session in enumerate(sessions):
        price *= math.exp(generator.gauss(daily_drift, daily_volatility * OPENING_GAP_FRACTION))
        session_length = session.closes_at - session.opens_at
        step = MINUTE if index >= len(sessions) - minute_day_count else session_length
        step_count = session_length // step
        deviation = daily_volatility / math.sqrt(step_count)
        step_volume = daily_volume * generator.lognormvariate(0, 0.45) / step_count

        bars: list[Bar] = []
        start_time = session.opens_at
        while start_time < session.closes_at and start_time <= now:
            close = price * math.exp(generator.gauss(0, deviation))
            high = max(price, close) * (1 + generator.random() * deviation / 2)
            low = min(price, close) * (1 - generator.random() * deviation / 2)
            volume = step_volume * (0.3 + 1.4 * generator.random())
            bars.append(
                Bar(start_time, min(start_time + step, now), price, high, low, close, volume)
            )
            price, start_time = close, start_time + step
        days.append(_merge_bars(combine_ist(session.trading_date), bars))
        if step == MINUTE:
            minutes += bars

    return History(days, minutes).scale_history(previous_close / days[-2].close)


def _merge_bars(start_time: datetime, bars: Sequence[Bar]) -> Bar:
    high, low = max(bar.high for bar in bars), min(bar.low for bar in bars)
    volume = sum(bar.volume for bar in bars)
    return Bar(start_time, bars[-1].end_time, bars[0].open, high, low, bars[-1].close, volume)
