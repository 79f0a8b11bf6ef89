from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Identity, Index, text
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
    __table_args__ = (
        Index(None, "client_id", "id"),
        Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
    )

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"))
    order_id: Mapped[BigInt | None] = mapped_column(ForeignKey("orders.id"))
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(index=True)
    mail_due_at: Mapped[datetime | None]
    """The time of the next attempt at its e-mail, or None once that is sent or abandoned."""

    order: Mapped[Order | None] = relationship()
