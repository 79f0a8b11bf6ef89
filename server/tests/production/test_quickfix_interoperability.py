"""The adapters against QuickFIX, without the rest of the server."""

from dataclasses import replace
from datetime import datetime, timedelta
from decimal import Decimal
from unittest.mock import create_autospec

import pytest

from dev.deployment.waiting import wait_until
from dev.fix_counterparty.engine import ENGINE_COMP_ID, FEED_COMP_ID, ORDERS_COMP_ID
from sauda.adapters.fix.exchange_gateway import FixExchangeGateway
from sauda.adapters.fix.market_feed import FixMarketFeed
from sauda.adapters.fix.session import FixSession
from sauda.adapters.fix.settings import SessionSettings
from sauda.adapters.fix.store import DatabaseSessionStore, SessionStore
from sauda.adapters.fix.writer import MessageWriter
from sauda.adapters.system_clock import SystemClock
from sauda.domain.exchange_messages import CommandKind, ReportKind
from sauda.domain.time import IST
from sauda.models.base import db
from tests.support.fix_commands import NEW_ORDER, OPTION, SHARE, build_command


def create_session(counterparty, comp_id, store, reset_time=None):
    settings = SessionSettings(
        "127.0.0.1", counterparty.port, comp_id, ENGINE_COMP_ID, 30, reset_time
    )
    return FixSession(settings, store, SystemClock())


@pytest.fixture
def gateway(app_context, counterparty):
    counterparty.publish_trade(SHARE.symbol, 105)
    gateway = FixExchangeGateway(SystemClock())
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        store = DatabaseSessionStore(connection, "orders")
        reset_time = (datetime.now(IST) + timedelta(hours=12)).time()
        gateway.session = create_session(counterparty, ORDERS_COMP_ID, store, reset_time)
        wait_until(lambda: gateway.deliver_reports(pytest.fail) or gateway.is_connected())
        yield gateway
        gateway.session.log_out("The test ended")


def read_reports(gateway, count):
    reports = []

    def has_all_reports():
        gateway.deliver_reports(reports.append)
        return len(reports) >= count

    wait_until(has_all_reports)
    return [(report.kind, report.request_id, report.cumulative_qty) for report in reports]


def test_order_is_part_filled_replaced_and_cancelled(gateway, counterparty):
    gateway.send_command(NEW_ORDER)
    assert read_reports(gateway, 1) == [(ReportKind.ACCEPTED, "1-1", 0)]

    counterparty.publish_trade(SHARE.symbol, 100, qty=4)
    gateway.send_command(build_command(CommandKind.REPLACE, price=Decimal(99)))
    gateway.send_command(build_command(CommandKind.CANCEL, "1-3", "1-2"))

    assert read_reports(gateway, 3) == [
        (ReportKind.FILL, "1-1", 4),
        (ReportKind.REPLACED, "1-2", 4),
        (ReportKind.CANCELLED, "1-3", 4),
    ]


def test_changes_to_a_filled_order_are_refused(gateway):
    gateway.send_command(replace(NEW_ORDER, price=Decimal(106), trigger=Decimal(105)))
    gateway.send_command(build_command(CommandKind.REPLACE))
    gateway.send_command(build_command(CommandKind.CANCEL, "1-3"))

    assert [kind for kind, *_ in read_reports(gateway, 5)] == [
        ReportKind.ACCEPTED,
        ReportKind.TRIGGERED,
        ReportKind.FILL,
        ReportKind.REPLACE_REJECTED,
        ReportKind.CANCEL_REJECTED,
    ]


def test_status_request_tells_known_from_unknown_orders(gateway):
    gateway.send_command(NEW_ORDER)
    gateway.send_command(build_command(CommandKind.STATUS, "1-1", "1-1"))
    gateway.send_command(build_command(CommandKind.STATUS, "2-1", "2-1"))

    assert read_reports(gateway, 3)[1:] == [
        (ReportKind.ACCEPTED, "1-1", 0),
        (ReportKind.UNKNOWN_ORDER, "2-1", 0),
    ]


def test_fill_during_a_disconnection_arrives_after_the_next_logon(gateway, counterparty):
    gateway.send_command(NEW_ORDER)
    read_reports(gateway, 1)
    gateway.session.log_out("Disconnected by the test")
    wait_until(lambda: not counterparty.logged_on_comp_ids)

    counterparty.publish_trade(SHARE.symbol, 100)

    assert read_reports(gateway, 1) == [(ReportKind.FILL, "1-1", 10)]


def test_order_whose_write_failed_reaches_the_peer_once(gateway, counterparty):
    gateway.session.get_socket().close()

    gateway.send_command(NEW_ORDER)

    assert not gateway.is_connected()
    assert read_reports(gateway, 1) == [(ReportKind.ACCEPTED, "1-1", 0)]
    assert len(counterparty.book.orders) == 1


def test_gaps_on_both_sides_close_with_one_resend_each(gateway, counterparty, monkeypatch):
    resend_spy = create_autospec(
        MessageWriter.resend_messages, side_effect=MessageWriter.resend_messages
    )
    monkeypatch.setattr(MessageWriter, "resend_messages", resend_spy)
    gateway.send_command(NEW_ORDER)
    read_reports(gateway, 1)
    gateway.session.get_socket().close()
    gateway.send_command(replace(NEW_ORDER, request_id="2-1"))
    wait_until(lambda: not counterparty.logged_on_comp_ids)
    counterparty.publish_trade(SHARE.symbol, 100)
    read_reports(gateway, 3)

    gateway.send_command(replace(NEW_ORDER, request_id="3-1"))
    read_reports(gateway, 2)

    assert resend_spy.call_count == 1


def test_feed_gives_a_snapshot_and_then_increments(counterparty):
    counterparty.publish_trade(OPTION.symbol, 100)
    feed = FixMarketFeed()
    feed.session = create_session(counterparty, FEED_COMP_ID, SessionStore())
    feed.subscribe([SHARE, OPTION])
    (snapshot,) = wait_until(feed.read_ticks)

    counterparty.publish_trade(OPTION.symbol, 101, qty=65)
    (increment,) = wait_until(feed.read_ticks)
    feed.session.log_out("The test ended")

    assert (snapshot.token, snapshot.price) == (OPTION.token, 100)
    assert (increment.price, increment.qty) == (101, 65)
    assert [level.price for level in increment.depth.asks] == [Decimal("101.05")]
