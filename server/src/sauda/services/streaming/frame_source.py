"""The current frame of every token that this process streams."""

from collections.abc import Collection
from datetime import date

from sauda.domain.enums import Segment
from sauda.domain.quote_codec import QuoteFrame, build_frame
from sauda.domain.quotes import roll_over
from sauda.services.quotes import cache
from sauda.services.quotes.store import get_quotes, get_trading_date


class FrameSource:
    """Polls Redis instead of listening to it, so a lost message cannot leave a price wrong.

    Each refresh replaces `frames`, so an earlier one stays valid as the base of a delta. An
    unchanged quote keeps its frame object, which lets callers compare by identity.
    """

    def __init__(self) -> None:
        # None marks a token without a price, so that PostgreSQL is asked about it only once.
        self.frames: dict[int, QuoteFrame | None] = {}
        self._records: dict[int, str] = {}
        self._trading_dates: dict[Segment, date] = {}

    def refresh_frames(self, tokens: Collection[int]) -> None:
        """Hold exactly `tokens`, at their latest prices."""
        trading_dates = {segment: get_trading_date(segment) for segment in Segment}
        if trading_dates != self._trading_dates:
            self.frames, self._records, self._trading_dates = {}, {}, trading_dates

        records = cache.read_quote_records(list(tokens))
        self.frames = {token: self.frames[token] for token in tokens if token in self.frames}
        for token, record in records.items():
            if record != self._records.get(token):
                quote = cache.parse_quote_record(token, record)
                self.frames[token] = build_frame(roll_over(quote, trading_dates[quote.segment]))
        self._records = records
        self.load_missing_frames(tokens)

    def load_missing_frames(self, tokens: Collection[int]) -> None:
        if missing_tokens := [token for token in tokens if token not in self.frames]:
            quotes = get_quotes(missing_tokens)
            for token in missing_tokens:
                self.frames[token] = build_frame(quotes[token]) if token in quotes else None
