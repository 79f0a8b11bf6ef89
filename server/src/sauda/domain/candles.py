"""How much history a page of candles holds, and its compact form."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from typing import NamedTuple

from sauda.domain.enums import CandleInterval
from sauda.domain.money import PRICE_SCALE


@dataclass(frozen=True)
class Resolution:
    span: timedelta
    """The length of one candle."""
    page_length: int
    """In sessions for intraday candles, and otherwise in candle spans."""

    @property
    def is_intraday(self) -> bool:
        return self.span < timedelta(days=1)


# Intraday pages hold whole sessions, at least two, because VWAP needs its session from the open
# and pivots need the session before.
STANDARD_RESOLUTIONS = {
    CandleInterval.ONE_MINUTE: Resolution(timedelta(minutes=1), 2),
    CandleInterval.FIVE_MINUTES: Resolution(timedelta(minutes=5), 5),
    CandleInterval.FIFTEEN_MINUTES: Resolution(timedelta(minutes=15), 12),
    CandleInterval.ONE_HOUR: Resolution(timedelta(hours=1), 40),
    CandleInterval.ONE_DAY: Resolution(timedelta(days=1), 450),
    CandleInterval.ONE_WEEK: Resolution(timedelta(weeks=1), 260),
}
DATA_SAVER_RESOLUTIONS = {
    CandleInterval.ONE_MINUTE: Resolution(timedelta(minutes=3), 2),
    CandleInterval.FIVE_MINUTES: Resolution(timedelta(minutes=10), 3),
    CandleInterval.FIFTEEN_MINUTES: Resolution(timedelta(minutes=30), 8),
    CandleInterval.ONE_HOUR: Resolution(timedelta(hours=2), 25),
    CandleInterval.ONE_DAY: Resolution(timedelta(days=1), 150),
    CandleInterval.ONE_WEEK: Resolution(timedelta(weeks=1), 100),
}


class AggregatedCandle(NamedTuple):
    start_time: datetime
    open: Decimal
    high: Decimal
    low: Decimal
    close: Decimal
    volume: int
    oi: int | None


@dataclass(frozen=True)
class CandleColumns:
    """Small differences in units of `price_unit`, which are short in JSON and compress well."""

    price_unit: Decimal
    t: list[int]
    o: list[int]
    h: list[int]
    l: list[int]  # noqa: E741
    c: list[int]
    v: list[int]
    oi: list[int | None] | None


def encode_candles(candles: Sequence[AggregatedCandle]) -> CandleColumns:
    """Encode `candles`, oldest first, as `CandleColumnsSchema` describes."""
    scaled_rows = [
        [int(price * PRICE_SCALE) for price in (candle.open, candle.high, candle.low, candle.close)]
        for candle in candles
    ]
    unit = math.gcd(*(price for row in scaled_rows for price in row)) or PRICE_SCALE
    rows = [[price // unit for price in row] for row in scaled_rows]
    previous_closes = [0, *(close for *_, close in rows)]
    minutes = [0, *(int(candle.start_time.timestamp()) // 60 for candle in candles)]
    has_oi = any(candle.oi is not None for candle in candles)
    return CandleColumns(
        price_unit=Decimal(unit) / PRICE_SCALE,
        t=[later - earlier for earlier, later in pairwise(minutes)],
        o=[row[0] - close for row, close in zip(rows, previous_closes, strict=False)],
        h=[high - max(open_, close) for open_, high, _, close in rows],
        l=[min(open_, close) - low for open_, _, low, close in rows],
        c=[close - open_ for open_, _, _, close in rows],
        v=[candle.volume for candle in candles],
        oi=[candle.oi for candle in candles] if has_oi else None,
    )
