"""One client, which keeps its view of its orders by the same rules as the app."""

import random
import time
import uuid
from collections import Counter
from contextlib import closing, suppress
from datetime import UTC, datetime, timedelta
from threading import Condition, Event
from typing import Any

import requests

from dev.deployment.deployment import Credentials
from dev.deployment.event_socket import SOCKET_ERRORS, EventSocket
from dev.faults.market import RandomMarket

Order = dict[str, Any]

REQUEST_TIMEOUT_SECONDS = 8
ORDER_VALIDITY = timedelta(seconds=30)
MAX_RESTING_ORDER_COUNT = 1
WORKING_STATUSES = ("pending", "open", "triggerPending", "partiallyFilled")


class Trader:
    def __init__(self, credentials: Credentials, api_url: str, generator: random.Random) -> None:
        self.credentials = credentials
        self.view: dict[str, Order] = {}
        self.acknowledged_ids: list[str] = []
        self.unplaced_ids: list[str] = []
        """The clientOrderId of each request that the server refused, or said it never got."""
        self.status_counts: Counter[int] = Counter()
        self._api_url = api_url
        self._generator = generator
        self._view_changed = Condition()
        self._http = requests.Session()
        self._http.trust_env = False
        self._http.headers["Authorization"] = f"Bearer {credentials.session_token}"

    def trade(self, market: RandomMarket, stop_event: Event) -> None:
        while not stop_event.wait(self._generator.uniform(0, 2)):
            if order := self._place_order(market.build_order_terms(self._generator)):
                self._wait_for_exchange(order["id"], stop_event)
            self._change_resting_order()

    def follow_events(self, realtime_url: str, tokens: list[str], stop_event: Event) -> None:
        """Apply order events, and fetch the list again after each reconnection."""
        while not stop_event.wait(self._generator.uniform(0.5, 2)):
            with (
                suppress(*SOCKET_ERRORS),
                closing(
                    EventSocket(realtime_url, self.credentials.session_token, tokens)
                ) as socket,
            ):
                self._fetch_orders(stop_event)
                for name, *arguments in socket.read_events():
                    if stop_event.is_set():
                        return
                    if name == "event" and arguments[0] == "order":
                        self._update_view([arguments[1]])

    def _place_order(self, terms: Order) -> Order | None:
        client_order_id = str(uuid.uuid4())
        valid_until = datetime.now(UTC) + ORDER_VALIDITY
        request = terms | {"clientOrderId": client_order_id, "validUntil": valid_until.isoformat()}
        response = self._send_request("POST", "/orders", json=request)
        if response is None and self._generator.random() < 0.8:
            response = self._send_request("POST", "/orders", json=request)

        if response is None:
            orders = self._look_up_orders(client_order_id, valid_until)
        else:
            orders = [response.json()] if response.ok else []
        (self.acknowledged_ids if orders else self.unplaced_ids).append(client_order_id)
        self._update_view(orders)
        return orders[0] if orders else None

    def _look_up_orders(self, client_order_id: str, valid_until: datetime) -> list[Order]:
        while True:
            is_final = datetime.now(UTC) > valid_until
            response = self._send_request("GET", f"/orders?clientOrderId={client_order_id}")
            if response is not None and (response.json()["items"] or is_final):
                return list(response.json()["items"])
            time.sleep(2)

    def _wait_for_exchange(self, order_id: str, stop_event: Event) -> None:
        """Paces the load, so that the outbox does not grow faster than the gateway empties it."""
        with self._view_changed:
            while self.view[order_id]["status"] == "pending" and not stop_event.is_set():
                self._view_changed.wait(timeout=2)

    def _change_resting_order(self) -> None:
        with self._view_changed:
            orders = [
                order
                for order in self.view.values()
                if order["status"] in WORKING_STATUSES and order["parentId"] is None
            ]
        if len(orders) <= MAX_RESTING_ORDER_COUNT:
            return
        order = self._generator.choice(orders)
        path = f"/orders/{order['id']}"
        if self._generator.random() < 0.3:
            change = {"version": order["version"], "qty": self._generator.randint(1, 20)}
            response = self._send_request("PUT", path, json=change)
        else:
            response = self._send_request("DELETE", path)
        if response is not None and response.ok:
            self._update_view([response.json()])

    def _fetch_orders(self, stop_event: Event) -> None:
        query: dict[str, str] = {}
        while not stop_event.is_set():
            response = self._send_request("GET", "/orders", params=query)
            if response is None:
                time.sleep(2)
                continue
            page = response.json()
            self._update_view(page["items"])
            if "nextCursor" not in page:
                return
            query = {"cursor": page["nextCursor"]}

    def _update_view(self, orders: list[Order]) -> None:
        with self._view_changed:
            for order in orders:
                if order["version"] >= self.view.get(order["id"], order)["version"]:
                    self.view[order["id"]] = order
            self._view_changed.notify_all()

    def _send_request(self, method: str, path: str, **options: Any) -> requests.Response | None:
        """Return None when the outcome is unknown."""
        try:
            response = self._http.request(
                method, self._api_url + path, timeout=REQUEST_TIMEOUT_SECONDS, **options
            )
        except requests.RequestException:
            return None
        self.status_counts[response.status_code] += 1
        return response if response.status_code < 500 else None
