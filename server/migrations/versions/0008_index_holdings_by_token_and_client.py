"""Add the client to the index of holdings by token."""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index("ix_holdings_token_client_id", "holdings", ["token", "client_id"])
    op.drop_index("ix_holdings_token")


def downgrade() -> None:
    op.create_index("ix_holdings_token", "holdings", ["token"])
    op.drop_index("ix_holdings_token_client_id")
