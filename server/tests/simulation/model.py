"""An account computed from its trades alone, in exact fractions, without the server code."""

from collections import defaultdict
from dataclasses import dataclass
from fractions import Fraction

HALF_PAISA = Fraction(1, 200)
UNDERLYING_PRICE = 1000


@dataclass
class ModelPosition:
    net_qty: int = 0
    average_price: Fraction = Fraction(0)
    inexact_exit_count: int = 0
    """Exits since the position was last flat. The server rounds each one's cost to the paisa."""


class AccountModel:
    def __init__(self, instruments, cash, holdings):
        self.instruments = {int(instrument["token"]): instrument for instrument in instruments}
        self.cash = Fraction(cash)
        self.holdings = defaultdict(int, holdings)
        self.positions = defaultdict(ModelPosition)
        self.bracket_qtys = defaultdict(int)

    @property
    def tolerance(self):
        positions = self.positions.values()
        return HALF_PAISA * sum(position.inexact_exit_count for position in positions)

    def apply_trade(self, trade, is_exchange_order=False):
        position = self.positions[trade.token, trade.product]
        sign = 1 if trade.side == "BUY" else -1
        qty, price = trade.qty, Fraction(trade.price)
        multiplier = Fraction(self.instruments[trade.token]["priceMultiplier"])
        closed_qty = min(qty, max(-sign * position.net_qty, 0))

        # The server counts a CNC sale against the holding if its report overtakes an earlier
        # buy's. In the exchange's order, the exit of that buy then reaches into the holding.
        may_sell_holding = is_exchange_order and trade.product == "CNC" and sign < 0
        if trade.role != "regular" and not may_sell_holding:
            assert closed_qty == qty, f"reduce-only {trade} opened or increased {position}"
        if trade.product in ("BO", "CO"):
            entry_id = trade.parent_id or trade.order_id
            self.bracket_qtys[entry_id] += -qty if trade.parent_id else qty
            assert self.bracket_qtys[entry_id] >= 0, (
                f"bracket {entry_id} exited more than it entered"
            )

        self.cash -= Fraction(trade.charges)
        if trade.product == "CNC" or self.is_option(trade.token):
            self.cash -= sign * qty * price * multiplier
        else:
            self.cash += sign * closed_qty * (position.average_price - price) * multiplier

        opened_qty = qty - closed_qty
        if trade.product == "CNC" and sign < 0:
            self.holdings[trade.token] -= opened_qty
            assert self.holdings[trade.token] >= 0, f"{trade} sold shares that were not held"
            opened_qty = 0
        kept_qty = abs(position.net_qty) - closed_qty
        position.inexact_exit_count = position.inexact_exit_count + 1 if kept_qty else 0
        position.net_qty += sign * (closed_qty + opened_qty)
        if opened_qty:
            total_price = kept_qty * position.average_price + opened_qty * price
            position.average_price = total_price / (kept_qty + opened_qty)

    def is_option(self, token):
        return self.instruments[token]["instType"] == "OPT"

    def get_closable_qty(self, token, product, side):
        net_qty = self.positions[token, product].net_qty
        if side == "BUY":
            return max(-net_qty, 0)
        return max(net_qty, 0) + (self.holdings[token] if product == "CNC" else 0)

    def calculate_entry_margin(self, token, product, side, qty, price):
        instrument = self.instruments[token]
        unit_count = qty * Fraction(instrument["priceMultiplier"])
        margin_rate = Fraction(instrument["marginPercent"]) / 100
        if self.is_option(token) or product == "CNC":
            if side == "BUY":
                return unit_count * price
            return 0 if product == "CNC" else unit_count * UNDERLYING_PRICE * margin_rate
        if product == "NRML":
            return unit_count * price * margin_rate
        return unit_count * price / instrument["maxLeverage"]

    def calculate_position_margin(self):
        total = Fraction(0)
        for (token, product), position in self.positions.items():
            qty, side = abs(position.net_qty), "BUY" if position.net_qty > 0 else "SELL"
            if side == "BUY" and (product == "CNC" or self.is_option(token)):
                continue
            total += self.calculate_entry_margin(token, product, side, qty, position.average_price)
            if self.is_option(token):
                total += qty * position.average_price
        return total
