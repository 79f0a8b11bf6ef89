from datetime import datetime, timedelta
from decimal import Decimal
from itertools import accumulate

from sqlalchemy import insert

from sauda.domain.time import IST
from sauda.models.base import db
from sauda.models.candle import Candle
from tests.support.server import parse_ist

CANDLE_FIELDS = ("start_time", "open", "high", "low", "close", "volume", "oi")


def store_candles(server, token, interval, rows):
    """Store `rows`, which are tuples in the order of CANDLE_FIELDS. `oi` may be left out."""
    with server.app.app_context():
        key = {"token": int(token), "interval": interval}
        db.session.execute(
            insert(Candle), [key | dict(zip(CANDLE_FIELDS, row, strict=False)) for row in rows]
        )
        db.session.commit()


def build_rising_rows(start, count, step=timedelta(minutes=1)):
    """Return rows that open at 100, 101 and so on, with a volume of 10 each."""
    return [
        (parse_ist(start) + step * index, 100 + index, 102 + index, 99 + index, 101 + index, 10)
        for index in range(count)
    ]


def decode_candles(page):
    """Return the page's (start time, open, high, low, close, volume) tuples."""
    columns = page["candles"]
    unit = Decimal(columns["priceUnit"])
    rows, close = [], 0
    for index, minutes in enumerate(accumulate(columns["t"])):
        open_ = close + columns["o"][index]
        close = open_ + columns["c"][index]
        high = max(open_, close) + columns["h"][index]
        low = min(open_, close) - columns["l"][index]
        prices = [price * unit for price in (open_, high, low, close)]
        rows.append((datetime.fromtimestamp(minutes * 60, IST), *prices, columns["v"][index]))
    return rows
