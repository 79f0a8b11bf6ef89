import json

import pytest

from tests.support.orders import (
    build_order,
    cancel_order,
    get_funds,
    get_order,
    list_orders,
    place_order,
    preview_order,
)
from tests.support.server import expect_success

MALFORMED_FIELDS = {
    "qty": [0, -5, 10**8, 10**30, 1.5, "10", True, None, [], float("nan")],
    "price": [
        "0",
        "-1",
        "NaN",
        "Infinity",
        "1e999999",
        "1e-999999",
        "",
        "abc",
        {},
        None,
        "100.01",
        "151",
    ],
    "token": ["999999", "9" * 30, "-1", "", 1, None, "1; DROP TABLE orders"],
    "side": ["buy", "", None, 1, []],
    "product": ["XYZ", None, {}, "NRML"],
    "orderType": ["STOP", None],
    "clientOrderId": ["", "not-a-uuid", 5, None, "\0"],
    "validUntil": ["tomorrow", "2027-01-11T11:30:00", "9999-12-31T23:59:59-12:00", 5],
    "stopLoss": ["5"],
    "target": ["5"],
    "amoProduct": ["MIS", "BO"],
    "filledQty": [1],
}


@pytest.mark.parametrize("field_name", MALFORMED_FIELDS)
def test_a_malformed_field_gives_422_and_changes_nothing(client, share, field_name):
    for value in MALFORMED_FIELDS[field_name]:
        body = json.dumps(build_order(share, "BUY", 10, 99) | {field_name: value})

        response = client.send_request(
            "POST", "/orders", data=body, content_type="application/json"
        )

        assert (response.status_code, list(response.json["fields"])) == (422, [field_name]), value
    assert list_orders(client) == []
    assert get_funds(client)["available"] == 100_000


@pytest.mark.parametrize("body", ["[]", "null", '"text"', "{", ""])
def test_a_body_that_is_no_order_is_refused(client, body):
    response = client.send_request("POST", "/orders", data=body, content_type="application/json")

    assert response.status_code in (400, 422)


def test_a_malformed_modify_gives_422_and_changes_nothing(client, share):
    order = place_order(client, share, "BUY", 10, 99)
    changes = [{"qty": 0}, {"qty": 10**30}, {"price": "NaN"}, {"price": "-1"}, {"side": "SELL"}]

    for change in changes:
        response = client.put(f"/orders/{order['id']}", {"version": order["version"]} | change)
        assert response.status_code == 422, change

    assert get_order(client, order) == order


def test_another_clients_order_is_not_found(server, client, share):
    order = place_order(client, share, "BUY", 10, 99)
    stranger, path = server.create_client(), f"/orders/{order['id']}"

    responses = [
        stranger.get(path),
        stranger.put(path, {"version": order["version"], "qty": 5}),
        cancel_order(stranger, order),
        stranger.post(f"{path}/exit", {"clientOrderId": order["clientOrderId"]}),
        stranger.post(
            "/orders/preview", build_order(share, "BUY", 5, 99, modifyOrderId=order["id"])
        ),
    ]

    assert [response.status_code for response in responses] == [404] * 5
    assert list_orders(stranger, clientOrderId=order["clientOrderId"]) == []
    assert get_order(client, order) == order


@pytest.mark.parametrize("order_id", ["0", "abc", "9" * 30])
def test_an_impossible_order_id_is_not_found(client, order_id):
    assert client.get(f"/orders/{order_id}").status_code == 404


def test_the_largest_valid_order_is_rejected_for_funds(server, client):
    gold = server.create_instrument(instType="COM", ltp="9000000", priceMultiplier="1000")

    order = place_order(client, gold, "BUY", 10_000_000)

    assert order["rejectReason"].startswith("Not enough funds")


def test_an_order_of_more_than_100_slices_is_invalid(client, future):
    response = client.post("/orders", build_order(future, "BUY", 1755 * 100 + 65))

    assert response.json["fields"] == {"qty": "Quantity can be at most 175500"}


def test_a_regular_order_is_rejected_while_the_market_is_closed(server, client, share):
    server.advance_clock("2027-01-11 18:00")

    order = place_order(client, share, "BUY", 10, product="CNC")

    assert order["status"] == "rejected"
    assert "AMO" in order["rejectReason"]


def test_the_preview_works_with_the_market_closed_and_no_funds(server, share):
    client = server.create_client()
    server.advance_clock("2027-01-11 18:00")

    preview = preview_order(client, share, "BUY", 10, 100)

    assert (preview["requiredMargin"], preview["available"]) == ("200.00", "0.00")
    assert preview["rejectCode"] == "MARKET_CLOSED"


def test_a_segment_that_is_not_enabled_is_rejected(server, future):
    client = server.create_client(cash="100000", segments=["EQ"])

    assert "not active" in place_order(client, future, "BUY", 65)["rejectReason"]


def test_an_expired_contract_is_rejected(server, client):
    contract = server.create_instrument(instType="FUT", ltp="100", expiry="2027-01-08")

    assert "expired" in place_order(client, contract, "BUY", 1)["rejectReason"]


def test_an_intraday_entry_is_rejected_after_the_square_off_time(server, client, share):
    server.advance_clock("2027-01-11 15:21")

    assert "Choose CNC" in place_order(client, share, "BUY", 10)["rejectReason"]
    assert place_order(client, share, "BUY", 10, product="CNC")["status"] == "filled"


def test_only_market_orders_are_rejected_while_the_feed_is_down(server, client, share):
    expect_success(server.post("/dev/feed", {"downSegments": ["EQ"]}))

    assert "limit order" in place_order(client, share, "BUY", 10)["rejectReason"]
    assert place_order(client, share, "BUY", 10, 99)["status"] == "open"
