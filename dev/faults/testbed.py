"""The system under test, and the faults that can be injected into it."""

import random
import time
from collections.abc import Callable
from contextlib import ExitStack, closing
from datetime import timedelta
from pathlib import Path

from dev.deployment.deployment import open_deployment
from dev.deployment.roles import ServerProcess
from dev.faults.market import RandomMarket
from dev.faults.storage_servers import TemporaryPostgres, TemporaryRedis
from dev.faults.unreliable_proxy import UnreliableProxy
from dev.fix_counterparty.counterparty import Counterparty
from dev.fix_counterparty.engine import compile_engine

ROLES = ("api", "api", "realtime", "realtime", "gateway", "gateway", "worker", "beat")
MAX_OUTAGE_SECONDS = 4
# Per chunk. A socket carries several chunks a second, and a request only a few in all.
API_FAULT_PROBABILITY = 0.005
SOCKET_FAULT_PROBABILITY = 0.0005


class Testbed:
    def __init__(
        self, cleanup: ExitStack, directory: Path, generator: random.Random, timeout: timedelta
    ) -> None:
        self._generator = generator
        self._postgres = cleanup.enter_context(closing(TemporaryPostgres(directory)))
        self._redis = cleanup.enter_context(closing(TemporaryRedis(directory)))
        counterparty = Counterparty(compile_engine(directory), directory)
        cleanup.callback(counterparty.close)
        self.deployment = cleanup.enter_context(
            open_deployment(
                directory,
                counterparty,
                max_duration=timeout,
                database_url=self._postgres.url,
                redis_url=self._redis.url,
            )
        )
        self.market = RandomMarket(self.deployment)
        self._fix_proxy = UnreliableProxy([counterparty.port], generator)
        for name in ("FIX_ORDERS_PORT", "FIX_FEED_PORT"):
            self.deployment.environment[name] = str(self._fix_proxy.port)
        self.deployment.start_processes(*ROLES)
        self.api_proxy, self.realtime_proxy = (
            UnreliableProxy([each.port for each in self.deployment.list_processes(role)], generator)
            for role in ("api", "realtime")
        )
        self.faults: dict[str, Callable[[], None]] = {
            "kill the active gateway": lambda: self._kill(
                self.deployment.wait_for_active_gateway()
            ),
            "kill an API process": lambda: self._kill_any("api"),
            "kill a realtime process": lambda: self._kill_any("realtime"),
            "kill the worker": lambda: self._kill_any("worker"),
            "crash PostgreSQL": lambda: self._crash(self._postgres),
            "kill Redis": lambda: self._crash(self._redis),
            "drop the FIX connections": self._fix_proxy.drop_connections,
            "drop the clients' connections": self._drop_client_connections,
        }

    def set_links_unreliable(self, is_unreliable: bool) -> None:
        self.api_proxy.fault_probability = API_FAULT_PROBABILITY * is_unreliable
        self.realtime_proxy.fault_probability = SOCKET_FAULT_PROBABILITY * is_unreliable

    def _kill_any(self, role: str) -> None:
        self._kill(self._generator.choice(self.deployment.list_processes(role)))

    def _kill(self, process: ServerProcess) -> None:
        process.check_running()  # A restart must not hide a process that an earlier fault ended.
        process.kill()
        self._wait_out_outage()
        process.start()
        process.wait_until_ready()

    def _crash(self, server: TemporaryPostgres | TemporaryRedis) -> None:
        server.close()
        try:
            self._wait_out_outage()
        finally:
            server.start()

    def _drop_client_connections(self) -> None:
        self.api_proxy.drop_connections()
        self.realtime_proxy.drop_connections()

    def _wait_out_outage(self) -> None:
        time.sleep(self._generator.uniform(0, MAX_OUTAGE_SECONDS))
