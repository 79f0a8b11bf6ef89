from dataclasses import astuple
from unittest.mock import patch

from dev.server.app import create_dev_app
from sauda.domain.exchange_messages import ExecutionReport
from sauda.models.base import db
from tests.support.orders import get_order, place_order
from tests.support.server import START_TIME, Server

FIRST_RELEASE_FIELD_COUNT = 8


def get_first_release_state(report):
    return astuple(report)[:FIRST_RELEASE_FIELD_COUNT]


def test_order_saved_with_fewer_report_fields_fills_after_a_restart(config, server, client):
    share = server.create_instrument(ltp="100")
    with patch.object(ExecutionReport, "__getstate__", get_first_release_state):
        order = place_order(client, share, "BUY", 10, 95)
    restarted_server = Server(create_dev_app(config))
    restarted_server.stand_ins.clock.set_now(START_TIME)

    restarted_server.publish_trade(share["token"], 95)

    assert get_order(client, order)["status"] == "filled"
    with restarted_server.app.app_context():
        db.engine.dispose()
