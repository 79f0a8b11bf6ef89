from sauda.domain.enums import Segment
from sauda.services.orders.release import release_amo_orders
from tests.support.orders import (
    cancel_order,
    get_funds,
    get_order,
    get_position,
    list_orders,
    place_order,
)
from tests.support.portfolio import advance_clock


def test_an_amo_is_rejected_while_its_market_is_open(client, share):
    assert "market is open" in place_order(client, share, "BUY", 10, 99, "AMO")["rejectReason"]


def test_an_amo_follows_the_instruments_own_market(server, client, share):
    commodity = server.create_instrument(instType="COM", ltp="100")
    advance_clock(server, client, "2027-01-11 18:00")

    assert place_order(client, share, "BUY", 10, 99, "AMO")["status"] == "pending"
    assert place_order(client, commodity, "BUY", 10, 99, "AMO")["status"] == "rejected"


def test_an_amo_waits_over_a_holiday_and_is_sent_once(server, client):
    share = server.create_instrument(ltp="510")
    advance_clock(server, client, "2027-03-19 18:00")
    order = place_order(client, share, "BUY", 10, 500, "AMO")

    advance_clock(server, client, "2027-03-22 11:00")
    assert [row["status"] for row in list_orders(client)] == ["pending"]
    assert get_funds(client)["usedMargin"] == 5000

    advance_clock(server, client, "2027-03-23 09:16")
    with server.app.app_context():
        release_amo_orders(Segment.EQ)
    notes = [event["note"] for event in get_order(client, order)["history"]]
    assert notes == ["Placed for the next open", "Sent at the open", "Accepted by the exchange"]


def test_an_amo_opens_a_position_in_its_amo_product(server, client, share):
    advance_clock(server, client, "2027-01-11 18:00")
    place_order(client, share, "BUY", 10, product="AMO", amoProduct="MIS")

    advance_clock(server, client, "2027-01-12 09:16")

    assert get_position(client, share, "MIS")["netQty"] == 10


def test_a_waiting_amo_is_cancelled_at_once(server, client, share):
    advance_clock(server, client, "2027-01-11 18:00")
    order = place_order(client, share, "BUY", 10, 99, "AMO")

    assert cancel_order(client, order).json["status"] == "cancelled"
    assert get_funds(client)["usedMargin"] == 0


def test_an_amo_is_checked_again_at_release(server, client, share):
    advance_clock(server, client, "2027-01-11 18:00")
    order = place_order(client, share, "BUY", 10, 99, "AMO")
    client.put("/risk-limits", {"dailyLossLimit": None, "isKillSwitchOn": True})

    advance_clock(server, client, "2027-01-12 09:16")

    assert get_order(client, order)["status"] == "rejected"
    assert get_funds(client)["usedMargin"] == 0


def test_a_market_amo_waits_for_the_opening_price(server, client, share):
    advance_clock(server, client, "2027-01-11 18:00")
    order = place_order(client, share, "BUY", 10, product="AMO")
    server.advance_clock("2027-01-12 09:15:00")

    server.publish_trade(share["token"], 104)
    advance_clock(server, client, "2027-01-12 09:16")

    assert get_order(client, order)["avgPrice"] == "104.00"
