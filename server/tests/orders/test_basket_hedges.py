"""A basket's sale of a contract waits for the buys that hedge it."""

import pytest

from tests.support.orders import (
    build_leg,
    cancel_order,
    get_funds,
    get_order,
    hold_gateway,
    list_orders,
    place_basket,
    place_order,
    refuse_commands,
    square_off,
)
from tests.support.portfolio import advance_clock
from tests.support.server import expect_success


@pytest.fixture
def client(server):
    return server.create_client(cash="1000000")


@pytest.fixture
def hedge(create_option):
    return create_option("50")


@pytest.fixture
def sold_option(create_option):
    return create_option("100")


@pytest.fixture
def place_spread(client, hedge, sold_option):
    """Returns the buy, which rests below the market, and the sale, which is at market."""

    def place_spread(product="NRML"):
        legs = [
            build_leg(sold_option, "SELL", 130, product=product),
            build_leg(hedge, "BUY", 130, 49, product),
        ]
        return expect_success(place_basket(client, *legs))["items"]

    return place_spread


def test_sale_waits_while_its_hedge_is_partly_filled(server, client, hedge, place_spread):
    _, sale = place_spread()

    server.publish_trade(hedge["token"], 49, qty=65)

    assert get_order(client, sale)["status"] == "pending"


def test_sale_goes_at_the_current_price_once_its_hedge_fills(
    server, client, hedge, sold_option, place_spread
):
    _, sale = place_spread()
    server.publish_trade(sold_option["token"], 90)

    server.publish_trade(hedge["token"], 49)

    assert get_order(client, sale)["avgPrice"] == "90.00"


def test_sale_is_rejected_when_its_hedge_is_cancelled(client, place_spread):
    buy, sale = place_spread()

    cancel_order(client, buy)

    assert "no hedge" in get_order(client, sale)["rejectReason"]
    assert get_funds(client)["usedMargin"] == 0


def test_sale_is_rejected_when_a_square_off_cancels_its_unsent_hedge(
    server, client, hedge, place_spread
):
    place_order(client, hedge, "SELL", 130, product="NRML")

    with hold_gateway(server):
        _, sale = place_spread()
        square_off(client, hedge, "NRML")

    assert "no hedge" in get_order(client, sale)["rejectReason"]


def test_sale_is_rejected_when_the_exchange_refuses_its_hedge(server, client, place_spread):
    with refuse_commands(server, lambda command: command.side == "BUY"):
        _, sale = place_spread()

    assert get_order(client, sale)["status"] == "rejected"


def test_amo_sale_waits_for_its_hedge_after_the_open(server, client, hedge, place_spread):
    server.advance_clock("2027-01-11 18:00")
    _, sale = place_spread("AMO")
    advance_clock(server, client, "2027-01-12 09:20")
    assert get_order(client, sale)["status"] == "pending"

    server.publish_trade(hedge["token"], 49)

    assert get_order(client, sale)["status"] == "filled"


def test_amo_sale_outlasts_the_cancel_of_an_unrelated_buy(server, client, share, sold_option):
    server.advance_clock("2027-01-11 18:00")
    legs = [build_leg(share, "BUY", 1, 99, "AMO"), build_leg(sold_option, "SELL", 65, 100, "AMO")]
    buy, sale = place_basket(client, *legs).json["items"]

    cancel_order(client, buy)

    assert get_order(client, sale)["status"] == "pending"


@pytest.mark.parametrize(("is_short", "expected_status"), [(True, "pending"), (False, "filled")])
def test_exit_waits_only_for_a_buy_that_closes_a_short(
    client, hedge, sold_option, is_short, expected_status
):
    place_order(client, hedge, "BUY", 65)
    if is_short:
        place_order(client, sold_option, "SELL", 65)

    place_basket(client, build_leg(hedge, "SELL", 65), build_leg(sold_option, "BUY", 65, 99))

    assert list_orders(client)[0]["status"] == expected_status


def test_sale_does_not_wait_for_a_buy_on_another_symbol(client, share, sold_option):
    place_basket(client, build_leg(share, "BUY", 1, 99), build_leg(sold_option, "SELL", 65))

    assert list_orders(client)[0]["status"] == "filled"
