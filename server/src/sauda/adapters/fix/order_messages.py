"""Translates exchange commands into FIX messages, and FIX messages into execution reports."""

from dataclasses import replace
from datetime import datetime

from sauda.adapters.fix.codec import Body, FieldError, FieldValue, Message
from sauda.adapters.fix.instrument_fields import build_instrument_fields
from sauda.adapters.fix.tags import MessageType, Tag
from sauda.domain.enums import Side
from sauda.domain.exchange_messages import CommandKind, ExchangeCommand, ExecutionReport, ReportKind
from sauda.domain.time import get_ist_date

MESSAGE_TYPES = {
    CommandKind.NEW: MessageType.NEW_ORDER_SINGLE,
    CommandKind.REPLACE: MessageType.ORDER_CANCEL_REPLACE_REQUEST,
    CommandKind.CANCEL: MessageType.ORDER_CANCEL_REQUEST,
    CommandKind.STATUS: MessageType.ORDER_STATUS_REQUEST,
}
MAX_FILL_QTY = 2**31 - 1

_SIDES = {Side.BUY: "1", Side.SELL: "2"}
_ORD_TYPE_LIMIT, _ORD_TYPE_STOP_LIMIT = "2", "4"
_HANDL_INST_AUTOMATED = "1"
_TIME_IN_FORCE_DAY = "0"
_EXEC_TRANS_TYPE_NEW, _EXEC_TRANS_TYPE_STATUS = "0", "3"
_EXEC_TRANS_TYPE_CANCEL, _EXEC_TRANS_TYPE_CORRECT = "1", "2"
_ORD_REJ_REASON_UNKNOWN_ORDER, _ORD_REJ_REASON_DUPLICATE = "5", "6"

# The pending states are absent: they change nothing until their outcome arrives.
_KINDS_BY_EXEC_TYPE = {
    "0": ReportKind.ACCEPTED,
    "1": ReportKind.FILL,  # Partial fill
    "2": ReportKind.FILL,
    "3": ReportKind.CANCELLED,  # Done for day
    "4": ReportKind.CANCELLED,
    "5": ReportKind.REPLACED,
    "8": ReportKind.REJECTED,
    "C": ReportKind.CANCELLED,  # Expired
    "L": ReportKind.TRIGGERED,  # From FIX 4.4; 4.2 has no value for it.
}
# OrdStatus has ExecType's values. A status reply carries totals, never a fill.
_KINDS_BY_ORD_STATUS = _KINDS_BY_EXEC_TYPE | {"1": ReportKind.ACCEPTED, "2": ReportKind.ACCEPTED}
_KINDS_BY_CXL_REJ_RESPONSE_TO = {"1": ReportKind.CANCEL_REJECTED, "2": ReportKind.REPLACE_REJECTED}
_KINDS_BY_REJECTED_MESSAGE_TYPE: dict[str, ReportKind] = {
    MessageType.NEW_ORDER_SINGLE: ReportKind.REJECTED,
    MessageType.ORDER_CANCEL_REPLACE_REQUEST: ReportKind.REPLACE_REJECTED,
    MessageType.ORDER_CANCEL_REQUEST: ReportKind.CANCEL_REJECTED,
}


def build_command_body(command: ExchangeCommand, now: datetime) -> Body:
    order: list[tuple[int, FieldValue]] = [
        (Tag.ACCOUNT, command.client_id),
        *build_instrument_fields(command.instrument),
        (Tag.SIDE, _SIDES[command.side]),
    ]
    if command.kind is CommandKind.STATUS:
        return [(Tag.CL_ORD_ID, command.original_request_id or command.request_id), *order]

    body: list[tuple[int, FieldValue]] = [(Tag.CL_ORD_ID, command.request_id)]
    if command.original_request_id is not None:
        body.append((Tag.ORIG_CL_ORD_ID, command.original_request_id))
    body += [*order, (Tag.TRANSACT_TIME, now), (Tag.ORDER_QTY, command.qty)]
    if command.kind is CommandKind.CANCEL:
        return body

    body += [
        (Tag.HANDL_INST, _HANDL_INST_AUTOMATED),
        (Tag.TIME_IN_FORCE, _TIME_IN_FORCE_DAY),
        (Tag.PRICE, command.price),
    ]
    if command.trigger is None:
        return [*body, (Tag.ORD_TYPE, _ORD_TYPE_LIMIT)]
    return [*body, (Tag.ORD_TYPE, _ORD_TYPE_STOP_LIMIT), (Tag.STOP_PX, command.trigger)]


