from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sauda.models.base import Base, BigInt
from sauda.models.order import Order


class NotificationKind(StrEnum):
    ALERT = "alert"
    GTT = "gtt"
    PROTECTION = "protection"
    REJECTION = "rejection"
    SQUARE_OFF = "squareOff"


class Notification(Base):
    """One message in a client's inbox."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "client_id", "id"),)

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"))
    order_id: Mapped[BigInt | None] = mapped_column(ForeignKey("orders.id"))
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(index=True)

    order: Mapped[Order | None] = relationship()
