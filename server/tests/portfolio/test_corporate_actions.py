from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import select

from sauda.domain.enums import CandleInterval
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.models.corporate_action import CorporateAction, CorporateActionKind
from sauda.services.corporate_actions.application import apply_corporate_actions
from sauda.services.jobs.scheduler import run_due_jobs
from tests.support.orders import get_funds, get_order, place_order
from tests.support.portfolio import advance_clock, list_holdings

EX_DATE = date(2027, 1, 12)
EX_DATE_MORNING = "2027-01-12 10:00"


@pytest.fixture
def share(server):
    """A share with a bonus of 1 for 2 tomorrow."""
    share = server.create_instrument(ltp="459")
    with server.app.app_context():
        db.session.add(
            CorporateAction(
                token=int(share["token"]),
                ex_date=EX_DATE,
                kind=CorporateActionKind.BONUS,
                shares_before=2,
                shares_after=3,
            )
        )
        db.session.commit()
    return share


def create_holder(server, share, **fields):
    holding = {"token": share["token"], "qty": 72, "avgCost": "460"} | fields
    return server.create_client(cash="100000", holdings=[holding])


def test_bonus_adds_shares_and_keeps_the_total_cost(server, share):
    client = create_holder(server, share)

    advance_clock(server, client, EX_DATE_MORNING)

    (holding,) = list_holdings(client)
    assert (holding["qty"], round(Decimal(holding["avgCost"]), 2)) == (108, Decimal("306.67"))
    assert holding["qty"] * 306 - Decimal(holding["cost"]) == -72


def test_bonus_waits_for_its_ex_date(server, share):
    client = create_holder(server, share)

    server.advance_clock("2027-01-11 18:00")

    assert list_holdings(client)[0]["qty"] == 72


def test_fractions_are_dropped_from_every_part_of_a_holding(server, share):
    client = create_holder(server, share, qty=7, t1Qty=3, collateralQty=3)

    advance_clock(server, client, EX_DATE_MORNING)

    (holding,) = list_holdings(client)
    assert (holding["qty"], holding["t1Qty"], holding["collateralQty"]) == (10, 4, 4)


def test_previous_close_is_adjusted_so_the_ex_date_shows_no_loss(server, share):
    client = create_holder(server, share)

    advance_clock(server, client, EX_DATE_MORNING)

    (price,) = client.get("/holdings/prices").json["items"]
    assert (price["ltp"], price["close"]) == ("306.00", "306.00")


def test_earlier_candles_are_adjusted(server, share):
    server.publish_trade(share["token"], "462", qty=100)

    server.advance_clock(EX_DATE_MORNING)

    with server.app.app_context():
        query = select(Candle.close, Candle.volume).filter_by(interval=CandleInterval.ONE_DAY)
        assert db.session.execute(query).all() == [(308, 150)]


def test_action_is_applied_once(server, share):
    client = create_holder(server, share)
    advance_clock(server, client, EX_DATE_MORNING)

    with server.app.app_context():
        apply_corporate_actions(EX_DATE)

    assert list_holdings(client)[0]["qty"] == 108


def trade_before_a_late_action(server, client, share, side, qty):
    """Trade on the ex-date while the scheduler is down, and let it catch up after the close."""
    server.advance_clock("2027-01-11 18:00")
    server.set_clock("2027-01-12 10:00")
    client.sign_in()
    server.publish_trade(share["token"], "306")
    place_order(client, share, side, qty, product="CNC")
    server.set_clock("2027-01-12 16:00")
    with server.app.app_context():
        run_due_jobs()


@pytest.mark.parametrize(
    ("side", "qty", "expected"), [("BUY", 10, 118), ("SELL", 11, 97), ("SELL", 72, 36)]
)
def test_late_action_multiplies_the_shares_held_before_the_ex_date(
    server, share, side, qty, expected
):
    client = create_holder(server, share)

    trade_before_a_late_action(server, client, share, side, qty)

    assert list_holdings(client)[0]["qty"] == expected
    assert client.get("/holdings/prices").json["items"][0]["close"] == "306.00"


def test_amo_at_the_old_price_is_cancelled(server, client, share):
    server.advance_clock("2027-01-11 18:00")
    order = place_order(client, share, "BUY", 10, 450, "AMO")

    advance_clock(server, client, EX_DATE_MORNING)

    assert "bonus" in get_order(client, order)["rejectReason"]
    assert get_funds(client)["usedMargin"] == 0


def test_cancelled_amo_is_announced(server, client, share):
    server.advance_clock("2027-01-11 18:00")
    order = place_order(client, share, "BUY", 10, 450, "AMO")

    advance_clock(server, client, EX_DATE_MORNING)

    assert [row["orderId"] for row in client.get("/notifications").json["items"]] == [order["id"]]
