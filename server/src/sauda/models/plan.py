from decimal import Decimal

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sauda.domain.enums import Exchange, FeeKind, Segment
from sauda.models.base import Base


class FeeRule(Base):
    __tablename__ = "fee_rules"
    __table_args__ = (CheckConstraint("amount >= 0 AND cap >= 0", name="not_negative"),)

    plan_id: Mapped[str] = mapped_column(ForeignKey("plans.id"), primary_key=True)
    exchange: Mapped[Exchange] = mapped_column(primary_key=True)
    segment: Mapped[Segment] = mapped_column(primary_key=True)
    kind: Mapped[FeeKind]
    amount: Mapped[Decimal]
    """Rupees for a flat fee; a percentage of the order's value for a percent fee."""
    cap: Mapped[Decimal | None]


class Plan(Base):
    __tablename__ = "plans"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    depository_charge: Mapped[Decimal]
    """Rupees before GST, once for each share sold from holdings on a day."""

    fee_rules: Mapped[list[FeeRule]] = relationship(order_by=(FeeRule.segment, FeeRule.exchange))
