from dataclasses import fields

from sqlalchemy import select

from sauda.adapters.fix.market_feed import FixMarketFeed
from sauda.domain.exchange_messages import InstrumentKey
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.array_filter import build_array_filter
from sauda.services.instruments import build_unexpired_filter


def update_subscriptions(feed: FixMarketFeed) -> None:
    """Subscribe to newly imported instruments, and forget the expired ones."""
    tokens = set(db.session.scalars(select(Instrument.token).where(build_unexpired_filter())))
    feed.remove_tokens(feed.tokens - tokens)
    if new_tokens := list(tokens - feed.tokens):
        rows = db.session.execute(
            select(*(getattr(Instrument, field.name) for field in fields(InstrumentKey)))
            .where(build_array_filter(Instrument.token, new_tokens))
            # Shares and the nearest contracts get their prices first.
            .order_by(Instrument.expiry.nulls_first())
        )
        feed.subscribe([InstrumentKey(*row) for row in rows])
