"""Precomputes from daily candles what the scanner joins with live quotes."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import asdict
from datetime import timedelta
from itertools import groupby
from typing import Any

from sqlalchemy import Double, cast, delete, select
from sqlalchemy.dialects.postgresql import insert

from sauda.domain.enums import CandleInterval
from sauda.domain.scanner.baseline import DailyBar, compute_baseline
from sauda.domain.scanner.fields import compute_closing_values
from sauda.domain.time import get_ist_date
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.models.instrument import Instrument
from sauda.models.scan import DailyValues
from sauda.services.context import get_now
from sauda.services.instruments import build_unexpired_filter
from sauda.services.transactions import transaction

# About 400 sessions: more than 52 weeks, and enough for RSI to lose its dependence on the start.
HISTORY_LENGTH = timedelta(days=600)
BATCH_SIZE = 250
KEPT_SESSION_COUNT = 2


def refresh_daily_values(tokens: Iterable[int] | None = None) -> None:
    """Recompute the values of `tokens`, or of every unexpired instrument. Idempotent."""
    with transaction():
        expired_tokens = select(Instrument.token).where(~build_unexpired_filter())
        db.session.execute(delete(DailyValues).where(DailyValues.token.in_(expired_tokens)))
        if tokens is None:
            tokens = db.session.scalars(
                select(Instrument.token).where(build_unexpired_filter())
            ).all()

    sorted_tokens = sorted(set(tokens))
    for start in range(0, len(sorted_tokens), BATCH_SIZE):
        _refresh_batch(sorted_tokens[start : start + BATCH_SIZE])


def _refresh_batch(tokens: Sequence[int]) -> None:
    with transaction():
        rows = [row for token, bars in _load_bars(tokens) for row in _build_rows(token, bars)]
        # Without the range, PostgreSQL scans the whole table until it has statistics for it.
        is_in_range = DailyValues.token.between(min(tokens), max(tokens))
        db.session.execute(delete(DailyValues).where(is_in_range, DailyValues.token.in_(tokens)))
        if rows:
            # A conflict is a concurrent refresh, which read the same candles.
            db.session.connection().execute(insert(DailyValues).on_conflict_do_nothing(), rows)


def _load_bars(tokens: Sequence[int]) -> Iterator[tuple[int, list[DailyBar]]]:
    prices = (cast(price, Double) for price in (Candle.open, Candle.high, Candle.low, Candle.close))
    rows = db.session.execute(
        select(Candle.token, Candle.start_time, *prices, Candle.volume, Candle.oi)
        .where(Candle.token.in_(tokens), Candle.interval == CandleInterval.ONE_DAY)
        .where(Candle.start_time >= get_now() - HISTORY_LENGTH)
        .order_by(Candle.token, Candle.start_time)
    )
    for token, token_rows in groupby(rows, key=lambda row: row[0]):
        yield token, [DailyBar._make((get_ist_date(row[1]), *row[2:])) for row in token_rows]


def _build_rows(token: int, bars: list[DailyBar]) -> Iterator[dict[str, Any]]:
    for dropped_count in range(min(KEPT_SESSION_COUNT, len(bars))):
        history = bars[: len(bars) - dropped_count]
        yield {
            "token": token,
            "trade_date": history[-1].trade_date,
            **asdict(compute_baseline(history)),
            "closing_values": compute_closing_values(history),
        }
