"""Store the exchanges' final settlement prices, and mark the strikes that a split replaced."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "expiry_prices",
        sa.Column("token", sa.Integer(), sa.ForeignKey("instruments.token"), primary_key=True),
        sa.Column("price", sa.Numeric(20, 4), nullable=False),
    )
    op.add_column(
        "instruments",
        sa.Column("is_delisted", sa.Boolean(), server_default=sa.false(), nullable=False),
    )


def downgrade() -> None:
    op.drop_column("instruments", "is_delisted")
    op.drop_table("expiry_prices")
