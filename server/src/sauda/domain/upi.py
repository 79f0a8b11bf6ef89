from decimal import Decimal
from enum import StrEnum
from urllib.parse import quote, urlencode

MAX_PAYMENT_AMOUNT = Decimal(500_000)
STOCKBROKER_MERCHANT_CODE = "6211"


class UpiOutcome(StrEnum):
    """What the UPI app told the phone. It is unsigned and proves nothing."""

    SUCCESS = "success"
    FAILURE = "failure"
    UNKNOWN = "unknown"


def build_payment_url(payee_address: str, payee_name: str, reference: str, amount: Decimal) -> str:
    parameters = {
        "pa": payee_address,
        "pn": payee_name,
        "mc": STOCKBROKER_MERCHANT_CODE,
        "tr": reference,
        "tn": "Add funds",
        "am": f"{amount:.2f}",
        "cu": "INR",
    }
    # UPI apps do not decode "+" as a space, and some do not decode "%40".
    return f"upi://pay?{urlencode(parameters, safe='@', quote_via=quote)}"
