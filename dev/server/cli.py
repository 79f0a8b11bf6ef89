"""Prepares the development database and serves the app."""

import signal
from dataclasses import replace
from datetime import UTC, datetime, time, timedelta
from pathlib import Path

import click
import gevent
import redis
import sqlalchemy.exc
from flask import Flask
from flask_migrate import upgrade
from gevent.pywsgi import WSGIServer

from dev.server.app import create_dev_app
from dev.server.background import run_background_loops
from dev.server.bhavcopy_seed import BhavcopySet, find_newest_bhavcopies
from dev.server.clock_storage import restore_clock, store_clock
from dev.server.config import build_dev_config
from dev.server.seed.logins import describe_logins, seed_logins
from dev.server.seed.market import seed_market
from dev.server.stand_ins import get_stand_ins
from dev.server.storage import (
    create_database_if_missing,
    delete_redis_keys,
    drop_database,
    replace_database_name,
)
from sauda.config import Config, parse_database_url
from sauda.domain.enums import Segment
from sauda.domain.time import IST, combine_ist, get_ist_date
from sauda.services.calendar import get_calendar
from sauda.services.context import get_config, get_now
from sauda.services.transactions import transaction

START_TIME_OF_DAY = time(11, 0)


@click.command()
@click.option("--host", default="0.0.0.0", help="The default lets a phone on the network connect.")
@click.option("--port", envvar="PORT", default=4000)
@click.option("--seed/--no-seed", default=True, help="Generate the market and the test logins.")
@click.option("--start-time", type=datetime.fromisoformat, help="ISO 8601, for a new database.")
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
            click.echo(f"Server on port {port}; its clock reads {get_now().astimezone(IST):%c} IST")
        if seed:
            click.echo(describe_logins())
        with run_background_loops(app):
            serve_until_signal(app, host, port)
    finally:
        if temporary:
            drop_database(config.database_url)
            delete_redis_keys(config.redis_url, config.redis_prefix)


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


def initialise_database(
    start_time: datetime | None, bhavcopies: BhavcopySet | None, *, should_seed: bool
) -> None:
    config = get_config()
    delete_redis_keys(config.redis_url, config.redis_prefix)
    clock = get_stand_ins().clock
    clock.set_now(start_time or get_default_start_time(bhavcopies))
    if bhavcopies:
        bhavcopies.import_files()
    # The stored clock marks the database as initialised, so it commits together with the seed.
    with transaction():
        if should_seed and not bhavcopies:
            seed_market()
        if should_seed:
            seed_logins()
        store_clock(clock)


def get_default_start_time(bhavcopies: BhavcopySet | None) -> datetime:
    yesterday = get_ist_date(datetime.now(UTC)) - timedelta(days=1)
    last_day = bhavcopies.trade_date if bhavcopies else yesterday
    return combine_ist(get_calendar().add_trading_days(Segment.EQ, last_day, 1), START_TIME_OF_DAY)


def serve_until_signal(app: Flask, host: str, port: int) -> None:
    server = WSGIServer((host, port), app, log=None)
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, server.close)
    server.serve_forever(stop_timeout=0)
