from uuid import uuid4

import pytest

from tests.support.orders import (
    cancel_order,
    fill_unreported,
    get_order,
    get_position,
    hold_gateway,
    list_orders,
    list_trades,
    modify_order,
    place_order,
    refuse_commands,
    square_off,
)
from tests.support.server import expect_success


@pytest.fixture
def bracket(client, share):
    """A filled BO buy of 100 at 100, with its target at 110 and its stop at 95."""
    return place_order(client, share, "BUY", 100, 100, "BO", target="10", stopLoss="5")


@pytest.fixture
def part_filled_bracket(server, client, future):
    server.publish_trade(future["token"], 101)
    entry = place_order(client, future, "BUY", 195, 100, "BO", target="10", stopLoss="5")
    server.publish_trade(future["token"], 100, qty=65)
    return entry


def list_open_legs(client):
    return {
        order["role"]: order for order in list_orders(client, group="open") if order["parentId"]
    }


def describe_open_legs(client):
    legs = list_open_legs(client)
    return {role: (leg["qty"], leg["trigger"] or leg["price"]) for role, leg in legs.items()}


def test_legs_cover_the_filled_quantity(client, part_filled_bracket):
    assert describe_open_legs(client) == {"target": (65, "110.00"), "stopLoss": (65, "95.00")}


def test_legs_grow_with_each_fill_and_follow_the_average(
    server, client, future, part_filled_bracket
):
    server.publish_trade(future["token"], 98, qty=65)

    assert describe_open_legs(client) == {"target": (130, "109.00"), "stopLoss": (130, "94.00")}


def test_cancelling_the_entry_keeps_its_legs(client, part_filled_bracket):
    cancel_order(client, part_filled_bracket)

    assert describe_open_legs(client) == {"target": (65, "110.00"), "stopLoss": (65, "95.00")}


def test_a_short_bracket_has_its_target_below(client, share):
    place_order(client, share, "SELL", 10, 100, "BO", target="10", stopLoss="5")

    assert describe_open_legs(client) == {"target": (10, "90.00"), "stopLoss": (10, "105.00")}


@pytest.mark.parametrize(
    ("price", "expected_pnl"), [(110, "1000.00"), (115, "1500.00"), (95, "-500.00")]
)
def test_reaching_either_leg_closes_the_bracket(
    server, client, share, bracket, price, expected_pnl
):
    server.publish_trade(share["token"], price)

    position = get_position(client, share)
    assert (position["netQty"], position["realised"]) == (0, expected_pnl)
    assert list_open_legs(client) == {}


def test_a_whipsaw_sells_once(server, client):
    share = server.create_instrument(ltp="500")
    place_order(client, share, "BUY", 100, 500, "BO", target="5", stopLoss="5")

    # Both prices arrive in one batch, before the server has heard of the stop's fill.
    with hold_gateway(server):
        fill_unreported(server, share, 495)
        fill_unreported(server, share, 505)

    position = get_position(client, share)
    assert (position["netQty"], position["realised"]) == (0, "-500.00")
    assert [trade["side"] for trade in list_trades(client)] == ["SELL", "BUY"]


def test_a_cover_order_has_only_a_stop(client, share):
    place_order(client, share, "BUY", 10, product="CO", stopLoss="96")

    assert describe_open_legs(client) == {"stopLoss": (10, "96.00")}


def test_an_entry_that_fills_beyond_its_stop_exits_at_market(server, client, share):
    place_order(client, share, "BUY", 10, 99, "CO", stopLoss="96")

    server.publish_trade(share["token"], 90)

    assert get_position(client, share)["netQty"] == 0


def test_a_leg_cannot_be_cancelled_alone(client, bracket):
    responses = [cancel_order(client, leg) for leg in bracket["legs"]]

    assert [response.json["code"] for response in responses] == ["LEG_NOT_CANCELLABLE"] * 2


def test_the_prices_of_the_legs_can_be_moved(server, client, share, bracket):
    legs = list_open_legs(client)

    expect_success(modify_order(client, legs["stopLoss"], trigger="99"))
    expect_success(modify_order(client, legs["target"], price="104"))

    assert describe_open_legs(client) == {"target": (100, "104.00"), "stopLoss": (100, "99.00")}
    server.publish_trade(share["token"], 104)
    assert get_position(client, share)["netQty"] == 0


def test_a_refused_move_of_the_stop_is_not_tried_again(server, client, bracket):
    legs = list_open_legs(client)
    with refuse_commands(server, lambda command: command.kind == "replace"):
        expect_success(modify_order(client, legs["stopLoss"], trigger="99"))

    expect_success(modify_order(client, legs["target"], price="104"))

    assert describe_open_legs(client)["stopLoss"] == (100, "95.00")


def test_exit_closes_one_bracket_and_leaves_the_other(client, share, bracket):
    place_order(client, share, "BUY", 10, 100, "BO", target="2", stopLoss="1")

    path = f"/orders/{bracket['legs'][0]['id']}/exit"
    expect_success(client.post(path, {"clientOrderId": str(uuid4())}))

    assert get_position(client, share)["netQty"] == 10
    assert describe_open_legs(client) == {"target": (10, "102.00"), "stopLoss": (10, "99.00")}


def test_square_off_cancels_the_rest_of_the_entry(client, future, part_filled_bracket):
    square_off(client, future, "BO")

    assert get_position(client, future)["netQty"] == 0
    assert list_orders(client, group="open") == []


def test_legs_shrink_with_a_partial_square_off(client, share, bracket):
    square_off(client, share, "BO", qty=30)

    assert get_position(client, share)["netQty"] == 70
    assert describe_open_legs(client) == {"target": (70, "110.00"), "stopLoss": (70, "95.00")}


def test_a_stop_that_fills_during_a_square_off_cancels_the_exit(server, client, share, bracket):
    with hold_gateway(server):
        fill_unreported(server, share, 95)
        (exit_order,) = square_off(client, share, "BO")

    assert get_position(client, share)["netQty"] == 0
    assert get_order(client, exit_order)["status"] == "cancelled"


def test_a_bracket_on_the_other_side_is_rejected(client, share, bracket):
    order = place_order(client, share, "SELL", 100, 100, "BO", target="10", stopLoss="5")

    assert "other side" in order["rejectReason"]


def test_a_refused_stop_leaves_a_warning_until_the_position_closes(server, client, share):
    with refuse_commands(server, lambda command: command.trigger is not None):
        place_order(client, share, "BUY", 10, 100, "BO", target="10", stopLoss="5")
    assert "refused your stop-loss" in get_position(client, share)["warning"]

    server.publish_trade(share["token"], 110)

    position = get_position(client, share)
    assert (position["netQty"], position["warning"]) == (0, None)
