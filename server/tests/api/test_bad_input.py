"""Sends generated bad input to every route, with valid credentials and real IDs."""

import logging
import signal
from itertools import chain

import pytest
from sqlalchemy import text

from dev.samples.account import SampleAccount
from dev.samples.caller import check_success
from dev.samples.valid_requests import REQUEST_GENERATORS, generate_all_requests
from sauda.models.base import db
from sauda.services.ledger_check import find_ledger_discrepancies
from sauda.services.rate_limits import limiter
from tests.support.bad_requests import API, generate_boundary_requests, generate_random_requests

HANG_TIMEOUT_SECONDS = 60
BALANCE_TABLES = ("funds", "positions", "holdings", "ledger_entries", "fund_transfers")
SELECT_BALANCES = text(
    "SELECT "
    + ", ".join(
        f"(SELECT sum(hashtext(CAST(each_row AS text))) FROM {name} AS each_row)"
        for name in BALANCE_TABLES
    )
)


@pytest.fixture
def account(server, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    return SampleAccount(server.app, record_count=1)


def read_balances(app):
    with app.app_context():
        return db.session.execute(SELECT_BALANCES).one()


def send_with_timeout(account, request):
    previous_handler = signal.signal(
        signal.SIGALRM, lambda *_: pytest.fail(f"No reply to {request!r:.500}")
    )
    signal.alarm(HANG_TIMEOUT_SECONDS)
    try:
        return account.send_request(request)
    finally:
        signal.alarm(0)
        signal.signal(signal.SIGALRM, previous_handler)


def test_every_route_has_a_valid_request(account):
    routes = set()
    for request in generate_all_requests(account):
        check_success(account.send_request(request))
        routes.add(request.route)

    assert routes == {operation.ok().label for operation in API.get_all_operations()}


@pytest.mark.parametrize("generate_requests", REQUEST_GENERATORS)
def test_bad_input_causes_no_server_error_and_a_refusal_moves_no_money(
    account, generate_requests, caplog
):
    caplog.set_level(logging.ERROR)
    failures = []
    for valid in generate_requests(account):
        balances = read_balances(account.app)
        for request in chain(generate_boundary_requests(valid), generate_random_requests(valid)):
            caplog.clear()
            status_code = send_with_timeout(account, request).status_code
            previous_balances, balances = balances, read_balances(account.app)
            if status_code >= 500 or caplog.records:
                failures.append(f"{status_code} for {request!r:.500}: {caplog.text[-500:]}")
            elif status_code >= 400 and balances != previous_balances:
                failures.append(f"Balances changed after {status_code} for {request!r:.500}")

    assert not failures, "\n".join(failures)
    with account.app.app_context():
        assert not find_ledger_discrepancies()
