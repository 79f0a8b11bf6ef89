"""Seeded, generated input: the parser returns a value or raises one of its own two errors."""

from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sauda.adapters.fix.codec import FieldError, FrameReader, FramingError, decode_frame
from sauda.adapters.fix.market_data_messages import Book, parse_ticks
from sauda.adapters.fix.order_messages import parse_execution_report
from sauda.domain.exchange_messages import ReportKind
from tests.support.fix_peer import build_frame, wrap_body

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=400)

FILL_BODY = b"35=8|52=20270111-05:30:00|11=1-1|17=E1|20=0|150=2|39=2|32=10|31=99.95|14=10|58=ok"
INCREMENT_BODY = (
    b"35=X|52=20270111-05:30:00|268=2|279=0|269=0|270=99.9|271=5|346=2|"
    b"279=0|269=2|270=100|271=7|272=20270111|273=05:29:59|387=900"
)
FRAME = build_frame("8", {58: "text"})

bad_values = st.binary(max_size=12) | st.sampled_from(
    [
        *(b"", b"0", b"-1", b"1.5", b"1e400", b"NaN", b"Infinity", b"1_0", b"\0", b"9" * 5000),
        *("१२".encode(), b"99991231-23:59:59", b"00010101-00:00:00", b"20270230-25:00:00"),
        *(b"20270111", b"20270111-05:30:00+05:30", b"2", b"C"),
    ]
)
bad_tags = st.binary(max_size=4) | st.sampled_from([b"10", b"8", b"95", b"96", b"-1", b"9" * 5000])


@st.composite
def mutate_body(draw, body):
    pairs = [field.split(b"=") for field in body.split(b"|")]
    for _ in range(draw(st.integers(1, 3))):
        index = draw(st.integers(0, len(pairs) - 1))
        tag, value = pairs[index]
        pairs[index : index + 1] = draw(
            st.one_of(
                bad_values.map(lambda bad_value, tag=tag: [(tag, bad_value)]),
                st.tuples(bad_tags, bad_values).map(lambda pair: [pair]),
                st.sampled_from([[], [(tag, value)] * 2]),
            )
        )
    return decode_frame(wrap_body(b"".join(b"%b=%b\x01" % tuple(pair) for pair in pairs)))


def read_frames(chunks):
    reader = FrameReader()
    frames = []
    for chunk in chunks:
        reader.append_bytes(chunk)
        frames += iter(reader.read_frame, None)
    return frames


@seeded
@given(st.integers(1, len(FRAME) * 2))
def test_frames_survive_any_chunk_size(size):
    stream = FRAME * 3

    chunks = [stream[start : start + size] for start in range(0, len(stream), size)]

    assert read_frames(chunks) == [FRAME] * 3


@seeded
@given(st.integers(0, len(FRAME) - 1), st.integers(1, 255))
def test_frame_with_a_corrupt_byte_is_never_returned(index, mask):
    frame = bytearray(FRAME)
    frame[index] ^= mask

    with pytest.raises(FramingError):
        read_frames([bytes(frame) + FRAME * 20])


def test_oversized_frame_is_refused_from_its_header():
    with pytest.raises(FramingError, match="exceeds"):
        read_frames([b"8=FIX.4.2\x019=999999999\x01"])


@seeded
@given(st.binary(max_size=200))
def test_any_well_framed_body_decodes(body):
    (frame,) = read_frames([wrap_body(body)])

    assert all("\0" not in value for _, value in decode_frame(frame).fields)


@seeded
@given(mutate_body(FILL_BODY))
def test_mutated_fill_is_refused_or_storable(message):
    with suppress(FieldError):
        report = parse_execution_report(message)
        if report is not None and report.kind is ReportKind.FILL:
            assert 0 < report.fill_qty < 2**31
            assert 0 < report.fill_price < 10**11


@seeded
@given(mutate_body(INCREMENT_BODY))
def test_mutated_increment_is_refused_or_storable(message):
    with suppress(FieldError):
        for tick in parse_ticks(message, 7, Book()):
            assert tick.price is None or 0 < tick.price < 10**11
            assert 0 <= tick.qty < 2**63
            assert 2000 <= tick.ts.year < 3000
