import os
from pathlib import Path

DATA_DIRECTORY = Path(os.environ["REFERENCE_DATA_DIRECTORY"]).resolve()
EXCHANGE_DIRECTORY = DATA_DIRECTORY / "exchange"
