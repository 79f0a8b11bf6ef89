from sqlalchemy import select

from sauda.models.base import db
from sauda.services.context import get_redis


def check_storage() -> None:
    """Raise the driver's connection error unless PostgreSQL and Redis both answer."""
    db.session.execute(select(1))
    get_redis().ping()
