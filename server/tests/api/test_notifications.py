import pytest

from tests.support.orders import build_leg, place_order


@pytest.fixture
def share(server):
    return server.create_instrument(symbol="ACME", ltp="100")


def place_unaffordable_order(client, share):
    return place_order(client, share, "BUY", 5000, product="CNC")


def list_notifications(client, **query):
    return client.get("/notifications", **query).json["items"]


def test_rejection_links_to_its_order(client, share):
    order = place_unaffordable_order(client, share)

    (message,) = list_notifications(client)

    assert (message["orderId"], message["body"]) == (order["id"], order["rejectReason"])


def test_message_is_mailed(server, client, share):
    order = place_unaffordable_order(client, share)

    assert server.list_messages(client.id) == [{"channel": "email", "body": order["rejectReason"]}]


def test_basket_preview_announces_no_rejection(server, client, share):
    leg = build_leg(share, "BUY", 5000, product="CNC")

    assert client.post("/baskets/preview", {"legs": [leg]}).status_code == 200

    assert (list_notifications(client), server.list_messages(client.id)) == ([], [])


def test_square_off_is_announced_once(server, client, share):
    place_order(client, share, "BUY", 10)

    server.advance_clock("2027-01-11 15:29")

    assert [message["kind"] for message in list_notifications(client)] == ["squareOff"]


def test_protection_that_fires_is_announced(server, client, share):
    place_order(client, share, "BUY", 10)
    client.put(
        "/positions/protection", {"token": share["token"], "product": "MIS", "stopLoss": "95"}
    )

    server.publish_trade(share["token"], 94)

    assert list_notifications(client)[0]["title"] == "Stop-loss 95.00 reached: ACME"


def test_marking_read_spares_later_messages(client, share):
    place_unaffordable_order(client, share)
    last_id = list_notifications(client)[0]["id"]
    place_unaffordable_order(client, share)

    assert client.post("/notifications/read", {"lastId": last_id}).json == {"unreadCount": 1}


def test_burst_is_paged_in_the_inbox_and_capped_in_the_mail(server, client, share):
    for _ in range(32):
        place_unaffordable_order(client, share)

    cursor = client.get("/notifications").json["nextCursor"]

    assert len(list_notifications(client, cursor=cursor)) == 2
    assert len(server.list_messages(client.id)) == 20
