"""Shorthand for placing orders and reading an account through HTTP."""

from contextlib import contextmanager
from decimal import Decimal
from unittest.mock import patch
from uuid import uuid4

from dev.server.gateway import drain_gateway
from sauda.domain.exchange_messages import CommandKind, ExecutionReport, ReportKind
from sauda.services.context import get_now
from sauda.services.orders.reports import apply_report
from tests.support.server import expect_success

REFUSAL_BY_COMMAND = {
    CommandKind.NEW: ReportKind.REJECTED,
    CommandKind.REPLACE: ReportKind.REPLACE_REJECTED,
    CommandKind.CANCEL: ReportKind.CANCEL_REJECTED,
}


def build_order(instrument, side, qty, price=None, product="MIS", **fields):
    """A limit order at `price`, or a market order without one. `fields` are in camelCase."""
    return {
        "clientOrderId": str(uuid4()),
        "token": instrument["token"],
        "side": side,
        "product": product,
        "orderType": "MARKET" if price is None else "LIMIT",
        "qty": qty,
        "price": None if price is None else str(price),
    } | fields


def build_leg(*arguments, **fields):
    leg = build_order(*arguments, **fields)
    del leg["clientOrderId"]
    return leg


def place_order(client, *arguments, **fields):
    """Take the arguments of `build_order`, and return the order after the exchange's answer."""
    order = expect_success(client.post("/orders", build_order(*arguments, **fields)))
    return get_order(client, order)


def place_basket(client, *legs, **fields):
    return client.post("/baskets/place", {"clientOrderId": str(uuid4()), "legs": legs} | fields)


def preview_order(client, *arguments, **fields):
    return expect_success(client.post("/orders/preview", build_order(*arguments, **fields)))


def get_order(client, order):
    return expect_success(client.get(f"/orders/{order['id']}"))


def list_orders(client, **query):
    return expect_success(client.get("/orders", **query))["items"]


def list_trades(client, **query):
    return expect_success(client.get("/trades", **query))["items"]


def modify_order(client, order, **changes):
    version = get_order(client, order)["version"]
    return client.put(f"/orders/{order['id']}", {"version": version} | changes)


def cancel_order(client, order):
    return client.delete(f"/orders/{order['id']}")


def square_off(client, instrument, product="MIS", **fields):
    body = {"clientOrderId": str(uuid4()), "token": instrument["token"], "product": product}
    return expect_success(client.post("/positions/square-off", body | fields))["items"]


def list_positions(client):
    return expect_success(client.get("/positions"))["items"]


def get_position(client, instrument, product=None):
    (position,) = (
        position
        for position in list_positions(client)
        if position["token"] == instrument["token"] and product in (None, position["product"])
    )
    return position


def get_funds(client):
    return {name: Decimal(value) for name, value in expect_success(client.get("/funds")).items()}


def sum_charges(client, **query):
    return sum(Decimal(trade["charges"]) for trade in list_trades(client, **query))


def fill_unreported(server, instrument, price, qty=None):
    """Trade at the exchange. The server hears of it only when the gateway next runs."""
    with server.app.app_context():
        server.stand_ins.exchange.publish_trade(int(instrument["token"]), Decimal(price), qty)


def build_refusal(command):
    kind = REFUSAL_BY_COMMAND[command.kind]
    return ExecutionReport(kind, command.request_id, "", get_now(), reason="Halted")


@contextmanager
def refuse_commands(server, should_refuse):
    """Make the exchange refuse the commands for which `should_refuse` is true."""
    exchange = server.stand_ins.exchange
    send_command = exchange.send_command

    def send_or_refuse(command):
        if command.kind in REFUSAL_BY_COMMAND and should_refuse(command):
            apply_report(build_refusal(command))
        else:
            send_command(command)

    with patch.object(exchange, "send_command", send_or_refuse):
        yield


@contextmanager
def hold_gateway(server):
    """Keep the gateway from running inside the block, then let it catch up."""
    server.app.config["IS_GATEWAY_HELD"] = True
    try:
        yield
    finally:
        server.app.config["IS_GATEWAY_HELD"] = False
    with server.app.app_context():
        drain_gateway()
