from aiosmtpd.controller import Controller

from dev.deployment.waiting import wait_until
from tests.support.remote_client import RemoteClient
from tests.support.smtp_inbox import Inbox


def test_worker_mails_a_notification_made_before_it_started(deployment, request):
    inbox = Inbox()
    port = int(deployment.environment["MAIL_PORT"])
    smtp_server = Controller(inbox, hostname="127.0.0.1", port=port, ready_timeout=30)
    smtp_server.start()
    request.addfinalizer(smtp_server.stop)
    deployment.environment["MAIL_USE_TLS"] = "false"
    token = deployment.create_instrument("INFY", ltp=100)
    client = RemoteClient(deployment, *deployment.start_processes("api"))
    client.buy(token, price=100, qty=50_000)

    deployment.start_processes("worker", "beat")

    (envelope,) = wait_until(lambda: inbox.envelopes)
    assert b"Subject: Order rejected: buy 50000 INFY" in envelope.content
