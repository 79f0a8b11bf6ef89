import socket
from datetime import UTC, datetime
from unittest.mock import patch

import pytest
from click.testing import CliRunner

from dev.server.cli import parse_start_time, run_dev_server
from dev.server.seed.logins import describe_logins, seed_logins


@pytest.mark.parametrize("text", ["2027-01-11T18:00", "2027-01-11T12:30Z"])
def test_start_time_is_ist_unless_it_has_an_offset(text):
    assert parse_start_time(text) == datetime(2027, 1, 11, 12, 30, tzinfo=UTC)


def test_port_in_use_is_refused_before_the_database_is_reset():
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        patch("dev.server.cli.prepare_storage", side_effect=SystemExit) as prepare_storage,
    ):
        port = listener.getsockname()[1]
        result = CliRunner().invoke(run_dev_server, f"--reset --host 127.0.0.1 --port {port}")

    assert f"Cannot listen on 127.0.0.1:{port}" in result.output
    prepare_storage.assert_not_called()


def test_seeded_database_lists_its_logins(app_context):
    seed_logins()

    assert "SD1001" in describe_logins()


def test_unseeded_database_says_how_to_get_logins(app_context):
    assert "Add --reset" in describe_logins()
