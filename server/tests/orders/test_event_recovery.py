from sauda.services.orders import account
from sauda.services.orders.outbox import send_queued_commands
from sauda.services.orders.reports import apply_report
from tests.support.orders import hold_gateway, place_order


def test_repeated_fill_announces_the_order_and_its_legs_again(server, client, monkeypatch):
    def record_announced_versions(report):
        versions = {}
        monkeypatch.setattr(
            account,
            "publish_client_event",
            lambda _id, _name, order: versions.update({order["id"]: order["version"]}),
        )
        apply_report(report)
        monkeypatch.undo()
        return versions

    share = server.create_instrument(ltp="100")
    with hold_gateway(server):
        place_order(client, share, "BUY", 10, 100, product="BO", target="10", stopLoss="5")
        with server.app.app_context():
            reports = []
            send_queued_commands()
            server.stand_ins.exchange.deliver_reports(reports.append)
            acceptance, fill = reports
            apply_report(acceptance)

            first, repeated = record_announced_versions(fill), record_announced_versions(fill)

    assert len(first) > 1
    assert repeated == first
