"""Signed variable-length integers as base64url text.

Each character holds five bits of the value, least significant first, and a continuation bit.
Text needs no escaping in JSON and avoids the overhead of Socket.IO's binary attachments.
"""

from collections.abc import Iterable

ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_"
RADIX = 32


def encode_unsigned(value: int) -> str:
    if value < 0:
        raise ValueError(f"value must not be negative, got {value}")
    text = ""
    while value >= RADIX:
        value, digit = divmod(value, RADIX)
        text += ALPHABET[RADIX + digit]
    return text + ALPHABET[value]


def encode_signed(values: Iterable[int]) -> str:
    """Encode `values` in zigzag order (0, -1, 1, -2, ...), so that small magnitudes are short."""
    return "".join(encode_unsigned(2 * value if value >= 0 else -2 * value - 1) for value in values)
