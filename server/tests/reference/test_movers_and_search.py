"""Checks Movers and Search on NSE's real bhavcopies and MCX's futures."""

import csv
import io
import zipfile
from decimal import Decimal

import pytest

from sauda.services.imports.importers import import_file
from tests.support.reference_data import EXCHANGE_DIRECTORY
from tests.support.server import expect_success

CASH_BHAVCOPY = EXCHANGE_DIRECTORY / "BhavCopy_NSE_CM_0_0_0_20261008_F_0000.csv.zip"
FO_BHAVCOPY = EXCHANGE_DIRECTORY / "BhavCopy_NSE_FO_0_0_0_20261008_F_0000.csv.zip"
# The cash file also lists bonds and government securities.
SHARE_SERIES = {"EQ", "BE", "BZ", "SM", "ST", "SZ", "RR", "IV"}


@pytest.fixture
def evening_client(server):
    """A client on the evening of the files' date, when their closes are the current quotes."""
    server.set_clock("2026-10-08 18:00")
    with server.app.app_context():
        import_file("cash-bhavcopy", CASH_BHAVCOPY)
        import_file("fo-bhavcopy", FO_BHAVCOPY)
    return server.create_client()


def read_traded_rows(path):
    with zipfile.ZipFile(path) as archive:
        text = archive.read(archive.namelist()[0]).decode()
    return [row for row in csv.DictReader(io.StringIO(text)) if int(row["TtlTradgVol"]) > 0]


def sort_rows(rows, kind):
    def get_change(row):
        return Decimal(row["ClsPric"]) / Decimal(row["PrvsClsgPric"]) - 1

    rows = sorted(rows, key=lambda row: -Decimal(row["TtlTrfVal"]))
    if kind != "value":
        rows = [row for row in rows if Decimal(row["PrvsClsgPric"]) > 0]
        sign = 1 if kind == "gainers" else -1
        rows = [row for row in rows if sign * get_change(row) > 0]
        rows.sort(key=lambda row: -sign * get_change(row))
    return [
        (row["TckrSymb"], row["XpryDt"] or None, row["StrkPric"] or None, row["OptnTp"] or None)
        for row in rows[:20]
    ]


def get_identity(instrument):
    return tuple(instrument[name] for name in ("symbol", "expiry", "strike", "optType"))


def write_mcx_instruments(path):
    with (EXCHANGE_DIRECTORY / "mcx-futures.csv").open() as source:
        lines = [
            f"MCX,COM,COM,{r['underlying']},{r['expiry']},1,{r['tick_size']},{r['price_multiplier']}"
            for r in csv.DictReader(source)
        ]
    header = "exchange,segment,type,symbol,expiry,lot_size,tick_size,price_multiplier"
    path.write_text("\n".join([header, *lines]))
    return path


def test_each_movers_list_equals_a_plain_sort_of_the_file(evening_client):
    shares = [row for row in read_traded_rows(CASH_BHAVCOPY) if row["SctySrs"] in SHARE_SERIES]
    contracts = read_traded_rows(FO_BHAVCOPY)
    universes = [
        ({"segment": "EQ"}, shares),
        ({"segment": "FO"}, contracts),
        ({"segment": "FO", "contractType": "futures"}, [r for r in contracts if not r["OptnTp"]]),
        ({"segment": "FO", "contractType": "options"}, [r for r in contracts if r["OptnTp"]]),
    ]

    for query, rows in universes:
        for kind in ("gainers", "losers", "value"):
            items = expect_success(evening_client.get("/movers", kind=kind, **query))["items"]
            identities = [get_identity(item["instrument"]) for item in items]
            assert identities == sort_rows(rows, kind), (query, kind)
            assert identities, (query, kind)


def test_each_query_puts_the_expected_instrument_first(server, evening_client, tmp_path):
    with server.app.app_context():
        import_file("company-names", EXCHANGE_DIRECTORY / "EQUITY_L.csv")
        import_file("instruments", write_mcx_instruments(tmp_path / "mcx.csv"))
    expected = {
        "reliance": ("RELIANCE", None, None, None),
        "relaince": ("RELIANCE", None, None, None),
        "m&m": ("M&M", None, None, None),
        "l&t": ("LT", None, None, None),
        "infosys": ("INFY", None, None, None),
        "state bank": ("SBIN", None, None, None),
        "bank nifty": ("BANKNIFTY", None, None, None),
        "nifty 25000 ce": ("NIFTY", "2026-10-13", "25000.00", "CE"),
        "banknifty fut": ("BANKNIFTY", "2026-10-27", None, None),
        "gold dec": ("GOLD", "2026-12-04", None, None),
    }

    first_results = {
        text: get_identity(evening_client.get("/instruments", q=text).json["items"][0])
        for text in expected
    }

    assert first_results == expected
