"""A split or bonus restates the share's futures and options, and the positions in them."""

from decimal import Decimal

import pytest

from dev.server.exchange.random_market import RandomMarket
from sauda.adapters.files.errors import InvalidFileError
from sauda.services.jobs.scheduler import run_due_jobs
from sauda.services.ledger_check import find_ledger_discrepancies
from sauda.services.quotes.store import get_quote
from tests.support.nse_files import MASTER_ROW, OPTION_ROW, SHARE_ROW, build_csv
from tests.support.orders import (
    get_funds,
    get_order,
    get_position,
    list_positions,
    list_trades,
    place_order,
    refuse_commands,
)
from tests.support.portfolio import advance_clock, convert_position, list_ledger_amounts, trade_at
from tests.support.server import expect_success

EVENING, EX_DATE_MORNING = "2027-01-11 18:00", "2027-01-12 10:00"
EVENING_MASTER_DATE = "1484156624"  # 2027-01-11
FUTURE_MASTER_ROW = {"FinInstrmNm": "FUTSTK", "StrkPric": "", "OptnTp": ""}


@pytest.fixture(autouse=True)
def stop_random_walk(monkeypatch):
    """An option at an adjusted strike is new, and so is not scripted."""
    monkeypatch.setattr(RandomMarket, "generate_ticks", lambda *_: [])


@pytest.fixture
def client(server):
    return server.create_client(cash="1000000")


@pytest.fixture
def share(server):
    return server.create_instrument(symbol="ACME", ltp="600")


@pytest.fixture
def create_contract(server, share):
    def create_contract(ltp, **fields):
        terms = {"expiry": "2027-01-25", "lotSize": 125, "underlyingToken": share["token"]}
        return server.create_instrument(symbol="ACME", ltp=ltp, **terms | fields)

    return create_contract


@pytest.fixture
def future(create_contract):
    return create_contract("600", instType="FUT")


@pytest.fixture
def call(create_contract):
    return create_contract("30", optType="CE", strike="600")


@pytest.fixture
def announce(share, import_text):
    """Imports actions for tomorrow, each as "kind,shares_before,shares_after"."""

    def announce(*actions):
        header = "exchange,symbol,ex_date,kind,shares_before,shares_after\n"
        rows = (f"NSE,ACME,2027-01-12,{action}\n" for action in actions)
        import_text("corporate-actions", header + "".join(rows))

    yield announce
    assert find_ledger_discrepancies() == []


def list_terms(client):
    """Return each position's strike, quantity and average price."""
    return sorted(
        (Decimal(row["instrument"]["strike"] or 0), row["netQty"], Decimal(row["averagePrice"]))
        for row in list_positions(client)
    )


def get_instrument(client, instrument):
    return expect_success(client.get(f"/instruments/{instrument['token']}"))


def test_future_keeps_its_profit_and_its_margin(server, client, future, announce):
    place_order(client, future, "BUY", 250, product="NRML")
    server.publish_trade(future["token"], 610)
    announce("split,1,2")
    server.advance_clock(EVENING)
    funds = get_funds(client)

    advance_clock(server, client, EX_DATE_MORNING)

    position = get_position(client, future)
    assert (position["netQty"], position["mtm"], position["dayPnl"]) == (500, "2500.00", "0.00")
    assert get_funds(client)["available"] == funds["available"]


def test_future_settles_from_its_adjusted_price(server, client, future, announce):
    place_order(client, future, "SELL", 125, product="NRML")
    announce("split,1,2")
    advance_clock(server, client, EX_DATE_MORNING)

    server.publish_trade(future["token"], 298)
    advance_clock(server, client, "2027-01-12 18:00")

    assert list_ledger_amounts(client, "settlement") == [500]


def test_position_stays_a_whole_number_of_rounded_lots(server, client, future, announce):
    place_order(client, future, "SELL", 375, product="NRML")
    announce("bonus,2,3")

    advance_clock(server, client, EX_DATE_MORNING)

    assert get_instrument(client, future)["lotSize"] == 188
    assert get_position(client, future)["netQty"] == -3 * 188


def test_short_option_moves_to_the_adjusted_strike(server, client, call, announce):
    place_order(client, call, "SELL", 125, product="NRML")
    used_margin = get_funds(client)["usedMargin"]
    announce("split,1,2")

    advance_clock(server, client, EX_DATE_MORNING)

    assert list_terms(client) == [(300, -250, 15)]
    assert list_positions(client)[0]["mtm"] == "0.00"
    assert get_funds(client)["usedMargin"] == used_margin


