from datetime import date
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import CheckConstraint, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sauda.domain.enums import Product
from sauda.domain.money import ZERO
from sauda.domain.orders.positions import Exposure
from sauda.domain.orders.pricing import calculate_average_price
from sauda.models.base import Base, BigInt
from sauda.models.instrument import Instrument


class ProtectionLevels(NamedTuple):
    stop_price: Decimal | None
    target_price: Decimal | None
    trail_step: Decimal | None
    trail_price: Decimal | None


class Position(Base):
    """A client's net quantity in one instrument and product. `Exposure` defines the costs."""

    __tablename__ = "positions"
    __table_args__ = (
        UniqueConstraint("client_id", "token", "product"),
        CheckConstraint("product <> 'CNC' OR net_qty >= 0", name="no_delivery_short"),
    )

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"), index=True)
    product: Mapped[Product]

    net_qty: Mapped[BigInt] = mapped_column(default=0)
    cost: Mapped[Decimal] = mapped_column(default=ZERO)
    mark_cost: Mapped[Decimal] = mapped_column(default=ZERO)
    underlying_cost: Mapped[Decimal] = mapped_column(default=ZERO)
    carry_forward: Mapped[bool] = mapped_column(default=False)
    is_square_off_overdue: Mapped[bool] = mapped_column(default=False)
    """An intraday position that outlived its session. It blocks full margin until it is closed."""
    warning: Mapped[str | None]

    trading_date: Mapped[date]
    """The day that the totals below belong to."""
    buy_qty: Mapped[BigInt] = mapped_column(default=0)
    buy_value: Mapped[Decimal] = mapped_column(default=ZERO)
    sell_qty: Mapped[BigInt] = mapped_column(default=0)
    sell_value: Mapped[Decimal] = mapped_column(default=ZERO)
    holding_sold_qty: Mapped[BigInt] = mapped_column(default=0)
    """The part of `sell_qty` that came out of the client's holding."""
    realised: Mapped[Decimal] = mapped_column(default=ZERO)
    """Against `cost`."""
    day_realised: Mapped[Decimal] = mapped_column(default=ZERO)
    """Against `mark_cost`."""
    charges: Mapped[Decimal] = mapped_column(default=ZERO)

    stop_price: Mapped[Decimal | None]
    target_price: Mapped[Decimal | None]
    trail_step: Mapped[Decimal | None]
    trail_price: Mapped[Decimal | None]
    """The price at which the stop next moves by `trail_step`."""

    instrument: Mapped[Instrument] = relationship(lazy="joined", innerjoin=True)

    @property
    def exposure(self) -> Exposure:
        return Exposure(self.net_qty, self.cost, self.mark_cost, self.underlying_cost)

    @exposure.setter
    def exposure(self, exposure: Exposure) -> None:
        self.net_qty = exposure.net_qty
        self.cost = exposure.cost
        self.mark_cost = exposure.mark_cost
        self.underlying_cost = exposure.underlying_cost

    @property
    def opening_qty(self) -> int:
        """`net_qty` before the day's trades."""
        return self.net_qty - self.buy_qty + self.sell_qty

    @property
    def protection_levels(self) -> ProtectionLevels:
        return ProtectionLevels(
            self.stop_price, self.target_price, self.trail_step, self.trail_price
        )

    @protection_levels.setter
    def protection_levels(self, levels: ProtectionLevels) -> None:
        self.stop_price, self.target_price, self.trail_step, self.trail_price = levels

    @property
    def is_protected(self) -> bool:
        return self.stop_price is not None or self.target_price is not None

    @property
    def average_price(self) -> Decimal:
        return calculate_average_price(self.cost, self.net_qty, self.instrument.price_multiplier)

    @property
    def buy_avg(self) -> Decimal:
        multiplier = self.instrument.price_multiplier
        return calculate_average_price(self.buy_value, self.buy_qty, multiplier)

    @property
    def sell_avg(self) -> Decimal:
        multiplier = self.instrument.price_multiplier
        return calculate_average_price(self.sell_value, self.sell_qty, multiplier)

    def reset_day_totals(self, trading_date: date) -> None:
        self.trading_date = trading_date
        self.buy_qty = self.sell_qty = self.holding_sold_qty = 0
        self.buy_value = self.sell_value = self.realised = self.day_realised = self.charges = ZERO
