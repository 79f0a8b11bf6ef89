from dataclasses import fields

from sqlalchemy import ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from sauda.domain.enums import Product
from sauda.domain.orders.terms import OrderTerms
from sauda.models.base import Base, BigInt
from sauda.models.instrument import Instrument
from sauda.models.order_terms import OrderTermColumns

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


class BasketLeg(OrderTermColumns, Base):
    __tablename__ = "basket_legs"

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    basket_id: Mapped[BigInt] = mapped_column(ForeignKey("baskets.id"), index=True)
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"))
    amo_product: Mapped[Product | None]

    terms: Mapped[OrderTerms] = composite(*(field.name for field in fields(OrderTerms)))
    instrument: Mapped[Instrument] = relationship(lazy="joined", innerjoin=True)
