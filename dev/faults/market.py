"""A few shares whose prices walk at random, and random orders on them."""

import random
from decimal import Decimal
from threading import Event
from typing import Any

from dev.deployment.deployment import Deployment

SHARE_COUNT = 10
START_PRICE = 500
MAX_DRIFT = 20
TRADE_INTERVAL_SECONDS = 0.2


class RandomMarket:
    def __init__(self, deployment: Deployment) -> None:
        self._counterparty = deployment.counterparty
        symbols = [f"SHARE{index}" for index in range(SHARE_COUNT)]
        self._tokens = {
            symbol: deployment.create_instrument(symbol, START_PRICE) for symbol in symbols
        }

    @property
    def tokens(self) -> list[str]:
        return list(self._tokens.values())

    def publish_trades(self, generator: random.Random, stop_event: Event) -> None:
        while not stop_event.wait(TRADE_INTERVAL_SECONDS):
            symbol = generator.choice(list(self._tokens))
            price = self._counterparty.book.last_prices[symbol] + generator.randint(-2, 2)
            if abs(price - START_PRICE) <= MAX_DRIFT:
                self._counterparty.publish_trade(symbol, price, generator.choice([None, None, 7]))

    def build_order_terms(self, generator: random.Random) -> dict[str, Any]:
        symbol, token = generator.choice(list(self._tokens.items()))
        side, sign = generator.choice([("BUY", 1), ("SELL", -1)])

        def offset_price(offset: int) -> str:
            """A positive offset is a higher price for a buy, and a lower one for a sell."""
            return str(self._counterparty.book.last_prices[symbol] + Decimal(sign * offset))

        limit = {"orderType": "LIMIT", "price": offset_price(generator.randint(-2, 5))}
        terms_with_weights: list[tuple[dict[str, str], int]] = [
            (limit | {"product": "MIS"}, 50),
            (limit | {"product": "CNC"}, 15 if side == "BUY" else 2),
            (limit | {"product": "BO", "target": "4", "stopLoss": "4"}, 4),
            (limit | {"product": "CO", "stopLoss": offset_price(-8)}, 1),
            ({"product": "MIS", "orderType": "MARKET"}, 22),
            ({"product": "MIS", "orderType": "SLM", "trigger": offset_price(3)}, 8),
        ]
        options, weights = zip(*terms_with_weights, strict=True)
        (terms,) = generator.choices(options, weights)
        return {"token": token, "side": side, "qty": generator.randint(1, 20), **terms}
