import json
from decimal import Decimal
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sauda.domain.enums import Segment
from sauda.domain.quote_codec import QuoteFrame, encode_delta, encode_depth, encode_snapshots
from sauda.domain.quotes import Depth, DepthLevel
from tests.support.quote_decoder import FIELD_NAMES, QuoteDecoder

CASES = json.loads((Path(__file__).parents[1] / "cases/quote_codec.json").read_text())

prices = st.integers(-(10**11), 10**11)
counts = st.integers(0, 10**13)
frames = st.builds(
    QuoteFrame,
    token=st.just(2**31 - 1),
    segment=st.just(Segment.FO),
    ltp=prices,
    open=st.sampled_from([None, 1_000_000]),
    high=st.none() | prices,
    low=prices,
    close=st.just(990_000),
    volume=counts,
    oi=st.none() | counts,
    ts=counts,
)


def parse_frame(snapshot):
    prices = [None if price is None else round(price * 10_000) for price in snapshot[1:6]]
    return QuoteFrame(int(snapshot[0]), Segment.EQ, *prices, *snapshot[6:])


def parse_levels(levels):
    return tuple(DepthLevel(Decimal(price), qty, orders) for price, qty, orders in levels)


@pytest.mark.parametrize("case", CASES["deltas"], ids=lambda case: case["name"])
def test_delta_matches_the_shared_case(case):
    assert (
        encode_delta(parse_frame(case["previous"]), parse_frame(case["current"])) == case["delta"]
    )


@pytest.mark.parametrize("case", CASES["depths"], ids=lambda case: case["name"])
def test_depth_matches_the_shared_case(case):
    depth = Depth(parse_levels(case["bids"]), parse_levels(case["asks"]))

    assert encode_depth(int(case["token"]), depth) == case["encoded"]


def test_snapshot_is_the_nine_field_array():
    snapshot = CASES["deltas"][0]["previous"]

    assert encode_snapshots([parse_frame(snapshot)]) == {"EQ": [snapshot]}


def test_changed_close_needs_a_snapshot():
    frame = parse_frame(CASES["deltas"][0]["previous"])

    assert encode_delta(frame, frame._replace(close=frame.ltp)) is None


@settings(derandomize=True, deadline=None)
@given(st.lists(frames, min_size=2, max_size=8))
def test_any_sequence_of_frames_decodes_to_its_last(sequence):
    decoder = QuoteDecoder()
    for previous, frame in zip([None, *sequence], sequence, strict=False):
        delta = previous and encode_delta(previous, frame)
        if delta is None:
            decoder.apply_event("snapshot", json.loads(json.dumps(encode_snapshots([frame]))))
        else:
            decoder.apply_event("q", delta)

    last_frame = sequence[-1]
    expected_fields = {name: getattr(last_frame, name) for name in FIELD_NAMES}
    assert decoder.quotes == {str(last_frame.token): expected_fields}
