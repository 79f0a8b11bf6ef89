"""The app factory, which every entry point calls with its own settings and adapters."""

from pathlib import Path

from flask import Flask
from flask_compress import Compress
from flask_cors import CORS
from flask_mail import Mail
from flask_migrate import Migrate
from redis import Redis

from sauda.commands.registry import register_commands
from sauda.config import Config, parse_database_url
from sauda.models.base import db
from sauda.ports import Dependencies
from sauda.routes.api import register_api
from sauda.services.context import EXTENSION_NAME, AppResources
from sauda.services.rate_limits import limiter
from sauda.sockets.server import register_sockets
from sauda.tasks.celery_app import register_celery

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
MAX_BODY_BYTES = 64 * 1024
REDIS_TIMEOUT_SECONDS = 5
# hide_parameters keeps clients' data out of logged database errors.
ENGINE_OPTIONS = {"hide_parameters": True, "pool_size": 10}


def create_app(config: Config, dependencies: Dependencies) -> Flask:
    app = Flask("sauda", static_folder=None)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=parse_database_url(config.database_url),
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{config.redis_prefix}:limits",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        COMPRESS_ALGORITHM=["gzip"],
    )
    app.config.update(config.flask_settings)
    redis = Redis.from_url(config.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)
    app.extensions[EXTENSION_NAME] = AppResources(config, dependencies, redis)

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)
    Compress(app)
    limiter.init_app(app)
    if config.cors_origins:
        CORS(app, origins=list(config.cors_origins), expose_headers=["ETag", "Retry-After"])

    register_api(app)
    register_sockets(app)
    register_celery(app, config)
    register_commands(app)
    return app
