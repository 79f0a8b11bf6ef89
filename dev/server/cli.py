"""The dev server's command line."""

import signal
import socket
from dataclasses import replace
from datetime import datetime
from pathlib import Path

import click
import gevent
import redis
import sqlalchemy.exc
from flask import Flask
from flask_migrate import upgrade
from gevent.pool import Pool
from gevent.pywsgi import WSGIServer

from dev.server.app import create_dev_app
from dev.server.background import run_background_loops
from dev.server.clock_storage import restore_clock
from dev.server.config import build_dev_config
from dev.server.initialisation import initialise_database
from dev.server.seed.bhavcopies import find_newest_bhavcopies
from dev.server.seed.logins import describe_logins
from dev.server.stand_ins import get_stand_ins
from dev.server.storage import (
    create_database_if_missing,
    delete_redis_keys,
    drop_database,
    replace_database_name,
)
from sauda.config import Config, parse_database_url
from sauda.domain.time import IST
from sauda.services.context import get_now


def parse_start_time(text: str) -> datetime:
    start_time = datetime.fromisoformat(text)
    return start_time if start_time.tzinfo else start_time.replace(tzinfo=IST)


@click.command()
@click.option("--host", default="0.0.0.0", help="The default lets a phone on the network connect.")
@click.option("--port", envvar="PORT", default=4000, help="With `npm run dev`, set PORT instead.")
@click.option("--seed/--no-seed", default=True, help="Generate the market and the test logins.")
@click.option(
    "--start-time",
    type=parse_start_time,
    metavar="TIME",
    help="The clock of a new database, in ISO 8601. Without an offset it is IST.",
)
@click.option("--reset", is_flag=True, help="Drop the development database first.")
@click.option("--temporary", is_flag=True, help="Use a database that is dropped on exit.")
@click.option(
    "--bhavcopies",
    "bhavcopy_directory",
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    help="Start from NSE's files in this directory, on the trading day after their date.",
)
def run_dev_server(
    host: str,
    port: int,
    seed: bool,
    start_time: datetime | None,
    reset: bool,
    temporary: bool,
    bhavcopy_directory: Path | None,
) -> None:
    # First, so that --reset and --temporary never drop the database of a running server.
    require_free_port(host, port)
    config = build_dev_config()
    bhavcopies = find_newest_bhavcopies(bhavcopy_directory) if bhavcopy_directory else None
    if temporary:
        config = rename_storage(config, f"sauda_temporary_{port}")
    elif bhavcopies:
        config = rename_storage(config, f"sauda_dev_nse_{bhavcopies.trade_date:%Y%m%d}")

    prepare_storage(config, should_reset=reset or temporary)
    try:
        app = create_dev_app(config)
        with app.app_context():
            upgrade()
            if not restore_clock(get_stand_ins().clock):
                initialise_database(start_time, bhavcopies, should_seed=seed)
            elif start_time:
                click.echo("The database keeps its clock. Add --reset to apply --start-time.")
            click.echo(f"Server on port {port}; its clock reads {get_now().astimezone(IST):%c} IST")
            if seed:
                click.echo(describe_logins())
        with run_background_loops(app):
            serve_until_signal(app, host, port)
    finally:
        if temporary:
            drop_database(config.database_url)
            delete_redis_keys(config.redis_url, config.redis_prefix)


def require_free_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        raise click.ClickException(
            f"Cannot listen on {host}:{port}. Stop the process that does, or set PORT.\n{error}"
        ) from error


def rename_storage(config: Config, name: str) -> Config:
    database_url = replace_database_name(config.database_url, name)
    return replace(config, database_url=database_url, redis_prefix=name)


def prepare_storage(config: Config, *, should_reset: bool) -> None:
    try:
        redis.Redis.from_url(config.redis_url).ping()
    except redis.RedisError as error:
        raise click.ClickException(
            f"Redis does not answer. Start it, or set REDIS_URL.\n{error}"
        ) from error
    try:
        if should_reset:
            drop_database(config.database_url)
        create_database_if_missing(config.database_url)
    except sqlalchemy.exc.DBAPIError as error:
        raise click.ClickException(
            f"PostgreSQL does not serve {parse_database_url(config.database_url)}. "
            f"Start it, or set DATABASE_URL.\n{error.orig}"
        ) from error


def serve_until_signal(app: Flask, host: str, port: int) -> None:
    # Only with a pool does the server end its open requests, which must not outlive the database.
    server = WSGIServer((host, port), app, log=None, spawn=Pool())
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, server.close)
    server.serve_forever(stop_timeout=0)
