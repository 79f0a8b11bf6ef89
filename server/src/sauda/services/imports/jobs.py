"""Uploaded files, which a worker imports while the back office polls for the outcome."""

import uuid
from dataclasses import asdict
from pathlib import Path
from typing import Any

from sqlalchemy import update
from werkzeug.datastructures import FileStorage

from sauda.adapters.files.errors import InvalidFileError
from sauda.errors import NotFoundError
from sauda.models.base import db
from sauda.models.import_job import ImportJob, ImportStatus
from sauda.services.context import get_config, get_now
from sauda.services.imports.importers import import_file
from sauda.services.task_queue import enqueue_task
from sauda.services.transactions import transaction


def create_import_job(kind: str, upload: FileStorage) -> ImportJob:
    job = ImportJob(id=uuid.uuid4(), kind=kind, created_at=get_now())
    path = _get_upload_path(job.id)
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    upload.save(path)
    with transaction():
        db.session.add(job)
    # Outside the transaction, so that the caller learns of a failure to queue.
    enqueue_task("run_import_job", str(job.id))
    return get_import_job(job.id)


def get_import_job(job_id: uuid.UUID) -> ImportJob:
    job = db.session.get(ImportJob, job_id, populate_existing=True)
    if job is None:
        raise NotFoundError("import")
    return job


def run_import_job(job_id: uuid.UUID) -> None:
    kind = get_import_job(job_id).kind
    _update_job(job_id, status=ImportStatus.RUNNING)
    try:
        result = import_file(
            kind, _get_upload_path(job_id), lambda count: _update_job(job_id, row_count=count)
        )
    except InvalidFileError as error:
        row_errors = [asdict(row_error) for row_error in error.row_errors]
        _fail_job(job_id, str(error), row_errors)
    except Exception:
        _fail_job(job_id, "The import stopped on a server error; see the worker's log.", [])
        raise
    else:
        _update_job(job_id, status=ImportStatus.SUCCEEDED, **asdict(result))


def _fail_job(job_id: uuid.UUID, message: str, row_errors: list[dict[str, Any]]) -> None:
    _update_job(
        job_id, status=ImportStatus.FAILED, row_count=0, message=message, row_errors=row_errors
    )


def _update_job(job_id: uuid.UUID, **values: Any) -> None:
    # A connection of its own makes progress visible while the import's transaction is open.
    with db.engine.begin() as connection:
        connection.execute(update(ImportJob).where(ImportJob.id == job_id).values(values))


def _get_upload_path(job_id: uuid.UUID) -> Path:
    return get_config().storage_directory / "imports" / str(job_id)
