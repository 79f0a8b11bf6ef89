"""A signed-in client who has records of every kind."""

from typing import Any

from flask import Flask

from dev.samples.caller import Caller, create_key
from dev.server.gateway import drain_gateway
from sauda.models.basket import MAX_LEG_COUNT
from sauda.services.baskets.saved import MAX_BASKET_COUNT

Record = dict[str, Any]

SCAN = {
    "universe": {"exchange": "NSE", "segment": "EQ"},
    "conditions": [{"field": "ltp", "op": "gt", "value": "1"}],
}
GTT = {"kind": "single", "lowerTrigger": "90", "side": "BUY", "qty": 1, "price": "90"}
TRANSFER = {"clientTransferId": create_key, "amount": "500"}


def build_leg(token: str, **changes: object) -> Record:
    """Return the terms of a buy that rests below the last price of 100."""
    terms = {"side": "BUY", "product": "MIS", "orderType": "LIMIT", "qty": 10, "price": "95"}
    return {"token": token, **terms, **changes}


class SampleAccount(Caller):
    """Has `record_count` each of holdings, positions, resting orders, transfers, GTTs and scans."""

    def __init__(self, app: Flask, record_count: int) -> None:
        super().__init__(app)
        self.tokens = [self.create_instrument() for _ in range(record_count)]
        holdings = [{"token": token, "qty": 100, "avgCost": "90"} for token in self.tokens]
        self.client_id = self.create_client(plan="flat", cash="10000000", holdings=holdings)
        self.session_token = self.create_session(self.client_id)
        self.legs = [build_leg(token) for token in self.tokens[:MAX_LEG_COUNT]]

        # Each attribute keeps the newest record of its kind.
        for token in self.tokens:
            self.place_order(token, qty=1000, price="100")
            self.place_order(token, qty=10**7)  # Its rejection goes to the inbox.
            self.order = self.place_order(token)
            self.pay_in = self.fetch_json("POST /funds/pay-ins", TRANSFER)
            self.withdrawal = self.fetch_json("POST /funds/withdraw", TRANSFER)
            self.scan = self.fetch_json("POST /scans", SCAN | {"name": f"Scan {token}"})
            self.gtt = self.fetch_json(
                "POST /standing-instructions",
                GTT | {"token": token, "clientInstructionId": create_key},
            )
        # One fewer than each limit, so that one more can be added.
        for token in self.tokens[: MAX_BASKET_COUNT - 1]:
            self.basket = self.fetch_json("POST /baskets", {"name": f"Basket {token}"})
        for leg in self.legs[: MAX_LEG_COUNT - 1]:
            path = {"id": self.basket["id"]}
            self.basket = self.fetch_json("POST /baskets/{id}/legs", leg, path=path)
        self.run_gateway()

    def run_gateway(self) -> None:
        with self.app.app_context():
            drain_gateway()

    def create_instrument(self, **fields: object) -> str:
        return str(self.fetch_json("POST /dev/instruments", {"ltp": "100", **fields})["token"])

    def create_client(self, **fields: object) -> str:
        return str(self.fetch_json("POST /dev/clients", fields)["clientId"])

    def create_session(self, client_id: str) -> str:
        return str(self.fetch_json("POST /dev/sessions", {"clientId": client_id})["token"])

    def place_order(self, token: str, **changes: object) -> Any:
        return self.fetch_json(
            "POST /orders", build_leg(token, clientOrderId=create_key, **changes)
        )
