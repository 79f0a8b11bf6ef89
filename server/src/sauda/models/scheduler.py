from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sauda.models.base import Base

CHECKPOINT_ID = 1


class SchedulerCheckpoint(Base):
    """The single row that records how far the schedule has been executed."""

    __tablename__ = "scheduler_checkpoint"
    __table_args__ = (CheckConstraint(f"id = {CHECKPOINT_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    executed_until: Mapped[datetime]


class FailedJobRun(Base):
    """A run that raised. It is retried until it succeeds, and then the row is deleted."""

    __tablename__ = "failed_job_runs"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(primary_key=True)
    retry_at: Mapped[datetime]
