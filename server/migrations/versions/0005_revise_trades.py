"""Let the exchange's busts and corrections change a trade's amounts, and keep what they replace."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

FIXED_TRADE_COLUMNS = (
    "id, order_id, execution_id, client_id, token, side, product, trading_date, ts"
)


def set_append_only_trigger(table_name: str, update_event: str = "UPDATE") -> None:
    op.execute(f"""
        CREATE OR REPLACE TRIGGER refuse_change BEFORE {update_event} OR DELETE ON {table_name}
        FOR EACH ROW EXECUTE FUNCTION refuse_change()
    """)


def set_trade_check(condition: str) -> None:
    op.drop_constraint(op.f("ck_trades_positive"), "trades")
    op.create_check_constraint("positive", "trades", condition)


def upgrade() -> None:
    op.create_table(
        "trade_revisions",
        sa.Column("trade_id", sa.BigInteger(), sa.ForeignKey("trades.id"), primary_key=True),
        sa.Column("execution_id", sa.Text(), primary_key=True),
        sa.Column("previous_qty", sa.Integer(), nullable=False),
        sa.Column("previous_price", sa.Numeric(20, 4), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
    )
    set_append_only_trigger("trade_revisions")
    set_append_only_trigger("trades", f"UPDATE OF {FIXED_TRADE_COLUMNS}")
    set_trade_check("qty >= 0 AND price > 0")
    op.add_column("failed_reports", sa.Column("revised_execution_id", sa.Text()))
    op.add_column(
        "failed_reports",
        sa.Column("leaves_qty", sa.BigInteger(), server_default="0", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("failed_reports", "leaves_qty")
    op.drop_column("failed_reports", "revised_execution_id")
    set_trade_check("qty > 0 AND price > 0")
    set_append_only_trigger("trades")
    op.drop_table("trade_revisions")
