"""A snapshot of one expiry's options. The app streams the strikes on screen over it."""

from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from statistics import median

from sqlalchemy import select

from sauda.domain.enums import OptionType
from sauda.domain.quotes import Quote
from sauda.domain.time import combine_ist
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.calendar import get_calendar
from sauda.services.instruments import build_option_filter, get_instrument
from sauda.services.quotes.store import get_quotes

PARITY_STRIKE_COUNT = 3


@dataclass(frozen=True)
class ChainOption:
    token: int
    ltp: Decimal | None
    oi: int


@dataclass
class ChainRow:
    strike: Decimal
    call: ChainOption | None = None
    put: ChainOption | None = None


@dataclass(frozen=True)
class ExpiryChain:
    expiry: date
    expires_at: datetime
    underlying: Instrument
    sample_option: Instrument
    spot_price: Decimal | None
    forward_price: Decimal | None
    put_call_ratio: Decimal | None
    rows: list[ChainRow]


@dataclass(frozen=True)
class OptionChain:
    expiries: list[date]
    chain: ExpiryChain | None


def get_option_chain(token: int, expiry: date | None = None) -> OptionChain:
    """Return the chain of `token`'s symbol. An unlisted `expiry` gives the nearest one."""
    instrument = get_instrument(token)
    option_filter = build_option_filter(instrument)
    listings = db.session.execute(
        select(Instrument.exchange, Instrument.expiry).where(option_filter).distinct()
    ).all()
    if not listings:
        return OptionChain(expiries=[], chain=None)

    exchanges = {listing.exchange for listing in listings}
    exchange = instrument.exchange if instrument.exchange in exchanges else min(exchanges)
    expiries = sorted(listing.expiry for listing in listings if listing.exchange == exchange)
    selected_expiry = next(
        day for day in (expiry, instrument.expiry, *expiries) if day and day in expiries
    )
    options = db.session.scalars(
        select(Instrument)
        .where(option_filter, Instrument.exchange == exchange, Instrument.expiry == selected_expiry)
        .order_by(Instrument.strike)
    ).all()
    return OptionChain(expiries, _build_chain(instrument, list(options), selected_expiry))


def _build_chain(instrument: Instrument, options: list[Instrument], expiry: date) -> ExpiryChain:
    sample_option = options[0]
    underlying = get_instrument(sample_option.underlying_token or instrument.token)
    quotes = get_quotes([underlying.token, *(option.token for option in options)])
    # Without a linked underlying, an option's own premium must not pass for the spot price.
    spot_quote = None if underlying.is_option else quotes.get(underlying.token)
    spot_price = spot_quote.ltp if spot_quote else None
    rows = _build_rows(options, quotes)
    call_oi = sum(row.call.oi for row in rows if row.call)
    put_oi = sum(row.put.oi for row in rows if row.put)
    session = get_calendar().get_session(sample_option.segment, expiry)
    return ExpiryChain(
        expiry=expiry,
        expires_at=session.closes_at if session else combine_ist(expiry, time.max),
        underlying=underlying,
        sample_option=sample_option,
        spot_price=spot_price,
        forward_price=None if spot_price is None else _estimate_forward_price(rows, spot_price),
        put_call_ratio=round(Decimal(put_oi) / call_oi, 2) if call_oi else None,
        rows=rows,
    )


def _build_rows(options: list[Instrument], quotes: dict[int, Quote]) -> list[ChainRow]:
    rows: dict[Decimal, ChainRow] = {}
    for option in options:
        if option.strike is None:
            continue
        quote = quotes.get(option.token)
        ltp, oi = (quote.ltp, quote.oi or 0) if quote else (None, 0)
        entry = ChainOption(option.token, ltp, oi)
        row = rows.setdefault(option.strike, ChainRow(option.strike))
        if option.opt_type is OptionType.CE:
            row.call = entry
        else:
            row.put = entry
    return list(rows.values())


def _estimate_forward_price(rows: list[ChainRow], spot_price: Decimal) -> Decimal:
    """Apply put-call parity near the money, since a weekly expiry has no future of its own.

    The median keeps one stale premium from moving the result.
    """
    estimates = [
        row.strike + row.call.ltp - row.put.ltp
        for row in sorted(rows, key=lambda row: abs(row.strike - spot_price))
        if row.call and row.call.ltp and row.put and row.put.ltp
    ]
    return round(median(estimates[:PARITY_STRIKE_COUNT]), 4) if estimates else spot_price
