"""Rate limits expire by Redis's clock, which the dev clock does not move."""

from datetime import timedelta

from sauda.services.context import build_redis_key, get_redis


def age_rate_limits(duration: timedelta) -> None:
    """Shorten each window by `duration`. Redis deletes a key whose lifetime is not positive."""
    redis = get_redis()
    for key in redis.scan_iter(build_redis_key("limits:*"), count=10_000):
        remaining = timedelta(milliseconds=redis.pttl(key))
        redis.pexpire(key, remaining - duration)
