from datetime import date
from decimal import Decimal

from sqlalchemy import CheckConstraint, ForeignKey, Identity, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from sauda.domain.enums import FUTURE_TYPES, Exchange, InstrumentType, OptionType, Segment
from sauda.domain.exchange_messages import InstrumentKey
from sauda.domain.orders.terms import Contract
from sauda.models.base import Base

# Exchanges reuse their own contract numbers, so these columns identify an instrument instead.
IDENTITY_COLUMNS = ("symbol", "exchange", "segment", "inst_type", "expiry", "strike", "opt_type")


class Instrument(Base):
    __tablename__ = "instruments"
    __table_args__ = (
        UniqueConstraint(
            *IDENTITY_COLUMNS, name="uq_instruments_identity", postgresql_nulls_not_distinct=True
        ),
        CheckConstraint("lot_size > 0 AND tick_size > 0 AND price_multiplier > 0", name="sizes"),
        CheckConstraint("max_leverage BETWEEN 1 AND 60", name="max_leverage"),
    )

    token: Mapped[int] = mapped_column(Identity(), primary_key=True)
    symbol: Mapped[str]
    """For a contract, the symbol of its underlying."""
    name: Mapped[str]
    exchange: Mapped[Exchange]
    segment: Mapped[Segment]
    inst_type: Mapped[InstrumentType]
    series: Mapped[str | None]
    expiry: Mapped[date | None]
    strike: Mapped[Decimal | None]
    opt_type: Mapped[OptionType | None]
    underlying_token: Mapped[int | None] = mapped_column(
        ForeignKey("instruments.token"), index=True
    )

    lot_size: Mapped[int] = mapped_column(default=1)
    tick_size: Mapped[Decimal]
    price_multiplier: Mapped[Decimal] = mapped_column(default=Decimal(1))
    max_order_qty: Mapped[int | None]
    """The freeze limit, in units. None where there is none."""
    max_leverage: Mapped[int] = mapped_column(default=1)
    margin_percent: Mapped[Decimal] = mapped_column(default=Decimal(100))
    circuit_low: Mapped[Decimal | None]
    circuit_high: Mapped[Decimal | None]
    band_percent: Mapped[Decimal | None]
    """The circuit limits' distance from the previous close. None where they do not follow it."""
    has_moving_band: Mapped[bool] = mapped_column(default=False)
    """Whether the exchange moves a circuit limit out during the day when the price nears it."""
    terms_date: Mapped[date | None]
    """The date of the exchange file that last set the lot size, tick size and freeze limit."""
    is_delisted: Mapped[bool] = mapped_column(server_default=false())
    """An option whose strike a split or bonus has replaced. It is treated as expired."""

    @property
    def is_option(self) -> bool:
        return self.inst_type is InstrumentType.OPT

    @property
    def is_future(self) -> bool:
        return self.inst_type in FUTURE_TYPES

    @property
    def display_name(self) -> str:
        """Such as "RELIANCE", "NIFTY 25 Jan FUT" or "NIFTY 12 Jan 25400 CE"."""
        if self.expiry is None:
            return self.symbol
        kind = "FUT" if self.strike is None else f"{self.strike.normalize():f} {self.opt_type}"
        return f"{self.symbol} {self.expiry.day} {self.expiry:%b} {kind}"

    @property
    def contract(self) -> Contract:
        return Contract(
            inst_type=self.inst_type,
            lot_size=self.lot_size,
            tick_size=self.tick_size,
            price_multiplier=self.price_multiplier,
            max_leverage=self.max_leverage,
            margin_percent=self.margin_percent,
            circuit_low=self.circuit_low,
            circuit_high=self.circuit_high,
            max_order_qty=self.max_order_qty,
        )

    @property
    def key(self) -> InstrumentKey:
        return InstrumentKey(
            token=self.token,
            exchange=self.exchange,
            segment=self.segment,
            inst_type=self.inst_type,
            symbol=self.symbol,
            series=self.series,
            expiry=self.expiry,
            strike=self.strike,
            opt_type=self.opt_type,
        )
