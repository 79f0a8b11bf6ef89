"""Drives the app through HTTP, as the phone and the control routes do."""

from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

from dev.server.stand_ins import EXTENSION_NAME
from sauda.domain.time import IST


def parse_ist(text):
    return datetime.fromisoformat(text).replace(tzinfo=IST)


START_TIME = parse_ist("2027-01-11 11:00")  # A Monday.


class HttpCaller:
    def __init__(self, app, token=None, headers=None):
        self.app = app
        self.token = token
        self.headers = headers or {}

    def send_request(self, method, path, body=None, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if body is not None:
            options["json"] = body
        return self.app.test_client().open(
            path, method=method, headers=authorization | self.headers | (headers or {}), **options
        )

    def get(self, path, **query):
        return self.send_request("GET", path, query_string=query or None)

    def post(self, path, body=None):
        return self.send_request("POST", path, body)

    def put(self, path, body=None):
        return self.send_request("PUT", path, body)

    def patch(self, path, body=None):
        return self.send_request("PATCH", path, body)

    def delete(self, path):
        return self.send_request("DELETE", path)


class SignedInClient(HttpCaller):
    def __init__(self, app, client_id):
        super().__init__(app)
        self.id = client_id
        self.sign_in()

    def sign_in(self):
        self.token = expect_success(self.post("/dev/sessions", {"clientId": self.id}))["token"]


class Server(HttpCaller):
    """Calls without a token, and wraps the control routes."""

    def __init__(self, app):
        super().__init__(app)
        self.stand_ins = app.extensions[EXTENSION_NAME]

    def create_client(self, **fields):
        client_id = expect_success(self.post("/dev/clients", fields))["clientId"]
        return SignedInClient(self.app, client_id)

    def create_instrument(self, **fields):
        return expect_success(self.post("/dev/instruments", fields))

    def publish_trade(self, token, price, qty=None):
        body = {"token": token, "price": str(price)} | ({"qty": qty} if qty else {})
        expect_success(self.post("/dev/trades", body))

    def advance_clock(self, ist_time):
        """Move to `ist_time`, such as "2027-01-11 18:00". Sessions may expire: sign in again."""
        expect_success(self.post("/dev/clock", {"now": f"{ist_time}+05:30"}))

    def set_clock(self, ist_time):
        """Move to `ist_time` and run no job, as if the scheduler were down."""
        self.stand_ins.clock.set_now(parse_ist(ist_time))

    def list_messages(self, client_id):
        return expect_success(self.get("/dev/messages", clientId=client_id))["items"]


def expect_success(response):
    assert 200 <= response.status_code < 300, (response.status_code, response.text)
    return response.get_json(silent=True)


def run_in_parallel(function, arguments):
    arguments = list(arguments)
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
