from datetime import timedelta

import pytest

from sauda.domain.enums import Exchange, InstrumentType, OptionType
from sauda.services.context import build_redis_key, get_redis
from sauda.services.quotes.cache import QUOTES_KEY
from tests.support.database import record_statements
from tests.support.markets import insert_contract, insert_instrument, list_symbols, save_quote
from tests.support.server import START_TIME, run_in_parallel

pytestmark = pytest.mark.usefixtures("app_context")


@pytest.mark.parametrize(
    ("kind", "expected"),
    [
        ("gainers", ["UP5", "UP2"]),
        ("losers", ["DOWN9", "DOWN1"]),
        ("value", ["FLAT", "DOWN1", "UP5", "UP2", "DOWN9", "NEW"]),
    ],
)
def test_each_list_has_its_own_order(client, kind, expected):
    save_quote(insert_instrument("UP2"), 102)
    save_quote(insert_instrument("UP5"), 105)
    save_quote(insert_instrument("DOWN1"), 99, volume=2000)
    save_quote(insert_instrument("DOWN9"), 91)
    save_quote(insert_instrument("FLAT"), 100, volume=3000)
    save_quote(insert_instrument("NEW"), 50, close=None)

    assert list_symbols(client.get("/movers", kind=kind)) == expected


def test_row_carries_its_price_change_and_value(client):
    save_quote(insert_instrument("INFY"), "101.25")

    (row,) = client.get("/movers").json["items"]

    assert (row["ltp"], row["changePct"], row["tradedValue"]) == ("101.25", "1.25", "101250.00")


def test_list_holds_the_top_20(client):
    for number in range(1, 26):
        save_quote(insert_instrument(f"S{number}"), 100 + number)

    assert list_symbols(client.get("/movers")) == [f"S{number}" for number in range(25, 5, -1)]


def test_only_instruments_traded_today_in_the_universe_are_ranked(client):
    save_quote(insert_instrument("TRADED"), 101)
    save_quote(insert_instrument("UNTRADED"), 110, volume=0)
    save_quote(insert_instrument("FRIDAY"), 110, ts=START_TIME - timedelta(days=3))
    save_quote(insert_instrument("ONBSE", exchange=Exchange.BSE), 110)
    save_quote(insert_instrument("NIFTY", inst_type=InstrumentType.INDEX), 110)

    assert list_symbols(client.get("/movers", kind="value")) == ["TRADED"]


def test_quotes_that_redis_lost_are_ranked(client):
    save_quote(insert_instrument("TRADED"), 101)
    save_quote(insert_instrument("FRIDAY"), 110, ts=START_TIME - timedelta(days=3))
    get_redis().delete(build_redis_key(QUOTES_KEY))

    assert list_symbols(client.get("/movers", kind="value")) == ["TRADED"]


def test_contract_type_separates_futures_from_options(client):
    save_quote(insert_contract("FUTURE", "2027-01-25"), 101)
    save_quote(insert_contract("OPTION", "2027-01-25", 100, OptionType.CE), 150)

    assert list_symbols(client.get("/movers", segment="FO")) == ["OPTION", "FUTURE"]
    assert list_symbols(client.get("/movers", segment="FO", contractType="futures")) == ["FUTURE"]


def test_second_list_is_served_from_the_cache(app, client):
    save_quote(insert_instrument("INFY"), 99)
    client.get("/movers", kind="gainers")

    with record_statements(app) as statements:
        response = client.get("/movers", kind="losers")

    assert list_symbols(response) == ["INFY"]
    assert not any("instruments" in statement for statement in statements)


def test_concurrent_requests_share_one_ranking(client):
    save_quote(insert_instrument("INFY"), 101)

    responses = run_in_parallel(lambda _: client.get("/movers"), range(4))

    assert len({response.json["asOf"] for response in responses}) == 1
