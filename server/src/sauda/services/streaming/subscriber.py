"""One socket's subscriptions, and what it has been sent."""

import uuid
from collections.abc import Iterable
from dataclasses import dataclass, field

from sauda.domain.quote_codec import QuoteFrame
from sauda.errors import ApiError
from sauda.schemas.socket_events import MAX_SUBSCRIBED_TOKENS

# Quotes pause at this count, which bounds what can queue anywhere between here and the phone.
MAX_UNACKNOWLEDGED_HEARTBEATS = 2


@dataclass(eq=False, slots=True)
class Subscriber:
    socket_id: str
    client_id: str
    session_id: uuid.UUID
    is_data_saver: bool = False
    # The last frame sent for each subscribed token; None until its snapshot is sent.
    sent_frames: dict[int, QuoteFrame | None] = field(default_factory=dict)
    depth_token: int | None = None
    sent_depth: str | None = None
    next_heartbeat_cycle: int = 0
    unacknowledged_heartbeat_count: int = 0

    @property
    def is_behind(self) -> bool:
        return self.unacknowledged_heartbeat_count >= MAX_UNACKNOWLEDGED_HEARTBEATS

    def subscribe(self, tokens: Iterable[int]) -> None:
        sent_frames = dict.fromkeys(tokens) | self.sent_frames
        if len(sent_frames) > MAX_SUBSCRIBED_TOKENS:
            message = f"A socket holds at most {MAX_SUBSCRIBED_TOKENS} tokens: {len(sent_frames)}."
            raise ApiError(422, "TOO_MANY_TOKENS", message)
        self.sent_frames = sent_frames

    def unsubscribe(self, tokens: Iterable[int]) -> None:
        for token in tokens:
            self.sent_frames.pop(token, None)

    def set_depth_token(self, depth_token: int | None) -> None:
        self.depth_token = depth_token
        self.sent_depth = None

    def set_data_saver(self, data_saver: bool) -> None:
        self.is_data_saver = data_saver

    def acknowledge_heartbeat(self, *_arguments: object) -> None:
        self.unacknowledged_heartbeat_count -= 1


class SubscriberRegistry:
    """The sockets that this process holds."""

    def __init__(self) -> None:
        self._subscribers: dict[str, Subscriber] = {}
        self._subscribers_by_client_id: dict[str, list[Subscriber]] = {}

    def add_subscriber(self, subscriber: Subscriber) -> None:
        self.remove_subscriber(subscriber.socket_id)
        self._subscribers[subscriber.socket_id] = subscriber
        self._subscribers_by_client_id.setdefault(subscriber.client_id, []).append(subscriber)

    def remove_subscriber(self, socket_id: str) -> None:
        if subscriber := self._subscribers.pop(socket_id, None):
            self._subscribers_by_client_id[subscriber.client_id].remove(subscriber)
            if not self._subscribers_by_client_id[subscriber.client_id]:
                del self._subscribers_by_client_id[subscriber.client_id]

    def get_subscriber(self, socket_id: str) -> Subscriber:
        if socket_id not in self._subscribers:
            raise ApiError(409, "NOT_CONNECTED", "The socket has been disconnected.")
        return self._subscribers[socket_id]

    def list_subscribers(self) -> list[Subscriber]:
        return list(self._subscribers.values())

    def list_client_subscribers(self, client_id: str) -> list[Subscriber]:
        return list(self._subscribers_by_client_id.get(client_id, ()))

    def get_tokens(self) -> set[int]:
        return set[int]().union(*(each.sent_frames for each in self._subscribers.values()))
