from datetime import date
from decimal import Decimal

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sauda.domain.orders.pricing import calculate_average_price
from sauda.models.base import Base, BigInt
from sauda.models.instrument import Instrument


class Holding(Base):
    """Shares bought on earlier days. A sale leaves the holding when it fills."""

    __tablename__ = "holdings"
    __table_args__ = (
        # For a token that its statistics lack, PostgreSQL prefers this index to the primary key.
        # Without client_id, finding one holding would then read every holder's row.
        Index(None, "token", "client_id"),
        CheckConstraint(
            "t1_qty >= 0 AND collateral_qty >= 0 AND t1_qty + collateral_qty <= qty",
            name="quantities",
        ),
    )

    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"), primary_key=True)
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"), primary_key=True)
    qty: Mapped[BigInt]
    """The total, of which `t1_qty` and `collateral_qty` are parts."""
    t1_qty: Mapped[BigInt] = mapped_column(default=0)
    t1_settles_on: Mapped[date | None]
    collateral_qty: Mapped[BigInt] = mapped_column(default=0)
    cost: Mapped[Decimal]
    """What `qty` cost in all, in rupees."""
    last_buy_date: Mapped[date | None]
    """The latest session that added shares. Its P&L starts from their cost, not from a close."""
    last_buy_qty: Mapped[BigInt] = mapped_column(server_default="0")
    last_buy_cost: Mapped[Decimal] = mapped_column(server_default="0")

    instrument: Mapped[Instrument] = relationship(lazy="joined", innerjoin=True)

    @property
    def avg_cost(self) -> Decimal:
        return calculate_average_price(self.cost, self.qty, Decimal(1))
