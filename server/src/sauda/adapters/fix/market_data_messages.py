"""Builds market-data requests, and turns snapshots and increments into ticks."""

from dataclasses import dataclass, field, replace
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sauda.adapters.fix.codec import Body, Message, parse_timestamp
from sauda.adapters.fix.instrument_fields import build_instrument_fields
from sauda.adapters.fix.tags import MessageType, Tag
from sauda.domain.enums import InstrumentType
from sauda.domain.exchange_messages import InstrumentKey
from sauda.domain.quotes import MAX_DEPTH_LEVELS, Depth, DepthLevel, Tick


class EntryType(StrEnum):
    BID = "0"
    OFFER = "1"
    TRADE = "2"
    INDEX_VALUE = "3"
    OPENING_PRICE = "4"
    SESSION_HIGH = "7"
    SESSION_LOW = "8"
    OPEN_INTEREST = "C"  # From FIX 4.4; 4.2 has no value for it.


_SNAPSHOT_AND_UPDATES = "1"
_INCREMENTAL_REFRESH = "1"
_UPDATE_ACTION_DELETE = "2"
_DAY_PRICE_TYPES = (EntryType.OPENING_PRICE, EntryType.SESSION_HIGH, EntryType.SESSION_LOW)


@dataclass
class Book:
    """One instrument's best price levels, each side keyed by price."""

    bids: dict[Decimal, DepthLevel] = field(default_factory=dict)
    asks: dict[Decimal, DepthLevel] = field(default_factory=dict)

    def apply_entry(self, entry: Message) -> None:
        side = self.bids if entry.get_text(Tag.MD_ENTRY_TYPE) == EntryType.BID else self.asks
        price = entry.get_decimal(Tag.MD_ENTRY_PX)
        if _is_deletion(entry) or price == 0:
            side.pop(price, None)
        else:
            order_count = _find_integer(entry, Tag.NUMBER_OF_ORDERS) or 0
            side[price] = DepthLevel(price, entry.get_integer(Tag.MD_ENTRY_SIZE), order_count)

    def trim_to_depth(self) -> Depth:
        """Drop the levels that better ones pushed out, for which no deletion is sent."""
        self.bids = dict(sorted(self.bids.items(), reverse=True)[:MAX_DEPTH_LEVELS])
        self.asks = dict(sorted(self.asks.items())[:MAX_DEPTH_LEVELS])
        return Depth(tuple(self.bids.values()), tuple(self.asks.values()))


def build_request_body(instrument: InstrumentKey) -> Body:
    """The token is the MDReqID, which the replies repeat."""
    if instrument.inst_type is InstrumentType.INDEX:
        entry_types = [EntryType.INDEX_VALUE, *_DAY_PRICE_TYPES]
    else:
        entry_types = [EntryType.BID, EntryType.OFFER, EntryType.TRADE, *_DAY_PRICE_TYPES]
    if instrument.expiry is not None:
        entry_types.append(EntryType.OPEN_INTEREST)
    return [
        (Tag.MD_REQ_ID, instrument.token),
        (Tag.SUBSCRIPTION_REQUEST_TYPE, _SNAPSHOT_AND_UPDATES),
        (Tag.MARKET_DEPTH, MAX_DEPTH_LEVELS),
        (Tag.MD_UPDATE_TYPE, _INCREMENTAL_REFRESH),
        (Tag.AGGREGATED_BOOK, "Y"),
        (Tag.NO_MD_ENTRY_TYPES, len(entry_types)),
        *((Tag.MD_ENTRY_TYPE, entry_type) for entry_type in entry_types),
        (Tag.NO_RELATED_SYM, 1),
        *build_instrument_fields(instrument),
    ]


def parse_ticks(message: Message, token: int, book: Book) -> list[Tick]:
    """Apply `message` to `book` and return a tick for each trade. The last holds the totals."""
    is_snapshot = message.get_text(Tag.MSG_TYPE) == MessageType.MARKET_DATA_SNAPSHOT
    first_tag = Tag.MD_ENTRY_TYPE if is_snapshot else Tag.MD_UPDATE_ACTION
    entries = message.get_group(Tag.NO_MD_ENTRIES, first_tag)
    sent_at = message.get_timestamp(Tag.SENDING_TIME)
    if is_snapshot:
        book.bids, book.asks = {}, {}

    trades: list[Tick] = []
    day_prices: dict[str, Decimal] = {}
    oi = None
    day_volume = _find_integer(message, Tag.TOTAL_VOLUME_TRADED)
    has_depth_changed = is_snapshot
    for entry in entries:
        entry_type = entry.get_text(Tag.MD_ENTRY_TYPE)
        day_volume = _find_integer(entry, Tag.TOTAL_VOLUME_TRADED) or day_volume
        if entry_type in (EntryType.BID, EntryType.OFFER):
            book.apply_entry(entry)
            has_depth_changed = True
        elif _is_deletion(entry):
            continue
        elif entry_type == EntryType.OPEN_INTEREST:
            oi = entry.get_integer(Tag.MD_ENTRY_SIZE)
        elif entry_type in _DAY_PRICE_TYPES:
            day_prices[entry_type] = entry.get_decimal(Tag.MD_ENTRY_PX)
        elif entry_type in (EntryType.TRADE, EntryType.INDEX_VALUE):
            # A snapshot repeats the last trade, whose quantity is already in the day's volume.
            qty = 0 if is_snapshot else _find_integer(entry, Tag.MD_ENTRY_SIZE) or 0
            if price := entry.get_decimal(Tag.MD_ENTRY_PX):
                trades.append(Tick(token, _get_entry_time(entry, sent_at), price, qty))

    *earlier_ticks, last_tick = trades or [Tick(token, sent_at)]
    last_tick = replace(
        last_tick,
        oi=oi,
        depth=book.trim_to_depth() if has_depth_changed else None,
        day_open=day_prices.get(EntryType.OPENING_PRICE) or None,
        day_high=day_prices.get(EntryType.SESSION_HIGH) or None,
        day_low=day_prices.get(EntryType.SESSION_LOW) or None,
        day_volume=day_volume,
    )
    return [*earlier_ticks, last_tick]


def _is_deletion(entry: Message) -> bool:
    return entry.find_text(Tag.MD_UPDATE_ACTION) == _UPDATE_ACTION_DELETE


def _find_integer(message: Message, tag: Tag) -> int | None:
    return message.get_integer(tag) if tag in message else None


def _get_entry_time(entry: Message, sent_at: datetime) -> datetime:
    entry_time = entry.find_text(Tag.MD_ENTRY_TIME)
    if entry_time is None:
        return sent_at
    entry_date = entry.find_text(Tag.MD_ENTRY_DATE) or f"{sent_at:%Y%m%d}"
    return parse_timestamp(Tag.MD_ENTRY_TIME, f"{entry_date}-{entry_time}")
