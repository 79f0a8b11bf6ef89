import json
from decimal import Decimal
from operator import itemgetter

import pytest

from sauda.models.order import Order, OutboxCommand
from sauda.services.context import build_redis_key, get_redis
from tests.support.database import read_rows, record_statements
from tests.support.orders import (
    build_order,
    get_funds,
    get_order,
    get_position,
    hold_gateway,
    list_orders,
    list_trades,
    place_order,
    preview_order,
    sum_charges,
)
from tests.support.server import expect_success, run_in_parallel

IDENTITY_COLUMNS = {
    "id",
    "order_id",
    "client_id",
    "client_order_id",
    "request_key",
    "created_at",
    "updated_at",
}


def test_a_market_buy_fills_and_shows_in_positions_and_funds(server, client, share):
    order = place_order(client, share, "BUY", 100)
    server.publish_trade(share["token"], 103)

    assert (order["status"], order["filledQty"], order["avgPrice"]) == ("filled", 100, "100.00")
    assert [event["status"] for event in order["history"]] == ["pending", "open", "filled"]
    position = get_position(client, share)
    assert (position["netQty"], position["averagePrice"], position["mtm"]) == (
        100,
        "100.00",
        "300.00",
    )
    funds = get_funds(client)
    assert (funds["usedMargin"], funds["cash"]) == (2000, 100_000 - sum_charges(client))


def test_a_stop_order_waits_for_its_trigger(server, client, share):
    order = place_order(client, share, "BUY", 10, 103, orderType="SL", trigger="102")
    assert order["status"] == "triggerPending"

    server.publish_trade(share["token"], 102)

    statuses = [event["status"] for event in get_order(client, order)["history"]]
    assert statuses == ["pending", "triggerPending", "open", "filled"]


def test_a_stop_market_order_rests_at_its_protection_limit_after_a_gap(server, client, share):
    order = place_order(client, share, "BUY", 10, orderType="SLM", trigger="102")

    server.publish_trade(share["token"], 110)

    order = get_order(client, order)
    assert (order["status"], order["limitPrice"]) == ("open", "103.00")


def test_a_market_order_ignores_its_price(client, share):
    order = place_order(client, share, "BUY", 10, "0.013", orderType="MARKET")

    assert (order["status"], order["price"]) == ("filled", None)


@pytest.mark.parametrize(
    ("inst_type", "expected_product"),
    [("EQ", "CNC"), ("FUT", "NRML"), ("CUR", "NRML"), ("COM", "NRML")],
)
def test_simple_opens_an_unleveraged_position(server, client, inst_type, expected_product):
    instrument = server.create_instrument(instType=inst_type, ltp="100")

    place_order(client, instrument, "BUY", 10, product="SIMPLE")

    assert get_position(client, instrument)["product"] == expected_product


def test_an_order_above_the_freeze_limit_is_sliced(server, future):
    client = server.create_client(plan="flat", cash="100000")
    body = build_order(future, "BUY", 1950, 99)

    preview = expect_success(client.post("/orders/preview", body))
    first_slice = expect_success(client.post("/orders", body))

    assert (preview["sliceCount"], preview["brokerage"]) == (2, "18.00")
    slices = list_orders(client, clientOrderId=body["clientOrderId"])
    assert [order["qty"] for order in slices] == [1755, 195]
    assert slices[0]["id"] == first_slice["id"]


def test_a_flat_fee_is_charged_once_over_three_fills(server, future):
    client = server.create_client(plan="flat", cash="100000")
    preview = preview_order(client, future, "BUY", 195, 99)
    place_order(client, future, "BUY", 195, 99)

    for _ in range(3):
        server.publish_trade(future["token"], 99, qty=65)

    assert len(list_trades(client)) == 3
    assert preview["brokerage"] == "9.00"
    assert sum_charges(client) == Decimal(preview["totalCharges"])


