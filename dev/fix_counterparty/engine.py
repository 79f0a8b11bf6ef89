"""Builds and runs engine.cpp, and exchanges application messages with it."""

import socket
import subprocess
from collections.abc import Callable, Iterable
from datetime import UTC, datetime, timedelta
from pathlib import Path
from threading import Thread

import simplefix

from dev.fix_counterparty import tags

ENGINE_COMP_ID = "EXCHANGE"
ORDERS_COMP_ID = "SAUDA-ORDERS"
FEED_COMP_ID = "SAUDA-FEED"

SETTINGS_TEMPLATE = """
[DEFAULT]
ConnectionType=acceptor
BeginString=FIX.4.2
SenderCompID={engine_comp_id}
FileStorePath={store_directory}
UseDataDictionary=N
StartDay={start:%A}
EndDay={end:%A}
StartTime=00:00:00
EndTime=00:00:00

[SESSION]
TargetCompID={orders_comp_id}

[SESSION]
TargetCompID={feed_comp_id}
PersistMessages=N
"""

Fields = Iterable[tuple[int, object]]


def compile_engine(output_directory: Path) -> Path:
    """Needs g++ and QuickFIX's headers (Debian: libquickfix-dev)."""
    executable = output_directory / "engine"
    source = Path(__file__).with_name("engine.cpp")
    command = ["g++", "-std=c++14", "-w", str(source), "-o", str(executable)]
    subprocess.run([*command, "-lquickfix", "-pthread"], check=True)
    return executable


class QuickFixEngine:
    """`handle_event(event, comp_id, fields)` runs on a thread of its own."""

    def __init__(
        self,
        executable: Path,
        directory: Path,
        handle_event: Callable[[str, str, dict[int, str]], None],
    ) -> None:
        now = datetime.now(UTC)
        settings_path = directory / "quickfix.cfg"
        settings_path.write_text(
            SETTINGS_TEMPLATE.format(
                engine_comp_id=ENGINE_COMP_ID,
                orders_comp_id=ORDERS_COMP_ID,
                feed_comp_id=FEED_COMP_ID,
                store_directory=directory / "quickfix-store",
                # A weekly session around today, so that QuickFIX resets nothing during a run.
                start=now - timedelta(days=2),
                end=now + timedelta(days=2),
            )
        )
        with socket.create_server(("127.0.0.1", 0)) as listener:
            listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            self.port: int = listener.getsockname()[1]
            self._process = subprocess.Popen(
                [executable, str(listener.fileno()), settings_path],
                stdin=subprocess.PIPE,
                stdout=subprocess.PIPE,
                pass_fds=[listener.fileno()],
                restore_signals=False,  # SIGPIPE stays ignored: peers get killed.
            )
        assert self._process.stdin
        assert self._process.stdout
        self._input, self._output = self._process.stdin, self._process.stdout
        self._reader = Thread(target=self._read_events, args=[handle_event], daemon=True)
        self._reader.start()

    def send_message(self, comp_id: str, message_type: str, fields: Fields) -> None:
        message = simplefix.FixMessage()
        header = [
            (tags.BEGIN_STRING, "FIX.4.2"),
            (tags.MSG_TYPE, message_type),
            (tags.SENDER_COMP_ID, ENGINE_COMP_ID),
            (tags.TARGET_COMP_ID, comp_id),
        ]
        for tag, value in [*header, *fields]:
            message.append_pair(tag, value)
        self._input.write(message.encode() + b"\n")
        self._input.flush()

    def close(self) -> None:
        with self._process:
            self._process.kill()
            self._reader.join()

    def _read_events(self, handle_event: Callable[[str, str, dict[int, str]], None]) -> None:
        for line in self._output:
            event, comp_id, text = line.decode().removesuffix("\n").split(" ", 2)
            pairs = (pair.split("=", 1) for pair in text.split("\x01") if pair)
            handle_event(event, comp_id, {int(tag): value for tag, value in pairs})
