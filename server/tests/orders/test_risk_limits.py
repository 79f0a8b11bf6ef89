from tests.support.orders import get_position, modify_order, place_order, square_off
from tests.support.server import expect_success


def set_limits(client, loss_limit=None, is_kill_switch_on=False):
    body = {"dailyLossLimit": loss_limit, "isKillSwitchOn": is_kill_switch_on}
    return expect_success(client.put("/risk-limits", body))


def test_the_kill_switch_blocks_entries(client, share):
    set_limits(client, is_kill_switch_on=True)

    assert "kill switch" in place_order(client, share, "BUY", 10)["rejectReason"]


def test_the_kill_switch_allows_exits_but_no_reversal(client, share):
    place_order(client, share, "BUY", 10)
    set_limits(client, is_kill_switch_on=True)

    assert place_order(client, share, "SELL", 11)["status"] == "rejected"
    assert place_order(client, share, "SELL", 5)["status"] == "filled"
    square_off(client, share)
    assert get_position(client, share)["netQty"] == 0


def test_the_kill_switch_blocks_a_modify_that_adds_quantity(client, share):
    order = place_order(client, share, "BUY", 10, 90)
    set_limits(client, is_kill_switch_on=True)

    assert modify_order(client, order, qty=11).json["code"] == "KILL_SWITCH"
    assert modify_order(client, order, qty=9).status_code == 200


def test_the_loss_limit_counts_unrealised_loss_and_charges(server, future):
    client = server.create_client(plan="flat", cash="100000")
    set_limits(client, "660")
    place_order(client, future, "BUY", 65)

    server.publish_trade(future["token"], 91)
    assert place_order(client, future, "BUY", 65, 60)["status"] == "open"
    server.publish_trade(future["token"], 90)
    assert "daily loss limit of ₹660" in place_order(client, future, "BUY", 65, 60)["rejectReason"]


def test_yesterdays_loss_does_not_count(server, client, future):
    set_limits(client, "500")
    place_order(client, future, "BUY", 65, product="NRML")
    server.publish_trade(future["token"], 80)

    server.advance_clock("2027-01-12 10:00")
    client.sign_in()

    assert place_order(client, future, "BUY", 65, 70)["status"] == "open"


def test_a_tighter_limit_applies_at_once(client):
    set_limits(client, "5000")

    status = set_limits(client, "1000")

    assert (status["dailyLossLimit"], status["scheduled"]) == ("1000.00", None)


def test_a_looser_limit_waits_for_the_next_trading_day(server, client, share):
    server.advance_clock("2027-01-15 11:00")
    client.sign_in()
    set_limits(client, "1000", is_kill_switch_on=True)

    status = set_limits(client)

    assert (status["dailyLossLimit"], status["isKillSwitchOn"]) == ("1000.00", True)
    assert status["scheduled"]["effectiveOn"] == "2027-01-18"
    server.advance_clock("2027-01-18 09:20")
    client.sign_in()
    assert place_order(client, share, "BUY", 10)["status"] == "filled"


def test_tightening_again_drops_a_scheduled_change(client):
    set_limits(client, is_kill_switch_on=True)
    set_limits(client)

    assert set_limits(client, is_kill_switch_on=True)["scheduled"] is None


def test_a_loss_limit_must_be_positive(client):
    body = {"dailyLossLimit": "0", "isKillSwitchOn": False}

    assert client.put("/risk-limits", body).status_code == 422
