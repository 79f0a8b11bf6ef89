"""Alembic's entry point. `flask db` runs it inside the app's context."""

from alembic import context

from sauda.models.base import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
