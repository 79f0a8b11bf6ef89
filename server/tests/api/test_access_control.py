"""Walks the OpenAPI file, so that a new route is checked without being listed here."""

import json
import re
import uuid
from pathlib import Path

import pytest

from tests.support.orders import build_leg, place_order
from tests.support.server import HttpCaller, expect_success
from tests.support.sign_in import sign_in_with_code

PATHS = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())["paths"]
OPERATIONS = {
    (method.upper(), path): operation
    for path, operations in PATHS.items()
    for method, operation in operations.items()
    if method != "parameters"
}
CLIENT_ROUTES = [route for route, operation in OPERATIONS.items() if "security" not in operation]
PRE_PIN_PATHS = {"/auth/pin", "/auth/pin/verify", "/auth/pin/reset", "/auth/sign-out"}
MARKET_DATA_PATH = re.compile(r"/(instruments|movers|candles|option-chain)")
ALERT = {"kind": "alert", "upperTrigger": "105"}
SCAN = {
    "name": "Mine",
    "universe": {"exchange": "NSE", "segment": "EQ"},
    "conditions": [{"field": "ltp", "op": "gt", "value": "1"}],
}


def list_routes_that_answer(caller, routes):
    """Return the routes that do not answer 401."""
    answering_routes = []
    for method, path in routes:
        row_id = str(uuid.uuid4()) if "devices" in path or "import-jobs" in path else "1"
        if caller.send_request(method, re.sub(r"{\w+}", row_id, path), {}).status_code != 401:
            answering_routes.append((method, path))
    return answering_routes


def create_records(client, instrument):
    """Give `client` one of every kind of record, and return their IDs by collection path."""

    def create(path, body):
        return expect_success(client.post(path, body))["id"]

    place_order(client, instrument, "BUY", 10)
    place_order(client, instrument, "BUY", 10**6)  # Its rejection fills the inbox.
    pay_in_id = create("/funds/pay-ins", {"clientTransferId": str(uuid.uuid4()), "amount": "10"})
    return {
        "/orders": place_order(client, instrument, "BUY", 10, price=90)["id"],
        "/client/devices": client.get("/client/devices").json["items"][0]["id"],
        "/funds/pay-ins": pay_in_id,
        "/funds/transfers": pay_in_id,
        "/scans": create("/scans", SCAN),
        "/standing-instructions": create(
            "/standing-instructions",
            ALERT | {"token": instrument["token"], "clientInstructionId": str(uuid.uuid4())},
        ),
        "/baskets": create("/baskets", {"name": "Mine"}),
    }


def build_valid_bodies(instrument):
    leg = build_leg(instrument, "BUY", 1, price=90)
    return {
        ("PUT", "/orders/{id}"): {"version": 2, "qty": 5},
        ("POST", "/orders/{id}/exit"): {"clientOrderId": str(uuid.uuid4())},
        ("POST", "/funds/pay-ins/{id}/result"): {"outcome": "failure"},
        ("PUT", "/scans/{id}"): SCAN,
        ("PUT", "/standing-instructions/{id}"): ALERT,
        ("PATCH", "/baskets/{id}"): {"name": "Taken"},
        ("POST", "/baskets/{id}/legs"): leg,
        ("PUT", "/baskets/{id}/legs/{leg_id}"): leg,
    }


def read_account(client):
    replies = {}
    for method, path in CLIENT_ROUTES:
        if method == "GET" and "{" not in path and not MARKET_DATA_PATH.match(path):
            query = {"from": "2027-01-11", "to": "2027-01-11"} if "/reports" in path else {}
            response = client.get(path, **query)
            assert response.status_code == 200, path
            replies[path] = response.text
    return replies


@pytest.fixture
def instrument(server):
    return server.create_instrument(ltp="100")


def test_only_the_listed_routes_need_no_credentials():
    public_paths = {path for (_, path), each in OPERATIONS.items() if each.get("security") == []}

    assert public_paths == {"/auth/code", "/auth/verify", "/broker", "/health"}


def test_client_routes_refuse_a_missing_token(server):
    assert list_routes_that_answer(server, CLIENT_ROUTES) == []


def test_client_routes_refuse_a_malformed_token(server):
    assert list_routes_that_answer(HttpCaller(server.app, "a.b.c"), CLIENT_ROUTES) == []


def test_client_routes_refuse_an_expired_token(server, client):
    server.advance_clock("2027-01-11 19:01")

    assert list_routes_that_answer(client, CLIENT_ROUTES) == []


def test_client_routes_refuse_a_signed_out_token(client):
    client.post("/auth/sign-out")

    assert list_routes_that_answer(client, CLIENT_ROUTES) == []


def test_token_before_the_pin_opens_only_the_pin_routes(server, client):
    routes = [(method, path) for method, path in CLIENT_ROUTES if path not in PRE_PIN_PATHS]

    assert list_routes_that_answer(sign_in_with_code(server, client.id), routes) == []


def test_back_office_and_bank_routes_refuse_a_clients_token(client):
    routes = [route for route, operation in OPERATIONS.items() if operation.get("security")]

    assert routes
    assert list_routes_that_answer(client, routes) == []


def test_another_clients_record_is_not_found(server, client, instrument):
    id_by_collection = create_records(server.create_client(cash="100000"), instrument)
    bodies = build_valid_bodies(instrument)

    status_codes = {}
    for method, path in CLIENT_ROUTES:
        if "{id}" in path:
            record_id = id_by_collection[path.partition("/{id}")[0]]
            url = path.format(id=record_id, leg_id=1)
            response = client.send_request(method, url, bodies.get((method, path)))
            status_codes[method, path] = response.status_code

    assert status_codes == dict.fromkeys(status_codes, 404)


def test_another_clients_activity_shows_in_no_reply(server, client, instrument):
    replies_before = read_account(client)
    holding = {"token": instrument["token"], "qty": 5, "avgCost": "90"}

    create_records(server.create_client(cash="100000", holdings=[holding]), instrument)

    assert read_account(client) == replies_before
