from dataclasses import replace
from decimal import Decimal

import pytest

from sauda.adapters.fix.exchange_gateway import FixExchangeGateway
from sauda.adapters.fix.session import FixSession
from sauda.adapters.fix.store import DatabaseSessionStore
from sauda.adapters.fix.tags import MessageType, Tag
from sauda.domain.exchange_messages import CommandKind, ReportKind
from sauda.models.base import db
from sauda.ports import ExchangeUnavailableError
from tests.support.fix_commands import NEW_ORDER, build_command


@pytest.fixture
def reports():
    return []


@pytest.fixture
def start_gateway(app_context, peer, clock, reports):
    """Each call is a new process's view of the same database."""
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:

        def start_gateway():
            gateway = FixExchangeGateway(clock)
            store = DatabaseSessionStore(connection, "orders")
            gateway.session = FixSession(peer.build_settings(), store, clock)
            peer.poll = lambda: gateway.deliver_reports(reports.append)
            peer.accept_logon()
            peer.poll_until(gateway.is_connected)
            return gateway

        yield start_gateway


def test_command_is_refused_without_a_session(clock):
    with pytest.raises(ExchangeUnavailableError):
        FixExchangeGateway(clock).send_command(NEW_ORDER)


def test_new_order_is_not_sent_again_after_a_restart(start_gateway, peer):
    start_gateway().send_command(NEW_ORDER)
    gateway = start_gateway()

    gateway.send_command(NEW_ORDER)
    gateway.send_command(build_command(CommandKind.CANCEL))

    assert peer.read_message().get_text(Tag.MSG_TYPE) == MessageType.ORDER_CANCEL_REQUEST


@pytest.mark.parametrize("kind", [CommandKind.STATUS, CommandKind.CANCEL, CommandKind.REPLACE])
def test_other_commands_can_be_repeated(start_gateway, peer, kind):
    gateway = start_gateway()

    for _ in range(2):
        gateway.send_command(build_command(kind, "1-1"))

    assert [peer.read_message().get_text(Tag.CL_ORD_ID) for _ in range(2)] == ["1-1", "1-1"]


def test_restarted_gateway_resends_orders_and_gap_fills_the_rest(start_gateway, peer):
    gateway = start_gateway()
    gateway.send_command(NEW_ORDER)
    gateway.send_command(build_command(CommandKind.STATUS, "1-1"))
    gateway.send_command(replace(NEW_ORDER, request_id="2-1", price=Decimal("99.95")))
    start_gateway()

    peer.send_message(MessageType.RESEND_REQUEST, {Tag.BEGIN_SEQ_NO: 2, Tag.END_SEQ_NO: 0})

    messages = [peer.read_message() for _ in range(4)]
    tags = (Tag.MSG_SEQ_NUM, Tag.MSG_TYPE, Tag.POSS_DUP_FLAG, Tag.PRICE, Tag.NEW_SEQ_NO)
    assert [[message.find_text(tag) for tag in tags] for message in messages] == [
        ["2", "D", "Y", "100", None],
        ["3", "4", "Y", None, "4"],
        ["4", "D", "Y", "99.95", None],
        ["5", "4", "Y", None, "6"],
    ]


@pytest.mark.parametrize("reject_type", [MessageType.REJECT, MessageType.BUSINESS_MESSAGE_REJECT])
@pytest.mark.parametrize(
    ("command", "expected_kind"),
    [
        (NEW_ORDER, ReportKind.REJECTED),
        (build_command(CommandKind.REPLACE), ReportKind.REPLACE_REJECTED),
        (build_command(CommandKind.CANCEL), ReportKind.CANCEL_REJECTED),
    ],
)
def test_rejected_message_refuses_its_command(
    start_gateway, peer, reports, reject_type, command, expected_kind
):
    start_gateway().send_command(command)

    number = peer.read_message().get_integer(Tag.MSG_SEQ_NUM)
    peer.send_message(reject_type, {Tag.REF_SEQ_NUM: number, Tag.TEXT: "Bad tag"})
    peer.synchronize()

    assert [(report.kind, report.request_id, report.reason) for report in reports] == [
        (expected_kind, command.request_id, "Bad tag")
    ]
