from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sauda.domain.money import ZERO
from sauda.models.base import Base, BigInt
from sauda.models.order import Trade


class Funds(Base):
    """A client's balances and risk limits. Every change to an account locks this row first."""

    __tablename__ = "funds"
    __table_args__ = (
        CheckConstraint(
            "collateral >= 0 AND pending_withdrawals >= 0"
            " AND reserved_cash >= 0 AND reserved_margin >= 0",
            name="not_negative",
        ),
    )

    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"), primary_key=True)
    cash: Mapped[Decimal] = mapped_column(default=ZERO)
    """The sum of the client's ledger entries."""
    collateral: Mapped[Decimal] = mapped_column(default=ZERO)
    pending_withdrawals: Mapped[Decimal] = mapped_column(default=ZERO)
    reserved_cash: Mapped[Decimal] = mapped_column(default=ZERO)
    """The reservations of working CNC and option buys, which collateral cannot cover."""
    reserved_margin: Mapped[Decimal] = mapped_column(default=ZERO)
    """The reservations of all other working orders."""
    open_entry_count: Mapped[int] = mapped_column(default=0, server_default="0")
    """The number of working orders that have a reservation."""

    daily_loss_limit: Mapped[Decimal | None]
    is_kill_switch_on: Mapped[bool] = mapped_column(default=False)
    scheduled_daily_loss_limit: Mapped[Decimal | None]
    is_scheduled_kill_switch_on: Mapped[bool] = mapped_column(default=False)
    scheduled_limits_date: Mapped[date | None]
    """The day from which the scheduled limits replace the current ones. None if there are none."""


class LedgerKind(StrEnum):
    OPENING_BALANCE = "openingBalance"
    PAY_IN = "payIn"
    PAYOUT = "payout"
    TRADE = "trade"
    CHARGES = "charges"
    SETTLEMENT = "settlement"
    ADJUSTMENT = "adjustment"


class LedgerEntry(Base):
    """One movement of cash. Rows are only ever inserted."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(None, "client_id", "trading_date", "id"),
        Index(
            None,
            "client_id",
            "reference",
            unique=True,
            postgresql_where=text("reference IS NOT NULL"),
        ),
    )

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    kind: Mapped[LedgerKind]
    amount: Mapped[Decimal]
    """Positive for a credit."""
    balance: Mapped[Decimal]
    """The client's cash after this entry."""
    unsettled_amount: Mapped[Decimal]
    """The sale proceeds or profit that cannot be withdrawn on `trading_date`."""
    description: Mapped[str]
    reference: Mapped[str | None]
    """An idempotency key: a client has at most one entry with each."""
    trade_id: Mapped[BigInt | None] = mapped_column(ForeignKey("trades.id"))
    trading_date: Mapped[date]
    created_at: Mapped[datetime]

    trade: Mapped[Trade | None] = relationship()
