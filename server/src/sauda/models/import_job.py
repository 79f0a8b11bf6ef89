import uuid
from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sauda.models.base import Base


class ImportStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class ImportJob(Base):
    """A file that the back office uploaded. The file is stored under the job's ID."""

    __tablename__ = "import_jobs"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    kind: Mapped[str]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.QUEUED)
    row_count: Mapped[int] = mapped_column(default=0)
    skipped_row_count: Mapped[int] = mapped_column(default=0)
    message: Mapped[str | None]
    row_errors: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    created_at: Mapped[datetime]
