"""The inbound half of a FIX session: the messages that have arrived and await processing."""

from collections import deque
from contextlib import suppress

from sauda.adapters.fix.codec import FramingError, Message, decode_frame
from sauda.adapters.fix.connection import Connection
from sauda.adapters.fix.tags import MessageType, Tag

# About 60,000 execution reports. Further input stays in the kernel.
MAX_BUFFERED_BYTES = 16 * 1024 * 1024
_RESEND_REQUEST_FIELD = f"\x01{Tag.MSG_TYPE:d}={MessageType.RESEND_REQUEST}\x01".encode()


class MessageReader:
    def __init__(self, connection: Connection) -> None:
        self._connection = connection
        self._frames: deque[bytes] = deque()
        self._buffered_byte_count = 0

    def read_message(self) -> Message | None:
        """Return the next message in order of arrival, if there is one."""
        if self._frames:
            self._buffered_byte_count -= len(self._frames[0])
            return decode_frame(self._frames.popleft())
        frame = self._connection.read_frame()
        return None if frame is None else decode_frame(frame)

    def peek_resend_requests(self) -> list[Message]:
        """Buffer new input and return its ResendRequests, which `read_message` returns again."""
        candidates = []
        # Both errors recur in `read_message`, after the messages that preceded them.
        with suppress(OSError, FramingError):
            while self._buffered_byte_count < MAX_BUFFERED_BYTES and (
                frame := self._connection.read_frame()
            ):
                self._frames.append(frame)
                self._buffered_byte_count += len(frame)
                if _RESEND_REQUEST_FIELD in frame:
                    candidates.append(decode_frame(frame))
        return [
            message
            for message in candidates
            if message.is_complete and message.find_text(Tag.MSG_TYPE) == MessageType.RESEND_REQUEST
        ]
