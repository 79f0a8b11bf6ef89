"""Each test gets the real app on an emptied PostgreSQL database and Redis prefix of its own."""

import os
import subprocess
from dataclasses import replace
from unittest.mock import patch

import pytest
from flask import current_app, request
from flask_migrate import upgrade

from dev.server.app import create_dev_app
from dev.server.config import build_dev_config
from dev.server.gateway import drain_gateway
from dev.server.storage import (
    create_database_if_missing,
    delete_redis_keys,
    drop_database,
    replace_database_name,
)
from sauda.models.base import db
from tests.support.database import read_rows, restore_rows
from tests.support.server import START_TIME, HttpCaller, Server


@pytest.fixture(scope="session")
def config(tmp_path_factory):
    config = build_dev_config(tmp_path_factory.mktemp("storage"))
    name = f"sauda_test_{os.getpid()}"
    database_url = replace_database_name(config.database_url, name)
    drop_database(database_url)
    create_database_if_missing(database_url)
    yield replace(config, database_url=database_url, redis_prefix=name)
    drop_database(database_url)


@pytest.fixture(scope="session")
def migrated_rows(config):
    with create_dev_app(config).app_context():
        upgrade()
        rows = read_rows()
        db.engine.dispose()
    return rows


@pytest.fixture(scope="session", autouse=True)
def extend_feed_timeout():
    """The gateway cycles only after a write here, so a slow test would read as a feed outage."""
    with patch("sauda.services.quotes.feed_state.LIVE_SEGMENTS_TTL_SECONDS", 3600):
        yield


def drain_gateway_after_write(response):
    """Stand in for the gateway process, so the exchange has answered when a request returns."""
    is_held = current_app.config.get("IS_GATEWAY_HELD")
    if request.method != "GET" and response.status_code < 400 and not is_held:
        # A context of its own has its own database session, as the real gateway does.
        with current_app.app_context():
            drain_gateway()
    return response


@pytest.fixture
def app(config, migrated_rows):
    app = create_dev_app(config)
    app.after_request(drain_gateway_after_write)
    yield app
    with app.app_context():
        restore_rows(migrated_rows)
        db.engine.dispose()
    delete_redis_keys(config.redis_url, config.redis_prefix)


@pytest.fixture
def server(app):
    server = Server(app)
    server.stand_ins.clock.set_now(START_TIME)
    return server


@pytest.fixture
def client(server):
    """A signed-in client on the zero plan with Rs 1,00,000."""
    return server.create_client(cash="100000")


@pytest.fixture
def back_office(server, config):
    return HttpCaller(server.app, headers={"X-Api-Key": config.back_office_api_key})


@pytest.fixture
def app_context(server):
    """For calling services directly. Requests inside it share its database session."""
    with server.app.app_context():
        yield


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for 127.0.0.1, with its key."""
    path = tmp_path / "loopback.pem"
    command = "openssl req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=test"
    options = ["-addext", "subjectAltName=IP:127.0.0.1", "-keyout", path, "-out", path]
    subprocess.run([*command.split(), *options], check=True, capture_output=True)
    return path
