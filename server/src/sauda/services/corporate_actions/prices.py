"""Divides the prices from before a split or bonus, so that its ex-date shows no fall."""

from collections.abc import Collection, Sequence
from dataclasses import replace

from sqlalchemy import delete, func, update

from sauda.domain.quotes import Quote
from sauda.domain.share_adjustment import ShareAdjustment
from sauda.domain.time import combine_ist, get_ist_date
from sauda.models.base import db
from sauda.models.candle import Candle
from sauda.models.instrument import Instrument
from sauda.services.circuit_limits import set_circuit_limits
from sauda.services.corporate_actions.shares import scale_qty_column
from sauda.services.quotes.store import get_last_quotes, save_quotes


def adjust_prices(
    adjustment: ShareAdjustment,
    pairs: Sequence[tuple[Instrument, Instrument]],
    restated_tokens: Collection[int],
) -> None:
    """Give the second instrument of each pair, in sequence, the adjusted history of the first."""
    old_quotes = get_last_quotes(instrument.token for pair in pairs for instrument in pair)
    new_quotes, close_by_token = {}, {}
    for source, target in pairs:
        _adjust_candles(adjustment, source.token, target.token)
        quote = old_quotes.get(source.token)
        if quote is None or (source.token in restated_tokens and _is_base_price(quote)):
            continue
        # When the action is applied late, an instrument may have traded at its new price.
        cum_price = quote.close if _is_from_ex_date(adjustment, quote) else quote.ltp
        if cum_price is None:
            continue
        close = close_by_token[target.token] = adjustment.scale_price(cum_price, target.tick_size)
        target_quote = old_quotes.get(target.token)
        if target_quote is not None and _is_from_ex_date(adjustment, target_quote):
            new_quotes[target.token] = replace(target_quote, close=close)
        else:
            new_quotes[target.token] = Quote(
                target.token,
                quote.segment,
                close,
                quote.ts,
                close=quote.close and adjustment.scale_price(quote.close, target.tick_size),
                oi=quote.oi and adjustment.scale_qty(quote.oi),
            )
    save_quotes(new_quotes.values())
    set_circuit_limits(close_by_token)


def _is_base_price(quote: Quote) -> bool:
    """A master's base price is already adjusted, and has neither trades nor open interest."""
    return quote.open is None and quote.oi is None


def _is_from_ex_date(adjustment: ShareAdjustment, quote: Quote) -> bool:
    return get_ist_date(quote.ts) >= adjustment.ex_date


def _adjust_candles(adjustment: ShareAdjustment, source_token: int, target_token: int) -> None:
    is_earlier = Candle.start_time < combine_ist(adjustment.ex_date)
    connection = db.session.connection()
    if target_token != source_token:
        connection.execute(delete(Candle).where(Candle.token == target_token, is_earlier))
    prices = {
        column: func.round(column * adjustment.shares_before / adjustment.shares_after, 4)
        for column in (Candle.open, Candle.high, Candle.low, Candle.close)
    }
    quantities = {
        column: scale_qty_column(adjustment, column) for column in (Candle.volume, Candle.oi)
    }
    connection.execute(
        update(Candle)
        .where(Candle.token == source_token, is_earlier)
        .values({**prices, **quantities, Candle.token: target_token})
    )
