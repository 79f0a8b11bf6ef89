"""What surrounds every HTTP request: its ID, the rate limit, a log line and metrics."""

import logging
import re
import time
import uuid
from contextlib import suppress

import redis
from flask import Flask, Response, g, request
from limits import RateLimitItemPerMinute
from prometheus_client import Histogram

from sauda.errors import ApiError
from sauda.services.auth.sessions import SessionEndedError, decode_session_id
from sauda.services.rate_limits import limiter

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
_REQUEST_ID = re.compile(r"[A-Za-z0-9._-]{8,64}")

REQUEST_SECONDS = Histogram(
    "sauda_http_request_seconds", "Time to answer an HTTP request", ["method", "route", "status"]
)


def register_request_hooks(app: Flask, requests_per_minute: int) -> None:
    limit = RateLimitItemPerMinute(requests_per_minute)
    app.before_request(_start_request)
    app.before_request(lambda: _enforce_rate_limit(limit))
    app.after_request(_finish_request)


def _start_request() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if _REQUEST_ID.fullmatch(proxy_id) else uuid.uuid4().hex
    g.request_started_at = time.perf_counter()


def _enforce_rate_limit(limit: RateLimitItemPerMinute) -> None:
    if request.blueprint == "health":
        return
    # Orders need only PostgreSQL, so the limit gives way while Redis is down.
    with suppress(redis.RedisError):
        key = _get_rate_limit_key()
        if not limiter.limiter.hit(limit, "requests", key):
            reset_time = limiter.limiter.get_window_stats(limit, "requests", key).reset_time
            raise ApiError(
                429,
                "TOO_MANY_REQUESTS",
                "Too many requests. Try again in a minute.",
                retry_after_seconds=max(1, round(reset_time - time.time())),
            )


def _get_rate_limit_key() -> str:
    """Prefer the session: a mobile network puts thousands of clients behind one address."""
    try:
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        return decode_session_id(token).hex
    except SessionEndedError:
        return str(request.remote_addr)


def _finish_request(response: Response) -> Response:
    duration_seconds = time.perf_counter() - g.request_started_at
    # A caller chooses the path and method of an unmatched request, so they are no label values.
    method, route = (request.method, request.url_rule.rule) if request.url_rule else ("", "")
    REQUEST_SECONDS.labels(method, route, response.status_code).observe(duration_seconds)
    logger.info(
        "Request",
        extra={
            "method": request.method,
            "path": request.path,
            "status": response.status_code,
            "duration_ms": round(duration_seconds * 1000, 1),
            "remote_address": request.remote_addr,
        },
    )
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response
