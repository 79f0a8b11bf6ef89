from contextlib import closing

import pytest

from dev.fix_counterparty.counterparty import Counterparty
from dev.fix_counterparty.engine import compile_engine


@pytest.fixture(scope="session")
def engine_executable(tmp_path_factory):
    return compile_engine(tmp_path_factory.mktemp("engine"))


@pytest.fixture
def counterparty(engine_executable, tmp_path):
    with closing(Counterparty(engine_executable, tmp_path)) as counterparty:
        yield counterparty
