"""A decoder of the quote stream, written from docs/realtime.md and not from the encoder."""

import string

ALPHABET = string.ascii_uppercase + string.ascii_lowercase + string.digits + "-_"
FIELD_NAMES = ("ltp", "open", "high", "low", "close", "volume", "oi", "ts")
PRICE_NAMES = FIELD_NAMES[:5]
FIELD_BITS = {"ltp": 1, "volume": 2, "ts": 4, "oi": 8, "high": 32, "low": 64}


def read_varints(text):
    value = shift = 0
    for digit in map(ALPHABET.index, text):
        value |= (digit & 31) << shift
        shift += 5
        if digit < 32:
            yield value
            value = shift = 0


class QuoteDecoder:
    """`quotes` holds each token's fields, with prices in units of 0.0001 rupee."""

    def __init__(self):
        self.quotes = {}

    def apply_event(self, name, payload=None, *_):
        if name == "snapshot":
            for token, *values in (frame for frames in payload.values() for frame in frames):
                self.quotes[token] = {
                    field: round(value * 10_000) if field in PRICE_NAMES and value else value
                    for field, value in zip(FIELD_NAMES, values, strict=True)
                }
        if name == "q":
            numbers = read_varints(payload)
            for token in numbers:
                self._apply_delta(self.quotes[str(token)], next(numbers), numbers)

    def get_ltp(self, token):
        return self.quotes[token]["ltp"] / 10_000 if token in self.quotes else None

    def _apply_delta(self, quote, mask, numbers):
        for field, bit in FIELD_BITS.items():
            if mask & bit:
                zigzag = next(numbers)
                unit = 100 if field in PRICE_NAMES and not mask & 16 else 1
                quote[field] += ((zigzag >> 1) ^ -(zigzag & 1)) * unit
