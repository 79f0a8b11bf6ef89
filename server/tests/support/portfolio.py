"""Shorthand for moving through trading days, and for transfers."""

from decimal import Decimal
from uuid import uuid4

from tests.support.orders import place_order
from tests.support.server import expect_success


def advance_clock(server, client, ist_time):
    server.advance_clock(ist_time)
    client.sign_in()


def trade_at(server, client, instrument, side, qty, price, product):
    """Move the market to `price` and fill an order there."""
    server.publish_trade(instrument["token"], price)
    order = place_order(client, instrument, side, qty, price, product)
    assert order["status"] == "filled", order["rejectReason"]
    return order


def list_holdings(client):
    return expect_success(client.get("/holdings"))["items"]


def list_ledger_amounts(client, kind):
    """Return the amounts of January's entries of `kind`, oldest first."""
    entries = expect_success(client.get("/ledger?from=2027-01-01&to=2027-01-31"))["items"]
    return [Decimal(entry["amount"]) for entry in reversed(entries) if entry["kind"] == kind]


def convert_position(client, instrument, product, to_product, qty, **fields):
    body = {
        "clientConversionId": str(uuid4()),
        "token": instrument["token"],
        "product": product,
        "toProduct": to_product,
        "qty": qty,
    }
    return client.post("/positions/convert", body | fields)


def build_transfer(amount):
    return {"clientTransferId": str(uuid4()), "amount": str(amount)}


def confirm_transfer(server, transfer, status="success", **fields):
    body = {"ref": transfer["ref"], "status": status, "amount": transfer["amount"]}
    return server.post("/dev/bank/confirmations", body | fields)
