"""The settings that an entry point hands to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from sqlalchemy import URL, make_url


@dataclass(frozen=True)
class BrokerDetails:
    """What regulation requires the app to show about the broker."""

    registered_name: str
    sebi_registration_number: str
    exchange_member_ids: str
    support_email: str
    support_phone: str
    grievance_email: str
    risk_disclosure: str


@dataclass(frozen=True)
class Config:
    database_url: str = field(repr=False)
    redis_url: str = field(repr=False)
    redis_prefix: str
    secret_key: str = field(repr=False)
    back_office_api_key: str = field(repr=False)
    bank_signing_key: str = field(repr=False)
    upi_payee_address: str
    storage_directory: Path
    broker: BrokerDetails
    cors_origins: tuple[str, ...] = ()
    pin_hash_rounds: int = 12
    flask_settings: Mapping[str, Any] = field(default_factory=dict, repr=False)
    """Settings that Flask extensions read themselves, such as MAIL_SERVER."""
    celery_settings: Mapping[str, Any] = field(default_factory=dict)


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` for the psycopg driver, whichever PostgreSQL scheme it has."""
    return make_url(database_url).set(drivername="postgresql+psycopg")
