"""One instrument's simulated trades and depth."""

import math
import random
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from dev.server.exchange import pricing
from sauda.domain.enums import InstrumentType
from sauda.domain.quotes import MAX_DEPTH_LEVELS, Depth, DepthLevel, Quote, Tick
from sauda.models.instrument import Instrument

# Caps the move after a long pause, such as a night or a stopped server.
MAX_STEP_SECONDS = 120
MIN_DAILY_LOTS = 2000
MIN_BASIS, MAX_BASIS = 0.99, 1.02


@dataclass
class Listing:
    instrument: Instrument
    daily_volume: int
    # A derivative's relation to its underlying: an option's volatility, or a future's price ratio.
    link_parameter: float | None = None

    @property
    def lots_per_second(self) -> float:
        daily_lots = max(self.daily_volume / self.instrument.lot_size, MIN_DAILY_LOTS)
        return daily_lots / pricing.SESSION_SECONDS

    def link_to_underlying(self, quote: Quote, underlying: Quote, closed_at: datetime) -> None:
        """Fit `link_parameter` to the closes at `closed_at`, so that they continue smoothly."""
        price, spot = float(quote.close or quote.ltp), float(underlying.close or underlying.ltp)
        option = self.instrument
        if option.opt_type and option.strike and option.expiry:
            years = pricing.compute_years_to_expiry(option.expiry, closed_at)
            self.link_parameter = pricing.compute_implied_volatility(
                option.opt_type, spot, float(option.strike), years, price
            )
        else:
            self.link_parameter = min(max(price / spot, MIN_BASIS), MAX_BASIS)

    def generate_tick(
        self, quote: Quote, spot: Decimal | None, now: datetime, generator: random.Random
    ) -> Tick:
        """Return the next trade: a random step, or the price that the underlying's `spot` gives."""
        instrument = self.instrument
        seconds = min(max((now - quote.ts).total_seconds(), 0.25), MAX_STEP_SECONDS)
        if spot is not None and self.link_parameter is not None:
            exact_price = self._compute_derived_price(float(spot), self.link_parameter, now)
        else:
            daily_volatility = pricing.DAILY_VOLATILITY[instrument.inst_type]
            deviation = daily_volatility * math.sqrt(seconds / pricing.SESSION_SECONDS)
            exact_price = float(quote.ltp) * math.exp(generator.gauss(0, deviation))
        # Random rounding lets a price move although its step is smaller than its tick.
        tick_count = math.floor(exact_price / float(instrument.tick_size) + generator.random())
        price = self._clamp_to_band(max(tick_count, 1) * instrument.tick_size)

        if instrument.inst_type is InstrumentType.INDEX:
            return Tick(instrument.token, now, price)
        lot_count = math.ceil(generator.expovariate(1) * self.lots_per_second * seconds)
        qty = lot_count * instrument.lot_size
        oi = None if quote.oi is None else max(quote.oi + generator.choice((-qty, 0, 0, qty)), 0)
        return Tick(instrument.token, now, price, qty, oi)

    def generate_depth(self, price: Decimal, generator: random.Random) -> Depth | None:
        instrument = self.instrument
        if instrument.inst_type is InstrumentType.INDEX:
            return None

        def generate_levels(best_price: Decimal, step: Decimal) -> tuple[DepthLevel, ...]:
            prices = (best_price + index * step for index in range(MAX_DEPTH_LEVELS))
            return tuple(
                self._generate_level(level_price, generator)
                for level_price in prices
                if level_price > 0 and level_price == self._clamp_to_band(level_price)
            )

        tick_size = instrument.tick_size
        return Depth(
            generate_levels(price - tick_size, -tick_size), generate_levels(price, tick_size)
        )

    def _generate_level(self, price: Decimal, generator: random.Random) -> DepthLevel:
        lot_count = 5 + round(generator.uniform(1, 12) * self.lots_per_second)
        order_count = min(lot_count, generator.randint(1, 18))
        return DepthLevel(price, lot_count * self.instrument.lot_size, order_count)

    def _compute_derived_price(self, spot: float, link_parameter: float, now: datetime) -> float:
        option = self.instrument
        if option.opt_type and option.strike and option.expiry:
            years = pricing.compute_years_to_expiry(option.expiry, now)
            return pricing.compute_option_price(
                option.opt_type, spot, float(option.strike), years, link_parameter
            )
        return spot * link_parameter

    def _clamp_to_band(self, price: Decimal) -> Decimal:
        low, high = self.instrument.circuit_low, self.instrument.circuit_high
        return min(max(price, low or price), high or max(price, low or price))
