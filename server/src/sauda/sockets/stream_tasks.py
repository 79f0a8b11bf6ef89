"""The background tasks of a process that holds sockets. They start with its first socket."""

import json
import logging
import time
from collections.abc import Callable, Iterable

import gevent
from flask import Flask
from flask_socketio import SocketIO, disconnect
from gevent.event import Event
from gevent.pool import Group

from sauda.errors import ApiError
from sauda.services.auth.sessions import find_live_session_ids
from sauda.services.client_events import CLIENT_EVENTS_CHANNEL, SESSION_ENDED_EVENT
from sauda.services.context import build_redis_key, get_app_state, get_redis
from sauda.services.streaming.broadcaster import CYCLE_SECONDS, Broadcaster
from sauda.services.streaming.subscriber import Subscriber, SubscriberRegistry

logger = logging.getLogger(__name__)

CLIENT_EVENT = "event"
SESSION_CHECK_SECONDS = 2
RETRY_SECONDS = 1
LISTEN_TIMEOUT_SECONDS = 3
# Gathers the subscriptions of a burst into one pass.
UPDATE_DELAY_SECONDS = 0.01


class StreamTasks:
    def __init__(self, app: Flask, socketio: SocketIO) -> None:
        self._app = app
        self._socketio = socketio
        with app.app_context():
            self._registry = get_app_state(SubscriberRegistry)
        self._broadcaster = Broadcaster(self._registry, socketio)
        self._tasks = Group()
        self._next_cycle_time = 0.0
        self._waiting_subscribers: set[Subscriber] = set()
        self._update_requested = Event()
        self._listening = Event()

    def start_tasks(self) -> None:
        """Return once client events are being received, so that a new socket misses none."""
        if not self._tasks:
            for step in (
                self._broadcast_quotes,
                self._forward_client_events,
                self._check_sessions,
            ):
                self._tasks.spawn(self._repeat_step, step)
        if not self._listening.wait(LISTEN_TIMEOUT_SECONDS):
            raise ApiError(503, "STREAM_UNAVAILABLE", "Live prices are unavailable. Try again.")

    def stop_tasks(self) -> None:
        self._tasks.kill()

    def request_update(self, subscriber: Subscriber) -> None:
        self._waiting_subscribers.add(subscriber)
        self._update_requested.set()

    def _repeat_step(self, step: Callable[[], None]) -> None:
        while True:
            try:
                with self._app.app_context():
                    step()
            except Exception:
                logger.exception("Stream task %s failed and will run again", step.__name__)
                gevent.sleep(RETRY_SECONDS)

    def _broadcast_quotes(self) -> None:
        # Waiting for at least the delay lets the sockets write even when every cycle overruns.
        gevent.sleep(UPDATE_DELAY_SECONDS)
        self._update_requested.wait(max(self._next_cycle_time - time.monotonic(), 0))
        self._update_requested.clear()
        subscribers, self._waiting_subscribers = list(self._waiting_subscribers), set()
        if subscribers:
            self._broadcaster.serve_new_subscriptions(subscribers)
        now = time.monotonic()
        if now >= self._next_cycle_time:
            self._next_cycle_time += CYCLE_SECONDS
            if self._next_cycle_time < now:
                self._next_cycle_time = now + CYCLE_SECONDS
            self._broadcaster.run_cycle()

    def _forward_client_events(self) -> None:
        try:
            with get_redis().pubsub() as pubsub:
                pubsub.subscribe(build_redis_key(CLIENT_EVENTS_CHANNEL))
                while True:
                    message = pubsub.get_message(timeout=LISTEN_TIMEOUT_SECONDS)
                    if message is None:
                        # A link that died silently looks the same as an idle channel.
                        pubsub.ping()
                        message = pubsub.get_message(timeout=LISTEN_TIMEOUT_SECONDS)
                    if message is None:
                        raise TimeoutError("Redis did not answer PING on the client event channel")
                    if message["type"] != "pong":
                        self._handle_message(message["type"], message["data"])
        finally:
            self._listening.clear()

    def _handle_message(self, message_type: str, data: bytes) -> None:
        if message_type == "subscribe":
            # Redis was away, so open sockets may have missed events. The app refetches its
            # orders and funds whenever it reconnects.
            self._disconnect_subscribers(self._registry.list_subscribers())
            self._listening.set()
            return

        event = json.loads(data)
        subscribers = self._registry.list_client_subscribers(event["clientId"])
        if event["name"] == SESSION_ENDED_EVENT:
            session_id = event["payload"]["sessionId"]
            self._disconnect_subscribers(
                each for each in subscribers if str(each.session_id) == session_id
            )
            return
        for subscriber in subscribers:
            arguments = (event["name"], event["payload"])
            self._socketio.emit(CLIENT_EVENT, arguments, to=subscriber.socket_id)

    def _check_sessions(self) -> None:
        """Catch what no event announces, such as a session that reaches its expiry time."""
        gevent.sleep(SESSION_CHECK_SECONDS)
        if subscribers := self._registry.list_subscribers():
            live_ids = find_live_session_ids([each.session_id for each in subscribers])
            self._disconnect_subscribers(
                each for each in subscribers if each.session_id not in live_ids
            )

    def _disconnect_subscribers(self, subscribers: Iterable[Subscriber]) -> None:
        for subscriber in subscribers:
            disconnect(subscriber.socket_id, namespace="/")
