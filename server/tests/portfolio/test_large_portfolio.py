"""500 holdings and 10,000 trades cost the same number of queries as a few."""

from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import insert, select

from sauda.domain.enums import Exchange, InstrumentType, Segment
from sauda.domain.quotes import Quote
from sauda.models.base import db
from sauda.models.funds import LedgerEntry
from sauda.models.holding import Holding
from sauda.models.instrument import Instrument
from sauda.models.order import Trade
from sauda.services.bulk_writes import insert_rows
from sauda.services.quotes.store import save_quotes
from tests.support.database import record_statements
from tests.support.orders import place_order
from tests.support.server import START_TIME, expect_success

HOLDING_COUNT = 500
TRADE_COUNT = 10_000
MONTH = "from=2027-01-01&to=2027-01-31"
PATHS = [
    *("/holdings", "/holdings/prices", "/positions", "/funds"),
    *(f"{path}?{MONTH}" for path in ("/trades", "/ledger", "/reports/pnl")),
    *(f"/reports/{name}?{MONTH}" for name in ("pnl/instruments", "trades.csv", "ledger.csv")),
]


def copy_first_row(model, changes):
    """Insert one copy of the model's first row for each mapping of changed columns."""
    row = db.session.execute(select(model.__table__)).first()._asdict()
    names = [name for name in row if name != "id"]
    insert_rows(model, [row | change for change in changes], names)


def insert_large_portfolio(server):
    """Add holdings of 10 shares that cost 100 and trade at 110, and trades that each gain 2."""
    with server.app.app_context():
        terms = {
            "name": "Share",
            "exchange": Exchange.NSE,
            "segment": Segment.EQ,
            "inst_type": InstrumentType.EQ,
            "tick_size": Decimal("0.05"),
        }
        shares = [terms | {"symbol": f"SHARE{index}"} for index in range(HOLDING_COUNT - 1)]
        tokens = db.session.scalars(insert(Instrument).returning(Instrument.token), shares).all()
        copy_first_row(Holding, [{"token": token} for token in tokens])
        trades = [
            {
                "token": tokens[index % len(tokens)],
                "execution_id": f"copy-{index}",
                "trading_date": date(2027, 1, 1 + index % 10),
                "realised_pnl": 2,
            }
            for index in range(TRADE_COUNT - 1)
        ]
        copy_first_row(Trade, trades)
        copy_first_row(LedgerEntry, [{}] * TRADE_COUNT)
        save_quotes(Quote(token, Segment.EQ, Decimal(110), START_TIME) for token in tokens)


@pytest.fixture
def client(server):
    share = server.create_instrument(ltp="110")
    holding = {"token": share["token"], "qty": 10, "avgCost": "100"}
    client = server.create_client(cash="100000", holdings=[holding])
    place_order(client, share, "BUY", 1)
    return client


def count_queries(client, path):
    # The first request fills the caches.
    expect_success(client.get(path))
    with record_statements(client.app) as statements:
        client.get(path)
    return len(statements)


def read_all_pages(client, path):
    page = client.get(path).json
    items = page["items"]
    while "nextCursor" in page:
        page = client.get(f"{path}&cursor={page['nextCursor']}").json
        items += page["items"]
    return items


def test_query_counts_do_not_grow_with_the_portfolio(server, client):
    small_counts = {path: count_queries(client, path) for path in PATHS}

    insert_large_portfolio(server)

    assert {path: count_queries(client, path) for path in PATHS} == small_counts


def test_pages_and_totals_cover_every_holding_and_trade(server, client):
    insert_large_portfolio(server)

    holdings = read_all_pages(client, "/holdings?limit=200")
    prices = {row["token"]: row["ltp"] for row in client.get("/holdings/prices").json["items"]}
    trades = read_all_pages(client, f"/trades?{MONTH}&limit=500")

    assert sum(row["qty"] * Decimal(prices[row["token"]]) for row in holdings) == 550_000
    assert len({trade["id"] for trade in trades}) == TRADE_COUNT
    assert client.get(f"/reports/pnl?{MONTH}").json["realisedPnl"] == "19998.00"
