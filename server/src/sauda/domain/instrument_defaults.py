"""The terms that an instrument gets where the imported file states none."""

from collections.abc import Iterable
from datetime import date
from decimal import ROUND_CEILING, ROUND_FLOOR, Decimal

from sauda.domain.enums import InstrumentType, Segment
from sauda.domain.money import round_to_tick

SHARE_BAND_PERCENT = Decimal(20)
FUTURE_BAND_PERCENT = Decimal(10)
SMALLEST_TICK = Decimal("0.01")
STANDARD_TICK = Decimal("0.05")
SMALLEST_TICK_BELOW_PRICE = 250

# (highest price, tick size), as NSE sets them. Above the last price the next constant applies.
SHARE_TICKS = ((1000, "0.05"), (5000, "0.10"), (10_000, "0.50"), (20_000, "1"))
LARGEST_SHARE_TICK = "5"
INDEX_FUTURE_TICKS = ((15_000, "0.05"), (30_000, "0.10"))
LARGEST_INDEX_FUTURE_TICK = "0.20"

INDEX_NAMES = {
    "NIFTY": "NIFTY 50",
    "BANKNIFTY": "NIFTY BANK",
    "FINNIFTY": "NIFTY FINANCIAL SERVICES",
    "MIDCPNIFTY": "NIFTY MIDCAP SELECT",
    "NIFTYNXT50": "NIFTY NEXT 50",
}

INDEX_FREEZE_LIMITS = {"NIFTY": 1800, "BANKNIFTY": 600, "FINNIFTY": 1200}
INDEX_FREEZE_LIMITS_DATE = date(2027, 1, 10)


def derive_share_tick(price: Decimal) -> Decimal:
    """Return the tick size of a share, or of a future on it, that trades at `price`."""
    if price < SMALLEST_TICK_BELOW_PRICE:
        return SMALLEST_TICK
    ticks = (tick for highest_price, tick in SHARE_TICKS if price <= highest_price)
    return Decimal(next(ticks, LARGEST_SHARE_TICK))


def derive_contract_tick(underlying_price: Decimal, *, is_index: bool, is_option: bool) -> Decimal:
    if is_option:
        is_cheap_share = not is_index and underlying_price < SMALLEST_TICK_BELOW_PRICE
        return SMALLEST_TICK if is_cheap_share else STANDARD_TICK
    if not is_index:
        return derive_share_tick(underlying_price)
    ticks = (tick for highest, tick in INDEX_FUTURE_TICKS if underlying_price <= highest)
    return Decimal(next(ticks, LARGEST_INDEX_FUTURE_TICK))


def fit_tick_to_prices(tick_size: Decimal, traded_prices: Iterable[Decimal]) -> Decimal:
    """Return `tick_size`, or the smallest tick if the instrument traded off that grid."""
    return SMALLEST_TICK if any(price % tick_size for price in traded_prices) else tick_size


def get_default_band_percent(inst_type: InstrumentType) -> Decimal | None:
    if inst_type in (InstrumentType.OPT, InstrumentType.INDEX):
        return None
    return SHARE_BAND_PERCENT if inst_type is InstrumentType.EQ else FUTURE_BAND_PERCENT


def get_default_share_leverage(series: str | None) -> int:
    return 5 if series == "EQ" else 1


def get_default_margin_percent(segment: Segment, *, is_index: bool) -> Decimal:
    if segment is Segment.CDS:
        return Decimal(3)
    return Decimal(12 if is_index or segment is Segment.COM else 25)


def derive_contract_leverage(margin_percent: Decimal) -> int:
    return int(100 / margin_percent)


def compute_circuit_limits(
    close: Decimal, band_percent: Decimal, tick_size: Decimal
) -> tuple[Decimal, Decimal]:
    distance = close * band_percent / 100
    return (
        max(tick_size, round_to_tick(close - distance, tick_size, ROUND_CEILING)),
        round_to_tick(close + distance, tick_size, ROUND_FLOOR),
    )
