from collections.abc import Callable, Sequence

from sauda.domain.exchange_messages import ExchangeCommand, ExecutionReport, InstrumentKey
from sauda.domain.quotes import Tick
from sauda.ports import Clock, ExchangeUnavailableError


class SimulatedExchange:
    """An exchange whose link is down."""

    is_simulated = True

    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    def is_connected(self) -> bool:
        return False

    def send_command(self, command: ExchangeCommand) -> None:
        raise ExchangeUnavailableError

    def deliver_reports(self, handler: Callable[[ExecutionReport], None]) -> int:
        return 0

    def subscribe(self, instruments: Sequence[InstrumentKey]) -> None:
        return

    def read_ticks(self) -> list[Tick]:
        return []
