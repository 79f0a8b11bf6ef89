"""The latest quotes and market depth in Redis: one hash each, keyed by token."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from decimal import Decimal
from typing import cast

from sauda.domain.enums import Segment
from sauda.domain.quote_codec import encode_depth
from sauda.domain.quotes import Depth, Quote
from sauda.services.context import build_redis_key, get_redis

QUOTES_KEY = "quotes"
DEPTH_KEY = "depth"


def read_quote_records(tokens: Sequence[int]) -> dict[int, str]:
    """Return unparsed records, so that a caller can skip the ones that it has seen."""
    return _read_hash(QUOTES_KEY, tokens)


def write_quotes(quotes: Iterable[Quote]) -> None:
    _write_hash(QUOTES_KEY, {quote.token: format_quote_record(quote) for quote in quotes})


def write_missing_quotes(quotes: Iterable[Quote]) -> None:
    """Write only absent tokens, since the gateway may have written a newer quote meanwhile."""
    key = build_redis_key(QUOTES_KEY)
    with get_redis().pipeline(transaction=False) as pipeline:
        for quote in quotes:
            pipeline.hsetnx(key, str(quote.token), format_quote_record(quote))
        pipeline.execute()


def read_encoded_depths(tokens: Sequence[int]) -> dict[int, str]:
    return _read_hash(DEPTH_KEY, tokens)


def write_depths(depths: Mapping[int, Depth]) -> None:
    _write_hash(DEPTH_KEY, {token: encode_depth(token, depth) for token, depth in depths.items()})


def parse_quote_record(token: int, record: str) -> Quote:
    segment, ltp, ts, open_, high, low, close, volume, traded_value, oi = record.split(",")
    return Quote(
        token=token,
        segment=Segment(segment),
        ltp=Decimal(ltp),
        ts=datetime.fromisoformat(ts),
        open=Decimal(open_) if open_ else None,
        high=Decimal(high) if high else None,
        low=Decimal(low) if low else None,
        close=Decimal(close) if close else None,
        volume=int(volume),
        traded_value=Decimal(traded_value),
        oi=int(oi) if oi else None,
    )


def has_traded_since(record: str, start: datetime) -> bool:
    """Much faster than parsing `record`, and most options do not trade on a given day."""
    _, _, ts, _, _, _, _, volume, _, _ = record.split(",")
    return int(volume) > 0 and datetime.fromisoformat(ts) >= start


def format_quote_record(quote: Quote) -> str:
    trade = (quote.segment, quote.ltp, quote.ts.isoformat())
    day = (quote.open, quote.high, quote.low, quote.close, quote.volume, quote.traded_value)
    return ",".join("" if value is None else str(value) for value in (*trade, *day, quote.oi))


def _read_hash(name: str, tokens: Sequence[int]) -> dict[int, str]:
    if not tokens:
        return {}
    values = cast(list[bytes | None], get_redis().hmget(build_redis_key(name), list(tokens)))
    return {token: value.decode() for token, value in zip(tokens, values, strict=True) if value}


def _write_hash(name: str, values: Mapping[int, str]) -> None:
    if values:
        get_redis().hset(build_redis_key(name), mapping=dict(values.items()))