def test_a_retry_returns_the_original_order_and_reserves_once(server, client):
    share = server.create_instrument(ltp="510")
    body = build_order(share, "BUY", 10, 500, product="CNC")

    first, retry = client.post("/orders", body), client.post("/orders", body)

    assert (first.status_code, retry.status_code) == (201, 200)
    assert retry.json["id"] == first.json["id"]
    assert get_funds(client)["usedMargin"] == 5000


def test_a_retry_finds_its_order_after_the_deadline_and_the_trigger_have_passed(
    server, client, share
):
    body = build_order(
        share, "BUY", 10, orderType="SLM", trigger="101", validUntil="2027-01-11T11:30:00+05:30"
    )
    original = expect_success(client.post("/orders", body))
    server.publish_trade(share["token"], 102)
    server.advance_clock("2027-01-11 11:31")

    assert expect_success(client.post("/orders", body))["id"] == original["id"]


def test_a_request_after_valid_until_is_refused_and_not_stored(client, share):
    body = build_order(share, "BUY", 10, validUntil="2027-01-11T10:59:59+05:30")

    response = client.post("/orders", body)

    assert (response.status_code, response.json["code"]) == (422, "ORDER_EXPIRED")
    assert list_orders(client, clientOrderId=body["clientOrderId"]) == []


def test_two_clients_may_use_the_same_client_order_id(server, client, share):
    body = build_order(share, "BUY", 10)
    client.post("/orders", body)

    assert server.create_client(cash="1000").post("/orders", body).status_code == 201


def test_50_simultaneous_copies_of_one_request_make_one_order(server, client, share):
    body = build_order(share, "BUY", 10, 99)

    with hold_gateway(server):
        responses = run_in_parallel(lambda _: client.post("/orders", body), range(50))

    assert sorted(response.status_code for response in responses) == [200] * 49 + [201]
    assert len(list_orders(client)) == 1


def test_50_simultaneous_orders_against_funds_for_ten_make_ten(server, share):
    client = server.create_client(cash="9950")
    bodies = [build_order(share, "BUY", 10, 99, product="CNC") for _ in range(50)]

    with hold_gateway(server):
        run_in_parallel(lambda body: expect_success(client.post("/orders", body)), bodies)

    assert (
        sorted(order["status"] for order in list_orders(client))
        == ["open"] * 10 + ["rejected"] * 40
    )
    assert get_funds(client)["available"] == 50


def test_placing_an_order_takes_four_statements(server, client, share):
    place_order(client, share, "BUY", 10)

    with hold_gateway(server), record_statements(server.app) as statements:
        expect_success(client.post("/orders", build_order(share, "BUY", 10, 99)))

    assert len(statements) <= 4


def test_a_single_order_is_stored_like_the_first_slice_of_a_large_one(server, future):
    single_client, sliced_client = (server.create_client(cash="1000000") for _ in range(2))

    with hold_gateway(server), server.app.app_context():
        expect_success(single_client.post("/orders", build_order(future, "BUY", 1755, 99)))
        expect_success(sliced_client.post("/orders", build_order(future, "BUY", 1820, 99)))
        rows = read_rows()

    for model in (Order, OutboxCommand):
        single, first_slice, _ = sorted(rows[model.__table__], key=itemgetter("id"))
        assert {name for name in single if single[name] != first_slice[name]} <= IDENTITY_COLUMNS


def test_each_answer_of_the_exchange_reaches_the_client_as_an_event(server, client, share):
    with server.app.app_context():
        subscription = get_redis().pubsub()
        subscription.subscribe(build_redis_key("client-events"))
    assert subscription.get_message(timeout=60)["type"] == "subscribe"

    place_order(client, share, "BUY", 10)

    events = [json.loads(subscription.get_message(timeout=60)["data"]) for _ in range(2)]
    subscription.close()
    assert {(event["clientId"], event["name"]) for event in events} == {(client.id, "order")}
    payloads = [event["payload"] for event in events]
    assert [(row["version"], row["status"]) for row in payloads] == [(2, "open"), (3, "filled")]
