"""Compares the default rates with round trips that a broker's calculator priced."""

import csv
from datetime import date
from decimal import Decimal

from sauda.domain.charges import calculate_charges
from sauda.domain.enums import Exchange, InstrumentType, Product, Segment, Side
from sauda.models.instrument import Instrument
from sauda.services.charges import get_statutory_rates
from tests.support.reference_data import DATA_DIRECTORY

PRICING_DATE = date(2026, 11, 23)
# The calculator rounds once for the round trip, and the server once for each order.
TOLERANCES = {
    "stt": Decimal(1),
    "stamp_duty": Decimal(1),
    "exchange_charge": Decimal("0.01"),
    "sebi_fee": Decimal("0.01"),
    "gst": Decimal("0.01"),
}
CATEGORIES = {
    "equity_intraday": (Segment.EQ, InstrumentType.EQ, Product.MIS),
    "equity_delivery": (Segment.EQ, InstrumentType.EQ, Product.CNC),
    "equity_futures": (Segment.FO, InstrumentType.FUT, Product.NRML),
    "equity_options": (Segment.FO, InstrumentType.OPT, Product.NRML),
    "currency_options": (Segment.CDS, InstrumentType.OPT, Product.NRML),
    "commodity_futures": (Segment.COM, InstrumentType.COM, Product.NRML),
    "commodity_options": (Segment.COM, InstrumentType.OPT, Product.NRML),
}


def calculate_round_trip(row):
    segment, inst_type, product = CATEGORIES[row["category"]]
    instrument = Instrument(
        symbol="ACME", exchange=Exchange(row["exchange"]), segment=segment, inst_type=inst_type
    )
    rates = get_statutory_rates(instrument, product, PRICING_DATE)
    qty, order_brokerage = Decimal(row["quantity"]), Decimal(row["brokerage"]) / 2
    buy = calculate_charges(rates, Side.BUY, qty * Decimal(row["buy_price"]), order_brokerage)
    sell = calculate_charges(rates, Side.SELL, qty * Decimal(row["sell_price"]), order_brokerage)
    return buy + sell


def test_every_round_trip_matches_within_the_tolerance(app_context):
    path = DATA_DIRECTORY / "reference" / "charges.csv"
    rows = list(csv.DictReader(path.read_text().splitlines()))

    mismatches = [
        (row, line, actual)
        for row in rows
        for line, tolerance in TOLERANCES.items()
        if abs((actual := getattr(calculate_round_trip(row), line)) - Decimal(row[line]))
        > tolerance
    ]

    assert len(rows) == 40
    assert mismatches == []
