"""Drives the broadcaster cycle by cycle, so that nothing here depends on real time."""

import uuid
from decimal import Decimal

import pytest

from sauda.domain.quotes import Depth, DepthLevel, Tick
from sauda.services.context import build_redis_key, get_now, get_redis
from sauda.services.quotes.ingestion import ingest_ticks
from sauda.services.streaming.broadcaster import Broadcaster
from sauda.services.streaming.subscriber import Subscriber, SubscriberRegistry
from tests.support.database import record_statements
from tests.support.quote_decoder import QuoteDecoder

pytestmark = pytest.mark.usefixtures("app_context")


class Phone(QuoteDecoder):
    def __init__(self, subscriber):
        super().__init__()
        self.subscriber = subscriber
        self.is_reading = True
        self.unread_events = []
        self.events = []

    def read_events(self):
        for name, payload, callback in self.unread_events:
            self.events.append((name, payload))
            self.apply_event(name, payload)
            if callback:
                callback()
        self.unread_events.clear()

    def list_payloads(self, name):
        return [payload for event_name, payload in self.events if event_name == name]


class Stream:
    def __init__(self):
        self.registry = SubscriberRegistry()
        self.broadcaster = Broadcaster(self.registry, self)
        self.phones = {}

    def connect_phone(self, *tokens, is_data_saver=False):
        subscriber = Subscriber(str(len(self.phones)), "C1", uuid.uuid4(), is_data_saver)
        subscriber.subscribe(map(int, tokens))
        self.registry.add_subscriber(subscriber)
        self.phones[subscriber.socket_id] = phone = Phone(subscriber)
        self.broadcaster.serve_new_subscriptions([subscriber])
        return phone

    def emit(self, event, payload, *, to, callback=None):
        phone = self.phones[to]
        phone.unread_events.append((event, payload, callback))
        if phone.is_reading:
            phone.read_events()

    def run_cycles(self, count):
        for _ in range(count):
            self.broadcaster.run_cycle()

    def run_trades(self, token, prices):
        for price in prices:
            ingest_ticks([Tick(int(token), get_now(), Decimal(price), 10)])
            self.broadcaster.run_cycle()


@pytest.fixture
def stream():
    return Stream()


@pytest.fixture
def token(server):
    token = server.create_instrument(ltp="100")["token"]
    server.publish_trade(token, 100, 1)
    return token


def test_subscription_starts_with_a_snapshot_and_goes_on_with_deltas(stream, token):
    phone = stream.connect_phone(token)

    stream.run_trades(token, [101, 99])

    assert [name for name, _ in phone.events] == ["snapshot", "h", "q", "q"]
    assert phone.get_ltp(token) == 99


def test_changed_tokens_share_one_batch(server, stream, token):
    other_token = server.create_instrument(ltp="50")["token"]
    server.publish_trade(other_token, 50, 1)
    phone = stream.connect_phone(token, other_token)

    server.publish_trade(other_token, 51, 1)
    stream.run_trades(token, [101])

    assert len(phone.list_payloads("q")) == 1
    assert (phone.get_ltp(token), phone.get_ltp(other_token)) == (101, 51)


def test_phone_that_joins_between_cycles_gets_right_prices(server, stream, token):
    stream.connect_phone(token)
    server.publish_trade(token, 105, 1)

    late_phone = stream.connect_phone(token)
    stream.run_trades(token, [107])

    assert late_phone.get_ltp(token) == 107


def test_unsubscribed_token_is_not_sent(stream, token):
    phone = stream.connect_phone(token)

    phone.subscriber.unsubscribe([int(token)])
    stream.run_trades(token, [101])

    assert phone.get_ltp(token) == 100


def test_data_saver_gets_one_batch_a_second(stream, token):
    saver, other = stream.connect_phone(token, is_data_saver=True), stream.connect_phone(token)

    stream.run_trades(token, range(101, 109))

    assert (len(saver.list_payloads("q")), len(other.list_payloads("q"))) == (2, 8)
    assert saver.quotes == other.quotes


def test_quiet_contract_gets_only_heartbeats_at_least_every_two_seconds(stream, token):
    phone = stream.connect_phone(token)

    stream.run_cycles(60 * 4)

    assert {name for name, _ in phone.events[1:]} == {"h"}
    assert len(phone.list_payloads("h")) > 30


def test_heartbeat_carries_the_servers_time_and_each_segments_state(server, stream):
    server.advance_clock("2027-01-11 16:00")
    server.post("/dev/feed", {"downSegments": ["COM"]})
    earliest_time = int(get_now().timestamp() * 1000)

    ((time, states),) = stream.connect_phone().list_payloads("h")

    assert earliest_time <= time <= get_now().timestamp() * 1000
    assert states == "ccod"


def test_next_open_sends_the_new_close_without_a_trade(server, stream, token):
    phone = stream.connect_phone(token)
    stream.run_trades(token, [104])

    server.advance_clock("2027-01-12 09:15")
    stream.run_cycles(1)

    assert (phone.quotes[token]["close"], phone.quotes[token]["volume"]) == (1_040_000, 0)


def test_depth_goes_only_to_the_phone_that_asked(stream, token):
    asking_phone, other_phone = stream.connect_phone(token), stream.connect_phone(token)
    asking_phone.subscriber.set_depth_token(int(token))

    ingest_ticks([Tick(int(token), get_now(), depth=Depth((DepthLevel(Decimal(99), 5, 1),), ()))])
    stream.run_cycles(3)

    assert (len(asking_phone.list_payloads("d")), other_phone.list_payloads("d")) == (1, [])


def test_emptied_redis_still_gives_a_snapshot(stream, token):
    get_redis().delete(build_redis_key("quotes"))

    assert stream.connect_phone(token).get_ltp(token) == 100


def test_unknown_token_is_looked_up_once(server, stream):
    stream.connect_phone("2000000000")
    stream.run_cycles(1)

    with record_statements(server.app) as statements:
        stream.run_cycles(5)

    assert not any("stored_quotes" in statement for statement in statements)


def test_phone_that_stops_reading_for_60_seconds_has_a_bounded_queue(stream, token):
    phone = stream.connect_phone(token)
    phone.is_reading = False

    stream.run_trades(token, range(101, 101 + 60 * 4))

    assert len(phone.unread_events) <= 16


def test_phone_that_reads_again_gets_right_prices(stream, token):
    phone, other_phone = stream.connect_phone(token), stream.connect_phone(token)
    phone.is_reading = False
    stream.run_trades(token, range(101, 140))

    phone.is_reading = True
    phone.read_events()
    stream.run_cycles(1)

    assert phone.get_ltp(token) == 139
    assert phone.quotes == other_phone.quotes
