from datetime import date, timedelta
from decimal import Decimal

import pytest

from sauda.domain.scanner.baseline import DailyBar, compute_baseline
from sauda.domain.scanner.conditions import ScanCondition, ScanOperator, match_conditions
from sauda.domain.scanner.fields import SCAN_FIELDS_BY_ID, Session, compute_closing_values
from sauda.domain.scanner.rsi import advance_rsi_state, compute_rsi, compute_rsi_state


def create_bars(closes):
    return [
        DailyBar(
            date(2026, 1, 1) + timedelta(days=index), close, close + 1, close - 1, close, 1000, 500
        )
        for index, close in enumerate(closes)
    ]


def create_session(closes, ltp):
    return Session(
        compute_baseline(create_bars(closes)),
        ltp=ltp,
        open=101,
        high=111,
        low=100,
        previous_close=closes[-1],
        volume=3000,
        oi=550,
        traded_value=25_000_000,
        circuit_low=88,
        circuit_high=110,
    )


def is_match(op, threshold, previous_close, ltp):
    condition = ScanCondition("ltp", ScanOperator(op), Decimal(threshold))
    closing_values = compute_closing_values(create_bars([previous_close]))
    session = create_session([previous_close], ltp)
    return match_conditions([condition], session, closing_values) is not None


def test_rsi_follows_wilder_smoothing():
    state = compute_rsi_state([100, 102, 101, 104], period=3)

    assert compute_rsi(state) == pytest.approx(83.33, abs=0.005)
    assert compute_rsi(advance_rsi_state(state, -2, period=3)) == pytest.approx(55.56, abs=0.005)


def test_rsi_of_a_constant_price_is_undefined():
    assert compute_rsi(compute_rsi_state([100] * 20)) is None


@pytest.mark.parametrize(
    ("field_id", "expected"),
    [
        ("changePct", 10),
        ("gapPct", 1),
        ("volumeRatio", 3),
        ("tradedValueCr", 2.5),
        ("rsi", 100),
        ("yearHighPct", 8.9109),
        ("yearLowPct", 11.1111),
        ("sma20Pct", 9.4527),
        ("sma50To200Pct", 0.1499),
        ("openToLowPct", 1),
        ("range7Ratio", 5.5),
        ("upperCircuitPct", 0),
        ("lowerCircuitPct", 25),
        ("oiChangePct", 10),
    ],
)
def test_field_value_after_a_rise_from_a_flat_year(field_id, expected):
    session = create_session([100] * 400, ltp=110)

    assert SCAN_FIELDS_BY_ID[field_id].compute_value(session) == pytest.approx(expected, abs=1e-4)


@pytest.mark.parametrize("field_id", ["yearHighPct", "sma20Pct", "volumeRatio", "rsi"])
def test_field_is_unknown_with_too_little_history(field_id):
    session = create_session([100] * 10, ltp=110)

    assert SCAN_FIELDS_BY_ID[field_id].compute_value(session) is None


def test_year_high_ignores_sessions_older_than_52_weeks():
    assert compute_baseline(create_bars([500] + [100] * 364)).year_high == 101


@pytest.mark.parametrize(
    ("op", "previous_close", "ltp", "expected"),
    [
        ("gt", 90, 101, True),
        ("gt", 90, 100, False),
        ("lt", 110, 99, True),
        ("lt", 110, 100, False),
        ("crossesAbove", 100, 101, True),
        ("crossesAbove", 101, 102, False),
        ("crossesAbove", 99, 100, False),
        ("crossesBelow", 100, 99, True),
        ("crossesBelow", 99, 98, False),
    ],
)
def test_operator_against_a_threshold_of_100(op, previous_close, ltp, expected):
    assert is_match(op, 100, previous_close, ltp) is expected


def test_change_equal_to_the_threshold_is_not_above_it():
    condition = ScanCondition("changePct", ScanOperator.GT, Decimal(10))

    assert match_conditions([condition], create_session([1.0], ltp=1.1), {}) is None


def test_crossing_without_a_previous_value_does_not_match():
    condition = ScanCondition("ltp", ScanOperator.CROSSES_ABOVE, Decimal(105))

    assert match_conditions([condition], create_session([100], ltp=110), {}) is None
