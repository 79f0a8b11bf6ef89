"""The top gainers, losers and instruments by traded value."""

import json
from datetime import date
from typing import Any

from sauda.domain.movers import MoverKind, rank_movers
from sauda.domain.universe import Universe
from sauda.models.base import db
from sauda.schemas.movers import MoverListSchema
from sauda.services.context import build_redis_key, get_now, get_redis
from sauda.services.instruments import get_instruments
from sauda.services.quotes.store import get_trading_date
from sauda.services.universe import list_traded_quotes

CACHE_LIFETIME_SECONDS = 10
LOCK_LIFETIME_SECONDS = 5


def get_serialized_movers(universe: Universe, kind: MoverKind) -> Any:
    """Return a serialised `MoverListSchema`. Every client and process shares one cached ranking."""
    trading_date = get_trading_date(universe.segment)
    key = build_redis_key(
        f"movers:{trading_date}:{universe.exchange}:{universe.segment}:{universe.contract_type}"
    )
    redis = get_redis()
    if cached := redis.get(key):
        return json.loads(cached)[kind]

    # One request ranks while the others wait, without holding a database connection.
    db.session.close()
    with redis.lock(f"{key}:lock", timeout=LOCK_LIFETIME_SECONDS, raise_on_release_error=False):
        if not (cached := redis.get(key)):
            cached = json.dumps(_build_lists(universe, trading_date))
            redis.set(key, cached, ex=CACHE_LIFETIME_SECONDS)
    return json.loads(cached)[kind]


def _build_lists(universe: Universe, trading_date: date) -> dict[MoverKind, Any]:
    quotes_by_kind = rank_movers(list_traded_quotes(universe))
    instruments = get_instruments({q.token for quotes in quotes_by_kind.values() for q in quotes})
    return {
        kind: MoverListSchema().dump(
            {
                "items": [{"instrument": instruments[q.token], "quote": q} for q in quotes],
                "trading_date": trading_date,
                "as_of": get_now(),
            }
        )
        for kind, quotes in quotes_by_kind.items()
    }
