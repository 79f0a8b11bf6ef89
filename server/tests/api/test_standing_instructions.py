from uuid import uuid4

import pytest

from sauda.models.base import db
from sauda.models.corporate_action import CorporateAction
from sauda.services.standing_instructions import editing
from tests.support.orders import get_position, list_orders, place_order, square_off
from tests.support.server import expect_success

PATH = "/standing-instructions"
ALERT = {"kind": "alert", "upperTrigger": "105"}
BUY_GTT = {"kind": "single", "side": "BUY", "qty": 10, "lowerTrigger": "95"}
SELL_OCO = {"kind": "oco", "side": "SELL", "qty": 50, "lowerTrigger": "90", "upperTrigger": "110"}


@pytest.fixture
def share(server):
    return server.create_instrument(symbol="ACME", ltp="100")


@pytest.fixture
def long_future(server, client):
    future = server.create_instrument(instType="FUT", lotSize=25, ltp="100")
    place_order(client, future, "BUY", 50, product="NRML")
    return future


def build_request(instrument, terms):
    return {"clientInstructionId": str(uuid4()), "token": instrument["token"]} | terms


def create_instruction(client, instrument, terms):
    return expect_success(client.post(PATH, build_request(instrument, terms)))


def get_only_instruction(client):
    (instruction,) = client.get(PATH).json["items"]
    return instruction


def list_titles(client):
    return [message["title"] for message in client.get("/notifications").json["items"]]


def test_alert_waits_for_its_price(server, client, share):
    create_instruction(client, share, ALERT)

    server.publish_trade(share["token"], "104.95")

    assert list_titles(client) == []


def test_alert_fires_once(server, client, share):
    create_instruction(client, share, ALERT)

    for price in (105, 100, 106):
        server.publish_trade(share["token"], price)

    assert list_titles(client) == ["Alert triggered: ACME"]


def test_gtt_reserves_no_funds(client, share):
    create_instruction(client, share, BUY_GTT)

    assert client.get("/funds").json["usedMargin"] == "0.00"


def test_gtt_places_one_order_when_the_price_gaps_past_it(server, client, share):
    create_instruction(client, share, BUY_GTT | {"price": "95"})

    for price in (80, 79):
        server.publish_trade(share["token"], price)

    (order,) = list_orders(client)
    assert (order["product"], order["status"], order["avgPrice"]) == ("CNC", "filled", "80.00")
    assert get_only_instruction(client)["orderId"] == order["id"]


def test_gtt_outlasts_the_day(server, client, share):
    create_instruction(client, share, BUY_GTT)
    server.advance_clock("2027-01-13 10:00")
    client.sign_in()

    server.publish_trade(share["token"], 95)

    assert get_only_instruction(client)["status"] == "triggered"


def test_gtt_without_funds_is_rejected_like_any_order(server, client, share):
    create_instruction(client, share, BUY_GTT | {"qty": 5000})

    server.publish_trade(share["token"], 95)

    instruction = get_only_instruction(client)
    assert instruction["status"] == "failed"
    assert "Not enough funds" in instruction["outcome"]


def test_gtt_priced_outside_the_days_circuit_fails_with_the_reason(server, client, share):
    create_instruction(client, share, BUY_GTT | {"price": "10"})

    server.publish_trade(share["token"], 95)

    assert "below the lower circuit" in get_only_instruction(client)["outcome"]


def test_oco_fires_one_side_only(server, client, long_future):
    create_instruction(client, long_future, SELL_OCO | {"qty": 25})

    for price in (110, 90):
        server.publish_trade(long_future["token"], price)

    assert get_position(client, long_future)["netQty"] == 25


def test_oco_shrinks_with_the_position(server, client, long_future):
    create_instruction(client, long_future, SELL_OCO)
    square_off(client, long_future, "NRML", qty=25)

    server.publish_trade(long_future["token"], 90)

    assert get_position(client, long_future)["netQty"] == 0


def test_oco_never_opens_a_position(server, client, long_future):
    create_instruction(client, long_future, SELL_OCO)
    square_off(client, long_future, "NRML")

    server.publish_trade(long_future["token"], 90)

    assert get_position(client, long_future)["netQty"] == 0
    assert get_only_instruction(client)["status"] == "cancelled"


