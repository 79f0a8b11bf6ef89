import pytest

from dev.server.app import create_dev_app
from sauda.models.base import db
from sauda.services.triggers import firing
from tests.support.orders import (
    fill_unreported,
    get_position,
    hold_gateway,
    list_orders,
    place_order,
    square_off,
)
from tests.support.server import START_TIME, Server, expect_success


@pytest.fixture
def protect(client, share):
    """Opens a position of 100 at 100, and protects it with the given levels."""

    def protect(side="BUY", **levels):
        place_order(client, share, side, 100)
        body = {"token": share["token"], "product": "MIS"} | levels
        return client.put("/positions/protection", body)

    return protect


@pytest.mark.parametrize(
    ("side", "stop", "target", "price", "expected_pnl"),
    [
        ("BUY", "95", "110", 95, "-500.00"),
        ("BUY", "95", "110", 110, "1000.00"),
        ("BUY", "95", "110", 80, "-2000.00"),
        ("SELL", "105", "90", 105, "-500.00"),
        ("SELL", "105", "90", 85, "1500.00"),
    ],
)
def test_a_price_at_or_beyond_a_level_closes_the_position(
    server, client, share, protect, side, stop, target, price, expected_pnl
):
    protect(side, stopLoss=stop, target=target)

    server.publish_trade(share["token"], price)

    position = get_position(client, share)
    assert (position["netQty"], position["realised"], position["protection"]) == (
        0,
        expected_pnl,
        None,
    )


def test_a_price_between_the_levels_does_nothing(server, client, share, protect):
    protect(stopLoss="95", target="110")

    server.publish_trade(share["token"], "95.05")
    server.publish_trade(share["token"], "109.95")

    assert len(list_orders(client)) == 1


def test_both_levels_in_one_batch_of_ticks_exit_once(server, client, share, protect):
    protect(stopLoss="95", target="110")

    with hold_gateway(server):
        for price in (94, 111, 94):
            fill_unreported(server, share, price)

    assert get_position(client, share)["netQty"] == 0
    assert len(list_orders(client)) == 2


def test_protection_shrinks_with_a_partial_exit(server, client, share, protect):
    protect(stopLoss="95")
    place_order(client, share, "SELL", 70)

    server.publish_trade(share["token"], 95)

    assert list_orders(client)[0]["qty"] == 30
    assert get_position(client, share)["netQty"] == 0


def test_protection_does_not_pass_to_a_later_position(server, client, share, protect):
    protect(stopLoss="95")
    square_off(client, share)
    place_order(client, share, "BUY", 10)

    server.publish_trade(share["token"], 90)

    assert get_position(client, share)["netQty"] == 10


def test_protection_ends_with_a_reversal(client, share, protect):
    protect(stopLoss="95")

    place_order(client, share, "SELL", 150)

    assert get_position(client, share)["protection"] is None


@pytest.mark.parametrize(
    ("side", "stop", "prices", "expected_stop"),
    [("BUY", "95", [101, 105, 103], "99.00"), ("SELL", "105", [98, 93, 97], "99.00")],
)
def test_a_trailing_stop_moves_in_whole_steps_and_never_back(
    server, client, share, protect, side, stop, prices, expected_stop
):
    protect(side, stopLoss=stop, trailStep="2")

    for price in prices:
        server.publish_trade(share["token"], price)

    assert get_position(client, share)["protection"]["stopLoss"] == expected_stop


def test_a_stop_that_trails_within_a_batch_of_ticks_fires_in_it(server, client, share, protect):
    protect(stopLoss="95", trailStep="1")

    with hold_gateway(server):
        fill_unreported(server, share, 110)
        fill_unreported(server, share, 104)

    assert get_position(client, share)["realised"] == "400.00"


def test_protection_can_be_removed(server, client, share, protect):
    protect(stopLoss="95")
    expect_success(client.put("/positions/protection", {"token": share["token"], "product": "MIS"}))

    server.publish_trade(share["token"], 90)

    assert get_position(client, share)["netQty"] == 100


@pytest.mark.parametrize(
    ("levels", "expected_fields"),
    [
        ({"stopLoss": "101"}, {"stopLoss": "Stop-loss must be below the last price"}),
        ({"target": "100"}, {"target": "Target must be above the last price"}),
        ({"stopLoss": "95.01"}, {"stopLoss": "Stop-loss must be a multiple of 0.05"}),
        ({"trailStep": "1"}, {"stopLoss": "Enter a stop-loss to trail"}),
        ({"stopLoss": "95", "trailStep": "0"}, {"trailStep": "Trailing step must be more than 0"}),
    ],
)
def test_invalid_levels_are_refused(protect, levels, expected_fields):
    assert protect(**levels).json["fields"] == expected_fields


def test_only_an_open_position_can_be_protected(client, share):
    body = {"token": share["token"], "product": "MIS", "stopLoss": "95"}

    assert client.put("/positions/protection", body).status_code == 404


def test_a_trigger_survives_a_restart(config, client, share, protect):
    protect(stopLoss="95")
    restarted_server = Server(create_dev_app(config))
    restarted_server.stand_ins.clock.set_now(START_TIME)

    restarted_server.publish_trade(share["token"], 90)

    assert get_position(client, share)["netQty"] == 0
    with restarted_server.app.app_context():
        db.engine.dispose()


def test_a_trigger_whose_handler_fails_stays_armed(server, client, share, protect, monkeypatch):
    protect(stopLoss="95")
    with monkeypatch.context() as patch:
        patch.setitem(firing.HANDLERS, "protection", lambda *_: 1 / 0)
        server.publish_trade(share["token"], 94)

    server.publish_trade(share["token"], 93)

    assert get_position(client, share)["realised"] == "-700.00"
