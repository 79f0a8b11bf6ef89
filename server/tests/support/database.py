from contextlib import contextmanager

from sqlalchemy import event

from sauda.models.base import Base, db


def read_rows():
    with db.engine.connect() as connection:
        return {
            table: [row._asdict() for row in connection.execute(table.select())]
            for table in Base.metadata.sorted_tables
        }


def restore_rows(rows_by_table):
    """Make every table hold exactly `rows_by_table`, lifting the append-only triggers to do so."""
    tables = Base.metadata.sorted_tables
    with db.engine.begin() as connection:
        connection.exec_driver_sql(
            "".join(
                f'ALTER TABLE "{table.name}" DISABLE TRIGGER USER; DELETE FROM "{table.name}";'
                f'ALTER TABLE "{table.name}" ENABLE TRIGGER USER;'
                for table in reversed(tables)
            )
        )
        for table in tables:
            if rows_by_table[table]:
                connection.execute(table.insert(), rows_by_table[table])


@contextmanager
def record_statements(app):
    """Collect the SQL statements that `app` runs inside the block."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    listener_arguments = (engine, "before_cursor_execute", record_statement)
    event.listen(*listener_arguments, named=True)
    try:
        yield statements
    finally:
        event.remove(*listener_arguments)
