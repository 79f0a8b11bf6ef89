"""Runs the gateway's cycle, which in production has a process of its own."""

from threading import RLock

from sauda.services.context import get_app_state
from sauda.services.gateway import run_gateway_cycle


def lock_gateway() -> RLock:
    """Return the lock that keeps requests and the background loop from cycling at once."""
    return get_app_state(RLock)


def drain_gateway() -> None:
    """Cycle until every tick, command and report has been handled."""
    with lock_gateway():
        while run_gateway_cycle():
            pass
