"""Turns the feed's ticks into quotes and candles. Only the one active gateway calls this."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import select

from sauda.domain.enums import Segment
from sauda.domain.quotes import Quote, Tick, apply_tick, roll_over
from sauda.domain.time import get_ist_date
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.array_filter import build_array_filter
from sauda.services.circuit_limits import widen_moving_bands
from sauda.services.context import get_app_state, get_dependencies, get_now, get_today
from sauda.services.quotes import cache
from sauda.services.quotes.candle_buffer import CandleBuffer
from sauda.services.quotes.feed_state import record_live_segments
from sauda.services.quotes.store import get_last_quotes, load_stored_quotes, write_stored_quotes
from sauda.services.transactions import transaction

FLUSH_INTERVAL = timedelta(seconds=2)


@dataclass
class IngestionState:
    candles: CandleBuffer = field(default_factory=CandleBuffer)
    changed_tokens: set[int] = field(default_factory=set)
    flushed_at: datetime = field(default_factory=get_now)
    # Each ticking instrument's segment and price multiplier, reloaded after every flush.
    contract_terms: dict[int, tuple[Segment, Decimal]] = field(default_factory=dict)


def ingest_ticks(ticks: Sequence[Tick]) -> None:
    """Update Redis now, and PostgreSQL every `FLUSH_INTERVAL`. Call it with no ticks too."""
    state = get_app_state(IngestionState)
    if ticks:
        _apply_ticks(state, ticks)
    record_live_segments(get_dependencies().market_feed.get_live_segments())
    if get_now() - state.flushed_at >= FLUSH_INTERVAL:
        flush_market_data()


def store_last_prices(ticks: Sequence[Tick]) -> None:
    """Write today's prices straight to PostgreSQL, without volume or candles. Needs no Redis."""
    today = get_today()
    trade_by_token = {
        tick.token: Tick(tick.token, tick.ts, tick.price)
        for tick in ticks
        if tick.price is not None and get_ist_date(tick.ts) >= today
    }
    if trade_by_token:
        with transaction():
            write_stored_quotes(
                apply_tick(quote, trade_by_token[quote.token], price_multiplier=1)
                for quote in load_stored_quotes(list(trade_by_token))
            )


def flush_market_data() -> None:
    """Write the buffered candles and quotes to PostgreSQL. A failed write keeps them buffered."""
    state = get_app_state(IngestionState)
    state.flushed_at = get_now()
    if not state.changed_tokens:
        return
    with transaction():
        state.candles.write_candles()
        write_stored_quotes(get_last_quotes(state.changed_tokens).values())
        widen_moving_bands(state.changed_tokens)
    state.candles.clear()
    state.changed_tokens.clear()
    state.contract_terms.clear()


def _apply_ticks(state: IngestionState, ticks: Sequence[Tick]) -> None:
    tokens = {tick.token for tick in ticks}
    _load_contract_terms(state, tokens)
    quotes = get_last_quotes(tokens)
    changed_quotes: dict[int, Quote] = {}
    yesterday = get_today() - timedelta(days=1)

    for tick in ticks:
        if tick.token not in state.contract_terms:
            continue
        segment, price_multiplier = state.contract_terms[tick.token]
        previous = quotes.get(tick.token)
        tick_date = get_ist_date(tick.ts)
        if previous is None:
            if tick.price is None:
                continue
            previous = Quote(tick.token, segment, tick.price, tick.ts)
        elif tick.price is not None and tick_date <= min(yesterday, get_ist_date(previous.ts)):
            # A feed repeats each instrument's last trade, however old, when it reconnects.
            continue

        quote = apply_tick(previous, tick, price_multiplier)
        if tick.price is not None:
            state.candles.add_trade(quote, quote.volume - roll_over(previous, tick_date).volume)
        if quote != quotes.get(tick.token):
            quotes[tick.token] = changed_quotes[tick.token] = quote

    state.changed_tokens.update(changed_quotes)
    cache.write_quotes(changed_quotes.values())
    cache.write_depths({tick.token: tick.depth for tick in ticks if tick.depth is not None})


def _load_contract_terms(state: IngestionState, tokens: set[int]) -> None:
    if missing_tokens := list(tokens - state.contract_terms.keys()):
        rows = db.session.execute(
            select(Instrument.token, Instrument.segment, Instrument.price_multiplier).where(
                build_array_filter(Instrument.token, missing_tokens)
            )
        )
        for token, segment, price_multiplier in rows:
            state.contract_terms[token] = (segment, price_multiplier)
