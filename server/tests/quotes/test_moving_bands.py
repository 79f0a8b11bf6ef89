from decimal import Decimal

import pytest

from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.quotes.ingestion import flush_market_data


@pytest.mark.parametrize(
    ("has_moving_band", "price", "expected_limits"),
    [
        (True, "105", (90, 110)),
        (True, "109", (90, Decimal("114.45"))),
        (True, "90", (Decimal("85.50"), 110)),
        (False, "110", (90, 110)),
    ],
)
def test_only_a_moving_limit_follows_the_price(server, has_moving_band, price, expected_limits):
    token = server.create_instrument(ltp="100", circuitLow="90", circuitHigh="110")["token"]
    with server.app.app_context():
        db.session.get_one(Instrument, int(token)).has_moving_band = has_moving_band
        db.session.commit()

    server.publish_trade(token, price)

    with server.app.app_context():
        flush_market_data()
        instrument = db.session.get_one(Instrument, int(token))
        assert (instrument.circuit_low, instrument.circuit_high) == expected_limits
