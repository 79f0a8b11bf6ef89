"""Attaches Socket.IO to the app. docs/realtime.md describes the protocol."""

from collections.abc import Iterable
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO

from sauda.sockets.handlers import StreamNamespace
from sauda.sockets.stream_tasks import StreamTasks

EXTENSION_NAME = "sauda_stream_tasks"
# The largest valid message, a connect with 100 tokens, is under 2 KB.
MAX_MESSAGE_BYTES = 8 * 1024


def register_sockets(app: Flask) -> None:
    options: dict[str, Any] = {
        "async_mode": "gevent",
        # WebSocket alone needs no sticky routing between processes.
        "transports": ["websocket"],
        # One socket's subscribe and unsubscribe must be handled in the order sent.
        "async_handlers": False,
        "max_http_buffer_size": MAX_MESSAGE_BYTES,
        "allow_binary_packets": False,
        # No cookie authenticates a socket, so its origin proves nothing and is not checked.
        "cors_allowed_origins": [],
        "manage_session": False,
    }
    socketio = SocketIO(app, **options)
    tasks = app.extensions[EXTENSION_NAME] = StreamTasks(app, socketio)
    socketio.on_namespace(StreamNamespace(tasks))
    app.wsgi_app = decline_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]


def stop_sockets(app: Flask) -> None:
    app.extensions[EXTENSION_NAME].stop_tasks()


def decline_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Hide the offer of permessage-deflate, which costs CPU and memory for every socket."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request
