from decimal import Decimal

from sauda.domain.money import format_decimal

Cell = str | int | Decimal | None

FORMULA_PREFIXES = ("=", "+", "-", "@")
CONTROL_PREFIXES = ("\t", "\r", "\n")


def format_cell(cell: Cell) -> str:
    """Return the CSV text of `cell`. Numbers stay numbers, and text never becomes a formula."""
    if isinstance(cell, Decimal):
        return format_decimal(cell)
    if not isinstance(cell, str):
        return "" if cell is None else str(cell)
    is_formula = cell.startswith(CONTROL_PREFIXES) or cell.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell
