from unittest.mock import patch

import pytest

from sauda.services.advisory_locks import try_advisory_lock
from sauda.services.notification_mail import MAIL_LOCK_KEY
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


def poll_mail_during_outage(server, client):
    """Return the number of attempts."""
    message_log = server.stand_ins.message_log
    with patch.object(message_log, "send_mail", side_effect=ConnectionRefusedError) as send_mail:
        server.list_messages(client.id)
    return send_mail.call_count


def test_message_is_mailed_once(server, client, share):
    place_unaffordable_order(client, share)
    server.list_messages(client.id)

    server.advance_clock("2027-01-11 11:05")

    assert len(server.list_messages(client.id)) == 1


def test_notifying_does_not_wait_for_the_task_queue(server, client, share):
    with patch("celery.Task.apply_async") as apply_async:
        place_unaffordable_order(client, share)

    apply_async.assert_not_called()
    assert len(server.list_messages(client.id)) == 1


def test_failed_mail_is_sent_after_a_delay(server, client, share):
    place_unaffordable_order(client, share)
    poll_mail_during_outage(server, client)
    assert server.list_messages(client.id) == []

    server.advance_clock("2027-01-11 11:02")

    assert len(server.list_messages(client.id)) == 1


def test_failed_mail_does_not_block_later_mail(server, client, share):
    place_unaffordable_order(client, share)
    place_unaffordable_order(client, share)

    assert poll_mail_during_outage(server, client) == 2


def test_mail_that_fails_after_an_hour_is_abandoned(server, client, share):
    place_unaffordable_order(client, share)
    server.advance_clock("2027-01-11 12:05")
    assert poll_mail_during_outage(server, client) == 1

    server.advance_clock("2027-01-11 15:00")

    assert server.list_messages(client.id) == []


def test_one_process_sends_mail_at_a_time(server, client, share):
    place_unaffordable_order(client, share)

    with server.app.app_context(), try_advisory_lock(MAIL_LOCK_KEY):
        assert server.list_messages(client.id) == []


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
