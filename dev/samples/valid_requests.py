"""One valid request for every route, for the bad-input test and the scaling benchmark.

Each request is built just before it is sent, and succeeds if the earlier ones have been sent.
"""

import re
from collections.abc import Iterator

from dev.samples.account import GTT, SCAN, TRANSFER, SampleAccount, build_leg
from dev.samples.caller import SampleRequest, create_key
from dev.server.clients import TEST_PAN

Requests = Iterator[SampleRequest]

KEY = {"clientOrderId": create_key}
HOLIDAY_FILE = b"segment,date,closure\nEQ,2027-08-16,fullDay\n"


def generate_market_requests(account: SampleAccount) -> Requests:
    token = account.tokens[0]
    symbol = account.fetch_json("GET /instruments/{token}", path={"token": token})["symbol"]
    for index in range(len(account.tokens)):
        strike = str(100 + index)
        account.create_instrument(symbol=symbol, optType="CE", strike=strike, underlyingToken=token)
    for path in ("/health", "/broker", "/calendar", "/instruments/indices", "/instruments/master"):
        yield SampleRequest(f"GET {path}")
    yield SampleRequest("GET /instruments", query={"q": symbol})
    yield SampleRequest("GET /instruments/{token}", path={"token": token})
    yield SampleRequest("GET /candles", query={"token": token, "interval": "5m"})
    yield SampleRequest("GET /option-chain", query={"token": token})
    yield SampleRequest("GET /movers")
    yield SampleRequest("GET /scans/catalog")
    yield SampleRequest("GET /scans")
    yield SampleRequest("POST /scans/run", SCAN)
    path_values = {"id": account.scan["id"]}
    yield SampleRequest("PUT /scans/{id}", SCAN | {"name": "Renamed"}, path_values)
    yield SampleRequest("DELETE /scans/{id}", path=path_values)
    yield SampleRequest("POST /scans", SCAN | {"name": "New"})


def generate_report_requests(account: SampleAccount) -> Requests:
    today = account.order["tradingDate"]
    for path in ("/positions", "/holdings", "/holdings/prices", "/funds", "/funds/transfers"):
        yield SampleRequest(f"GET {path}")
    for path in (
        *("/orders", "/trades", "/ledger", "/reports/pnl", "/reports/pnl/instruments"),
        *("/reports/trades.csv", "/reports/ledger.csv"),
    ):
        yield SampleRequest(f"GET {path}", query={"from": today, "to": today})
    yield SampleRequest("GET /back-office/trades.csv", query={"date": today})
    yield SampleRequest("GET /notifications/unread")
    yield SampleRequest("GET /notifications")
    last_id = account.fetch_json("GET /notifications")["items"][0]["id"]
    yield SampleRequest("POST /notifications/read", {"lastId": last_id})


def generate_transfer_requests(account: SampleAccount) -> Requests:
    path = {"id": account.pay_in["id"]}
    outcome = {"status": "success", "amount": TRANSFER["amount"]}
    yield SampleRequest("GET /funds/transfers/{id}", path=path)
    yield SampleRequest("POST /funds/pay-ins", TRANSFER)
    yield SampleRequest("POST /funds/pay-ins/{id}/result", {"outcome": "success"}, path)
    yield SampleRequest("POST /bank/confirmations", outcome | {"ref": account.pay_in["ref"]})
    yield SampleRequest("POST /funds/withdraw", TRANSFER)
    yield SampleRequest("GET /back-office/withdrawals")
    yield SampleRequest(
        "POST /back-office/withdrawals/outcomes", outcome | {"ref": account.withdrawal["ref"]}
    )
    adjustment = {"reference": create_key, "amount": "-20", "description": "Call and trade"}
    yield SampleRequest(
        "POST /back-office/adjustments", adjustment | {"clientId": account.client_id}
    )
    yield SampleRequest("GET /back-office/failed-reports")
    yield SampleRequest("DELETE /back-office/failed-reports/{id}", path={"id": "1"})
    upload = SampleRequest(
        "POST /back-office/imports/{kind}", path={"kind": "holidays"}, file=HOLIDAY_FILE
    )
    yield upload
    job = account.fetch_json(upload.route, path=upload.path, file=upload.file)
    yield SampleRequest("GET /back-office/import-jobs/{id}", path={"id": job["id"]})


def generate_basket_requests(account: SampleAccount) -> Requests:
    path = {"id": account.basket["id"]}
    leg_path = path | {"leg_id": account.basket["legs"][0]["id"]}
    yield SampleRequest("GET /baskets")
    yield SampleRequest("POST /baskets", {"name": "New"})
    yield SampleRequest("PATCH /baskets/{id}", {"name": "Renamed"}, path)
    yield SampleRequest("PUT /baskets/{id}/legs/{leg_id}", account.legs[0], leg_path)
    yield SampleRequest("POST /baskets/{id}/legs", account.legs[0], path)
    yield SampleRequest("DELETE /baskets/{id}/legs/{leg_id}", path=leg_path)
    yield SampleRequest("DELETE /baskets/{id}", path=path)
    yield SampleRequest("POST /baskets/preview", {"legs": account.legs})
    yield SampleRequest("POST /baskets/place", {"legs": account.legs} | KEY)


