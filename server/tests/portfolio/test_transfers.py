import json
from datetime import timedelta

import pytest

from sauda.domain.bank_signature import SIGNATURE_HEADER, compute_signature
from tests.support.orders import get_funds, place_order
from tests.support.portfolio import build_transfer, confirm_transfer, list_ledger_amounts
from tests.support.server import START_TIME, expect_success, run_in_parallel


@pytest.fixture
def pay_in(client):
    return expect_success(client.post("/funds/pay-ins", build_transfer(5000)))


@pytest.fixture
def withdrawal(client):
    return expect_success(client.post("/funds/withdraw", build_transfer(40_000)))


def report_upi_outcome(client, pay_in, outcome):
    return client.post(f"/funds/pay-ins/{pay_in['id']}/result", {"outcome": outcome})


def get_transfer(client, transfer):
    return client.get(f"/funds/transfers/{transfer['id']}").json


def test_pay_in_gives_the_upi_url(pay_in):
    assert pay_in["upiUrl"] == (
        "upi://pay?pa=sauda.brk@validbank&pn=Sauda%20Securities%20Private%20Limited&mc=6211"
        f"&tr={pay_in['ref']}&tn=Add%20funds&am=5000.00&cu=INR"
    )


@pytest.mark.parametrize(
    ("outcome", "expected"),
    [("success", "processing"), ("unknown", "processing"), ("failure", "failed")],
)
def test_outcome_from_the_app_credits_nothing(client, pay_in, outcome, expected):
    assert report_upi_outcome(client, pay_in, outcome).json["status"] == expected
    assert get_funds(client)["cash"] == 100_000


@pytest.mark.parametrize("signing_key", [None, "another-key"])
def test_confirmation_without_the_banks_signature_credits_nothing(client, pay_in, signing_key):
    body = json.dumps({"ref": pay_in["ref"], "status": "success", "amount": "5000"}).encode()
    headers = {SIGNATURE_HEADER: compute_signature(signing_key, body)} if signing_key else {}

    response = client.send_request(
        "POST", "/bank/confirmations", data=body, content_type="application/json", headers=headers
    )

    assert response.status_code == 401
    assert get_funds(client)["cash"] == 100_000


def test_signature_is_the_hmac_sha256_of_rfc_4231():
    assert compute_signature("Jefe", b"what do ya want for nothing?") == (
        "5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843"
    )


def test_simultaneous_copies_of_a_confirmation_credit_once(server, client, pay_in):
    responses = run_in_parallel(lambda _: confirm_transfer(server, pay_in), range(5))

    assert {response.status_code for response in responses} == {200}
    assert get_funds(client)["cash"] == 105_000
    assert get_funds(client)["payinToday"] == 5000


def test_confirmation_after_a_reported_failure_credits(server, client, pay_in):
    report_upi_outcome(client, pay_in, "failure")

    transfer = confirm_transfer(server, pay_in).json

    assert (transfer["status"], transfer["failureReason"]) == ("success", None)
    assert get_funds(client)["cash"] == 105_000


def test_confirmed_amount_is_credited_rather_than_the_requested_one(server, client, pay_in):
    confirm_transfer(server, pay_in, amount="1")

    assert list_ledger_amounts(client, "payIn") == [1]
    assert get_transfer(client, pay_in)["amount"] == "1.00"


def test_credited_pay_in_cannot_fail_afterwards(server, client, pay_in):
    confirm_transfer(server, pay_in)

    assert report_upi_outcome(client, pay_in, "failure").json["status"] == "success"
    assert confirm_transfer(server, pay_in, "failed").status_code == 409


def test_pay_in_that_the_bank_never_answers_ends_as_failed(server, client, pay_in):
    server.stand_ins.clock.set_now(START_TIME + timedelta(days=2))

    server.advance_clock("2027-01-14 06:01")

    client.sign_in()
    assert get_transfer(client, pay_in)["failureReason"] == "The bank did not confirm this payment."


