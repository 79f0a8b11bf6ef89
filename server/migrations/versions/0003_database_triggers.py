"""Wake the gateway for each new command, and make the ledger and the trades append-only."""

from alembic import op

revision = "0003"
down_revision = "0002"

APPEND_ONLY_TABLES = ("ledger_entries", "trades", "order_events")


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION notify_outbox() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NOTIFY outbox;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER notify_outbox AFTER INSERT ON outbox_commands
        FOR EACH STATEMENT EXECUTE FUNCTION notify_outbox()
    """)
    op.execute("""
        CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
        END $$
    """)
    for table_name in APPEND_ONLY_TABLES:
        op.execute(f"""
            CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON {table_name}
            FOR EACH ROW EXECUTE FUNCTION refuse_change()
        """)


def downgrade() -> None:
    op.execute("DROP FUNCTION notify_outbox, refuse_change CASCADE")
