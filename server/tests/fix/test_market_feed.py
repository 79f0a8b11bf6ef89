from datetime import UTC, datetime
from decimal import Decimal

import pytest

from sauda.adapters.fix.market_data_messages import Book, parse_ticks
from sauda.adapters.fix.market_feed import FixMarketFeed
from sauda.adapters.fix.session import FixSession
from sauda.adapters.fix.store import SessionStore
from sauda.adapters.fix.tags import Tag
from tests.support.fix_commands import OPTION, SHARE
from tests.support.fix_peer import build_message


def parse_entries(message_type, entries, book=None, header=()):
    fields = [*header, (268, len(entries)), *(pair for entry in entries for pair in entry.items())]
    return parse_ticks(build_message(message_type, fields), 7, book or Book())


def build_bid(price, action=0, qty=10):
    return {279: action, 269: 0, 270: price, 271: qty}


def test_snapshot_gives_the_days_totals_and_adds_no_volume():
    trade = {269: 2, 270: "101.5", 271: 5, 272: "20270108", 273: "09:59:58"}
    totals = [{269: 4, 270: 100}, {269: 7, 270: 103}, {269: 8, 270: 99}, {269: "C", 271: 650}]

    (tick,) = parse_entries("W", [trade, *totals], header=[(387, 1200)])

    assert (tick.price, tick.qty, tick.day_volume, tick.oi) == (Decimal("101.5"), 0, 1200, 650)
    assert (tick.day_open, tick.day_high, tick.day_low) == (100, 103, 99)
    assert tick.ts == datetime(2027, 1, 8, 9, 59, 58, tzinfo=UTC)


def test_snapshot_before_the_first_trade_has_no_price():
    (tick,) = parse_entries("W", [{269: 2, 270: 0}])

    assert tick.price is None


def test_snapshot_replaces_the_book():
    book = Book()
    parse_entries("X", [build_bid(99)], book)

    (tick,) = parse_entries("W", [], book)

    assert tick.depth.bids == ()


def test_each_trade_of_an_increment_is_a_tick():
    ticks = parse_entries("X", [{279: 0, 269: 2, 270: price, 271: 5} for price in (95, 105)])

    assert [(tick.price, tick.qty, tick.depth) for tick in ticks] == [(95, 5, None), (105, 5, None)]


def test_increments_keep_the_five_best_levels():
    book = Book()
    parse_entries("X", [build_bid(price) for price in range(94, 100)], book)

    (tick,) = parse_entries("X", [build_bid(99, action=2), build_bid(98, action=1, qty=3)], book)

    levels = [(level.price, level.qty) for level in tick.depth.bids]
    assert levels == [(98, 3), (97, 10), (96, 10), (95, 10)]


@pytest.fixture
def feed(peer, clock):
    feed = FixMarketFeed()
    feed.session = FixSession(peer.build_settings(daily_reset_time=None), SessionStore(), clock)
    peer.poll = feed.read_ticks
    feed.subscribe([SHARE])
    peer.accept_logon()
    assert peer.read_message().get_text(Tag.SYMBOL) == "M&M"
    yield feed
    feed.session.log_out("The test ended")


def test_only_new_instruments_are_requested(feed, peer):
    feed.subscribe([SHARE, OPTION])

    assert peer.read_message().get_text(Tag.SYMBOL) == "NIFTY"


def test_gap_leads_to_a_new_logon_and_new_subscriptions(feed, peer, clock):
    peer.send_message("X", number=9)
    peer.poll_until(lambda: not feed.session.is_logged_on)
    clock.advance(seconds=1)

    assert peer.accept_logon().is_set(Tag.RESET_SEQ_NUM_FLAG)
    assert peer.read_message().get_text(Tag.SYMBOL) == "M&M"
