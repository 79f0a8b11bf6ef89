from typing import Any, cast

from celery import Celery
from flask import current_app

from sauda.services.transactions import run_after_commit


def get_celery() -> Celery:
    return cast(Celery, current_app.extensions["celery"])


def enqueue_task(task_name: str, *arguments: Any) -> None:
    """Queue the Celery task named `task_name` once the enclosing transaction commits."""
    task = get_celery().tasks[task_name]
    run_after_commit(lambda: task.delay(*arguments))
