"""Compares the served candles with a plain aggregation of real NIFTY minutes."""

import csv
from datetime import timedelta
from decimal import Decimal
from itertools import groupby

from tests.support.candles import decode_candles, store_candles
from tests.support.reference_data import DATA_DIRECTORY
from tests.support.server import expect_success, parse_ist


def get_hour_start(row):
    market_open = row[0].replace(hour=9, minute=15)
    return market_open + timedelta(hours=(row[0] - market_open).seconds // 3600)


def test_hourly_candles_match_a_plain_aggregation(server, client):
    path = DATA_DIRECTORY / "candles" / "nifty-1m.csv"
    _, *lines = csv.reader(path.read_text().splitlines())
    rows = [(parse_ist(time), *map(Decimal, prices), 0) for time, *prices in lines]
    token = server.create_instrument(ltp="23000")["token"]
    store_candles(server, token, "1m", rows)
    expected = []
    for start_time, hour_rows in groupby(rows, get_hour_start):
        _, opens, highs, lows, closes, _ = zip(*hour_rows, strict=True)
        expected.append((start_time, opens[0], max(highs), min(lows), closes[-1], 0))

    page = expect_success(client.get("/candles", token=token, interval="1h"))

    assert len(expected) > 150
    assert decode_candles(page) == expected
