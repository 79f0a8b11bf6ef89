from dataclasses import replace
from datetime import timedelta

import psycopg
import pytest
from redis import ConnectionError as RedisConnectionError

from dev.server.gateway import drain_gateway
from sauda.domain.exchange_messages import ExecutionReport, ReportKind
from sauda.ports import ExchangeUnavailableError
from sauda.services import gateway
from sauda.services.context import get_app_state
from sauda.services.ledger_check import find_ledger_discrepancies
from sauda.services.orders import failed_reports, outbox
from sauda.services.orders.outbox import OUTBOX_CHANNEL
from sauda.services.orders.reports import apply_report
from tests.support.database import record_statements
from tests.support.orders import (
    cancel_order,
    fill_unreported,
    get_funds,
    get_order,
    hold_gateway,
    list_trades,
    modify_order,
    place_order,
    refuse_commands,
)
from tests.support.server import START_TIME


@pytest.fixture
def exchange(server):
    return server.stand_ins.exchange


def run_gateway(server, *, after_restart=False):
    with server.app.app_context():
        get_app_state(gateway.GatewayState).needs_recovery |= after_restart
        drain_gateway()


def intercept_reports(server):
    """Send what is queued, and return the exchange's reports without applying them."""
    reports = []
    with server.app.app_context():
        gateway.send_queued_commands()
        server.stand_ins.exchange.deliver_reports(reports.append)
    return reports


def apply_reports(server, reports):
    with server.app.app_context():
        for report in reports:
            apply_report(report)


