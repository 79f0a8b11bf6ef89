"""A child process that can be killed and started again, with its output in a log file."""

import os
import random
import signal
import socket
import subprocess
from collections.abc import Mapping, Sequence
from contextlib import suppress
from pathlib import Path

# Below the kernel's range for outgoing connections, so a port stays free across a restart.
PORT_RANGE = range(20_000, 32_000)
_unused_ports = iter(random.SystemRandom().sample(PORT_RANGE, len(PORT_RANGE)))


def find_free_port() -> int:
    for port in _unused_ports:
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port
    raise OSError(f"No free port in {PORT_RANGE}")


class ChildProcess:
    def __init__(
        self,
        command: Sequence[str | Path],
        log_path: Path,
        environment: Mapping[str, str] | None = None,
        user: str | None = None,
    ) -> None:
        self.command = command
        self.log_path = log_path
        self.environment = environment
        self._user = user
        self.start()

    @property
    def pid(self) -> int:
        return self._process.pid

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self._process = subprocess.Popen(
                self.command,
                cwd=self.log_path.parent,
                env=self.environment,
                user=self._user,
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
                process_group=0,
            )

    def check_running(self) -> None:
        if self._process.poll() is not None:
            log_tail = self.log_path.read_text()[-3000:]
            raise ChildProcessError(f"{self.log_path.stem} has exited:\n{log_tail}")

    def read_resident_bytes(self) -> int:
        """Return the resident memory of the process and of the workers that it forked."""
        output = subprocess.check_output(["ps", "-A", "-o", "pgid=,rss="], text=True)
        rows = (map(int, line.split()) for line in output.splitlines())
        return 1024 * sum(kibibytes for group_id, kibibytes in rows if group_id == self.pid)

    def kill(self) -> None:
        """Send SIGKILL to the process and to the workers that it forked."""
        if self._process.returncode is None:
            os.killpg(self.pid, signal.SIGKILL)
            self._process.wait()

    def stop(self, signal_number: int = signal.SIGTERM) -> int:
        """Ask the process to shut down, and return its exit code."""
        self._process.send_signal(signal_number)
        return self._process.wait(timeout=120)
