"""One socket's subscriptions, and what it has been sent."""

import uuid
from collections.abc import Iterable
from dataclasses import dataclass, field

from sauda.errors import ApiError
from sauda.schemas.socket_events import MAX_SUBSCRIBED_TOKENS
from sauda.services.streaming.delta_cache import Frames

# Quotes pause at this count, which bounds what can queue anywhere between here and the phone.
MAX_UNACKNOWLEDGED_HEARTBEATS = 2


@dataclass(eq=False, slots=True)
class Subscriber:
    socket_id: str
    client_id: str
    session_id: uuid.UUID
    is_data_saver: bool = False
    # A subscribed token is pending until its snapshot is sent, and streaming afterwards.
    pending_tokens: set[int] = field(default_factory=set)
    streaming_tokens: set[int] = field(default_factory=set)
    # What the app holds for the streaming tokens, which the next deltas refer to.
    sent_frames: Frames = field(default_factory=dict)
    depth_token: int | None = None
    sent_depth: str | None = None
    next_heartbeat_cycle: int = 0
    unacknowledged_heartbeat_count: int = 0

    @property
    def is_behind(self) -> bool:
        return self.unacknowledged_heartbeat_count >= MAX_UNACKNOWLEDGED_HEARTBEATS

    def subscribe(self, tokens: Iterable[int]) -> None:
        pending_tokens = self.pending_tokens.union(tokens) - self.streaming_tokens
        token_count = len(pending_tokens) + len(self.streaming_tokens)
        if token_count > MAX_SUBSCRIBED_TOKENS:
            message = f"A socket holds at most {MAX_SUBSCRIBED_TOKENS} tokens, not {token_count}."
            raise ApiError(422, "TOO_MANY_TOKENS", message)
        self.pending_tokens = pending_tokens

    def unsubscribe(self, tokens: Iterable[int]) -> None:
        removed_tokens = set(tokens)
        self.pending_tokens -= removed_tokens
        self.streaming_tokens -= removed_tokens

    def start_streaming(self, tokens: set[int]) -> None:
        self.pending_tokens -= tokens
        self.streaming_tokens |= tokens

    def set_depth_token(self, depth_token: int | None) -> None:
        self.depth_token = depth_token
        self.sent_depth = None

    def set_data_saver(self, data_saver: bool) -> None:
        self.is_data_saver = data_saver

    def record_heartbeat(self) -> None:
        self.unacknowledged_heartbeat_count += 1
        if self.is_behind:
            # The shared frames cover every socket's tokens; keep only this one's while it waits.
            self.sent_frames = {
                token: self.sent_frames.get(token) for token in self.streaming_tokens
            }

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
        return collect_tokens(self._subscribers.values())


def collect_tokens(subscribers: Iterable[Subscriber]) -> set[int]:
    tokens: set[int] = set()
    for subscriber in subscribers:
        tokens.update(subscriber.pending_tokens, subscriber.streaming_tokens)
    return tokens
