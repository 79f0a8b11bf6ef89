from decimal import Decimal

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sauda.models.base import Base


class ExpiryPrice(Base):
    """What the exchange settled an expired contract at. For an option, its intrinsic value."""

    __tablename__ = "expiry_prices"

    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"), primary_key=True)
    price: Mapped[Decimal]
