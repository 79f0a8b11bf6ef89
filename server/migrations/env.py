"""Alembic's entry point. `flask db` runs it inside the app's context."""

from importlib import import_module
from pkgutil import walk_packages

from alembic import context

from sauda import models
from sauda.models.base import db

# A table joins the metadata when its module is imported, whether or not a route imports it.
for module in walk_packages(models.__path__, f"{models.__name__}."):
    import_module(module.name)

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