def generate_instruction_requests(account: SampleAccount) -> Requests:
    path = {"id": account.gtt["id"]}
    new_gtt = GTT | {"token": account.tokens[0], "clientInstructionId": create_key}
    yield SampleRequest("GET /standing-instructions")
    yield SampleRequest("POST /standing-instructions", new_gtt)
    yield SampleRequest("PUT /standing-instructions/{id}", GTT, path)
    yield SampleRequest("DELETE /standing-instructions/{id}", path=path)


def generate_order_requests(account: SampleAccount) -> Requests:
    path = {"id": account.order["id"]}
    bracket = account.place_order(
        account.tokens[0], product="BO", price="100", target="5", stopLoss="5"
    )
    account.run_gateway()

    def get_version() -> int:
        return int(account.fetch_json("GET /orders/{id}", path=path)["version"])

    yield SampleRequest("GET /orders/{id}", path=path)
    yield SampleRequest("PUT /orders/{id}", {"version": get_version, "qty": 5}, path)
    yield SampleRequest("DELETE /orders/{id}", path=path)
    yield SampleRequest("POST /orders/{id}/exit", KEY, {"id": bracket["id"]})
    yield SampleRequest("POST /orders/preview", build_leg(account.tokens[0]))
    yield SampleRequest("POST /orders", build_leg(account.tokens[0]) | KEY)
    yield SampleRequest("POST /orders/cancel-all")


def generate_position_requests(account: SampleAccount) -> Requests:
    position = {"token": account.tokens[-1], "product": "MIS"}
    conversion = {"clientConversionId": create_key, "toProduct": "CNC", "qty": 1}
    yield SampleRequest("POST /positions/convert", position | conversion)
    yield SampleRequest("PUT /positions/protection", position | {"stopLoss": "90", "target": "110"})
    yield SampleRequest("POST /positions/square-off", position | KEY | {"qty": 1})
    yield SampleRequest("POST /positions/exit-all", KEY)
    yield SampleRequest("GET /risk-limits")
    yield SampleRequest("PUT /risk-limits", {"dailyLossLimit": "50000", "isKillSwitchOn": False})


def generate_client_requests(account: SampleAccount) -> Requests:
    account.create_session(account.client_id)
    yield SampleRequest("GET /client")
    yield SampleRequest("PATCH /client", {"theme": "dark"})
    yield SampleRequest("GET /client/devices")
    devices = account.fetch_json("GET /client/devices")["items"]
    other_device = next(device for device in devices if not device["isCurrent"])
    yield SampleRequest("DELETE /client/devices/{id}", path={"id": other_device["id"]})

    # Wrong PINs end a session and lock its client, so each of these routes has a client of its own.
    pin = {"pin": "2580"}
    yield SampleRequest("POST /auth/pin", pin, session_token=_sign_in(account, None))
    yield SampleRequest("POST /auth/pin/verify", pin, session_token=_sign_in(account, pin))
    change = {"currentPin": "2580", "pin": "1397"}
    yield SampleRequest("PUT /client/pin", change, session_token=_sign_in(account, pin))
    yield SampleRequest("POST /auth/code", {"clientId": account.create_client()})
    yield SampleRequest("POST /auth/verify", _request_code(account))
    token = account.fetch_json("POST /auth/verify", _request_code(account))["token"]
    yield SampleRequest("POST /auth/pin/reset", pin | {"pan": TEST_PAN}, session_token=token)
    yield SampleRequest("POST /auth/sign-out")


def _sign_in(account: SampleAccount, pin: dict[str, str] | None) -> str:
    token = account.create_session(account.create_client())
    if pin:
        account.fetch_json("POST /auth/pin", pin, session_token=token)
    return token


def _request_code(account: SampleAccount) -> dict[str, str]:
    client = {"clientId": account.create_client()}
    account.fetch_json("POST /auth/code", client)
    message = account.fetch_json("GET /dev/messages", query=client)["items"][0]
    return client | {"code": re.findall(r"\d{6}", message["body"])[0]}


REQUEST_GENERATORS = (
    generate_market_requests,
    generate_report_requests,
    generate_transfer_requests,
    generate_basket_requests,
    generate_instruction_requests,
    generate_order_requests,
    generate_position_requests,
    generate_client_requests,
)


def generate_all_requests(account: SampleAccount) -> Requests:
    for generate_requests in REQUEST_GENERATORS:
        yield from generate_requests(account)
