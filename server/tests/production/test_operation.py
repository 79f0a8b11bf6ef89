"""Start-up checks, logs, limits and monitoring of the production processes."""

import json
import subprocess
import sys
from contextlib import closing

import pytest
import requests
from sqlalchemy import select

from dev.deployment.deployment import open_deployment
from dev.deployment.roles import MODULE_COMMANDS
from dev.deployment.waiting import wait_until
from dev.fix_counterparty.counterparty import Counterparty
from sauda.models.base import db
from sauda.models.scheduler import SchedulerCheckpoint

REQUESTS_PER_MINUTE = 5


@pytest.fixture(scope="module")
def deployment(engine_executable, tmp_path_factory):
    directory = tmp_path_factory.mktemp("operation")
    with (
        closing(Counterparty(engine_executable, directory)) as counterparty,
        open_deployment(directory, counterparty) as deployment,
    ):
        deployment.environment["TRUSTED_PROXY_COUNT"] = "1"
        deployment.environment["REQUESTS_PER_MINUTE"] = str(REQUESTS_PER_MINUTE)
        yield deployment


@pytest.fixture(scope="module")
def api(deployment):
    return deployment.start_processes("api")[0]


def get_from(address, url, **headers):
    return requests.get(url, headers={"X-Forwarded-For": address} | headers, timeout=60)


def read_log(process):
    return [json.loads(line) for line in process.log_path.read_text().splitlines()]


@pytest.mark.parametrize("role", ["api", "gateway", "worker"])
def test_start_up_names_every_invalid_setting_without_its_value(deployment, role):
    environment = deployment.environment | {"SECRET_KEY": "hunter2", "REDIS_URL": ""}

    result = subprocess.run(
        [sys.executable, "-m", *MODULE_COMMANDS[role].format(port=0).split()],
        env=environment,
        cwd=deployment.directory,
        capture_output=True,
        text=True,
        timeout=120,
    )

    assert result.returncode == 1
    assert "SECRET_KEY: Shorter than minimum length 32." in result.stderr
    assert "REDIS_URL: Missing data" in result.stderr
    assert "hunter2" not in result.stderr


def test_request_is_logged_as_json_with_its_id_and_the_address_from_the_proxy(api):
    response = get_from("127.0.0.9, 127.0.0.2", f"{api.url}/broker?private=1")

    request_id = response.headers["X-Request-ID"]
    (entry,) = [entry for entry in read_log(api) if entry.get("request_id") == request_id]
    assert (entry["path"], entry["status"]) == ("/broker", 200)
    assert entry["remote_address"] == "127.0.0.2"


def test_request_id_of_the_proxy_is_kept(api):
    response = get_from("127.0.0.3", f"{api.url}/health", **{"X-Request-ID": "proxy-123456"})

    assert response.headers["X-Request-ID"] == "proxy-123456"


def test_rate_limit_of_an_address_spares_signed_in_clients_behind_it(deployment, api):
    url = f"{api.url}/client"
    authorization = f"Bearer {deployment.create_client().session_token}"

    responses = [get_from("127.0.0.4", url) for _ in range(REQUESTS_PER_MINUTE + 1)]

    assert [response.status_code for response in responses[-2:]] == [401, 429]
    assert int(responses[-1].headers["Retry-After"]) <= 60
    assert get_from("127.0.0.4", url, Authorization=authorization).status_code == 200


def test_oversized_body_is_refused(api):
    response = requests.post(f"{api.url}/auth/code", json={"clientId": "A" * 70_000}, timeout=60)

    assert response.status_code == 413


def test_metrics_are_served_only_on_the_monitoring_port(api):
    assert get_from("127.0.0.5", f"{api.url}/metrics").status_code == 404
    assert api.read_metric("sauda_http_request_seconds_count") >= 1


def test_api_process_exits_cleanly_on_sigterm(deployment):
    (api,) = deployment.start_processes("api")

    assert api.stop() == 0


def test_beat_and_worker_run_the_scheduler(deployment):
    worker, beat = deployment.start_processes("worker", "beat")

    def has_scheduler_run():
        with deployment.seeding_app.app_context():
            return db.session.scalar(select(SchedulerCheckpoint.executed_until))

    wait_until(has_scheduler_run)
    assert "ERROR" not in {entry["level"] for entry in read_log(worker) + read_log(beat)}
    assert (beat.stop(), worker.stop()) == (0, 0)
