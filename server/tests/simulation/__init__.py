import pytest

# So that a failed invariant shows the values that it compared.
pytest.register_assert_rewrite("tests.simulation.invariants", "tests.simulation.machine")
