import os
from pathlib import Path

import pytest

if "REFERENCE_DATA_DIRECTORY" not in os.environ:
    raise pytest.UsageError(
        "Set REFERENCE_DATA_DIRECTORY. See Reference data in docs/development.md."
    )

DATA_DIRECTORY = Path(os.environ["REFERENCE_DATA_DIRECTORY"]).resolve()
EXCHANGE_DIRECTORY = DATA_DIRECTORY / "exchange"
