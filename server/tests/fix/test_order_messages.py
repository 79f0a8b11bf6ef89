from dataclasses import replace
from decimal import Decimal

import pytest

from sauda.adapters.fix.codec import FieldError, decode_frame, encode_message
from sauda.adapters.fix.order_messages import build_command_body, parse_execution_report
from sauda.adapters.fix.tags import Tag
from sauda.domain.enums import Side
from sauda.domain.exchange_messages import ReportKind
from tests.support.fix_commands import NEW_ORDER, OPTION
from tests.support.fix_peer import ManualClock, build_message

FILL = {11: "1-1", 17: "E1", 20: 0, 150: 1, 39: 1, 32: "40.0", 31: "99.95", 14: 40}


def encode_command(command):
    body = build_command_body(command, ManualClock.now)
    return decode_frame(encode_message([(Tag.MSG_TYPE, "D"), *body]))


def parse_report(changes):
    return parse_execution_report(build_message("8", FILL | changes))


def test_stop_order_on_an_option_has_the_documented_tags():
    command = replace(NEW_ORDER, instrument=OPTION, side=Side.SELL, trigger=Decimal("100.5"))

    text = "|".join(f"{tag}={value}" for tag, value in encode_command(command).fields[3:-1])

    assert text == (
        "11=1-1|1=AB1234|55=NIFTY|167=OPT|200=202701|205=12|201=0|202=25400|207=NSE|54=2|"
        "60=20270111-05:30:00.000|38=10|21=1|59=0|44=100|40=4|99=100.5"
    )


def test_delimiter_in_a_value_adds_no_field():
    message = encode_command(replace(NEW_ORDER, client_id="AB\x0138=9999"))

    assert message.get_integer(Tag.ORDER_QTY) == 10


def test_fill_carries_its_quantity_and_price():
    report = parse_report({})

    assert (report.kind, report.fill_qty, report.cumulative_qty) == (ReportKind.FILL, 40, 40)
    assert report.fill_price == Decimal("99.95")


@pytest.mark.parametrize(
    ("transaction_type", "expected_terms"),
    [(1, (0, None)), (2, (40, Decimal("99.95")))],
    ids=["bust", "correction"],
)
def test_revision_names_the_fill_and_its_new_terms(transaction_type, expected_terms):
    report = parse_report({20: transaction_type, 17: "E2", 19: "E1", 151: 60})

    assert (report.kind, report.leaves_qty) == (ReportKind.FILL_REVISED, 60)
    assert report.revised_execution_id == parse_report({}).execution_id
    assert (report.fill_qty, report.fill_price) == expected_terms


def test_exec_id_reused_on_another_day_is_another_execution():
    reports = [parse_report({60: time}) for time in ("20270111-05:00:00", "20270112-05:00:00")]

    assert reports[0].execution_id != reports[1].execution_id


def test_fill_resent_on_the_next_day_is_the_same_execution():
    resent_report = parse_report({43: "Y", 122: "20270110-05:00:00"})

    assert resent_report.execution_id == "20270110:E1"


@pytest.mark.parametrize(
    ("changes", "expected_kind"),
    [
        ({150: "C"}, ReportKind.CANCELLED),
        ({150: "3"}, ReportKind.CANCELLED),
        ({20: 3, 39: 2}, ReportKind.ACCEPTED),
        ({20: 3, 39: 4}, ReportKind.CANCELLED),
        ({20: 3, 39: 8}, ReportKind.REJECTED),
        ({20: 3, 39: 8, 103: 5}, ReportKind.UNKNOWN_ORDER),
    ],
)
def test_report_kind(changes, expected_kind):
    assert parse_report(changes).kind is expected_kind


@pytest.mark.parametrize(
    "changes",
    [{150: "A"}, {150: "6"}, {150: "8", 103: 6}],
    ids=["pending new", "pending cancel", "duplicate refused"],
)
def test_report_that_must_not_change_the_order(changes):
    assert parse_report(changes) is None


@pytest.mark.parametrize(
    "changes", [{32: 0}, {32: "1.5"}, {32: -1}, {31: 0}, {31: "NaN"}, {31: "1e9"}, {17: None}]
)
def test_invalid_fill_is_refused(changes):
    with pytest.raises(FieldError):
        parse_report(changes)
