from datetime import datetime
from decimal import Decimal

from sqlalchemy import Identity
from sqlalchemy.orm import Mapped, mapped_column

from sauda.domain.exchange_messages import ReportKind
from sauda.models.base import Base, BigInt


class FailedReport(Base):
    """An execution report that could not be applied. The gateway retries it until it can."""

    __tablename__ = "failed_reports"

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    kind: Mapped[ReportKind]
    request_id: Mapped[str]
    execution_id: Mapped[str]
    ts: Mapped[datetime]
    fill_qty: Mapped[BigInt]
    fill_price: Mapped[Decimal | None]
    cumulative_qty: Mapped[BigInt]
    reason: Mapped[str | None]
    revised_execution_id: Mapped[str | None]
    leaves_qty: Mapped[BigInt] = mapped_column(server_default="0")
    error: Mapped[str]
    attempted_at: Mapped[datetime] = mapped_column(index=True)
