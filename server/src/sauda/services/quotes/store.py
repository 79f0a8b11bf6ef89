"""Reads and writes the latest quotes: Redis in front, PostgreSQL behind it."""

from collections.abc import Iterable, Sequence
from dataclasses import fields
from datetime import date

from sqlalchemy import select

from sauda.domain.enums import Segment
from sauda.domain.quotes import Quote, roll_over
from sauda.domain.time import combine_ist
from sauda.models.base import db
from sauda.models.stored_quote import StoredQuote
from sauda.services.array_filter import build_array_filter
from sauda.services.bulk_writes import upsert_rows
from sauda.services.calendar import get_calendar
from sauda.services.context import get_now
from sauda.services.quotes import cache
from sauda.services.transactions import run_after_commit, transaction

QUOTE_FIELD_NAMES = [field.name for field in fields(Quote)]


def get_quote(token: int) -> Quote | None:
    return get_quotes([token]).get(token)


def get_quotes(tokens: Iterable[int]) -> dict[int, Quote]:
    """Return the current quote of each token that has ever had a price."""
    quotes = get_last_quotes(tokens)
    dates = {segment: get_trading_date(segment) for segment in {q.segment for q in quotes.values()}}
    return {token: roll_over(quote, dates[quote.segment]) for token, quote in quotes.items()}


def get_last_quotes(tokens: Iterable[int]) -> dict[int, Quote]:
    """Return quotes as they stood on their last trade's day, without the rollover."""
    records = _read_records(list(set(tokens)))
    return {token: cache.parse_quote_record(token, record) for token, record in records.items()}


def list_quotes_traded_on(trading_date: date, tokens: Sequence[int]) -> list[Quote]:
    """Return the quotes of `tokens` that have a volume on `trading_date`, the current one."""
    start = combine_ist(trading_date)
    return [
        cache.parse_quote_record(token, record)
        for token, record in _read_records(tokens).items()
        if cache.has_traded_since(record, start)
    ]


def get_trading_date(segment: Segment) -> date:
    """Return the date that quotes describe: it changes at the segment's open, not at midnight."""
    return get_calendar().get_latest_session(segment, get_now()).trading_date


def save_quotes(quotes: Iterable[Quote]) -> None:
    """Replace quotes from a source other than the feed, such as an import or a bonus issue."""
    quote_list = list(quotes)
    with transaction():
        write_stored_quotes(quote_list)
        run_after_commit(lambda: cache.write_quotes(quote_list))


def write_stored_quotes(quotes: Iterable[Quote]) -> None:
    rows = [{name: getattr(quote, name) for name in QUOTE_FIELD_NAMES} for quote in quotes]
    upsert_rows(StoredQuote, rows)


def load_stored_quotes(tokens: Sequence[int]) -> list[Quote]:
    columns = [getattr(StoredQuote, name) for name in QUOTE_FIELD_NAMES]
    is_requested = build_array_filter(StoredQuote.token, tokens)
    return [Quote(*row) for row in db.session.execute(select(*columns).where(is_requested))]


def _read_records(tokens: Sequence[int]) -> dict[int, str]:
    """Read from Redis, and refill it from PostgreSQL with what it lacks."""
    records = cache.read_quote_records(tokens)
    if missing_tokens := [token for token in tokens if token not in records]:
        stored_quotes = load_stored_quotes(missing_tokens)
        cache.write_missing_quotes(stored_quotes)
        records.update((quote.token, cache.format_quote_record(quote)) for quote in stored_quotes)
    return records
