from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sauda.models.base import Base


class CorporateActionKind(StrEnum):
    SPLIT = "split"
    BONUS = "bonus"


class CorporateAction(Base):
    """From `ex_date`, every `shares_before` shares are `shares_after` shares.

    A bonus of 1 for 2 is 2 and 3. A split of a Rs 10 share into Rs 2 shares is 1 and 5.
    """

    __tablename__ = "corporate_actions"
    __table_args__ = (
        CheckConstraint("0 < shares_before AND shares_before < shares_after", name="ratio"),
    )

    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"), primary_key=True)
    ex_date: Mapped[date] = mapped_column(primary_key=True)
    kind: Mapped[CorporateActionKind] = mapped_column(primary_key=True)
    shares_before: Mapped[int]
    shares_after: Mapped[int]
    applied_at: Mapped[datetime | None]
