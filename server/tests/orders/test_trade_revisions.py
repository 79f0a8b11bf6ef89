"""The exchange busts or corrects a trade."""

from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.server.gateway import drain_gateway
from sauda.domain.exchange_messages import ExecutionReport, ReportKind
from sauda.models.base import db
from sauda.models.order import Trade
from sauda.services.context import get_now
from sauda.services.orders.failed_reports import apply_or_store_report
from tests.support.orders import (
    get_funds,
    get_order,
    get_position,
    list_orders,
    list_trades,
    place_order,
    square_off,
)
from tests.support.portfolio import advance_clock, convert_position, list_holdings, trade_at
from tests.support.server import expect_success

POSITION_FIELDS = ("netQty", "averagePrice", "realised", "mtm", "dayPnl", "carryForward")


@pytest.fixture
def revise(server):
    """Reports a revision of the order's first trade: a bust, unless it has a `qty` and `price`."""

    def revise(order, qty=0, price=None, **fields):
        with server.app.app_context():
            query = select(Trade.execution_id).filter_by(order_id=int(order["id"]))
            defaults = {
                "execution_id": str(uuid4()),
                "revised_execution_id": db.session.scalar(query.order_by(Trade.id)),
            }
            apply_or_store_report(
                ExecutionReport(
                    ReportKind.FILL_REVISED,
                    f"{order['id']}-1",
                    ts=get_now(),
                    fill_qty=qty,
                    fill_price=price and Decimal(price),
                    **defaults | fields,
                )
            )
            drain_gateway()

    return revise


@pytest.fixture
def dismiss_failed_reports(back_office):
    """Returns the errors of the failed reports, and dismisses them as the back office would."""

    def dismiss_failed_reports():
        reports = expect_success(back_office.get("/back-office/failed-reports"))["items"]
        for report in reports:
            expect_success(back_office.delete(f"/back-office/failed-reports/{report['id']}"))
        return [report["error"] for report in reports]

    return dismiss_failed_reports


def describe_account(client, instrument):
    position = get_position(client, instrument)
    return {
        "position": {name: position[name] for name in POSITION_FIELDS},
        "funds": get_funds(client),
        "holdings": [(row["qty"], row["cost"]) for row in list_holdings(client)],
        "trades": [(row["qty"], row["price"], row["charges"]) for row in list_trades(client)],
        "pnl": expect_success(client.get("/reports/pnl?from=2027-01-11&to=2027-01-12")),
    }


@pytest.mark.parametrize("revised_terms", [(), (65, "97.5")], ids=["bust", "correction"])
@pytest.mark.parametrize(
    ("kind", "product", "carried_side", "revised_index"),
    [
        ("share", "MIS", None, 0),
        ("share", "MIS", None, 2),
        ("share", "CNC", "BUY", 0),
        ("share", "CNC", "BUY", 2),
        ("future", "NRML", "BUY", 1),
        ("future", "NRML", "SELL", 0),
        ("option", "NRML", "BUY", 0),
        ("option", "NRML", "SELL", 2),
    ],
)
def test_account_equals_one_that_traded_on_the_revised_terms(
    request, server, revise, kind, product, carried_side, revised_index, revised_terms
):
    is_option = kind == "option"
    instrument = request.getfixturevalue("create_option" if is_option else kind)
    instrument = instrument("100") if is_option else instrument
    client, twin = (server.create_client(plan="flat", cash="2000000") for _ in range(2))
    if carried_side:
        for holder in (client, twin):
            trade_at(server, holder, instrument, carried_side, 195, "100", product)
        server.publish_trade(instrument["token"], "102")
        advance_clock(server, client, "2027-01-12 10:00")
        twin.sign_in()
    trades = [("BUY", 130, "101"), ("BUY", 65, "105"), ("SELL", 260, "104"), ("BUY", 65, "103")]
    orders = []
    for index, (side, qty, price) in enumerate(trades):
        orders.append(trade_at(server, client, instrument, side, qty, price, product))
        if twin_terms := revised_terms if index == revised_index else (qty, price):
            trade_at(server, twin, instrument, side, *twin_terms, product)

    revise(orders[revised_index], *revised_terms)

    assert describe_account(client, instrument) == describe_account(twin, instrument)


def test_bust_of_the_only_trade_returns_all_cash_and_cancels_the_order(client, share, revise):
    order = place_order(client, share, "BUY", 10, product="CNC")

    revise(order)

    order = get_order(client, order)
    assert (order["status"], order["filledQty"], order["trades"]) == ("cancelled", 0, [])
    assert get_funds(client)["cash"] == 100000


