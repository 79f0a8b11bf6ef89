from datetime import timedelta

import pytest

from tests.support.database import record_statements
from tests.support.orders import get_position, list_orders, list_trades, place_order
from tests.support.server import START_TIME, expect_success


@pytest.mark.parametrize("path", ["/orders", "/trades"])
def test_pages_hold_every_row_once_newest_first(client, share, path):
    for qty in range(1, 6):
        place_order(client, share, "BUY", qty)

    pages = [expect_success(client.get(path, limit=2))]
    while "nextCursor" in pages[-1]:
        pages.append(expect_success(client.get(path, limit=2, cursor=pages[-1]["nextCursor"])))

    assert [[row["qty"] for row in page["items"]] for page in pages] == [[5, 4], [3, 2], [1]]


@pytest.mark.parametrize("list_rows", [list_orders, list_trades])
def test_earlier_days_show_only_in_a_date_range(server, client, share, list_rows):
    place_order(client, share, "BUY", 1, product="CNC")
    server.advance_clock("2027-01-12 10:00")
    client.sign_in()
    place_order(client, share, "BUY", 2, product="CNC")

    assert [row["qty"] for row in list_rows(client)] == [2]
    date_range = {"from": "2027-01-01", "to": "2027-01-11"}
    assert [row["qty"] for row in list_rows(client, **date_range)] == [1]


def test_an_order_still_working_from_an_earlier_day_stays_listed(server, client, share):
    place_order(client, share, "BUY", 1, product="CNC")
    place_order(client, share, "BUY", 2, 90, "CNC")

    # Setting the clock directly runs no job, so the order does not lapse.
    server.stand_ins.clock.set_now(START_TIME + timedelta(days=1))
    client.sign_in()

    assert [order["qty"] for order in list_orders(client)] == [2]


def test_a_position_reopened_today_is_not_carried(server, client, future):
    place_order(client, future, "BUY", 65, product="NRML")
    server.advance_clock("2027-01-12 10:00")
    client.sign_in()
    assert get_position(client, future)["carryForward"]

    place_order(client, future, "SELL", 130, product="NRML")

    assert not get_position(client, future)["carryForward"]


@pytest.mark.parametrize(
    "query",
    [{"cursor": "x"}, {"limit": 0}, {"limit": 501}, {"from": "2027-02-01", "to": "2027-01-01"}],
)
def test_an_invalid_page_query_gives_422(client, query):
    assert client.get("/orders", **query).status_code == 422


@pytest.mark.parametrize("path", ["/orders", "/trades", "/positions", "/funds"])
def test_the_statement_count_does_not_grow_with_the_rows(server, client, path):
    counts = []
    for _ in range(3):
        place_order(client, server.create_instrument(ltp="100"), "BUY", 1)
        with record_statements(server.app) as statements:
            expect_success(client.get(path))
        counts.append(len(statements))

    assert counts[-1] <= counts[0]
