"""A client's first orders, on a dev server that starts from the real bhavcopies."""

import os
import re
import socket
import subprocess
import sys
from contextlib import closing, suppress
from decimal import Decimal
from itertools import islice
from pathlib import Path

import pytest
import requests

from dev.deployment.event_socket import EventSocket
from dev.deployment.waiting import wait_until
from tests.support.orders import build_order
from tests.support.quote_decoder import QuoteDecoder

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
EXCHANGE_DIRECTORY = Path(os.environ["REFERENCE_DATA_DIRECTORY"], "exchange")
STARTUP_TIMEOUT_SECONDS = 600


class RemoteApi:
    def __init__(self, url):
        self.url = url
        self.token = ""

    def call(self, method, path, body=None, **query):
        headers = {"Authorization": f"Bearer {self.token}"}
        response = requests.request(
            method, self.url + path, json=body, params=query, headers=headers, timeout=60
        )
        assert response.ok, response.text
        return response.json() if response.content else None

    def is_healthy(self):
        with suppress(requests.ConnectionError):
            return self.call("GET", "/health")
        return False

    def sign_in(self, client_id):
        self.call("POST", "/auth/code", {"clientId": client_id})
        message = self.call("GET", "/dev/messages", clientId=client_id)["items"][0]["body"]
        code = re.search(r"\d{6}", message).group()
        self.token = self.call("POST", "/auth/verify", {"clientId": client_id, "code": code})[
            "token"
        ]
        self.call("POST", "/auth/pin", {"pin": "2580"})


@pytest.fixture
def api():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    options = ["--temporary", "--host=127.0.0.1", f"--port={port}"]
    with subprocess.Popen(
        [sys.executable, "-m", "dev.server", *options, f"--bhavcopies={EXCHANGE_DIRECTORY}"],
        cwd=REPOSITORY_DIRECTORY,
    ) as process:
        try:
            api = RemoteApi(f"http://127.0.0.1:{port}")
            wait_until(
                lambda: process.poll() is not None or api.is_healthy(),
                timeout_seconds=STARTUP_TIMEOUT_SECONDS,
            )
            api.sign_in("SD1001")
            yield api
        finally:
            process.terminate()


def watch_prices(api, token):
    """Return the first three different prices that the socket delivers."""
    decoder, prices = QuoteDecoder(), set()
    with closing(EventSocket(api.url, api.token, [token])) as event_socket:
        for event in islice(event_socket.read_events(), 500):
            decoder.apply_event(*event)
            prices |= {decoder.get_ltp(token)} - {None}
            if len(prices) == 3:
                break
    return prices


def buy_one_lot(api, instrument):
    request = build_order(instrument, "BUY", instrument["lotSize"], product="SIMPLE")
    path = f"/orders/{api.call('POST', '/orders', request)['id']}"
    wait_until(lambda: api.call("GET", path)["status"] == "filled")
    return api.call("GET", path)


def test_client_finds_watches_and_buys_a_share_and_an_option(api):
    assert api.call("GET", "/dev/clock")["now"].startswith("2026-10-09T11:")
    share, option = (
        api.call("GET", "/instruments", q=query)["items"][0]
        for query in ("reliance", "nifty 22200 ce")
    )
    assert (share["symbol"], option["strike"]) == ("RELIANCE", "22200.00")
    assert [len(watch_prices(api, each["token"])) for each in (share, option)] == [3, 3]

    trades = [trade for each in (share, option) for trade in buy_one_lot(api, each)["trades"]]

    positions = api.call("GET", "/positions")["items"]
    assert {position["token"]: position["netQty"] for position in positions} == {
        share["token"]: 1,
        option["token"]: 65,
    }
    cost = sum(
        trade["qty"] * Decimal(trade["price"]) + Decimal(trade["charges"]) for trade in trades
    )
    assert Decimal(api.call("GET", "/funds")["cash"]) == 100_000 - cost
