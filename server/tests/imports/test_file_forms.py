"""A file as people save it gives the clean file's result, or a message that names the cause."""

import gzip
import io
import zipfile
from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import select

from sauda.adapters.files import text_lines
from sauda.adapters.files.errors import InvalidFileError
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.quotes.store import get_quote

HEADER = "exchange,segment,type,symbol,expiry,lot_size,tick_size,price_multiplier,close,close_date"
ROW = "MCX,COM,COM,GOLD,2027-02-05,1,1,100,138420.50,2027-01-08"
CLEAN = f"{HEADER}\n{ROW}\n"


def build_zip(contents_by_name):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, contents in contents_by_name.items():
            archive.writestr(name, contents)
    return buffer.getvalue()


FORMS = {
    "clean": CLEAN,
    "byte-order mark": "\ufeff" + CLEAN,
    "CRLF": CLEAN.replace("\n", "\r\n"),
    "semicolons": CLEAN.replace(",", ";"),
    "tabs": CLEAN.replace(",", "\t"),
    "padded and re-cased header": f"{HEADER.title().replace('_', ' ').replace(',', ' , ')}\n{ROW}",
    "blank rows": f"\n{HEADER}\n,,,,,,,,,\n{ROW}\n\n",
    "title above the header": f"MCX contracts\n{CLEAN}",
    "Indian digit grouping": CLEAN.replace("138420.50", '"1,38,420.50"'),
    "day-first date": CLEAN.replace("2027-02-05", "05/02/2027"),
    "month name": CLEAN.replace("2027-02-05", "05-Feb-27"),
    "lower-case values": CLEAN.lower(),
    "gzip": gzip.compress(CLEAN.encode(), mtime=0),
    "zip": build_zip({"gold.csv": CLEAN}),
}

UNREADABLE_FILES = {
    "empty": ("", "The header lacks these columns"),
    "header only": (HEADER, "no rows"),
    "missing column": (CLEAN.replace("tick_size", ""), "lacks these columns: tick_size."),
    "misspelt column": (CLEAN.replace("expiry", "expiri"), "Unknown column 'expiri'"),
    "repeated column": (f"{HEADER},symbol\n{ROW},GOLD", "column symbol twice"),
    "UTF-16": (CLEAN.encode("utf-16"), "CSV UTF-8"),
    "workbook": (build_zip({"[Content_Types].xml": "", "xl/workbook.xml": ""}), "Excel workbook"),
    "two files in an archive": (build_zip({"a.csv": CLEAN, "b.csv": CLEAN}), "holds 2 files"),
    "truncated archive": (gzip.compress(CLEAN.encode())[:-12], "cannot be unpacked"),
}


@pytest.mark.parametrize("form", FORMS)
def test_form_gives_the_clean_result(import_text, find_instrument, form):
    import_text("instruments", FORMS[form])

    gold = find_instrument(symbol="GOLD")

    assert (gold.expiry, get_quote(gold.token).ltp) == (date(2027, 2, 5), Decimal("138420.50"))


@pytest.mark.parametrize("cause", UNREADABLE_FILES)
def test_unreadable_file_names_the_cause(import_text, cause):
    contents, expected_message = UNREADABLE_FILES[cause]

    with pytest.raises(InvalidFileError, match=expected_message):
        import_text("instruments", contents)


@pytest.mark.parametrize(
    ("bad_row", "expected_column"),
    [
        (ROW.replace("138420.50", '"138420,50"'), "close"),
        (ROW.replace("138420.50", "NaN"), "close"),
        (ROW.replace("2027-02-05", "02/25/2027"), "expiry"),
        (ROW.replace("2027-02-05", ""), "expiry"),
        (ROW.replace("GOLD", "GO\0LD"), "symbol"),
        (ROW.replace("138420.50", "1,38,420.50"), None),
        (ROW, None),
    ],
)
def test_bad_row_is_reported_with_its_line_and_column(import_text, bad_row, expected_column):
    with pytest.raises(InvalidFileError) as raised:
        import_text("instruments", f"{CLEAN}\n{bad_row}")

    assert [(error.line, error.column) for error in raised.value.row_errors] == [
        (4, expected_column)
    ]


def test_one_bad_row_imports_nothing(import_text):
    with pytest.raises(InvalidFileError):
        import_text("instruments", CLEAN + ROW.replace("MCX", "LME"))

    assert db.session.scalars(select(Instrument)).all() == []


@pytest.mark.parametrize("pack", [gzip.compress, lambda data: build_zip({"a.csv": data})])
def test_archive_that_unpacks_past_the_limit_is_refused(import_text, monkeypatch, pack):
    monkeypatch.setattr(text_lines, "MAX_UNPACKED_BYTES", 10_000)

    with pytest.raises(InvalidFileError, match="once unpacked"):
        import_text("instruments", pack((CLEAN + "\n" * 100_000).encode()))
