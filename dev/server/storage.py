"""Creates and removes the databases and Redis keys of development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager

from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, text

from sauda.config import parse_database_url


def replace_database_name(database_url: str, database_name: str) -> str:
    url = parse_database_url(database_url).set(database=database_name, drivername="postgresql")
    return url.render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    name = parse_database_url(database_url).database
    with _connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            connection.exec_driver_sql(f"CREATE DATABASE {_quote_name(connection, database_url)}")


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        name = _quote_name(connection, database_url)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def delete_redis_keys(redis_url: str, redis_prefix: str) -> None:
    with Redis.from_url(redis_url) as redis:
        keys = list(redis.scan_iter(f"{redis_prefix}:*", count=10_000))
        if keys:
            redis.delete(*keys)


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[Connection]:
    url = parse_database_url(database_url).set(database="postgres")
    with create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect() as server:
        yield server


def _quote_name(connection: Connection, database_url: str) -> str:
    name = parse_database_url(database_url).database
    return connection.dialect.identifier_preparer.quote_identifier(str(name))
