import logging

from sqlalchemy import select

from sauda.models.base import db
from sauda.models.client_session import SignInCode
from sauda.services.auth.codes import LOCKOUT_LIMIT
from sauda.services.rate_limits import limiter
from tests.support.server import run_in_parallel
from tests.support.sign_in import build_wrong_code, request_code, sign_in_with_code, submit_code


def exhaust_attempts(server, client_id):
    code = request_code(server, client_id)
    return code, [submit_code(server, client_id, build_wrong_code(code)) for _ in range(3)]


def test_code_goes_by_sms_and_email(server, client):
    code = request_code(server, client.id)

    messages = server.list_messages(client.id)

    assert {message["channel"] for message in messages if code in message["body"]} == {
        "sms",
        "email",
    }


def test_email_goes_out_when_the_sms_gateway_fails(server, client, monkeypatch):
    def refuse_sms(phone_number, text):
        raise ConnectionError(text)

    monkeypatch.setattr(server.stand_ins.message_log, "send_sms", refuse_sms)

    request_code(server, client.id)

    assert [message["channel"] for message in server.list_messages(client.id)] == ["email"]


def test_right_code_gives_a_token(server, client):
    reply = submit_code(server, client.id, request_code(server, client.id)).json

    assert reply["token"]
    assert reply["hasPin"] is False


def test_client_id_is_case_insensitive(server, client):
    assert (
        submit_code(server, client.id.lower(), request_code(server, client.id)).status_code == 200
    )


def test_code_works_once(server, client):
    code = request_code(server, client.id)
    submit_code(server, client.id, code)

    assert submit_code(server, client.id, code).status_code == 422


def test_code_expires_after_five_minutes(server, client):
    code = request_code(server, client.id)
    server.advance_clock("2027-01-11 11:06")

    assert submit_code(server, client.id, code).status_code == 422


def test_code_is_stored_hashed(server, client, app_context):
    code = request_code(server, client.id)

    code_hash = db.session.scalars(select(SignInCode.code_hash)).one()

    assert len(code_hash) == 64
    assert code_hash != code


def test_wrong_code_counts_down_the_tries(server, client):
    _, responses = exhaust_attempts(server, client.id)

    assert [response.json["message"] for response in responses[:2]] == [
        "That code is not right. 2 tries left.",
        "That code is not right. 1 try left.",
    ]


def test_three_wrong_codes_lock_out_the_right_one_for_a_minute(server, client):
    code, _ = exhaust_attempts(server, client.id)

    response = submit_code(server, client.id, code)

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_new_code_does_not_end_the_lockout(server, client):
    exhaust_attempts(server, client.id)

    assert server.post("/auth/code", {"clientId": client.id}).status_code == 429


def test_code_with_no_tries_left_stays_dead_after_the_lockout(server, client):
    code, _ = exhaust_attempts(server, client.id)
    limiter.limiter.clear(LOCKOUT_LIMIT, client.id)

    assert submit_code(server, client.id, code).status_code == 422


def test_parallel_guesses_get_three_tries(server, client):
    wrong_code = build_wrong_code(request_code(server, client.id))

    responses = run_in_parallel(lambda _: submit_code(server, client.id, wrong_code), range(20))

    assert sorted(response.status_code for response in responses) == [422] * 3 + [429] * 17


def test_sending_is_rate_limited(server, client):
    responses = [server.post("/auth/code", {"clientId": client.id}) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


def test_unknown_client_id_gets_the_same_answers_as_a_known_one(server, client):
    wrong_code = build_wrong_code(request_code(server, client.id))

    def collect_answers(client_id):
        responses = [submit_code(server, client_id, wrong_code) for _ in range(4)]
        return [(response.status_code, response.json) for response in responses]

    assert server.post("/auth/code", {"clientId": "NOBODY"}).status_code == 202
    assert collect_answers("NOBODY") == collect_answers(client.id)


def test_blocked_shows_only_after_a_right_code(server):
    blocked_id = server.create_client(status="blocked").id
    code = request_code(server, blocked_id)

    assert submit_code(server, blocked_id, build_wrong_code(code)).status_code == 422
    assert submit_code(server, blocked_id, code).json["code"] == "ACCOUNT_BLOCKED"


def test_log_holds_no_code_pin_or_token(server, client, caplog):
    caplog.set_level(logging.DEBUG)

    device = sign_in_with_code(server, client.id)
    device.post("/auth/pin", {"pin": "7391"})

    code = server.list_messages(client.id)[0]["body"][:6]
    assert "deliver_code" in caplog.text
    for secret in (f"'{code}", f"{code} is", "'7391'", '"7391"', device.token):
        assert secret not in caplog.text
