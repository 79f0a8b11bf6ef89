"""The production processes, started with the commands in docs/operations.md."""

import sys
from collections.abc import Mapping
from pathlib import Path

import requests
from prometheus_client.parser import text_string_to_metric_families

from dev.deployment.process import ChildProcess, find_free_port
from dev.deployment.waiting import wait_until

_GUNICORN = "gunicorn --config python:sauda.production.gunicorn_config --bind 127.0.0.1:{port}"
_CELERY = "celery --quiet --app sauda.production.celery_app"
MODULE_COMMANDS = {
    "api": _GUNICORN,
    "realtime": _GUNICORN,
    "gateway": "sauda.production.gateway",
    "worker": f"{_CELERY} worker --without-gossip --without-mingle --concurrency 2",
    "beat": f"{_CELERY} beat",
}
MONITORED_ROLES = ("api", "realtime", "gateway")
TIMEOUT_SECONDS = 60


class ServerProcess(ChildProcess):
    def __init__(self, role: str, log_path: Path, environment: Mapping[str, str]) -> None:
        self.role = role
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        metrics_port = find_free_port()
        self.monitoring_url = f"http://127.0.0.1:{metrics_port}"
        super().__init__(
            [sys.executable, "-m", *MODULE_COMMANDS[role].format(port=self.port).split()],
            log_path,
            {**environment, "METRICS_PORT": str(metrics_port)},
        )

    def is_ready(self) -> bool:
        self.check_running()
        if self.role not in MONITORED_ROLES:
            return True
        try:
            return requests.get(f"{self.monitoring_url}/ready", timeout=TIMEOUT_SECONDS).ok
        except requests.ConnectionError:
            return False

    def wait_until_ready(self) -> None:
        wait_until(self.is_ready, interval_seconds=0.2)

    def read_metric(self, name: str) -> float:
        """Return the sum of the samples called `name`."""
        text = requests.get(f"{self.monitoring_url}/metrics", timeout=TIMEOUT_SECONDS).text
        return sum(
            sample.value
            for family in text_string_to_metric_families(text)
            for sample in family.samples
            if sample.name == name
        )