def test_price_correction_leaves_the_order_filled(client, share, revise):
    order = place_order(client, share, "BUY", 10)

    revise(order, 10, "99")

    order = get_order(client, order)
    assert (order["status"], order["avgPrice"]) == ("filled", "99.00")


def test_client_is_told_once_of_a_repeated_revision(client, share, revise):
    order = place_order(client, share, "BUY", 10)

    for _ in range(2):
        revise(order, 10, "99", execution_id="C1")

    (notification,) = client.get("/notifications").json["items"]
    assert "corrected this trade to 10 at 99.00" in notification["body"]


def test_revision_may_name_an_earlier_correction(client, share, revise):
    order = place_order(client, share, "BUY", 10)
    revise(order, 10, "99", execution_id="C1")

    revise(order, 10, "98", revised_execution_id="C1")

    assert get_position(client, share)["averagePrice"] == "98.00"


def test_bust_cancels_the_rest_of_a_working_order(server, client, share, revise):
    order = place_order(client, share, "BUY", 100, 99)
    server.publish_trade(share["token"], "99", qty=40)

    revise(order, 10, "99", leaves_qty=90)

    assert get_order(client, order)["history"][-1]["note"] == "Cancel requested"


def test_bust_of_a_bracket_entry_cancels_its_legs(client, share, revise):
    entry = place_order(client, share, "BUY", 100, 100, "BO", target="5", stopLoss="5")

    revise(entry)

    assert list_orders(client, group="open") == []


def test_bust_of_a_bracket_exit_places_the_legs_again(server, client, share, revise):
    place_order(client, share, "BUY", 100, 100, "BO", target="5", stopLoss="5")
    server.publish_trade(share["token"], "95")
    server.publish_trade(share["token"], "99")
    (stop,) = (order for order in list_orders(client, group="executed") if order["side"] == "SELL")

    revise(stop)

    assert [order["qty"] for order in list_orders(client, group="open")] == [100, 100]


def test_protection_outlasts_a_correction(server, client, share, revise):
    order = place_order(client, share, "BUY", 10)
    levels = {"token": share["token"], "product": "MIS", "stopLoss": "95"}
    expect_success(client.put("/positions/protection", levels))

    revise(order, 10, "99")
    server.publish_trade(share["token"], "95")

    assert get_position(client, share)["netQty"] == 0


def test_short_option_that_a_bust_leaves_blocks_its_margin(server, revise, create_option):
    option = create_option("100")
    client, twin = (server.create_client(cash="2000000") for _ in range(2))
    buy = place_order(client, option, "BUY", 65, product="NRML")
    square_off(client, option, "NRML")
    place_order(twin, option, "SELL", 65, product="NRML")

    revise(buy)

    assert get_funds(client)["usedMargin"] == get_funds(twin)["usedMargin"]


def test_unsettled_shares_return_as_unsettled(server, client, share, revise):
    place_order(client, share, "BUY", 10, product="CNC")
    advance_clock(server, client, "2027-01-12 10:00")

    revise(place_order(client, share, "SELL", 10, product="CNC"))

    assert [(row["qty"], row["t1Qty"]) for row in list_holdings(client)] == [(10, 10)]


def test_client_is_told_that_a_reopened_position_is_unprotected(client, share, revise):
    place_order(client, share, "BUY", 10)

    revise(place_order(client, share, "SELL", 10))

    assert "no stop-loss" in client.get("/notifications").json["items"][0]["body"]


def test_busted_trade_is_left_out_of_the_trade_file(client, share, revise, back_office):
    revise(place_order(client, share, "BUY", 10))

    response = back_office.get("/back-office/trades.csv", date="2027-01-11")

    assert len(response.text.splitlines()) == 1


def test_bust_after_the_close_goes_to_the_back_office(
    server, client, share, revise, dismiss_failed_reports
):
    order = place_order(client, share, "BUY", 10, product="CNC")
    server.advance_clock("2027-01-11 16:00")

    revise(order)

    (error,) = dismiss_failed_reports()
    assert f"client_id={client.id}" in error
    assert list_holdings(client)[0]["qty"] == 10


def test_bust_of_a_converted_trade_goes_to_the_back_office(
    client, share, revise, dismiss_failed_reports
):
    order = place_order(client, share, "BUY", 10)
    expect_success(convert_position(client, share, "MIS", "CNC", 10))

    revise(order)

    assert "converted" in dismiss_failed_reports()[0]


def test_bust_of_shares_that_were_sold_goes_to_the_back_office(
    client, share, revise, dismiss_failed_reports
):
    order = place_order(client, share, "BUY", 10, product="CNC")
    place_order(client, share, "SELL", 10, product="CNC")

    revise(order)

    assert "exceeds the holding" in dismiss_failed_reports()[0]
    assert len(list_trades(client)) == 2
