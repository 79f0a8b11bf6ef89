"""A client's first orders, on a dev server that starts from the real bhavcopies."""

from decimal import Decimal
from itertools import islice

import pytest

from dev.deployment.waiting import wait_until
from tests.support.orders import build_order
from tests.support.quote_decoder import QuoteDecoder
from tests.support.reference_data import EXCHANGE_DIRECTORY
from tests.support.remote_server import run_remote_server


@pytest.fixture
def remote(tmp_path):
    with run_remote_server(tmp_path, f"--bhavcopies={EXCHANGE_DIRECTORY}") as remote:
        yield remote


@pytest.fixture
def session_token(remote):
    session_token = remote.sign_in_with_code("SD1001")
    remote.post("/auth/pin", {"pin": "2580"}, session_token)
    return session_token


def watch_prices(remote, session_token, token):
    """Return the first three different prices that the socket delivers."""
    decoder, prices = QuoteDecoder(), set()
    with remote.open_socket(session_token, [token]) as event_socket:
        for event in islice(event_socket.read_events(), 500):
            decoder.apply_event(*event)
            prices |= {decoder.get_ltp(token)} - {None}
            if len(prices) == 3:
                break
    return prices


def buy_one_lot(remote, session_token, instrument):
    request = build_order(instrument, "BUY", instrument["lotSize"], product="SIMPLE")
    path = f"/orders/{remote.post('/orders', request, session_token)['id']}"
    wait_until(lambda: remote.get(path, session_token)["status"] == "filled")
    return remote.get(path, session_token)


def test_client_finds_watches_and_buys_a_share_and_an_option(remote, session_token):
    assert remote.get("/dev/clock")["now"].startswith("2026-10-09T11:")
    share, option = (
        remote.get("/instruments", session_token, q=query)["items"][0]
        for query in ("reliance", "nifty 22200 ce")
    )
    assert (share["symbol"], option["strike"]) == ("RELIANCE", "22200.00")
    for instrument in (share, option):
        assert len(watch_prices(remote, session_token, instrument["token"])) == 3

    trades = [
        trade
        for each in (share, option)
        for trade in buy_one_lot(remote, session_token, each)["trades"]
    ]

    positions = remote.get("/positions", session_token)["items"]
    assert {position["token"]: position["netQty"] for position in positions} == {
        share["token"]: 1,
        option["token"]: 65,
    }
    cost = sum(
        trade["qty"] * Decimal(trade["price"]) + Decimal(trade["charges"]) for trade in trades
    )
    assert Decimal(remote.get("/funds", session_token)["cash"]) == 100_000 - cost
