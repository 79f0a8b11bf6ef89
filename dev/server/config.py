"""Settings for development and tests. The keys here protect nothing real."""

import os
from pathlib import Path

from sauda.config import BrokerDetails, Config

DEFAULT_DATABASE_URL = "postgresql://localhost/sauda_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"

BROKER = BrokerDetails(
    registered_name="Sauda Securities Private Limited",
    sebi_registration_number="INZ000000000",
    exchange_member_ids="NSE 00000 · BSE 0000 · MCX 00000",
    support_email="support@sauda.example",
    support_phone="+91 22 0000 0000",
    grievance_email="grievance@sauda.example",
    risk_disclosure=(
        "9 out of 10 individual traders in equity futures and options made a net loss.\n"
        "Those who lost money also paid charges on top of their losses.\n"
        "Those who made a profit paid a large part of it in charges."
    ),
)


def build_dev_config(storage_directory: Path = Path(__file__).parents[1] / ".data") -> Config:
    return Config(
        database_url=os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL),
        redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        redis_prefix=os.environ.get("REDIS_PREFIX", "sauda-dev"),
        secret_key="development-secret-key-of-at-least-32-bytes",
        back_office_api_key="development-back-office-key",
        bank_signing_key="development-bank-signing-key",
        upi_payee_address="sauda.brk@validbank",
        storage_directory=storage_directory,
        broker=BROKER,
        cors_origins=tuple(os.environ.get("CORS_ORIGINS", "http://localhost:8082").split(",")),
        pin_hash_rounds=4,
        celery_settings={"task_always_eager": True, "task_eager_propagates": True},
    )
