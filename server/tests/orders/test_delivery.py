from decimal import Decimal

import pytest

from tests.support.orders import get_funds, get_position, place_order, preview_order, sum_charges


@pytest.fixture
def create_holder(server, share):
    def create_holder(qty, **parts):
        holding = {"token": share["token"], "qty": qty, "avgCost": "80"} | parts
        return server.create_client(cash="10000", holdings=[holding])

    return create_holder


def test_a_sale_beyond_the_sellable_shares_is_rejected(share, create_holder):
    client = create_holder(120)
    place_order(client, share, "SELL", 30, product="CNC")
    place_order(client, share, "SELL", 60, 110, "CNC")

    order = place_order(client, share, "SELL", 40, product="CNC")

    assert order["status"] == "rejected"
    assert order["rejectReason"].startswith("You have 30 sellable shares")


def test_pledged_shares_cannot_be_sold_and_t1_shares_can(share, create_holder):
    client = create_holder(25, t1Qty=5, collateralQty=20)

    assert place_order(client, share, "SELL", 6, product="CNC")["status"] == "rejected"
    assert place_order(client, share, "SELL", 5, product="CNC")["status"] == "filled"


def test_cnc_cannot_be_sold_short(client, share):
    assert place_order(client, share, "SELL", 1, product="CNC")["status"] == "rejected"


def test_selling_a_holding_realises_against_its_cost_and_shows_no_short(share, create_holder):
    client = create_holder(100)

    place_order(client, share, "SELL", 30, product="CNC")

    position = get_position(client, share)
    assert (position["netQty"], position["realised"]) == (0, "600.00")
    assert get_funds(client)["cash"] == 13_000 - sum_charges(client)


def test_a_sale_takes_todays_buys_before_the_holding(share, create_holder):
    client = create_holder(100)
    place_order(client, share, "BUY", 10, product="CNC")

    place_order(client, share, "SELL", 30, product="CNC")

    assert get_position(client, share)["realised"] == "400.00"
    assert preview_order(client, share, "SELL", 1000, product="CNC")["exitQty"] == 80


def test_the_depository_charge_applies_to_the_days_first_sale_only(share, create_holder):
    client = create_holder(100)
    assert preview_order(client, share, "SELL", 10, product="CNC")["depositoryCharge"] == "15.34"

    first, second = (place_order(client, share, "SELL", 10, product="CNC") for _ in range(2))

    assert Decimal(first["charges"]) - Decimal(second["charges"]) == Decimal("15.34")


def test_todays_sale_proceeds_are_not_withdrawable(share, create_holder):
    client = create_holder(100)

    place_order(client, share, "SELL", 100, product="CNC")

    assert get_funds(client)["withdrawableAmount"] == 10_000 - sum_charges(client)
