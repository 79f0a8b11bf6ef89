from datetime import date, time
from decimal import Decimal

import pytest

from sauda.adapters.files.errors import InvalidFileError
from sauda.domain.enums import Product, Segment
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.corporate_action import CorporateAction
from sauda.models.plan import Plan
from sauda.services.calendar import get_calendar
from sauda.services.charges import get_statutory_rates
from tests.support.database import read_rows
from tests.support.nse_files import SHARE_ROW, build_csv
from tests.support.orders import place_order
from tests.support.portfolio import build_transfer, confirm_transfer

INSTRUMENTS = (
    "exchange,segment,type,symbol,expiry,strike,option_type,lot_size,tick_size,price_multiplier\n"
)
CLIENTS = "client_id,name,status,plan,segments,pan,phone,email\n"
PLANS = "plan,name,depository_charge,exchange,segment,kind,amount,cap\n"
ACTIONS = "exchange,symbol,ex_date,kind,shares_before,shares_after\n"
CANDLES = "exchange,segment,type,symbol,interval,time,open,high,low,close,volume\n"
RATES = (
    "category,exchange,effective_from,buy_tax_percent,sell_tax_percent,exercise_tax_percent,"
    "exchange_percent,sebi_percent,stamp_duty_percent,gst_percent\n"
)
TUESDAY = date(2027, 1, 12)


@pytest.fixture
def share(import_text, find_instrument):
    import_text("cash-bhavcopy", build_csv(SHARE_ROW))
    return find_instrument(symbol="ACME")


def find_bad_columns(import_text, kind, text):
    with pytest.raises(InvalidFileError) as raised:
        import_text(kind, text)
    return [error.column for error in raised.value.row_errors]


def test_currency_future_gets_default_margin_and_leverage(import_text, find_instrument):
    import_text("instruments", INSTRUMENTS + "NSE,CDS,CUR,USDINR,2027-01-27,,,1,0.0025,1000")

    future = find_instrument(symbol="USDINR")

    assert (future.margin_percent, future.max_leverage) == (3, 33)


def test_commodity_option_is_linked_to_the_next_future(import_text, find_instrument):
    import_text(
        "instruments",
        INSTRUMENTS
        + "MCX,COM,OPT,GOLD,2027-02-25,140000,CE,1,0.5,100\n"
        + "MCX,COM,COM,GOLD,2027-02-05,,,1,1,100\n"
        + "MCX,COM,COM,GOLD,2027-04-05,,,1,1,100\n",
    )

    option = find_instrument(inst_type="OPT")

    assert option.underlying_token == find_instrument(expiry=date(2027, 4, 5)).token


def test_margin_for_an_unknown_symbol_is_refused(import_text):
    text = "exchange,segment,symbol,max_leverage,margin_percent\nNSE,EQ,NONE,5,20"

    assert find_bad_columns(import_text, "margins", text) == ["symbol"]


def test_imported_candle_is_served(import_text, share, client):
    import_text("candles", CANDLES + "NSE,EQ,EQ,ACME,1D,07/01/2027,10,12,9,11,500")

    reply = client.get("/candles", token=share.token, interval="1D").json

    assert len(reply["candles"]["c"]) == 2


def test_candle_whose_high_is_below_its_close_is_refused(import_text, share):
    text = CANDLES + "NSE,EQ,EQ,ACME,1D,07/01/2027,10,10,9,11,500"

    assert find_bad_columns(import_text, "candles", text) == ["high"]


def test_holiday_closes_its_segment(import_text):
    import_text("holidays", "segment,date\nFO,12/01/2027")

    assert get_calendar().get_session(Segment.FO, TUESDAY) is None


def test_market_hours_apply_from_their_date(import_text):
    header = "segment,effective_from,opens_at,square_off_at,closes_at\n"
    import_text("market-hours", header + "FO,2027-01-12,9:15,15:35,3:45 PM")

    assert get_calendar().get_session(Segment.FO, TUESDAY).closes_at.time() == time(15, 45)


def test_special_session_opens_a_sunday(import_text):
    header = "segment,date,opens_at,square_off_at,closes_at\n"
    import_text("special-sessions", header + "EQ,2027-01-17,18:00,18:50,19:00")

    assert get_calendar().get_session(Segment.EQ, date(2027, 1, 17)) is not None


def test_statutory_rate_applies_from_its_date(import_text, share):
    import_text(
        "statutory-rates", RATES + "equity_delivery,NSE,2027-01-12,0.2,0.2,0,0.00307,0,0,18%"
    )

    assert get_statutory_rates(share, Product.CNC, TUESDAY).buy_tax_percent == Decimal("0.2")


def test_corporate_action_is_stored(import_text, share):
    import_text("corporate-actions", ACTIONS + "NSE,ACME,2027-01-12,bonus,2,3")

    assert db.session.get_one(CorporateAction, (share.token, TUESDAY, "bonus")).shares_after == 3


