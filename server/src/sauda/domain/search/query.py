"""Splits a trader's search text into name words and contract filters."""

import calendar
import re
from dataclasses import dataclass, replace
from decimal import Decimal

from sauda.domain.enums import OptionType

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 60

_MONTH_NAMES = tuple(name.upper() for name in calendar.month_name[1:])
_MONTHS_BY_WORD = {
    word: number for number, name in enumerate(_MONTH_NAMES, start=1) for word in (name, name[:3])
} | {"SEPT": 9}
_OPTION_TYPES_BY_WORD = {
    "CE": OptionType.CE,
    "CALL": OptionType.CE,
    "PE": OptionType.PE,
    "PUT": OptionType.PE,
}
_FUTURE_WORDS = frozenset({"FUT", "FUTURE", "FUTURES"})
_OPTION_WORDS = frozenset({"OPT", "OPTION", "OPTIONS"})
_MAX_DAY_OF_MONTH = 31
# Digits and letters are separate words, so "25000CE" parses like "25000 CE".
_WORD_PATTERN = re.compile(r"[0-9]+(?:\.[0-9]+)?|[A-Z]+")
_IGNORED_CHARACTERS = re.compile(r"[&',]")


@dataclass(frozen=True)
class SearchQuery:
    name_words: tuple[str, ...]
    strike: Decimal | None = None
    option_type: OptionType | None = None
    expiry_month: int | None = None
    expiry_day: int | None = None
    is_future: bool = False
    is_option: bool = False


def split_words(text: str) -> tuple[str, ...]:
    """Return the upper-case words of `text`. "M&M" is one word, "BAJAJ-AUTO" two."""
    return tuple(_WORD_PATTERN.findall(_IGNORED_CHARACTERS.sub("", text.upper())))


def parse_query(text: str) -> list[SearchQuery]:
    """Return each valid reading of `text`, starting with the one that has the longest name.

    A trailing word can be part of a name or a contract filter: "nifty 50" is an index, and
    "nifty 25000" a strike. Only the instrument master can decide, so the caller tries each.
    """
    words = split_words(text)
    readings = (
        _parse_filters(words[:name_length], words[name_length:])
        for name_length in range(len(words), 0, -1)
    )
    return [reading for reading in readings if reading is not None]


def _parse_filters(name_words: tuple[str, ...], words: tuple[str, ...]) -> SearchQuery | None:
    query = SearchQuery(name_words)
    for word, next_word in zip(words, (*words[1:], ""), strict=False):
        if word in _FUTURE_WORDS:
            query = replace(query, is_future=True)
        elif word in _OPTION_WORDS:
            query = replace(query, is_option=True)
        elif word in _OPTION_TYPES_BY_WORD:
            query = replace(query, is_option=True, option_type=_OPTION_TYPES_BY_WORD[word])
        elif word in _MONTHS_BY_WORD:
            query = replace(query, expiry_month=_MONTHS_BY_WORD[word])
        elif word.isdigit() and int(word) <= _MAX_DAY_OF_MONTH and next_word in _MONTHS_BY_WORD:
            query = replace(query, expiry_day=int(word))
        elif word[0].isdigit() and query.strike is None:
            query = replace(query, is_option=True, strike=Decimal(word))
        elif next_word or not _is_filter_prefix(word):
            return None
    return query


def _is_filter_prefix(word: str) -> bool:
    """Tell whether `word` is a partly typed filter, which must not empty the results."""
    filter_words = (*_FUTURE_WORDS, *_OPTION_WORDS, *_OPTION_TYPES_BY_WORD, *_MONTH_NAMES)
    return any(filter_word.startswith(word) for filter_word in filter_words)
