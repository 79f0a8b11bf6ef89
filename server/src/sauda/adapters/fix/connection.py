"""A TCP or TLS connection that never blocks the gateway's single thread."""

import socket
import ssl
from concurrent.futures import Future, ThreadPoolExecutor

from sauda.adapters.fix.codec import FrameReader

CONNECT_TIMEOUT_SECONDS = 5
MAX_UNSENT_BYTES = 64 * 1024 * 1024
_CHUNK_BYTES = 64 * 1024
_WOULD_BLOCK = (BlockingIOError, ssl.SSLWantReadError, ssl.SSLWantWriteError)


def _open_socket(host: str, port: int, tls_context: ssl.SSLContext | None) -> socket.socket:
    stream = socket.create_connection((host, port), CONNECT_TIMEOUT_SECONDS)
    stream.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    if tls_context is not None:
        stream = tls_context.wrap_socket(stream, server_hostname=host)
    stream.setblocking(False)
    return stream


def _close_socket(opening: Future[socket.socket]) -> None:
    if opening.exception() is None:
        opening.result().close()


class Connection:
    """Every method but `is_connecting` and `close` raises OSError once the connection fails."""

    def __init__(self, host: str, port: int, tls_context: ssl.SSLContext | None) -> None:
        # Name resolution and the handshakes block, and an unreachable market-data host must not
        # delay orders.
        executor = ThreadPoolExecutor(max_workers=1)
        self._opening = executor.submit(_open_socket, host, port, tls_context)
        executor.shutdown(wait=False)
        self._reader = FrameReader()
        self._unsent = bytearray()

    @property
    def is_connecting(self) -> bool:
        return not self._opening.done()

    def get_socket(self) -> socket.socket:
        return self._opening.result()

    def write_frame(self, frame: bytes) -> None:
        if len(self._unsent) > MAX_UNSENT_BYTES:
            raise ConnectionError(f"The peer has not read {len(self._unsent)} bytes")
        self._unsent += frame
        self.flush_output()

    def flush_output(self) -> None:
        while self._unsent:
            try:
                sent_byte_count = self.get_socket().send(self._unsent[:_CHUNK_BYTES])
            except _WOULD_BLOCK:
                return
            del self._unsent[:sent_byte_count]

    def read_frame(self) -> bytes | None:
        """Return the next frame, if one has arrived. Unread input stays in the kernel."""
        while (frame := self._reader.read_frame()) is None:
            try:
                data = self.get_socket().recv(_CHUNK_BYTES)
            except _WOULD_BLOCK:
                return None
            if not data:
                raise ConnectionError("The peer closed the connection")
            self._reader.append_bytes(data)
        return frame

    def close(self) -> None:
        self._opening.add_done_callback(_close_socket)
