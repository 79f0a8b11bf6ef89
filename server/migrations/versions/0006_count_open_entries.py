"""Count each client's working orders that reserve funds."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column(
        "funds", sa.Column("open_entry_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.execute("""
        UPDATE funds SET open_entry_count = entries.order_count
        FROM (
            SELECT client_id, count(*) AS order_count FROM orders
            WHERE status IN ('pending', 'triggerPending', 'open', 'partiallyFilled')
                AND reserved_amount > 0
            GROUP BY client_id
        ) AS entries
        WHERE entries.client_id = funds.client_id
    """)


def downgrade() -> None:
    op.drop_column("funds", "open_entry_count")
