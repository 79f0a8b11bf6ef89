from dataclasses import fields
from decimal import Decimal

from sqlalchemy import ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from sauda.domain.enums import OrderType, Product, Side
from sauda.domain.orders.terms import OrderTerms
from sauda.models.base import Base, BigInt
from sauda.models.instrument import Instrument

MAX_LEG_COUNT = 20


class Basket(Base):
    """Orders that a client saved to place together. A basket itself reserves nothing."""

    __tablename__ = "baskets"
    __table_args__ = (UniqueConstraint("client_id", "name"),)

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    name: Mapped[str]

    legs: Mapped[list["BasketLeg"]] = relationship(
        lazy="selectin", cascade="all, delete-orphan", order_by="BasketLeg.id"
    )


class BasketLeg(Base):
    __tablename__ = "basket_legs"

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    basket_id: Mapped[BigInt] = mapped_column(ForeignKey("baskets.id"), index=True)
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"))
    side: Mapped[Side]
    product: Mapped[Product]
    order_type: Mapped[OrderType]
    qty: Mapped[int]
    price: Mapped[Decimal | None]
    trigger: Mapped[Decimal | None]
    target: Mapped[Decimal | None]
    stop_loss: Mapped[Decimal | None]
    amo_product: Mapped[Product | None]

    terms: Mapped[OrderTerms] = composite(*(field.name for field in fields(OrderTerms)))
    instrument: Mapped[Instrument] = relationship(lazy="joined", innerjoin=True)
