"""Pages of candles, aggregated in PostgreSQL from the stored 1-minute and daily ones."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, case, exists, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import InstrumentedAttribute

from sauda.domain.candles import (
    DATA_SAVER_RESOLUTIONS,
    STANDARD_RESOLUTIONS,
    AggregatedCandle,
    CandleColumns,
    Resolution,
    encode_candles,
)
from sauda.domain.enums import CandleInterval, Segment
from sauda.domain.time import combine_ist, get_ist_date
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.services.calendar import get_calendar
from sauda.services.context import get_now
from sauda.services.instruments import get_instrument

# Daily and weekly candles are aligned to midnight IST of this Monday.
CALENDAR_ORIGIN = combine_ist(date(2001, 1, 1))


@dataclass(frozen=True)
class CandlePage:
    candles: CandleColumns
    span_minutes: int
    aligned_to: datetime
    has_older: bool


def get_candle_page(
    token: int,
    interval: CandleInterval,
    *,
    is_data_saver: bool,
    before: datetime | None = None,
    since: datetime | None = None,
) -> CandlePage:
    """Return the newest page before `before`, without the candles that precede `since`."""
    segment = get_instrument(token).segment
    resolution = (DATA_SAVER_RESOLUTIONS if is_data_saver else STANDARD_RESOLUTIONS)[interval]
    if resolution.is_intraday:
        stored_interval = CandleInterval.ONE_MINUTE
        origin = get_calendar().get_latest_session(segment, get_now()).opens_at
    else:
        stored_interval, origin = CandleInterval.ONE_DAY, CALENDAR_ORIGIN
    filters = [Candle.token == token, Candle.interval == stored_interval]
    if before is not None:
        filters.append(Candle.start_time < before)

    candles, has_older = [], False
    if last_time := db.session.scalar(select(func.max(Candle.start_time)).where(*filters)):
        start_time = _get_page_start(segment, resolution, last_time)
        start_time = max(start_time, since or start_time)
        bucket = _build_bucket(segment, resolution, origin, start_time, last_time)
        candles = _aggregate_candles(bucket, [*filters, Candle.start_time >= start_time])
        has_older = db.session.scalars(
            select(exists().where(*filters, Candle.start_time < start_time))
        ).one()
    return CandlePage(
        candles=encode_candles(candles),
        span_minutes=resolution.span // timedelta(minutes=1),
        aligned_to=origin,
        has_older=has_older,
    )


def _get_page_start(segment: Segment, resolution: Resolution, last_time: datetime) -> datetime:
    if not resolution.is_intraday:
        last_start = last_time - (last_time - CALENDAR_ORIGIN) % resolution.span
        return last_start - resolution.span * (resolution.page_length - 1)
    last_date = get_ist_date(last_time)
    # Two calendar days a session, and a week to spare, cover any run of weekends and holidays.
    earliest_date = last_date - timedelta(days=2 * resolution.page_length + 7)
    sessions = get_calendar().list_sessions(segment, earliest_date, last_date)
    page_sessions = sessions[-resolution.page_length :]
    return combine_ist(page_sessions[0].trading_date if page_sessions else last_date)


def _build_bucket(
    segment: Segment,
    resolution: Resolution,
    origin: datetime,
    start_time: datetime,
    last_time: datetime,
) -> ColumnElement[datetime]:
    """Build the start of a row's candle: a whole number of spans after its session's open."""
    row_origin: ColumnElement[datetime] = literal(origin)
    if resolution.is_intraday:
        dates = get_ist_date(start_time), get_ist_date(last_time)
        # Every span divides a day, so only sessions with unusual hours need their own origin.
        exceptions = [
            (Candle.start_time.between(session.opens_at, session.closes_at), session.opens_at)
            for session in get_calendar().list_sessions(segment, *dates)
            if (session.opens_at - origin) % resolution.span
        ]
        if exceptions:
            row_origin = case(*exceptions, else_=origin)
    return func.date_bin(resolution.span, Candle.start_time, row_origin)


def _aggregate_candles(
    bucket: ColumnElement[datetime], filters: list[ColumnElement[bool]]
) -> list[AggregatedCandle]:
    def select_first(column: InstrumentedAttribute[Any], order: ColumnElement[Any]) -> Any:
        return func.array_agg(aggregate_order_by(column, order))[1]

    rows = db.session.execute(
        select(
            bucket.label("bucket"),
            select_first(Candle.open, Candle.start_time.asc()),
            func.max(Candle.high),
            func.min(Candle.low),
            select_first(Candle.close, Candle.start_time.desc()),
            func.sum(Candle.volume).cast(BigInteger),
            select_first(Candle.oi, Candle.start_time.desc()),
        )
        .where(*filters)
        .group_by("bucket")
        .order_by("bucket")
    )
    return [AggregatedCandle(*row) for row in rows]
