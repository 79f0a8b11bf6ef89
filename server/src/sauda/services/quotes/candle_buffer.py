"""Collects candles between writes, so that a burst of ticks costs one row a candle."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sqlalchemy import case, func, select
from sqlalchemy.dialects.postgresql import insert

from sauda.domain.enums import CandleInterval
from sauda.domain.quotes import Quote
from sauda.domain.time import combine_ist, get_ist_date
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.services.bulk_writes import build_row_source


@dataclass(slots=True)
class CandlePart:
    """The part of a candle that has traded since the last write."""

    token: int
    interval: CandleInterval
    start_time: datetime
    open: Decimal
    high: Decimal
    low: Decimal
    close: Decimal
    volume: int = 0
    oi: int | None = None


class CandleBuffer:
    def __init__(self) -> None:
        self._parts: dict[tuple[int, CandleInterval, datetime], CandlePart] = {}

    def add_trade(self, quote: Quote, qty: int) -> None:
        """Add a trade of `qty`, where `quote` is the quote after it."""
        minute = self._get_part(
            quote, CandleInterval.ONE_MINUTE, quote.ts.replace(second=0, microsecond=0)
        )
        minute.high = max(minute.high, quote.ltp)
        minute.low = min(minute.low, quote.ltp)
        minute.close, minute.oi = quote.ltp, quote.oi
        minute.volume += qty

        day = self._get_part(quote, CandleInterval.ONE_DAY, combine_ist(get_ist_date(quote.ts)))
        day.open = quote.open or quote.ltp
        day.high = quote.high or quote.ltp
        day.low = quote.low or quote.ltp
        day.close, day.volume, day.oi = quote.ltp, quote.volume, quote.oi

    def write_candles(self) -> None:
        """Merge the parts into the stored candles, within the caller's transaction."""
        if not self._parts:
            return
        names = CandlePart.__slots__
        rows = [{name: getattr(part, name) for name in names} for part in self._parts.values()]
        statement = insert(Candle).from_select(names, select(build_row_source(Candle, rows, names)))
        new = statement.excluded
        # A minute's part holds additional volume; a day's part holds the day's total.
        earlier_volume = case(
            (Candle.interval == CandleInterval.ONE_MINUTE, Candle.volume), else_=0
        )
        db.session.connection().execute(
            statement.on_conflict_do_update(
                index_elements=["token", "interval", "start_time"],
                set_={
                    "high": func.greatest(Candle.high, new.high),
                    "low": func.least(Candle.low, new.low),
                    "close": new.close,
                    "volume": earlier_volume + new.volume,
                    "oi": new.oi,
                },
            )
        )

    def clear(self) -> None:
        self._parts.clear()

    def _get_part(self, quote: Quote, interval: CandleInterval, start_time: datetime) -> CandlePart:
        key = (quote.token, interval, start_time)
        if key not in self._parts:
            price = quote.ltp
            self._parts[key] = CandlePart(*key, open=price, high=price, low=price, close=price)
        return self._parts[key]
