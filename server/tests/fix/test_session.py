import ssl

import pytest

from sauda.adapters.fix import reader
from sauda.adapters.fix.session import FixSession
from sauda.adapters.fix.store import SessionStore
from sauda.adapters.fix.tags import MessageType, Tag
from tests.support.fix_peer import build_frame, wrap_body

NEWS = "B"
POSSIBLE_DUPLICATE = {Tag.POSS_DUP_FLAG: "Y"}


@pytest.fixture
def texts():
    return []


@pytest.fixture
def create_session(peer, clock, texts):
    sessions = []

    def create_session(**settings):
        session = FixSession(peer.build_settings(**settings), SessionStore(), clock)
        peer.poll = lambda: session.poll_messages(
            lambda message: texts.append(message.get_text(Tag.TEXT))
        )
        sessions.append(session)
        return session

    yield create_session
    for session in sessions:
        session.log_out("The test ended")


@pytest.fixture
def session(create_session, peer):
    session = create_session()
    peer.accept_logon()
    peer.poll_until(lambda: session.is_logged_on)
    return session


def reconnect(peer, session, clock):
    peer.disconnect()
    peer.poll_until(lambda: session.get_socket() is None)
    clock.advance(seconds=9)
    return peer.accept_logon()


def read_logout_text(peer):
    logout = peer.read_message()
    assert logout.get_text(Tag.MSG_TYPE) == MessageType.LOGOUT
    return logout.get_text(Tag.TEXT)


def test_first_logon_resets_the_sequence_and_carries_the_password(create_session, peer):
    create_session(password="secret")

    logon = peer.accept_logon()

    assert logon.get_integer(Tag.MSG_SEQ_NUM) == 1
    assert logon.is_set(Tag.RESET_SEQ_NUM_FLAG)
    assert logon.get_text(Tag.RAW_DATA) == "secret"


def test_unanswered_first_logon_is_repeated_with_the_reset(create_session, peer, clock):
    session = create_session()
    peer.accept_connection()
    peer.read_message()
    clock.advance(seconds=11)
    peer.poll_until(lambda: session.get_socket() is None)

    assert reconnect(peer, session, clock).is_set(Tag.RESET_SEQ_NUM_FLAG)


def test_reconnection_continues_the_sequence(session, peer, clock):
    logon = reconnect(peer, session, clock)

    assert logon.get_integer(Tag.MSG_SEQ_NUM) == 2
    assert not logon.is_set(Tag.RESET_SEQ_NUM_FLAG)


def test_sequence_resets_at_the_daily_time(session, peer, clock):
    clock.advance(hours=19)

    assert read_logout_text(peer) == "Daily sequence reset"
    assert reconnect(peer, session, clock).is_set(Tag.RESET_SEQ_NUM_FLAG)


def test_idle_session_sends_a_heartbeat(session, peer, clock):
    clock.advance(seconds=10)

    assert peer.read_message().get_text(Tag.MSG_TYPE) == MessageType.HEARTBEAT


def test_silent_peer_gets_a_test_request_and_is_then_dropped(session, peer, clock):
    clock.advance(seconds=13)
    peer.read_message()
    assert peer.read_message().get_text(Tag.MSG_TYPE) == MessageType.TEST_REQUEST

    clock.advance(seconds=13)
    peer.poll()

    assert not session.is_logged_on


def test_gap_is_requested_once_and_messages_are_delivered_in_order(session, peer, texts):
    peer.send_message(NEWS, {Tag.TEXT: "4"}, number=4)
    peer.send_message(NEWS, {Tag.TEXT: "5"}, number=5)
    request = peer.read_message()
    assert (request.get_integer(Tag.BEGIN_SEQ_NO), request.get_integer(Tag.END_SEQ_NO)) == (2, 0)

    peer.send_message(NEWS, POSSIBLE_DUPLICATE | {Tag.TEXT: "2"})
    peer.send_message(MessageType.SEQUENCE_RESET, {Tag.GAP_FILL_FLAG: "Y", Tag.NEW_SEQ_NO: 4})
    peer.send_message(NEWS, POSSIBLE_DUPLICATE | {Tag.TEXT: "4"})
    peer.send_message(NEWS, POSSIBLE_DUPLICATE | {Tag.TEXT: "5"})
    peer.synchronize()

    assert texts == ["2", "4", "5"]


def test_ignored_resend_request_ends_the_connection(session, peer, clock):
    peer.send_message(MessageType.HEARTBEAT, number=4)
    peer.read_message()
    clock.advance(seconds=25)
    peer.read_message()

    assert read_logout_text(peer) == "No resend of MsgSeqNum 2"


def test_duplicate_of_a_processed_message_is_dropped(session, peer, texts):
    peer.send_message(NEWS, {Tag.TEXT: "once"})
    peer.send_message(NEWS, POSSIBLE_DUPLICATE | {Tag.TEXT: "once"}, number=2)
    peer.synchronize()

    assert texts == ["once"]


def test_reused_sequence_number_ends_the_session(session, peer):
    peer.send_message(NEWS, {Tag.TEXT: "old"}, number=1)

    assert read_logout_text(peer) == "MsgSeqNum too low, expecting 2 but received 1"


def test_sequence_reset_moves_the_expected_number(session, peer):
    peer.send_message(MessageType.SEQUENCE_RESET, {Tag.NEW_SEQ_NO: 50}, number=1)

    peer.poll_until(lambda: session.store.next_inbound != 2)

    assert session.store.next_inbound == 50


