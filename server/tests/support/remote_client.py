"""A client of a local deployment, over real HTTP and WebSocket connections."""

import uuid

import requests

from dev.deployment.event_socket import EventSocket
from dev.deployment.waiting import wait_until


class RemoteClient:
    def __init__(self, deployment, api):
        self.credentials = deployment.create_client()
        self.api = api

    def send_request(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.credentials.session_token}"}
        response = requests.request(
            method, self.api.url + path, json=body, headers=headers, timeout=60
        )
        assert response.ok, response.text
        return response.json()

    def buy(self, token, price, qty=10):
        terms = {"side": "BUY", "product": "CNC", "orderType": "LIMIT", "qty": qty}
        request = {"clientOrderId": str(uuid.uuid4()), "token": token, "price": str(price)}
        return self.send_request("POST", "/orders", terms | request)["id"]

    def wait_for_order(self, order_id, **expected_fields):
        def find_order():
            order = self.send_request("GET", f"/orders/{order_id}")
            return order if expected_fields.items() <= order.items() else None

        return wait_until(find_order)

    def open_socket(self, realtime, tokens=()):
        return EventSocket(realtime.url, self.credentials.session_token, tokens)
