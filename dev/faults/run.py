"""One fault-injection run: clients trade while faults are injected, and then all is audited."""

import random
import time
from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from threading import Event, Thread

from sqlalchemy import delete, func, select

from dev.deployment.waiting import wait_until
from dev.faults.audit import find_problems
from dev.faults.testbed import Testbed
from dev.faults.trader import Trader
from sauda.models.base import db
from sauda.models.order import Order, Trade
from sauda.models.scheduler import SchedulerCheckpoint
from sauda.services.transactions import transaction

SETTLE_SECONDS = 90
PROGRESS_INTERVAL_SECONDS = 60


@dataclass(frozen=True)
class RunSize:
    client_count: int
    order_count: int
    fault_count: int
    timeout: timedelta


class FaultRun:
    def __init__(self, testbed: Testbed, size: RunSize, generator: random.Random) -> None:
        self._testbed = testbed
        self._deployment = testbed.deployment
        self._size = size
        self._generator = generator
        self._traders = [
            Trader(self._deployment.create_client(), testbed.api_proxy.url, self._fork_generator())
            for _ in range(size.client_count)
        ]
        self._fault_counts: Counter[str] = Counter()
        self._started_at = self._progress_at = time.monotonic()

    def execute(self) -> list[str]:
        """Return the problems found."""
        market, realtime_url = self._testbed.market, self._testbed.realtime_proxy.url
        trading_ended, run_ended = Event(), Event()
        self._testbed.set_links_unreliable(self._size.fault_count > 0)
        for trader in self._traders:
            tokens = self._generator.sample(market.tokens, 2)
            _start_thread(trader.follow_events, realtime_url, tokens, run_ended)
        threads = [_start_thread(each.trade, market, trading_ended) for each in self._traders]
        threads.append(_start_thread(market.publish_trades, self._fork_generator(), trading_ended))
        try:
            self._inject_faults()
            self._testbed.set_links_unreliable(False)
            trading_ended.set()
            wait_until(lambda: not any(thread.is_alive() for thread in threads))
            with self._deployment.seeding_app.app_context():
                problems = self._audit()
                self._print_summary()
            return problems
        finally:
            trading_ended.set()
            run_ended.set()

    def _fork_generator(self) -> random.Random:
        return random.Random(self._generator.random())

    def _count_orders(self) -> int:
        return sum(len(trader.acknowledged_ids) for trader in self._traders)

    def _inject_faults(self) -> None:
        """Spread the faults evenly over the run, every kind once before any comes again."""
        all_names = list(self._testbed.faults)
        names: list[str] = []
        for index in range(1, self._size.fault_count + 1):
            self._wait_for_progress(index / (self._size.fault_count + 1))
            names = names or self._generator.sample(all_names, len(all_names))
            name = names.pop()
            self._print_progress(name)
            self._testbed.faults[name]()
            self._fault_counts[name] += 1
        self._wait_for_progress(1)

    def _wait_for_progress(self, fraction: float) -> None:
        """Wait for `fraction` of the orders, or on a slow machine for that much of the timeout."""
        deadline = self._started_at + fraction * self._size.timeout.total_seconds()
        order_count = fraction * self._size.order_count
        while self._count_orders() < order_count and (now := time.monotonic()) < deadline:
            if now - self._progress_at > PROGRESS_INTERVAL_SECONDS:
                self._progress_at = now
                self._print_progress(self._describe_memory())
            time.sleep(0.1)

    def _describe_memory(self) -> str:
        return "resident MB: " + ", ".join(
            f"{process.role} {process.read_resident_bytes() / 1e6:.1f}"
            for process in self._deployment.processes
        )

    def _audit(self) -> list[str]:
        db.engine.dispose()  # PostgreSQL has restarted since the clients were created.
        # Beat and the worker write this row again within seconds, if both survived.
        with transaction():
            db.session.execute(delete(SchedulerCheckpoint))
        wait_until(lambda: db.session.scalar(select(SchedulerCheckpoint.executed_until)))

        deadline = time.monotonic() + SETTLE_SECONDS
        while True:
            db.session.close()
            problems = find_problems(self._traders, self._deployment.counterparty.book)
            if not problems or time.monotonic() > deadline:
                break
            time.sleep(5)
        if error_count := self._count_statuses()[500]:
            problems.append(f"{error_count} replies had status 500")
        # A plain load test is meant to last until its timeout.
        if self._size.fault_count and self._count_orders() < self._size.order_count:
            problems.append(f"The timeout ended the run after {self._count_orders()} orders")
        return problems

    def _count_statuses(self) -> Counter[int]:
        return sum((trader.status_counts for trader in self._traders), Counter[int]())

    def _print_progress(self, text: str) -> None:
        elapsed_seconds = time.monotonic() - self._started_at
        print(f"{elapsed_seconds:6.0f} s {self._count_orders():7} orders  {text}", flush=True)

    def _print_summary(self) -> None:
        proxies = (self._testbed.api_proxy, self._testbed.realtime_proxy)
        statuses = db.session.execute(select(Order.status, func.count()).group_by(Order.status))
        rows = {
            "Acknowledged orders": self._count_orders(),
            "Refused or lost requests": sum(len(each.unplaced_ids) for each in self._traders),
            "Orders, with legs": {status.value: count for status, count in statuses},
            "Orders at the exchange": len(self._deployment.counterparty.book.orders),
            "Trades": db.session.scalar(select(func.count()).select_from(Trade)),
            "Faults": dict(self._fault_counts),
            "Link faults": dict(proxies[0].fault_counts + proxies[1].fault_counts),
            "HTTP statuses": dict(self._count_statuses()),
        }
        self._print_progress("finished")
        for label, value in rows.items():
            print(f"{label}: {value}")


def _start_thread(function: Callable[..., None], *arguments: object) -> Thread:
    thread = Thread(target=function, args=arguments, daemon=True)
    thread.start()
    return thread