def parse_execution_report(message: Message) -> ExecutionReport | None:
    """Return None for a report that changes nothing."""
    kind = _get_report_kind(message)
    if kind is None:
        return None
    report = ExecutionReport(
        kind=kind,
        request_id=message.get_text(Tag.CL_ORD_ID),
        execution_id=_get_execution_id(message, Tag.EXEC_ID),
        ts=_get_event_time(message),
        cumulative_qty=message.get_integer(Tag.CUM_QTY),
        reason=message.find_text(Tag.TEXT),
    )
    if kind is ReportKind.FILL_REVISED:
        report = replace(
            report,
            revised_execution_id=_get_execution_id(message, Tag.EXEC_REF_ID),
            leaves_qty=message.get_integer(Tag.LEAVES_QTY),
        )
        is_correction = message.get_text(Tag.EXEC_TRANS_TYPE) == _EXEC_TRANS_TYPE_CORRECT
        return _add_fill(report, message) if is_correction else report
    return _add_fill(report, message) if kind is ReportKind.FILL else report


def parse_cancel_reject(message: Message) -> ExecutionReport:
    kind = _KINDS_BY_CXL_REJ_RESPONSE_TO.get(message.get_text(Tag.CXL_REJ_RESPONSE_TO))
    if kind is None:
        raise FieldError(Tag.CXL_REJ_RESPONSE_TO, "is neither 1 nor 2")
    return _build_refusal(kind, message.get_text(Tag.CL_ORD_ID), message)


def parse_message_reject(reject: Message, request: Message) -> ExecutionReport | None:
    """Translate a session or business reject of `request` into that request's refusal."""
    kind = _KINDS_BY_REJECTED_MESSAGE_TYPE.get(request.get_text(Tag.MSG_TYPE))
    if kind is None:
        return None
    return _build_refusal(kind, request.get_text(Tag.CL_ORD_ID), reject)


def _add_fill(report: ExecutionReport, message: Message) -> ExecutionReport:
    fill_qty, fill_price = message.get_integer(Tag.LAST_SHARES), message.get_decimal(Tag.LAST_PX)
    if not 0 < fill_qty <= MAX_FILL_QTY:
        raise FieldError(Tag.LAST_SHARES, f"is {fill_qty}, outside 1 to {MAX_FILL_QTY}")
    if fill_price == 0:
        raise FieldError(Tag.LAST_PX, "is zero in a fill")
    return replace(report, fill_qty=fill_qty, fill_price=fill_price)


def _build_refusal(kind: ReportKind, request_id: str, message: Message) -> ExecutionReport:
    return ExecutionReport(
        kind=kind,
        request_id=request_id,
        execution_id=f"{request_id}:{kind}",
        ts=_get_event_time(message),
        reason=message.find_text(Tag.TEXT),
    )


def _get_report_kind(message: Message) -> ReportKind | None:
    transaction_type = message.get_text(Tag.EXEC_TRANS_TYPE)
    reject_reason = message.find_text(Tag.ORD_REJ_REASON)
    if transaction_type == _EXEC_TRANS_TYPE_STATUS:
        if reject_reason == _ORD_REJ_REASON_UNKNOWN_ORDER:
            return ReportKind.UNKNOWN_ORDER
        return _KINDS_BY_ORD_STATUS.get(message.get_text(Tag.ORD_STATUS))
    if transaction_type in (_EXEC_TRANS_TYPE_CANCEL, _EXEC_TRANS_TYPE_CORRECT):
        return ReportKind.FILL_REVISED
    if transaction_type != _EXEC_TRANS_TYPE_NEW:
        raise FieldError(Tag.EXEC_TRANS_TYPE, f"is {transaction_type}, outside 0 to 3")
    if reject_reason == _ORD_REJ_REASON_DUPLICATE:
        # Only the copy was refused. The first order with this ClOrdID is still live.
        return None
    return _KINDS_BY_EXEC_TYPE.get(message.get_text(Tag.EXEC_TYPE))


def _get_execution_id(message: Message, tag: Tag) -> str:
    # FIX requires ExecID to be unique only within a trading day.
    return f"{get_ist_date(_get_event_time(message)):%Y%m%d}:{message.get_text(tag)}"


def _get_event_time(message: Message) -> datetime:
    """Return a time that is the same in a resent copy of `message`."""
    tags = (Tag.TRANSACT_TIME, Tag.ORIG_SENDING_TIME)
    return message.get_timestamp(next((tag for tag in tags if tag in message), Tag.SENDING_TIME))
