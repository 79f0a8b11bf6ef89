"""Ranks symbols against the name words of a search query."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import IntEnum

from rapidfuzz import process
from rapidfuzz.distance import OSA

from sauda.domain.search.query import split_words

_MIN_SUBSTRING_LENGTH = 3
_MIN_TYPO_LENGTH = 4
_MIN_TWO_TYPO_LENGTH = 8


class MatchRank(IntEnum):
    """How well a symbol matches; a lower value sorts first."""

    EXACT = 0
    # A symbol with derivatives is liquid, so "nifty" finds NIFTY BANK before a thin NIFTY ETF.
    LIQUID_SYMBOL_PREFIX = 1
    LIQUID_NAME_PREFIX = 2
    SYMBOL_PREFIX = 3
    NAME_PREFIX = 4
    NAME_WORDS = 5
    SUBSTRING = 6
    TYPO = 7


@dataclass(frozen=True)
class SymbolEntry:
    symbol: str
    name: str
    has_contracts: bool


@dataclass(frozen=True)
class SymbolMatch:
    symbol: str
    rank: MatchRank


@dataclass(frozen=True, slots=True)
class _IndexedEntry:
    symbol: str
    symbol_key: str
    name_key: str
    # Each word has a leading space, so `" WORD" in spaced_name` tests for a word prefix.
    spaced_name: str
    has_contracts: bool


class SymbolIndex:
    def __init__(self, entries: Iterable[SymbolEntry]) -> None:
        # Ties keep this order. Symbols with derivatives are the liquid ones, so they lead.
        ordered = sorted(entries, key=lambda e: (not e.has_contracts, len(e.symbol), e.symbol))
        self._entries = [_index_entry(entry) for entry in ordered]
        self._typo_keys = [
            key
            for entry in self._entries
            for key in (entry.symbol_key, entry.name_key, entry.spaced_name[1:].partition(" ")[0])
        ]

    def find_matches(self, words: Sequence[str]) -> list[SymbolMatch]:
        """Return the symbols whose symbol or name contains `words`, best first."""
        key = "".join(words)
        first_word = words[0]
        ranked = [
            (rank, entry.symbol)
            for entry in self._entries
            if (key in entry.symbol_key or first_word in entry.name_key)
            and (rank := _rank_entry(entry, key, words)) is not None
        ]
        ranked.sort(key=lambda match: match[0])
        return _remove_repeats(ranked)

    def find_typo_matches(self, words: Sequence[str]) -> list[SymbolMatch]:
        """Return the symbols within one edit of `words` (two for a long word), closest first."""
        key = "".join(words)
        if len(key) < _MIN_TYPO_LENGTH:
            return []
        max_edits = 2 if len(key) >= _MIN_TWO_TYPO_LENGTH else 1
        results = process.extract(
            key, self._typo_keys, scorer=OSA.distance, score_cutoff=max_edits, limit=None
        )
        keys_per_entry = len(self._typo_keys) // max(len(self._entries), 1)
        # A misspelt symbol (offset 0 among an entry's keys) outranks a misspelt name.
        results.sort(key=lambda result: (result[1], result[2] % keys_per_entry, result[2]))
        return _remove_repeats(
            (MatchRank.TYPO, self._entries[index // keys_per_entry].symbol)
            for _, _, index in results
        )


def _index_entry(entry: SymbolEntry) -> _IndexedEntry:
    name_words = split_words(entry.name)
    return _IndexedEntry(
        symbol=entry.symbol,
        symbol_key="".join(split_words(entry.symbol)),
        name_key="".join(name_words),
        spaced_name="".join(f" {word}" for word in name_words),
        has_contracts=entry.has_contracts,
    )


def _rank_entry(entry: _IndexedEntry, key: str, words: Sequence[str]) -> MatchRank | None:
    if key in (entry.symbol_key, entry.name_key):
        return MatchRank.EXACT
    if entry.symbol_key.startswith(key):
        return MatchRank.LIQUID_SYMBOL_PREFIX if entry.has_contracts else MatchRank.SYMBOL_PREFIX
    if entry.name_key.startswith(key):
        return MatchRank.LIQUID_NAME_PREFIX if entry.has_contracts else MatchRank.NAME_PREFIX
    if all(f" {word}" in entry.spaced_name for word in words):
        return MatchRank.NAME_WORDS
    if len(key) >= _MIN_SUBSTRING_LENGTH and key in entry.symbol_key:
        return MatchRank.SUBSTRING
    return None


def _remove_repeats(ranked: Iterable[tuple[MatchRank, str]]) -> list[SymbolMatch]:
    best_ranks: dict[str, MatchRank] = {}
    for rank, symbol in ranked:
        best_ranks.setdefault(symbol, rank)
    return [SymbolMatch(symbol, rank) for symbol, rank in best_ranks.items()]
