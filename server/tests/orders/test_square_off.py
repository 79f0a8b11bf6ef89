from decimal import Decimal
from uuid import uuid4

import pytest

from tests.support.orders import (
    cancel_order,
    fill_unreported,
    get_order,
    get_position,
    hold_gateway,
    list_orders,
    place_order,
    square_off,
)
from tests.support.server import expect_success


@pytest.fixture
def long_position(client, share):
    place_order(client, share, "BUY", 100)


def test_a_stop_does_not_outlive_a_manual_exit(server, client, future):
    place_order(client, future, "BUY", 65)
    place_order(client, future, "SELL", 65, orderType="SLM", trigger="90")
    server.publish_trade(future["token"], 104)

    square_off(client, future)
    server.publish_trade(future["token"], 89)

    position = get_position(client, future)
    assert (position["netQty"], position["realised"]) == (0, "260.00")
    assert [order["status"] for order in list_orders(client)] == ["filled", "cancelled", "filled"]


def test_a_square_off_above_the_freeze_limit_is_sliced(server, future):
    client = server.create_client(plan="flat", cash="100000")
    place_order(client, future, "BUY", 1950)

    exits = [get_order(client, order) for order in square_off(client, future)]

    assert [order["filledQty"] for order in exits] == [1755, 195]
    assert all(Decimal(order["charges"]) > 9 for order in exits)


@pytest.mark.usefixtures("long_position")
def test_a_square_off_exits_only_what_a_racing_fill_left_open(server, client, share):
    place_order(client, share, "SELL", 100, 105)

    with hold_gateway(server):
        fill_unreported(server, share, 105, qty=40)
        (exit_order,) = square_off(client, share)

    assert get_order(client, exit_order)["qty"] == 60
    assert get_position(client, share)["netQty"] == 0


@pytest.mark.usefixtures("long_position")
def test_a_repeated_square_off_does_not_close_a_newer_position(client, share):
    key = str(uuid4())
    (original,) = square_off(client, share, clientOrderId=key)
    place_order(client, share, "BUY", 10)

    (repeated,) = square_off(client, share, clientOrderId=key)

    assert repeated["id"] == original["id"]
    assert get_position(client, share)["netQty"] == 10


@pytest.mark.usefixtures("long_position")
def test_two_square_offs_at_once_close_the_position_once(server, client, share):
    with hold_gateway(server):
        square_off(client, share)
        square_off(client, share)

    assert get_position(client, share)["netQty"] == 0


@pytest.mark.usefixtures("long_position")
def test_a_partial_square_off_keeps_a_resting_exit_that_still_fits(client, share):
    resting_exit = place_order(client, share, "SELL", 60, 110)

    square_off(client, share, qty=40)

    assert get_position(client, share)["netQty"] == 60
    assert get_order(client, resting_exit)["status"] == "open"


@pytest.mark.usefixtures("long_position")
def test_a_sale_that_would_overtake_an_open_exit_is_rejected(server, client, share):
    with hold_gateway(server):
        square_off(client, share)

        assert "still open" in place_order(client, share, "SELL", 100)["rejectReason"]


def test_a_square_off_without_a_position_creates_nothing(client, share):
    assert square_off(client, share) == []


def test_a_square_off_quantity_must_be_whole_lots(client, future):
    body = {"clientOrderId": str(uuid4()), "token": future["token"], "product": "MIS", "qty": 10}

    assert client.post("/positions/square-off", body).status_code == 422


def test_a_square_off_is_rejected_while_the_market_is_closed(server, client, future):
    place_order(client, future, "BUY", 65, product="NRML")
    server.advance_clock("2027-01-11 18:00")

    (order,) = square_off(client, future, "NRML")

    assert order["status"] == "rejected"
    assert "AMO" in order["rejectReason"]


@pytest.fixture
def option_spread(server, create_option):
    client = server.create_client(cash="300000")
    hedge, short_option = create_option("50"), create_option("100")
    place_order(client, hedge, "BUY", 65)
    place_order(client, short_option, "SELL", 65)
    return client, hedge, short_option


def exit_all(client):
    return expect_success(client.post("/positions/exit-all", {"clientOrderId": str(uuid4())}))[
        "items"
    ]


def list_exit_fill_tokens(client):
    return [trade["token"] for trade in reversed(client.get("/trades").json["items"][:2])]


def test_exit_all_closes_short_options_first(option_spread):
    client, hedge, short_option = option_spread

    exit_all(client)

    assert list_exit_fill_tokens(client) == [short_option["token"], hedge["token"]]
    assert [row["netQty"] for row in client.get("/positions").json["items"]] == [0, 0]


def test_exit_all_keeps_the_hedge_while_the_short_option_waits_for_a_cancel(option_spread):
    client, hedge, short_option = option_spread
    place_order(client, short_option, "BUY", 65, orderType="SLM", trigger="120")

    exit_all(client)

    assert list_exit_fill_tokens(client) == [short_option["token"], hedge["token"]]


@pytest.fixture
def unfilled_short_exit(server, option_spread):
    """The exit of the short option, which rests because the price has left the circuit band."""
    client, _, short_option = option_spread
    server.publish_trade(short_option["token"], 160)
    return exit_all(client)[0]


@pytest.mark.usefixtures("unfilled_short_exit")
def test_exit_all_sells_the_hedge_only_after_the_short_option_has_closed(server, option_spread):
    client, hedge, short_option = option_spread
    assert get_position(client, hedge)["netQty"] == 65

    server.publish_trade(short_option["token"], 150)

    assert get_position(client, hedge)["netQty"] == 0


def test_exit_all_keeps_the_hedge_of_a_short_option_that_stays_open(
    option_spread, unfilled_short_exit
):
    client, hedge, _ = option_spread

    cancel_order(client, unfilled_short_exit)

    assert get_position(client, hedge)["netQty"] == 65
    assert "hedges" in list_orders(client)[0]["rejectReason"]


def test_exit_all_does_not_hold_an_option_on_another_underlying(server, option_spread):
    client, _, short_option = option_spread
    other_option = server.create_instrument(instType="OPT", ltp="10")
    place_order(client, other_option, "BUY", 1)
    server.publish_trade(short_option["token"], 160)

    exit_all(client)

    assert get_position(client, other_option)["netQty"] == 0


def test_the_intraday_square_off_sends_short_options_first(server, option_spread):
    client, hedge, short_option = option_spread

    server.advance_clock("2027-01-11 15:21")

    assert list_exit_fill_tokens(client) == [short_option["token"], hedge["token"]]
