"""The environment of the production processes in a local deployment."""

import os
import secrets
from dataclasses import asdict
from datetime import datetime, timedelta

from dev.deployment.process import find_free_port
from dev.fix_counterparty.engine import ENGINE_COMP_ID, FEED_COMP_ID, ORDERS_COMP_ID
from sauda.config import Config
from sauda.domain.time import IST

# libpq finds its default user and password through these. PYTHONPATH is left out, so that dev/
# cannot be imported.
INHERITED_VARIABLES = ("PATH", "HOME", "PGUSER", "PGPASSWORD")


def build_environment(config: Config, fix_port: int) -> dict[str, str]:
    return {
        **{name: os.environ[name] for name in INHERITED_VARIABLES if name in os.environ},
        **{f"BROKER_{name.upper()}": value for name, value in asdict(config.broker).items()},
        "DATABASE_URL": config.database_url,
        "REDIS_URL": config.redis_url,
        "REDIS_PREFIX": config.redis_prefix,
        "SECRET_KEY": config.secret_key,
        "BACK_OFFICE_API_KEY": secrets.token_hex(),
        "BANK_SIGNING_KEY": secrets.token_hex(),
        "UPI_PAYEE_ADDRESS": config.upi_payee_address,
        "STORAGE_DIRECTORY": str(config.storage_directory),
        "TRUSTED_PROXY_COUNT": "0",
        # Nothing listens on the SMS and mail ports: sessions are made in the database.
        "SMS_URL": f"http://127.0.0.1:{find_free_port()}/messages",
        "SMS_API_KEY": secrets.token_hex(),
        "SMS_SENDER_ID": "SAUDAS",
        "SMS_DLT_TEMPLATE_ID": "0",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(find_free_port()),
        "MAIL_DEFAULT_SENDER": config.broker.support_email,
        "FIX_ORDERS_HOST": "127.0.0.1",
        "FIX_ORDERS_PORT": str(fix_port),
        "FIX_ORDERS_SENDER_COMP_ID": ORDERS_COMP_ID,
        "FIX_ORDERS_TARGET_COMP_ID": ENGINE_COMP_ID,
        "FIX_FEED_HOST": "127.0.0.1",
        "FIX_FEED_PORT": str(fix_port),
        "FIX_FEED_SENDER_COMP_ID": FEED_COMP_ID,
        "FIX_FEED_TARGET_COMP_ID": ENGINE_COMP_ID,
        "FIX_USE_TLS": "false",
        "FIX_DAILY_RESET_TIME": f"{datetime.now(IST) + timedelta(hours=12):%H:%M}",
    }
