from datetime import datetime

import jwt
import pytest

from sauda.domain.session_expiry import compute_session_expiry
from tests.support.server import HttpCaller, SignedInClient


@pytest.mark.parametrize(
    ("signed_in_at", "expected"),
    [
        ("2027-01-11T09:00+05:30", "2027-01-11T17:00+05:30"),
        ("2027-01-11T23:00+05:30", "2027-01-12T06:00+05:30"),
        ("2027-01-11T05:00+05:30", "2027-01-11T06:00+05:30"),
        ("2027-01-11T06:00+05:30", "2027-01-11T14:00+05:30"),
    ],
)
def test_session_lasts_eight_hours_or_until_six(signed_in_at, expected):
    expiry = compute_session_expiry(datetime.fromisoformat(signed_in_at))

    assert expiry == datetime.fromisoformat(expected)


def test_token_signed_with_another_key_is_refused(server, client):
    claims = jwt.decode(client.token, options={"verify_signature": False})
    forged_token = jwt.encode(
        claims, jwt.Key.load("another-key-of-at-least-32-bytes", "HS256"), "HS256"
    )

    assert HttpCaller(server.app, forged_token).get("/client").status_code == 401


def test_devices_mark_the_current_one(server, client):
    SignedInClient(server.app, client.id)

    devices = client.get("/client/devices").json["items"]

    assert [device["isCurrent"] for device in devices] == [False, True]


def test_signing_a_device_out_ends_its_token(server, client):
    other_device = SignedInClient(server.app, client.id)
    device_id = client.get("/client/devices").json["items"][0]["id"]

    client.delete(f"/client/devices/{device_id}")

    assert other_device.get("/client").status_code == 401


def test_preferences_are_kept_on_the_client(client):
    client.patch("/client", {"theme": "dark", "hintsOn": False})

    reply = client.get("/client").json

    assert (reply["theme"], reply["hintsOn"], reply["dataSaver"]) == ("dark", False, False)


def test_client_cannot_change_its_plan(client):
    assert client.patch("/client", {"planId": "flat"}).status_code == 422
