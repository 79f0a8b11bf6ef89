"""The enumerations that the API, the database and the rules share."""

from enum import StrEnum


class Exchange(StrEnum):
    NSE = "NSE"
    BSE = "BSE"
    MCX = "MCX"


class Segment(StrEnum):
    EQ = "EQ"
    FO = "FO"
    CDS = "CDS"
    COM = "COM"


class InstrumentType(StrEnum):
    """CUR and COM are currency and commodity futures. An option is OPT in every segment."""

    EQ = "EQ"
    FUT = "FUT"
    OPT = "OPT"
    CUR = "CUR"
    COM = "COM"
    INDEX = "INDEX"


FUTURE_TYPES = frozenset({InstrumentType.FUT, InstrumentType.CUR, InstrumentType.COM})


class OptionType(StrEnum):
    CE = "CE"
    PE = "PE"


class Side(StrEnum):
    BUY = "BUY"
    SELL = "SELL"

    @property
    def opposite(self) -> "Side":
        return Side.SELL if self is Side.BUY else Side.BUY

    @property
    def sign(self) -> int:
        return 1 if self is Side.BUY else -1


class Product(StrEnum):
    CNC = "CNC"
    MIS = "MIS"
    NRML = "NRML"
    BO = "BO"
    CO = "CO"
    SIMPLE = "SIMPLE"
    AMO = "AMO"


class OrderType(StrEnum):
    LIMIT = "LIMIT"
    MARKET = "MARKET"
    SL = "SL"
    SLM = "SLM"


class OrderStatus(StrEnum):
    PENDING = "pending"
    OPEN = "open"
    TRIGGER_PENDING = "triggerPending"
    PARTIALLY_FILLED = "partiallyFilled"
    FILLED = "filled"
    CANCELLED = "cancelled"
    REJECTED = "rejected"


class FeeKind(StrEnum):
    ZERO = "zero"
    FLAT = "flat"
    PERCENT = "percent"


class CandleInterval(StrEnum):
    ONE_MINUTE = "1m"
    FIVE_MINUTES = "5m"
    FIFTEEN_MINUTES = "15m"
    ONE_HOUR = "1h"
    ONE_DAY = "1D"
    ONE_WEEK = "1W"


class Theme(StrEnum):
    DARK = "dark"
    LIGHT = "light"
    SYSTEM = "system"


class ClientStatus(StrEnum):
    ACTIVE = "active"
    BLOCKED = "blocked"
