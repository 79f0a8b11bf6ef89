from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from sauda.models.base import Base, BigInt


class TriggerKind(StrEnum):
    BRACKET_TARGET = "bracketTarget"
    PROTECTION = "protection"
    STANDING_INSTRUCTION = "standingInstruction"


class PriceTrigger(Base):
    """A price level that acts once, when the instrument trades at it or beyond it."""

    __tablename__ = "price_triggers"
    __table_args__ = (Index(None, "token", "is_above", "price"), Index(None, "kind", "owner_id"))

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"))
    is_above: Mapped[bool]
    """True fires at `price` or higher; False at `price` or lower."""
    price: Mapped[Decimal]
    kind: Mapped[TriggerKind]
    owner_id: Mapped[BigInt]
    """The row that the trigger acts for, in the table that `kind` implies."""
