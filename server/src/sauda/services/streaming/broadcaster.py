"""Sends each subscriber its batch of changed quotes, its depth and its heartbeat."""

from collections.abc import Callable, Iterable
from typing import Protocol

from sauda.domain.enums import Segment
from sauda.domain.quote_codec import QuoteFrame, encode_delta, encode_snapshots
from sauda.domain.quotes import MarketState
from sauda.services.context import get_now
from sauda.services.quotes.cache import read_encoded_depths
from sauda.services.quotes.feed_state import get_market_states
from sauda.services.streaming.frame_source import FrameSource
from sauda.services.streaming.subscriber import Subscriber, SubscriberRegistry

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
        self._source.load_missing_frames({t for each in subscribers for t in each.sent_frames})
        self._send_quotes(subscribers)
        self._send_heartbeats(subscribers)

    def _send_quotes(self, subscribers: Iterable[Subscriber]) -> None:
        due_subscribers = [each for each in subscribers if not each.is_behind]
        depths = read_encoded_depths(
            list({each.depth_token or 0 for each in due_subscribers} - {0})
        )
        # Subscribers that are in step hold the same previous frame, so it is encoded once.
        deltas_by_previous_frame: dict[QuoteFrame, str | None] = {}
        for subscriber in due_subscribers:
            self._send_changed_frames(subscriber, deltas_by_previous_frame)
            depth = depths.get(subscriber.depth_token or 0)
            if depth is not None and depth != subscriber.sent_depth:
                subscriber.sent_depth = depth
                self._emitter.emit(DEPTH_EVENT, depth, to=subscriber.socket_id)

    def _send_changed_frames(
        self, subscriber: Subscriber, deltas_by_previous_frame: dict[QuoteFrame, str | None]
    ) -> None:
        frames, sent_frames = self._source.frames, subscriber.sent_frames
        snapshots: list[QuoteFrame] = []
        deltas: list[str] = []
        for token, previous in sent_frames.items():
            frame = frames.get(token)
            if frame is None or frame is previous:
                continue
            sent_frames[token] = frame
            delta = None
            if previous is not None and (delta := deltas_by_previous_frame.get(previous)) is None:
                delta = deltas_by_previous_frame[previous] = encode_delta(previous, frame)
            if delta is None:
                snapshots.append(frame)
            else:
                deltas.append(delta)

        if snapshots:
            self._emitter.emit(SNAPSHOT_EVENT, encode_snapshots(snapshots), to=subscriber.socket_id)
        if batch := "".join(deltas):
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
            subscriber.unacknowledged_heartbeat_count += 1
            self._emitter.emit(
                HEARTBEAT_EVENT,
                heartbeat,
                to=subscriber.socket_id,
                callback=subscriber.acknowledge_heartbeat,
            )
