from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import select

from sauda.adapters.files.errors import InvalidFileError
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.models.instrument import Instrument
from sauda.services.quotes.store import get_quote
from tests.support.database import read_rows, record_statements
from tests.support.nse_files import MASTER_ROW, OPTION_ROW, SHARE_ROW, build_csv

SHARE_FUTURE = {"FinInstrmTp": "STF", "TckrSymb": "ACME", "StrkPric": "", "OptnTp": ""}
UNTRADED = {"OpnPric": "0", "HghPric": "0", "LwPric": "0", "TtlTradgVol": "0"}


def test_share_gets_default_terms(import_text, find_instrument):
    import_text("cash-bhavcopy", build_csv(SHARE_ROW))

    share = find_instrument(symbol="ACME")

    assert (share.tick_size, share.max_leverage) == (Decimal("0.10"), 5)
    assert (share.circuit_low, share.circuit_high) == (1000, 1500)


def test_closing_price_is_the_next_days_previous_close(import_text, find_instrument):
    import_text("cash-bhavcopy", build_csv(SHARE_ROW))

    assert get_quote(find_instrument(symbol="ACME").token).close == 1250


def test_bhavcopy_row_becomes_a_daily_candle(import_text):
    import_text("cash-bhavcopy", build_csv(SHARE_ROW))

    candle = db.session.scalars(select(Candle)).one()

    assert (candle.open, candle.high, candle.volume) == (1200, Decimal("1260.50"), 123456)


def test_bonds_are_skipped(import_text):
    result = import_text("cash-bhavcopy", build_csv(SHARE_ROW, {}, {"SctySrs": "GB"}))

    assert (result.row_count, result.skipped_row_count) == (1, 1)


def test_share_traded_off_the_grid_gets_the_smallest_tick(import_text, find_instrument):
    import_text("cash-bhavcopy", build_csv(SHARE_ROW, {"HghPric": "1260.53"}))

    assert find_instrument(symbol="ACME").tick_size == Decimal("0.01")


def test_share_that_leaves_series_eq_loses_its_leverage(import_text, find_instrument):
    import_text("cash-bhavcopy", build_csv(SHARE_ROW))
    import_text("cash-bhavcopy", build_csv(SHARE_ROW, {"SctySrs": "BE"}))

    assert find_instrument(symbol="ACME").max_leverage == 1


def test_older_bhavcopy_adds_a_candle_and_keeps_the_price(import_text, find_instrument):
    import_text("cash-bhavcopy", build_csv(SHARE_ROW))
    import_text("cash-bhavcopy", build_csv(SHARE_ROW, {"TradDt": "2027-01-07", "ClsPric": "1195"}))

    assert len(db.session.scalars(select(Candle)).all()) == 2
    assert get_quote(find_instrument(symbol="ACME").token).ltp == 1250


def test_bhavcopy_from_the_future_is_refused(import_text):
    with pytest.raises(InvalidFileError) as raised:
        import_text("cash-bhavcopy", build_csv(SHARE_ROW, {"TradDt": "2027-08-01"}))

    assert str(raised.value.row_errors[0]) == "line 2, column TradDt: Is in the future."


def test_contract_volume_is_converted_from_lots(import_text):
    import_text("fo-bhavcopy", build_csv(OPTION_ROW))

    candle = db.session.scalars(select(Candle)).one()

    assert (candle.volume, candle.oi) == (650, 6500)


def test_untraded_contract_is_priced_at_settlement(import_text, find_instrument):
    import_text("fo-bhavcopy", build_csv(OPTION_ROW, UNTRADED | {"SttlmPric": "77.70"}))

    assert get_quote(find_instrument(inst_type="OPT").token).ltp == Decimal("77.70")


def test_index_is_created_from_its_contracts(import_text, find_instrument):
    import_text("fo-bhavcopy", build_csv(OPTION_ROW))

    index = find_instrument(inst_type="INDEX")

    assert find_instrument(inst_type="OPT").underlying_token == index.token
    assert (index.name, get_quote(index.token).ltp) == ("NIFTY 50", Decimal("25010.40"))


