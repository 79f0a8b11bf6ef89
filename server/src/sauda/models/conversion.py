import uuid
from datetime import date

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sauda.domain.enums import Product
from sauda.models.base import Base, BigInt


class Conversion(Base):
    """A quantity that the client moved between two products of one instrument."""

    __tablename__ = "conversions"
    __table_args__ = (Index(None, "trading_date", "client_id"),)

    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"), primary_key=True)
    client_conversion_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"))
    from_product: Mapped[Product]
    to_product: Mapped[Product]
    qty: Mapped[BigInt]
    trading_date: Mapped[date]
