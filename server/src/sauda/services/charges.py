"""Charges of an order, from the client's plan and the statutory rates of its date."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import select

from sauda.domain.charges import (
    BrokerageRule,
    ChargeCategory,
    Charges,
    StatutoryRates,
    calculate_brokerage,
    calculate_charges,
    get_charge_category,
)
from sauda.domain.enums import Exchange, Product, Segment, Side
from sauda.domain.money import ZERO
from sauda.errors import ApiError
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.plan import FeeRule, Plan
from sauda.models.statutory_rate import ALL_SYMBOLS, StatutoryRate
from sauda.services.reference_cache import clear_reference_cache, get_cached

RateKey = tuple[ChargeCategory, Exchange, str]


@dataclass(frozen=True)
class PlanFees:
    brokerage_rule: BrokerageRule
    depository_fee: Decimal


class ChargesUnavailableError(ApiError):
    def __init__(self, instrument: Instrument) -> None:
        super().__init__(
            422,
            "CHARGES_UNAVAILABLE",
            f"Charges for {instrument.exchange} {instrument.segment} are not set up for your"
            " account. Contact support.",
        )


def calculate_order_charges(
    *,
    plan_id: str,
    instrument: Instrument,
    product: Product,
    side: Side,
    value: Decimal,
    trade_date: date,
    has_depository_charge: bool = False,
) -> Charges:
    """Return the charges of one order whose fills total `value`, multiplier included."""
    fees = _get_plan_fees(plan_id, instrument)
    return calculate_charges(
        get_statutory_rates(instrument, product, trade_date),
        side,
        value,
        brokerage=calculate_brokerage(fees.brokerage_rule, value),
        depository_fee=fees.depository_fee if has_depository_charge else ZERO,
    )


def get_statutory_rates(
    instrument: Instrument, product: Product, trade_date: date
) -> StatutoryRates:
    category = get_charge_category(instrument.segment, instrument.inst_type, product)
    rates_by_key = get_cached(_load_statutory_rates)
    for symbol in (instrument.symbol, ALL_SYMBOLS):
        for effective_from, rates in rates_by_key.get((category, instrument.exchange, symbol), ()):
            if effective_from <= trade_date:
                return rates
    raise ChargesUnavailableError(instrument)


def _get_plan_fees(plan_id: str, instrument: Instrument) -> PlanFees:
    key = (plan_id, instrument.exchange, instrument.segment)
    if key not in get_cached(_load_plan_fees):
        # The plan may be newer than the cache.
        clear_reference_cache()
    fees = get_cached(_load_plan_fees).get(key)
    if fees is None:
        raise ChargesUnavailableError(instrument)
    return fees


def _load_plan_fees() -> dict[tuple[str, Exchange, Segment], PlanFees]:
    rows = db.session.execute(select(FeeRule, Plan.depository_charge).join(Plan))
    return {
        (rule.plan_id, rule.exchange, rule.segment): PlanFees(
            BrokerageRule(rule.kind, rule.amount, rule.cap), depository_fee
        )
        for rule, depository_fee in rows
    }


def _load_statutory_rates() -> dict[RateKey, list[tuple[date, StatutoryRates]]]:
    """Return each key's rates with their first date, newest first."""
    rates_by_key = defaultdict(list)
    query = select(StatutoryRate).order_by(StatutoryRate.effective_from.desc())
    for row in db.session.scalars(query):
        rates = StatutoryRates(
            category=row.category,
            buy_tax_percent=row.buy_tax_percent,
            sell_tax_percent=row.sell_tax_percent,
            exercise_tax_percent=row.exercise_tax_percent,
            exchange_percent=row.exchange_percent,
            sebi_percent=row.sebi_percent,
            stamp_duty_percent=row.stamp_duty_percent,
            gst_percent=row.gst_percent,
        )
        rates_by_key[row.category, row.exchange, row.symbol].append((row.effective_from, rates))
    return dict(rates_by_key)