def test_contract_is_linked_to_a_share_imported_later(import_text, find_instrument):
    import_text("fo-bhavcopy", build_csv(OPTION_ROW, SHARE_FUTURE))
    import_text("cash-bhavcopy", build_csv(SHARE_ROW))

    assert find_instrument(inst_type="FUT").underlying_token == find_instrument(series="EQ").token


def test_new_strike_inherits_the_back_offices_margin(import_text, find_instrument):
    import_text("fo-bhavcopy", build_csv(OPTION_ROW))
    import_text("margins", "exchange,segment,symbol,max_leverage,margin_percent\nNSE,FO,NIFTY,2,40")
    import_text("fo-bhavcopy", build_csv(OPTION_ROW, {"StrkPric": "25050"}))

    assert find_instrument(strike=25050).margin_percent == 40


def test_master_is_read_in_its_own_units(import_text, find_instrument):
    import_text("contract-master", build_csv(MASTER_ROW))

    option = find_instrument(symbol="ACME")

    assert (option.expiry, option.strike) == (date(2027, 1, 25), 1250)
    assert (option.tick_size, option.max_order_qty) == (Decimal("0.05"), 15000)


def test_master_skips_deleted_blank_and_test_contracts(import_text):
    rows = [{}, {"DelFlg": "Y"}, {"TckrSymb": ""}, {"TckrSymb": "011NSETEST"}]

    assert import_text("contract-master", build_csv(MASTER_ROW, *rows)).skipped_row_count == 3


def test_reused_exchange_id_makes_a_new_instrument(import_text):
    import_text("contract-master", build_csv(MASTER_ROW))
    import_text("contract-master", build_csv(MASTER_ROW, {"StrkPric": "130000"}))

    assert len(db.session.scalars(select(Instrument)).all()) == 2


def test_older_master_keeps_the_newer_freeze_limit(import_text, find_instrument):
    older_row = {"StockRcrdDt": "1480000000", "MaxTradQty": "30001"}
    import_text("contract-master", build_csv(MASTER_ROW))
    import_text("contract-master", build_csv(MASTER_ROW, older_row))

    assert find_instrument(symbol="ACME").max_order_qty == 15000


def test_company_name_reaches_the_shares_contracts(import_text, find_instrument):
    import_text("cash-bhavcopy", build_csv(SHARE_ROW))
    import_text("contract-master", build_csv(MASTER_ROW))
    import_text("company-names", "SYMBOL,NAME OF COMPANY, SERIES\nACME,Acme Limited,EQ")

    assert find_instrument(inst_type="OPT").name == "Acme Limited"


@pytest.mark.parametrize(("band", "expected_high"), [("2", 1275), ("No Band", 1375)])
def test_price_band_sets_the_circuit_limits(import_text, find_instrument, band, expected_high):
    import_text("cash-bhavcopy", build_csv(SHARE_ROW))
    import_text("price-bands", f"Symbol,Series,Band\nACME,EQ,{band}")

    assert find_instrument(symbol="ACME").circuit_high == expected_high


@pytest.mark.parametrize(
    ("kind", "row"),
    [("cash-bhavcopy", SHARE_ROW), ("fo-bhavcopy", OPTION_ROW), ("contract-master", MASTER_ROW)],
)
def test_second_import_changes_nothing(import_text, kind, row):
    import_text(kind, build_csv(row))
    rows_after_first_import = read_rows()

    import_text(kind, build_csv(row))

    assert read_rows() == rows_after_first_import


def test_statement_count_does_not_grow_with_the_rows(app, import_text):
    strikes = [{"StrkPric": str(100 * (index + 1))} for index in range(500)]

    with record_statements(app) as statements:
        import_text("contract-master", build_csv(MASTER_ROW, *strikes))

    assert len(statements) < 20
