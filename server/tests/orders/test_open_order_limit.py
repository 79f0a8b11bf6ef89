import pytest
from flask_migrate import downgrade, upgrade

from sauda.services.ledger_check import find_ledger_discrepancies
from sauda.services.orders import refusals
from tests.support.orders import cancel_order, get_position, modify_order, place_order, square_off


@pytest.fixture(autouse=True)
def lower_limit(monkeypatch):
    monkeypatch.setattr(refusals, "MAX_OPEN_ENTRY_COUNT", 2)


def reach_limit(client, share):
    return [place_order(client, share, "BUY", 1, 90) for _ in range(2)]


def test_an_entry_past_the_limit_is_rejected(client, share):
    assert [order["status"] for order in reach_limit(client, share)] == ["open", "open"]

    assert "up to 2 open orders" in place_order(client, share, "BUY", 1, 90)["rejectReason"]


def test_each_slice_counts(server, client):
    share = server.create_instrument(ltp="100", maxOrderQty=10)

    assert "open orders" in place_order(client, share, "BUY", 30, 90)["rejectReason"]


def test_a_cancelled_order_no_longer_counts(client, share):
    cancel_order(client, reach_limit(client, share)[0])

    assert place_order(client, share, "BUY", 1, 90)["status"] == "open"


def test_a_filled_order_no_longer_counts(server, client, share):
    reach_limit(client, share)
    server.publish_trade(share["token"], 90)

    assert place_order(client, share, "BUY", 1, 85)["status"] == "open"


def test_exits_are_accepted_at_the_limit(client, share):
    place_order(client, share, "BUY", 10)
    reach_limit(client, share)

    assert place_order(client, share, "SELL", 5, 105)["status"] == "open"
    square_off(client, share)
    assert get_position(client, share)["netQty"] == 0


def test_a_modify_is_accepted_at_the_limit(client, share):
    assert modify_order(client, reach_limit(client, share)[0], qty=2).status_code == 200


def test_the_migration_counts_existing_entries(server, client, share):
    place_order(client, share, "BUY", 10)
    place_order(client, share, "SELL", 5, 105)
    reach_limit(client, share)

    with server.app.app_context():
        downgrade(revision="0003")
        upgrade()
        assert find_ledger_discrepancies() == []

    assert place_order(client, share, "BUY", 1, 90)["status"] == "rejected"
