"""Replays real daily candles through the scanner, and compares with plain calculations."""

import csv
import json
from collections import Counter, defaultdict
from datetime import date, time, timedelta
from decimal import Decimal
from statistics import fmean
from typing import NamedTuple

import pytest

from sauda.domain.enums import CandleInterval
from sauda.domain.time import combine_ist
from sauda.models.candle import Candle
from sauda.services.bulk_writes import upsert_rows
from sauda.services.daily_values import refresh_daily_values
from tests.support.markets import NSE_EQUITY, insert_instrument, list_symbols, save_quote
from tests.support.reference_data import DATA_DIRECTORY

REPLAYED_SESSION_COUNT = 15
PRICE_NAMES = ("open", "high", "low", "close")
# Daily candles of shares carry neither circuit limits nor open interest.
UNCHECKED_TEMPLATE_IDS = {
    *("upper-circuit", "lower-circuit"),
    *("long-build-up", "short-build-up", "long-unwinding", "short-covering"),
}


class Bar(NamedTuple):
    day: date
    open: Decimal
    high: Decimal
    low: Decimal
    close: Decimal
    volume: int


def read_bars(path):
    bars_by_symbol = defaultdict(list)
    for row in csv.DictReader(path.read_text().splitlines()):
        prices = (Decimal(row[name]) for name in PRICE_NAMES)
        bar = Bar(date.fromisoformat(row["date"]), *prices, int(row["volume"] or 0))
        bars_by_symbol[row.get("symbol", "SHARE")].append(bar)
    return bars_by_symbol


def replay_sessions(server, bars_by_symbol, days):
    """Yield a client and the bars up to each day, with that day as the live session."""
    instruments = {symbol: insert_instrument(symbol) for symbol in bars_by_symbol}
    first_unstored_day = date.min
    for day in days:
        server.stand_ins.clock.set_now(combine_ist(day, time(15, 29)))
        histories = {s: [b for b in bars if b.day <= day] for s, bars in bars_by_symbol.items()}
        candle_rows = [
            bar._asdict()
            | {"token": instruments[symbol].token, "interval": CandleInterval.ONE_DAY}
            | {"start_time": combine_ist(bar.day), "oi": None}
            for symbol, bars in histories.items()
            for bar in bars
            if first_unstored_day <= bar.day < day
        ]
        upsert_rows(Candle, candle_rows)
        first_unstored_day = day
        refresh_daily_values()
        for symbol, (*_, previous, bar) in histories.items():
            prices = {"open": bar.open, "high": bar.high, "low": bar.low}
            save_quote(instruments[symbol], bar.close, previous.close, bar.volume, **prices)
        yield server.create_client(), histories


def compute_sma(bars, period):
    return sum(bar.close for bar in bars[-period:]) / period


def compute_rsi(bars):
    changes = [float(bars[i].close - bars[i - 1].close) for i in range(1, len(bars))]
    gain = fmean(max(change, 0) for change in changes[:14])
    loss = fmean(max(-change, 0) for change in changes[:14])
    for change in changes[14:]:
        gain, loss = (gain * 13 + max(change, 0)) / 14, (loss * 13 + max(-change, 0)) / 14
    return 100 - 100 / (1 + gain / loss)


