import time
from collections.abc import Callable
from typing import TypeVar

Value = TypeVar("Value")


def wait_until(
    condition: Callable[[], Value | None],
    *,
    timeout_seconds: float = 120,
    interval_seconds: float = 0.05,
) -> Value:
    """Return the first truthy value of `condition`. The timeout only ends a hang."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition!r} was false for {timeout_seconds} s")
        time.sleep(interval_seconds)
    return value
