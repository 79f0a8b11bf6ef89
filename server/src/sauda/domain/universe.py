from dataclasses import dataclass
from enum import StrEnum

from sauda.domain.enums import Exchange, Segment


class ContractType(StrEnum):
    FUTURES = "futures"
    OPTIONS = "options"


@dataclass(frozen=True)
class Universe:
    """The instruments that a movers list or a scan covers. No `contract_type` means all."""

    exchange: Exchange
    segment: Segment
    contract_type: ContractType | None = None
