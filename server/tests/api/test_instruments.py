import pytest

from sauda.domain.enums import Exchange, InstrumentType, OptionType, Segment
from tests.support.markets import insert_contract, insert_instrument, save_quote

COMMODITY = {"exchange": Exchange.MCX, "segment": Segment.COM, "inst_type": InstrumentType.COM}


@pytest.fixture
def master(app_context):
    """Rows go in against the expected order, so that insertion order cannot pass a test."""
    insert_instrument("RELINFRA", name="Reliance Infrastructure")
    insert_instrument("RELIANCE", name="Reliance Industries", exchange=Exchange.BSE)
    insert_instrument("RELIANCE", name="Reliance Industries")
    insert_instrument("M&MFIN", name="Mahindra & Mahindra Financial")
    insert_instrument("M&M", name="Mahindra & Mahindra")
    insert_instrument("DECNGOLD", name="Deccan Gold Mines")
    insert_instrument("BANKNIFTY", name="NIFTY BANK", inst_type=InstrumentType.INDEX)
    nifty = insert_instrument("NIFTY", name="NIFTY 50", inst_type=InstrumentType.INDEX)
    save_quote(nifty, 25090)
    for expiry in ("2027-02-23", "2027-01-25", "2026-12-29"):
        insert_contract("RELIANCE", expiry)
        insert_contract("BANKNIFTY", expiry)
    for expiry in ("2027-01-19", "2027-01-12"):
        for strike in (25000, 25100):
            for opt_type in OptionType:
                insert_contract("NIFTY", expiry, strike, opt_type)
    insert_contract("GOLDM", "2027-12-03", **COMMODITY)
    insert_contract("GOLD", "2027-12-03", **COMMODITY)
    insert_contract("GOLD", "2027-02-05", **COMMODITY)


def search_labels(client, text, **query):
    response = client.get("/instruments", q=text, **query)
    assert response.status_code == 200, response.text
    return [
        " ".join(filter(None, (i["symbol"], i["expiry"], (i["strike"] or "")[:5], i["optType"])))
        for i in response.json["items"]
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("reliance", ["RELIANCE", "RELIANCE", "RELIANCE 2027-01-25", "RELIANCE 2027-02-23"]),
        ("relaince", ["RELIANCE"]),
        ("m&m", ["M&M", "M&MFIN"]),
        ("nifty 50", ["NIFTY"]),
        ("nifty 25000 ce", ["NIFTY 2027-01-12 25000 CE", "NIFTY 2027-01-19 25000 CE"]),
        ("nifty 19 jan 251 pe", ["NIFTY 2027-01-19 25100 PE"]),
        ("nifty ce", ["NIFTY 2027-01-12 25100 CE", "NIFTY 2027-01-12 25000 CE"]),
        ("banknifty fut", ["BANKNIFTY 2027-01-25", "BANKNIFTY 2027-02-23"]),
        ("banknfity fut", ["BANKNIFTY 2027-01-25"]),
        ("gold dec", ["GOLD 2027-12-03", "GOLDM 2027-12-03", "DECNGOLD"]),
    ],
)
def test_search_lists_the_expected_instruments_first(client, master, text, expected):
    assert search_labels(client, text)[: len(expected)] == expected


def test_search_lists_nse_before_bse(client, master):
    items = client.get("/instruments", q="reliance").json["items"]

    assert [item["exchange"] for item in items[:2]] == ["NSE", "BSE"]


def test_segment_filter_finds_contracts_by_the_company_name(client, master):
    labels = search_labels(client, "reliance ind", segment="FO")

    assert labels == ["RELIANCE 2027-01-25", "RELIANCE 2027-02-23"]


def test_new_listing_is_found_at_once(client, master):
    search_labels(client, "zen")
    insert_instrument("ZENTEC")

    assert search_labels(client, "zen") == ["ZENTEC"]


def test_search_returns_at_most_30_results(client, app_context):
    for number in range(35):
        insert_instrument(f"FUND{number}")

    assert len(search_labels(client, "fund")) == 30


@pytest.mark.parametrize("text", ["%%", "__", "''", "\"'; --", "\\\\", "nifty " + "9" * 50])
def test_wildcards_quotes_and_huge_numbers_match_nothing(client, master, text):
    assert search_labels(client, text) == []


@pytest.mark.parametrize("text", ["%", "_", "'", "a" * 10_000], ids=lambda text: text[0])
def test_query_of_a_wrong_length_is_refused(client, text):
    response = client.get("/instruments", q=text)

    assert (response.status_code, response.json["message"]) == (422, "Type 2 to 60 characters.")


def test_list_needs_a_query_or_tokens(client):
    assert client.get("/instruments").status_code == 422


def test_lookup_by_token_keeps_the_order_and_skips_unknown_tokens(client, app_context):
    first, second = insert_instrument("AAA"), insert_instrument("BBB")

    response = client.get("/instruments", token=[second.token, 999_999, first.token])

    assert [item["symbol"] for item in response.json["items"]] == ["BBB", "AAA"]


def test_expired_contract_can_still_be_read(client, app_context):
    contract = insert_contract("INFY", "2026-12-29")

    assert client.get(f"/instruments/{contract.token}").json["expiry"] == "2026-12-29"


def test_detail_tells_whether_the_symbol_has_options(client, master):
    indices = client.get("/instruments/indices").json["items"]

    details = [client.get(f"/instruments/{index['token']}").json for index in indices]

    assert [(d["symbol"], d["hasOptions"]) for d in details] == [
        ("NIFTY", True),
        ("BANKNIFTY", False),
    ]


@pytest.mark.parametrize("token", [999_999, 2**40])
def test_unknown_token_is_not_found(client, token):
    assert client.get(f"/instruments/{token}").status_code == 404


def test_master_leaves_out_equity_derivatives(client, master):
    reply = client.get("/instruments/master").json

    assert {group["instType"] for group in reply["groups"]} == {"EQ", "INDEX", "COM"}
    assert sum(len(group["rows"]) for group in reply["groups"]) == 11
    assert reply["symbolsWithFutures"] == ["BANKNIFTY", "RELIANCE"]
