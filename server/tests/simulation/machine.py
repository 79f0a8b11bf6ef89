"""One client, four instruments, and the actions that a run picks from."""

from datetime import timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule

from sauda.domain.enums import Segment
from sauda.models.base import db
from sauda.models.order import IS_WORKING
from sauda.services.gateway import run_gateway_cycle
from sauda.services.ledger_check import find_ledger_discrepancies
from sauda.services.orders.account import lock_account
from sauda.services.orders.day_end import lapse_orders
from sauda.services.orders.release import release_amo_orders
from sauda.services.orders.reports import apply_report
from sauda.services.quotes.feed_state import record_live_segments
from tests.simulation import invariants
from tests.simulation.model import UNDERLYING_PRICE, AccountModel
from tests.simulation.network import UnreliableLink
from tests.support.orders import build_order
from tests.support.server import START_TIME

CASH = 40_000
HOLDING_QTY = 30
INSTRUMENTS = [
    {"instType": "EQ", "maxLeverage": 7},
    {"instType": "FUT", "lotSize": 25, "maxOrderQty": 110, "maxLeverage": 8},
    {"instType": "OPT", "lotSize": 10, "maxOrderQty": 45, "marginPercent": "9"},
    {"instType": "COM", "priceMultiplier": "100", "maxLeverage": 60, "marginPercent": "6"},
]
PRODUCTS = ["MIS", "BO", "SIMPLE", "CO", "CNC_OR_NRML", "MIS", "BO", "AMO"]


