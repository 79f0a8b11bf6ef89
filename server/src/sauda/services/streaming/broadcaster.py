"""Sends each subscriber its batch of changed quotes, its depth and its heartbeat."""

from collections.abc import Callable, Iterable
from typing import Protocol

from sauda.domain.enums import Segment
from sauda.domain.quote_codec import encode_snapshots
from sauda.domain.quotes import MarketState
from sauda.services.context import get_now
from sauda.services.quotes.cache import read_encoded_depths
from sauda.services.quotes.feed_state import get_market_states
from sauda.services.streaming.delta_cache import DeltaCache
from sauda.services.streaming.frame_source import FrameSource
from sauda.services.streaming.subscriber import Subscriber, SubscriberRegistry, collect_tokens

CYCLE_SECONDS = 0.25
DATA_SAVER_CYCLE_COUNT = 4
# 1.75 s, which keeps the gap under 2 s when a cycle runs late.
HEARTBEAT_CYCLE_COUNT = 7

# The frequent events have one-letter names, since every frame carries its name.
SNAPSHOT_EVENT = "snapshot"
DELTAS_EVENT = "q"
DEPTH_EVENT = "d"
HEARTBEAT_EVENT = "h"

STATE_CODES = {MarketState.OPEN: "o", MarketState.CLOSED: "c", MarketState.FEED_DOWN: "d"}


class Emitter(Protocol):
    def emit(
        self,
        event: str,
        payload: object,
        /,
        *,
        to: str,
        callback: Callable[..., None] | None = None,
    ) -> None: ...


class Broadcaster:
    """Only one task may call this, so that each socket's deltas follow its snapshots in order."""

    def __init__(self, registry: SubscriberRegistry, emitter: Emitter) -> None:
        self._registry = registry
        self._emitter = emitter
        self._source = FrameSource()
        self._cycle_index = 0

    def run_cycle(self) -> None:
        """Poll the latest quotes, and update every subscriber that is due."""
        self._cycle_index += 1
        self._source.refresh_frames(self._registry.get_tokens())
        subscribers = self._registry.list_subscribers()
        is_data_saver_cycle = self._cycle_index % DATA_SAVER_CYCLE_COUNT == 0
        self._send_quotes(
            each for each in subscribers if is_data_saver_cycle or not each.is_data_saver
        )
        self._send_heartbeats(subscribers)

    def serve_new_subscriptions(self, subscribers: list[Subscriber]) -> None:
        """Send first snapshots between cycles, so that a screen does not wait for the next one."""
        self._source.load_missing_frames(collect_tokens(subscribers))
        self._send_quotes(subscribers)
        self._send_heartbeats(subscribers)

    def _send_quotes(self, subscribers: Iterable[Subscriber]) -> None:
        due_subscribers = [each for each in subscribers if not each.is_behind]
        depths = read_encoded_depths(
            list({each.depth_token or 0 for each in due_subscribers} - {0})
        )
        # Subscribers that are in step hold the same frames object, so a token is encoded once.
        delta_caches: dict[int, DeltaCache] = {}
        for subscriber in due_subscribers:
            frames_id = id(subscriber.sent_frames)
            if frames_id not in delta_caches:
                delta_caches[frames_id] = DeltaCache(subscriber.sent_frames, self._source.frames)
            self._send_changed_frames(subscriber, delta_caches[frames_id])

            depth = depths.get(subscriber.depth_token or 0)
            if depth is not None and depth != subscriber.sent_depth:
                subscriber.sent_depth = depth
                self._emitter.emit(DEPTH_EVENT, depth, to=subscriber.socket_id)

    def _send_changed_frames(self, subscriber: Subscriber, deltas: DeltaCache) -> None:
        frames = subscriber.sent_frames = self._source.frames
        batch = "".join(map(deltas.__getitem__, subscriber.streaming_tokens))
        snapshot_tokens = subscriber.pending_tokens | (
            deltas.snapshot_tokens & subscriber.streaming_tokens
        )
        if snapshots := [frame for token in snapshot_tokens if (frame := frames.get(token))]:
            subscriber.start_streaming({frame.token for frame in snapshots})
            self._emitter.emit(SNAPSHOT_EVENT, encode_snapshots(snapshots), to=subscriber.socket_id)
        if batch:
            self._emitter.emit(DELTAS_EVENT, batch, to=subscriber.socket_id)

    def _send_heartbeats(self, subscribers: list[Subscriber]) -> None:
        due_subscribers = [
            each
            for each in subscribers
            if each.next_heartbeat_cycle <= self._cycle_index and not each.is_behind
        ]
        if not due_subscribers:
            return
        states = get_market_states()
        state_codes = "".join(STATE_CODES[states[segment]] for segment in Segment)
        heartbeat = (int(get_now().timestamp() * 1000), state_codes)
        for subscriber in due_subscribers:
            subscriber.next_heartbeat_cycle = self._cycle_index + HEARTBEAT_CYCLE_COUNT
            subscriber.record_heartbeat()
            self._emitter.emit(
                HEARTBEAT_EVENT,
                heartbeat,
                to=subscriber.socket_id,
                callback=subscriber.acknowledge_heartbeat,
            )
