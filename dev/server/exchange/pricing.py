"""The models behind simulated prices. They use floats; callers round to the tick."""

import math
from datetime import date, datetime, time
from statistics import NormalDist

from sauda.domain.enums import InstrumentType, OptionType
from sauda.domain.time import combine_ist

SESSION_SECONDS = 375 * 60
SECONDS_PER_YEAR = 365 * 24 * 3600
EXPIRY_TIME = time(15, 30)
MIN_VOLATILITY = 0.08
MAX_VOLATILITY = 1.5

# The standard deviation of one session's return.
DAILY_VOLATILITY = {
    InstrumentType.EQ: 0.016,
    InstrumentType.INDEX: 0.007,
    InstrumentType.FUT: 0.016,
    InstrumentType.OPT: 0.15,
    InstrumentType.CUR: 0.002,
    InstrumentType.COM: 0.01,
}


def compute_years_to_expiry(expiry: date, now: datetime) -> float:
    """Return at least a minute, so that an expiring option still has a price."""
    return max((combine_ist(expiry, EXPIRY_TIME) - now).total_seconds(), 60) / SECONDS_PER_YEAR


def compute_option_price(
    option_type: OptionType, spot: float, strike: float, years: float, volatility: float
) -> float:
    """Return the Black-Scholes price at a zero interest rate."""
    deviation = volatility * math.sqrt(years)
    d1 = math.log(spot / strike) / deviation + deviation / 2
    call_price = spot * NormalDist().cdf(d1) - strike * NormalDist().cdf(d1 - deviation)
    return call_price if option_type is OptionType.CE else call_price - spot + strike


def compute_implied_volatility(
    option_type: OptionType, spot: float, strike: float, years: float, price: float
) -> float:
    """Bisect between `MIN_VOLATILITY` and `MAX_VOLATILITY`, which also bound a stale `price`."""
    low, high = MIN_VOLATILITY, MAX_VOLATILITY
    for _ in range(16):
        middle = (low + high) / 2
        if compute_option_price(option_type, spot, strike, years, middle) < price:
            low = middle
        else:
            high = middle
    return low
