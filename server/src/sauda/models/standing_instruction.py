import uuid
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sauda.domain.enums import Side
from sauda.domain.standing_instructions import InstructionKind
from sauda.models.base import Base, BigInt
from sauda.models.instrument import Instrument
from sauda.models.order import Order


class InstructionStatus(StrEnum):
    ACTIVE = "active"
    TRIGGERED = "triggered"
    FAILED = "failed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class StandingInstruction(Base):
    """A GTT order or a price alert. It acts once, at whichever trigger trades first."""

    __tablename__ = "standing_instructions"
    __table_args__ = (
        UniqueConstraint("client_id", "client_instruction_id"),
        Index(None, "status", "expires_on"),
        CheckConstraint("COALESCE(lower_trigger, upper_trigger) > 0", name="has_trigger"),
    )

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    client_instruction_id: Mapped[uuid.UUID]
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"))
    kind: Mapped[InstructionKind]
    lower_trigger: Mapped[Decimal | None]
    upper_trigger: Mapped[Decimal | None]
    side: Mapped[Side | None]
    qty: Mapped[int | None]
    price: Mapped[Decimal | None]

    status: Mapped[InstructionStatus]
    outcome: Mapped[str | None]
    """How the instruction ended, in words for the client."""
    order_id: Mapped[BigInt | None] = mapped_column(ForeignKey("orders.id"))
    expires_on: Mapped[date]
    """The last date on which it can act."""
    updated_at: Mapped[datetime]

    instrument: Mapped[Instrument] = relationship(lazy="joined", innerjoin=True)
    order: Mapped[Order | None] = relationship()
