"""Events for one client's devices, carried over Redis to whichever process holds the socket."""

import json
from collections.abc import Mapping
from typing import Any

from sauda.services.context import build_redis_key, get_redis
from sauda.services.transactions import run_after_commit

CLIENT_EVENTS_CHANNEL = "client-events"
SESSION_ENDED_EVENT = "sessionEnded"


def publish_client_event(client_id: str, name: str, payload: Mapping[str, Any]) -> None:
    """Publish the JSON-ready `payload` once the enclosing transaction commits."""
    message = json.dumps({"clientId": client_id, "name": name, "payload": payload})
    run_after_commit(lambda: get_redis().publish(build_redis_key(CLIENT_EVENTS_CHANNEL), message))
