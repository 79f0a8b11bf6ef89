from contextlib import closing

import pytest

from tests.support.fix_peer import ManualClock, ScriptedPeer


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def peer():
    with closing(ScriptedPeer()) as peer:
        yield peer
