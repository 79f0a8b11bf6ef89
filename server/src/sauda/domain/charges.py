"""Brokerage and statutory charges for the filled value of one order."""

from dataclasses import dataclass, fields
from decimal import Decimal
from enum import StrEnum

from sauda.domain.enums import FeeKind, InstrumentType, Product, Segment, Side
from sauda.domain.money import ZERO, round_to_paisa, round_to_rupee


class ChargeCategory(StrEnum):
    EQUITY_DELIVERY = "equity_delivery"
    EQUITY_INTRADAY = "equity_intraday"
    EQUITY_FUTURES = "equity_futures"
    EQUITY_OPTIONS = "equity_options"
    CURRENCY_FUTURES = "currency_futures"
    CURRENCY_OPTIONS = "currency_options"
    COMMODITY_FUTURES = "commodity_futures"
    COMMODITY_OPTIONS = "commodity_options"


FUTURES_CATEGORIES = {
    Segment.FO: ChargeCategory.EQUITY_FUTURES,
    Segment.CDS: ChargeCategory.CURRENCY_FUTURES,
    Segment.COM: ChargeCategory.COMMODITY_FUTURES,
}
OPTIONS_CATEGORIES = {
    Segment.FO: ChargeCategory.EQUITY_OPTIONS,
    Segment.CDS: ChargeCategory.CURRENCY_OPTIONS,
    Segment.COM: ChargeCategory.COMMODITY_OPTIONS,
}
COMMODITY_CATEGORIES = {ChargeCategory.COMMODITY_FUTURES, ChargeCategory.COMMODITY_OPTIONS}


@dataclass(frozen=True)
class BrokerageRule:
    """`amount` is in rupees for a flat rule and in percent for a percent rule."""

    kind: FeeKind
    amount: Decimal
    cap: Decimal | None = None


@dataclass(frozen=True)
class StatutoryRates:
    """Percentages of traded value. The tax is STT, or CTT for a commodity category."""

    category: ChargeCategory
    buy_tax_percent: Decimal
    sell_tax_percent: Decimal
    exercise_tax_percent: Decimal
    exchange_percent: Decimal
    sebi_percent: Decimal
    stamp_duty_percent: Decimal
    gst_percent: Decimal


@dataclass(frozen=True)
class Charges:
    """Rupee amounts. `stt` includes CTT, and `depository_charge` includes its own GST."""

    brokerage: Decimal = ZERO
    depository_charge: Decimal = ZERO
    stt: Decimal = ZERO
    exchange_charge: Decimal = ZERO
    sebi_fee: Decimal = ZERO
    stamp_duty: Decimal = ZERO
    gst: Decimal = ZERO

    @property
    def statutory_total(self) -> Decimal:
        return self.stt + self.exchange_charge + self.sebi_fee + self.stamp_duty + self.gst

    @property
    def total(self) -> Decimal:
        return self.brokerage + self.depository_charge + self.statutory_total

    def __add__(self, other: "Charges") -> "Charges":
        return Charges(*(getattr(self, f.name) + getattr(other, f.name) for f in fields(self)))


def get_charge_category(
    segment: Segment, instrument_type: InstrumentType, product: Product
) -> ChargeCategory:
    """`product` is the position's product: SIMPLE and AMO must be resolved first."""
    if segment == Segment.EQ:
        is_delivery = product == Product.CNC
        return ChargeCategory.EQUITY_DELIVERY if is_delivery else ChargeCategory.EQUITY_INTRADAY
    is_option = instrument_type == InstrumentType.OPT
    return (OPTIONS_CATEGORIES if is_option else FUTURES_CATEGORIES)[segment]


def calculate_brokerage(rule: BrokerageRule, value: Decimal) -> Decimal:
    if rule.kind == FeeKind.ZERO or value == 0:
        return ZERO
    if rule.kind == FeeKind.FLAT:
        return round_to_paisa(rule.amount)
    brokerage = value * rule.amount / 100
    return round_to_paisa(brokerage if rule.cap is None else min(brokerage, rule.cap))


def calculate_charges(
    rates: StatutoryRates,
    side: Side,
    value: Decimal,
    brokerage: Decimal,
    depository_fee: Decimal = ZERO,
) -> Charges:
    """Return the charges on `value`. `depository_fee` is the plan's fee before GST."""
    is_buy = side == Side.BUY
    tax_percent = rates.buy_tax_percent if is_buy else rates.sell_tax_percent
    exchange_charge = round_to_paisa(value * rates.exchange_percent / 100)
    sebi_fee = round_to_paisa(value * rates.sebi_percent / 100)
    return Charges(
        brokerage=brokerage,
        depository_charge=round_to_paisa(depository_fee * (100 + rates.gst_percent) / 100),
        stt=_round_tax(rates.category, value * tax_percent / 100),
        exchange_charge=exchange_charge,
        sebi_fee=sebi_fee,
        stamp_duty=round_to_rupee(value * rates.stamp_duty_percent / 100) if is_buy else ZERO,
        gst=round_to_paisa((brokerage + exchange_charge + sebi_fee) * rates.gst_percent / 100),
    )


def calculate_exercise_tax(rates: StatutoryRates, intrinsic_value: Decimal) -> Decimal:
    """Return the tax that the holder of an option pays when it expires in the money."""
    return _round_tax(rates.category, intrinsic_value * rates.exercise_tax_percent / 100)


def _round_tax(category: ChargeCategory, amount: Decimal) -> Decimal:
    return round_to_paisa(amount) if category in COMMODITY_CATEGORIES else round_to_rupee(amount)
