from decimal import Decimal

import pytest

from tests.support.server import expect_success

NEAR_EXPIRY, FAR_EXPIRY = "2027-01-12", "2027-01-19"


@pytest.fixture
def index(server):
    return server.create_instrument(symbol="NIFTY", instType="INDEX", ltp="25010")


@pytest.fixture
def create_option(server, index):
    def create_option(strike, option_type, ltp="100", **fields):
        defaults = {"symbol": "NIFTY", "segment": "FO", "instType": "OPT", "expiry": NEAR_EXPIRY}
        terms = {"strike": str(strike), "optType": option_type, "underlyingToken": index["token"]}
        return server.create_instrument(**defaults | terms | {"ltp": ltp} | fields)

    return create_option


def get_chain(client, instrument, **query):
    return expect_success(client.get("/option-chain", token=instrument["token"], **query))


def test_rows_pair_calls_and_puts_in_strike_order(client, index, create_option):
    create_option(25100, "PE")
    call = create_option(25000, "CE", ltp="120.5", oi=650)
    put = create_option(25000, "PE")

    first_row, second_row = get_chain(client, index)["chain"]["rows"]

    assert (first_row["call"]["token"], first_row["put"]["token"]) == (call["token"], put["token"])
    assert (Decimal(first_row["call"]["ltp"]), first_row["call"]["oi"]) == (Decimal("120.5"), 650)
    assert (Decimal(second_row["strike"]), second_row["call"]) == (25100, None)


def test_the_nearest_unexpired_expiry_is_the_default(client, index, create_option):
    for expiry in (FAR_EXPIRY, NEAR_EXPIRY, "2027-01-05"):
        create_option(25000, "CE", expiry=expiry)

    reply = get_chain(client, index)

    assert reply["expiries"] == [NEAR_EXPIRY, FAR_EXPIRY]
    assert reply["chain"]["expiresAt"].startswith("2027-01-12T15:30")


def test_an_expiry_can_be_selected(client, index, create_option):
    create_option(25000, "CE")
    far_call = create_option(25000, "CE", expiry=FAR_EXPIRY)

    (row,) = get_chain(client, index, expiry=FAR_EXPIRY)["chain"]["rows"]

    assert row["call"]["token"] == far_call["token"]


def test_an_option_opens_its_own_expiry_and_underlying(client, index, create_option):
    create_option(25000, "CE")

    chain = get_chain(client, create_option(25000, "CE", expiry=FAR_EXPIRY))["chain"]

    assert (chain["expiry"], chain["underlying"]["token"]) == (FAR_EXPIRY, index["token"])


def test_the_put_call_ratio_divides_total_open_interest(client, index, create_option):
    create_option(25000, "CE", oi=300)
    create_option(25100, "CE", oi=100)
    create_option(25000, "PE", oi=500)

    assert Decimal(get_chain(client, index)["chain"]["putCallRatio"]) == Decimal("1.25")


def test_the_forward_price_follows_parity_despite_one_stale_premium(client, index, create_option):
    for strike, call_ltp, put_ltp in (
        (24950, "140", "60"),
        (25000, "110", "80"),
        (25050, "400", "105"),
    ):
        create_option(strike, "CE", call_ltp)
        create_option(strike, "PE", put_ltp)

    assert Decimal(get_chain(client, index)["chain"]["forwardPrice"]) == 25030


def test_a_share_does_not_get_the_chain_of_a_commodity_with_its_symbol(
    server, client, create_option
):
    create_option(90000, "CE", symbol="SILVER", exchange="MCX", segment="COM")
    share = server.create_instrument(symbol="SILVER", ltp="90")

    assert get_chain(client, share) == {"expiries": [], "chain": None}


def test_an_unknown_token_gives_404(client):
    assert client.get("/option-chain", token="999999").status_code == 404
