"""The FIX session protocol over one connection, from Logon to Logout."""

import logging
from collections.abc import Callable
from contextlib import suppress
from datetime import datetime, timedelta

from sauda.adapters.fix.codec import Body, FieldError, FieldValue, Message
from sauda.adapters.fix.connection import Connection
from sauda.adapters.fix.reader import MessageReader
from sauda.adapters.fix.settings import SessionSettings
from sauda.adapters.fix.store import SessionStore
from sauda.adapters.fix.tags import MessageType, Tag
from sauda.adapters.fix.writer import MessageWriter
from sauda.ports import Clock

logger = logging.getLogger(__name__)

MessageHandler = Callable[[Message], None]

LOGON_TIMEOUT = timedelta(seconds=10)
# Bound one call, so that a burst on one session starves neither the other nor the outbox.
MAX_MESSAGES_PER_POLL = 2000
MAX_POLL_DURATION = timedelta(seconds=0.2)
# The specification's allowance for transmission time, as a multiple of HeartBtInt.
_SILENCE_FACTOR = 1.2


class ProtocolError(Exception):
    """The session cannot continue on this connection."""


class Link:
    def __init__(
        self, connection: Connection, settings: SessionSettings, store: SessionStore, clock: Clock
    ) -> None:
        self._reader = MessageReader(connection)
        self.writer = MessageWriter(connection, settings, store, clock)
        self._settings = settings
        self._store = store
        self._clock = clock
        self._heartbeat_interval = timedelta(seconds=settings.heartbeat_seconds)
        self._last_received_at = self._last_progress_at = clock.get_now()
        self._test_request_sent_at: datetime | None = None
        self._highest_received = 0
        self._unprocessed: Message | None = None
        self._answered_request_numbers: set[int] = set()
        self.is_logged_on = False
        self.has_backlog = False

    @property
    def is_recovering(self) -> bool:
        """Whether messages that were asked for with a ResendRequest are still missing."""
        return self._store.next_inbound <= self._highest_received

    def send_logon(self) -> None:
        body: list[tuple[int, FieldValue]] = [
            (Tag.ENCRYPT_METHOD, 0),
            (Tag.HEART_BT_INT, self._settings.heartbeat_seconds),
        ]
        if password := self._settings.password:
            body += [(Tag.RAW_DATA_LENGTH, len(password.encode())), (Tag.RAW_DATA, password)]
        if self._store.next_outbound == 1:
            body.append((Tag.RESET_SEQ_NUM_FLAG, "Y"))
        self.writer.send_message(MessageType.LOGON, body)

    def process_messages(self, handler: MessageHandler) -> None:
        """Pass application messages to `handler` in sequence, and keep the session alive.

        If `handler` raises, its message is not counted, and the next call passes it again.
        """
        self.writer.flush_output()
        if self.is_logged_on and self._settings.is_persistent:
            self._answer_resend_requests_early()
        idle_time = self._clock.get_now() - self.writer.last_sent_at
        if self.is_logged_on and idle_time >= self._heartbeat_interval:
            self.writer.send_message(MessageType.HEARTBEAT)

        self.has_backlog = False
        deadline = self._clock.get_now() + MAX_POLL_DURATION
        for _ in range(MAX_MESSAGES_PER_POLL):
            self._unprocessed = self._unprocessed or self._read_message()
            if self._unprocessed is None:
                self._check_timeouts()
                return
            self._process_message(self._unprocessed, handler)
            self._unprocessed = None
            if self._clock.get_now() > deadline:
                break
        self.has_backlog = True

    def _answer_resend_requests_early(self) -> None:
        """The peer holds back every order until its gap is filled, so no report may delay that."""
        for request in self._reader.peek_resend_requests():
            # An invalid request is rejected when its turn comes.
            with suppress(FieldError, ProtocolError):
                _, number = self._read_header(request)
                if number >= self._store.next_inbound:
                    self._resend_messages(request)
                    self._answered_request_numbers.add(number)

    def _answer_resend_request(self, request: Message, number: int) -> None:
        if number in self._answered_request_numbers:
            self._answered_request_numbers.remove(number)
        else:
            self._resend_messages(request)

    def _resend_messages(self, request: Message) -> None:
        self.writer.resend_messages(
            request.get_integer(Tag.BEGIN_SEQ_NO), request.get_integer(Tag.END_SEQ_NO)
        )

    def _read_message(self) -> Message | None:
        message = self._reader.read_message()
        if message is not None:
            self._last_received_at = self._clock.get_now()
            self._test_request_sent_at = None
        return message

    def _check_timeouts(self) -> None:
        now = self._clock.get_now()
        silence = now - self._last_received_at
        allowed_silence = self._heartbeat_interval * _SILENCE_FACTOR
        if not self.is_logged_on:
            if silence > LOGON_TIMEOUT:
                raise ProtocolError("No reply to Logon")
        elif self.is_recovering and now - self._last_progress_at > 2 * allowed_silence:
            raise ProtocolError(f"No resend of MsgSeqNum {self._store.next_inbound}")
        elif self._test_request_sent_at is not None:
            if now - self._test_request_sent_at > allowed_silence:
                raise ProtocolError("No reply to TestRequest")
        elif silence > allowed_silence:
            self._test_request_sent_at = now
            self.writer.send_message(MessageType.TEST_REQUEST, [(Tag.TEST_REQ_ID, now)])

    def _process_message(self, message: Message, handler: MessageHandler) -> None:
        message_type, number = self._read_header(message)
        expected = self._store.next_inbound
        is_reset = message_type == MessageType.SEQUENCE_RESET and not message.is_set(
            Tag.GAP_FILL_FLAG
        )
        if message_type == MessageType.LOGOUT:
            if number == expected:
                self._store.record_inbound(number + 1)
            raise ProtocolError(f"The peer logged out: {message.find_text(Tag.TEXT)}")
        if number < expected and not is_reset:
            if message.is_set(Tag.POSS_DUP_FLAG):
                return
            raise ProtocolError(f"MsgSeqNum too low, expecting {expected} but received {number}")

        self.is_logged_on = True
        try:
            if not message.is_complete:
                raise FieldError(message.fields[-1][0], "is followed by a malformed field")
            # Answered even out of sequence, or two sides that both have a gap would deadlock.
            if message_type == MessageType.RESEND_REQUEST:
                self._answer_resend_request(message, number)
            elif message_type == MessageType.SEQUENCE_RESET and (is_reset or number == expected):
                self._apply_sequence_reset(message, minimum=expected if is_reset else number + 1)
                return
            elif number == expected:
                self._dispatch_message(message_type, message, handler)
        except FieldError as error:
            self._reject_message(message_type, number, error)

        if number == expected:
            self._advance_inbound(number + 1)
        elif number > expected:
            self._request_resend(number)

    def _read_header(self, message: Message) -> tuple[str, int]:
        try:
            message_type = message.get_text(Tag.MSG_TYPE)
            number = message.get_integer(Tag.MSG_SEQ_NUM)
            comp_ids = message.get_text(Tag.SENDER_COMP_ID), message.get_text(Tag.TARGET_COMP_ID)
        except FieldError as error:
            raise ProtocolError(str(error)) from error
        if comp_ids != (self._settings.target_comp_id, self._settings.sender_comp_id):
            raise ProtocolError(f"Unexpected SenderCompID and TargetCompID {comp_ids}")
        if not self.is_logged_on and message_type not in (MessageType.LOGON, MessageType.LOGOUT):
            raise ProtocolError(f"Expected Logon, got MsgType {message_type!r}")
        return message_type, number

    def _dispatch_message(
        self, message_type: str, message: Message, handler: MessageHandler
    ) -> None:
        if message_type == MessageType.TEST_REQUEST:
            body = [(Tag.TEST_REQ_ID, message.get_text(Tag.TEST_REQ_ID))]
            self.writer.send_message(MessageType.HEARTBEAT, body)
        elif message_type not in (MessageType.HEARTBEAT, MessageType.LOGON):
            handler(message)

    def _apply_sequence_reset(self, message: Message, minimum: int) -> None:
        new_number = message.get_integer(Tag.NEW_SEQ_NO)
        if new_number < minimum:
            raise FieldError(Tag.NEW_SEQ_NO, f"is {new_number}, below the minimum {minimum}")
        self._advance_inbound(new_number)

    def _advance_inbound(self, next_inbound: int) -> None:
        self._store.record_inbound(next_inbound)
        self._last_progress_at = self._clock.get_now()

    def _request_resend(self, received_number: int) -> None:
        """The request is open-ended, so the early messages are dropped and arrive again."""
        if not self._settings.is_persistent:
            # A new logon brings fresh snapshots, which are of more use than old prices.
            raise ProtocolError(f"Gap before MsgSeqNum {received_number}")
        if self.is_recovering:
            return
        self._highest_received = received_number
        self._last_progress_at = self._clock.get_now()
        first = self._store.next_inbound
        logger.warning("Requesting a resend of MsgSeqNum %d to %d", first, received_number)
        self.writer.send_message(
            MessageType.RESEND_REQUEST, [(Tag.BEGIN_SEQ_NO, first), (Tag.END_SEQ_NO, 0)]
        )

    def _reject_message(self, message_type: str, number: int, error: FieldError) -> None:
        logger.error("Rejected MsgType %r with MsgSeqNum %d: %s", message_type, number, error)
        body: Body = [
            (Tag.REF_SEQ_NUM, number),
            (Tag.REF_TAG_ID, int(error.tag)),
            (Tag.TEXT, str(error)),
        ]
        self.writer.send_message(MessageType.REJECT, body)
