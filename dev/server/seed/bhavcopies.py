"""Starts a development database from NSE's files instead of the generated market."""

import re
from dataclasses import dataclass
from datetime import date
from pathlib import Path

import click

from sauda.commands.imports import run_import

CASH_BHAVCOPY_NAME = re.compile(r"BhavCopy_NSE_CM_.*_(\d{8})_")


@dataclass(frozen=True)
class BhavcopySet:
    directory: Path
    trade_date: date

    def import_files(self) -> None:
        patterns = {
            "cash-bhavcopy": f"BhavCopy_NSE_CM_*_{self.trade_date:%Y%m%d}_*",
            "fo-bhavcopy": f"BhavCopy_NSE_FO_*_{self.trade_date:%Y%m%d}_*",
            "company-names": "EQUITY_L.csv",
            "price-bands": "sec_list*.csv",
        }
        for kind, pattern in patterns.items():
            if path := max(self.directory.glob(pattern), default=None):
                run_import(kind, path)


def find_newest_bhavcopies(directory: Path) -> BhavcopySet:
    matches = (CASH_BHAVCOPY_NAME.match(path.name) for path in directory.iterdir())
    trade_dates = [date.fromisoformat(match[1]) for match in matches if match]
    if not trade_dates:
        raise click.ClickException(f"{directory} holds no file named BhavCopy_NSE_CM_*.")
    return BhavcopySet(directory, max(trade_dates))
