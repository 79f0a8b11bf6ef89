from datetime import date
from decimal import Decimal

import pytest

from sauda.domain.charges import Charges
from sauda.domain.enums import Exchange, FeeKind, InstrumentType, Product, Segment, Side
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.plan import FeeRule, Plan
from sauda.services.charges import ChargesUnavailableError, calculate_order_charges
from tests.support.database import record_statements

pytestmark = pytest.mark.usefixtures("app_context")


def build_instrument(exchange, segment, inst_type, symbol="ACME"):
    return Instrument(
        symbol=symbol,
        exchange=Exchange(exchange),
        segment=Segment(segment),
        inst_type=InstrumentType(inst_type),
    )


SHARE = build_instrument("NSE", "EQ", "EQ")
FUTURE = build_instrument("NSE", "FO", "FUT")


def calculate_test_charges(instrument, value, **overrides):
    defaults = {
        "plan_id": "zero",
        "product": Product.NRML,
        "side": Side.SELL,
        "trade_date": date(2027, 1, 11),
    }
    return calculate_order_charges(
        instrument=instrument, value=Decimal(value), **(defaults | overrides)
    )


def test_delivery_buy_pays_every_statutory_line():
    assert calculate_test_charges(SHARE, 100_000, product=Product.CNC, side=Side.BUY) == Charges(
        stt=Decimal(100),
        exchange_charge=Decimal("3.07"),
        sebi_fee=Decimal("0.10"),
        stamp_duty=Decimal(15),
        gst=Decimal("0.57"),
    )


def test_intraday_buy_pays_no_stt():
    assert calculate_test_charges(SHARE, 100_000, product=Product.MIS, side=Side.BUY).stt == 0


@pytest.mark.parametrize(
    ("plan_id", "instrument", "value", "expected"),
    [
        ("zero", FUTURE, 500_000, "0"),
        ("zero", build_instrument("BSE", "FO", "FUT"), 500_000, "9"),
        ("flat", FUTURE, 500_000, "9"),
        ("flat", build_instrument("MCX", "COM", "COM"), 500_000, "9"),
        ("flat", SHARE, 25_000, "2.50"),
        ("flat", SHARE, 500_000, "9"),
    ],
)
def test_brokerage_follows_the_plan(plan_id, instrument, value, expected):
    assert calculate_test_charges(instrument, value, plan_id=plan_id).brokerage == Decimal(expected)


def test_order_without_fills_pays_nothing():
    assert calculate_test_charges(FUTURE, 0, plan_id="flat").total == 0


def test_depository_charge_includes_its_gst():
    charges = calculate_test_charges(SHARE, 1000, product=Product.CNC, has_depository_charge=True)

    assert charges.depository_charge == Decimal("15.34")


@pytest.mark.parametrize(
    ("trade_date", "expected"), [(date(2026, 3, 31), 200), (date(2026, 4, 1), 500)]
)
def test_rate_is_the_one_in_force_on_the_trade_date(trade_date, expected):
    assert calculate_test_charges(FUTURE, 1_000_000, trade_date=trade_date).stt == expected


@pytest.mark.parametrize(("symbol", "expected"), [("SENSEX", "35.50"), ("ACME", "5.00")])
def test_rate_for_a_symbol_overrides_the_exchange_rate(symbol, expected):
    option = build_instrument("BSE", "FO", "OPT", symbol)

    assert calculate_test_charges(option, 100_000).exchange_charge == Decimal(expected)


def test_ctt_keeps_its_paise():
    assert calculate_test_charges(build_instrument("MCX", "COM", "COM"), 252_000).stt == Decimal(
        "25.20"
    )


def test_market_without_a_fee_rule_is_refused():
    with pytest.raises(ChargesUnavailableError):
        calculate_test_charges(build_instrument("BSE", "CDS", "CUR"), 1000)


def test_plan_added_after_the_cache_was_filled_is_found():
    calculate_test_charges(FUTURE, 1000)
    rule = FeeRule(exchange=Exchange.NSE, segment=Segment.FO, kind=FeeKind.FLAT, amount=Decimal(20))
    db.session.add(Plan(id="new", name="New", depository_charge=Decimal(0), fee_rules=[rule]))
    db.session.commit()

    assert calculate_test_charges(FUTURE, 1000, plan_id="new").brokerage == 20


def test_repeated_calculation_runs_no_query(app):
    calculate_test_charges(FUTURE, 1000)

    with record_statements(app) as statements:
        calculate_test_charges(SHARE, 2000, plan_id="flat")

    assert statements == []