def test_oco_sells_a_holding(server, share):
    client = server.create_client(holdings=[{"token": share["token"], "qty": 80, "avgCost": "70"}])
    create_instruction(client, share, SELL_OCO)

    server.publish_trade(share["token"], 110)

    assert client.get("/holdings").json["items"][0]["qty"] == 30


def test_oco_may_have_only_a_stop_loss(server, client, long_future):
    create_instruction(client, long_future, SELL_OCO | {"upperTrigger": None})

    server.publish_trade(long_future["token"], 90)

    assert get_position(client, long_future)["netQty"] == 0


def test_oco_needs_no_active_segment(server, share):
    holding = {"token": share["token"], "qty": 50, "avgCost": "70"}
    client = server.create_client(segments=["FO"], holdings=[holding])

    assert create_instruction(client, share, SELL_OCO)["status"] == "active"


def test_modify_moves_the_trigger(server, client, share):
    instruction = create_instruction(client, share, BUY_GTT)
    client.put(f"{PATH}/{instruction['id']}", BUY_GTT | {"lowerTrigger": "90"})

    server.publish_trade(share["token"], 95)

    assert list_orders(client) == []


def test_cancelled_gtt_never_fires(server, client, share):
    client.delete(f"{PATH}/{create_instruction(client, share, BUY_GTT)['id']}")

    server.publish_trade(share["token"], 95)

    assert list_orders(client) == []


def test_cancel_after_firing_says_what_happened(server, client, share):
    instruction = create_instruction(client, share, BUY_GTT)
    server.publish_trade(share["token"], 95)

    response = client.delete(f"{PATH}/{instruction['id']}")

    assert response.status_code == 409
    assert "We placed your order" in response.json["message"]


def test_retry_after_firing_does_not_arm_it_again(server, client, share):
    request = build_request(share, BUY_GTT)
    client.post(PATH, request)
    server.publish_trade(share["token"], 95)
    server.publish_trade(share["token"], 100)

    client.post(PATH, request)

    assert get_only_instruction(client)["status"] == "triggered"


def test_instruction_is_valid_for_a_year(client, share):
    assert create_instruction(client, share, ALERT)["expiresOn"] == "2028-01-11"


def test_instruction_expires_with_its_contract(server, client):
    future = server.create_instrument(instType="FUT", expiry="2027-01-11", ltp="100")
    create_instruction(client, future, ALERT)

    server.advance_clock("2027-01-12 06:01")

    client.sign_in()
    assert get_only_instruction(client)["status"] == "expired"


def test_bonus_cancels_a_gtt_before_the_lower_price_can_fire_it(server, client, share):
    create_instruction(client, share, BUY_GTT)
    with server.app.app_context():
        terms = {"kind": "bonus", "shares_before": 1, "shares_after": 2}
        db.session.add(CorporateAction(token=int(share["token"]), ex_date="2027-01-12", **terms))
        db.session.commit()

    server.advance_clock("2027-01-12 09:15")

    client.sign_in()
    assert get_only_instruction(client)["status"] == "cancelled"


@pytest.mark.parametrize(
    ("terms", "expected_field"),
    [
        (ALERT | {"upperTrigger": "99"}, "upperTrigger"),
        (ALERT | {"upperTrigger": "105.01"}, "upperTrigger"),
        (ALERT | {"qty": 1}, "kind"),
        ({"kind": "alert"}, "kind"),
        (BUY_GTT | {"qty": 0}, "qty"),
        (BUY_GTT | {"side": None}, "side"),
        (BUY_GTT | {"price": "-1"}, "price"),
        (SELL_OCO, "qty"),
    ],
)
def test_invalid_terms_create_nothing(client, share, terms, expected_field):
    response = client.post(PATH, build_request(share, terms))

    assert list(response.json["fields"]) == [expected_field]
    assert client.get(PATH).json["items"] == []


def test_active_instructions_are_limited(client, share, monkeypatch):
    monkeypatch.setattr(editing, "MAX_ACTIVE_COUNT", 1)
    create_instruction(client, share, ALERT)

    assert client.post(PATH, build_request(share, ALERT)).json["code"] == "TOO_MANY_INSTRUCTIONS"
