"""Real WebSocket clients against a dev server in another process."""

from contextlib import ExitStack

import pytest
import socketio
from hypothesis import given, settings
from hypothesis import strategies as st

from sauda.sockets.handlers import MAX_SOCKETS_PER_CLIENT
from tests.support.orders import build_order
from tests.support.quote_decoder import QuoteDecoder
from tests.support.remote_server import TIMEOUT_SECONDS, run_remote_server
from tests.support.server import START_TIME

json_values = st.recursive(
    st.none()
    | st.booleans()
    | st.integers(-(2**70), 2**70)
    | st.floats(-1e9, 1e9)
    | st.text(max_size=12),
    lambda values: (
        st.lists(values, max_size=4)
        | st.dictionaries(st.sampled_from(["tokens", "depthToken", "dataSaver", ""]), values)
    ),
    max_leaves=8,
)


@pytest.fixture(scope="module")
def remote(tmp_path_factory):
    options = ["--no-seed", f"--start-time={START_TIME.isoformat()}"]
    with run_remote_server(tmp_path_factory.mktemp("sockets"), *options) as remote:
        yield remote


@pytest.fixture(scope="module")
def caller(remote):
    """The reference Socket.IO client, for events that are acknowledged."""
    client = socketio.Client()
    yield client
    client.disconnect()


def call_event(remote, caller, name, *arguments):
    if not caller.connected:
        auth = {"sessionToken": remote.create_session()}
        caller.connect(
            remote.url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )
    return caller.call(name, arguments, timeout=TIMEOUT_SECONDS)


def read_until_ltp(events, decoder, token, expected_ltp):
    for event in events:
        decoder.apply_event(*event)
        if decoder.get_ltp(token) == expected_ltp:
            return
    pytest.fail(f"The socket closed before token {token} reached {expected_ltp}")


def read_client_event(socket):
    return next(arguments for name, *arguments in socket.read_events() if name == "event")


def wait_for_disconnect(socket):
    """The limit is a count of heartbeats, about a minute's worth."""
    return sum(1 for _ in zip(range(30), socket.read_events(), strict=False)) < 30


def test_a_socket_past_the_limit_for_a_client_replaces_the_oldest(remote):
    session_token = remote.create_session()
    with ExitStack() as stack:
        oldest, *others = [
            stack.enter_context(remote.open_socket(session_token))
            for _ in range(MAX_SOCKETS_PER_CLIENT + 1)
        ]
        instrument = remote.post("/dev/instruments", {"ltp": "100"})
        remote.post("/orders", build_order(instrument, "BUY", 1, 90), session_token)

        assert wait_for_disconnect(oldest)
        assert {read_client_event(socket)[0] for socket in others} == {"order"}


def test_socket_streams_a_snapshot_and_then_trades(remote):
    token = remote.post("/dev/instruments", {"ltp": "100"})["token"]
    with remote.open_socket(remote.create_session(), [token]) as socket:
        events, decoder = socket.read_events(), QuoteDecoder()
        read_until_ltp(events, decoder, token, 100)

        for price in (101, 100.5):
            remote.post("/dev/trades", {"token": token, "price": str(price), "qty": 5})
            read_until_ltp(events, decoder, token, price)

    assert decoder.quotes[token]["volume"] == 10


def test_order_event_reaches_its_own_client_only(remote):
    instrument = remote.post("/dev/instruments", {"ltp": "100"})
    first_token, second_token = remote.create_session(), remote.create_session()
    with remote.open_socket(first_token) as first, remote.open_socket(second_token) as second:
        first_order = remote.post("/orders", build_order(instrument, "BUY", 1, 99), first_token)
        second_order = remote.post("/orders", build_order(instrument, "BUY", 1, 99), second_token)

        assert read_client_event(first)[1]["id"] == first_order["id"]
        assert read_client_event(second)[1]["id"] == second_order["id"]


def test_reader_that_pauses_skips_trades_and_then_shows_right_prices(remote):
    token = remote.post("/dev/instruments", {"ltp": "100"})["token"]
    with (
        remote.open_socket(remote.create_session(), [token]) as paused_socket,
        remote.open_socket(remote.create_session(), [token]) as socket,
    ):
        events, decoder = socket.read_events(), QuoteDecoder()
        for price in range(101, 125):
            remote.post("/dev/trades", {"token": token, "price": str(price), "qty": 1})
            read_until_ltp(events, decoder, token, price)

        paused_decoder, seen_prices = QuoteDecoder(), set()
        for event in paused_socket.read_events():
            paused_decoder.apply_event(*event)
            seen_prices.add(paused_decoder.get_ltp(token))
            if 124 in seen_prices:
                break

    assert len(seen_prices) <= 10
    assert paused_decoder.quotes == decoder.quotes


@pytest.mark.parametrize("session_token", ["", "not.a.token"])
def test_socket_refuses_a_missing_or_forged_token(remote, session_token):
    with pytest.raises(ConnectionRefusedError, match="SESSION_ENDED"):
        remote.open_socket(session_token)


def test_socket_refuses_a_token_before_the_pin(remote):
    session_token = remote.sign_in_with_code(remote.create_client())

    with pytest.raises(ConnectionRefusedError, match="PIN_REQUIRED"):
        remote.open_socket(session_token)


def test_socket_refuses_a_blocked_client(remote):
    session_token = remote.create_session(remote.create_client(status="blocked"))

    with pytest.raises(ConnectionRefusedError, match="ACCOUNT_BLOCKED"):
        remote.open_socket(session_token)


def test_sign_out_drops_that_devices_socket_and_refuses_its_token(remote):
    client_id = remote.create_client()
    session_token, other_token = remote.create_session(client_id), remote.create_session(client_id)
    with remote.open_socket(session_token) as socket, remote.open_socket(other_token) as other:
        remote.post("/auth/sign-out", token=session_token)

        assert wait_for_disconnect(socket)
        assert len(list(zip(range(2), other.read_events(), strict=False))) == 2
    with pytest.raises(ConnectionRefusedError, match="SESSION_ENDED"):
        remote.open_socket(session_token)


def test_expiry_drops_the_socket_and_refuses_its_token(remote):
    session_token = remote.create_session()
    with remote.open_socket(session_token) as socket:
        remote.expire_sessions()

        assert wait_for_disconnect(socket)
    with pytest.raises(ConnectionRefusedError, match="SESSION_ENDED"):
        remote.open_socket(session_token)


def test_connect_refuses_more_than_100_tokens(remote):
    with pytest.raises(ConnectionRefusedError, match="INVALID_FIELDS"):
        remote.open_socket(remote.create_session(), [str(token) for token in range(101)])


def test_subscribe_refuses_the_101st_token(remote, caller):
    tokens = [str(token) for token in range(1000, 1100)]
    assert call_event(remote, caller, "subscribe", {"tokens": tokens}) is None

    reply = call_event(remote, caller, "subscribe", {"tokens": ["1100"]})

    assert reply["code"] == "TOO_MANY_TOKENS"
    assert call_event(remote, caller, "unsubscribe", {"tokens": tokens}) is None


@settings(derandomize=True, deadline=None, max_examples=150)
@given(
    name=st.sampled_from(["subscribe", "unsubscribe", "depth", "data_saver"]),
    arguments=st.lists(json_values, max_size=2),
)
def test_any_payload_is_accepted_or_refused_with_an_error(remote, caller, name, arguments):
    reply = call_event(remote, caller, name, *arguments)

    assert reply is None or reply["code"] == "INVALID_FIELDS"
