"""The kinds of file that can be imported, and the transaction around each import."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import func, select

from sauda.adapters.files.table import Table
from sauda.models.base import db
from sauda.models.calendar import Holiday, MarketHours, SpecialSession
from sauda.models.statutory_rate import StatutoryRate
from sauda.schemas.files import accounts, market, nse
from sauda.schemas.files.cells import RowSchema
from sauda.services.imports import account_files, bhavcopies, market_files, nse_reference
from sauda.services.imports.market_files import build_table_importer
from sauda.services.reference_cache import clear_reference_cache
from sauda.services.transactions import transaction


@dataclass(frozen=True)
class Importer:
    schema: type[RowSchema]
    import_table: Callable[[Table], None]


@dataclass(frozen=True)
class ImportResult:
    row_count: int
    skipped_row_count: int


IMPORTERS = {
    "cash-bhavcopy": Importer(nse.CashBhavcopyRowSchema, bhavcopies.import_cash_bhavcopy),
    "fo-bhavcopy": Importer(
        nse.DerivativesBhavcopyRowSchema, bhavcopies.import_derivatives_bhavcopy
    ),
    "contract-master": Importer(nse.ContractMasterRowSchema, nse_reference.import_contract_master),
    "company-names": Importer(nse.CompanyNameRowSchema, nse_reference.import_company_names),
    "price-bands": Importer(nse.PriceBandRowSchema, nse_reference.import_price_bands),
    "instruments": Importer(market.InstrumentRowSchema, market_files.import_instruments),
    "candles": Importer(market.CandleRowSchema, market_files.import_candles),
    "margins": Importer(market.MarginRowSchema, market_files.import_margins),
    "corporate-actions": Importer(
        market.CorporateActionRowSchema, market_files.import_corporate_actions
    ),
    "market-hours": Importer(market.MarketHoursRowSchema, build_table_importer(MarketHours)),
    "holidays": Importer(market.HolidayRowSchema, build_table_importer(Holiday)),
    "special-sessions": Importer(
        market.SpecialSessionRowSchema, build_table_importer(SpecialSession)
    ),
    "statutory-rates": Importer(market.StatutoryRateRowSchema, build_table_importer(StatutoryRate)),
    "plans": Importer(accounts.FeeRuleRowSchema, account_files.import_plans),
    "clients": Importer(accounts.ClientRowSchema, account_files.import_clients),
    "opening-balances": Importer(
        accounts.OpeningBalanceRowSchema, account_files.import_opening_balances
    ),
    "opening-holdings": Importer(
        accounts.OpeningHoldingRowSchema, account_files.import_opening_holdings
    ),
}


def import_file(
    kind: str, path: Path, report_progress: Callable[[int], None] = lambda row_count: None
) -> ImportResult:
    """Import all of the file, or raise InvalidFileError and change nothing."""
    importer = IMPORTERS[kind]
    table = Table(path, importer.schema(), report_progress)
    with transaction():
        # Two imports at once could both create the same instrument.
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("import file"))))
        importer.import_table(table)
        table.raise_for_errors()
    clear_reference_cache()
    return ImportResult(table.row_count, table.skipped_row_count)
