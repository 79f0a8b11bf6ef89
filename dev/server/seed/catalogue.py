"""What the generated market lists. The symbols are real and every price is invented."""

import calendar
import csv
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path

from sauda.domain.enums import Exchange, InstrumentType
from sauda.domain.instrument_defaults import INDEX_FREEZE_LIMITS, INDEX_NAMES

SHARES_PATH = Path(__file__).with_name("shares.csv")
SHARE_WITH_OPTIONS_COUNT = 5
BSE_SYMBOLS = ("RELIANCE", "HDFCBANK", "INFY", "TCS", "SBIN", "ITC")


@dataclass(frozen=True)
class OptionTerms:
    strike_step: int
    strikes_each_side: int
    expiry_count: int
    volatility: float
    is_weekly: bool = False


@dataclass(frozen=True)
class Underlying:
    """A share or an index. It has futures when `lot_size` is set."""

    symbol: str
    name: str
    price: float
    inst_type: InstrumentType = InstrumentType.EQ
    exchange: Exchange = Exchange.NSE
    lot_size: int | None = None
    max_order_qty: int | None = None
    expiry_weekday: int = calendar.TUESDAY
    options: OptionTerms | None = None


@dataclass(frozen=True)
class FutureProduct:
    """A currency pair or a commodity, which trades only as futures."""

    symbol: str
    name: str
    inst_type: InstrumentType
    price: float
    tick_size: Decimal
    price_multiplier: int
    expiry_day: int
    max_leverage: int | None = None


def _build_nse_index(symbol: str, price: float, lot_size: int, options: OptionTerms) -> Underlying:
    return Underlying(
        symbol=symbol,
        name=INDEX_NAMES[symbol],
        price=price,
        inst_type=InstrumentType.INDEX,
        lot_size=lot_size,
        max_order_qty=INDEX_FREEZE_LIMITS[symbol],
        options=options,
    )


INDICES = (
    _build_nse_index("NIFTY", 25_310, 65, OptionTerms(50, 20, 4, 0.13, is_weekly=True)),
    _build_nse_index("BANKNIFTY", 58_900, 30, OptionTerms(100, 15, 2, 0.14)),
    _build_nse_index("FINNIFTY", 27_150, 60, OptionTerms(50, 10, 1, 0.14)),
    Underlying(
        symbol="SENSEX",
        name="SENSEX",
        price=82_600,
        inst_type=InstrumentType.INDEX,
        exchange=Exchange.BSE,
        lot_size=20,
        max_order_qty=1000,
        expiry_weekday=calendar.THURSDAY,
        options=OptionTerms(100, 10, 2, 0.13, is_weekly=True),
    ),
)

_CUR, _COM, _CURRENCY_TICK = InstrumentType.CUR, InstrumentType.COM, Decimal("0.0025")

FUTURE_PRODUCTS = (
    FutureProduct("USDINR", "US Dollar", _CUR, 90.2, _CURRENCY_TICK, 1000, 27, max_leverage=60),
    FutureProduct("EURINR", "Euro", _CUR, 105.1, _CURRENCY_TICK, 1000, 27),
    FutureProduct("GBPINR", "British Pound", _CUR, 120.6, _CURRENCY_TICK, 1000, 27),
    FutureProduct("JPYINR", "Japanese Yen", _CUR, 58.1, _CURRENCY_TICK, 1000, 27),
    FutureProduct("GOLD", "Gold", _COM, 137_800, Decimal(1), 100, 5),
    FutureProduct("GOLDM", "Gold Mini", _COM, 137_600, Decimal(1), 10, 5),
    FutureProduct("SILVER", "Silver", _COM, 228_000, Decimal(1), 30, 5),
    FutureProduct("CRUDEOIL", "Crude Oil", _COM, 5_640, Decimal(1), 100, 19),
    FutureProduct("NATURALGAS", "Natural Gas", _COM, 342, Decimal("0.1"), 1250, 25),
    FutureProduct("COPPER", "Copper", _COM, 1_185, Decimal("0.05"), 2500, 28),
    FutureProduct("ZINC", "Zinc", _COM, 312, Decimal("0.05"), 5000, 28),
    FutureProduct("ALUMINIUM", "Aluminium", _COM, 318, Decimal("0.05"), 5000, 28),
)


def read_shares() -> list[Underlying]:
    """Return the NSE shares, most traded first."""
    with SHARES_PATH.open(newline="") as file:
        return [
            Underlying(
                symbol=row["symbol"],
                name=row["name"],
                price=float(row["price"]),
                lot_size=int(row["futures_lot_size"]) if row["futures_lot_size"] else None,
                options=OptionTerms(20, 6, 2, 0.24) if index < SHARE_WITH_OPTIONS_COUNT else None,
            )
            for index, row in enumerate(csv.DictReader(file))
        ]
