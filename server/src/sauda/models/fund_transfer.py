import uuid
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sauda.models.base import Base, BigInt


class TransferDirection(StrEnum):
    IN = "in"
    OUT = "out"


class TransferMethod(StrEnum):
    UPI = "UPI"
    BANK = "bank"


class TransferStatus(StrEnum):
    INITIATED = "initiated"
    PROCESSING = "processing"
    SUCCESS = "success"
    FAILED = "failed"


# Literal SQL, because PostgreSQL cannot match a partial index against bound parameters.
IS_UNRESOLVED = text("fund_transfers.status IN ('initiated', 'processing')")


class FundTransfer(Base):
    __tablename__ = "fund_transfers"
    __table_args__ = (
        UniqueConstraint("client_id", "client_transfer_id"),
        Index(None, "client_id", "id"),
        Index("ix_fund_transfers_unresolved", "direction", "id", postgresql_where=IS_UNRESOLVED),
        CheckConstraint("amount > 0", name="positive"),
    )

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    client_transfer_id: Mapped[uuid.UUID]
    direction: Mapped[TransferDirection]
    method: Mapped[TransferMethod]
    amount: Mapped[Decimal]
    """The requested amount, until the bank confirms a pay-in of another."""
    status: Mapped[TransferStatus]
    ref: Mapped[str] = mapped_column(unique=True)
    """Our reference, which the bank quotes in its confirmation."""
    bank_reference: Mapped[str | None]
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
