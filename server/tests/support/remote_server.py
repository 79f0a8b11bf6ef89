"""A dev server in another process, over real HTTP and WebSocket connections."""

import os
import re
import sys
from contextlib import closing, contextmanager, suppress
from datetime import datetime, timedelta
from pathlib import Path

import requests

from dev.deployment.event_socket import EventSocket
from dev.deployment.process import ChildProcess, find_free_port
from dev.deployment.waiting import wait_until

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
TIMEOUT_SECONDS = 60
STARTUP_TIMEOUT_SECONDS = 600


class RemoteServer:
    def __init__(self, url, process):
        self.url = url
        self.process = process

    def is_ready(self):
        self.process.check_running()
        with suppress(requests.ConnectionError):
            return requests.get(f"{self.url}/health", timeout=TIMEOUT_SECONDS).ok

    def send_request(self, method, path, body=None, token="", **query):
        headers = {"Authorization": f"Bearer {token}"}
        response = requests.request(
            method,
            self.url + path,
            json=body,
            params=query,
            headers=headers,
            timeout=TIMEOUT_SECONDS,
        )
        assert response.ok, response.text
        return response.json() if response.content else None

    def get(self, path, token="", **query):
        return self.send_request("GET", path, None, token, **query)

    def post(self, path, body=None, token=""):
        return self.send_request("POST", path, body, token)

    def create_client(self, **fields):
        return self.post("/dev/clients", {"cash": "100000", **fields})["clientId"]

    def create_session(self, client_id=None):
        return self.post("/dev/sessions", {"clientId": client_id or self.create_client()})["token"]

    def sign_in_with_code(self, client_id):
        """Return a token that has not passed the PIN step."""
        self.post("/auth/code", {"clientId": client_id})
        message = self.get("/dev/messages", clientId=client_id)["items"][0]
        code = re.search(r"\d{6}", message["body"])[0]
        return self.post("/auth/verify", {"clientId": client_id, "code": code})["token"]

    def expire_sessions(self):
        now = datetime.fromisoformat(self.get("/dev/clock")["now"])
        self.post("/dev/clock", {"now": (now + timedelta(days=7)).isoformat()})

    def open_socket(self, session_token, tokens=()):
        return closing(EventSocket(self.url, session_token, tokens, TIMEOUT_SECONDS))


@contextmanager
def run_remote_server(log_directory, *options):
    """Run the dev server with `options` on a temporary database. A logged traceback fails."""
    port = find_free_port()
    process = ChildProcess(
        [
            sys.executable,
            "-m",
            "dev.server",
            "--temporary",
            "--host=127.0.0.1",
            f"--port={port}",
            *options,
        ],
        log_directory / "server.log",
        {**os.environ, "PYTHONPATH": str(REPOSITORY_DIRECTORY)},
    )
    try:
        remote = RemoteServer(f"http://127.0.0.1:{port}", process)
        wait_until(remote.is_ready, timeout_seconds=STARTUP_TIMEOUT_SECONDS)
        yield remote
        log_text = process.log_path.read_text()
    finally:
        process.stop()
    assert "Traceback" not in log_text, log_text
