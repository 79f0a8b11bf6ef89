"""A minimal Socket.IO client. One thread each lets a process hold hundreds of them."""

import json
import re
from collections.abc import Iterator, Sequence
from typing import Any

import websocket

PING, PONG, CONNECT, DISCONNECT = "2", "3", "40", "41"
_EVENT_PACKET = re.compile(r"42(?P<acknowledgement_id>\d*)(?P<arguments>\[.*)", re.DOTALL)

# What opening or reading a socket raises when the link or the server fails.
SOCKET_ERRORS = (OSError, websocket.WebSocketException)


class EventSocket:
    def __init__(
        self, url: str, session_token: str, tokens: Sequence[str] = (), timeout_seconds: float = 60
    ) -> None:
        """Return once the server has accepted the session."""
        self._socket = websocket.create_connection(
            f"{url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket", timeout_seconds
        )
        self._socket.recv()  # Engine.IO's handshake.
        self._socket.send(CONNECT + json.dumps({"sessionToken": session_token, "tokens": tokens}))
        reply = str(self._socket.recv())
        if not reply.startswith(CONNECT):
            self.close()
            raise ConnectionRefusedError(reply)

    def read_events(self) -> Iterator[list[Any]]:
        """Yield each event as `[name, *arguments]`, until the server disconnects the socket."""
        while (packet := str(self._socket.recv())) not in ("", DISCONNECT):
            if packet == PING:
                self._socket.send(PONG)
            elif event := _EVENT_PACKET.match(packet):
                if event["acknowledgement_id"]:
                    self._socket.send(f"43{event['acknowledgement_id']}[]")
                yield json.loads(event["arguments"])

    def close(self) -> None:
        self._socket.close(timeout=0)
