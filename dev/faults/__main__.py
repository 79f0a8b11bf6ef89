"""`python -m dev.faults`: the fault-injection test. docs/fault-injection.md describes it."""

import argparse
import random
import shutil
import signal
import sys
import tempfile
from contextlib import ExitStack
from datetime import timedelta
from pathlib import Path

from dev.faults.run import FaultRun, RunSize
from dev.faults.testbed import Testbed

MAX_PRINTED_PROBLEM_COUNT = 30


def run_fault_test() -> None:
    parser = argparse.ArgumentParser(formatter_class=argparse.ArgumentDefaultsHelpFormatter)
    parser.add_argument("--clients", type=int, default=200, help="clients that trade at once")
    parser.add_argument("--orders", type=int, default=20_000, help="acknowledged orders")
    parser.add_argument("--faults", type=int, default=32, help="0 gives a plain load test")
    parser.add_argument("--timeout-minutes", type=float, default=45, help="limit on trading time")
    parser.add_argument("--seed", type=int, default=1, help="seeds orders, prices and faults")
    options = parser.parse_args()
    timeout = timedelta(minutes=options.timeout_minutes)
    size = RunSize(options.clients, options.orders, options.faults, timeout)
    generator = random.Random(options.seed)

    # Unwinds the stack, which stops every process that the run started.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    directory = Path(tempfile.mkdtemp(prefix="sauda-faults-"))
    print(f"Logs: {directory} (kept if the run fails)", flush=True)
    with ExitStack() as cleanup:
        problems = FaultRun(
            Testbed(cleanup, directory, generator, timeout), size, generator
        ).execute()

    if problems:
        sys.exit("\n".join([f"{len(problems)} problems:", *problems[:MAX_PRINTED_PROBLEM_COUNT]]))
    shutil.rmtree(directory)
    print("No problems found")


run_fault_test()
