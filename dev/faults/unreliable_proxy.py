"""A loopback TCP proxy that delays data, loses it and drops connections."""

import asyncio
import random
from collections import Counter
from collections.abc import Sequence
from contextlib import suppress
from threading import Thread

MAX_DELAY_SECONDS = 2


class UnreliableProxy:
    """Each connection goes to a random one of `upstream_ports`."""

    def __init__(self, upstream_ports: Sequence[int], generator: random.Random) -> None:
        self.fault_probability = 0.0
        """The chance that a chunk is delayed, and the equal chance that it is lost."""
        self.fault_counts: Counter[str] = Counter()
        self._upstream_ports = upstream_ports
        self._generator = generator
        self._writers: set[asyncio.StreamWriter] = set()
        self._loop = asyncio.new_event_loop()
        server = self._loop.run_until_complete(
            asyncio.start_server(self._forward_connection, "127.0.0.1", 0, backlog=1024)
        )
        self.port: int = server.sockets[0].getsockname()[1]
        self.url = f"http://127.0.0.1:{self.port}"
        Thread(target=self._loop.run_forever, daemon=True).start()

    def drop_connections(self) -> None:
        def abort_writers() -> None:
            for writer in self._writers:
                writer.transport.abort()

        self._loop.call_soon_threadsafe(abort_writers)

    async def _forward_connection(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        try:
            port = self._generator.choice(self._upstream_ports)
            upstream_reader, upstream_writer = await asyncio.open_connection("127.0.0.1", port)
        except OSError:
            writer.close()
            return
        await asyncio.gather(
            self._forward_chunks(reader, upstream_writer, "requests"),
            self._forward_chunks(upstream_reader, writer, "replies"),
        )

    async def _forward_chunks(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter, direction: str
    ) -> None:
        self._writers.add(writer)
        with suppress(OSError):
            while chunk := await reader.read(65536):
                if self._generator.random() < self.fault_probability:
                    self.fault_counts[f"lost {direction}"] += 1
                    break
                if self._generator.random() < self.fault_probability:
                    self.fault_counts[f"delayed {direction}"] += 1
                    await asyncio.sleep(self._generator.uniform(0, MAX_DELAY_SECONDS))
                writer.write(chunk)
                await writer.drain()
        self._writers.discard(writer)
        writer.close()
