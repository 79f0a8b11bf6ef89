import csv

from tests.support.orders import place_order


def test_export_lists_the_days_trades_of_every_client(server, back_office):
    instrument = server.create_instrument(ltp="100")
    clients = [server.create_client(cash="10000") for _ in range(2)]
    for client in clients:
        place_order(client, instrument, "BUY", 10)

    response = back_office.get("/back-office/trades.csv", date="2027-01-11")

    rows = csv.DictReader(response.text.splitlines())
    assert [(row["Client ID"], row["Price"]) for row in rows] == [
        (client.id, "100.00") for client in clients
    ]
