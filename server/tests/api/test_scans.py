from datetime import date, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select

from sauda.models.base import db
from sauda.models.scan import DailyValues
from sauda.services.daily_values import refresh_daily_values
from sauda.services.scans import runs
from tests.support.markets import (
    NSE_EQUITY,
    insert_contract,
    insert_instrument,
    list_symbols,
    save_history,
    save_quote,
)
from tests.support.server import START_TIME, expect_success, run_in_parallel

RISING = {"field": "changePct", "op": "gt", "value": "2"}
CROSSES_105 = {"field": "ltp", "op": "crossesAbove", "value": "105"}


def build_scan(name="Breakouts", conditions=(RISING,)):
    return {"name": name, "universe": NSE_EQUITY, "conditions": list(conditions)}


def run_scan(client, *conditions, universe=NSE_EQUITY, **fields):
    return client.post("/scans/run", {"universe": universe, "conditions": conditions, **fields})


def get_templates(client):
    groups = client.get("/scans/catalog").json["templateGroups"]
    return {template["id"]: template for group in groups for template in group["templates"]}


def test_match_meets_every_condition_and_shows_its_values(client, app_context):
    for symbol, ltp, volume in (("BOTH", 104, 3000), ("RISE", 104, 900), ("VOLUME", 101, 3000)):
        share = insert_instrument(symbol)
        save_history(share, [100] * 20)
        save_quote(share, ltp, volume=volume)

    response = run_scan(client, RISING, {"field": "volumeRatio", "op": "gt", "value": "2"})

    assert list_symbols(response) == ["BOTH"]
    assert response.json["items"][0]["values"] == {"changePct": "4.00", "volumeRatio": "3.00"}
    assert (response.json["matchCount"], response.json["scannedCount"]) == (1, 3)


def test_crossing_starts_from_the_previous_close(client, app_context):
    for symbol, previous_close in (("CROSSED", 100), ("ABOVE", 106)):
        share = insert_instrument(symbol)
        save_history(share, [previous_close])
        save_quote(share, 110, close=previous_close)

    assert list_symbols(run_scan(client, CROSSES_105, CROSSES_105 | {"value": "101"})) == [
        "CROSSED"
    ]


def test_crossing_still_matches_after_the_candle_of_today_is_stored(client, app_context):
    share = insert_instrument("CROSSED")
    save_history(share, [100, 110], last_date=date(2027, 1, 11))
    save_quote(share, 110)

    assert list_symbols(run_scan(client, CROSSES_105)) == ["CROSSED"]


def test_share_without_history_matches_only_on_fields_of_the_day(client, app_context):
    save_quote(insert_instrument("NEW"), 110)

    assert list_symbols(run_scan(client, RISING)) == ["NEW"]
    assert list_symbols(run_scan(client, {"field": "rsi", "op": "lt", "value": "100"})) == []


@pytest.mark.parametrize(
    ("template_id", "ltp", "oi"),
    [
        ("long-build-up", 101, 1100),
        ("short-build-up", 99, 1100),
        ("long-unwinding", 99, 900),
        ("short-covering", 101, 900),
    ],
)
def test_open_interest_template(client, app_context, template_id, ltp, oi):
    for symbol, contract_oi in (("MOVED", oi), ("STEADY", 1000)):
        future = insert_contract(symbol, "2027-01-25")
        save_history(future, [100], oi=1000)
        save_quote(future, ltp, oi=contract_oi)
    conditions = get_templates(client)[template_id]["conditions"]

    response = run_scan(client, *conditions, universe={"exchange": "NSE", "segment": "FO"})

    assert list_symbols(response) == ["MOVED"]


@pytest.mark.parametrize(
    ("template_id", "expected"), [("upper-circuit", "AT110"), ("lower-circuit", "AT90")]
)
def test_circuit_template(client, app_context, template_id, expected):
    for ltp in ("90", "90.05", "109.95", "110"):
        share = insert_instrument(f"AT{ltp}", circuit_low=Decimal(90), circuit_high=Decimal(110))
        save_quote(share, ltp)

    response = run_scan(client, *get_templates(client)[template_id]["conditions"])

    assert list_symbols(response) == [expected]


def test_catalog_has_at_least_20_valid_templates(client):
    templates = get_templates(client).values()

    assert len(templates) >= 20
    assert {run_scan(client, *t["conditions"]).status_code for t in templates} == {200}


