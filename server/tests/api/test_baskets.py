from decimal import Decimal
from uuid import uuid4

import pytest

from sauda.services.orders import account
from tests.support.orders import (
    build_leg,
    get_funds,
    list_orders,
    list_trades,
    place_basket,
    place_order,
    preview_order,
)
from tests.support.server import expect_success, run_in_parallel


@pytest.fixture
def share(server):
    return server.create_instrument(symbol="ALPHA", ltp="100")


@pytest.fixture
def other_share(server):
    return server.create_instrument(symbol="BETA", ltp="100")


@pytest.fixture
def basket_path(client):
    return f"/baskets/{expect_success(client.post('/baskets', {'name': 'Pair'}))['id']}"


def preview_basket(client, *legs):
    return expect_success(client.post("/baskets/preview", {"legs": legs}))


def list_baskets(client):
    return expect_success(client.get("/baskets"))["items"]


def test_saves_legs_with_their_instrument(client, share, basket_path):
    client.post(f"{basket_path}/legs", build_leg(share, "BUY", 10, "99"))

    ((leg,),) = (basket["legs"] for basket in list_baskets(client))

    assert (leg["qty"], leg["price"], leg["instrument"]["symbol"]) == (10, "99.00", "ALPHA")


def test_replaces_and_removes_single_legs(client, share, other_share, basket_path):
    client.post(f"{basket_path}/legs", build_leg(share, "BUY", 1))
    first, second = client.post(f"{basket_path}/legs", build_leg(share, "BUY", 2)).json["legs"]

    client.delete(f"{basket_path}/legs/{first['id']}")
    client.put(f"{basket_path}/legs/{second['id']}", build_leg(other_share, "SELL", 3))

    (leg,) = list_baskets(client)[0]["legs"]
    assert (leg["token"], leg["side"], leg["qty"]) == (other_share["token"], "SELL", 3)


def test_deletes_a_basket_that_has_legs(client, share, basket_path):
    client.post(f"{basket_path}/legs", build_leg(share, "BUY", 1))

    assert client.delete(basket_path).status_code == 204
    assert list_baskets(client) == []


def test_refuses_to_save_an_invalid_leg(client, share, basket_path):
    response = client.post(f"{basket_path}/legs", build_leg(share, "BUY", 1, "99.02"))

    assert response.json["fields"] == {"price": "Price must be a multiple of 0.05"}


def test_refuses_a_name_in_use(client, basket_path):
    other = client.post("/baskets", {"name": "Other"}).json

    assert client.patch(f"/baskets/{other['id']}", {"name": " pair "}).status_code == 422


def test_holds_twenty_legs_under_parallel_additions(client, share, basket_path):
    leg = build_leg(share, "BUY", 1)

    run_in_parallel(lambda _: client.post(f"{basket_path}/legs", leg), range(23))

    assert len(list_baskets(client)[0]["legs"]) == 20


def test_hides_a_basket_from_another_client(server, client, share, basket_path):
    leg = build_leg(share, "BUY", 1)
    leg_path = f"{basket_path}/legs/{client.post(f'{basket_path}/legs', leg).json['legs'][0]['id']}"
    other = server.create_client()

    responses = [
        other.patch(basket_path, {"name": "Mine"}),
        other.delete(basket_path),
        other.post(f"{basket_path}/legs", leg),
        other.put(leg_path, leg),
        other.delete(leg_path),
    ]

    assert {response.status_code for response in responses} == {404}
    assert list_baskets(other) == []


def test_previews_the_sum_of_the_single_previews(client, share, other_share):
    orders = [(share, "SELL", 50, "101"), (other_share, "BUY", 100, "99", "CNC")]
    previews = [preview_order(client, *order) for order in orders]

    preview = preview_basket(client, *(build_leg(*order) for order in orders))

    for field in ("requiredMargin", "totalCharges"):
        assert [leg[field] for leg in preview["legs"]] == [single[field] for single in previews]
        assert Decimal(preview[field]) == sum(Decimal(single[field]) for single in previews)


def test_preview_stores_and_announces_nothing(client, share, monkeypatch):
    events = []
    monkeypatch.setattr(account, "publish_client_event", lambda *event: events.append(event))

    preview_basket(client, build_leg(share, "BUY", 10))

    assert (list_orders(client), get_funds(client)["usedMargin"], events) == ([], 0, [])


def test_preview_counts_the_funds_that_earlier_legs_use(client, share):
    leg = build_leg(share, "BUY", 600, "99", "CNC")

    preview = preview_basket(client, leg, leg)

    assert [leg["rejectCode"] for leg in preview["legs"]] == [None, "INSUFFICIENT_FUNDS"]


def test_preview_counts_the_shares_that_earlier_legs_sell(client, share):
    place_order(client, share, "BUY", 10, product="CNC")
    leg = build_leg(share, "SELL", 6, "105", "CNC")

    preview = preview_basket(client, leg, leg)

    assert [leg["rejectCode"] for leg in preview["legs"]] == [None, "INSUFFICIENT_HOLDINGS"]


def test_buys_trade_before_sales(client, share, other_share):
    place_basket(client, build_leg(share, "SELL", 5), build_leg(other_share, "BUY", 7))

    assert [trade["side"] for trade in reversed(list_trades(client))] == ["BUY", "SELL"]


def test_a_refused_sale_leaves_the_other_legs_placed(client, share):
    place_basket(client, build_leg(share, "SELL", 5, product="CNC"), build_leg(share, "BUY", 7))

    statuses = {order["side"]: order["status"] for order in list_orders(client)}
    assert statuses == {"BUY": "filled", "SELL": "rejected"}


def test_a_refused_buy_stops_a_short_sale_but_not_an_exit(client, share, other_share):
    place_order(client, share, "BUY", 10)
    unaffordable_buy = build_leg(share, "BUY", 5000, product="CNC")

    orders = place_basket(
        client, build_leg(other_share, "SELL", 10), build_leg(share, "SELL", 10), unaffordable_buy
    ).json["items"]

    assert [order["status"] for order in orders] == ["rejected", "rejected", "pending"]
    assert "A buy in this basket" in orders[1]["rejectReason"]


def test_one_invalid_leg_places_nothing(client, share):
    response = place_basket(client, build_leg(share, "BUY", 1), build_leg(share, "SELL", 0))

    assert response.json["fields"] == {"legs.1": "Order 2: Quantity must be more than 0"}
    assert list_orders(client) == []


@pytest.mark.parametrize("leg_count", [0, 21])
def test_refuses_a_leg_count_outside_the_limits(client, share, leg_count):
    assert place_basket(client, *[build_leg(share, "BUY", 1)] * leg_count).status_code == 422


def test_refuses_more_than_a_hundred_slices(server, client):
    leg = build_leg(server.create_instrument(ltp="1", maxOrderQty=1), "BUY", 51)

    assert "over 100 orders" in place_basket(client, leg, leg).json["message"]


def test_simultaneous_copies_place_the_basket_once(client, share):
    legs = [build_leg(share, "BUY", 1, "99"), build_leg(share, "BUY", 2, "98")]
    key = str(uuid4())

    run_in_parallel(lambda _: place_basket(client, *legs, clientOrderId=key), range(5))

    assert len(list_orders(client)) == len(list_orders(client, clientOrderId=key)) == 2


def test_refuses_a_basket_past_its_deadline(client, share):
    response = place_basket(client, build_leg(share, "BUY", 1), validUntil="2027-01-11T10:59+05:30")

    assert response.json["code"] == "ORDER_EXPIRED"
