"""What the server sends to an exchange and what it gets back, whatever the protocol."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sauda.domain.enums import Exchange, InstrumentType, OptionType, Segment, Side


@dataclass(frozen=True, slots=True)
class InstrumentKey:
    """The fields that name an instrument to an exchange, and the token that names it here."""

    token: int
    exchange: Exchange
    segment: Segment
    inst_type: InstrumentType
    symbol: str
    series: str | None
    expiry: date | None
    strike: Decimal | None
    opt_type: OptionType | None


class CommandKind(StrEnum):
    NEW = "new"
    REPLACE = "replace"
    CANCEL = "cancel"
    STATUS = "status"


@dataclass(frozen=True, slots=True)
class ExchangeCommand:
    """A request about one order. An exchange acts once on each `request_id`."""

    kind: CommandKind
    request_id: str
    original_request_id: str | None
    """The NEW or REPLACE request that last defined the order. None for NEW."""
    client_id: str
    instrument: InstrumentKey
    side: Side
    qty: int
    """The order's total quantity, including what has filled."""
    price: Decimal
    """The limit price. Market and SL-M orders carry their protection limit."""
    trigger: Decimal | None


class ReportKind(StrEnum):
    ACCEPTED = "accepted"
    """The order rests, or waits for its trigger."""
    TRIGGERED = "triggered"
    FILL = "fill"
    FILL_REVISED = "fillRevised"
    """The exchange corrected an earlier fill, or with a `fill_qty` of 0 cancelled (busted) it."""
    REPLACED = "replaced"
    CANCELLED = "cancelled"
    """On request, or by the exchange itself."""
    REJECTED = "rejected"
    REPLACE_REJECTED = "replaceRejected"
    CANCEL_REJECTED = "cancelRejected"
    UNKNOWN_ORDER = "unknownOrder"
    """The answer to STATUS when the exchange never received the order."""


@dataclass(frozen=True, slots=True)
class ExecutionReport:
    """An event on one order. It can arrive late or more than once."""

    kind: ReportKind
    request_id: str
    """The request that this answers, or for an unsolicited event the order's current one."""
    execution_id: str
    """Unique among fills, and the same when a fill is reported again."""
    ts: datetime
    fill_qty: int = 0
    fill_price: Decimal | None = None
    cumulative_qty: int = 0
    """The order's filled quantity at the exchange after this event."""
    reason: str | None = None
    revised_execution_id: str | None = None
    """For FILL_REVISED, the `execution_id` of the fill or of its latest correction."""
    leaves_qty: int = 0
    """For FILL_REVISED, the quantity that can still fill at the exchange."""
