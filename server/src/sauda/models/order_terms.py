from decimal import Decimal

from sqlalchemy.orm import Mapped

from sauda.domain.enums import OrderType, Product, Side


class OrderTermColumns:
    """The fields of `OrderTerms` that an order and a basket's leg both store."""

    side: Mapped[Side]
    product: Mapped[Product]
    order_type: Mapped[OrderType]
    qty: Mapped[int]
    price: Mapped[Decimal | None]
    trigger: Mapped[Decimal | None]
    target: Mapped[Decimal | None]
    stop_loss: Mapped[Decimal | None]
