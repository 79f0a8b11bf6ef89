"""Access to what the entry point handed to the running app."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Any, TypeVar, cast

from flask import current_app
from redis import Redis

from sauda.config import Config
from sauda.domain.time import get_ist_date
from sauda.ports import Dependencies

State = TypeVar("State")

EXTENSION_NAME = "sauda"


@dataclass(frozen=True)
class AppResources:
    config: Config
    dependencies: Dependencies
    redis: Redis
    state_by_factory: dict[Callable[[], Any], Any] = field(default_factory=dict)


def get_resources() -> AppResources:
    return cast(AppResources, current_app.extensions[EXTENSION_NAME])


def get_config() -> Config:
    return get_resources().config


def get_dependencies() -> Dependencies:
    return get_resources().dependencies


def get_now() -> datetime:
    return get_dependencies().clock.get_now()


def get_today() -> date:
    return get_ist_date(get_now())


def get_redis() -> Redis:
    return get_resources().redis


def build_redis_key(name: str) -> str:
    """Return the key or channel `name` under the deployment's prefix."""
    return f"{get_config().redis_prefix}:{name}"


def get_app_state(factory: Callable[[], State]) -> State:
    """Return the app's one instance of an in-memory cache or index, built on first use."""
    state_by_factory = get_resources().state_by_factory
    if factory not in state_by_factory:
        state_by_factory.setdefault(factory, factory())
    return cast(State, state_by_factory[factory])
