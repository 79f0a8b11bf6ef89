"""Metrics and probes, on a port of their own that the public proxy does not forward."""

import logging
import math
from collections.abc import Callable, Mapping
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from typing import Any

from flask import Flask
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest
from sqlalchemy import func, select

from sauda.models.base import Base, db
from sauda.routes.error_handlers import STORAGE_ERRORS
from sauda.services.health import check_storage

logger = logging.getLogger(__name__)


class MonitoringServer(ThreadingHTTPServer):
    # On a reload, gunicorn starts the new worker before it stops the old one.
    allow_reuse_port = True


def start_monitoring_server(
    app: Flask,
    settings: Mapping[str, Any],
    *,
    is_live: Callable[[], bool] = lambda: True,
    is_ready: Callable[[], bool] = lambda: True,
) -> None:
    """Serve /metrics, /live and /ready. Readiness also needs PostgreSQL and Redis."""
    probes: dict[str, Callable[[], bool]] = {
        "/live": is_live,
        "/ready": lambda: is_ready() and _is_storage_available(app),
    }

    class Handler(BaseHTTPRequestHandler):
        timeout = 10

        def do_GET(self) -> None:
            if self.path == "/metrics":
                self.send_reply(200, generate_latest())
            elif self.path in probes:
                self.send_reply(200 if probes[self.path]() else 503)
            else:
                self.send_reply(404)

        def send_reply(self, status_code: int, body: bytes = b"") -> None:
            self.send_response_only(status_code)
            self.send_header("Content-Type", CONTENT_TYPE_LATEST)
            self.end_headers()
            self.wfile.write(body)

        def log_message(self, format: str, *args: Any) -> None:
            logger.warning(format, *args)

    server = MonitoringServer((settings["METRICS_HOST"], settings["METRICS_PORT"]), Handler)
    Thread(target=server.serve_forever, daemon=True).start()


def count_rows(app: Flask, model: type[Base]) -> float:
    """Return NaN while PostgreSQL is down, so that the other metrics are still served."""
    try:
        with app.app_context():
            return db.session.scalars(select(func.count()).select_from(model)).one()
    except STORAGE_ERRORS:
        return math.nan


def _is_storage_available(app: Flask) -> bool:
    try:
        with app.app_context():
            check_storage()
    except STORAGE_ERRORS:
        return False
    return True
