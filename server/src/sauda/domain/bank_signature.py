"""The signature with which the bank proves that a confirmation is its own."""

import hmac

SIGNATURE_HEADER = "X-Bank-Signature"


def compute_signature(signing_key: str, body: bytes) -> str:
    """Return the hexadecimal HMAC-SHA256 of the raw request body."""
    return hmac.new(signing_key.encode(), body, "sha256").hexdigest()


def is_signature_valid(signing_key: str, body: bytes, signature: str) -> bool:
    expected = compute_signature(signing_key, body)
    return hmac.compare_digest(expected.encode(), signature.lower().encode())