def test_sequence_reset_to_a_lower_number_is_rejected(session, peer):
    peer.send_message(MessageType.SEQUENCE_RESET, {Tag.NEW_SEQ_NO: 1})

    assert peer.read_message().get_integer(Tag.REF_TAG_ID) == Tag.NEW_SEQ_NO


def test_message_is_delivered_again_after_its_handler_raises(session, peer, texts):
    def raise_error(_message):
        raise LookupError

    poll, peer.poll = peer.poll, lambda: session.poll_messages(raise_error)
    peer.send_message(NEWS, {Tag.TEXT: "fill"})
    with pytest.raises(LookupError):
        peer.poll_until(lambda: False)
    assert session.store.next_inbound == 2

    peer.poll = poll
    peer.synchronize()

    assert texts == ["fill"]


def test_slow_handler_gives_the_rest_of_a_burst_to_the_next_poll(slow_poll, session, peer, texts):
    peer.socket.sendall(
        b"".join(build_frame(NEWS, {Tag.TEXT: number}, number) for number in (2, 3))
    )
    peer.poll_until(lambda: texts)

    assert texts == ["2"]
    assert session.has_backlog


@pytest.fixture
def slow_poll(session, peer, clock, texts):
    """Each poll processes one application message."""

    def handle_slowly(message):
        texts.append(message.get_text(Tag.TEXT))
        clock.advance(seconds=0.3)

    peer.poll = lambda: session.poll_messages(handle_slowly)


def send_backlog(peer, last_frame):
    """Send MsgSeqNum 2 to 11 and then `last_frame`, in one write."""
    frames = [build_frame(NEWS, {Tag.TEXT: number}, number) for number in range(2, 12)]
    peer.socket.sendall(b"".join([*frames, last_frame]))
    peer.next_number = 13


def build_resend_request(first=1, **options):
    fields = {Tag.BEGIN_SEQ_NO: first, Tag.END_SEQ_NO: 0}
    return build_frame(MessageType.RESEND_REQUEST, fields, 12, **options)


def test_resend_request_behind_a_backlog_is_answered_first_and_once(slow_poll, peer, texts):
    send_backlog(peer, build_resend_request())

    assert peer.read_message().is_set(Tag.GAP_FILL_FLAG)
    assert len(texts) < 10
    peer.synchronize()
    assert texts == [str(number) for number in range(2, 12)]


def test_resend_request_beyond_the_buffer_is_answered_in_turn(slow_poll, peer, monkeypatch):
    monkeypatch.setattr(reader, "MAX_BUFFERED_BYTES", 1)

    send_backlog(peer, build_resend_request())

    assert peer.read_message().is_set(Tag.GAP_FILL_FLAG)
    peer.synchronize()


def test_invalid_resend_request_behind_a_backlog_is_rejected(slow_poll, peer):
    send_backlog(peer, build_resend_request(first="x"))

    assert peer.read_message().get_integer(Tag.REF_TAG_ID) == Tag.BEGIN_SEQ_NO


def test_resend_request_of_another_session_is_not_answered(slow_poll, peer):
    send_backlog(peer, build_resend_request(sender="OTHER"))

    assert "SenderCompID" in read_logout_text(peer)


def test_backlog_is_processed_before_a_framing_error_that_follows_it(slow_poll, peer, texts):
    send_backlog(peer, b"not a FIX frame")

    assert "BeginString" in read_logout_text(peer)
    assert len(texts) == 10


def test_message_with_a_malformed_field_is_rejected_and_skipped(session, peer, texts):
    peer.socket.sendall(wrap_body(b"35=B\x0149=EXCHANGE\x0156=SAUDA\x0134=2\x01x=1\x01"))
    assert peer.read_message().get_integer(Tag.REF_SEQ_NUM) == 2

    peer.next_number = 3
    peer.send_message(NEWS, {Tag.TEXT: "next"})
    peer.synchronize()

    assert texts == ["next"]


def test_wrong_checksum_ends_the_connection_without_counting_the_message(session, peer):
    peer.socket.sendall(build_frame(NEWS, {Tag.TEXT: "100"}, 2).replace(b"=100", b"=900"))

    assert "trailer" in read_logout_text(peer)
    assert session.store.next_inbound == 2


def test_message_of_another_session_ends_the_connection(session, peer):
    peer.send_message(NEWS, {Tag.TEXT: "foreign"}, sender="OTHER")

    assert "SenderCompID" in read_logout_text(peer)


def test_logout_is_answered(session, peer):
    peer.send_message(MessageType.LOGOUT, {Tag.TEXT: "End of day"})

    assert "End of day" in read_logout_text(peer)
    assert session.store.next_inbound == 3


def accept_tls_connection(peer, certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    peer.accept_connection()
    peer.socket.settimeout(60)
    peer.socket = context.wrap_socket(peer.socket, server_side=True)


def test_logs_on_over_tls(create_session, peer, certificate_path):
    session = create_session(tls_context=ssl.create_default_context(cafile=certificate_path))
    accept_tls_connection(peer, certificate_path)

    peer.send_message(MessageType.LOGON)
    peer.poll_until(lambda: session.is_logged_on)

    assert b"35=A" in peer.socket.recv(1000)


def test_untrusted_certificate_is_refused(create_session, peer, certificate_path):
    create_session(tls_context=ssl.create_default_context())

    with pytest.raises(ssl.SSLError, match="UNKNOWN_CA"):
        accept_tls_connection(peer, certificate_path)
