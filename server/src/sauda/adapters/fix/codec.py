"""FIX 4.2 messages as bytes. simplefix reads and writes the fields; it checks no framing."""

import re
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from decimal import Decimal

import simplefix
from simplefix.errors import ParsingError

from sauda.adapters.fix.tags import Tag

MAX_BODY_BYTES = 256 * 1024

_FRAME_PREFIX = b"8=FIX.4.2\x019="
_FRAME_HEADER = re.compile(re.escape(_FRAME_PREFIX) + rb"(\d{1,9})\x01")
_MAX_FRAME_HEADER_BYTES = len(_FRAME_PREFIX) + 10
_TRAILER_BYTES = len(b"10=000\x01")
# The digit limits keep every accepted number inside its database column.
_INTEGER = re.compile(r"0*([0-9]{1,18})(?:\.0*)?")
_DECIMAL = re.compile(r"0*[0-9]{1,10}(?:\.[0-9]{0,30})?")
_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f]")

Field = tuple[int, str]
FieldValue = str | int | Decimal | datetime
Body = Iterable[tuple[int, FieldValue]]


class FramingError(Exception):
    """The byte stream is not FIX 4.2, so the next message's start is unknown."""


class FieldError(Exception):
    """One message has a missing or invalid field. Later messages are unaffected."""

    def __init__(self, tag: int, problem: str) -> None:
        super().__init__(f"Tag {tag} {problem}")
        self.tag = tag


class Message:
    """The fields of a message, or of one entry of a repeating group, in wire order."""

    def __init__(self, fields: Sequence[Field], *, is_complete: bool = True) -> None:
        self.fields = fields
        self.is_complete = is_complete
        self._first_values = dict(reversed(fields))

    def __contains__(self, tag: int) -> bool:
        return bool(self._first_values.get(tag))

    def find_text(self, tag: int) -> str | None:
        return self._first_values.get(tag) or None

    def get_text(self, tag: int) -> str:
        text = self.find_text(tag)
        if text is None:
            raise FieldError(tag, "is missing")
        return text

    def get_integer(self, tag: int) -> int:
        """Quantities are floats in FIX 4.2, so "100.0" is accepted."""
        match = _INTEGER.fullmatch(self.get_text(tag))
        if match is None:
            raise FieldError(tag, "is not a non-negative integer")
        return int(match[1])

    def get_decimal(self, tag: int) -> Decimal:
        text = self.get_text(tag)
        if not _DECIMAL.fullmatch(text):
            raise FieldError(tag, "is not a non-negative decimal")
        return round(Decimal(text), 4)

    def get_timestamp(self, tag: int) -> datetime:
        return parse_timestamp(tag, self.get_text(tag))

    def is_set(self, tag: int) -> bool:
        return self.find_text(tag) == "Y"

    def get_group(self, count_tag: int, first_tag: int) -> list["Message"]:
        """Split a repeating group that ends the message into its entries."""
        starts = [index for index, (tag, _) in enumerate(self.fields) if tag == first_tag]
        if len(starts) != self.get_integer(count_tag):
            raise FieldError(count_tag, f"does not match the {len(starts)} entries that follow")
        ends = [*starts[1:], len(self.fields)]
        return [Message(self.fields[start:end]) for start, end in zip(starts, ends, strict=False)]


def parse_timestamp(tag: int, text: str) -> datetime:
    """Parse a UTCTimestamp, YYYYMMDD-HH:MM:SS with optional fractional seconds."""
    try:
        timestamp = datetime.fromisoformat(f"{text}Z")
    except ValueError:
        raise FieldError(tag, "is not a UTC timestamp") from None
    if timestamp.tzinfo is not UTC or not 2000 <= timestamp.year < 3000:
        raise FieldError(tag, "is not a UTC timestamp of this millennium")
    return timestamp


def format_value(value: FieldValue) -> str:
    if isinstance(value, datetime):
        return value.astimezone(UTC).strftime("%Y%m%d-%H:%M:%S.%f")[:-3]
    if isinstance(value, Decimal):
        return f"{value.normalize():f}"
    return str(value)


def encode_message(fields: Body) -> bytes:
    """Frame `fields`, which start with MsgType."""
    message = simplefix.FixMessage()
    message.append_pair(Tag.BEGIN_STRING.value, "FIX.4.2")
    for tag, value in fields:
        # A field delimiter inside a value would inject a field.
        message.append_pair(int(tag), _CONTROL_CHARACTER.sub(" ", format_value(value)))
    return bytes(message.encode())


def decode_frame(frame: bytes) -> Message:
    """Parse a whole frame. After a malformed field, the result holds the fields before it."""
    parser = simplefix.FixParser(allow_empty_values=True)
    parser.append_buffer(frame)
    try:
        parsed = parser.get_message()
    except ParsingError:
        parsed = None
    pairs = parser.pairs if parsed is None else parsed.pairs
    # PostgreSQL's text type cannot store NUL.
    fields = [
        (int(tag), value.replace(b"\0", b" ").decode(errors="replace")) for tag, value in pairs
    ]
    return Message(fields, is_complete=parsed is not None and not parser.get_buffer())


class FrameReader:
    """Cuts a byte stream into frames by BodyLength and verifies each CheckSum."""

    def __init__(self) -> None:
        self._buffer = bytearray()

    def append_bytes(self, data: bytes) -> None:
        self._buffer += data

    def read_frame(self) -> bytes | None:
        """Remove and return the next frame, or return None until all of it has arrived."""
        head = bytes(self._buffer[:_MAX_FRAME_HEADER_BYTES])
        header = _FRAME_HEADER.match(head)
        if header is None:
            is_prefix = _FRAME_PREFIX.startswith(head[: len(_FRAME_PREFIX)])
            if is_prefix and len(head) < _MAX_FRAME_HEADER_BYTES:
                return None
            raise FramingError(f"Expected BeginString FIX.4.2 and BodyLength, got {head!r}")

        body_length = int(header[1])
        if body_length > MAX_BODY_BYTES:
            raise FramingError(f"BodyLength {body_length} exceeds {MAX_BODY_BYTES}")
        body_end = header.end() + body_length
        if len(self._buffer) < body_end + _TRAILER_BYTES:
            return None

        frame = bytes(self._buffer[: body_end + _TRAILER_BYTES])
        expected_trailer = b"10=%03d\x01" % (sum(frame[:body_end]) % 256)
        if frame[body_end:] != expected_trailer:
            raise FramingError(f"Expected trailer {expected_trailer!r}, got {frame[body_end:]!r}")
        del self._buffer[: len(frame)]
        return frame
