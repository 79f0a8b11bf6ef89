"""Generates ticks for the unscripted instruments.

Each step continues from the quote store, so a restart, an import or a bonus issue needs no
handling here. Watched instruments tick several times a second and the rest take turns, which keeps
the cost of a step the same for 1,000 instruments and for 100,000.
"""

import random
from collections.abc import Collection, Iterable
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from decimal import Decimal

from sqlalchemy import select

from dev.server.exchange.listing import Listing
from sauda.domain.enums import CandleInterval, Segment
from sauda.domain.quotes import Depth, Quote, Tick
from sauda.domain.time import combine_ist, get_ist_date
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.models.instrument import Instrument
from sauda.services.calendar import get_calendar
from sauda.services.quotes.store import get_quotes

RANDOM_SEED = 2027
STEP_INTERVAL = timedelta(milliseconds=250)
BACKGROUND_INTERVAL = timedelta(seconds=2)
BACKGROUND_BATCH_SIZE = 40
LISTING_LIFETIME = timedelta(minutes=10)
WATCHED_TICK_PROBABILITY = 0.6
NEVER = datetime.min.replace(tzinfo=UTC)


class RandomMarket:
    def __init__(self) -> None:
        self._generator = random.Random(RANDOM_SEED)
        self._listings: dict[int, Listing] = {}
        self._stepped_at = self._background_stepped_at = self._listings_loaded_at = NEVER
        # The last token served, for the instruments without an underlying and those with one.
        self._background_cursors = {False: 0, True: 0}

    def generate_ticks(
        self,
        watched_tokens: Collection[int],
        scripted_tokens: set[int],
        live_segments: set[Segment],
        now: datetime,
    ) -> list[Tick]:
        if now - self._stepped_at < STEP_INTERVAL:
            return []
        self._stepped_at = now
        open_segments = [
            segment for segment in live_segments if get_calendar().is_open(segment, now)
        ]
        if not open_segments:
            return []

        tokens = {
            token for token in watched_tokens if self._generator.random() < WATCHED_TICK_PROBABILITY
        }
        if now - self._background_stepped_at >= BACKGROUND_INTERVAL:
            self._background_stepped_at = now
            tokens.update(self._take_background_tokens(open_segments))
        listings = self._get_listings(tokens - scripted_tokens, now)
        underlying_tokens = {each.instrument.underlying_token or 0 for each in listings} - {0}
        # Underlyings come first, so that their derivatives follow the price of this step.
        listings = self._get_listings(underlying_tokens - scripted_tokens, now) + [
            listing for listing in listings if listing.instrument.token not in underlying_tokens
        ]
        quotes = get_quotes(tokens | underlying_tokens)

        ticks: dict[int, Tick] = {}
        for listing in listings:
            instrument = listing.instrument
            is_expired = instrument.expiry is not None and instrument.expiry < get_ist_date(now)
            if (
                instrument.token in quotes
                and instrument.segment in open_segments
                and not is_expired
            ):
                tick = self._generate_tick(listing, quotes, ticks, now)
                if tick.price and instrument.token in watched_tokens:
                    tick = replace(tick, depth=listing.generate_depth(tick.price, self._generator))
                ticks[instrument.token] = tick
        return list(ticks.values())

    def generate_depth(self, token: int, price: Decimal, now: datetime) -> Depth | None:
        (listing,) = self._get_listings([token], now)
        return listing.generate_depth(price, self._generator)

    def _generate_tick(
        self, listing: Listing, quotes: dict[int, Quote], ticks: dict[int, Tick], now: datetime
    ) -> Tick:
        quote = quotes[listing.instrument.token]
        underlying = quotes.get(listing.instrument.underlying_token or 0)
        if underlying is None:
            return listing.generate_tick(quote, None, now, self._generator)
        if listing.link_parameter is None:
            previous_session = get_calendar().get_latest_session(
                quote.segment, combine_ist(get_ist_date(now))
            )
            listing.link_to_underlying(quote, underlying, previous_session.closes_at)
        spot = ticks[underlying.token].price if underlying.token in ticks else underlying.ltp
        return listing.generate_tick(quote, spot, now, self._generator)

    def _take_background_tokens(self, segments: list[Segment]) -> list[int]:
        tokens: list[int] = []
        for has_underlying, cursor in self._background_cursors.items():
            batch = db.session.scalars(
                select(Instrument.token)
                .where(
                    Instrument.token > cursor,
                    Instrument.segment.in_(segments),
                    Instrument.underlying_token.is_not(None) == has_underlying,
                )
                .order_by(Instrument.token)
                .limit(BACKGROUND_BATCH_SIZE)
            ).all()
            is_last_batch = len(batch) < BACKGROUND_BATCH_SIZE
            self._background_cursors[has_underlying] = 0 if is_last_batch else batch[-1]
            tokens += batch
        return tokens

    def _get_listings(self, tokens: Iterable[int], now: datetime) -> list[Listing]:
        if now - self._listings_loaded_at >= LISTING_LIFETIME:
            self._listings, self._listings_loaded_at = {}, now
        sorted_tokens = sorted(tokens)
        if missing_tokens := [token for token in sorted_tokens if token not in self._listings]:
            self._listings.update(_load_listings(missing_tokens, now))
        return [self._listings[token] for token in sorted_tokens if token in self._listings]


def _load_listings(tokens: list[int], now: datetime) -> dict[int, Listing]:
    previous_volume = (
        select(Candle.volume)
        .where(
            Candle.token == Instrument.token,
            Candle.interval == CandleInterval.ONE_DAY,
            Candle.start_time < combine_ist(get_ist_date(now)),
        )
        .order_by(Candle.start_time.desc())
        .limit(1)
        .scalar_subquery()
    )
    # A session of its own, because these rows outlive the caller's and must not expire with it.
    with db.session.session_factory() as session:
        rows = session.execute(
            select(Instrument, previous_volume).where(Instrument.token.in_(tokens))
        )
        return {instrument.token: Listing(instrument, volume or 0) for instrument, volume in rows}
