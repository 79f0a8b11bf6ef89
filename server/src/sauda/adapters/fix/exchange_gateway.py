"""The ExchangeGateway port over a FIX order-entry session."""

import logging
from collections.abc import Callable

from sauda.adapters.fix import order_messages
from sauda.adapters.fix.codec import Message, decode_frame
from sauda.adapters.fix.session import FixSession
from sauda.adapters.fix.tags import MessageType, Tag
from sauda.domain.exchange_messages import CommandKind, ExchangeCommand, ExecutionReport
from sauda.ports import Clock, ExchangeUnavailableError

logger = logging.getLogger(__name__)


class FixExchangeGateway:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.session: FixSession | None = None
        """Set only in the gateway process, and only while that is the active one."""

    def is_connected(self) -> bool:
        return self.session is not None and self.session.is_logged_on

    def send_command(self, command: ExchangeCommand) -> None:
        if self.session is None or not self.session.is_logged_on:
            raise ExchangeUnavailableError("The FIX order session is not logged on")
        # A repeated cancel or replace is harmless. A repeated new order would depend on the peer's
        # duplicate check, and the session already guarantees delivery of the first.
        if command.kind is CommandKind.NEW and self.session.store.has_sent(command.request_id):
            return
        self.session.send_message(
            order_messages.MESSAGE_TYPES[command.kind],
            order_messages.build_command_body(command, self._clock.get_now()),
            request_id=None if command.kind is CommandKind.STATUS else command.request_id,
        )

    def deliver_reports(self, handler: Callable[[ExecutionReport], None]) -> int:
        session = self.session
        if session is None:
            return 0
        report_count = 0

        def handle_message(message: Message) -> None:
            nonlocal report_count
            if report := _parse_report(message, session):
                handler(report)
                report_count += 1

        session.poll_messages(handle_message)
        return report_count


def _parse_report(message: Message, session: FixSession) -> ExecutionReport | None:
    match message.get_text(Tag.MSG_TYPE):
        case MessageType.EXECUTION_REPORT:
            return order_messages.parse_execution_report(message)
        case MessageType.ORDER_CANCEL_REJECT:
            return order_messages.parse_cancel_reject(message)
        case MessageType.REJECT | MessageType.BUSINESS_MESSAGE_REJECT:
            number = message.get_integer(Tag.REF_SEQ_NUM)
            logger.error("The peer rejected MsgSeqNum %d: %s", number, message.find_text(Tag.TEXT))
            request = next(session.store.iterate_sent_messages(number, number), None)
            if request is not None:
                return order_messages.parse_message_reject(message, decode_frame(request.frame))
        case message_type:
            logger.warning("Ignored MsgType %r on the order session", message_type)
    return None
