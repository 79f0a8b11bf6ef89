from dataclasses import dataclass
from typing import cast

from flask import current_app

from dev.server.clock import DevClock
from dev.server.exchange.simulated_exchange import SimulatedExchange
from dev.server.message_log import MessageLog

EXTENSION_NAME = "sauda_stand_ins"


@dataclass(frozen=True)
class StandIns:
    clock: DevClock
    exchange: SimulatedExchange
    message_log: MessageLog


def get_stand_ins() -> StandIns:
    return cast(StandIns, current_app.extensions[EXTENSION_NAME])
