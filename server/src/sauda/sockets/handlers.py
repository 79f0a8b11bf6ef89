"""The events that the app sends. They only record what it wants; `StreamTasks` does the sending."""

from collections.abc import Callable
from typing import Any

from flask import request

# The stubs of Flask-SocketIO omit this documented export.
from flask_socketio import ConnectionRefusedError, Namespace  # type: ignore[attr-defined]
from marshmallow import Schema, ValidationError

from sauda.errors import ApiError
from sauda.models.base import db
from sauda.schemas.socket_events import ConnectSchema, DataSaverSchema, DepthSchema, TokensSchema
from sauda.services.auth.sessions import authenticate_token
from sauda.services.context import get_app_state
from sauda.services.streaming.subscriber import Subscriber, SubscriberRegistry
from sauda.sockets.stream_tasks import StreamTasks

# What the sender's acknowledgement callback receives: nothing, or the API's error shape.
Reply = dict[str, str] | None

# In one process. It leaves room for several devices, and for dead links not yet timed out.
MAX_SOCKETS_PER_CLIENT = 10

CONNECT_SCHEMA = ConnectSchema()
TOKENS_SCHEMA = TokensSchema()
DEPTH_SCHEMA = DepthSchema()
DATA_SAVER_SCHEMA = DataSaverSchema()


class StreamNamespace(Namespace):
    def __init__(self, tasks: StreamTasks) -> None:
        super().__init__("/")
        self._tasks = tasks

    def on_connect(self, auth: object = None) -> None:
        try:
            fields = load_payload(CONNECT_SCHEMA, (auth or {},))
            session = authenticate_token(fields["session_token"])
            self._tasks.start_tasks()
        except ApiError as error:
            raise ConnectionRefusedError(error.message, {"code": error.code}) from error

        subscriber = Subscriber(
            get_socket_id(), session.client_id, session.id, fields["data_saver"]
        )
        subscriber.subscribe(fields["tokens"])
        subscriber.set_depth_token(fields["depth_token"])
        # Socket.IO drops what is emitted before this handler returns. Releasing the database
        # connection yields to the broadcaster, so it must precede the registration.
        db.session.remove()
        registry = get_app_state(SubscriberRegistry)
        registry.add_subscriber(subscriber)
        self._tasks.request_update(subscriber)
        # The oldest go, since refusing the newest would let dead links lock the client out.
        for oldest in registry.list_client_subscribers(session.client_id)[:-MAX_SOCKETS_PER_CLIENT]:
            self.disconnect(oldest.socket_id)

    def on_disconnect(self, _reason: object = None) -> None:
        get_app_state(SubscriberRegistry).remove_subscriber(get_socket_id())

    def on_subscribe(self, *arguments: object) -> Reply:
        return self._change_subscriber(TOKENS_SCHEMA, arguments, Subscriber.subscribe)

    def on_unsubscribe(self, *arguments: object) -> Reply:
        return self._change_subscriber(TOKENS_SCHEMA, arguments, Subscriber.unsubscribe)

    def on_depth(self, *arguments: object) -> Reply:
        return self._change_subscriber(DEPTH_SCHEMA, arguments, Subscriber.set_depth_token)

    def on_data_saver(self, *arguments: object) -> Reply:
        return self._change_subscriber(DATA_SAVER_SCHEMA, arguments, Subscriber.set_data_saver)

    def _change_subscriber(
        self, schema: Schema, arguments: tuple[object, ...], change: Callable[..., None]
    ) -> Reply:
        try:
            subscriber = get_app_state(SubscriberRegistry).get_subscriber(get_socket_id())
            change(subscriber, **load_payload(schema, arguments))
        except ApiError as error:
            return {"code": error.code, "message": error.message}
        self._tasks.request_update(subscriber)
        return None


def load_payload(schema: Schema, arguments: tuple[Any, ...]) -> dict[str, Any]:
    if len(arguments) != 1:
        raise ApiError(422, "INVALID_FIELDS", f"Expected one argument, got {len(arguments)}.")
    try:
        fields: dict[str, Any] = schema.load(arguments[0])
    except ValidationError as error:
        raise ApiError(422, "INVALID_FIELDS", f"Invalid payload: {error.messages}") from error
    return fields


def get_socket_id() -> str:
    # Flask-SocketIO adds `sid` to the request of each event.
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id
