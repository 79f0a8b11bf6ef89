"""The wire format of the quote stream, described in docs/realtime.md. The app holds the decoder."""

from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from sauda.domain.enums import Segment
from sauda.domain.money import PRICE_SCALE
from sauda.domain.quotes import Depth, Quote
from sauda.domain.varint import encode_signed, encode_unsigned

SCALED_PAISA = PRICE_SCALE // 100

# The bits of a delta's field mask. The frequent ones are lowest, so they fit one character.
LTP_BIT = 1
VOLUME_BIT = 2
TIME_BIT = 4
OI_BIT = 8
SUB_PAISA_BIT = 16
HIGH_BIT = 32
LOW_BIT = 64

Snapshot = list[str | float | int | None]


class QuoteFrame(NamedTuple):
    """A quote as integers: prices times `PRICE_SCALE`, and `ts` in epoch seconds."""

    token: int
    segment: Segment
    ltp: int
    open: int | None
    high: int | None
    low: int | None
    close: int | None
    volume: int
    oi: int | None
    ts: int


def build_frame(quote: Quote) -> QuoteFrame:
    day_prices = (quote.open, quote.high, quote.low, quote.close)
    open_, high, low, close = (
        None if price is None else _scale_price(price) for price in day_prices
    )
    ltp, seconds = _scale_price(quote.ltp), int(quote.ts.timestamp())
    return QuoteFrame(
        quote.token, quote.segment, ltp, open_, high, low, close, quote.volume, quote.oi, seconds
    )


def encode_snapshots(frames: Iterable[QuoteFrame]) -> dict[str, list[Snapshot]]:
    """Return `[token, ltp, o, h, l, c, vol, oi, ts]` arrays by segment, with prices in rupees."""
    snapshots: dict[str, list[Snapshot]] = {}
    for frame in frames:
        prices = (frame.ltp, frame.open, frame.high, frame.low, frame.close)
        rupees = [None if price is None else price / PRICE_SCALE for price in prices]
        snapshot: Snapshot = [str(frame.token), *rupees, frame.volume, frame.oi, frame.ts]
        snapshots.setdefault(frame.segment.value, []).append(snapshot)
    return snapshots


def encode_delta(previous: QuoteFrame, current: QuoteFrame) -> str | None:
    """Return the delta from `previous` to `current`, or None if the change needs a snapshot.

    The delta is empty when the frames are equal.
    """
    if _get_snapshot_only_fields(previous) != _get_snapshot_only_fields(current):
        return None

    ltp = current.ltp - previous.ltp
    high = (current.high or 0) - (previous.high or 0)
    low = (current.low or 0) - (previous.low or 0)
    is_sub_paisa = any(change % SCALED_PAISA for change in (ltp, high, low))
    price_unit = 1 if is_sub_paisa else SCALED_PAISA
    changes = {
        LTP_BIT: ltp // price_unit,
        VOLUME_BIT: current.volume - previous.volume,
        TIME_BIT: current.ts - previous.ts,
        OI_BIT: (current.oi or 0) - (previous.oi or 0),
        HIGH_BIT: high // price_unit,
        LOW_BIT: low // price_unit,
    }
    mask = sum(bit for bit, change in changes.items() if change) + SUB_PAISA_BIT * is_sub_paisa
    if mask == 0:
        return ""
    header = encode_unsigned(current.token) + encode_unsigned(mask)
    return header + encode_signed(change for change in changes.values() if change)


def encode_depth(token: int, depth: Depth) -> str:
    """Encode the token, both level counts, then each level's price step, quantity and orders."""
    levels = (*depth.bids, *depth.asks)
    prices = [_scale_price(level.price) for level in levels]
    values: list[int] = []
    for level, price, previous_price in zip(levels, prices, [0, *prices], strict=False):
        values += (price - previous_price, level.qty, level.orders)
    header = (token, len(depth.bids), len(depth.asks))
    return "".join(map(encode_unsigned, header)) + encode_signed(values)


def _get_snapshot_only_fields(frame: QuoteFrame) -> tuple[object, ...]:
    return frame.open, frame.close, frame.high is None, frame.low is None, frame.oi is None


def _scale_price(price: Decimal) -> int:
    return round(price * PRICE_SCALE)
