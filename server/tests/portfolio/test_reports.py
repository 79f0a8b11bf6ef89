import csv
import gzip
from decimal import Decimal

import pytest

from sauda.domain.spreadsheet import format_cell
from tests.support.orders import place_order, sum_charges
from tests.support.portfolio import trade_at

TODAY = "from=2027-01-11&to=2027-01-11"


def read_csv(response):
    return list(csv.DictReader(response.text.splitlines()))


@pytest.fixture
def traded_client(server, client):
    for symbol, exit_price in [("LOSER", "98"), ("WINNER", "105")]:
        share = server.create_instrument(symbol=symbol, ltp="100")
        place_order(client, share, "BUY", 100)
        trade_at(server, client, share, "SELL", 100, exit_price, "MIS")
    return client


def test_report_subtracts_charges_from_realised_pnl(traded_client):
    report = traded_client.get(f"/reports/pnl?{TODAY}").json

    assert report["realisedPnl"] == "300.00"
    assert Decimal(report["netPnl"]) == 300 - sum_charges(traded_client)


def test_report_leaves_out_other_dates(traded_client):
    report = traded_client.get("/reports/pnl?from=2027-01-01&to=2027-01-10").json

    assert (report["netPnl"], report["days"]) == ("0.00", [])


def test_report_leaves_out_other_clients(server, traded_client):
    assert server.create_client().get(f"/reports/pnl?{TODAY}").json["days"] == []


def test_instruments_are_paged_from_the_highest_pnl_down(traded_client):
    path = f"/reports/pnl/instruments?{TODAY}&limit=1"
    first_page = traded_client.get(path).json
    second_page = traded_client.get(f"{path}&cursor={first_page['nextCursor']}").json

    rows = first_page["items"] + second_page["items"]
    assert [(row["instrument"]["symbol"], row["realisedPnl"]) for row in rows] == [
        ("WINNER", "500.00"),
        ("LOSER", "-200.00"),
    ]


@pytest.mark.parametrize(
    "query", ["from=2027-01-11&to=2027-01-10", "from=2026-01-01&to=2027-01-02", ""]
)
def test_reversed_overlong_or_missing_range_is_refused(client, query):
    assert client.get(f"/reports/trades.csv?{query}").status_code == 422


def test_trade_book_is_an_attachment_with_a_row_for_each_trade(traded_client):
    response = traded_client.get(f"/reports/trades.csv?{TODAY}")

    assert response.headers["Content-Disposition"].startswith("attachment")
    assert [(row["Side"], row["Price"], row["Realised P&L"]) for row in read_csv(response)] == [
        ("BUY", "100.00", "0.00"),
        ("SELL", "98.00", "-200.00"),
        ("BUY", "100.00", "0.00"),
        ("SELL", "105.00", "500.00"),
    ]


def test_file_is_compressed_for_a_client_that_accepts_gzip(traded_client):
    path = f"/reports/trades.csv?{TODAY}"

    response = traded_client.send_request("GET", path, headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.data) == traded_client.get(path).data


def test_ledger_file_adds_up_to_its_last_balance(traded_client):
    rows = read_csv(traded_client.get(f"/reports/ledger.csv?{TODAY}"))

    total = sum(Decimal(row["Credit"] or 0) - Decimal(row["Debit"] or 0) for row in rows)
    assert total == Decimal(rows[-1]["Balance"]) == 100_300 - sum_charges(traded_client)


def test_symbol_that_starts_like_a_formula_stays_text(server, client):
    place_order(client, server.create_instrument(symbol='=SUM(1,"2")', ltp="100"), "BUY", 1)

    (row,) = read_csv(client.get(f"/reports/trades.csv?{TODAY}"))

    assert row["Instrument"] == '\'=SUM(1,"2")'


@pytest.mark.parametrize("text", ["=1", "+1", "-1", "@A1", "\t1", "\r1", "  =1"])
def test_every_formula_prefix_is_escaped(text):
    assert format_cell(text) == f"'{text}"