def test_options_do_not_mix_when_an_adjusted_strike_already_exists(
    server, client, create_contract, call, announce
):
    lower_call = create_contract("310", optType="CE", strike="300")
    place_order(client, call, "SELL", 125, product="NRML")
    place_order(client, lower_call, "BUY", 250, product="NRML")
    announce("split,1,2")

    advance_clock(server, client, EX_DATE_MORNING)

    assert list_terms(client) == [(150, 500, 155), (300, -250, 15)]
    assert {row["mtm"] for row in list_positions(client)} == {"0.00"}


def test_option_expires_against_its_adjusted_strike(server, client, share, call, announce):
    place_order(client, call, "BUY", 125, product="NRML")
    announce("split,1,2")
    advance_clock(server, client, EX_DATE_MORNING)

    server.publish_trade(share["token"], 320)
    advance_clock(server, client, "2027-01-25 18:00")

    assert list_ledger_amounts(client, "settlement") == [250 * 20]


def test_split_and_bonus_on_one_day_are_one_ratio(server, client, call, announce):
    place_order(client, call, "BUY", 125, product="NRML")
    announce("split,1,2", "bonus,1,5")

    advance_clock(server, client, EX_DATE_MORNING)

    assert list_terms(client) == [(60, 1250, 3)]


def test_replaced_strike_leaves_the_chain_and_refuses_orders(server, client, share, call, announce):
    announce("split,1,2")

    advance_clock(server, client, EX_DATE_MORNING)

    chain = expect_success(client.get("/option-chain", token=share["token"]))["chain"]
    assert [row["strike"] for row in chain["rows"]] == ["300.00"]
    assert "replaced this strike" in place_order(client, call, "BUY", 125)["rejectReason"]


def test_carried_bracket_is_closed_in_the_adjusted_contract(server, client, call, announce):
    place_order(client, call, "BUY", 125, 30, "BO", target="10", stopLoss="10")
    announce("split,1,2")
    with refuse_commands(server, lambda _: True):
        server.advance_clock(EVENING)

    advance_clock(server, client, EX_DATE_MORNING)

    assert [(trade["side"], trade["qty"]) for trade in list_trades(client)] == [("SELL", 250)]
    assert list_terms(client) == [(300, 0, 0)]


def test_stop_loss_moves_with_the_price(server, client, call, announce):
    place_order(client, call, "BUY", 125, product="NRML")
    levels = {"token": call["token"], "product": "NRML", "stopLoss": "24"}
    expect_success(client.put("/positions/protection", levels))
    announce("split,1,2")
    advance_clock(server, client, EX_DATE_MORNING)
    (position,) = list_positions(client)

    server.publish_trade(position["token"], 13)
    assert get_position(client, position)["netQty"] == 250
    server.publish_trade(position["token"], 12)
    assert get_position(client, position)["netQty"] == 0


def test_client_is_told_of_the_new_terms(server, client, call, announce):
    place_order(client, call, "BUY", 125, product="NRML")
    announce("split,1,2")

    advance_clock(server, client, EX_DATE_MORNING)

    (notification,) = client.get("/notifications").json["items"]
    assert "125 ACME 25 Jan 600 CE are 250 ACME 25 Jan 300 CE" in notification["body"]


def test_amo_on_a_contract_is_cancelled(server, client, future, announce):
    announce("split,1,2")
    server.advance_clock(EVENING)
    order = place_order(client, future, "BUY", 125, 590, "AMO")

    advance_clock(server, client, EX_DATE_MORNING)

    assert "split" in get_order(client, order)["rejectReason"]


def test_master_with_the_new_terms_is_not_adjusted_again(
    server, client, future, call, announce, import_text
):
    for contract in (future, call):
        place_order(client, contract, "BUY", 250, product="NRML")
    announce("bonus,2,3")
    server.advance_clock(EVENING)
    master_row = MASTER_ROW | {"NewBrdLotQty": "188", "StockRcrdDt": EVENING_MASTER_DATE}
    strike_rows = ({"StrkPric": paise} for paise in ("40000", "60000"))
    import_text("contract-master", build_csv(master_row, FUTURE_MASTER_ROW, *strike_rows))

    advance_clock(server, client, EX_DATE_MORNING)

    assert [terms[:2] for terms in list_terms(client)] == [(0, 376), (400, 376)]
    assert get_instrument(client, future)["lotSize"] == 188


