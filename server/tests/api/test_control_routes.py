from tests.support.sign_in import build_wrong_code, request_code, submit_code


def test_clock_accepts_the_time_that_it_has_just_read(server):
    reading = server.get("/dev/clock").json

    response = server.post("/dev/clock", reading)

    assert response.status_code == 200
    assert response.json["now"] >= reading["now"]


def test_clock_refuses_to_move_back(server):
    assert server.post("/dev/clock", {"now": "2027-01-11T10:00+05:30"}).status_code == 422


def test_moving_the_clock_ends_a_code_lockout(server, client):
    wrong_code = build_wrong_code(request_code(server, client.id))
    for _ in range(3):
        submit_code(server, client.id, wrong_code)

    server.advance_clock("2027-01-11 11:10")

    assert server.post("/auth/code", {"clientId": client.id}).status_code == 202


def test_new_instrument_takes_over_a_symbol_in_use(server, client):
    first, second = (server.create_instrument(symbol="ACME", ltp="100") for _ in range(2))

    assert second["symbol"] == "ACME"
    assert client.get(f"/instruments/{first['token']}").json["symbol"] != "ACME"


def test_holding_of_an_unknown_instrument_is_refused(server):
    holding = {"token": "999999", "qty": 1, "avgCost": "1"}

    assert server.post("/dev/clients", {"holdings": [holding]}).status_code == 404
