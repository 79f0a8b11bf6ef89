"""Whether each segment is open, and whether the gateway is receiving its prices."""

from collections.abc import Iterable
from typing import cast

from sauda.domain.enums import Segment
from sauda.domain.quotes import MarketState
from sauda.services.calendar import get_calendar
from sauda.services.context import build_redis_key, get_now, get_redis

LIVE_SEGMENTS_KEY = "live-segments"
# The key expires so that a stopped gateway reads as a feed outage.
LIVE_SEGMENTS_TTL_SECONDS = 5


def record_live_segments(segments: Iterable[Segment]) -> None:
    key = build_redis_key(LIVE_SEGMENTS_KEY)
    get_redis().set(key, ",".join(segments), ex=LIVE_SEGMENTS_TTL_SECONDS)


def get_market_states() -> dict[Segment, MarketState]:
    record = cast(bytes | None, get_redis().get(build_redis_key(LIVE_SEGMENTS_KEY)))
    live_segments = (record or b"").decode().split(",")
    calendar, now = get_calendar(), get_now()

    def get_market_state(segment: Segment) -> MarketState:
        if not calendar.is_open(segment, now):
            return MarketState.CLOSED
        return MarketState.OPEN if segment in live_segments else MarketState.FEED_DOWN

    return {segment: get_market_state(segment) for segment in Segment}
