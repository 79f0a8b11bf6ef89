from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class RowError:
    line: int
    column: str | None
    message: str

    def __str__(self) -> str:
        location = f"line {self.line}, column {self.column}" if self.column else f"line {self.line}"
        return f"{location}: {self.message}"


class InvalidFileError(Exception):
    """The file cannot be imported. `row_errors` is empty when the cause is the whole file."""

    def __init__(self, message: str, row_errors: Sequence[RowError] = ()) -> None:
        super().__init__(message)
        self.row_errors = row_errors