@pytest.mark.parametrize("path", ["/funds/pay-ins", "/funds/withdraw"])
@pytest.mark.parametrize("amount", ["0", "-5", "0.50", "10.005", "NaN", "500000.01", "1e30"])
def test_invalid_amount_creates_nothing(client, path, amount):
    assert list(client.post(path, build_transfer(amount)).json["fields"]) == ["amount"]
    assert client.get("/funds/transfers").json == {"items": []}


def test_another_clients_transfer_is_not_found(server, pay_in):
    other_client = server.create_client()

    assert other_client.get(f"/funds/transfers/{pay_in['id']}").status_code == 404
    assert report_upi_outcome(other_client, pay_in, "failure").status_code == 404


def test_withdrawal_is_reserved_at_once(client, withdrawal):
    funds = get_funds(client)

    assert withdrawal["status"] == "processing"
    assert (funds["cash"], funds["available"]) == (100_000, 60_000)


def test_repeated_withdrawal_request_reserves_once(client):
    request = build_transfer(70_000)

    transfer_ids = {client.post("/funds/withdraw", request).json["id"] for _ in range(2)}

    assert len(transfer_ids) == 1
    assert get_funds(client)["pendingWithdrawals"] == 70_000


def test_simultaneous_withdrawals_cannot_exceed_the_withdrawable_amount(client):
    responses = run_in_parallel(
        lambda _: client.post("/funds/withdraw", build_transfer(60_000)), range(6)
    )

    assert sorted(response.status_code for response in responses) == [201] + [422] * 5
    assert get_funds(client)["withdrawableAmount"] == 40_000


def test_todays_sale_proceeds_cannot_be_withdrawn(server):
    share = server.create_instrument(ltp="1000")
    client = server.create_client(holdings=[{"token": share["token"], "qty": 10, "avgCost": "900"}])
    place_order(client, share, "SELL", 10, product="CNC")

    assert client.post("/funds/withdraw", build_transfer(100)).status_code == 422


def test_payout_debits_cash_once(server, client, withdrawal):
    for _ in range(2):
        confirm_transfer(server, withdrawal)

    funds = get_funds(client)
    assert (funds["cash"], funds["available"]) == (60_000, 60_000)


def test_failed_payout_releases_the_amount_and_gives_its_reason(server, client, withdrawal):
    confirm_transfer(server, withdrawal, "failed", reason="Account closed.")

    assert get_transfer(client, withdrawal)["failureReason"] == "Account closed."
    assert get_funds(client)["available"] == 100_000


def test_payout_of_another_amount_is_refused(server, client, withdrawal):
    assert confirm_transfer(server, withdrawal, amount="39999").status_code == 422
    assert get_transfer(client, withdrawal)["status"] == "processing"


def test_back_office_lists_a_withdrawal_until_it_records_the_payout(
    back_office, client, withdrawal, pay_in
):
    (pending,) = back_office.get("/back-office/withdrawals").json["items"]
    outcome = {"ref": pending["ref"], "status": "success", "bankReference": "UTR1"}

    back_office.post("/back-office/withdrawals/outcomes", outcome)

    assert pending["clientId"] == client.id
    assert get_transfer(client, withdrawal)["bankReference"] == "UTR1"
    assert back_office.get("/back-office/withdrawals").json["items"] == []


def test_back_office_cannot_credit_a_pay_in(back_office, pay_in):
    outcome = {"ref": pay_in["ref"], "status": "success", "amount": "5000"}

    assert back_office.post("/back-office/withdrawals/outcomes", outcome).status_code == 404


def test_transfers_are_paged_newest_first(client, pay_in, withdrawal):
    first_page = client.get("/funds/transfers", limit=1).json
    second_page = client.get("/funds/transfers", limit=1, cursor=first_page["nextCursor"]).json

    assert first_page["items"] == [withdrawal]
    assert [transfer["id"] for transfer in second_page["items"]] == [pay_in["id"]]
    assert "nextCursor" not in second_page