def test_placing_an_order_notifies_the_gateway(config, client, share):
    with psycopg.connect(config.database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {OUTBOX_CHANNEL}")

        place_order(client, share, "BUY", 10)

        assert list(connection.notifies(timeout=60, stop_after=1))


def test_replayed_reports_change_nothing(server, client, share):
    with hold_gateway(server):
        order = place_order(client, share, "BUY", 10)
        reports = intercept_reports(server)
    apply_reports(server, reports)
    expected = get_order(client, order), get_funds(client)

    apply_reports(server, reports + reports[::-1])

    assert (get_order(client, order), get_funds(client)) == expected


def test_a_fill_that_overtakes_the_acceptance_is_applied(server, client, share):
    with hold_gateway(server):
        order = place_order(client, share, "BUY", 10)
        apply_reports(server, intercept_reports(server)[::-1])

    assert get_order(client, order)["status"] == "filled"


def test_a_cancellation_that_overtakes_a_fill_waits_for_it(server, client, share):
    order = place_order(client, share, "BUY", 10, 90)
    with hold_gateway(server):
        fill_unreported(server, share, 90, qty=4)
        cancel_order(client, order)
        fill, cancellation = intercept_reports(server)

        apply_reports(server, [cancellation])
        assert get_funds(client)["usedMargin"] == 180
        apply_reports(server, [fill])

    order = get_order(client, order)
    assert (order["status"], order["filledQty"]) == ("cancelled", 4)


def test_a_fill_that_arrives_after_the_lapse_is_still_booked(server, client, share):
    order = place_order(client, share, "BUY", 10, 90, "CNC")
    fill_unreported(server, share, 90, qty=4)
    reports = intercept_reports(server)
    server.advance_clock("2027-01-11 15:31")

    apply_reports(server, reports)

    assert get_order(client, order)["filledQty"] == 4


def test_a_rejection_by_the_exchange_frees_the_margin(server, client, share):
    with refuse_commands(server, lambda command: True):
        order = place_order(client, share, "BUY", 10)

    assert (order["status"], order["rejectReason"]) == (
        "rejected",
        "Rejected by the exchange: Halted",
    )
    assert get_funds(client)["usedMargin"] == 0


def test_a_rejection_after_acceptance_ends_as_cancelled(server, client, share):
    with hold_gateway(server):
        order = place_order(client, share, "BUY", 10, 90)
        (acceptance,) = intercept_reports(server)

    apply_reports(server, [acceptance, replace(acceptance, kind=ReportKind.REJECTED)])

    assert get_order(client, order)["status"] == "cancelled"


def test_orders_wait_while_the_link_is_down(server, exchange, client, share):
    exchange.is_order_link_up = False
    order = place_order(client, share, "BUY", 10)
    assert order["status"] == "pending"

    exchange.is_order_link_up = True
    run_gateway(server)

    assert get_order(client, order)["status"] == "filled"


def test_a_link_that_fails_during_a_batch_loses_no_order(
    server, exchange, client, share, monkeypatch
):
    def fail_to_send(command):
        raise ExchangeUnavailableError

    with monkeypatch.context() as patch, hold_gateway(server):
        orders = [place_order(client, share, "BUY", 10) for _ in range(3)]
        patch.setattr(exchange, "send_command", fail_to_send)
    run_gateway(server)

    assert [get_order(client, order)["filledQty"] for order in orders] == [10, 10, 10]


def test_a_restart_after_sending_recovers_the_fill_once(server, client, share):
    with hold_gateway(server):
        place_order(client, share, "BUY", 10)
        intercept_reports(server)

    run_gateway(server, after_restart=True)

    assert [trade["qty"] for trade in list_trades(client)] == [10]


def test_recovery_is_spread_over_cycles_and_reaches_every_client(server, share, monkeypatch):
    monkeypatch.setattr(outbox, "SWEEP_CLIENT_COUNT", 1)
    clients = [server.create_client(cash="1000") for _ in range(3)]
    with hold_gateway(server):
        for client in clients:
            place_order(client, share, "BUY", 10)
        intercept_reports(server)

    with server.app.app_context():
        get_app_state(gateway.GatewayState).needs_recovery = True
        gateway.run_gateway_cycle()
    assert sorted(len(list_trades(client)) for client in clients) == [0, 0, 1]

    run_gateway(server)
    assert [len(list_trades(client)) for client in clients] == [1, 1, 1]


def test_a_restart_before_sending_sends_the_order_once(
    server, exchange, client, share, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(exchange, "send_command", lambda command: None)
        place_order(client, share, "BUY", 10)

    run_gateway(server, after_restart=True)

    assert [trade["qty"] for trade in list_trades(client)] == [10]


def test_an_unanswered_modify_is_sent_again(server, exchange, client, share, monkeypatch):
    order = place_order(client, share, "BUY", 10, 90)
    with monkeypatch.context() as patch:
        patch.setattr(exchange, "send_command", lambda command: None)
        modify_order(client, order, qty=20)

    server.stand_ins.clock.set_now(START_TIME + timedelta(minutes=30))
    run_gateway(server)

    assert get_order(client, order)["qty"] == 20


def test_a_report_that_fails_blocks_no_other_and_is_retried(server, client, share, monkeypatch):
    def fail_first_fill(report):
        if report.kind is ReportKind.FILL and report.request_id.startswith(f"{first['id']}-"):
            raise ValueError("poisoned")
        apply_report(report)

    with monkeypatch.context() as patch, hold_gateway(server):
        first, second = (place_order(client, share, "BUY", 10) for _ in range(2))
        patch.setattr(failed_reports, "apply_report", fail_first_fill)
    assert [get_order(client, order)["status"] for order in (first, second)] == ["open", "filled"]
    with server.app.app_context():
        assert "poisoned" in find_ledger_discrepancies()[0]

    server.stand_ins.clock.set_now(START_TIME + timedelta(minutes=30))
    run_gateway(server)

    assert get_order(client, first)["status"] == "filled"


def test_a_report_that_cannot_even_be_stored_is_logged_and_skipped(server, caplog):
    report = ExecutionReport(ReportKind.FILL, "1-1", "a", START_TIME, fill_qty=10**30)

    with server.app.app_context():
        failed_reports.apply_or_store_report(report)

    assert "Dropped" in caplog.text


def test_fills_are_booked_while_the_quote_store_is_down(server, client, share, monkeypatch):
    def fail_to_ingest(ticks):
        raise RedisConnectionError

    monkeypatch.setattr(gateway, "ingest_ticks", fail_to_ingest)

    assert place_order(client, share, "BUY", 10, 100)["status"] == "filled"


def test_an_accepted_and_filled_order_takes_a_fixed_number_of_statements(server, client, share):
    place_order(client, share, "BUY", 10)
    with hold_gateway(server):
        place_order(client, share, "BUY", 10)
        reports = intercept_reports(server)

    with record_statements(server.app) as statements:
        apply_reports(server, reports)

    assert len(statements) <= 18
