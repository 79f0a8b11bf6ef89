"""A FIX 4.2 initiator session that reconnects until it is closed."""

import logging
import socket
from contextlib import suppress
from datetime import datetime, timedelta

from sauda.adapters.fix.codec import Body, FramingError
from sauda.adapters.fix.connection import Connection
from sauda.adapters.fix.link import Link, MessageHandler, ProtocolError
from sauda.adapters.fix.settings import SessionSettings
from sauda.adapters.fix.store import SessionStore
from sauda.adapters.fix.tags import MessageType, Tag
from sauda.domain.time import IST
from sauda.ports import Clock

logger = logging.getLogger(__name__)

MIN_RECONNECT_DELAY = timedelta(seconds=0.5)
MAX_RECONNECT_DELAY = timedelta(seconds=8)


class FixSession:
    """Single-threaded: the owner calls `poll_messages` several times a heartbeat interval."""

    def __init__(self, settings: SessionSettings, store: SessionStore, clock: Clock) -> None:
        self._settings = settings
        self.store = store
        self._clock = clock
        self._connection: Connection | None = None
        self._link: Link | None = None
        self._reconnect_at = clock.get_now()
        self._reconnect_delay = MIN_RECONNECT_DELAY
        self.logon_count = 0

    @property
    def is_logged_on(self) -> bool:
        return self._link is not None and self._link.is_logged_on

    @property
    def has_backlog(self) -> bool:
        """Whether input is waiting that the socket may no longer show as readable."""
        return self._link is not None and self._link.has_backlog

    def get_socket(self) -> socket.socket | None:
        return self._connection.get_socket() if self._connection and self._link else None

    def send_message(
        self, message_type: MessageType, body: Body, *, request_id: str | None = None
    ) -> None:
        """Send while logged on.

        A message with a `request_id` is stored first. If the write then fails, or the process
        dies, the peer finds a gap at the next logon and the message goes out as a resend.
        """
        if self._link is None:
            raise RuntimeError(f"FIX session {self._settings.session_id} is not logged on")
        try:
            self._link.writer.send_message(message_type, body, request_id=request_id)
        except OSError as error:
            self._disconnect(str(error))

    def poll_messages(self, handler: MessageHandler) -> None:
        """Process what has arrived, without waiting. Errors of `handler` propagate."""
        try:
            link = self._link or self._open_link()
            if link is None:
                return
            if self._is_daily_reset_due():
                raise ProtocolError("Daily sequence reset")
            was_logged_on = link.is_logged_on
            try:
                link.process_messages(handler)
            finally:
                if link.is_logged_on and not was_logged_on:
                    self._record_logon()
        except (ProtocolError, FramingError) as error:
            self.log_out(str(error))
        except OSError as error:
            self._disconnect(str(error))

    def log_out(self, reason: str) -> None:
        """Close the connection. The next poll after the reconnect delay opens another."""
        try:
            if self._link is not None and self._link.is_logged_on:
                with suppress(OSError):
                    self._link.writer.send_message(MessageType.LOGOUT, [(Tag.TEXT, reason)])
        finally:
            self._disconnect(reason)

    def _open_link(self) -> Link | None:
        settings = self._settings
        now = self._clock.get_now()
        if self._connection is None and now >= self._reconnect_at:
            self._connection = Connection(settings.host, settings.port, settings.tls_context)
        if self._connection is None or self._connection.is_connecting:
            return None

        self._connection.get_socket()  # Raises a failed connect before a number is consumed.
        # A reset counts as agreed only once the peer's Logon has been received.
        is_reset_pending = not settings.is_persistent or self.store.next_inbound == 1
        if is_reset_pending or self._is_daily_reset_due():
            self.store.reset_sequences(now)
        self._link = Link(self._connection, settings, self.store, self._clock)
        self._link.send_logon()
        return self._link

    def _is_daily_reset_due(self) -> bool:
        reset_time, started_at = self._settings.daily_reset_time, self.store.started_at
        if reset_time is None or started_at is None:
            return False
        reset_at = datetime.combine(started_at.astimezone(IST).date(), reset_time, IST)
        if reset_at <= started_at:
            reset_at += timedelta(days=1)
        return self._clock.get_now() >= reset_at

    def _record_logon(self) -> None:
        logger.info("FIX session %s logged on", self._settings.session_id)
        self.logon_count += 1
        self._reconnect_delay = MIN_RECONNECT_DELAY

    def _disconnect(self, reason: str) -> None:
        logger.warning("FIX session %s disconnected: %s", self._settings.session_id, reason)
        if self._connection is not None:
            self._connection.close()
        self._connection = self._link = None
        self._reconnect_at = self._clock.get_now() + self._reconnect_delay
        self._reconnect_delay = min(2 * self._reconnect_delay, MAX_RECONNECT_DELAY)
