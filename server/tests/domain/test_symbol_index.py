import pytest

from sauda.domain.search.query import split_words
from sauda.domain.search.symbol_index import SymbolEntry, SymbolIndex

INDEX = SymbolIndex(
    [
        SymbolEntry("RELINFRA", "Reliance Infrastructure", has_contracts=False),
        SymbolEntry("RELAXO", "Relaxo Footwears", has_contracts=False),
        SymbolEntry("RELIANCE", "Reliance Industries", has_contracts=True),
        SymbolEntry("M&MFIN", "Mahindra & Mahindra Financial Services", has_contracts=True),
        SymbolEntry("M&M", "Mahindra & Mahindra", has_contracts=True),
        SymbolEntry("SBIN", "State Bank of India", has_contracts=True),
        SymbolEntry("BANKNIFTY", "NIFTY BANK", has_contracts=True),
        SymbolEntry("NIFTYBEES", "Nippon India ETF", has_contracts=False),
    ]
)


def get_symbols(matches):
    return [match.symbol for match in matches]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("m&m", ["M&M", "M&MFIN"]),
        ("reliance", ["RELIANCE", "RELINFRA"]),
        ("rel", ["RELIANCE", "RELAXO", "RELINFRA"]),
        ("state ind", ["SBIN"]),
        ("bank nifty", ["BANKNIFTY"]),
        ("nifty bank", ["BANKNIFTY"]),
        ("nifty", ["BANKNIFTY", "NIFTYBEES"]),
        ("infra", ["RELINFRA"]),
    ],
)
def test_matches_are_ordered_best_first(text, expected):
    assert get_symbols(INDEX.find_matches(split_words(text))) == expected


def test_misspelt_symbol_outranks_misspelt_name():
    assert get_symbols(INDEX.find_typo_matches(["RELAINCE"])) == ["RELIANCE", "RELINFRA"]


def test_short_word_has_no_typo_matches():
    assert INDEX.find_typo_matches(["SBN"]) == []
