from dataclasses import replace
from decimal import Decimal

import pytest

from dev.server.exchange.simulated_exchange import SimulatedExchange
from sauda.domain.enums import Side
from sauda.domain.exchange_messages import CommandKind, ExchangeCommand
from sauda.services.instruments import get_instrument

pytestmark = pytest.mark.usefixtures("app_context")


@pytest.fixture
def key(server):
    return get_instrument(int(server.create_instrument(ltp="100")["token"])).key


@pytest.fixture
def exchange(server, key):
    """An exchange that no gateway drains, so that the test sees its reports."""
    return SimulatedExchange(server.stand_ins.clock)


def place_order(exchange, key, side, qty, price, trigger=None, request_id="1"):
    command = ExchangeCommand(
        CommandKind.NEW, request_id, None, "C1", key, side, qty, Decimal(price), trigger
    )
    exchange.send_command(command)
    drain_reports(exchange)
    return command


def amend_order(exchange, command, kind, **changes):
    exchange.send_command(
        replace(command, kind=kind, request_id="2", original_request_id="1", **changes)
    )


def drain_reports(exchange):
    reports = []
    exchange.deliver_reports(reports.append)
    return reports


def drain_report_summaries(exchange):
    return [
        (report.request_id, report.kind.value, report.fill_qty, report.fill_price)
        for report in drain_reports(exchange)
    ]


def test_marketable_order_fills_in_full_at_the_last_price(exchange, key):
    exchange.send_command(
        ExchangeCommand(CommandKind.NEW, "1", None, "C1", key, Side.BUY, 10**6, Decimal(101), None)
    )

    assert drain_report_summaries(exchange) == [
        ("1", "accepted", 0, None),
        ("1", "fill", 10**6, 100),
    ]


def test_trade_fills_the_best_priced_orders_up_to_its_qty(exchange, key):
    place_order(exchange, key, Side.BUY, 10, 98, request_id="low")
    place_order(exchange, key, Side.BUY, 10, 99, request_id="high")
    place_order(exchange, key, Side.BUY, 10, 96, request_id="unreached")

    exchange.publish_trade(key.token, Decimal(97), 14)

    assert sorted(drain_report_summaries(exchange)) == [
        ("high", "fill", 10, 97),
        ("low", "fill", 4, 97),
    ]


def test_stop_waits_for_its_trigger(exchange, key):
    place_order(exchange, key, Side.SELL, 10, 94, trigger=Decimal(95))

    exchange.publish_trade(key.token, Decimal(96), None)
    exchange.publish_trade(key.token, Decimal(95), None)

    assert drain_report_summaries(exchange) == [("1", "triggered", 0, None), ("1", "fill", 10, 95)]


def test_triggered_stop_never_tests_its_trigger_again(exchange, key):
    place_order(exchange, key, Side.SELL, 10, 94, trigger=Decimal(95))
    exchange.publish_trade(key.token, Decimal(90), None)

    exchange.publish_trade(key.token, Decimal(97), None)

    assert drain_report_summaries(exchange) == [("1", "triggered", 0, None), ("1", "fill", 10, 97)]


def test_replace_turns_a_stop_into_a_live_order(exchange, key):
    command = place_order(exchange, key, Side.SELL, 10, 94, trigger=Decimal(95))

    amend_order(exchange, command, CommandKind.REPLACE, price=Decimal(100), trigger=None)

    assert drain_report_summaries(exchange) == [("2", "replaced", 0, None), ("2", "fill", 10, 100)]


def test_cancelled_order_does_not_fill(exchange, key):
    amend_order(exchange, place_order(exchange, key, Side.BUY, 10, 99), CommandKind.CANCEL)

    exchange.publish_trade(key.token, Decimal(98), None)

    assert drain_report_summaries(exchange) == [("2", "cancelled", 0, None)]


def test_filled_order_refuses_a_cancel(exchange, key):
    amend_order(exchange, place_order(exchange, key, Side.BUY, 10, 100), CommandKind.CANCEL)

    assert drain_report_summaries(exchange) == [("2", "cancelRejected", 0, None)]


def test_repeated_command_repeats_its_reports_without_a_second_order(exchange, key):
    command = place_order(exchange, key, Side.BUY, 10, 99)
    exchange.publish_trade(key.token, Decimal(99), None)
    (fill,) = drain_reports(exchange)

    exchange.send_command(command)

    assert [report for report in drain_reports(exchange) if report.fill_qty] == [fill]


def test_status_of_an_unsent_order_is_unknown(exchange, key):
    exchange.send_command(
        ExchangeCommand(CommandKind.STATUS, "9", "9", "C1", key, Side.BUY, 1, Decimal(99), None)
    )

    assert drain_report_summaries(exchange) == [("9", "unknownOrder", 0, None)]


def test_resting_order_survives_a_restart(server, exchange, key):
    place_order(exchange, key, Side.BUY, 10, 99)
    exchange.publish_trade(key.token, Decimal(99), 4)

    restarted_exchange = SimulatedExchange(server.stand_ins.clock)
    restarted_exchange.publish_trade(key.token, Decimal(98), None)

    assert drain_report_summaries(restarted_exchange) == [("1", "fill", 6, 98)]


def test_order_does_not_fill_after_its_session(server, exchange, key):
    place_order(exchange, key, Side.BUY, 10, 99)
    server.advance_clock("2027-01-12 10:00")

    exchange.publish_trade(key.token, Decimal(98), None)

    assert drain_reports(exchange) == []


def test_scripted_instrument_has_no_random_walk(exchange):
    assert exchange.read_ticks() == []
