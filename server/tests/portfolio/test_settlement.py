from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import update

from sauda.domain.enums import Segment
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.calendar import get_calendar
from sauda.services.day_end.settlement import settle_session
from tests.support.orders import get_funds, get_position, list_positions, place_order, sum_charges
from tests.support.portfolio import (
    advance_clock,
    convert_position,
    list_holdings,
    list_ledger_amounts,
    trade_at,
)

MONDAY_EVENING = "2027-01-11 16:00"
TUESDAY_MORNING = "2027-01-12 11:00"


@pytest.fixture
def future(server):
    return server.create_instrument(instType="FUT", ltp="100", lotSize=65)


@pytest.fixture
def share(server):
    return server.create_instrument(ltp="1000")


@pytest.fixture
def index(server):
    return server.create_instrument(instType="INDEX", ltp="25000")


def create_expiring_option(server, index, opt_type="CE"):
    return server.create_instrument(
        optType=opt_type,
        strike="25000",
        ltp="100",
        lotSize=65,
        expiry="2027-01-11",
        underlyingToken=index["token"],
        marginPercent="1",
    )


def get_charges_refund(client):
    """Return what the day's end gave back of the charges on the day's trades."""
    return sum(list_ledger_amounts(client, "charges")) + sum_charges(client)


def test_future_settles_to_cash_daily(server, client, future):
    place_order(client, future, "BUY", 65, product="NRML")
    server.publish_trade(future["token"], "110")

    advance_clock(server, client, TUESDAY_MORNING)
    trade_at(server, client, future, "SELL", 65, "120", "NRML")

    assert list_ledger_amounts(client, "settlement") == [650]
    assert list_ledger_amounts(client, "trade") == [650]


def test_carried_position_keeps_its_entry_price_and_shows_both_pnls(server, client, future):
    place_order(client, future, "BUY", 65, product="NRML")
    server.publish_trade(future["token"], "110")

    advance_clock(server, client, TUESDAY_MORNING)
    server.publish_trade(future["token"], "120")

    position = get_position(client, future)
    assert position["carryForward"]
    assert position["averagePrice"] == "100.00"
    assert (position["mtm"], position["dayPnl"]) == ("1300.00", "650.00")


def test_settled_loss_is_not_also_counted_as_unrealised(server, client, future):
    place_order(client, future, "BUY", 65, product="NRML")
    server.publish_trade(future["token"], "90")
    available = get_funds(client)["available"]

    server.advance_clock(MONDAY_EVENING)

    assert get_funds(client)["unrealisedLoss"] == 0
    assert get_funds(client)["available"] == available


def test_settled_profit_is_withdrawable_from_the_next_day(server, client, future):
    place_order(client, future, "BUY", 65, product="NRML")
    server.publish_trade(future["token"], "110")
    server.advance_clock(MONDAY_EVENING)
    withdrawable = get_funds(client)["withdrawableAmount"]

    advance_clock(server, client, TUESDAY_MORNING)

    assert get_funds(client)["withdrawableAmount"] == withdrawable + 650


def test_carried_option_moves_no_cash(server, client):
    option = server.create_instrument(optType="CE", ltp="100", lotSize=65)
    place_order(client, option, "BUY", 65, product="NRML")
    server.publish_trade(option["token"], "110")

    advance_clock(server, client, TUESDAY_MORNING)

    assert list_ledger_amounts(client, "settlement") == []
    assert get_position(client, option)["dayPnl"] == "0.00"


def test_option_expires_at_its_intrinsic_value(server, client, index):
    option = create_expiring_option(server, index)
    place_order(client, option, "BUY", 65, product="NRML")
    server.publish_trade(index["token"], "25080")

    server.advance_clock(MONDAY_EVENING)

    assert list_ledger_amounts(client, "settlement") == [5200]
    assert get_position(client, option)["realised"] == "-1300.00"
    assert list_ledger_amounts(client, "charges")[-1] == -8


def test_expiry_that_a_later_session_settles_uses_the_expiry_days_price(server, client, index):
    place_order(client, create_expiring_option(server, index), "BUY", 65, product="NRML")
    server.publish_trade(index["token"], "25080")
    server.set_clock("2027-01-12 15:00")
    server.publish_trade(index["token"], "26000")

    with server.app.app_context():
        for day in (12, 11):
            settle_session(get_calendar().get_session(Segment.FO, date(2027, 1, day)))

    client.sign_in()
    assert list_ledger_amounts(client, "settlement") == [5200]


