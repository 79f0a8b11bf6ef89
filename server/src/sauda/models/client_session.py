import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sauda.models.base import Base
from sauda.models.client import Client


class SignInCode(Base):
    """The one code that a client can sign in with now."""

    __tablename__ = "sign_in_codes"

    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class ClientSession(Base):
    """One signed-in device. Deleting the row ends its token."""

    __tablename__ = "client_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"), index=True)
    device_name: Mapped[str]
    is_pin_verified: Mapped[bool]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    client: Mapped[Client] = relationship(lazy="joined", innerjoin=True)