class TradingMachine(RuleBasedStateMachine):
    """Each step picks one weighted action, so that short runs still reach fills and races."""

    def __init__(self, server, run_seed, action_counts):
        super().__init__()
        self.server = server
        self.run_seed = run_seed
        self.step_count = 0
        self.action_counts = action_counts
        self.clock = server.stand_ins.clock
        self.clock.set_now(START_TIME)
        self.link = UnreliableLink(server.stand_ins.exchange)
        index = server.create_instrument(instType="INDEX", ltp=str(UNDERLYING_PRICE))
        self.instruments = [
            server.create_instrument(ltp="100", underlyingToken=index["token"], **fields)
            for fields in INSTRUMENTS
        ]
        self.prices = {instrument["token"]: Decimal(100) for instrument in self.instruments}
        holding = {"token": self.instruments[0]["token"], "qty": HOLDING_QTY, "avgCost": "90"}
        self.client = server.create_client(plan="flat", cash=str(CASH), holdings=[holding])
        self.model = self.create_model()
        self.instrument = self.instruments[0]
        self.requests, self.working_orders, self.positions = [], [], []
        self.last_trade_id = 0

    def create_model(self):
        holdings = {int(self.instruments[0]["token"]): HOLDING_QTY}
        return AccountModel(self.instruments, CASH, holdings)

    @rule(step_seed=st.integers())
    def run_step(self, step_seed):
        # Hypothesis repeats its draws often, and the step count keeps those steps distinct.
        self.step_count += 1
        random = Random(f"{self.run_seed}-{self.step_count}-{step_seed}")
        weights = {
            self.place_order: 22,
            self.publish_trade: 28,
            self.retry_order: 2,
            self.modify_order: 7,
            self.cancel_order: 4,
            self.square_off: 3,
            self.protect_position: 4,
            self.create_gtt: 4,
            self.exit_bracket: 1,
            self.exit_all: 1,
            self.cancel_all: 1,
            self.release_amos: 2,
            self.deliver_late_report: 10,
            self.repeat_report: 4,
            self.inject_fault: 2,
            self.restart_gateway: 1,
            self.settle: 4,
        }
        # Staying on one instrument for a while makes its orders collide.
        if random.random() < 0.08:
            self.instrument = random.choice(self.instruments)
        (action,) = random.choices(list(weights), list(weights.values()))
        action(random)
        self.action_counts[action.__name__] += 1
        if random.random() < 0.7:
            run_gateway_cycle()
        if random.random() < 0.4:
            self.link.deliver_waiting_reports()

    def send(self, method, path, body=None):
        record_live_segments(Segment)
        with self.server.app.app_context():
            response = self.client.send_request(method, path, body)
        assert response.status_code in (200, 201, 404, 409, 422), response.text
        return response

    def pick_price(self, random, token, low_offset=-3, high_offset=3):
        return (
            self.prices[str(token)] + Decimal(random.randint(low_offset * 4, high_offset * 4)) / 4
        )

    def place_order(self, random):
        instrument, token = self.instrument, self.instrument["token"]
        side, product = random.choice(["BUY", "SELL"]), random.choice(PRODUCTS)
        sign = 1 if side == "BUY" else -1
        if product == "CNC_OR_NRML":
            product = "CNC" if instrument["instType"] == "EQ" else "NRML"
        order_types = {"BO": ["LIMIT", "LIMIT", "SL"], "CO": ["LIMIT", "MARKET"]}
        if product in ("BO", "CO") and random.random() < 0.7:
            # Mostly one side, since a bracket against an open one is refused.
            side, sign = ("BUY", 1) if int(token) % 2 else ("SELL", -1)
        order_type = random.choice(
            order_types.get(product, ["LIMIT", "LIMIT", "MARKET", "SL", "SLM"])
        )
        trigger = self.prices[token] + sign * random.randint(1, 3)
        price = trigger + sign if order_type == "SL" else self.pick_price(random, token)
        fields = {"orderType": order_type, "trigger": str(trigger)}
        if product == "BO":
            fields |= {"target": str(random.randint(1, 5)), "stopLoss": str(random.randint(1, 5))}
        if product == "CO":
            fields["stopLoss"] = str(price - sign * random.randint(3, 6))
        lot_count = random.randint(1, 40 if instrument["instType"] == "EQ" else 6)
        body = build_order(
            instrument, side, lot_count * instrument["lotSize"], price, product, **fields
        )

        now = self.clock.get_now()
        if product == "AMO":
            body["amoProduct"] = random.choice([None, "MIS"])
            self.clock.set_now(now - timedelta(hours=3))
        response = self.send("POST", "/orders", body)
        self.clock.set_now(now)
        if response.status_code == 201:
            self.requests.append((body, response.json["id"]))

    def retry_order(self, random):
        if self.requests:
            body, order_id = random.choice(self.requests)
            response = self.send("POST", "/orders", body)
            assert (response.status_code, response.json["id"]) == (200, order_id)

    def modify_order(self, random):
        if self.working_orders:
            order = random.choice(self.working_orders)
            changes = {
                "qty": random.randint(1, 4) * order.instrument.lot_size,
                "price": str(self.pick_price(random, order.token)),
                "trigger": str(self.pick_price(random, order.token)),
            }
            body = dict(random.sample(sorted(changes.items()), random.randint(1, 2)))
            self.send("PUT", f"/orders/{order.id}", body | {"version": order.version})

    def cancel_order(self, random):
        if self.working_orders:
            self.send("DELETE", f"/orders/{random.choice(self.working_orders).id}")

    def cancel_all(self, _random):
        self.send("POST", "/orders/cancel-all")

    def square_off(self, random):
        if self.positions:
            position = random.choice(self.positions)
            qty = random.choice([None, random.randint(1, 3) * position.instrument.lot_size])
            body = {"token": str(position.token), "product": position.product, "qty": qty}
            self.send("POST", "/positions/square-off", body | {"clientOrderId": str(uuid4())})

    def exit_bracket(self, random):
        if legs := [order for order in self.working_orders if order.is_leg]:
            path = f"/orders/{random.choice(legs).id}/exit"
            self.send("POST", path, {"clientOrderId": str(uuid4())})

    def exit_all(self, _random):
        self.send("POST", "/positions/exit-all", {"clientOrderId": str(uuid4())})

    def protect_position(self, random):
        if self.positions:
            position = random.choice(self.positions)
            price, sign = self.prices[str(position.token)], 1 if position.net_qty > 0 else -1
            body = {
                "token": str(position.token),
                "product": position.product,
                "stopLoss": str(price - sign * random.randint(1, 3)),
                "target": random.choice([None, str(price + sign * random.randint(1, 5))]),
                "trailStep": random.choice([None, "0.5"]),
            }
            self.send("PUT", "/positions/protection", body)

    def create_gtt(self, random):
        token = self.instrument["token"]
        triggers = {
            "lowerTrigger": str(self.prices[token] - random.randint(1, 3)),
            "upperTrigger": str(self.prices[token] + random.randint(1, 3)),
        }
        kind = random.choice(["single", "oco", "oco"])
        if kind == "single":
            del triggers[random.choice(sorted(triggers))]
        body = {
            "clientInstructionId": str(uuid4()),
            "token": token,
            "kind": kind,
            "side": random.choice(["BUY", "SELL"]),
            "qty": random.randint(1, 2) * self.instrument["lotSize"],
        }
        self.send("POST", "/standing-instructions", body | triggers)

    def release_amos(self, _random):
        for segment in (Segment.EQ, Segment.FO, Segment.COM):
            release_amo_orders(segment)

    def publish_trade(self, random):
        token = self.instrument["token"]
        self.prices[token] = min(max(self.pick_price(random, token), Decimal(70)), Decimal(130))
        qty = random.choice([None, random.randint(1, 3) * self.instrument["lotSize"]])
        self.link.exchange.publish_trade(int(token), self.prices[token], qty)
        run_gateway_cycle()

    def deliver_late_report(self, random):
        if self.link.delayed_reports:
            self.link.deliver_report(random.randrange(len(self.link.delayed_reports)))

    def repeat_report(self, random):
        if self.link.delivered_reports:
            apply_report(random.choice(self.link.delivered_reports[-20:]))

    def inject_fault(self, random):
        self.link.next_fault = random.choice(["refuse", "lose"])

    def restart_gateway(self, _random):
        self.link.restart_gateway()

    def settle(self, _random):
        self.link.settle()
        self.check_account()
        with lock_account(self.client.id) as account:
            invariants.check_idle_orders(account, self.model, self.working_orders)

    @invariant()
    def check_account(self):
        for trade in invariants.list_trades_after(self.client.id, self.last_trade_id):
            self.model.apply_trade(trade)
            self.last_trade_id = trade.id
            self.action_counts[f"fill of {trade.role}"] += 1
        with lock_account(self.client.id) as account:
            self.working_orders = account.list_orders(IS_WORKING)
            self.positions = [position for position in account.positions if position.net_qty]
            invariants.check_positions(account, self.model)
            invariants.check_funds(account, self.model, self.working_orders)
            invariants.check_free_quantities(self.model, self.working_orders)
        db.session.close()

    def teardown(self):
        """Check that the trades are the exchange's fills, and are reduce-only in its order too."""
        self.settle(None)
        trades = {row.execution_id: row for row in invariants.list_trades_after(self.client.id, 0)}
        assert trades.keys() == self.link.fills.keys()
        model = self.create_model()
        for execution_id in self.link.fills:
            model.apply_trade(trades[execution_id], is_exchange_order=True)
        with lock_account(self.client.id) as account:
            lapse_orders(account, account.list_orders(IS_WORKING))
        assert find_ledger_discrepancies() == []
