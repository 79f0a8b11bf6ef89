from datetime import datetime

from sqlalchemy import ARRAY, Enum, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sauda.domain.enums import ClientStatus, Segment, Theme
from sauda.models.base import Base
from sauda.models.plan import Plan


class Client(Base):
    __tablename__ = "clients"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    status: Mapped[ClientStatus] = mapped_column(default=ClientStatus.ACTIVE)
    plan_id: Mapped[str] = mapped_column(ForeignKey("plans.id"))
    segments_enabled: Mapped[list[Segment]] = mapped_column(
        ARRAY(Enum(Segment, native_enum=False, length=32))
    )
    pan: Mapped[str]
    phone_number: Mapped[str | None]
    email: Mapped[str | None]

    pin_hash: Mapped[str | None]
    failed_pin_count: Mapped[int] = mapped_column(default=0)
    pin_locked_until: Mapped[datetime | None]

    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    data_saver: Mapped[bool] = mapped_column(default=False)
    hints_on: Mapped[bool] = mapped_column(default=True)

    plan: Mapped[Plan] = relationship()
