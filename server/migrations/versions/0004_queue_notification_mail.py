"""Queue each notification's e-mail in its row. Existing rows have been mailed already."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("notifications", sa.Column("mail_due_at", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_notifications_mail_due_at",
        "notifications",
        ["mail_due_at"],
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_column("notifications", "mail_due_at")
