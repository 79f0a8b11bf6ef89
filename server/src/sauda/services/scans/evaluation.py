"""Evaluates a scan over live quotes and precomputed daily values."""

from collections.abc import Sequence
from dataclasses import fields
from datetime import date
from typing import Any

from sqlalchemy import Double, cast, select, true

from sauda.domain.quotes import Quote
from sauda.domain.scanner.baseline import Baseline
from sauda.domain.scanner.conditions import ScanCondition, match_conditions
from sauda.domain.scanner.fields import Session
from sauda.domain.universe import Universe
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.scan import DailyValues
from sauda.services.array_filter import build_array_filter
from sauda.services.context import get_now
from sauda.services.instruments import get_instruments
from sauda.services.quotes.store import get_trading_date
from sauda.services.universe import list_traded_quotes

MAX_MATCH_COUNT = 100
BASELINE_COLUMNS = [DailyValues.__table__.columns[field.name] for field in fields(Baseline)]


def evaluate_scan(universe: Universe, conditions: Sequence[ScanCondition]) -> dict[str, Any]:
    """Return the fields of `ScanResultSchema`, with the most traded matches first."""
    trading_date = get_trading_date(universe.segment)
    quotes = {quote.token: quote for quote in list_traded_quotes(universe)}
    crossing_fields = [condition.field for condition in conditions if condition.op.is_crossing]

    matches = []
    rows = _load_history(list(quotes), trading_date, crossing_fields)
    for token, circuit_low, circuit_high, *history in rows:
        quote = quotes[token]
        baseline = Baseline(*history[: len(BASELINE_COLUMNS)])
        closing_values = dict(zip(crossing_fields, history[len(BASELINE_COLUMNS) :], strict=True))
        session = _build_session(quote, baseline, circuit_low, circuit_high)
        if values := match_conditions(conditions, session, closing_values):
            matches.append((quote, values))

    matches.sort(key=lambda match: (-match[0].traded_value, match[0].token))
    listed_matches = matches[:MAX_MATCH_COUNT]
    instruments = get_instruments([quote.token for quote, _ in listed_matches])
    return {
        "items": [
            {"instrument": instruments[quote.token], "quote": quote, "field_values": values}
            for quote, values in listed_matches
        ],
        "match_count": len(matches),
        "scanned_count": len(quotes),
        "trading_date": trading_date,
        "as_of": get_now(),
    }


def _load_history(
    tokens: list[int], trading_date: date, crossing_fields: list[str]
) -> Sequence[Sequence[Any]]:
    """Return rows of the token, its circuit limits, its baseline and `crossing_fields` at close."""
    closing_values = (DailyValues.closing_values[name].as_float() for name in crossing_fields)
    previous_session = (
        select(*BASELINE_COLUMNS, *(value.label(None) for value in closing_values))
        .where(DailyValues.token == Instrument.token, DailyValues.trade_date < trading_date)
        .order_by(DailyValues.trade_date.desc())
        .limit(1)
        .lateral()
    )
    return db.session.execute(
        select(
            Instrument.token,
            cast(Instrument.circuit_low, Double),
            cast(Instrument.circuit_high, Double),
            previous_session,
        )
        .outerjoin(previous_session, true())
        .where(build_array_filter(Instrument.token, tokens))
    ).all()


def _build_session(
    quote: Quote, baseline: Baseline, circuit_low: float | None, circuit_high: float | None
) -> Session:
    return Session(
        baseline=baseline,
        ltp=float(quote.ltp),
        open=float(quote.open or quote.ltp),
        high=float(quote.high or quote.ltp),
        low=float(quote.low or quote.ltp),
        previous_close=float(quote.close) if quote.close else None,
        volume=quote.volume,
        oi=quote.oi,
        traded_value=float(quote.traded_value),
        circuit_low=circuit_low,
        circuit_high=circuit_high,
    )
