"""One JSON object a line on standard error, for every logger of the process."""

import logging
import logging.config
from typing import Any

from flask import g, has_request_context


def add_request_id(record: logging.LogRecord) -> bool:
    if has_request_context():
        record.request_id = g.get("request_id")
    return True


def build_logging_config(level: str) -> dict[str, Any]:
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {
            "json": {
                "()": "pythonjsonlogger.json.JsonFormatter",
                "fmt": ["levelname", "name", "process", "message"],
                "rename_fields": {"levelname": "level", "name": "logger"},
                "timestamp": True,
            }
        },
        "handlers": {
            "json": {
                "class": "logging.StreamHandler",
                "formatter": "json",
                "filters": [add_request_id],
            }
        },
        "root": {"level": level, "handlers": ["json"]},
        "loggers": {
            "gunicorn.error": {"handlers": [], "propagate": True},
            # The app logs each request itself, with its ID and without its query string.
            "gunicorn.access": {"handlers": [], "propagate": False},
            "alembic.runtime.plugins": {"level": "WARNING"},
            # Without a level, these add a plain-text handler of their own.
            "engineio.server": {"level": "ERROR"},
            "socketio.server": {"level": "ERROR"},
            # These log two lines for each task, and a task runs every two seconds.
            "celery.app.trace": {"level": "WARNING"},
            "celery.beat": {"level": "WARNING"},
            "celery.worker.strategy": {"level": "WARNING"},
        },
    }


def configure_logging(level: str) -> None:
    logging.config.dictConfig(build_logging_config(level))
    logging.captureWarnings(True)
