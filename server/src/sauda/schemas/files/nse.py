"""The rows of the files that NSE publishes, under NSE's own column names."""

from collections.abc import Mapping
from datetime import date, timedelta
from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from sauda.domain.enums import Exchange, InstrumentType, OptionType
from sauda.schemas.files.cells import (
    NOT_NEGATIVE,
    POSITIVE,
    ChoiceCell,
    CodeCell,
    CountCell,
    DateCell,
    NumberCell,
    PercentCell,
    RowSchema,
    TextCell,
    VolumeCell,
)

# Main-board and SME shares, and trust units. The cash files also list bonds, bills and warrants.
SHARE_SERIES = frozenset({"EQ", "BE", "BZ", "SM", "ST", "SZ", "RR", "IV"})
BHAVCOPY_CONTRACT_KINDS = {"IDF": "FUTIDX", "IDO": "OPTIDX", "STF": "FUTSTK", "STO": "OPTSTK"}
CONTRACT_MASTER_EPOCH = date(1980, 1, 1)
MOVING_BAND_PERCENT = Decimal(10)


class NseRowSchema(RowSchema):
    allows_unknown_columns = True


class BhavcopyRowSchema(NseRowSchema):
    trade_date = DateCell(data_key="TradDt", required=True)
    exchange = ChoiceCell(Exchange, data_key="Src", required=True, validate=validate.Equal("NSE"))
    symbol = CodeCell(data_key="TckrSymb", required=True)
    open = NumberCell(data_key="OpnPric", required=True, validate=NOT_NEGATIVE)
    high = NumberCell(data_key="HghPric", required=True, validate=NOT_NEGATIVE)
    low = NumberCell(data_key="LwPric", required=True, validate=NOT_NEGATIVE)
    close = NumberCell(data_key="ClsPric", required=True, validate=NOT_NEGATIVE)
    previous_close = NumberCell(data_key="PrvsClsgPric", required=True, validate=NOT_NEGATIVE)
    volume = VolumeCell(data_key="TtlTradgVol", required=True)
    traded_value = NumberCell(data_key="TtlTrfVal", required=True, validate=NOT_NEGATIVE)
    lot_size = CountCell(data_key="NewBrdLotQty", required=True, validate=POSITIVE)


class CashBhavcopyRowSchema(BhavcopyRowSchema):
    key_fields = ("symbol",)

    series = CodeCell(data_key="SctySrs", required=True)
    name = TextCell(data_key="FinInstrmNm", required=True)

    def should_skip(self, cells: Mapping[str, str]) -> bool:
        return "SctySrs" in cells and cells["SctySrs"].upper() not in SHARE_SERIES


class ContractRowSchema(NseRowSchema):
    """Adds `inst_type` and `is_index`, from a `kind` such as OPTIDX."""

    key_fields = ("symbol", "expiry", "strike", "opt_type")

    @post_load
    def add_contract_type(self, row: dict[str, Any], **_: Any) -> dict[str, Any]:
        kind = BHAVCOPY_CONTRACT_KINDS.get(row["kind"], row["kind"])
        row["is_index"] = kind.endswith("IDX")
        if kind.startswith("FUT"):
            return row | {"inst_type": InstrumentType.FUT, "strike": None, "opt_type": None}
        if row["strike"] is None or row["strike"] <= 0:
            raise ValidationError("An option needs a strike above 0.", "StrkPric")
        if row["opt_type"] not in list(OptionType):
            raise ValidationError("An option's type must be CE or PE.", "OptnTp")
        return row | {"inst_type": InstrumentType.OPT, "opt_type": OptionType(row["opt_type"])}


