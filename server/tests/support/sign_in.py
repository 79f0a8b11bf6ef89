import re

from tests.support.server import HttpCaller, expect_success


def request_code(server, client_id):
    expect_success(server.post("/auth/code", {"clientId": client_id}))
    return re.search(r"\d{6}", server.list_messages(client_id)[0]["body"]).group()


def submit_code(server, client_id, code):
    return server.post("/auth/verify", {"clientId": client_id, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def sign_in_with_code(server, client_id):
    """Return a device whose token has not passed the PIN step."""
    reply = expect_success(submit_code(server, client_id, request_code(server, client_id)))
    return HttpCaller(server.app, reply["token"])
