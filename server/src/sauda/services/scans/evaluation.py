"""Evaluates a scan over live quotes and precomputed daily values."""

from collections.abc import Sequence
from datetime import date
from typing import Any

from sqlalchemy import ARRAY, Double, Integer, Row, any_, cast, literal, null, select, true

from sauda.domain.quotes import Quote
from sauda.domain.scanner.baseline import Baseline
from sauda.domain.scanner.conditions import ScanCondition, match_conditions
from sauda.domain.scanner.fields import Session
from sauda.domain.universe import Universe
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.scan import DailyValues
from sauda.services.context import get_now
from sauda.services.instruments import get_instruments
from sauda.services.quotes.store import get_trading_date
from sauda.services.universe import list_traded_quotes

MAX_MATCH_COUNT = 100


def evaluate_scan(universe: Universe, conditions: Sequence[ScanCondition]) -> dict[str, Any]:
    """Return the fields of `ScanResultSchema`, with the most traded matches first."""
    trading_date = get_trading_date(universe.segment)
    quotes = {quote.token: quote for quote in list_traded_quotes(universe)}
    has_crossing = any(condition.op.is_crossing for condition in conditions)

    matches = []
    for token, circuit_low, circuit_high, baseline, closing_values in _load_history(
        list(quotes), trading_date, has_crossing
    ):
        quote = quotes[token]
        session = _build_session(quote, Baseline(**baseline or {}), circuit_low, circuit_high)
        if values := match_conditions(conditions, session, closing_values or {}):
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
    tokens: list[int], trading_date: date, include_closing_values: bool
) -> Sequence[Row[int, Any, Any, Any, Any]]:
    previous_session = (
        select(DailyValues.baseline, DailyValues.closing_values)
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
            previous_session.c.baseline,
            previous_session.c.closing_values if include_closing_values else null(),
        )
        .outerjoin(previous_session, true())
        .where(Instrument.token == any_(literal(tokens, ARRAY(Integer))))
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