def test_result_lists_the_100_most_traded_matches(client, app_context):
    for number in range(1, 103):
        save_quote(insert_instrument(f"S{number}"), 110, volume=number)

    response = run_scan(client, RISING)

    assert response.json["matchCount"] == 102
    assert list_symbols(response) == [f"S{number}" for number in range(102, 2, -1)]


def test_scan_that_no_worker_takes_times_out(client, monkeypatch):
    monkeypatch.setattr(runs, "enqueue_task", lambda *_: None)
    monkeypatch.setattr(runs, "RESULT_TIMEOUT_SECONDS", 0.05)

    response = run_scan(client, RISING)

    assert (response.status_code, response.json["code"]) == (503, "SCAN_TIMEOUT")


@pytest.mark.parametrize(
    ("condition", "field_name"),
    [
        (RISING | {"field": "dividend"}, "conditions.0.field"),
        (RISING | {"op": "eq"}, "conditions.0.op"),
        (RISING | {"value": "NaN"}, "conditions.0.value"),
        (CROSSES_105 | {"field": "upperCircuitPct"}, "conditions.0.op"),
    ],
)
def test_invalid_condition_is_refused(client, condition, field_name):
    assert list(run_scan(client, condition).json["fields"]) == [field_name]


def test_sixth_condition_is_refused_and_the_scan_is_unchanged(client):
    scan = expect_success(client.post("/scans", build_scan(conditions=[RISING] * 5)))

    response = client.put(f"/scans/{scan['id']}", build_scan(conditions=[RISING] * 6))

    assert response.json["message"] == "A scan takes 1 to 5 conditions."
    assert client.get("/scans").json["items"] == [scan]


def test_saved_scan_can_be_replaced(client):
    scan_id = client.post("/scans", build_scan()).json["id"]

    client.put(f"/scans/{scan_id}", build_scan("Levels", [CROSSES_105]))

    (scan,) = client.get("/scans").json["items"]
    assert (scan["name"], scan["conditions"][0]["op"]) == ("Levels", "crossesAbove")


def test_saved_scan_can_be_deleted(client):
    scan_id = client.post("/scans", build_scan()).json["id"]

    assert client.delete(f"/scans/{scan_id}").status_code == 204
    assert client.get("/scans").json["items"] == []


def test_running_a_saved_scan_sets_its_last_run(client):
    scan_id = client.post("/scans", build_scan()).json["id"]

    run_scan(client, RISING, scanId=scan_id)

    assert client.get("/scans").json["items"][0]["lastRun"].startswith("2027-01-11T11:")


def test_repeated_save_stores_one_scan(client):
    responses = run_in_parallel(lambda _: client.post("/scans", build_scan()), range(4))

    assert len({response.json["id"] for response in responses}) == 1


@pytest.mark.parametrize("name", ["breakouts", "  ", "x" * 41])
def test_taken_blank_or_long_name_is_refused(client, name):
    client.post("/scans", build_scan())

    assert list(client.post("/scans", build_scan(name)).json["fields"]) == ["name"]


def test_scan_past_the_limit_is_refused(client):
    for number in range(50):
        expect_success(client.post("/scans", build_scan(f"Scan {number}")))

    assert client.post("/scans", build_scan()).json["code"] == "SCAN_LIMIT_REACHED"


def test_scan_of_another_client_is_not_found(server, client):
    scan_id = client.post("/scans", build_scan()).json["id"]
    other_client = server.create_client()

    assert other_client.get("/scans").json["items"] == []
    assert other_client.put(f"/scans/{scan_id}", build_scan()).status_code == 404
    assert other_client.delete(f"/scans/{scan_id}").status_code == 404
    assert run_scan(other_client, RISING, scanId=scan_id).status_code == 404


def test_refresh_drops_the_values_of_expired_contracts(server, app_context):
    save_history(insert_contract("INFY", "2027-01-11"), [100])
    server.stand_ins.clock.set_now(START_TIME + timedelta(days=1))

    refresh_daily_values([])

    assert db.session.scalars(select(DailyValues)).all() == []


def test_saved_scan_can_be_run_as_it_was_returned(client):
    universe = {"exchange": "NSE", "segment": "EQ"}
    conditions = [{"field": "ltp", "op": "gt", "value": "1"}]
    scan = client.post("/scans", {"name": "A", "universe": universe, "conditions": conditions}).json

    assert client.post("/scans/run", scan).status_code == 200
