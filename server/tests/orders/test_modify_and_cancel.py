import pytest

from tests.support.orders import (
    cancel_order,
    fill_unreported,
    get_funds,
    get_order,
    hold_gateway,
    list_orders,
    modify_order,
    place_order,
    preview_order,
)
from tests.support.server import expect_success, run_in_parallel


@pytest.fixture
def order(client, share):
    """An open buy of 100 at 90, which reserves 1,800."""
    return place_order(client, share, "BUY", 100, 90)


def test_a_cancel_frees_the_margin(client, order):
    cancel_order(client, order)

    assert [row["id"] for row in list_orders(client, group="closed")] == [order["id"]]
    assert get_funds(client)["usedMargin"] == 0


def test_a_cancel_holds_the_margin_until_the_exchange_confirms(server, client, order):
    with hold_gateway(server):
        reply = expect_success(cancel_order(client, order))

        assert (reply["status"], reply["pendingAction"]) == ("open", "cancel")
        assert get_funds(client)["usedMargin"] == 1800


def test_an_order_that_was_never_sent_is_cancelled_at_once(server, client, share):
    server.stand_ins.exchange.is_order_link_up = False
    order = place_order(client, share, "BUY", 100)

    assert cancel_order(client, order).json["status"] == "cancelled"


def test_two_cancels_after_a_part_fill_keep_the_filled_part(server, share):
    client = server.create_client(cash="10000")
    server.publish_trade(share["token"], 101)
    order = place_order(client, share, "BUY", 100, 100)
    server.publish_trade(share["token"], 100, qty=40)

    run_in_parallel(lambda _: expect_success(cancel_order(client, order)), range(2))

    order = get_order(client, order)
    assert (order["status"], order["filledQty"]) == ("cancelled", 40)
    assert get_funds(client)["usedMargin"] == 800
    assert len(list_orders(client, group="executed")) == 1


def test_a_fill_wins_the_race_against_a_cancel(server, client, share, order):
    with hold_gateway(server):
        fill_unreported(server, share, 90)
        cancel_order(client, order)

    order = get_order(client, order)
    assert (order["status"], order["pendingAction"]) == ("filled", None)


def test_a_filled_order_cannot_be_cancelled(client, share):
    assert cancel_order(client, place_order(client, share, "BUY", 1)).status_code == 409


def test_a_confirmed_modify_changes_the_order_and_its_margin(client, order):
    modify_order(client, order, qty=50, price="80")

    order = get_order(client, order)
    assert (order["qty"], order["price"], order["pendingAction"]) == (50, "80.00", None)
    assert get_funds(client)["usedMargin"] == 800


@pytest.mark.parametrize(("qty", "expected_margin"), [(50, 1800), (200, 3600)])
def test_a_pending_modify_holds_the_larger_reservation(server, client, order, qty, expected_margin):
    with hold_gateway(server):
        reply = expect_success(modify_order(client, order, qty=qty))

        assert (reply["qty"], reply["pendingAction"]) == (100, "modify")
        assert get_funds(client)["usedMargin"] == expected_margin


def test_a_modify_beyond_the_funds_leaves_the_order_unchanged(server):
    client, share = server.create_client(cash="1000"), server.create_instrument(ltp="101")
    order = place_order(client, share, "BUY", 1, 100, "CNC")

    response = modify_order(client, order, qty=100)

    assert (response.status_code, response.json["code"]) == (422, "INSUFFICIENT_FUNDS")
    assert get_order(client, order) == order


def test_the_preview_of_a_modify_counts_the_orders_own_reservation(client, share, order):
    preview = preview_order(client, share, "BUY", 200, 90, modifyOrderId=order["id"])

    assert (preview["requiredMargin"], preview["available"]) == ("3600.00", "100000.00")


def test_a_stale_version_gives_409(client, order):
    response = client.put(f"/orders/{order['id']}", {"version": order["version"] - 1, "qty": 5})

    assert (response.status_code, response.json["code"]) == (409, "STALE_VERSION")


def test_a_partly_filled_order_cannot_be_modified(server, client, share, order):
    server.publish_trade(share["token"], 90, qty=40)

    assert "Cancel the rest" in modify_order(client, order, qty=50).json["message"]


def test_a_second_modify_is_refused_until_the_first_is_answered(server, client, order):
    with hold_gateway(server):
        modify_order(client, order, qty=50)

        assert modify_order(client, order, qty=60).json["code"] == "ORDER_BUSY"


def test_a_cancel_follows_a_pending_modify(server, client, order):
    with hold_gateway(server):
        modify_order(client, order, qty=50)
        cancel_order(client, order)

    order = get_order(client, order)
    assert (order["status"], order["qty"]) == ("cancelled", 50)


def test_a_fill_wins_the_race_against_a_modify(server, client, share, order):
    with hold_gateway(server):
        fill_unreported(server, share, 90)
        modify_order(client, order, qty=200)

    order = get_order(client, order)
    assert (order["status"], order["qty"]) == ("filled", 100)
    assert get_funds(client)["orderMargin"] == 0


def test_a_modify_that_the_exchange_refuses_leaves_the_order_unchanged(
    server, client, share, order
):
    with hold_gateway(server):
        fill_unreported(server, share, 90, qty=60)
        modify_order(client, order, qty=50)

    order = get_order(client, order)
    assert (order["status"], order["qty"], order["filledQty"]) == ("partiallyFilled", 100, 60)
    assert "refused to modify" in order["message"]


def test_a_triggered_order_never_tests_its_trigger_again(server, client, share):
    order = place_order(client, share, "BUY", 10, 103, orderType="SL", trigger="102")
    server.publish_trade(share["token"], 105)

    expect_success(modify_order(client, order, price="105"))

    assert get_order(client, order)["status"] == "filled"


def test_cancel_all_spares_the_legs_of_a_bracket(client, share, order):
    place_order(client, share, "BUY", 10, 100, "BO", target="10", stopLoss="5")

    cancelled = expect_success(client.post("/orders/cancel-all"))["items"]

    assert [row["id"] for row in cancelled] == [order["id"]]
    assert {row["role"] for row in list_orders(client, group="open")} == {"stopLoss", "target"}
