"""`python -m sauda.production.gateway`: the exchange link. One is active; others stand by."""

import logging
import select
import signal
import time
from collections.abc import Mapping
from contextlib import ExitStack
from typing import Any

from prometheus_client import Counter, Gauge, Histogram

from sauda.adapters.fix.exchange_gateway import FixExchangeGateway
from sauda.adapters.fix.market_feed import FixMarketFeed
from sauda.adapters.fix.session import FixSession
from sauda.adapters.fix.store import DatabaseSessionStore, SessionStore
from sauda.adapters.system_clock import SystemClock
from sauda.models.failed_report import FailedReport
from sauda.models.order import OutboxCommand
from sauda.production.app import create_app
from sauda.production.environment import (
    AppEnvironment,
    FixEnvironment,
    MonitoringEnvironment,
    load_environment,
)
from sauda.production.feed_subscriptions import update_subscriptions
from sauda.production.fix_settings import build_session_settings
from sauda.production.leadership import Leadership, open_leadership
from sauda.production.monitoring import count_rows, start_monitoring_server
from sauda.services.gateway import run_gateway_cycle
from sauda.services.quotes.ingestion import flush_market_data

logger = logging.getLogger("sauda.production.gateway")

# Commands and reports wake the loop at once. The first tick after a pause waits this long.
IDLE_WAIT_SECONDS = 0.05
RETRY_DELAY_SECONDS = 0.5
MAX_LOOP_SILENCE_SECONDS = 60
SUBSCRIPTION_INTERVAL_SECONDS = 60

IS_ACTIVE = Gauge("sauda_gateway_active", "1 while this gateway holds the lock")
IS_LOGGED_ON = Gauge("sauda_fix_logged_on", "1 while the FIX session is logged on", ["session"])
CYCLE_SECONDS = Histogram("sauda_gateway_cycle_seconds", "Time of one gateway cycle")
CYCLE_ERRORS = Counter("sauda_gateway_cycle_errors", "Gateway cycles that raised an exception")
OUTBOX_COMMANDS = Gauge("sauda_outbox_commands", "Commands that the exchange has not answered")
FAILED_REPORTS = Gauge("sauda_failed_reports", "Execution reports that could not be applied")


class GatewayProcess:
    def __init__(self, settings: Mapping[str, Any]) -> None:
        self._order_settings = build_session_settings(
            settings, "FIX_ORDERS", settings["FIX_DAILY_RESET_TIME"]
        )
        self._feed_settings = build_session_settings(settings, "FIX_FEED", daily_reset_time=None)
        self._clock = SystemClock()
        self._exchange = FixExchangeGateway(self._clock)
        self._feed = FixMarketFeed()
        self._is_stopping = False
        self._last_loop_at = time.monotonic()
        self._subscription_update_at = time.monotonic()
        self.app = create_app(self._exchange, self._feed)

        IS_ACTIVE.set_function(self.is_active)
        IS_LOGGED_ON.labels("orders").set_function(self._exchange.is_connected)
        IS_LOGGED_ON.labels("feed").set_function(self._feed.is_connected)
        OUTBOX_COMMANDS.set_function(lambda: count_rows(self.app, OutboxCommand))
        FAILED_REPORTS.set_function(lambda: count_rows(self.app, FailedReport))

    def is_active(self) -> bool:
        return self._exchange.session is not None

    def is_live(self) -> bool:
        return time.monotonic() - self._last_loop_at < MAX_LOOP_SILENCE_SECONDS

    def is_ready(self) -> bool:
        return not self.is_active() or (self._exchange.is_connected() and self._feed.is_connected())

    def request_stop(self, *_: object) -> None:
        self._is_stopping = True

    def run_until_stopped(self) -> None:
        while self._continue_loop():
            try:
                with self.app.app_context(), open_leadership() as leadership:
                    while self._continue_loop() and not leadership.try_acquire():
                        time.sleep(RETRY_DELAY_SECONDS)
                    if self._continue_loop():
                        self._run_as_active(leadership)
            except Exception:
                logger.exception("The gateway lost its PostgreSQL connection and stands by")
                time.sleep(RETRY_DELAY_SECONDS)

    def _continue_loop(self) -> bool:
        self._last_loop_at = time.monotonic()
        return not self._is_stopping

    def _run_as_active(self, leadership: Leadership) -> None:
        logger.info("The gateway is active")
        store = DatabaseSessionStore(leadership.connection, self._order_settings.session_id)
        orders = FixSession(self._order_settings, store, self._clock)
        feed = FixSession(self._feed_settings, SessionStore(), self._clock)
        with ExitStack() as cleanup:
            cleanup.callback(self._detach_sessions)
            cleanup.callback(orders.log_out, "The gateway is stopping")
            cleanup.callback(feed.log_out, "The gateway is stopping")
            self._exchange.session, self._feed.session = orders, feed

            while self._continue_loop():
                work_count = self._run_cycle()
                leadership.confirm_periodically()
                was_notified = leadership.consume_notifications()
                if not (work_count or was_notified or orders.has_backlog or feed.has_backlog):
                    sources = [source for source in (leadership, orders.get_socket()) if source]
                    select.select(sources, [], [], IDLE_WAIT_SECONDS)
            flush_market_data()

    def _run_cycle(self) -> int:
        try:
            with CYCLE_SECONDS.time(), self.app.app_context():
                if time.monotonic() >= self._subscription_update_at:
                    update_subscriptions(self._feed)
                    self._subscription_update_at = time.monotonic() + SUBSCRIPTION_INTERVAL_SECONDS
                return run_gateway_cycle()
        except Exception:
            CYCLE_ERRORS.inc()
            logger.exception("A gateway cycle failed")
            time.sleep(RETRY_DELAY_SECONDS)
            return 0

    def _detach_sessions(self) -> None:
        self._exchange.session = self._feed.session = None


def run_gateway() -> None:
    settings = load_environment(AppEnvironment, MonitoringEnvironment, FixEnvironment)
    process = GatewayProcess(settings)
    signal.signal(signal.SIGTERM, process.request_stop)
    signal.signal(signal.SIGINT, process.request_stop)
    start_monitoring_server(
        process.app, settings, is_live=process.is_live, is_ready=process.is_ready
    )
    process.run_until_stopped()


if __name__ == "__main__":
    run_gateway()
