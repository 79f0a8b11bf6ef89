from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import ForeignKey, Identity, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, composite, mapped_column

from sauda.domain.enums import Exchange, Segment
from sauda.domain.scanner.baseline import Baseline
from sauda.domain.scanner.conditions import ScanCondition, ScanOperator
from sauda.domain.universe import ContractType, Universe
from sauda.models.base import Base, BigInt


class Scan(Base):
    __tablename__ = "scans"
    __table_args__ = (UniqueConstraint("client_id", "name"),)

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    client_id: Mapped[str] = mapped_column(ForeignKey("clients.id"))
    name: Mapped[str]
    exchange: Mapped[Exchange]
    segment: Mapped[Segment]
    contract_type: Mapped[ContractType | None]
    universe: Mapped[Universe] = composite("exchange", "segment", "contract_type")
    serialized_conditions: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    last_run: Mapped[datetime | None]

    @property
    def conditions(self) -> list[ScanCondition]:
        return [
            ScanCondition(item["field"], ScanOperator(item["op"]), Decimal(item["value"]))
            for item in self.serialized_conditions
        ]

    @conditions.setter
    def conditions(self, conditions: list[ScanCondition]) -> None:
        self.serialized_conditions = [
            {"field": item.field, "op": item.op, "value": str(item.value)} for item in conditions
        ]


class DailyValues(Base):
    """What the scanner needs of an instrument's history, up to the close of `trade_date`.

    The latest two sessions are kept: after the close, a scan still compares with the day before.
    """

    __tablename__ = "daily_values"

    token: Mapped[int] = mapped_column(ForeignKey("instruments.token"), primary_key=True)
    trade_date: Mapped[date] = mapped_column(primary_key=True)
    baseline: Mapped[Baseline] = composite(Baseline)
    """One column for each attribute: every scan reads them, and JSON is slow to decode."""
    closing_values: Mapped[dict[str, float]] = mapped_column(JSONB)
    """Each scan field's value at that close, by field ID."""
