"""Every setting of a production process, read from environment variables."""

import os
from collections.abc import Mapping
from datetime import time
from typing import Any, cast

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

MIN_SECRET_LENGTH = 32


def _declare_text() -> fields.String:
    return fields.String(required=True)


def _declare_secret() -> fields.String:
    return fields.String(required=True, validate=validate.Length(min=MIN_SECRET_LENGTH))


def _declare_url(*schemes: str) -> fields.String:
    message = f"Must start with {' or '.join(f'{scheme}://' for scheme in schemes)}."
    pattern = f"({'|'.join(schemes)})://."
    return fields.String(required=True, validate=validate.Regexp(pattern, error=message))


def _declare_port(**options: Any) -> fields.Integer:
    return fields.Integer(validate=validate.Range(1, 65535), **options)


class AppEnvironment(Schema):
    DATABASE_URL = _declare_url("postgresql", "postgres")
    REDIS_URL = _declare_url("redis", "rediss")
    REDIS_PREFIX = fields.String(load_default="sauda")
    SECRET_KEY = _declare_secret()
    BACK_OFFICE_API_KEY = _declare_secret()
    BANK_SIGNING_KEY = _declare_secret()
    UPI_PAYEE_ADDRESS = _declare_text()
    STORAGE_DIRECTORY = _declare_text()
    CORS_ORIGINS = fields.String(load_default="")
    TRUSTED_PROXY_COUNT = fields.Integer(required=True, validate=validate.Range(min=0))
    REQUESTS_PER_MINUTE = fields.Integer(load_default=1200, validate=validate.Range(min=1))
    LOG_LEVEL = fields.String(
        load_default="INFO", validate=validate.OneOf(["DEBUG", "INFO", "WARNING", "ERROR"])
    )

    BROKER_REGISTERED_NAME = _declare_text()
    BROKER_SEBI_REGISTRATION_NUMBER = _declare_text()
    BROKER_EXCHANGE_MEMBER_IDS = _declare_text()
    BROKER_SUPPORT_EMAIL = fields.Email(required=True)
    BROKER_SUPPORT_PHONE = _declare_text()
    BROKER_GRIEVANCE_EMAIL = fields.Email(required=True)
    BROKER_RISK_DISCLOSURE = _declare_text()

    SMS_URL = _declare_url("https", "http")
    SMS_API_KEY = _declare_text()
    SMS_SENDER_ID = _declare_text()
    SMS_DLT_TEMPLATE_ID = _declare_text()

    MAIL_SERVER = _declare_text()
    MAIL_PORT = _declare_port(load_default=587)
    MAIL_USE_TLS = fields.Boolean(load_default=True)
    MAIL_USERNAME = fields.String(load_default=None)
    MAIL_PASSWORD = fields.String(load_default=None)
    MAIL_DEFAULT_SENDER = _declare_text()


class MonitoringEnvironment(Schema):
    METRICS_HOST = fields.String(load_default="127.0.0.1")
    METRICS_PORT = _declare_port(required=True)


class FixEnvironment(Schema):
    FIX_ORDERS_HOST = _declare_text()
    FIX_ORDERS_PORT = _declare_port(required=True)
    FIX_ORDERS_SENDER_COMP_ID = _declare_text()
    FIX_ORDERS_TARGET_COMP_ID = _declare_text()
    FIX_ORDERS_PASSWORD = fields.String(load_default=None)

    FIX_FEED_HOST = _declare_text()
    FIX_FEED_PORT = _declare_port(required=True)
    FIX_FEED_SENDER_COMP_ID = _declare_text()
    FIX_FEED_TARGET_COMP_ID = _declare_text()
    FIX_FEED_PASSWORD = fields.String(load_default=None)

    FIX_HEARTBEAT_SECONDS = fields.Integer(load_default=10, validate=validate.Range(1, 300))
    FIX_DAILY_RESET_TIME = fields.Time(format="%H:%M", load_default=time(6))
    FIX_USE_TLS = fields.Boolean(load_default=True)
    FIX_TLS_CA_FILE = fields.String(load_default=None)
    FIX_TLS_CERTIFICATE_FILE = fields.String(load_default=None)
    FIX_TLS_KEY_FILE = fields.String(load_default=None)


def load_environment(*schemas: type[Schema]) -> Mapping[str, Any]:
    """Return the variables of `schemas`, or exit with the name of every missing or invalid one.

    An empty variable counts as missing. The message holds no value, which may be a secret.
    """
    variables = {name: value for name, value in os.environ.items() if value.strip()}
    settings: dict[str, Any] = {}
    problems: list[str] = []
    for schema in schemas:
        try:
            settings |= schema().load(variables, unknown=EXCLUDE)
        except ValidationError as error:
            messages = cast(dict[str, list[str]], error.messages)
            problems += [f"  {name}: {texts[0]}" for name, texts in messages.items()]
    if problems:
        raise SystemExit("\n".join(["Invalid environment variables:", *problems]))
    return settings
