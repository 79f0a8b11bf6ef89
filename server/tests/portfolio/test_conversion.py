from uuid import uuid4

import pytest

from tests.support.orders import get_funds, get_position, list_positions, place_order
from tests.support.portfolio import convert_position, list_ledger_amounts, trade_at


@pytest.fixture
def share(server):
    return server.create_instrument(ltp="1000")


@pytest.fixture
def future(server):
    return server.create_instrument(instType="FUT", ltp="1000", lotSize=50, maxLeverage=10)


def get_quantities(client):
    return {position["product"]: position["netQty"] for position in list_positions(client)}


def test_part_conversion_to_cnc_pays_for_the_shares_at_cost(server, client, share):
    place_order(client, share, "BUY", 50)
    server.publish_trade(share["token"], "1100")

    convert_position(client, share, "MIS", "CNC", 20)

    assert get_quantities(client) == {"MIS": 30, "CNC": 20}
    assert list_ledger_amounts(client, "trade") == [-20_000]
    assert get_funds(client)["usedMargin"] == 6000


def test_conversion_to_mis_returns_the_payment(client, share):
    place_order(client, share, "BUY", 20, product="CNC")

    convert_position(client, share, "CNC", "MIS", 20)

    assert list_ledger_amounts(client, "trade") == [-20_000, 20_000]
    assert get_funds(client)["usedMargin"] == 4000


def test_conversion_to_nrml_blocks_the_exchange_margin(client, future):
    place_order(client, future, "SELL", 50)

    convert_position(client, future, "MIS", "NRML", 50)

    assert get_quantities(client) == {"MIS": 0, "NRML": -50}
    assert get_funds(client)["usedMargin"] == 10_000


def test_conversion_into_an_opposite_position_realises_pnl(server, client, future):
    place_order(client, future, "BUY", 50, product="NRML")
    trade_at(server, client, future, "SELL", 50, "1010", "MIS")

    convert_position(client, future, "MIS", "NRML", 50)

    assert list_ledger_amounts(client, "trade") == [500]
    assert client.get("/reports/pnl?from=2027-01-11&to=2027-01-11").json["realisedPnl"] == "500.00"


def test_conversion_beyond_funds_changes_nothing(client, share):
    place_order(client, share, "BUY", 200)
    funds = get_funds(client)

    response = convert_position(client, share, "MIS", "CNC", 200)

    assert response.json["code"] == "INSUFFICIENT_FUNDS"
    assert get_quantities(client) == {"MIS": 200}
    assert get_funds(client) == funds


def test_collateral_does_not_pay_for_a_conversion_to_cnc(server, share):
    client = server.create_client(cash="1000", collateral="100000")
    place_order(client, share, "BUY", 10)

    assert convert_position(client, share, "MIS", "CNC", 10).json["code"] == "INSUFFICIENT_FUNDS"


def test_repeated_request_converts_once(client, share):
    place_order(client, share, "BUY", 50)
    request_id = str(uuid4())

    for _ in range(2):
        convert_position(client, share, "MIS", "CNC", 20, clientConversionId=request_id)

    assert get_quantities(client) == {"MIS": 30, "CNC": 20}


def test_short_shares_cannot_become_cnc(client, share):
    place_order(client, share, "SELL", 10)

    assert "sold short" in convert_position(client, share, "MIS", "CNC", 10).json["message"]


@pytest.mark.parametrize(
    ("product", "fields"), [("BO", {"target": "10", "stopLoss": "10"}), ("CO", {"stopLoss": "990"})]
)
def test_bracket_and_cover_positions_are_refused(client, share, product, fields):
    place_order(client, share, "BUY", 10, 1000, product, **fields)

    assert (
        "cannot be converted" in convert_position(client, share, product, "CNC", 10).json["message"]
    )


def test_quantity_that_an_open_order_is_closing_is_refused(client, share):
    place_order(client, share, "BUY", 10, product="CNC")
    place_order(client, share, "SELL", 6, 1100, "CNC")

    assert "exit order" in convert_position(client, share, "CNC", "MIS", 5).json["message"]


def test_conversion_to_mis_is_refused_after_the_square_off_time(server, client, share):
    place_order(client, share, "BUY", 10, product="CNC")
    server.advance_clock("2027-01-11 15:21")

    assert convert_position(client, share, "CNC", "MIS", 10).status_code == 422


def test_converted_position_is_not_squared_off(server, client, future):
    place_order(client, future, "BUY", 50)
    convert_position(client, future, "MIS", "NRML", 50)

    server.advance_clock("2027-01-11 16:00")

    assert get_position(client, future, "NRML")["netQty"] == 50


@pytest.mark.parametrize(
    ("to_product", "qty", "field"),
    [("NRML", 0, "qty"), ("NRML", 30, "qty"), ("NRML", 100, "qty"), ("CNC", 50, "toProduct")],
)
def test_invalid_terms_name_their_field(client, future, to_product, qty, field):
    place_order(client, future, "BUY", 50)

    assert list(convert_position(client, future, "MIS", to_product, qty).json["fields"]) == [field]
