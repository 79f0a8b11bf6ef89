"""Orders and prices through the production processes and QuickFIX."""

import signal
import subprocess
import sys
from contextlib import closing
from decimal import Decimal
from itertools import islice

import pytest

from dev.deployment.waiting import wait_until
from dev.fix_counterparty import tags
from tests.support.remote_client import RemoteClient

SYMBOL = "INFY"
# A heartbeat arrives every 2 s, so this bounds a wait for an event that never comes.
MAX_EVENT_COUNT = 60


@pytest.fixture
def token(deployment):
    return deployment.create_instrument(SYMBOL, ltp=100)


def read_events(socket, name):
    events = islice(socket.read_events(), MAX_EVENT_COUNT)
    return (arguments for event_name, *arguments in events if event_name == name)


def read_order_ids_until_filled(socket):
    order_ids = set()
    for _, order in read_events(socket, "event"):
        order_ids.add(order["id"])
        if order["status"] == "filled":
            return order_ids
    pytest.fail(f"No filled event among the events of orders {order_ids}")


def count_new_orders(counterparty):
    return [request[tags.MSG_TYPE] for request in counterparty.order_requests].count("D")


def test_production_processes_cannot_import_dev(deployment):
    result = subprocess.run(
        [sys.executable, "-c", "import sauda.production.app, dev"],
        env=deployment.environment,
        cwd=deployment.directory,
        capture_output=True,
        text=True,
    )

    assert "No module named 'dev'" in result.stderr


def test_orders_and_prices_make_the_round_trip(deployment, counterparty, token):
    api, _ = deployment.start_processes("api", "gateway")
    client = RemoteClient(deployment, api)

    filled = client.wait_for_order(client.buy(token, price=101), status="filled")
    assert Decimal(filled["avgPrice"]) == 100

    resting = client.wait_for_order(client.buy(token, price=95), status="open")
    path = f"/orders/{resting['id']}"
    client.send_request("PUT", path, {"version": resting["version"], "qty": 20, "price": "96"})
    client.wait_for_order(resting["id"], qty=20, pendingAction=None)
    assert counterparty.book.orders[1].request[tags.PRICE] == "96"
    client.send_request("DELETE", path)
    client.wait_for_order(resting["id"], status="cancelled")
    assert counterparty.book.orders[1].open_qty == 0

    def read_last_price():
        with closing(client.open_socket(api, [token])) as socket:
            (snapshots,) = next(read_events(socket, "snapshot"))
            return snapshots["EQ"][0][1]

    counterparty.publish_trade(SYMBOL, "102.5")
    wait_until(lambda: read_last_price() == 102.5)


def test_gateway_killed_before_the_report_neither_loses_nor_repeats(
    deployment, counterparty, token
):
    api, gateway = deployment.start_processes("api", "gateway")
    client = RemoteClient(deployment, api)
    counterparty.hold_reports()
    order_id = client.buy(token, price=101)
    wait_until(lambda: counterparty.book.orders)

    gateway.kill()
    counterparty.release_reports()
    client.wait_for_order(order_id, status="pending")
    gateway.start()

    client.wait_for_order(order_id, status="filled")
    # Reports arrive in order, so once this order's has, no repeated one is still on its way.
    client.wait_for_order(client.buy(token, price=95), status="open")
    assert count_new_orders(counterparty) == 2
    assert [trade["qty"] for trade in client.send_request("GET", "/trades")["items"]] == [10]


def test_clients_get_their_own_events_across_processes_and_a_takeover(
    deployment, counterparty, token
):
    deployment.start_processes("api", "api", "realtime", "realtime", "gateway", "gateway")
    clients, sockets = [], []
    for api in deployment.list_processes("api"):
        for realtime in deployment.list_processes("realtime"):
            clients.append(RemoteClient(deployment, api))
            sockets.append(clients[-1].open_socket(realtime))
    order_ids = [client.buy(token, price=95) for client in clients]
    for client, order_id in zip(clients, order_ids, strict=True):
        client.wait_for_order(order_id, status="open")

    deployment.wait_for_active_gateway().kill()
    counterparty.publish_trade(SYMBOL, 95)

    received_ids = [read_order_ids_until_filled(socket) for socket in sockets]
    assert received_ids == [{order_id} for order_id in order_ids]
    clients[0].wait_for_order(clients[0].buy(token, price=96), status="filled")
    assert count_new_orders(counterparty) == len(clients) + 1


def test_stopped_gateway_logs_out_and_exits_cleanly(deployment, counterparty):
    (gateway,) = deployment.start_processes("gateway")

    assert gateway.stop(signal.SIGTERM) == 0
    assert "disconnected: The gateway is stopping" in gateway.log_path.read_text()
