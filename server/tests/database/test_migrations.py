from flask_migrate import downgrade, upgrade

from sauda.services.ledger_check import find_ledger_discrepancies
from tests.support.orders import get_funds, list_positions, list_trades, place_order

FIRST_RELEASE_REVISION = "0003"


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_an_account_of_the_first_release_opens_whole(server, client):
    place_order(client, server.create_instrument(ltp="100"), "BUY", 10)
    expected = list_trades(client), list_positions(client), get_funds(client)

    with server.app.app_context():
        downgrade(revision=FIRST_RELEASE_REVISION)
        upgrade()
        assert find_ledger_discrepancies() == []

    assert (list_trades(client), list_positions(client), get_funds(client)) == expected
