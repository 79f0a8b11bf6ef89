from typing import Any

from celery import shared_task

from sauda.services.scans import runs


@shared_task(name="execute_scan", expires=runs.RESULT_TIMEOUT_SECONDS)
def execute_scan(run_id: str, definition: dict[str, Any]) -> None:
    runs.execute_scan(run_id, definition)
