"""Random trading against an independent model. SIMULATION_STEP_COUNT sets the length of the run."""

import math
import os
from collections import Counter

import pytest
from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.simulation.machine import TradingMachine

STEP_COUNT = int(os.environ.get("SIMULATION_STEP_COUNT", "600"))
FIRST_SEED = int(os.environ.get("SIMULATION_FIRST_SEED", "0"))
STEPS_PER_SEED = min(STEP_COUNT, 1000)


@pytest.mark.usefixtures("app_context")
@pytest.mark.parametrize(
    "seed_value", range(FIRST_SEED, FIRST_SEED + math.ceil(STEP_COUNT / STEPS_PER_SEED))
)
def test_the_account_agrees_with_a_model_built_from_its_trades(server, seed_value):
    server.app.config["IS_GATEWAY_HELD"] = True
    action_counts = Counter()
    run_settings = settings(
        max_examples=2,
        stateful_step_count=150,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )

    def count_steps():
        return sum(count for name, count in action_counts.items() if not name.startswith("fill"))

    while count_steps() < STEPS_PER_SEED:
        run_seed = f"{seed_value}-{count_steps()}"
        create_machine = seed(run_seed)(
            lambda run_seed=run_seed: TradingMachine(server, run_seed, action_counts)
        )
        run_state_machine_as_test(create_machine, settings=run_settings)

    print(f"seed={seed_value} steps={count_steps()} {dict(action_counts)}")
    assert action_counts["fill of regular"] > 0
