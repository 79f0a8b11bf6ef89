"""Hands a scan to a Celery worker, so that its CPU time never delays an order in the API."""

import uuid
from collections.abc import Sequence
from typing import Any

from sauda.domain.scanner.conditions import ScanCondition
from sauda.domain.universe import Universe
from sauda.errors import ApiError
from sauda.models.base import db
from sauda.schemas.scans import ScanDefinitionSchema, ScanResultSchema
from sauda.services.context import build_redis_key, get_redis
from sauda.services.scans.evaluation import evaluate_scan
from sauda.services.task_queue import enqueue_task

# Below the Redis client's socket timeout and the app's request timeout.
RESULT_TIMEOUT_SECONDS = 4
RESULT_LIFETIME_SECONDS = 30


def run_scan(universe: Universe, conditions: Sequence[ScanCondition]) -> bytes | str:
    """Queue the scan and wait for its `ScanResultSchema` as JSON."""
    run_id = uuid.uuid4().hex
    definition = ScanDefinitionSchema().dump({"universe": universe, "conditions": conditions})
    # Waiting must not hold one of the pool's database connections.
    db.session.close()
    enqueue_task("execute_scan", run_id, definition)
    # A list, because Celery's own result consumer cannot be shared by concurrent greenlets.
    reply = get_redis().blpop([_build_result_key(run_id)], timeout=RESULT_TIMEOUT_SECONDS)
    if reply is None:
        raise ApiError(503, "SCAN_TIMEOUT", "The scanner is busy. Try again in a moment.")
    return reply[1]


def execute_scan(run_id: str, definition: dict[str, Any]) -> None:
    result = evaluate_scan(**ScanDefinitionSchema().load(definition))
    key = _build_result_key(run_id)
    with get_redis().pipeline() as pipeline:
        pipeline.rpush(key, ScanResultSchema().dumps(result, separators=(",", ":")))
        pipeline.expire(key, RESULT_LIFETIME_SECONDS)
        pipeline.execute()


def _build_result_key(run_id: str) -> str:
    return build_redis_key(f"scan-results:{run_id}")
