"""An in-process cache for the small tables that the back office edits and every order reads."""

import time
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any, TypeVar, cast

from sauda.services.context import get_app_state

Value = TypeVar("Value")

# The longest delay before an edit made by one process takes effect in the others.
TTL_SECONDS = 60


@dataclass
class ReferenceCache:
    entries: dict[Callable[[], Any], tuple[float, Any]] = field(default_factory=dict)


def get_cached(load_value: Callable[[], Value]) -> Value:
    """Return the result of `load_value`, which must hold no ORM objects."""
    entries = get_app_state(ReferenceCache).entries
    entry = entries.get(load_value)
    if entry is None or entry[0] <= time.monotonic():
        entry = entries[load_value] = (time.monotonic() + TTL_SECONDS, load_value())
    return cast(Value, entry[1])


def clear_reference_cache() -> None:
    get_app_state(ReferenceCache).entries.clear()
