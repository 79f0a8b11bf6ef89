"""A scripted exchange behind a QuickFIX acceptor on loopback."""

from decimal import Decimal
from pathlib import Path
from threading import RLock

from dev.fix_counterparty import tags
from dev.fix_counterparty.engine import FEED_COMP_ID, ORDERS_COMP_ID, Fields, QuickFixEngine
from dev.fix_counterparty.order_book import OrderBook, Request

HALF_SPREAD = Decimal("0.05")
LEVEL_QTY = 500
ENTRY_BID, ENTRY_OFFER, ENTRY_TRADE = "0", "1", "2"
ACTION_NEW, ACTION_DELETE = "0", "2"


class Counterparty:
    def __init__(self, engine_executable: Path, directory: Path) -> None:
        self.book = OrderBook(self._send_order_message)
        self.order_requests: list[Request] = []
        self.logged_on_comp_ids: set[str] = set()
        self._lock = RLock()
        self._held_messages: list[tuple[str, Fields]] | None = None
        self._request_ids_by_symbol: dict[str, str] = {}
        self._engine = QuickFixEngine(engine_executable, directory, self._handle_event)
        self.port = self._engine.port

    def close(self) -> None:
        self._engine.close()

    def publish_trade(
        self, symbol: str, price: Decimal | int | str, qty: int | None = None
    ) -> None:
        """Set the last price, listing `symbol` if it is new. Each order fills by at most `qty`."""
        with self._lock:
            previous_price = self.book.last_prices.get(symbol)
            self.book.apply_trade(symbol, Decimal(price), qty)
            if previous_price is None or symbol not in self._request_ids_by_symbol:
                return
            self._send_prices(
                "X",
                symbol,
                [
                    *_build_entries(previous_price, None, ACTION_DELETE),
                    *_build_entries(Decimal(price), qty or 1, ACTION_NEW),
                ],
            )

    def bust_last_fill(self, order_index: int) -> None:
        with self._lock:
            self.book.bust_last_fill(self.book.orders[order_index])

    def hold_reports(self) -> None:
        """Keep acting on requests, but send no reply until `release_reports`."""
        with self._lock:
            self._held_messages = []

    def release_reports(self) -> None:
        with self._lock:
            messages, self._held_messages = self._held_messages or [], None
            for message_type, fields in messages:
                self._send_order_message(message_type, fields)

    def _send_order_message(self, message_type: str, fields: Fields) -> None:
        if self._held_messages is None:
            self._engine.send_message(ORDERS_COMP_ID, message_type, fields)
        else:
            self._held_messages.append((message_type, fields))

    def _handle_event(self, event: str, comp_id: str, request: Request) -> None:
        with self._lock:
            if event == "logon":
                self.logged_on_comp_ids.add(comp_id)
            elif event == "logout":
                self.logged_on_comp_ids.discard(comp_id)
                if comp_id == FEED_COMP_ID:
                    self._request_ids_by_symbol.clear()
            elif comp_id == FEED_COMP_ID:
                self._add_subscription(request[tags.SYMBOL], request[tags.MD_REQ_ID])
            else:
                self.order_requests.append(request)
                self.book.handle_request(request)

    def _add_subscription(self, symbol: str, request_id: str) -> None:
        if symbol in self.book.last_prices:
            self._request_ids_by_symbol[symbol] = request_id
            self._send_prices("W", symbol, _build_entries(self.book.last_prices[symbol], 1, None))
        else:
            fields = [(tags.MD_REQ_ID, request_id), (tags.TEXT, "Unknown symbol")]
            self._engine.send_message(FEED_COMP_ID, "Y", fields)

    def _send_prices(self, message_type: str, symbol: str, entries: list[Fields]) -> None:
        fields: Fields = [
            (tags.MD_REQ_ID, self._request_ids_by_symbol[symbol]),
            (tags.SYMBOL, symbol if message_type == "W" else None),
            (tags.NO_MD_ENTRIES, len(entries)),
            *(field for entry in entries for field in entry),
        ]
        self._engine.send_message(FEED_COMP_ID, message_type, fields)


def _build_entries(price: Decimal, traded_qty: int | None, action: str | None) -> list[Fields]:
    """Return one bid and one offer around `price`, and a trade if `traded_qty` is given."""
    rows: list[tuple[str, Decimal, int, int | None]] = [
        (ENTRY_BID, price - HALF_SPREAD, LEVEL_QTY, 3),
        (ENTRY_OFFER, price + HALF_SPREAD, LEVEL_QTY, 3),
    ]
    if traded_qty is not None:
        rows.append((ENTRY_TRADE, price, traded_qty, None))
    entry_tags = (tags.MD_ENTRY_TYPE, tags.MD_ENTRY_PX, tags.MD_ENTRY_SIZE, tags.NUMBER_OF_ORDERS)
    return [[(tags.MD_UPDATE_ACTION, action), *zip(entry_tags, row, strict=True)] for row in rows]
