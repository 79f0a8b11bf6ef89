"""The real app, with stand-ins for the exchange, the clock, SMS and mail."""

from flask import Flask

from dev.server.clock import DevClock
from dev.server.config import build_dev_config
from dev.server.exchange.simulated_exchange import SimulatedExchange
from dev.server.message_log import MessageLog
from dev.server.routes.control import control_blueprint
from dev.server.stand_ins import EXTENSION_NAME, StandIns
from sauda.app import create_app
from sauda.config import Config
from sauda.ports import Dependencies


def create_dev_app(config: Config | None = None) -> Flask:
    clock = DevClock()
    stand_ins = StandIns(clock, SimulatedExchange(clock), MessageLog())
    app = create_app(
        config or build_dev_config(),
        Dependencies(
            clock=stand_ins.clock,
            exchange_gateway=stand_ins.exchange,
            market_feed=stand_ins.exchange,
            sms_sender=stand_ins.message_log,
            mail_sender=stand_ins.message_log,
        ),
    )
    app.extensions[EXTENSION_NAME] = stand_ins
    app.register_blueprint(control_blueprint)
    return app
