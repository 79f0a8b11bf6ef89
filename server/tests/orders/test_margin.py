from decimal import Decimal

import pytest

from tests.support.orders import (
    cancel_order,
    get_funds,
    get_order,
    get_position,
    place_order,
    preview_order,
    sum_charges,
)


def test_intraday_margin_is_the_value_over_the_leverage(server, client):
    share = server.create_instrument(ltp="600", maxLeverage=60)

    assert preview_order(client, share, "BUY", 100, 600)["requiredMargin"] == "1000.00"


def test_nrml_needs_the_exchange_margin(client, future):
    assert preview_order(client, future, "BUY", 65, 100, "NRML")["requiredMargin"] == "1300.00"


def test_a_limit_sell_is_valued_at_the_last_price_when_that_is_higher(client, share):
    assert preview_order(client, share, "SELL", 100, 60)["requiredMargin"] == "2000.00"


def test_a_fully_paid_market_buy_reserves_at_its_protection_limit(client, share):
    preview = preview_order(client, share, "BUY", 100, product="CNC")

    assert (preview["protectionLimit"], preview["requiredMargin"]) == ("101.00", "10100.00")


@pytest.mark.parametrize(("plan", "expected"), [("zero", "0.00"), ("flat", "9.00")])
def test_the_preview_shows_the_brokerage_of_the_plan(server, future, plan, expected):
    client = server.create_client(plan=plan)

    assert preview_order(client, future, "BUY", 65, 100, "NRML")["brokerage"] == expected


def test_the_break_even_price_is_the_first_tick_without_a_loss(server, future):
    client = server.create_client(plan="flat", cash="100000")
    price = Decimal(preview_order(client, future, "BUY", 65, 100)["breakEvenPrice"])
    place_order(client, future, "BUY", 65, 100)
    server.publish_trade(future["token"], price)

    place_order(client, future, "SELL", 65, price)

    assert 0 <= get_funds(client)["cash"] - 100_000 < 65 * Decimal("0.05")


def test_an_entry_must_cover_its_charges_too(server, share):
    client = server.create_client(cash="10000")

    order = place_order(client, share, "BUY", 100, 100, "CNC")

    assert order["rejectReason"] == (
        "Not enough funds: this order needs ₹10,012.38 with charges."
        " Add ₹12.38 or reduce the quantity."
    )


def test_a_short_option_needs_margin_on_the_underlying(server, create_option):
    client, option = server.create_client(cash="10000"), create_option("2")

    assert preview_order(client, option, "SELL", 65, 2)["requiredMargin"] == "146250.00"
    assert place_order(client, option, "SELL", 65, 2)["status"] == "rejected"


def test_a_long_option_needs_its_whole_premium(client, create_option):
    assert (
        preview_order(client, create_option("100"), "BUY", 65, 100)["requiredMargin"] == "6500.00"
    )


def test_the_premium_of_a_short_option_adds_no_buying_power(server, create_option):
    client = server.create_client(cash="200000")

    place_order(client, create_option("7000"), "SELL", 65, 7000)

    assert get_funds(client)["available"] == 53_750 - sum_charges(client)


def test_the_multiplier_enters_margin_and_pnl(server):
    client = server.create_client(cash="2000000")
    gold = server.create_instrument(instType="COM", ltp="70000", priceMultiplier="100")
    place_order(client, gold, "BUY", 1)

    server.publish_trade(gold["token"], 70100)

    position = get_position(client, gold)
    assert (position["mtm"], position["margin"]) == ("10000.00", "1400000.00")


def test_a_reversal_pays_for_the_new_side_only(client, share):
    place_order(client, share, "BUY", 100)
    assert preview_order(client, share, "SELL", 150, 100)["requiredMargin"] == "1000.00"

    place_order(client, share, "SELL", 150, 100)

    assert get_position(client, share)["netQty"] == -50
    assert get_funds(client)["usedMargin"] == 1000


def test_the_average_price_is_a_moving_average_of_the_open_quantity(server, client, share):
    for side, qty, price in [("BUY", 10, 100), ("SELL", 5, 110), ("BUY", 5, 120)]:
        server.publish_trade(share["token"], price)
        place_order(client, share, side, qty)

    position = get_position(client, share)
    assert (position["averagePrice"], position["realised"]) == ("110.00", "50.00")


@pytest.mark.parametrize(("price", "expected_loss"), [(90, 1000), (110, 0)])
def test_only_an_unrealised_loss_changes_available(server, client, share, price, expected_loss):
    place_order(client, share, "BUY", 100)

    server.publish_trade(share["token"], price)

    assert get_funds(client)["available"] == 98_000 - expected_loss - sum_charges(client)


def test_an_exit_needs_no_margin_even_with_negative_funds(server, share):
    client = server.create_client(cash="2100")
    place_order(client, share, "BUY", 100)
    server.publish_trade(share["token"], 70)
    assert get_funds(client)["available"] < 0

    assert place_order(client, share, "SELL", 100)["status"] == "filled"


def test_a_second_exit_for_the_same_quantity_needs_margin(client, share):
    place_order(client, share, "BUY", 100)
    place_order(client, share, "SELL", 100, 110)

    assert preview_order(client, share, "SELL", 100, 110)["requiredMargin"] == "2200.00"


def test_cancelling_one_exit_frees_the_margin_of_the_next(client, share):
    place_order(client, share, "BUY", 100)
    first_exit = place_order(client, share, "SELL", 100, 110)
    place_order(client, share, "SELL", 100, 120)

    cancel_order(client, first_exit)

    assert get_funds(client)["orderMargin"] == 0


def test_an_open_exit_reserves_margin_once_its_position_is_gone(client, share):
    place_order(client, share, "BUY", 100)
    place_order(client, share, "SELL", 100, 110)

    place_order(client, share, "SELL", 100)

    assert get_funds(client)["usedMargin"] == 2200


def test_an_open_exit_that_cannot_reserve_margin_is_cancelled(server, share):
    client = server.create_client(cash="4100")
    place_order(client, share, "BUY", 100)
    resting_exit = place_order(client, share, "SELL", 100, 150)
    place_order(client, share, "SELL", 100, orderType="SLM", trigger="80")

    server.publish_trade(share["token"], 80)

    resting_exit = get_order(client, resting_exit)
    assert resting_exit["status"] == "cancelled"
    assert "funds do not cover" in resting_exit["rejectReason"]


def test_collateral_pays_for_margin_but_not_for_shares_or_premiums(server, share, create_option):
    client = server.create_client(cash="100", collateral="50000")

    assert place_order(client, share, "BUY", 100, 99)["status"] == "open"
    assert place_order(client, share, "BUY", 100, 99, "CNC")["status"] == "rejected"
    assert place_order(client, create_option("100"), "BUY", 65, 99)["status"] == "rejected"
    assert get_funds(client)["withdrawableAmount"] == 100


def test_a_premium_received_against_collateral_buys_no_shares(server, share, create_option):
    client = server.create_client(cash="1000", collateral="1000000")
    place_order(client, create_option("7000"), "SELL", 65, 7000)

    assert place_order(client, share, "BUY", 100, 99, "CNC")["status"] == "rejected"


def test_todays_profit_is_available_but_not_withdrawable(server, client, share):
    place_order(client, share, "BUY", 100)
    server.publish_trade(share["token"], 110)

    place_order(client, share, "SELL", 100)

    funds = get_funds(client)
    assert funds["available"] - funds["withdrawableAmount"] == 1000
