"""A PostgreSQL and a Redis of the run's own, so that restarting them disturbs nobody."""

import os
import shutil
import signal
import subprocess
from pathlib import Path

from dev.deployment.process import ChildProcess, find_free_port
from dev.deployment.waiting import wait_until


def _try_command(*command: str | Path) -> bool:
    return subprocess.run(command, capture_output=True).returncode == 0


class TemporaryPostgres:
    def __init__(self, directory: Path) -> None:
        # PostgreSQL refuses to run as root.
        user = "postgres" if os.geteuid() == 0 else None
        data_directory = directory / "postgres"
        data_directory.mkdir()
        if user:
            directory.chmod(0o711)
            shutil.chown(data_directory, user)
        self._programs = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        subprocess.run(
            [self._programs / "initdb", "--auth=trust", "--username=sauda", data_directory],
            user=user,
            cwd=directory,
            check=True,
            capture_output=True,
        )
        self._port = str(find_free_port())
        self.url = f"postgresql://sauda@127.0.0.1:{self._port}/postgres"
        options = ["-h", "127.0.0.1", "-p", self._port, "-k", "", "-N", "200"]
        self._process = ChildProcess(
            [self._programs / "postgres", "-D", data_directory, *options],
            directory / "postgres.log",
            user=user,
        )
        wait_until(self._is_ready)

    def start(self) -> None:
        self._process.start()
        wait_until(self._is_ready)

    def close(self) -> None:
        """SIGQUIT stops it without a checkpoint, so the next start is a crash recovery."""
        self._process.stop(signal.SIGQUIT)

    def _is_ready(self) -> bool:
        self._process.check_running()
        return _try_command(self._programs / "pg_isready", "-h", "127.0.0.1", "-p", self._port)


class TemporaryRedis:
    """Keeps nothing on disk, so a restart loses every key."""

    def __init__(self, directory: Path) -> None:
        self._port = str(find_free_port())
        self.url = f"redis://127.0.0.1:{self._port}/0"
        self._process = ChildProcess(
            ["redis-server", "--bind", "127.0.0.1", "--port", self._port, "--save", ""],
            directory / "redis.log",
        )
        wait_until(self._is_ready)

    def start(self) -> None:
        self._process.start()
        wait_until(self._is_ready)

    def close(self) -> None:
        self._process.kill()

    def _is_ready(self) -> bool:
        self._process.check_running()
        return _try_command("redis-cli", "-h", "127.0.0.1", "-p", self._port, "ping")
