import json
from decimal import Decimal
from pathlib import Path

import pytest

from sauda.domain.enums import InstrumentType, OrderType, Product, Side
from sauda.domain.orders.fields import find_field_errors
from sauda.domain.orders.pricing import depends_on_last_price
from sauda.domain.orders.terms import Contract, OrderTerms

CASE_FILE = json.loads((Path(__file__).parents[2] / "cases" / "order_fields.json").read_text())


def parse_decimal(text):
    return None if text is None else Decimal(text)


def parse_contract(instrument):
    return Contract(
        inst_type=InstrumentType(instrument["instType"]),
        lot_size=instrument["lotSize"],
        tick_size=Decimal(instrument["tickSize"]),
        price_multiplier=Decimal(1),
        max_leverage=5,
        margin_percent=Decimal(12),
        circuit_low=parse_decimal(instrument["circuitLow"]),
        circuit_high=parse_decimal(instrument["circuitHigh"]),
        max_order_qty=None,
    )


def parse_terms(order):
    return OrderTerms(
        side=Side(order["side"]),
        product=Product(order["product"]),
        order_type=OrderType(order["orderType"]),
        qty=order["qty"],
        price=parse_decimal(order.get("price")),
        trigger=parse_decimal(order.get("trigger")),
        target=parse_decimal(order.get("target")),
        stop_loss=parse_decimal(order.get("stopLoss")),
        amo_product=Product(order["amoProduct"]) if "amoProduct" in order else None,
    )


@pytest.mark.parametrize("case", CASE_FILE["cases"], ids=lambda case: case["name"])
def test_field_errors_match_the_shared_case(case):
    contract = parse_contract(CASE_FILE["instruments"][case["instrument"]])

    errors = find_field_errors(parse_terms(case["order"]), contract, parse_decimal(case["ltp"]))

    assert errors == case["errors"]


@pytest.mark.parametrize(
    "case",
    [case for case in CASE_FILE["cases"] if not depends_on_last_price(parse_terms(case["order"]))],
    ids=lambda case: case["name"],
)
def test_terms_that_do_not_depend_on_the_last_price_have_the_same_errors_without_it(case):
    contract = parse_contract(CASE_FILE["instruments"][case["instrument"]])

    assert find_field_errors(parse_terms(case["order"]), contract, None) == case["errors"]
