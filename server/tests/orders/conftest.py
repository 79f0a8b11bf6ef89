import pytest

from sauda.services.ledger_check import find_ledger_discrepancies


@pytest.fixture
def share(server):
    """At 100, with a leverage of 5."""
    return server.create_instrument(ltp="100", maxLeverage=5)


@pytest.fixture
def future(server):
    """At 100, in lots of 65, with a freeze limit of 1,800, 20% margin and a leverage of 5."""
    return server.create_instrument(
        instType="FUT", ltp="100", lotSize=65, maxOrderQty=1800, marginPercent="20", maxLeverage=5
    )


@pytest.fixture
def create_option(server):
    """Creates an option in lots of 65, with 9% margin, on an index at 25,000."""
    index = server.create_instrument(instType="INDEX", ltp="25000")

    def create_option(ltp):
        return server.create_instrument(
            symbol=index["symbol"],
            instType="OPT",
            ltp=ltp,
            lotSize=65,
            marginPercent="9",
            maxLeverage=10,
            underlyingToken=index["token"],
        )

    return create_option


@pytest.fixture(autouse=True)
def check_ledger(server):
    """Every test in this directory must leave the ledger in balance."""
    yield
    with server.app.app_context():
        assert find_ledger_discrepancies() == []
