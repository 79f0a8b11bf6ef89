from decimal import Decimal

import pytest

from sauda.domain.enums import OptionType
from sauda.domain.search.query import SearchQuery, parse_query

NIFTY_CALL = SearchQuery(
    ("NIFTY",), strike=Decimal(25000), option_type=OptionType.CE, is_option=True
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("m&m", SearchQuery(("MM",))),
        ("bajaj-auto", SearchQuery(("BAJAJ", "AUTO"))),
        ("nifty 25000 ce", NIFTY_CALL),
        ("NIFTY25000CE", NIFTY_CALL),
        ("nifty call 25,000", NIFTY_CALL),
        ("banknifty fut", SearchQuery(("BANKNIFTY",), is_future=True)),
        ("gold dec", SearchQuery(("GOLD",), expiry_month=12)),
        ("nifty 12 jan", SearchQuery(("NIFTY",), expiry_month=1, expiry_day=12)),
        ("usdinr 90.25", SearchQuery(("USDINR",), strike=Decimal("90.25"), is_option=True)),
        ("nifty 25000 c", SearchQuery(("NIFTY",), strike=Decimal(25000), is_option=True)),
    ],
)
def test_last_reading_treats_trailing_words_as_filters(text, expected):
    assert parse_query(text)[-1] == expected


def test_first_reading_treats_every_word_as_a_name():
    assert parse_query("nifty 50")[0] == SearchQuery(("NIFTY", "50"))


def test_filter_word_alone_is_a_name():
    assert parse_query("mar") == [SearchQuery(("MAR",))]


@pytest.mark.parametrize("text", ["%%", "__", "'\"", "  "])
def test_text_without_words_has_no_reading(text):
    assert parse_query(text) == []