def test_bhavcopy_from_before_the_ex_date_undoes_nothing(
    server, client, future, announce, import_text
):
    place_order(client, future, "BUY", 125, product="NRML")
    announce("split,1,2")
    advance_clock(server, client, "2027-01-12 08:00")
    row = {"TradDt": "2027-01-11", "TckrSymb": "ACME", "FinInstrmTp": "STF", "ClsPric": "600"}

    import_text("fo-bhavcopy", build_csv(OPTION_ROW, row | {"NewBrdLotQty": "125"}))

    assert get_instrument(client, future)["lotSize"] == 250
    assert get_position(client, future)["ltp"] == "300.00"


def test_bhavcopy_of_the_ex_date_keeps_the_adjusted_previous_close(
    server, share, announce, import_text
):
    announce("split,1,2")
    server.advance_clock("2027-01-12 18:00")
    row = {"TradDt": "2027-01-12", "ClsPric": "303", "PrvsClsgPric": "600"}

    import_text("cash-bhavcopy", build_csv(SHARE_ROW, row))

    quote = get_quote(int(share["token"]))
    assert (quote.ltp, quote.close) == (303, 300)


def test_late_run_corrects_a_sale_made_on_the_ex_date(server, client, future, announce):
    place_order(client, future, "BUY", 125, product="NRML")
    announce("split,1,2")
    server.advance_clock(EVENING)
    server.set_clock(EX_DATE_MORNING)
    client.sign_in()
    trade_at(server, client, future, "SELL", 125, "302", "NRML")

    run_due_jobs()

    position = get_position(client, future)
    assert (position["netQty"], position["realised"]) == (125, "250.00")
    assert sum(list_ledger_amounts(client, "trade")) == 250


def test_bhavcopy_does_not_undo_the_lot_of_that_evenings_master(
    server, client, future, announce, import_text
):
    place_order(client, future, "BUY", 250, product="NRML")
    announce("split,1,2")
    server.advance_clock(EVENING)
    master_row = MASTER_ROW | {"NewBrdLotQty": "250", "StockRcrdDt": EVENING_MASTER_DATE}
    import_text("contract-master", build_csv(master_row, FUTURE_MASTER_ROW))
    row = {"TradDt": "2027-01-11", "TckrSymb": "ACME", "FinInstrmTp": "STF", "ClsPric": "600"}
    import_text("fo-bhavcopy", build_csv(OPTION_ROW, row | {"NewBrdLotQty": "125"}))

    advance_clock(server, client, EX_DATE_MORNING)

    assert list_terms(client) == [(0, 500, 300)]


def test_conversion_before_a_late_run_holds_up_no_other_client(server, client, future, announce):
    other_client = server.create_client(cash="1000000")
    for holder in (client, other_client):
        place_order(holder, future, "BUY", 250, product="NRML")
    announce("split,1,2")
    server.advance_clock(EVENING)
    server.set_clock(EX_DATE_MORNING)
    client.sign_in()
    other_client.sign_in()
    expect_success(convert_position(client, future, "NRML", "MIS", 125))

    run_due_jobs()

    assert list_terms(other_client) == [(0, 500, 300)]


def test_base_price_of_a_newly_listed_future_is_not_divided(
    server, announce, import_text, find_instrument
):
    announce("split,1,2")
    server.advance_clock(EVENING)
    master_row = MASTER_ROW | {"BasePric": "30000", "StockRcrdDt": EVENING_MASTER_DATE}
    import_text("contract-master", build_csv(master_row, FUTURE_MASTER_ROW))

    server.advance_clock(EX_DATE_MORNING)

    assert get_quote(find_instrument(inst_type="FUT").token).ltp == 300


def test_instruments_file_cannot_bring_the_new_lot_early(future, announce, import_text):
    announce("split,1,2")
    header = "exchange,segment,type,symbol,expiry,lot_size,tick_size,price_multiplier\n"

    with pytest.raises(InvalidFileError) as raised:
        import_text("instruments", header + "NSE,FO,FUT,ACME,2027-01-25,250,0.05,1\n")

    assert [error.column for error in raised.value.row_errors] == ["lot_size"]
