"""The MarketFeed port over a FIX market-data session."""

import logging
from collections import deque
from collections.abc import Iterable, Sequence, Set

from sauda.adapters.fix.codec import Message
from sauda.adapters.fix.market_data_messages import Book, build_request_body, parse_ticks
from sauda.adapters.fix.session import FixSession
from sauda.adapters.fix.tags import MessageType, Tag
from sauda.domain.enums import Segment
from sauda.domain.exchange_messages import InstrumentKey
from sauda.domain.quotes import Tick

logger = logging.getLogger(__name__)

# A master of 90,000 instruments is requested over many calls, so that orders do not wait for it.
MAX_REQUESTS_PER_READ = 250


class FixMarketFeed:
    is_simulated = False

    def __init__(self) -> None:
        self.session: FixSession | None = None
        """Set only in the gateway process, and only while that is the active one."""
        self._instruments: dict[int, InstrumentKey] = {}
        self._books: dict[int, Book] = {}
        self._unrequested: deque[InstrumentKey] = deque()
        self._subscribed_logon: tuple[FixSession, int] | None = None

    @property
    def tokens(self) -> Set[int]:
        return self._instruments.keys()

    def is_connected(self) -> bool:
        return self.session is not None and self.session.is_logged_on

    def get_live_segments(self) -> set[Segment]:
        return set(Segment) if self.is_connected() else set()

    def subscribe(self, instruments: Sequence[InstrumentKey]) -> None:
        for instrument in instruments:
            if instrument.token not in self._instruments:
                self._instruments[instrument.token] = instrument
                self._unrequested.append(instrument)

    def remove_tokens(self, tokens: Iterable[int]) -> None:
        for token in tokens:
            del self._instruments[token]
            self._books.pop(token, None)

    def read_ticks(self) -> list[Tick]:
        if self.session is None:
            return []
        ticks: list[Tick] = []
        self.session.poll_messages(lambda message: ticks.extend(self._parse_message(message)))
        self._send_requests(self.session)
        return ticks

    def _send_requests(self, session: FixSession) -> None:
        # The peer forgets a connection's subscriptions when it ends.
        logon = (session, session.logon_count)
        if logon != self._subscribed_logon:
            self._subscribed_logon = logon
            self._unrequested = deque(self._instruments.values())
        for _ in range(min(MAX_REQUESTS_PER_READ, len(self._unrequested))):
            if not session.is_logged_on:
                return
            body = build_request_body(self._unrequested.popleft())
            session.send_message(MessageType.MARKET_DATA_REQUEST, body)

    def _parse_message(self, message: Message) -> list[Tick]:
        match message.get_text(Tag.MSG_TYPE):
            case MessageType.MARKET_DATA_SNAPSHOT | MessageType.MARKET_DATA_INCREMENTAL_REFRESH:
                token = message.get_integer(Tag.MD_REQ_ID)
                if token not in self._instruments:
                    return []
                return parse_ticks(message, token, self._books.setdefault(token, Book()))
            case MessageType.MARKET_DATA_REQUEST_REJECT:
                token, reason = message.get_integer(Tag.MD_REQ_ID), message.find_text(Tag.TEXT)
                logger.warning("The peer refused market data for token %d: %s", token, reason)
            case message_type:
                text = message.find_text(Tag.TEXT)
                logger.warning(
                    "Ignored MsgType %r on the market-data session: %s", message_type, text
                )
        return []