@pytest.mark.parametrize(
    ("opt_type", "side", "expected_amounts", "expected_pnl"),
    [("PE", "BUY", [], -6500), ("PE", "SELL", [], 6500), ("CE", "SELL", [-5200], 1300)],
)
def test_option_expiry_by_type_and_side(
    server, client, index, opt_type, side, expected_amounts, expected_pnl
):
    option = create_expiring_option(server, index, opt_type)
    place_order(client, option, side, 65, product="NRML")
    server.publish_trade(index["token"], "25080")

    server.advance_clock(MONDAY_EVENING)

    assert list_ledger_amounts(client, "settlement") == expected_amounts
    assert Decimal(get_position(client, option)["realised"]) == expected_pnl
    assert get_funds(client)["usedMargin"] == 0


@pytest.mark.parametrize(
    ("underlying_type", "expiry", "expected"),
    [("EQ", "2027-01-15", True), ("EQ", "2027-01-18", False), ("INDEX", "2027-01-15", False)],
)
def test_delivery_warning_starts_four_trading_days_before_a_share_contract_expires(
    server, client, underlying_type, expiry, expected
):
    underlying = server.create_instrument(instType=underlying_type, ltp="100")
    future = server.create_instrument(
        instType="FUT", ltp="100", expiry=expiry, underlyingToken=underlying["token"]
    )

    place_order(client, future, "BUY", 1, product="NRML")

    assert get_position(client, future)["isDeliveryNear"] is expected


@pytest.mark.parametrize(("symbol", "expected"), [("GOLD", True), ("CRUDEOIL", False)])
def test_delivery_warning_spares_a_cash_settled_commodity(server, client, symbol, expected):
    future = server.create_instrument(symbol=symbol, instType="COM", ltp="100", expiry="2027-01-13")

    place_order(client, future, "BUY", 1, product="NRML")

    assert get_position(client, future)["isDeliveryNear"] is expected


def test_delivery_buy_becomes_a_t1_holding_and_leaves_positions(server, client, share):
    place_order(client, share, "BUY", 10, product="CNC")
    assert list_holdings(client) == []

    server.advance_clock(MONDAY_EVENING)

    (holding,) = list_holdings(client)
    assert (holding["qty"], holding["t1Qty"], holding["avgCost"]) == (10, 10, "1000.00")
    assert (holding["boughtTodayQty"], holding["boughtTodayCost"]) == (10, "10000.00")
    assert [position["netQty"] for position in list_positions(client)] == [0]


def test_t1_shares_settle_on_the_next_trading_day_while_newer_ones_wait(server, client, share):
    place_order(client, share, "BUY", 10, product="CNC")
    advance_clock(server, client, TUESDAY_MORNING)
    trade_at(server, client, share, "BUY", 30, "1100", "CNC")

    server.advance_clock("2027-01-12 16:00")

    (holding,) = list_holdings(client)
    assert (holding["qty"], holding["t1Qty"], holding["avgCost"]) == (40, 30, "1075.00")


def test_only_the_quantity_sold_the_same_day_is_recharged_as_intraday(server, share):
    client = server.create_client(cash="200000")
    place_order(client, share, "BUY", 100, product="CNC")
    place_order(client, share, "SELL", 40, product="CNC")

    server.advance_clock(MONDAY_EVENING)

    # Buy: STT 100 to 60, and stamp duty 15 to 9 + 1. Sale: STT 40 to 10.
    assert get_charges_refund(client) == 40 + 5 + 30


def test_shares_sold_and_bought_back_pay_no_depository_charge(server, share):
    holding = {"token": share["token"], "qty": 40, "avgCost": "900"}
    client = server.create_client(cash="100000", holdings=[holding])
    place_order(client, share, "SELL", 40, product="CNC")
    place_order(client, share, "BUY", 40, product="CNC")

    server.advance_clock(MONDAY_EVENING)

    # Sale: STT 40 to 10. Buy: STT 40 to 0, and stamp duty 6 to 1.
    assert get_charges_refund(client) == 30 + 45 + Decimal("15.34")


@pytest.mark.parametrize(
    ("product", "to_product", "expected"), [("MIS", "CNC", -45), ("CNC", "MIS", 45)]
)
def test_converted_quantity_is_charged_as_its_final_product(
    server, client, share, product, to_product, expected
):
    place_order(client, share, "BUY", 40, product=product)
    convert_position(client, share, product, to_product, 40)

    server.advance_clock(MONDAY_EVENING)

    # STT of 40 and stamp duty of 6 for delivery, against stamp duty of 1 for intraday.
    assert get_charges_refund(client) == expected


def test_circuit_limits_follow_the_close(server, client, share):
    with server.app.app_context():
        db.session.execute(update(Instrument).values(band_percent=10))
        db.session.commit()
    server.publish_trade(share["token"], "1100")

    server.advance_clock(MONDAY_EVENING)

    instrument = client.get(f"/instruments/{share['token']}").json
    assert (instrument["circuitLow"], instrument["circuitHigh"]) == ("990.00", "1210.00")
