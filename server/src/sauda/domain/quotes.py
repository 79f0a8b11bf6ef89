"""Market data, and how a tick changes the day's quote."""

from dataclasses import dataclass, replace
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sauda.domain.enums import Segment
from sauda.domain.time import get_ist_date

MAX_DEPTH_LEVELS = 5


class MarketState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    FEED_DOWN = "feedDown"


@dataclass(frozen=True, slots=True)
class DepthLevel:
    price: Decimal
    qty: int
    orders: int


@dataclass(frozen=True, slots=True)
class Depth:
    """At most `MAX_DEPTH_LEVELS` levels a side, best price first."""

    bids: tuple[DepthLevel, ...]
    asks: tuple[DepthLevel, ...]


@dataclass(frozen=True, slots=True)
class Tick:
    """One message of the feed. `price` is None when only `depth` or `oi` changed.

    The `day_` fields are the exchange's own totals. Where the feed supplies them they override the
    totals derived from trades, which miss whatever traded during an outage.
    """

    token: int
    ts: datetime
    price: Decimal | None = None
    qty: int = 0
    oi: int | None = None
    depth: Depth | None = None
    day_open: Decimal | None = None
    day_high: Decimal | None = None
    day_low: Decimal | None = None
    day_volume: int | None = None


@dataclass(frozen=True, slots=True)
class Quote:
    """`ts` is the last trade's time, and `close` the previous trading day's close.

    `open`, `high` and `low` are None until the day's first trade. `traded_value` is in rupees.
    """

    token: int
    segment: Segment
    ltp: Decimal
    ts: datetime
    open: Decimal | None = None
    high: Decimal | None = None
    low: Decimal | None = None
    close: Decimal | None = None
    volume: int = 0
    traded_value: Decimal = Decimal(0)
    oi: int | None = None

    @property
    def change_percent(self) -> Decimal | None:
        return (self.ltp - self.close) / self.close * 100 if self.close else None


def roll_over(quote: Quote, trading_date: date) -> Quote:
    """Return `quote` as it stands on `trading_date`: an earlier day's last price is the close."""
    if get_ist_date(quote.ts) >= trading_date:
        return quote
    return Quote(quote.token, quote.segment, quote.ltp, quote.ts, close=quote.ltp, oi=quote.oi)


def apply_tick(quote: Quote, tick: Tick, price_multiplier: Decimal | int) -> Quote:
    oi = quote.oi if tick.oi is None else tick.oi
    if tick.price is None:
        return replace(quote, oi=oi)

    quote = roll_over(quote, get_ist_date(tick.ts))
    volume = max(quote.volume, tick.day_volume) if tick.day_volume else quote.volume + tick.qty
    highs = [price for price in (quote.high, tick.day_high) if price is not None]
    lows = [price for price in (quote.low, tick.day_low) if price is not None]
    return Quote(
        token=quote.token,
        segment=quote.segment,
        ltp=tick.price,
        ts=tick.ts,
        open=tick.day_open or quote.open or tick.price,
        high=max([tick.price, *highs]),
        low=min([tick.price, *lows]),
        close=quote.close,
        volume=volume,
        traded_value=quote.traded_value + tick.price * (volume - quote.volume) * price_multiplier,
        oi=oi,
    )
