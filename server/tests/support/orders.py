"""Shorthand for placing orders and reading an account through HTTP."""

from contextlib import contextmanager
from decimal import Decimal
from uuid import uuid4

from dev.server.gateway import drain_gateway
from tests.support.server import expect_success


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


def place_order(client, *arguments, **fields):
    """Take the arguments of `build_order`, and return the order after the exchange's answer."""
    order = expect_success(client.post("/orders", build_order(*arguments, **fields)))
    return get_order(client, order)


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


def get_position(client, instrument, product=None):
    (position,) = (
        position
        for position in expect_success(client.get("/positions"))["items"]
        if position["token"] == instrument["token"] and product in (None, position["product"])
    )
    return position


def get_funds(client):
    return {name: Decimal(value) for name, value in expect_success(client.get("/funds")).items()}


def sum_charges(client, **query):
    return sum(Decimal(trade["charges"]) for trade in list_trades(client, **query))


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
