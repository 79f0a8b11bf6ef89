"""The outbound half of a FIX session: numbering, headers, resends and gap fills."""

from datetime import datetime

from sauda.adapters.fix.codec import Body, decode_frame, encode_message
from sauda.adapters.fix.connection import Connection
from sauda.adapters.fix.settings import SessionSettings
from sauda.adapters.fix.store import SentMessage, SessionStore
from sauda.adapters.fix.tags import MessageType, Tag
from sauda.ports import Clock

# BeginString and BodyLength, then the five fields that `_build_frame` puts first.
_HEADER_FIELD_COUNT = 7


class MessageWriter:
    def __init__(
        self, connection: Connection, settings: SessionSettings, store: SessionStore, clock: Clock
    ) -> None:
        self._connection = connection
        self._settings = settings
        self._store = store
        self._clock = clock
        self.last_sent_at = clock.get_now()

    def send_message(
        self, message_type: MessageType, body: Body = (), *, request_id: str | None = None
    ) -> None:
        """Number and send a message. One with a `request_id` is stored for resending."""
        number = self._store.next_outbound
        frame = self._build_frame(message_type, number, body)
        # Stored before it is sent: after a crash the peer sees a gap, never a reused number.
        self._store.record_outbound(
            None if request_id is None else SentMessage(number, request_id, frame)
        )
        self._write_frame(frame)

    def flush_output(self) -> None:
        self._connection.flush_output()

    def resend_messages(self, first: int, last: int) -> None:
        """Answer a ResendRequest. `last` is 0 for every message from `first` on."""
        last_sent = self._store.next_outbound - 1
        last = min(last or last_sent, last_sent)
        next_number = max(first, 1)
        for sent in self._store.iterate_sent_messages(next_number, last):
            self._fill_gap(next_number, sent.sequence_number)
            original = decode_frame(sent.frame)
            self._write_duplicate(
                original.get_text(Tag.MSG_TYPE),
                sent.sequence_number,
                original.get_timestamp(Tag.SENDING_TIME),
                original.fields[_HEADER_FIELD_COUNT:-1],
            )
            next_number = sent.sequence_number + 1
        self._fill_gap(next_number, last + 1)

    def _fill_gap(self, first: int, next_number: int) -> None:
        # One message for each number. QuickFIX counts the Logon that it queued, and would then
        # drop as a duplicate a single fill that starts at the Logon, leaving the rest unfilled.
        for number in range(first, next_number):
            body: Body = [(Tag.GAP_FILL_FLAG, "Y"), (Tag.NEW_SEQ_NO, number + 1)]
            self._write_duplicate(MessageType.SEQUENCE_RESET, number, self.last_sent_at, body)

    def _write_duplicate(
        self, message_type: str, number: int, first_sent_at: datetime, body: Body
    ) -> None:
        marks: Body = [(Tag.POSS_DUP_FLAG, "Y"), (Tag.ORIG_SENDING_TIME, first_sent_at)]
        self._write_frame(self._build_frame(message_type, number, [*marks, *body]))

    def _build_frame(self, message_type: str, number: int, body: Body) -> bytes:
        return encode_message(
            [
                (Tag.MSG_TYPE, message_type),
                (Tag.SENDER_COMP_ID, self._settings.sender_comp_id),
                (Tag.TARGET_COMP_ID, self._settings.target_comp_id),
                (Tag.MSG_SEQ_NUM, number),
                (Tag.SENDING_TIME, self._clock.get_now()),
                *body,
            ]
        )

    def _write_frame(self, frame: bytes) -> None:
        self.last_sent_at = self._clock.get_now()
        self._connection.write_frame(frame)
