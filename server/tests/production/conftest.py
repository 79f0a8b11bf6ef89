from contextlib import closing

import pytest

from dev.deployment.deployment import open_deployment
from dev.fix_counterparty.counterparty import Counterparty
from dev.fix_counterparty.engine import compile_engine


@pytest.fixture(scope="session")
def engine_executable(tmp_path_factory):
    return compile_engine(tmp_path_factory.mktemp("engine"))


@pytest.fixture
def counterparty(engine_executable, tmp_path):
    with closing(Counterparty(engine_executable, tmp_path)) as counterparty:
        yield counterparty


@pytest.fixture
def deployment(counterparty, tmp_path):
    with open_deployment(tmp_path, counterparty) as deployment:
        yield deployment
        # pytest shows this only for a failed test.
        for process in deployment.processes:
            print(process.log_path.name, process.log_path.read_text()[-5000:], sep="\n")
