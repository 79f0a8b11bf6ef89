"""Five trading days in all four segments, across a weekend, an expiry and Republic Day."""

from datetime import datetime
from decimal import Decimal

import pytest
from sqlalchemy import update

from sauda.models.base import db
from sauda.models.scheduler import SchedulerCheckpoint
from sauda.services.jobs.scheduler import run_due_jobs
from tests.support.orders import get_funds, list_positions
from tests.support.portfolio import list_holdings, trade_at

OPENING_CASH = Decimal(1_000_000)
START_TIME = datetime.fromisoformat("2027-01-21T10:00+05:30")

# On the Rs 9 plan. A trade is (instrument, side, qty, price, cash moved, charges), and a close is
# (instrument, closing price, cash moved). Charges are brokerage + STT + exchange + SEBI + stamp
# duty + GST. The future and the call expire on 25 January.
WEEK = {
    "2027-01-21": {
        "trades": [
            ("share", "BUY", 100, "1000", "-100000", "9 + 100 + 3.07 + 0.10 + 15 + 2.19"),
            ("future", "BUY", 50, "2000", "0", "9 + 0 + 1.83 + 0.10 + 2 + 1.97"),
        ],
        "closes": [("future", "2010", "500")],
    },
    "2027-01-22": {
        "trades": [
            ("call", "BUY", 65, "100", "-6500", "9 + 0 + 2.31 + 0.01 + 0 + 2.04"),
            ("dollar", "SELL", 10, "90", "0", "9 + 0 + 3.60 + 0.90 + 0 + 2.43"),
        ],
        "closes": [("future", "1990", "-1000"), ("dollar", "90.10", "-1000")],
    },
    "2027-01-25": {
        "trades": [("gold", "BUY", 1, "10000", "0", "9 + 0 + 21 + 1 + 20 + 5.58")],
        "closes": [
            ("future", "2030", "2000"),
            # 65 × 80 of intrinsic value, less Rs 8 of STT on the exercise.
            ("index", "25080", "5192"),
            ("dollar", "89.95", "1500"),
            ("gold", "10020", "2000"),
        ],
    },
    "2027-01-27": {
        "trades": [
            # The last term is the depository charge.
            ("share", "SELL", 40, "1050", "42000", "4.20 + 42 + 1.29 + 0.04 + 0 + 1.00 + 15.34"),
            ("dollar", "BUY", 10, "89.90", "500", "9 + 0 + 3.60 + 0.90 + 1 + 2.43"),
        ],
        "closes": [("gold", "9990", "-3000"), ("index", "26000", "0")],
    },
    "2027-01-28": {
        "trades": [
            ("share", "BUY", 20, "1050", "-21000", "2.10 + 21 + 0.64 + 0.02 + 3 + 0.50"),
            ("share", "SELL", 20, "1060", "21200", "2.12 + 21 + 0.65 + 0.02 + 0 + 0.50"),
            ("gold", "SELL", 1, "10050", "6000", "9 + 100.50 + 21.11 + 1.01 + 0 + 5.60"),
        ],
        # The round trip is recharged as intraday: Rs 45 of STT and stamp duty becomes Rs 6.
        "closes": [("share", "1060", "39")],
    },
}
CLOSING_CASH = Decimal("947931.30")


class TradingWeek:
    def __init__(self, server):
        self.server = server
        server.stand_ins.clock.set_now(START_TIME)
        self.run_jobs()
        self.client = server.create_client(plan="flat", cash=str(OPENING_CASH))
        create = server.create_instrument
        index = create(instType="INDEX", ltp="25000")
        expiring = {"expiry": "2027-01-25", "underlyingToken": index["token"]}
        self.instruments = {
            "index": index,
            "share": create(ltp="1000"),
            "future": create(instType="FUT", ltp="2000", lotSize=50, **expiring),
            "call": create(optType="CE", strike="25000", ltp="100", lotSize=65, **expiring),
            "dollar": create(segment="CDS", ltp="90", priceMultiplier="1000", marginPercent="3"),
            "gold": create(segment="COM", ltp="10000", priceMultiplier="100"),
        }

    def set_clock(self, day, time):
        """Move the clock without running any job."""
        self.server.set_clock(f"{day} {time}")
        self.client.sign_in()

    def run_jobs(self, *, from_start=False):
        with self.server.app.app_context():
            if from_start:
                db.session.execute(update(SchedulerCheckpoint).values(executed_until=START_TIME))
                db.session.commit()
            run_due_jobs()

    def trade(self, day):
        self.set_clock(day, "11:00")
        for name, side, qty, price, *_ in WEEK[day]["trades"]:
            product = "CNC" if name == "share" else "NRML"
            trade_at(self.server, self.client, self.instruments[name], side, qty, price, product)
        for name, price, _ in WEEK[day]["closes"]:
            self.server.publish_trade(self.instruments[name]["token"], price)

    def get_cash(self):
        self.client.sign_in()
        return get_funds(self.client)["cash"]


@pytest.fixture
def week(server):
    return TradingWeek(server)


def calculate_cash_after(last_day):
    cash = OPENING_CASH
    for rows in (rows for day, rows in WEEK.items() if day <= last_day):
        for *_, amount, charges in rows["trades"]:
            cash += Decimal(amount) - sum(map(Decimal, charges.split(" + ")))
        cash += sum(Decimal(amount) for *_, amount in rows["closes"])
    return cash


def test_jobs_on_time_give_the_cash_of_the_table_every_evening(week):
    for day in WEEK:
        week.trade(day)
        week.server.advance_clock(f"{day} 23:50")
        assert week.get_cash() == calculate_cash_after(day), day

    assert week.get_cash() == CLOSING_CASH
    assert [(row["qty"], row["t1Qty"]) for row in list_holdings(week.client)] == [(60, 0)]
    assert {position["netQty"] for position in list_positions(week.client)} == {0}


def test_jobs_hours_late_and_all_repeated_give_the_same_cash_every_evening(week):
    for day in WEEK:
        week.trade(day)
        week.set_clock(day, "23:59")
        week.run_jobs()
        week.run_jobs(from_start=True)
        assert week.get_cash() == calculate_cash_after(day), day

    assert [row["qty"] for row in list_holdings(week.client)] == [60]


def test_jobs_that_run_only_after_the_next_days_trades_give_the_same_closing_cash(week):
    for day in WEEK:
        week.trade(day)
        week.run_jobs()
    week.set_clock("2027-01-29", "08:00")
    week.run_jobs()

    assert week.get_cash() == CLOSING_CASH
    assert [row["qty"] for row in list_holdings(week.client)] == [60]


def test_report_of_the_week_agrees_with_the_change_in_cash_and_holdings(week):
    for day in WEEK:
        week.trade(day)
        week.set_clock(day, "23:59")
        week.run_jobs()

    report = week.client.get("/reports/pnl?from=2027-01-21&to=2027-01-28").json

    (holding,) = list_holdings(week.client)
    assert Decimal(report["netPnl"]) == CLOSING_CASH + Decimal(holding["cost"]) - OPENING_CASH
    assert [day["date"] for day in report["days"]] == list(WEEK)