class DerivativesBhavcopyRowSchema(BhavcopyRowSchema, ContractRowSchema):
    kind = CodeCell(
        data_key="FinInstrmTp", required=True, validate=validate.OneOf(BHAVCOPY_CONTRACT_KINDS)
    )
    expiry = DateCell(data_key="XpryDt", required=True)
    strike = NumberCell(data_key="StrkPric", load_default=None)
    opt_type = CodeCell(data_key="OptnTp", load_default=None)
    underlying_price = NumberCell(data_key="UndrlygPric", required=True, validate=POSITIVE)
    settlement_price = NumberCell(data_key="SttlmPric", required=True, validate=NOT_NEGATIVE)
    oi = VolumeCell(data_key="OpnIntrst", required=True)
    oi_change = NumberCell(data_key="ChngInOpnIntrst", required=True, max_places=0)

    @validates_schema
    def check_expiry(self, row: dict[str, Any], **_: Any) -> None:
        if row["expiry"] < row["trade_date"]:
            raise ValidationError("Must not be before the trade date.", "XpryDt")


class PaiseCell(NumberCell):
    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> Decimal:
        return super()._deserialize(value) / 100


class EpochDateCell(DateCell):
    """A date written as seconds since 1980."""

    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> date:
        seconds = CountCell(max_value=2**32).deserialize(value)
        return CONTRACT_MASTER_EPOCH + timedelta(seconds=seconds)


class ContractMasterRowSchema(ContractRowSchema):
    kind = CodeCell(
        data_key="FinInstrmNm",
        required=True,
        validate=validate.OneOf(list(BHAVCOPY_CONTRACT_KINDS.values())),
    )
    symbol = CodeCell(data_key="TckrSymb", required=True)
    expiry = EpochDateCell(data_key="XpryDt", required=True)
    strike = PaiseCell(data_key="StrkPric", load_default=None, max_places=2)
    opt_type = CodeCell(data_key="OptnTp", load_default=None)
    lot_size = CountCell(data_key="NewBrdLotQty", required=True, validate=POSITIVE)
    tick_size = PaiseCell(data_key="BidIntrvl", required=True, max_places=2, validate=POSITIVE)
    base_price = PaiseCell(data_key="BasePric", required=True, max_places=2, validate=NOT_NEGATIVE)
    circuit_low = PaiseCell(data_key="MinPric", required=True, max_places=2, validate=NOT_NEGATIVE)
    circuit_high = PaiseCell(data_key="MaxPric", required=True, max_places=2, validate=POSITIVE)
    freeze_qty = CountCell(data_key="MaxTradQty", required=True, validate=validate.Range(min=2))
    """The smallest quantity that the exchange refuses."""
    terms_date = EpochDateCell(data_key="StockRcrdDt", required=True)
    deletion_flag = CodeCell(data_key="DelFlg", required=True)

    def should_skip(self, cells: Mapping[str, str]) -> bool:
        symbol = cells.get("TckrSymb", "").upper()
        return not symbol or symbol.endswith("NSETEST") or cells.get("DelFlg", "").upper() == "Y"


class CompanyNameRowSchema(NseRowSchema):
    key_fields = ("symbol",)

    symbol = CodeCell(data_key="SYMBOL", required=True)
    name = TextCell(data_key="NAME OF COMPANY", required=True)


class BandCell(fields.Field[Decimal | None]):
    """A percentage, or None for "No Band"."""

    def _deserialize(self, value: str, *args: Any, **kwargs: Any) -> Decimal | None:
        if value.lower().split() == ["no", "band"]:
            return None
        percent: Decimal = PercentCell(validate=POSITIVE).deserialize(value)
        return percent


class PriceBandRowSchema(NseRowSchema):
    key_fields = ("symbol",)

    symbol = CodeCell(data_key="Symbol", required=True)
    series = CodeCell(data_key="Series", required=True)
    band_percent = BandCell(data_key="Band", required=True)

    def should_skip(self, cells: Mapping[str, str]) -> bool:
        return "Series" in cells and cells["Series"].upper() not in SHARE_SERIES

    @post_load
    def add_band_kind(self, row: dict[str, Any], **_: Any) -> dict[str, Any]:
        is_moving = row["band_percent"] is None
        band_percent = MOVING_BAND_PERCENT if is_moving else row["band_percent"]
        return row | {"band_percent": band_percent, "has_moving_band": is_moving}
