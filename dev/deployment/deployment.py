"""The production layout on loopback, with QuickFIX as the exchange.

Only this process loads dev/: it writes clients, sessions and instruments into the database that
the production processes use.
"""

import secrets
from collections.abc import Iterator
from contextlib import ExitStack, closing, contextmanager
from dataclasses import dataclass, replace
from datetime import datetime, time, timedelta
from pathlib import Path
from time import sleep
from typing import Any

from flask_migrate import upgrade

from dev.deployment.environment import build_environment
from dev.deployment.roles import ServerProcess
from dev.deployment.waiting import wait_until
from dev.fix_counterparty.counterparty import Counterparty
from dev.server.app import create_dev_app
from dev.server.config import build_dev_config
from dev.server.storage import (
    create_database_if_missing,
    delete_redis_keys,
    drop_database,
    replace_database_name,
)
from sauda.config import Config
from sauda.domain.enums import Segment
from sauda.domain.time import IST
from sauda.models.base import db
from sauda.models.calendar import SpecialSession
from sauda.services.transactions import transaction

# Production runs on the real clock, and the trading day and clients' sessions end at these times.
IST_BOUNDARY_TIMES = (time(0), time(6))


@dataclass(frozen=True)
class Credentials:
    client_id: str
    session_token: str


class Deployment:
    def __init__(self, config: Config, counterparty: Counterparty, directory: Path) -> None:
        self.counterparty = counterparty
        self.directory = directory
        self.environment = build_environment(config, counterparty.port)
        self.processes: list[ServerProcess] = []
        self.seeding_app = create_dev_app(config)

    def create_client(self, cash: int = 1_000_000) -> Credentials:
        client_id = self._post_control_request("/dev/clients", {"plan": "flat", "cash": str(cash)})[
            "clientId"
        ]
        return Credentials(
            client_id, self._post_control_request("/dev/sessions", {"clientId": client_id})["token"]
        )

    def create_instrument(self, symbol: str, ltp: int) -> str:
        """List a share on both sides and return its token. Call it before a gateway starts."""
        self.counterparty.publish_trade(symbol, ltp)
        return str(
            self._post_control_request("/dev/instruments", {"symbol": symbol, "ltp": str(ltp)})[
                "token"
            ]
        )

    def start_processes(self, *roles: str) -> list[ServerProcess]:
        """Start one process for each of `roles`, and return them once all are ready."""
        first_index = len(self.processes)
        for index, role in enumerate(roles, first_index):
            log_path = self.directory / f"{index}-{role}.log"
            self.processes.append(ServerProcess(role, log_path, self.environment))
        for process in self.processes[first_index:]:
            process.wait_until_ready()
        if "gateway" in roles:
            self.wait_for_active_gateway()
        return self.processes[first_index:]

    def list_processes(self, role: str) -> list[ServerProcess]:
        return [process for process in self.processes if process.role == role]

    def wait_for_active_gateway(self) -> ServerProcess:
        def find_active_gateway() -> ServerProcess | None:
            for gateway in self.list_processes("gateway"):
                if gateway.is_ready() and gateway.read_metric("sauda_fix_logged_on") == 2:
                    return gateway
            return None

        return wait_until(find_active_gateway, interval_seconds=0.2)

    def close(self) -> None:
        for process in self.processes:
            process.kill()
        with self.seeding_app.app_context():
            db.engine.dispose()

    def _post_control_request(self, path: str, body: dict[str, str]) -> Any:
        response = self.seeding_app.test_client().post(path, json=body)
        if response.status_code != 201:
            raise RuntimeError(f"POST {path} gave {response.status_code}: {response.text}")
        return response.json


@contextmanager
def open_deployment(
    directory: Path,
    counterparty: Counterparty,
    *,
    max_duration: timedelta = timedelta(minutes=3),
    **config_overrides: Any,
) -> Iterator[Deployment]:
    """Yield a deployment with a database and Redis prefix of its own and every market open."""
    _wait_past_boundaries(max_duration)
    name = f"sauda_deployment_{secrets.token_hex(4)}"
    config = replace(build_dev_config(directory / "storage"), **config_overrides)
    config = replace(
        config,
        database_url=replace_database_name(config.database_url, name),
        redis_prefix=name,
        secret_key=secrets.token_hex(),
    )
    with ExitStack() as cleanup:
        create_database_if_missing(config.database_url)
        cleanup.callback(drop_database, config.database_url)
        cleanup.callback(delete_redis_keys, config.redis_url, name)
        deployment = cleanup.enter_context(closing(Deployment(config, counterparty, directory)))
        with deployment.seeding_app.app_context():
            upgrade()
            _open_markets_all_day()
        yield deployment


def _wait_past_boundaries(max_duration: timedelta) -> None:
    now = datetime.now(IST)
    for boundary_time in IST_BOUNDARY_TIMES:
        time_left = (datetime.combine(now.date(), boundary_time, IST) - now) % timedelta(days=1)
        if time_left < max_duration:
            print(f"Waiting {time_left} for {boundary_time:%H:%M} IST to pass", flush=True)
            sleep(time_left.total_seconds() + 1)


def _open_markets_all_day() -> None:
    with transaction():
        for segment in Segment:
            db.session.merge(
                SpecialSession(
                    segment=segment,
                    trading_date=datetime.now(IST).date(),
                    opens_at=time(0),
                    square_off_at=time(23, 59, 58),
                    closes_at=time(23, 59, 59),
                )
            )
