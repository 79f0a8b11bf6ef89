"""Reads a CSV file into validated rows, and collects every bad row with its line and column."""

import csv
import re
from collections.abc import Callable, Iterable, Iterator
from itertools import chain, islice
from pathlib import Path
from typing import Any

from marshmallow import ValidationError

from sauda.adapters.files.errors import InvalidFileError, RowError
from sauda.adapters.files.text_lines import read_lines
from sauda.schemas.files.cells import RowSchema

BATCH_ROW_COUNT = 5000
MAX_LISTED_ERROR_COUNT = 1000
MAX_HEADER_LINE = 20
DELIMITERS = ",;\t|"

Row = dict[str, Any]
"""The schema's fields, and under "line" the row's line number."""


class Table:
    def __init__(self, path: Path, schema: RowSchema, report_progress: Callable[[int], None]):
        self.row_count = 0
        self.skipped_row_count = 0
        self._path = path
        self._schema = schema
        self._report_progress = report_progress
        self._errors: list[RowError] = []
        self._error_count = 0
        self._line_by_key: dict[str, int] = {}

    def read_batches(self) -> Iterator[list[Row]]:
        """Yield the valid rows. The caller must call `raise_for_errors` before it commits."""
        rows = self._read_rows()
        while batch := list(islice(rows, BATCH_ROW_COUNT)):
            yield batch
            self._report_progress(self.row_count)

    def reject_row(self, line: int, column: str | None, message: str) -> None:
        self._error_count += 1
        if len(self._errors) < MAX_LISTED_ERROR_COUNT:
            self._errors.append(RowError(line, column, message))

    def keep_rows(
        self, rows: Iterable[Row], is_valid: Callable[[Row], bool], column: str, message: str
    ) -> list[Row]:
        """Return the valid rows and reject the others. `message` may name a field: {symbol}."""
        valid_rows = []
        for row in rows:
            if is_valid(row):
                valid_rows.append(row)
            else:
                self.reject_row(row["line"], column, message.format_map(row))
        return valid_rows

    def skip_rows(self, count: int) -> None:
        """Count `count` of the yielded rows as skipped instead of imported."""
        self.row_count -= count
        self.skipped_row_count += count

    def raise_for_errors(self) -> None:
        if self._error_count > 0:
            errors = "1 error" if self._error_count == 1 else f"{self._error_count} errors"
            raise InvalidFileError(
                f"The file has {errors}.", sorted(self._errors, key=lambda error: error.line)
            )
        if self.row_count == 0:
            raise InvalidFileError(
                f"The file has no rows to import ({self.skipped_row_count} skipped)."
            )

    def _read_rows(self) -> Iterator[Row]:
        for line, cells in self._read_cells():
            if self._schema.should_skip(cells):
                self.skipped_row_count += 1
                continue
            try:
                row: Row = self._schema.load(cells)
            except ValidationError as error:
                for column, messages in error.messages_dict.items():
                    value = f" Found {cells[column][:40]!r}." if column in cells else ""
                    self.reject_row(line, column, messages[0] + value)
                continue

            key = self._schema.build_key(row)
            first_line = self._line_by_key.setdefault(key, line)
            if first_line != line:
                self.reject_row(line, None, f"Repeats the record of line {first_line}.")
                continue
            self.row_count += 1
            yield row | {"line": line}

    def _read_cells(self) -> Iterator[tuple[int, dict[str, str]]]:
        """Yield each row's line number and its filled cells, keyed by the schema's column names."""
        lines = read_lines(self._path)
        first_lines = list(islice(lines, MAX_HEADER_LINE))
        header_index, delimiter = self._find_header(first_lines)
        reader = csv.reader(
            chain(first_lines[header_index:], lines), delimiter=delimiter, skipinitialspace=True
        )
        try:
            header = next(reader)
            index_by_column = self._map_columns(header)
            for values in reader:
                line = header_index + reader.line_num
                if not "".join(values).strip():
                    continue
                if len(values) < len(header) or "".join(values[len(header) :]).strip():
                    message = f"Has {len(values)} cells, but the header has {len(header)}."
                    self.reject_row(line, None, message)
                    continue
                cells = {column: values[index].strip() for column, index in index_by_column.items()}
                yield line, {column: cell for column, cell in cells.items() if cell}
        except csv.Error as error:
            line = header_index + reader.line_num
            raise InvalidFileError(f"Line {line} is not valid CSV: {error}.") from error

    def _find_header(self, lines: list[str]) -> tuple[int, str]:
        """Return the index and delimiter of the first line that names every required column."""
        fewest_missing = required = self._schema.list_columns(required_only=True)
        for index, line in enumerate(lines):
            for delimiter in DELIMITERS:
                names = {normalise_column_name(name) for name in line.split(delimiter)}
                missing = [name for name in required if normalise_column_name(name) not in names]
                if not missing:
                    return index, delimiter
                fewest_missing = min(fewest_missing, missing, key=len)
        raise InvalidFileError(f"The header lacks these columns: {', '.join(fewest_missing)}.")

    def _map_columns(self, header: list[str]) -> dict[str, int]:
        column_by_name = {normalise_column_name(name): name for name in self._schema.list_columns()}
        index_by_column: dict[str, int] = {}
        for index, name in enumerate(header):
            column = column_by_name.get(normalise_column_name(name))
            if column in index_by_column:
                raise InvalidFileError(f"The header has the column {column} twice.")
            if column is not None:
                index_by_column[column] = index
            elif name.strip() and not self._schema.allows_unknown_columns:
                # A misspelt optional column would otherwise be dropped without a word.
                known_columns = ", ".join(column_by_name.values())
                raise InvalidFileError(f"Unknown column {name!r}. The columns are {known_columns}.")
        return index_by_column


def normalise_column_name(name: str) -> str:
    return re.sub(r"[^a-z0-9]", "", name.lower())
