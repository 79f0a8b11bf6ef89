import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from sauda.models.base import db
from sauda.services.transactions import transaction
from tests.support.orders import place_order


@pytest.fixture(autouse=True)
def traded_account(server, client):
    share = server.create_instrument(ltp="100")
    place_order(client, share, "BUY", 10, product="CNC")
    place_order(client, share, "BUY", 10, 90)


def execute_sql(app, statement):
    with app.app_context(), transaction():
        db.session.execute(text(statement))


def test_the_command_passes_on_a_consistent_account(app):
    result = app.test_cli_runner().invoke(args=["check-ledger"])

    assert (result.exit_code, result.output) == (0, "The ledger balances.\n")


@pytest.mark.parametrize(
    ("statement", "expected_rule"),
    [
        ("UPDATE funds SET cash = cash + 0.01", "cash equals the sum of the ledger"),
        ("UPDATE funds SET reserved_margin = 0", "reserved funds equal"),
        ("UPDATE orders SET filled_qty = 5", "an order's fills and charges equal"),
    ],
)
def test_the_command_names_the_broken_rule_and_the_client(app, client, statement, expected_rule):
    execute_sql(app, statement)

    result = app.test_cli_runner().invoke(args=["check-ledger"])

    assert result.exit_code == 1
    assert expected_rule in result.output
    assert client.id in result.output


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE ledger_entries SET amount = 0",
        "DELETE FROM ledger_entries",
        "UPDATE trades SET side = 'SELL'",
        "DELETE FROM trades",
    ],
)
def test_the_ledger_and_the_trades_are_append_only(app, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        execute_sql(app, statement)
