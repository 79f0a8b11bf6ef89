from datetime import date
from decimal import Decimal

from sqlalchemy import ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sauda.domain.enums import Product
from sauda.models.base import Base, BigInt
from sauda.models.instrument import Instrument


class ExpiredPosition(Base):
    """A position as it stood at expiry, kept so that the exchange's price can correct it."""

    __tablename__ = "expired_positions"

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"), index=True)
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"), index=True)
    product: Mapped[Product]
    trading_date: Mapped[date]
    net_qty: Mapped[BigInt]
    price: Mapped[Decimal]
    """The price that the ledger reflects so far."""

    instrument: Mapped[Instrument] = relationship(lazy="joined", innerjoin=True)
