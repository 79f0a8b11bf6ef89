"""Default plans, market hours, holidays and statutory rates. The back office can replace them."""

from collections.abc import Sequence
from datetime import date, time
from decimal import Decimal

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

FIRST_DATE = date(2020, 1, 1)

PLANS = [("zero", "Zero", 13), ("flat", "Advanced", 13)]

NO_FEE = ("zero", 0, None)
FLAT_FEE = ("flat", 9, None)
CAPPED_FEE = ("percent", Decimal("0.01"), 9)
FEE_RULES = [
    ("zero", "NSE", "EQ", *NO_FEE),
    ("zero", "BSE", "EQ", *CAPPED_FEE),
    ("zero", "NSE", "FO", *NO_FEE),
    ("zero", "BSE", "FO", *FLAT_FEE),
    ("zero", "NSE", "CDS", *NO_FEE),
    ("zero", "MCX", "COM", *NO_FEE),
    ("flat", "NSE", "EQ", *CAPPED_FEE),
    ("flat", "BSE", "EQ", *CAPPED_FEE),
    ("flat", "NSE", "FO", *FLAT_FEE),
    ("flat", "BSE", "FO", *FLAT_FEE),
    ("flat", "NSE", "CDS", *CAPPED_FEE),
    ("flat", "MCX", "COM", *FLAT_FEE),
]

MARKET_HOURS = [
    ("EQ", FIRST_DATE, time(9, 15), time(15, 20), time(15, 30)),
    ("FO", FIRST_DATE, time(9, 15), time(15, 20), time(15, 30)),
    ("CDS", FIRST_DATE, time(9, 0), time(16, 45), time(17, 0)),
    ("COM", FIRST_DATE, time(9, 0), time(23, 5), time(23, 30)),
]

ALL_MARKET_HOLIDAYS = ["2026-10-02", "2026-12-25", "2027-01-26", "2027-03-26", "2027-10-29"]
# MCX still holds its evening session on these dates.
DAYTIME_HOLIDAYS = [
    *("2026-10-20", "2026-11-10", "2026-11-24"),
    *("2027-03-10", "2027-03-22", "2027-04-14", "2027-04-15", "2027-04-19"),
    *("2027-05-17", "2027-06-16"),
]
CURRENCY_HOLIDAYS = ["2027-02-19", "2027-04-01", "2027-04-07", "2027-05-20"]
HOLIDAY_GROUPS = [
    (("EQ", "FO", "CDS"), ALL_MARKET_HOLIDAYS + DAYTIME_HOLIDAYS, "fullDay"),
    (("CDS",), CURRENCY_HOLIDAYS, "fullDay"),
    (("COM",), ALL_MARKET_HOLIDAYS, "fullDay"),
    (("COM",), DAYTIME_HOLIDAYS, "morning"),
    (("COM",), ["2027-01-01"], "evening"),
]

SEBI_PERCENT = Decimal("0.0001")
GST_PERCENT = Decimal(18)
STT_INCREASE_DATE = date(2026, 4, 1)
# Category, first date, then percentages: tax on a buy, a sell and an exercise, and stamp duty.
TAXES = [
    ("equity_delivery", FIRST_DATE, "0.1", "0.1", "0", "0.015"),
    ("equity_intraday", FIRST_DATE, "0", "0.025", "0", "0.003"),
    ("equity_futures", FIRST_DATE, "0", "0.02", "0", "0.002"),
    ("equity_futures", STT_INCREASE_DATE, "0", "0.05", "0", "0.002"),
    ("equity_options", FIRST_DATE, "0", "0.1", "0.125", "0.003"),
    ("equity_options", STT_INCREASE_DATE, "0", "0.15", "0.15", "0.003"),
    ("currency_futures", FIRST_DATE, "0", "0", "0", "0.0001"),
    ("currency_options", FIRST_DATE, "0", "0", "0", "0.0001"),
    ("commodity_futures", FIRST_DATE, "0", "0.01", "0", "0.002"),
    ("commodity_options", FIRST_DATE, "0", "0.05", "0", "0.003"),
]
# Exchange, symbol and percentage, by category.
EXCHANGE_CHARGES = {
    "equity_delivery": [("NSE", "*", "0.00307"), ("BSE", "*", "0.003")],
    "equity_intraday": [("NSE", "*", "0.00307"), ("BSE", "*", "0.003")],
    "equity_futures": [("NSE", "*", "0.00183"), ("BSE", "*", "0")],
    "equity_options": [
        ("NSE", "*", "0.03553"),
        ("BSE", "*", "0.005"),
        ("BSE", "SENSEX", "0.0355"),
        ("BSE", "BANKEX", "0.0355"),
    ],
    "currency_futures": [("NSE", "*", "0.0004")],
    "currency_options": [("NSE", "*", "0.0331")],
    "commodity_futures": [("MCX", "*", "0.0021")],
    "commodity_options": [("MCX", "*", "0.0418")],
}


def insert_rows(table_name: str, column_names: str, rows: Sequence[tuple[object, ...]]) -> None:
    names = column_names.split()
    table = sa.table(table_name, *map(sa.column, names))
    op.bulk_insert(table, [dict(zip(names, row, strict=True)) for row in rows])


def upgrade() -> None:
    insert_rows("plans", "id name depository_charge", PLANS)
    insert_rows("fee_rules", "plan_id exchange segment kind amount cap", FEE_RULES)
    insert_rows(
        "market_hours", "segment effective_from opens_at square_off_at closes_at", MARKET_HOURS
    )
    insert_rows(
        "holidays",
        "segment holiday_date closure",
        [
            (segment, date.fromisoformat(day), closure)
            for segments, days, closure in HOLIDAY_GROUPS
            for segment in segments
            for day in days
        ],
    )
    insert_rows(
        "statutory_rates",
        "category exchange symbol effective_from sebi_percent gst_percent exchange_percent"
        " buy_tax_percent sell_tax_percent exercise_tax_percent stamp_duty_percent",
        [
            (
                *(category, exchange, symbol, effective_from, SEBI_PERCENT, GST_PERCENT),
                *map(Decimal, (exchange_percent, *tax_percents)),
            )
            for category, effective_from, *tax_percents in TAXES
            for exchange, symbol, exchange_percent in EXCHANGE_CHARGES[category]
        ],
    )


def downgrade() -> None:
    for table_name in ("statutory_rates", "holidays", "market_hours", "fee_rules", "plans"):
        op.execute(sa.table(table_name).delete())
