"""A loopback FIX peer that sends exactly what a test tells it to, valid or not."""

import socket
from datetime import UTC, datetime, time, timedelta

import simplefix

from dev.deployment.waiting import wait_until
from sauda.adapters.fix.codec import decode_frame
from sauda.adapters.fix.settings import SessionSettings
from sauda.adapters.fix.tags import MessageType, Tag


class ManualClock:
    now = datetime(2027, 1, 11, 5, 30, tzinfo=UTC)

    def get_now(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


def build_frame(message_type, fields=(), number=1, sender="EXCHANGE"):
    message = simplefix.FixMessage()
    header = {8: "FIX.4.2", 35: message_type, 49: sender, 56: "SAUDA", 34: number}
    pairs = fields.items() if isinstance(fields, dict) else fields
    for tag, value in [*header.items(), (52, "20270111-05:30:00"), *pairs]:
        message.append_pair(int(tag), value)
    return message.encode()


def build_message(message_type, fields=()):
    return decode_frame(build_frame(message_type, fields))


def wrap_body(body):
    """Frame arbitrary bytes with a right BodyLength and CheckSum."""
    frame = b"8=FIX.4.2\x019=%d\x01%b" % (len(body), body)
    return frame + b"10=%03d\x01" % (sum(frame) % 256)


class ScriptedPeer:
    def __init__(self):
        self.poll = None
        """Set by the test: lets the session under test do its work once."""
        self.next_number = 1
        self.socket = None
        self._listener = socket.create_server(("127.0.0.1", 0))
        self._listener.setblocking(False)

    def build_settings(self, **overrides):
        settings = {
            "host": "127.0.0.1",
            "port": self._listener.getsockname()[1],
            "sender_comp_id": "SAUDA",
            "target_comp_id": "EXCHANGE",
            "heartbeat_seconds": 10,
            "daily_reset_time": time(6),
        }
        return SessionSettings(**settings | overrides)

    def poll_until(self, condition):
        def poll_and_check():
            self.poll()
            return condition()

        return wait_until(poll_and_check, interval_seconds=0.001)

    def accept_connection(self):
        self.disconnect()
        self.socket, _ = self.poll_until(lambda: _try_io(self._listener.accept))
        self.socket.setblocking(False)
        self._parser = simplefix.FixParser()

    def accept_logon(self):
        """Answer the next connection's Logon, and return it."""
        self.accept_connection()
        logon = self.read_message()
        if logon.is_set(Tag.RESET_SEQ_NUM_FLAG):
            self.next_number = 1
        self.send_message(MessageType.LOGON, {Tag.HEART_BT_INT: 10})
        return logon

    def send_message(self, message_type, fields=(), number=None, **options):
        if number is None:
            number = self.next_number
            self.next_number += 1
        self.socket.sendall(build_frame(message_type, fields, number, **options))

    def read_message(self):
        def parse_message():
            self._parser.append_buffer(_try_io(lambda: self.socket.recv(65536)) or b"")
            message = self._parser.get_message()
            return message and decode_frame(message.encode(raw=True))

        return self.poll_until(parse_message)

    def synchronize(self):
        """Return once the session has processed all that was sent and has sent nothing else."""
        self.send_message(MessageType.TEST_REQUEST, {Tag.TEST_REQ_ID: "sync"})
        assert self.read_message().find_text(Tag.TEST_REQ_ID) == "sync"

    def disconnect(self):
        if self.socket is not None:
            self.socket.close()

    def close(self):
        self.disconnect()
        self._listener.close()


def _try_io(operation):
    try:
        return operation()
    except BlockingIOError:
        return None