def evaluate_templates(bars):
    """Return whether each template holds on the last bar."""
    *earlier, today = bars
    previous = earlier[-1]
    year = [bar for bar in earlier if bar.day > previous.day - timedelta(weeks=52)]
    year_high, year_low = max(bar.high for bar in year), min(bar.low for bar in year)
    average_volume = fmean(bar.volume for bar in earlier[-20:])
    change = today.close / previous.close * 100 - 100
    ranges = [bar.high - bar.low for bar in bars[-7:]]
    rsi, previous_rsi = compute_rsi(bars), compute_rsi(earlier)
    spread = compute_sma(bars, 50) - compute_sma(bars, 200)
    previous_spread = compute_sma(earlier, 50) - compute_sma(earlier, 200)
    results = {
        "gap-up": today.open > previous.close * Decimal("1.01"),
        "gap-down": today.open < previous.close * Decimal("0.99"),
        "open-equals-low": today.open == today.low < today.high,
        "open-equals-high": today.open == today.high > today.low,
        "year-high": today.close > year_high,
        "year-low": today.close < year_low,
        "near-year-high": year_high * Decimal("0.97") < today.close < year_high,
        "near-year-low": year_low < today.close < year_low * Decimal("1.03"),
        "above-previous-high": today.close > previous.high,
        "below-previous-low": today.close < previous.low,
        "narrow-range-4": ranges[-1] < min(ranges[-4:-1]),
        "narrow-range-7": ranges[-1] < min(ranges[:-1]),
        "volume-spike": today.volume > 2 * average_volume,
        "rise-on-volume": change > 2 and today.volume > 1.5 * average_volume,
        "fall-on-volume": change < -2 and today.volume > 1.5 * average_volume,
        "rsi-above-70": rsi > 70,
        "rsi-below-30": rsi < 30,
        "rsi-leaves-oversold": previous_rsi <= 30 < rsi,
        "rsi-leaves-overbought": previous_rsi >= 70 > rsi,
        "golden-cross": previous_spread <= 0 < spread,
        "death-cross": previous_spread >= 0 > spread,
    }
    for period in (20, 50, 200):
        before = previous.close - compute_sma(earlier, period)
        after = today.close - compute_sma(bars, period)
        results[f"crosses-above-sma-{period}"] = before <= 0 < after
        results[f"crosses-below-sma-{period}"] = before >= 0 > after
    return results


def test_each_price_and_volume_template_matches_a_plain_calculation(server, app_context):
    all_bars = read_bars(DATA_DIRECTORY / "candles" / "daily.csv")
    shares = {symbol: bars for symbol, bars in all_bars.items() if not symbol.startswith("NIFTY")}
    # Every sixth session, so that the replay spans both rising and falling markets.
    days = [bar.day for bar in shares["RELIANCE"][::-6]][:REPLAYED_SESSION_COUNT][::-1]
    match_counts = Counter()

    for client, histories in replay_sessions(server, shares, days):
        results = {symbol: evaluate_templates(bars) for symbol, bars in histories.items()}
        groups = client.get("/scans/catalog").json["templateGroups"]
        for template in (template for group in groups for template in group["templates"]):
            if template["id"] in UNCHECKED_TEMPLATE_IDS:
                continue
            expected = {symbol for symbol in shares if results[symbol][template["id"]]}
            body = {"universe": NSE_EQUITY, "conditions": template["conditions"]}
            assert set(list_symbols(client.post("/scans/run", body))) == expected, template["id"]
            match_counts[template["id"]] += len(expected)

    assert [template_id for template_id, count in match_counts.items() if count == 0] == []


def test_rsi_agrees_with_ta_lib(server, app_context):
    reference = json.loads((DATA_DIRECTORY / "reference" / "indicator-expected.json").read_text())
    (rsi,) = (indicator for indicator in reference["indicators"] if indicator["id"] == "rsi")
    days = [date.fromisoformat(day) for day in reference["dates"]]
    # The default calendar does not list the series' one Sunday session.
    expected = {
        day: value
        for day, value in zip(days, rsi["outputs"]["value"], strict=True)
        if day.weekday() < 5
    }
    bars = read_bars(DATA_DIRECTORY / "reference" / reference["series"])
    body = {"universe": NSE_EQUITY, "conditions": [{"field": "rsi", "op": "gt", "value": "0"}]}

    values = [
        float(client.post("/scans/run", body).json["items"][0]["values"]["rsi"])
        for client, _ in replay_sessions(server, bars, expected)
    ]

    assert values == pytest.approx(list(expected.values()), abs=1e-4)
