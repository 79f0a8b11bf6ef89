"""The exchange's file corrects an expiry that was settled at the feed's last price."""

import pytest

from sauda.adapters.files.errors import InvalidFileError
from tests.support.nse_files import OPTION_ROW, build_csv
from tests.support.orders import get_funds, get_position, place_order
from tests.support.portfolio import advance_clock, list_ledger_amounts

EXPIRY = "2027-01-11"
EXPIRY_ROW = {"TradDt": EXPIRY, "XpryDt": EXPIRY, "UndrlygPric": "25100", "SttlmPric": "25100"}
FUTURE_ROW = EXPIRY_ROW | {"FinInstrmTp": "IDF", "StrkPric": "", "OptnTp": "", "ClsPric": "25080"}


@pytest.fixture
def hold_to_expiry(server):
    """Holds 65 units of a NIFTY contract, whose last trades on its expiry day are at 25,080."""

    def hold_to_expiry(side, until="18:00", **fields):
        client = server.create_client(cash="1000000")
        index = server.create_instrument(symbol="NIFTY", instType="INDEX", ltp="25080")
        contract = server.create_instrument(
            symbol="NIFTY", expiry=EXPIRY, lotSize=65, underlyingToken=index["token"], **fields
        )
        place_order(client, contract, side, 65, product="NRML")
        server.advance_clock(f"{EXPIRY} {until}")
        return client, contract

    return hold_to_expiry


@pytest.mark.parametrize(("side", "expected"), [("BUY", [5200, 1300]), ("SELL", [-5200, -1300])])
def test_option_is_corrected_once(import_text, hold_to_expiry, side, expected):
    client, _ = hold_to_expiry(side, optType="CE", strike="25000", ltp="100")

    for _ in range(2):
        import_text("fo-bhavcopy", build_csv(OPTION_ROW, EXPIRY_ROW))

    assert list_ledger_amounts(client, "settlement") == expected


def test_tax_on_the_exercise_follows_the_corrected_value(import_text, hold_to_expiry):
    client, _ = hold_to_expiry("BUY", optType="CE", strike="25000", ltp="100")

    import_text("fo-bhavcopy", build_csv(OPTION_ROW, EXPIRY_ROW))

    assert list_ledger_amounts(client, "charges")[-2:] == [-8, -2]


def test_future_is_corrected_with_a_profit_that_waits_a_day(import_text, hold_to_expiry):
    client, future = hold_to_expiry("BUY", instType="FUT", ltp="25080")
    withdrawable_amount = get_funds(client)["withdrawableAmount"]

    import_text("fo-bhavcopy", build_csv(OPTION_ROW, FUTURE_ROW))

    assert list_ledger_amounts(client, "settlement") == [1300]
    assert get_position(client, future)["realised"] == "1300.00"
    assert get_funds(client)["withdrawableAmount"] == withdrawable_amount


def test_price_that_arrives_before_the_settlement_is_applied_by_it(
    server, import_text, hold_to_expiry
):
    client, _ = hold_to_expiry("BUY", until="15:35", instType="FUT", ltp="25080")
    import_text("fo-bhavcopy", build_csv(OPTION_ROW, FUTURE_ROW))

    server.advance_clock(f"{EXPIRY} 18:00")

    assert list_ledger_amounts(client, "settlement") == [1300]


def build_instruments_file(contract, settlement_price):
    row = {
        "exchange": contract["exchange"],
        "segment": contract["segment"],
        "type": contract["instType"],
        "symbol": contract["symbol"],
        "expiry": contract["expiry"] or "",
        "strike": contract["strike"] or "",
        "option_type": contract["optType"] or "",
        "lot_size": "1",
        "tick_size": contract["tickSize"],
        "price_multiplier": contract["priceMultiplier"],
        "settlement_price": settlement_price,
    }
    return build_csv(row)


@pytest.mark.parametrize(
    ("fields", "expected_total"),
    [
        ({"exchange": "BSE", "instType": "FUT"}, 4),
        ({"exchange": "MCX", "instType": "COM", "priceMultiplier": "100"}, 400),
        ({"segment": "CDS", "instType": "CUR", "priceMultiplier": "1000"}, 4000),
        ({"exchange": "MCX", "segment": "COM", "optType": "CE", "strike": "95"}, 14),
        ({"exchange": "BSE", "optType": "PE", "strike": "101"}, 0),
    ],
)
def test_instruments_file_corrects_an_expiry_on_any_exchange(
    server, client, import_text, fields, expected_total
):
    contract = server.create_instrument(expiry=EXPIRY, lotSize=1, ltp="100", **fields)
    place_order(client, contract, "BUY", 2, product="NRML")
    advance_clock(server, client, "2027-01-12 08:00")

    for _ in range(2):
        import_text("instruments", build_instruments_file(contract, "102"))

    assert sum(list_ledger_amounts(client, "settlement")) == expected_total


@pytest.mark.parametrize("fields", [{}, {"instType": "FUT", "expiry": "2027-01-25"}])
def test_settlement_price_needs_a_contract_that_has_expired(server, import_text, fields):
    instrument = server.create_instrument(ltp="100", **fields)

    with pytest.raises(InvalidFileError):
        import_text("instruments", build_instruments_file(instrument, "102"))
