import logging
from decimal import Decimal

import pytest

from sauda.services.jobs.scheduler import run_due_jobs
from tests.support.orders import (
    get_funds,
    get_order,
    get_position,
    list_orders,
    list_trades,
    place_order,
)
from tests.support.portfolio import advance_clock


@pytest.fixture
def share(server):
    return server.create_instrument(ltp="100", circuitLow="90", circuitHigh="110")


def lock_at_lower_circuit(server, share):
    """Trade below the band, where no sell order is allowed to follow."""
    server.publish_trade(share["token"], "89")


def list_exits(client):
    return [order for order in list_orders(client) if order["role"] == "exit"]


@pytest.mark.parametrize(
    ("segment", "before", "after"),
    [
        ("EQ", "15:19", "15:20"),
        ("FO", "15:19", "15:20"),
        ("CDS", "16:44", "16:45"),
        ("COM", "23:04", "23:05"),
    ],
)
def test_position_is_closed_at_the_time_of_its_segment(server, client, segment, before, after):
    instrument = server.create_instrument(segment=segment, ltp="100")
    place_order(client, instrument, "BUY", 10)

    advance_clock(server, client, f"2027-01-11 {before}")
    assert get_position(client, instrument)["netQty"] == 10
    advance_clock(server, client, f"2027-01-11 {after}")
    assert get_position(client, instrument)["netQty"] == 0


def test_intraday_orders_are_cancelled_and_delivery_orders_stay(server, client, share):
    orders = [place_order(client, share, "BUY", 10, 95, product) for product in ("MIS", "CNC")]

    server.advance_clock("2027-01-11 15:21")

    assert [get_order(client, order)["status"] for order in orders] == ["cancelled", "open"]


def test_resting_exit_is_replaced_so_the_position_is_sold_once(server, client, share):
    place_order(client, share, "BUY", 10)
    place_order(client, share, "SELL", 10, 108)

    server.advance_clock("2027-01-11 15:21")
    server.publish_trade(share["token"], "109")

    assert [trade["side"] for trade in list_trades(client)] == ["SELL", "BUY"]


def test_bracket_is_closed_with_its_legs(server, client, share):
    place_order(client, share, "BUY", 10, 100, "BO", target="5", stopLoss="5")

    server.advance_clock("2027-01-11 15:21")

    assert get_position(client, share)["netQty"] == 0
    assert list_orders(client, group="open") == []


def test_unfilled_order_is_repriced_after_the_market_moves_away(server, client, share):
    place_order(client, share, "BUY", 10)
    server.advance_clock("2027-01-11 15:19")
    server.stand_ins.exchange.is_order_link_up = False
    server.advance_clock("2027-01-11 15:21")
    server.publish_trade(share["token"], "92")
    server.stand_ins.exchange.is_order_link_up = True

    server.advance_clock("2027-01-11 15:23")

    assert [order["status"] for order in list_exits(client)] == ["filled", "cancelled"]
    assert get_position(client, share)["realised"] == "-80.00"


def test_exit_that_rests_at_the_circuit_limit_keeps_its_priority(server, client, share):
    place_order(client, share, "BUY", 10)
    lock_at_lower_circuit(server, share)

    server.advance_clock("2027-01-11 15:29")

    assert [order["status"] for order in list_exits(client)] == ["open"]


def test_remainder_is_carried_at_full_margin_and_flagged(server, client, share, caplog):
    place_order(client, share, "BUY", 10)
    lock_at_lower_circuit(server, share)

    with caplog.at_level(logging.WARNING):
        server.advance_clock("2027-01-11 16:00")

    assert "next open" in get_position(client, share)["warning"]
    assert get_funds(client)["usedMargin"] == 1000
    assert f"client_id={client.id}" in caplog.text


def test_remainder_is_closed_at_the_next_open_with_its_loss_posted_once(server, client, share):
    order = place_order(client, share, "BUY", 10)
    lock_at_lower_circuit(server, share)
    server.advance_clock("2027-01-12 09:15")

    server.publish_trade(share["token"], "91")

    client.sign_in()
    charges = Decimal(order["charges"]) + Decimal(list_exits(client)[0]["charges"])
    assert get_position(client, share)["netQty"] == 0
    assert get_funds(client)["cash"] == 100_000 - 90 - charges


def test_square_off_that_was_missed_sends_no_order_after_the_close(server, client, share):
    place_order(client, share, "BUY", 10)
    server.advance_clock("2027-01-11 12:00")
    server.set_clock("2027-01-11 18:00")

    with server.app.app_context():
        run_due_jobs()

    assert list_exits(client) == []
    assert get_position(client, share)["isSquareOffOverdue"]


def test_open_order_lapses_at_the_close_and_frees_its_funds(server, client, share):
    order = place_order(client, share, "BUY", 10, 95, "CNC")

    server.advance_clock("2027-01-11 15:30")

    assert get_order(client, order)["status"] == "cancelled"
    assert get_funds(client)["usedMargin"] == 0


def test_amo_waits_through_a_weekend_and_a_holiday_and_is_sent_once(server, client, share):
    # Monday 22 March 2027 is a holiday.
    server.set_clock("2027-03-19 18:00")
    client.sign_in()
    order = place_order(client, share, "BUY", 10, 100, "AMO")

    advance_clock(server, client, "2027-03-23 09:14")
    assert get_order(client, order)["status"] == "pending"
    assert get_funds(client)["usedMargin"] == 1000
    advance_clock(server, client, "2027-03-23 10:00")
    assert [trade["qty"] for trade in list_trades(client)] == [10]


def test_amo_that_commits_just_after_the_release_is_still_sent(server, client, share):
    advance_clock(server, client, "2027-01-12 09:15")
    # The API's clock is behind the scheduler's.
    server.set_clock("2027-01-12 09:14")
    order = place_order(client, share, "BUY", 10, 100, "AMO")

    server.advance_clock("2027-01-12 09:16")

    assert get_order(client, order)["status"] == "filled"