def test_corporate_action_after_its_ex_date_is_refused(import_text, share):
    text = ACTIONS + "NSE,ACME,2027-01-11,bonus,2,3"

    assert find_bad_columns(import_text, "corporate-actions", text) == ["ex_date"]


def test_plan_is_created_with_its_rules(import_text):
    import_text("plans", PLANS + "Pro,Pro,13,NSE,EQ,percent,0.02,20\npro,Pro,13,NSE,FO,flat,15,")

    assert [rule.amount for rule in db.session.get_one(Plan, "pro").fee_rules] == [
        Decimal("0.02"),
        15,
    ]


def test_plan_with_two_names_is_refused(import_text):
    text = PLANS + "pro,Pro,13,NSE,EQ,zero,0,\npro,Plus,13,NSE,FO,flat,15,"

    assert find_bad_columns(import_text, "plans", text) == ["name"]


def test_client_is_created(import_text):
    import_text("clients", CLIENTS + "ab12,Dev Rao,active,zero,FO EQ,abcde1234f,098765 43210,")

    client = db.session.get_one(Client, "AB12")

    assert (client.segments_enabled, client.phone_number) == (["EQ", "FO"], "+919876543210")


def test_phone_number_that_excel_rounded_is_refused(import_text):
    text = CLIENTS + "AB12,Dev Rao,active,zero,EQ,ABCDE1234F,9.19877E+11,"

    assert find_bad_columns(import_text, "clients", text) == ["phone"]


def test_client_update_keeps_the_pin(import_text, client):
    client.post("/auth/pin", {"pin": "2580"})

    import_text("clients", CLIENTS + f"{client.id},Dev,active,flat,EQ,ABCDE1234F,,d@sauda.example")

    assert client.post("/auth/pin/verify", {"pin": "2580"}).status_code == 204


def test_blocking_a_client_ends_its_token_for_good(import_text, client):
    row = f"{client.id},Dev Rao,STATUS,zero,EQ,ABCDE1234F,,dev@sauda.example"

    import_text("clients", CLIENTS + row.replace("STATUS", "blocked"))
    blocked_response = client.get("/client")
    import_text("clients", CLIENTS + row.replace("STATUS", "active"))

    assert (blocked_response.status_code, client.get("/client").status_code) == (403, 401)


def test_opening_balance_is_posted_once(import_text, server):
    client = server.create_client()
    text = f'client_id,cash\n{client.id},"1,50,000"'

    import_text("opening-balances", text)
    import_text("opening-balances", text)

    assert client.get("/funds").json["cash"] == "150000.00"


def test_different_opening_balance_is_refused(import_text, client):
    text = f"client_id,cash\n{client.id},5"

    assert find_bad_columns(import_text, "opening-balances", text) == ["cash"]


def test_second_import_of_holdings_changes_nothing(import_text, share, client):
    text = f"client_id,exchange,symbol,qty,avg_cost\n{client.id},NSE,ACME,10,900"
    import_text("opening-holdings", text)
    rows_after_first_import = read_rows()

    import_text("opening-holdings", text)

    assert read_rows() == rows_after_first_import


def test_opening_holdings_cannot_bring_sold_shares_back(import_text, server, client):
    token = server.create_instrument(symbol="SOLD", ltp="100")["token"]
    text = f"client_id,exchange,symbol,qty,avg_cost\n{client.id},NSE,SOLD,10,90"
    import_text("opening-holdings", text)
    order = {"token": token, "side": "SELL", "product": "CNC", "orderType": "MARKET", "qty": 4}
    client.post("/orders", order | {"clientOrderId": "7b0f1f0e-58a5-4f5e-9c55-0c6d1a3a0001"})

    assert find_bad_columns(import_text, "opening-holdings", text) == ["qty"]


def test_shares_in_an_open_sell_order_cannot_be_pledged(import_text, server):
    share = server.create_instrument(symbol="SOLD", ltp="100")
    client = server.create_client(holdings=[{"token": share["token"], "qty": 10, "avgCost": "90"}])
    place_order(client, share, "SELL", 6, 110, "CNC")
    text = f"client_id,exchange,symbol,qty,avg_cost,pledged_qty\n{client.id},NSE,SOLD,10,90,5"

    assert find_bad_columns(import_text, "opening-holdings", text) == ["pledged_qty"]


def test_account_that_opened_with_no_cash_gets_no_later_opening_balance(import_text, server):
    client = server.create_client()
    confirm_transfer(server, client.post("/funds/pay-ins", build_transfer(5000)).json)
    text = f"client_id,cash\n{client.id},5000"

    assert find_bad_columns(import_text, "opening-balances", text) == ["cash"]
