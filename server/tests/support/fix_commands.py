from dataclasses import replace
from datetime import date
from decimal import Decimal

from sauda.domain.enums import Exchange, InstrumentType, OptionType, Segment, Side
from sauda.domain.exchange_messages import CommandKind, ExchangeCommand, InstrumentKey

SHARE = InstrumentKey(7, Exchange.NSE, Segment.EQ, InstrumentType.EQ, "M&M", "EQ", None, None, None)
OPTION = InstrumentKey(
    token=8,
    exchange=Exchange.NSE,
    segment=Segment.FO,
    inst_type=InstrumentType.OPT,
    symbol="NIFTY",
    series=None,
    expiry=date(2027, 1, 12),
    strike=Decimal("25400.0000"),
    opt_type=OptionType.PE,
)
NEW_ORDER = ExchangeCommand(
    kind=CommandKind.NEW,
    request_id="1-1",
    original_request_id=None,
    client_id="AB1234",
    instrument=SHARE,
    side=Side.BUY,
    qty=10,
    price=Decimal("100.0000"),
    trigger=None,
)


def build_command(kind, request_id="1-2", original_request_id="1-1", **changes):
    return replace(
        NEW_ORDER,
        kind=kind,
        request_id=request_id,
        original_request_id=original_request_id,
        **changes,
    )
