import pytest

from dev.server.clients import TEST_PAN
from tests.support.server import expect_success, run_in_parallel
from tests.support.sign_in import sign_in_with_code


@pytest.fixture
def device(server, client):
    """A second device, before the PIN step, of a client whose PIN is 2580."""
    expect_success(client.post("/auth/pin", {"pin": "2580"}))
    return sign_in_with_code(server, client.id)


def submit_pin(device, pin):
    return device.post("/auth/pin/verify", {"pin": pin})


def submit_wrong_pins(device, count):
    return [submit_pin(device, "0000") for _ in range(count)]


def test_first_pin_opens_the_client_routes(server, client):
    device = sign_in_with_code(server, client.id)

    device.post("/auth/pin", {"pin": "2580"})

    assert device.get("/client").status_code == 200


def test_existing_pin_cannot_be_set_again(device):
    assert device.post("/auth/pin", {"pin": "1111"}).status_code == 409


def test_right_pin_opens_the_client_routes(device):
    submit_pin(device, "2580")

    assert device.get("/client").status_code == 200


def test_wrong_pin_opens_nothing(device):
    assert submit_pin(device, "0000").json["message"] == "That PIN is not right. 4 tries left."
    assert device.get("/client").status_code == 401


@pytest.mark.parametrize("pin", ["123", "12345", "abcd", "1234\n", 1234, None])
def test_malformed_pin_is_refused(device, pin):
    assert submit_pin(device, pin).json["code"] == "INVALID_FIELDS"


def test_right_pin_restores_all_tries(device):
    submit_wrong_pins(device, 4)
    submit_pin(device, "2580")

    assert submit_pin(device, "0000").json["message"].endswith("4 tries left.")


def test_five_wrong_pins_end_the_session(device):
    submit_wrong_pins(device, 5)

    assert submit_pin(device, "2580").status_code == 401


def test_five_wrong_pins_lock_a_new_session_too(server, client, device):
    submit_wrong_pins(device, 5)

    assert submit_pin(sign_in_with_code(server, client.id), "2580").json["code"] == "PIN_LOCKED"


def test_lock_ends_after_fifteen_minutes(server, client, device):
    submit_wrong_pins(device, 5)
    server.advance_clock("2027-01-11 11:16")

    assert submit_pin(sign_in_with_code(server, client.id), "2580").status_code == 204


def test_parallel_guesses_get_five_tries(device):
    responses = run_in_parallel(lambda _: submit_pin(device, "0000"), range(20))

    # Four are answered as wrong; the fifth locks, and the rest are never compared.
    assert [response.status_code for response in responses].count(422) == 4


def test_change_needs_the_current_pin(client, device):
    response = client.put("/client/pin", {"currentPin": "0000", "pin": "1111"})

    assert "currentPin" in response.json["fields"]


def test_change_replaces_the_pin(client, device):
    client.put("/client/pin", {"currentPin": "2580", "pin": "1111"})

    assert [submit_pin(client, pin).status_code for pin in ("2580", "1111")] == [422, 204]


def test_change_signs_other_devices_out(client, device):
    client.put("/client/pin", {"currentPin": "2580", "pin": "1111"})

    assert submit_pin(device, "1111").status_code == 401


def test_reset_with_the_pan_replaces_the_pin(device):
    device.post("/auth/pin/reset", {"pan": TEST_PAN.lower(), "pin": "1111"})

    assert submit_pin(device, "1111").status_code == 204


def test_reset_with_a_wrong_pan_spends_a_try(device):
    response = device.post("/auth/pin/reset", {"pan": "ZZZZZ9999Z", "pin": "1111"})

    assert response.json["message"] == "That PAN is not right. 4 tries left."


def test_reset_needs_a_fresh_code(server, device):
    server.advance_clock("2027-01-11 11:11")

    response = device.post("/auth/pin/reset", {"pan": TEST_PAN, "pin": "1111"})

    assert response.json["code"] == "FRESH_CODE_REQUIRED"
