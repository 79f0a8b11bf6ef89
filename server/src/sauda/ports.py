"""The outside systems that an entry point hands to `create_app`."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from sauda.domain.enums import Segment
from sauda.domain.exchange_messages import ExchangeCommand, ExecutionReport, InstrumentKey
from sauda.domain.quotes import Tick


class ExchangeUnavailableError(Exception):
    """The link to the exchange is down, and the command must be sent again later."""


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current time, with a time zone."""


class ExchangeGateway(Protocol):
    def is_connected(self) -> bool: ...

    def send_command(self, command: ExchangeCommand) -> None:
        """Send `command`, or raise ExchangeUnavailableError."""

    def deliver_reports(self, handler: Callable[[ExecutionReport], None]) -> int:
        """Pass each waiting report to `handler` in order, without blocking, and return the count.

        A report is consumed only once `handler` returns, so a crash delivers it again.
        """


class MarketFeed(Protocol):
    @property
    def is_simulated(self) -> bool: ...

    def get_live_segments(self) -> set[Segment]:
        """Return the segments whose market data link is up."""

    def subscribe(self, instruments: Sequence[InstrumentKey]) -> None:
        """Add `instruments` to those that the feed reports."""

    def read_ticks(self) -> list[Tick]:
        """Return the ticks received since the last call, oldest first, without blocking."""


class SmsSender(Protocol):
    def send_sms(self, phone_number: str, text: str) -> None: ...


class MailSender(Protocol):
    def send_mail(self, address: str, subject: str, body: str) -> None: ...


@dataclass(frozen=True)
class Dependencies:
    clock: Clock
    exchange_gateway: ExchangeGateway
    market_feed: MarketFeed
    sms_sender: SmsSender
    mail_sender: MailSender
