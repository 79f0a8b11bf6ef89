"""A stop keeps protecting its position, or the client is told that it does not."""

from datetime import timedelta
from decimal import Decimal

import pytest
from redis import ConnectionError as RedisConnectionError

from sauda.domain.exchange_messages import ExecutionReport, ReportKind
from sauda.domain.quotes import Tick
from sauda.services import gateway
from sauda.services.orders import prices
from sauda.services.orders.reports import apply_report
from sauda.services.quotes.ingestion import ingest_ticks
from sauda.services.triggers.firing import fire_price_triggers
from tests.support.orders import build_order, get_position, list_orders, place_order
from tests.support.portfolio import advance_clock, convert_position, list_holdings
from tests.support.server import START_TIME, expect_success

NEXT_MORNING = "2027-01-12 10:00"


def buy_with_stop(client, share, product, qty=100):
    place_order(client, share, "BUY", qty, product=product)
    body = {"token": share["token"], "product": product, "stopLoss": "95"}
    expect_success(client.put("/positions/protection", body))


def list_titles(client):
    messages = client.get("/notifications").json["items"]
    return [message["title"].partition(":")[0] for message in messages]


def test_the_stop_of_a_delivery_buy_protects_the_holding(server, client, share):
    buy_with_stop(client, share, "CNC")
    advance_clock(server, client, NEXT_MORNING)
    assert list_titles(client) == ["Now a GTT"]

    server.publish_trade(share["token"], 94)

    assert list_holdings(client) == []


def test_the_stop_of_a_delivery_buy_spares_shares_held_before(server, share):
    holding = {"token": share["token"], "qty": 40, "avgCost": "90"}
    client = server.create_client(cash="100000", holdings=[holding])
    buy_with_stop(client, share, "CNC")
    advance_clock(server, client, NEXT_MORNING)

    server.publish_trade(share["token"], 94)

    assert list_holdings(client)[0]["qty"] == 40


def test_a_stop_on_a_holding_sells_the_shares_that_open_orders_leave(server, client, share):
    buy_with_stop(client, share, "CNC")
    advance_clock(server, client, NEXT_MORNING)
    place_order(client, share, "SELL", 30, 120, "CNC")

    server.publish_trade(share["token"], 94)

    assert list_holdings(client)[0]["qty"] == 30


def test_a_conversion_that_drops_the_stop_is_announced(client, share):
    place_order(client, share, "BUY", 10, product="CNC")
    buy_with_stop(client, share, "MIS")

    expect_success(convert_position(client, share, "MIS", "CNC", 100))

    assert list_titles(client) == ["Not protected"]


@pytest.mark.parametrize(
    "orders",
    [
        [("BUY", {"product": "CO", "stopLoss": "95"})],
        [("BUY", {}), ("SELL", {"orderType": "SLM", "trigger": "95"})],
    ],
)
def test_a_stop_that_the_price_jumps_past_is_announced_once(server, client, share, orders):
    for side, fields in orders:
        place_order(client, share, side, 100, **fields)
    server.publish_trade(share["token"], 80)

    server.advance_clock("2027-01-11 11:05")
    server.advance_clock("2027-01-11 11:10")

    assert list_titles(client) == ["Exit not filled"]


def test_a_jumped_stop_is_announced_when_the_exchange_reports_no_trigger(server, client, share):
    place_order(client, share, "BUY", 100)
    place_order(client, share, "SELL", 100, orderType="SLM", trigger="95")
    with server.app.app_context():
        ingest_ticks([Tick(int(share["token"]), START_TIME, Decimal(80))])

    server.advance_clock("2027-01-11 11:05")

    assert list_orders(client, group="open")[0]["status"] == "triggerPending"
    assert list_titles(client) == ["Exit not filled"]


@pytest.mark.parametrize(
    ("fields", "expected_titles"),
    [({"orderType": "SLM"}, ["Order not filled"]), ({"orderType": "SL", "price": "106"}, [])],
)
def test_a_resting_entry_is_announced_unless_it_has_a_price(
    server, client, share, fields, expected_titles
):
    expect_success(client.post("/orders", build_order(share, "BUY", 10, trigger="105") | fields))
    server.publish_trade(share["token"], 120)

    server.advance_clock("2027-01-11 11:05")

    assert list_titles(client) == expected_titles


@pytest.mark.parametrize(("price", "expected"), [(95, "Stop-loss filled"), (105, "Target filled")])
def test_a_bracket_leg_that_fills_is_announced(server, client, share, price, expected):
    place_order(client, share, "BUY", 100, 100, "BO", target="5", stopLoss="5")

    server.publish_trade(share["token"], price)

    assert list_titles(client) == [expected]


def test_waiting_exits_are_not_announced(server, client, share):
    place_order(client, share, "BUY", 100, 100, "BO", target="5", stopLoss="5")
    place_order(client, share, "BUY", 100)
    place_order(client, share, "SELL", 100, 110)

    server.advance_clock("2027-01-11 11:05")

    assert list_titles(client) == []


def test_an_order_that_the_exchange_cancels_is_announced(server, client, share):
    place_order(client, share, "BUY", 100)
    stop = place_order(client, share, "SELL", 100, orderType="SLM", trigger="95")

    with server.app.app_context():
        apply_report(ExecutionReport(ReportKind.CANCELLED, f"{stop['id']}-1", "1", START_TIME))

    assert list_titles(client) == ["Order cancelled"]


def test_an_earlier_days_trade_that_the_feed_repeats_fires_no_stop(server, client, share):
    buy_with_stop(client, share, "MIS")

    with server.app.app_context():
        fire_price_triggers([Tick(int(share["token"]), START_TIME - timedelta(3), Decimal(90))])

    assert len(list_orders(client)) == 1


@pytest.fixture
def stop_redis(monkeypatch):
    """Fails the order path's uses of Redis. The simulated exchange keeps its own."""

    def fail(*_):
        raise RedisConnectionError

    def stop_redis():
        monkeypatch.setattr(gateway, "ingest_ticks", fail)
        monkeypatch.setattr(prices, "get_quotes", fail)
        monkeypatch.setattr(prices, "get_market_states", fail)

    return stop_redis


def test_a_stop_fires_at_the_new_price_while_redis_is_down(server, client, share, stop_redis):
    buy_with_stop(client, share, "MIS")
    stop_redis()

    server.publish_trade(share["token"], 90)

    assert get_position(client, share)["netQty"] == 0
    assert list_orders(client)[0]["limitPrice"] == "88.20"


def test_a_bracket_gets_its_stop_while_redis_is_down(server, client, share, stop_redis):
    place_order(client, share, "BUY", 100, 99, "CO", stopLoss="95")
    stop_redis()

    server.publish_trade(share["token"], 99)

    assert [order["status"] for order in list_orders(client)] == ["triggerPending", "filled"]


def test_a_gtt_fires_while_redis_is_down(server, client, share, stop_redis):
    buy_with_stop(client, share, "CNC")
    advance_clock(server, client, NEXT_MORNING)
    stop_redis()

    server.publish_trade(share["token"], 90)

    assert list_holdings(client) == []
