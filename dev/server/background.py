"""The loops that stand in for the gateway process and for Celery beat."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

import gevent
from flask import Flask, Response, request
from gevent.event import Event

from dev.server.exchange.random_market import STEP_INTERVAL
from dev.server.gateway import drain_gateway
from dev.server.jobs import poll_jobs
from sauda.sockets.server import stop_sockets

logger = logging.getLogger(__name__)

JOB_POLL_SECONDS = 1


@contextmanager
def run_background_loops(app: Flask) -> Iterator[None]:
    # Stands in for the NOTIFY that wakes the production gateway when an order is stored.
    write_finished = Event()

    @app.after_request
    def wake_gateway(response: Response) -> Response:
        if request.method != "GET":
            write_finished.set()
        return response

    step_seconds = STEP_INTERVAL.total_seconds()
    loops = [
        gevent.spawn(_repeat_step, app, drain_gateway, step_seconds, write_finished),
        gevent.spawn(_repeat_step, app, poll_jobs, JOB_POLL_SECONDS, Event()),
    ]
    try:
        yield
    finally:
        gevent.killall(loops)
        stop_sockets(app)


def _repeat_step(app: Flask, step: Callable[[], None], pause_seconds: float, wake: Event) -> None:
    while True:
        wake.clear()
        try:
            with app.app_context():
                step()
        except Exception:
            logger.exception("%s failed and will run again", step.__name__)
        wake.wait(pause_seconds)
