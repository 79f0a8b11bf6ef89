"""Orders and prices through the production processes and QuickFIX."""

import signal
import subprocess
import sys
from contextlib import closing
from decimal import Decimal
from itertools import islice

import pytest
from sqlalchemy import text

from dev.deployment.waiting import wait_until
from dev.fix_counterparty import tags
from sauda.models.base import db
from tests.support.quote_decoder import QuoteDecoder
from tests.support.remote_client import RemoteClient

SYMBOL = "INFY"
# A heartbeat arrives every 2 s, so this bounds a wait for an event that never comes.
MAX_EVENT_COUNT = 60
TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    " AND backend_type = 'client backend'"
)


@pytest.fixture
def token(deployment):
    return deployment.create_instrument(SYMBOL, ltp=100)


def read_order_ids_until_filled(socket):
    order_ids = set()
    for name, *arguments in islice(socket.read_events(), MAX_EVENT_COUNT):
        if name == "event":
            _, order = arguments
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

    decoder = QuoteDecoder()
    with closing(client.open_socket(api, [token])) as socket:
        counterparty.publish_trade(SYMBOL, "102.5")
        for event in islice(socket.read_events(), MAX_EVENT_COUNT):
            decoder.apply_event(*event)
            if decoder.get_ltp(token) == 102.5:
                break
    assert decoder.get_ltp(token) == 102.5


def test_trade_bust_undoes_the_position(deployment, counterparty, token):
    api, _ = deployment.start_processes("api", "gateway")
    client = RemoteClient(deployment, api)
    order_id = client.buy(token, price=101)
    client.wait_for_order(order_id, status="filled")

    counterparty.bust_last_fill(order_index=0)

    client.wait_for_order(order_id, status="cancelled", filledQty=0)
    assert [row["netQty"] for row in client.send_request("GET", "/positions")["items"]] == [0]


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


def test_processes_recover_when_their_database_connections_end(deployment, counterparty, token):
    api, _ = deployment.start_processes("api", "gateway")
    client = RemoteClient(deployment, api)
    order_id = client.buy(token, price=95)
    client.wait_for_order(order_id, status="open")

    with deployment.seeding_app.app_context():
        db.session.execute(TERMINATE_OTHER_CONNECTIONS)
    counterparty.publish_trade(SYMBOL, 95)

    client.wait_for_order(order_id, status="filled")


def test_stopped_gateway_logs_out_and_exits_cleanly(deployment, counterparty):
    (gateway,) = deployment.start_processes("gateway")

    assert gateway.stop(signal.SIGTERM) == 0
    assert "disconnected: The gateway is stopping" in gateway.log_path.read_text()
