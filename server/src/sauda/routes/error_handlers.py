"""Turns every failure into the API's one error shape."""

import logging
from collections.abc import Iterator
from typing import Any

import redis
import sqlalchemy.exc
from flask import Flask, Response, jsonify
from werkzeug.exceptions import HTTPException

from sauda.errors import ApiError, InvalidFieldsError

logger = logging.getLogger(__name__)

STORAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    redis.ConnectionError,
    redis.TimeoutError,
)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_error)
    for error_type in STORAGE_ERRORS:
        app.register_error_handler(error_type, render_storage_error)


def render_api_error(error: ApiError) -> Response:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    response = jsonify(body)
    response.status_code = error.status_code
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def render_http_error(error: HTTPException) -> Response:
    """Render Werkzeug's errors, and the 500 in which Flask wraps an unhandled exception."""
    status_code = error.code or 500
    if status_code == 422:
        # webargs attaches Marshmallow's messages, keyed first by location (json, query).
        (messages,) = vars(error)["data"]["messages"].values()
        return render_api_error(InvalidFieldsError(dict(flatten_messages(messages))))

    code = error.name.upper().replace(" ", "_")
    message = "Something went wrong on our side." if status_code == 500 else error.description
    response = render_api_error(ApiError(status_code, code, message or error.name))
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def render_storage_error(error: Exception) -> Response:
    logger.error("PostgreSQL or Redis is unavailable", exc_info=error)
    return render_api_error(
        ApiError(503, "SERVICE_UNAVAILABLE", "We are having trouble. Try again in a moment.")
    )


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield the first message of each field in Marshmallow's nested errors, by dotted path."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(key)))
    elif isinstance(messages, list):
        yield from flatten_messages(messages[0], path)
    else:
        yield ".".join(path), str(messages)
