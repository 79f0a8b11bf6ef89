"""The app on real adapters. `flask --app sauda.production.app` finds `create_app` here."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

import sauda.app
from sauda.adapters.fix.exchange_gateway import FixExchangeGateway
from sauda.adapters.fix.market_feed import FixMarketFeed
from sauda.adapters.http_sms import HttpSmsSender
from sauda.adapters.smtp_mail import SmtpMailSender
from sauda.adapters.system_clock import SystemClock
from sauda.config import BrokerDetails, Config
from sauda.ports import Dependencies
from sauda.production.environment import AppEnvironment, load_environment
from sauda.production.json_logging import configure_logging
from sauda.production.request_hooks import register_request_hooks

ENGINE_OPTIONS = sauda.app.ENGINE_OPTIONS | {
    # Replaces the pooled connections that a restart of PostgreSQL has closed.
    "pool_pre_ping": True,
    # Without these, a host that vanishes holds a request for as long as TCP retries.
    "pool_timeout": 5,
    "connect_args": {"connect_timeout": 5, "keepalives_idle": 10, "tcp_user_timeout": 15_000},
}


def create_app(
    exchange_gateway: FixExchangeGateway | None = None, market_feed: FixMarketFeed | None = None
) -> Flask:
    """Only the gateway process passes the adapters, because only it opens their sessions."""
    settings = load_environment(AppEnvironment)
    configure_logging(settings["LOG_LEVEL"])
    app = sauda.app.create_app(
        _build_config(settings),
        Dependencies(
            clock=SystemClock(),
            exchange_gateway=exchange_gateway or FixExchangeGateway(SystemClock()),
            market_feed=market_feed or FixMarketFeed(),
            sms_sender=HttpSmsSender(
                url=settings["SMS_URL"],
                api_key=settings["SMS_API_KEY"],
                sender_id=settings["SMS_SENDER_ID"],
                dlt_template_id=settings["SMS_DLT_TEMPLATE_ID"],
            ),
            mail_sender=SmtpMailSender(),
        ),
    )
    register_request_hooks(app, settings["REQUESTS_PER_MINUTE"])
    proxy_count = settings["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented way to wrap.
        app.wsgi_app, x_for=proxy_count, x_proto=min(proxy_count, 1)
    )
    return app


def _build_config(settings: Mapping[str, Any]) -> Config:
    mail_settings = {name: value for name, value in settings.items() if name.startswith("MAIL_")}
    return Config(
        database_url=settings["DATABASE_URL"],
        redis_url=settings["REDIS_URL"],
        redis_prefix=settings["REDIS_PREFIX"],
        secret_key=settings["SECRET_KEY"],
        back_office_api_key=settings["BACK_OFFICE_API_KEY"],
        bank_signing_key=settings["BANK_SIGNING_KEY"],
        upi_payee_address=settings["UPI_PAYEE_ADDRESS"],
        storage_directory=Path(settings["STORAGE_DIRECTORY"]),
        broker=BrokerDetails(
            registered_name=settings["BROKER_REGISTERED_NAME"],
            sebi_registration_number=settings["BROKER_SEBI_REGISTRATION_NUMBER"],
            exchange_member_ids=settings["BROKER_EXCHANGE_MEMBER_IDS"],
            support_email=settings["BROKER_SUPPORT_EMAIL"],
            support_phone=settings["BROKER_SUPPORT_PHONE"],
            grievance_email=settings["BROKER_GRIEVANCE_EMAIL"],
            risk_disclosure=settings["BROKER_RISK_DISCLOSURE"],
        ),
        cors_origins=tuple(settings["CORS_ORIGINS"].replace(",", " ").split()),
        flask_settings=mail_settings | {"SQLALCHEMY_ENGINE_OPTIONS": ENGINE_OPTIONS},
        celery_settings={"broker_connection_max_retries": None},
    )
